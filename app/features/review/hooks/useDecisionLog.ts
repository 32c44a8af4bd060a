import { useEffect, useState } from 'react';

import type { ReviewDecision } from '@app/domain/review';
import { useAppStore } from '@app/hooks/useAppStore';
import { itemUpdatesApi } from '@app/redux/endpoints/itemUpdates';

import { type SaveDecision, useSaveDecision } from './useSaveDecision';

type LogEntry = { itemId: string; decision: ReviewDecision };

type DecisionLog = { entries: LogEntry[]; logDecision: SaveDecision };

function omitItems(entries: LogEntry[], itemIds: string[]): LogEntry[] {
  return entries.filter(entry => !itemIds.includes(entry.itemId));
}

/**
 * Saves decisions and lists those made since mount, less the failed and the undone.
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
        effect: ({ payload: revertedItemIds }) =>
          setEntries(current => omitItems(current, revertedItemIds)),
      }),
    [store],
  );

  return {
    entries,
    logDecision: async (item, decision) => {
      // Logged first, because saving an organized item also waits for its disposal method.
      setEntries(current => [
        ...omitItems(current, [item.id]),
        { itemId: item.id, decision },
      ]);
      const isSaved = await saveDecision(item, decision);
      if (!isSaved) {
        setEntries(current => omitItems(current, [item.id]));
      }
      return isSaved;
    },
  };
}
