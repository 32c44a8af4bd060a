import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from '../AppText';
import { ProgressBar } from '../ProgressBar';
import { useAnnouncement } from '../useAnnouncement';
import { useBackButton } from './useBackButton';

function ignorePress(): void {}

type Props = { title: string; percent: number };

/** Blocks the screen while a task that cannot be cancelled runs. */
export function ProgressDialog({ title, percent }: Props): ReactElement {
  const { colors } = useTheme();
  useAnnouncement(title);
  useBackButton(ignorePress);
  return (
    <Animated.View
      entering={FadeIn.duration(180)}
      style={[
        StyleSheet.absoluteFill,
        styles.backdrop,
        { backgroundColor: colors.scrim },
      ]}
    >
      <View
        role="dialog"
        aria-label={title}
        style={[
          styles.dialog,
          {
            backgroundColor: colors.surface,
            borderColor: colors.overlayOutline,
          },
        ]}
      >
        <ActivityIndicator aria-hidden size="large" color={colors.accent} />
        <AppText weight="semibold" style={styles.text}>
          {title}
        </AppText>
        <ProgressBar label={title} fraction={percent / 100} />
        <AppText variant="footnote" tone="textSecondary" style={styles.text}>
          Keep Tuckaway open until it’s done.
        </AppText>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  backdrop: { alignItems: 'center', justifyContent: 'center', padding: 24 },
  dialog: {
    gap: 14,
    width: '100%',
    maxWidth: 300,
    padding: 24,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  text: { textAlign: 'center' },
});
