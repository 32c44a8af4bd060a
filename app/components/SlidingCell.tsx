import {
  createContext,
  type ReactElement,
  type Ref,
  useContext,
  useState,
} from 'react';
import type { View, ViewProps, ViewStyle } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

const SLIDE_DURATION_MS = 200;

/** The keys of the list's rows, because FlashList gives a cell its index but not its row. */
export const RowKeysContext = createContext<string[]>([]);

export type CellProps = Pick<ViewProps, 'children' | 'onLayout'> & {
  ref: Ref<View>;
  index: number;
  style: ViewStyle & { left: number; top: number };
};

/** Whether the cell reached `index` with its row, rather than by being recycled for another row. */
function useHasRowMoved(index: number): boolean {
  const rowKey = useContext(RowKeysContext)[index];
  const [state, setState] = useState({ rowKey, index, hasMoved: false });
  if (state.rowKey !== rowKey || state.index !== index) {
    setState({ rowKey, index, hasMoved: state.rowKey === rowKey });
  }
  return state.hasMoved;
}

/**
 * A FlashList cell that slides when the index of its row changes. A layout
 * animation would also move each recycled cell across the screen.
 */
export function SlidingCell({
  index,
  style: { left, top, ...layoutStyle },
  ...viewProps
}: CellProps): ReactElement {
  const hasRowMoved = useHasRowMoved(index);
  const canAnimate = !useReducedMotion();
  return (
    <Animated.View
      {...viewProps}
      style={[
        layoutStyle,
        {
          transform: [{ translateX: left }, { translateY: top }],
          transitionProperty: 'transform',
          transitionDuration: canAnimate && hasRowMoved ? SLIDE_DURATION_MS : 0,
        },
      ]}
    />
  );
}
