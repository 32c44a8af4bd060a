import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Touchable } from '@app/components/Touchable';
import { useServices } from '@app/services/ServicesContext';
import { SPACING } from '@app/theme/theme';

type Props = { onOpenPrivacy(): void };

export function VersionFooter({ onOpenPrivacy }: Props): ReactElement {
  const { version, buildNumber } = useServices().appInfo;
  return (
    <View style={styles.footer}>
      <AppText variant="footnote" tone="textSecondary">
        Tuckaway {version} ({buildNumber})
      </AppText>
      <AppText aria-hidden variant="footnote" tone="textSecondary">
        ·
      </AppText>
      <Touchable label="Privacy" onPress={onOpenPrivacy} style={styles.link}>
        <AppText variant="footnote" weight="semibold" tone="accent">
          Privacy
        </AppText>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    columnGap: 4,
  },
  link: {
    justifyContent: 'center',
    minWidth: SPACING.minTouchTarget,
    minHeight: SPACING.minTouchTarget,
  },
});
