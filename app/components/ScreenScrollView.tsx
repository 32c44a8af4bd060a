import type { PropsWithChildren, ReactElement, Ref } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@app/theme/theme';

import { useContentMargin } from './useContentMargin';

// Leaves room for the error message below the focused field.
const KEYBOARD_CLEARANCE = 56;

type Props = PropsWithChildren<{
  gap?: number;
  ref?: Ref<KeyboardAwareScrollViewRef>;
}>;

/** A column of sections at a readable width that scrolls clear of the keyboard. */
export function ScreenScrollView({
  gap = SPACING.sectionGap,
  ref,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentMargin();
  const paddingBottom = Math.max(insets.bottom, SPACING.sectionGap);
  return (
    <KeyboardAwareScrollView
      ref={ref}
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        { gap, paddingHorizontal, paddingBottom },
      ]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingTop: 2 },
});
