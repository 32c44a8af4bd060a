import { useEffect, useState } from 'react';

import type { UndoRecord } from '@app/db/writes/itemUpdates';
import type { ReviewDecision } from '@app/domain/review';
import { useAppStore } from '@app/hooks/useAppStore';
import { itemUpdatesApi } from '@app/redux/endpoints/itemUpdates';
import { selectUndoRecord } from '@app/redux/undoSlice';

import { type SaveDecision, useSaveDecision } from './useSaveDecision';

type LogEntry = {
  itemId: string;
  decision: ReviewDecision;
  /** Undefined until the decision is saved. */
  undoRecord?: UndoRecord | null;
};

type DecisionLog = { entries: LogEntry[]; logDecision: SaveDecision };

/**
 * Saves decisions and lists those made since mount, except failed and undone ones.
 * `lastReviewedAt` cannot identify them, because the device clock is not monotonic.
 */
export function useDecisionLog(): DecisionLog {
  const store = useAppStore();
  const saveDecision = useSaveDecision();
  const [entries, setEntries] = useState<LogEntry[]>([]);

  useEffect(
    () =>
      store.startListening({
        matcher: itemUpdatesApi.endpoints.undoLatestUpdate.matchFulfilled,
        effect: ({ payload: revertedRecord }) =>
          setEntries(current =>
            current.filter(entry => entry.undoRecord !== revertedRecord),
          ),
      }),
    [store],
  );

  return {
    entries,
    logDecision: async (item, decision) => {
      // Logged first, because saving an organized item also waits for its disposal method.
      const pendingEntry = { itemId: item.id, decision };
      setEntries(current => [...current, pendingEntry]);
      const isSaved = await saveDecision(item, decision);
      const undoRecord = selectUndoRecord(store.getState());
      setEntries(current => {
        const otherEntries = current.filter(entry => entry.itemId !== item.id);
        return isSaved
          ? [...otherEntries, { ...pendingEntry, undoRecord }]
          : otherEntries;
      });
      return isSaved;
    },
  };
}
