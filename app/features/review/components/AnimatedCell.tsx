import { createContext, type ReactElement, useContext } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import {
  type CellProps,
  RowKeysContext,
  SlidingCell,
} from '@app/components/SlidingCell';

import { FADE_DURATION_MS } from '../hooks/useDecisionLock';

/** While a row exits, no cell accepts touches. */
export const ExitingRowKeyContext = createContext<string | null>(null);

/** Fades the exiting row and slides the others. */
export function AnimatedCell({
  children,
  ...cellProps
}: CellProps): ReactElement {
  const rowKey = useContext(RowKeysContext)[cellProps.index];
  const exitingRowKey = useContext(ExitingRowKeyContext);
  const canAnimate = !useReducedMotion();
  return (
    <SlidingCell {...cellProps}>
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
    </SlidingCell>
  );
}

const styles = StyleSheet.create({
  visible: { opacity: 1, transform: [{ scale: 1 }] },
  hidden: { opacity: 0, transform: [{ scale: 0.95 }] },
  locked: { pointerEvents: 'none' },
});
