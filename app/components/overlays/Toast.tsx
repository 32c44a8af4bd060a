import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { AppText } from '../AppText';
import { Touchable } from '../Touchable';
import { useAnnouncement } from '../useAnnouncement';
import { useContentMargin } from '../useContentMargin';
import type { ToastOptions } from './OverlayContext';

const TOAST_TIMEOUT_MS = 7000;

type Props = ToastOptions & { bottomOffset: number; onHide(): void };

export function Toast({
  message,
  action,
  bottomOffset,
  onHide,
}: Props): ReactElement {
  const { colors, toastColors } = useTheme();
  const margin = useContentMargin();
  const bottom = useSafeAreaInsets().bottom + bottomOffset;
  useAnnouncement(message);

  useEffect(() => {
    const timer = setTimeout(onHide, TOAST_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [onHide]);

  function runAction(): void {
    onHide();
    action?.onPress();
  }

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.container, { bottom, left: margin, right: margin }]}
    >
      <Animated.View
        entering={FadeInDown.duration(180)}
        style={[
          styles.toast,
          {
            backgroundColor: toastColors.background,
            borderColor: colors.overlayOutline,
          },
        ]}
      >
        <AppText
          role="alert"
          variant="callout"
          style={[styles.message, { color: toastColors.text }]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={runAction}
            style={styles.action}
          >
            <AppText
              variant="callout"
              weight="semibold"
              style={{ color: toastColors.accent }}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', marginBottom: 12 },
  toast: {
    flexDirection: 'row',
    borderWidth: 1,
    borderRadius: RADIUS.section,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1, minWidth: 0, paddingHorizontal: 16, paddingVertical: 14 },
  action: { justifyContent: 'center', paddingRight: 16 },
});
