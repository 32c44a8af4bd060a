import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type Ref,
  useEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

import { ScreenScrollView } from '@app/components/ScreenScrollView';

// Keeps the field visible above its error.
const ERROR_TOP_OFFSET = 200;

/** The ref for the view of the form's first error. */
export const FirstErrorRefContext = createContext<Ref<View>>(null);

type Props = PropsWithChildren<{
  /** Each change scrolls the first error into view. */
  invalidSubmitCount: number;
}>;

export function FormScrollView({
  invalidSubmitCount,
  children,
}: Props): ReactElement {
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const firstErrorRef = useRef<View>(null);
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (contentRef.current) {
      firstErrorRef.current?.measureLayout(contentRef.current, (_left, top) =>
        scrollViewRef.current?.scrollTo({
          y: Math.max(0, top - ERROR_TOP_OFFSET),
          animated: !isMotionReduced,
        }),
      );
    }
  }, [invalidSubmitCount, isMotionReduced]);

  return (
    <ScreenScrollView ref={scrollViewRef}>
      <View ref={contentRef} style={styles.content}>
        <FirstErrorRefContext value={firstErrorRef}>
          {children}
        </FirstErrorRefContext>
      </View>
    </ScreenScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: 18 },
});
