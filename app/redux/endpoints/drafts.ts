import {
  type DraftFilter,
  listDrafts,
} from '@app/db/repositories/draftRepository';
import {
  deleteDrafts,
  saveDraft,
  saveDraftPhoto,
} from '@app/db/writes/draftWrites';

import { api } from '../api';
import { defineAuxiliaryWrite, defineRead } from '../queryFunctions';

export const draftsApi = api.injectEndpoints({
  endpoints: build => ({
    listDrafts: build.query({
      queryFn: defineRead(({ database }, filter: DraftFilter) =>
        listDrafts(database, filter),
      ),
      providesTags: ['Draft'],
    }),
    saveDraft: build.mutation({
      queryFn: defineAuxiliaryWrite(saveDraft),
      invalidatesTags: ['Draft'],
    }),
    saveDraftPhoto: build.mutation({
      queryFn: defineAuxiliaryWrite(saveDraftPhoto),
      invalidatesTags: ['Draft'],
    }),
    deleteDrafts: build.mutation({
      queryFn: defineAuxiliaryWrite(deleteDrafts),
      invalidatesTags: ['Draft'],
    }),
  }),
});

export const {
  useListDraftsQuery,
  useSaveDraftMutation,
  useSaveDraftPhotoMutation,
  useDeleteDraftsMutation,
} = draftsApi;
