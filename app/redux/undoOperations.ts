import type { BaseQueryApi } from '@reduxjs/toolkit/query';

import type { DataContext } from '@app/db/DataContext';
import {
  revertUpdate,
  setDisposalMethod,
  type UndoRecord,
} from '@app/db/writes/itemUpdates';
import type { DisposalMethod } from '@app/domain/disposal';

import type { RootState } from './store';
import { selectUndoRecord, setUndoRecord } from './undoSlice';

function getUndoRecord({ getState }: BaseQueryApi): UndoRecord | null {
  return selectUndoRecord(getState() as RootState);
}

/**
 * Reverts and returns the record that is current at the time of the call. Returns null
 * if a queued write replaces that record first. Must run outside the write queue.
 */
export function undoLatestUpdate(
  context: DataContext,
  queryApi: BaseQueryApi,
): Promise<UndoRecord | null> {
  const record = getUndoRecord(queryApi);
  return context.enqueueWrite(async () => {
    if (record === null || record !== getUndoRecord(queryApi)) {
      return null;
    }
    await revertUpdate(context, record);
    queryApi.dispatch(setUndoRecord(null));
    return record;
  });
}

/** Keeps the undo record only if it is that of the status change, so that one Undo reverts both. */
export async function completeDisposal(
  context: DataContext,
  disposal: { itemIds: string[]; disposalMethod: DisposalMethod },
  queryApi: BaseQueryApi,
): Promise<void> {
  await setDisposalMethod(context, disposal);
  const itemIds = new Set(disposal.itemIds);
  const isStatusChangeLatest = getUndoRecord(queryApi)?.previousItems.some(
    item => itemIds.has(item.id) && item.status !== 'organized',
  );
  if (!isStatusChangeLatest) {
    queryApi.dispatch(setUndoRecord(null));
  }
}
