import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import {
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useRef,
} from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';

import { useContentMargin } from '../useContentMargin';
import { useBackButton } from './useBackButton';

const ANIMATION_CONFIG = { duration: 240 };
const TOP_GAP = 24;

type Props = PropsWithChildren<{
  isOpen: boolean;
  /** The user left without a choice. */
  onDismiss(): void;
  /** The sheet is off screen and can be unmounted. */
  onClosed(): void;
}>;

export function Sheet({
  isOpen,
  onDismiss,
  onClosed,
  children,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const marginHorizontal = useContentMargin() - SPACING.screenMargin;
  const sheetRef = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const backdropStyle = useAnimatedStyle(() => ({
    opacity: animatedIndex.get() + 1,
  }));

  useEffect(() => {
    if (!isOpen) {
      sheetRef.current?.forceClose();
    }
  }, [isOpen]);

  useBackButton(isOpen ? onDismiss : null);

  function handleClose(): void {
    onDismiss();
    onClosed();
  }

  return (
    <View
      // A flattened view receives no escape gesture.
      collapsable={false}
      aria-hidden={!isOpen}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, !isOpen && styles.closing]}
    >
      <Animated.View style={[StyleSheet.absoluteFill, backdropStyle]}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={onDismiss}
          style={[StyleSheet.absoluteFill, { backgroundColor: colors.scrim }]}
        />
      </Animated.View>
      <BottomSheet
        ref={sheetRef}
        // By default the library exposes the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        animatedIndex={animatedIndex}
        animationConfigs={ANIMATION_CONFIG}
        backgroundComponent={null}
        handleComponent={null}
        enableOverDrag={false}
        enablePanDownToClose
        keyboardBlurBehavior="restore"
        topInset={insets.top + TOP_GAP}
        onClose={handleClose}
        style={[
          styles.sheet,
          {
            marginHorizontal,
            backgroundColor: colors.sheet,
            outlineColor: colors.overlayOutline,
          },
        ]}
      >
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{
            paddingBottom: Math.max(insets.bottom, SPACING.screenMargin),
          }}
        >
          <View
            style={[styles.handle, { backgroundColor: colors.separator }]}
          />
          {children}
        </BottomSheetScrollView>
      </BottomSheet>
    </View>
  );
}

const styles = StyleSheet.create({
  closing: { pointerEvents: 'none' },
  sheet: {
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 1,
    borderTopLeftRadius: 26,
    borderTopRightRadius: 26,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 5,
    marginTop: 8,
    borderRadius: RADIUS.pill,
  },
});
