import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string };

export function FieldError({ message }: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.row}>
      <Icon name="alert-circle" size={14} color={colors.danger} />
      <AppText
        role="alert"
        variant="footnote"
        tone="danger"
        style={styles.message}
      >
        {message}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 5, maxWidth: '100%' },
  message: { flexShrink: 1 },
});
