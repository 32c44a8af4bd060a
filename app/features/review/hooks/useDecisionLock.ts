import { useCallback, useLayoutEffect, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { DOUBLE_TAP_TIMEOUT_MS } from '@app/constants/gestures';
import type { ReviewDecision, ReviewItem } from '@app/domain/review';
import { useAppStore } from '@app/hooks/useAppStore';
import { api } from '@app/redux/api';

import type { SaveDecision } from './useSaveDecision';

export const FADE_DURATION_MS = 100;

type DecisionLock = {
  /** The item whose decision holds the lock. */
  pendingItemId: string | null;
  /** Does nothing while the lock is held. Its identity is stable, so cards can be memoized. */
  submitDecision(item: ReviewItem, decision: ReviewDecision): void;
};

function waitForTimeout(durationMs: number): Promise<void> {
  return new Promise(resolve => setTimeout(resolve, durationMs));
}

/**
 * Runs one decision at a time. The lock outlasts the refetch, because the
 * next card moves to where the second tap of a double tap lands.
 */
export function useDecisionLock(saveDecision: SaveDecision): DecisionLock {
  const { dispatch } = useAppStore();
  const isMotionReduced = useReducedMotion();
  const [pendingItemId, setPendingItemId] = useState<string | null>(null);
  const isLockedRef = useRef(false);
  const saveDecisionRef = useRef(saveDecision);
  useLayoutEffect(() => {
    saveDecisionRef.current = saveDecision;
  });

  const submitDecision = useCallback(
    async (item: ReviewItem, decision: ReviewDecision) => {
      if (isLockedRef.current) {
        return;
      }
      isLockedRef.current = true;
      setPendingItemId(item.id);
      await waitForTimeout(isMotionReduced ? 0 : FADE_DURATION_MS);
      await saveDecisionRef.current(item, decision);
      await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
      await waitForTimeout(DOUBLE_TAP_TIMEOUT_MS);
      isLockedRef.current = false;
      setPendingItemId(null);
    },
    [dispatch, isMotionReduced],
  );

  return { pendingItemId, submitDecision };
}
