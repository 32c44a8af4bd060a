import { type PropsWithChildren, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import {
  type Metrics,
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';

// The same breakpoint and frame size as in shell.css.
const MIN_FRAMED_WINDOW_WIDTH = 900;

const FRAME_METRICS: Metrics = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 28, left: 0 },
};

/** Reports the phone frame's size and insets in a wide window, and the window's in a narrow one. */
export function SafeAreaProvider({
  children,
}: PropsWithChildren): ReactElement {
  const { width, height } = useWindowDimensions();
  const { frame, insets } = useMemo<Metrics>(
    () =>
      width >= MIN_FRAMED_WINDOW_WIDTH
        ? FRAME_METRICS
        : {
            frame: { x: 0, y: 0, width, height },
            insets: { top: 0, right: 0, bottom: 0, left: 0 },
          },
    [width, height],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}
