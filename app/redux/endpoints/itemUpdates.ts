import {
  changeItemsStatus,
  markItemsReviewed,
  markItemsUsed,
  markItemsUsedAndReviewed,
  moveItems,
  revertUpdate,
  setDisposalMethod,
} from '@app/db/writes/itemUpdates';

import { api } from '../api';
import {
  defineAuxiliaryWrite,
  defineUndoableWrite,
  defineWrite,
} from '../queryFunctions';
import type { RootState } from '../store';
import { selectUndoRecord } from '../undoSlice';

export const itemUpdatesApi = api.injectEndpoints({
  endpoints: build => ({
    changeItemsStatus: build.mutation({
      queryFn: defineUndoableWrite(changeItemsStatus),
      invalidatesTags: ['Item'],
    }),
    markItemsReviewed: build.mutation({
      queryFn: defineUndoableWrite(markItemsReviewed),
      invalidatesTags: ['Item'],
    }),
    markItemsUsed: build.mutation({
      queryFn: defineUndoableWrite(markItemsUsed),
      invalidatesTags: ['Item'],
    }),
    markItemsUsedAndReviewed: build.mutation({
      queryFn: defineUndoableWrite(markItemsUsedAndReviewed),
      invalidatesTags: ['Item'],
    }),
    moveItems: build.mutation({
      queryFn: defineUndoableWrite(moveItems),
      invalidatesTags: ['Item'],
    }),
    setDisposalMethod: build.mutation({
      queryFn: defineUndoableWrite(setDisposalMethod),
      invalidatesTags: ['Item'],
    }),
    // Completes the preceding status change, so one Undo reverts both.
    completeDisposal: build.mutation({
      queryFn: defineAuxiliaryWrite(setDisposalMethod),
      invalidatesTags: ['Item'],
    }),
    // Returns the record that it reverted.
    undoLatestUpdate: build.mutation({
      queryFn: defineWrite(async (context, _argument, { getState }) => {
        const record = selectUndoRecord(getState() as RootState);
        if (record) {
          await revertUpdate(context, record);
        }
        return record;
      }),
      invalidatesTags: ['Item'],
    }),
  }),
});

export const {
  useChangeItemsStatusMutation,
  useMarkItemsReviewedMutation,
  useMarkItemsUsedMutation,
  useMarkItemsUsedAndReviewedMutation,
  useMoveItemsMutation,
  useSetDisposalMethodMutation,
  useCompleteDisposalMutation,
  useUndoLatestUpdateMutation,
} = itemUpdatesApi;
