import {
  createContext,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from 'react';
import {
  StyleSheet,
  type View,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { FADE_DURATION_MS } from '../hooks/useDecisionLock';

const SLIDE_DURATION_MS = 200;

/** FlashList gives a cell its index, but not its row. */
export const AnimatedCellContext = createContext<{
  rows: { key: string }[];
  /** While a row exits, no cell accepts touches. */
  exitingRowKey: string | null;
}>({ rows: [], exitingRowKey: null });

type Props = Pick<ViewProps, 'children' | 'onLayout'> & {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { top: number };
};

/** Whether the cell reached `index` with its row, rather than by being recycled for another row. */
function useHasRowMoved(rowKey: string | undefined, index: number): boolean {
  const [state, setState] = useState({ rowKey, index, hasMoved: false });
  if (state.rowKey !== rowKey || state.index !== index) {
    setState({ rowKey, index, hasMoved: state.rowKey === rowKey });
  }
  return state.hasMoved;
}

/**
 * Fades the exiting row and slides the rows whose index changed. A layout
 * animation would also move each recycled cell across the screen.
 */
export function AnimatedCell({
  index,
  style: { top, ...layoutStyle },
  children,
  ...viewProps
}: Props): ReactElement {
  const { rows, exitingRowKey } = useContext(AnimatedCellContext);
  const rowKey = rows[index]?.key;
  const hasRowMoved = useHasRowMoved(rowKey, index);
  const canAnimate = !useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[
        layoutStyle,
        {
          transform: [{ translateY: top }],
          transitionProperty: 'transform',
          transitionDuration: canAnimate && hasRowMoved ? SLIDE_DURATION_MS : 0,
        },
      ]}
    >
      <Animated.View
        style={[
          rowKey === exitingRowKey ? styles.hidden : styles.visible,
          exitingRowKey !== null && styles.locked,
          {
            transitionProperty: ['opacity', 'transform'],
            transitionDuration: canAnimate ? FADE_DURATION_MS : 0,
          },
        ]}
      >
        {children}
      </Animated.View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  visible: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.95 }] },
  locked: { pointerEvents: 'none' },
});
