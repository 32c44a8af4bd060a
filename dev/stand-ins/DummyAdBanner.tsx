import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { useTheme } from '@app/theme/ThemeProvider';

export function DummyAdBanner(): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.banner, { backgroundColor: colors.fill }]}>
      <AppText variant="footnote" tone="textSecondary">
        Test banner
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'center', justifyContent: 'center', height: 50 },
});
