import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/ThemeProvider';

type Props = { inset?: number };

export function Separator({ inset = 0 }: Props): ReactElement {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.line,
        { marginLeft: inset, backgroundColor: colors.separator },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  line: { height: StyleSheet.hairlineWidth },
});
