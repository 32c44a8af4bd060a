import {
  changeItemsStatus,
  markItemsReviewed,
  markItemsUsed,
  markItemsUsedAndReviewed,
  moveItems,
  setDisposalMethod,
} from '@app/db/writes/itemUpdates';

import { api } from '../api';
import {
  defineAuxiliaryWrite,
  defineRead,
  defineUndoableWrite,
} from '../queryFunctions';
import { completeDisposal, undoLatestUpdate } from '../undoOperations';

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
    completeDisposal: build.mutation({
      queryFn: defineAuxiliaryWrite(completeDisposal),
      invalidatesTags: ['Item'],
    }),
    undoLatestUpdate: build.mutation({
      // undoLatestUpdate enters the write queue itself.
      queryFn: defineRead((context, _argument, queryApi) =>
        undoLatestUpdate(context, queryApi),
      ),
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
} = itemUpdatesApi;
