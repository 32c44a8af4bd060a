import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Icon } from '@app/components/Icon';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

type Props = { message: string; isAlert?: boolean };

/** A note below a row with a leading icon, and a link to the app's system settings. */
export function SystemSettingsNote({ message, isAlert }: Props): ReactElement {
  const { systemUi } = useServices();
  const { colors } = useTheme();
  return (
    <View style={styles.note}>
      <AppText
        role={isAlert ? 'alert' : undefined}
        variant="footnote"
        tone={isAlert ? 'danger' : 'textSecondary'}
      >
        {message}
      </AppText>
      <Touchable
        label="Open phone settings"
        onPress={() => systemUi.openAppSettings()}
        style={styles.link}
      >
        <AppText
          variant="callout"
          weight="semibold"
          tone="accent"
          style={styles.linkLabel}
        >
          Open phone settings
        </AppText>
        <Icon name="arrow-top-right" size={16} color={colors.accent} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { paddingLeft: 56, paddingRight: 14 },
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    minHeight: SPACING.minTouchTarget,
  },
  linkLabel: { flexShrink: 1 },
});
