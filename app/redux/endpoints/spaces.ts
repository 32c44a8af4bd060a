import {
  countSpaceContents,
  listSpaces,
  listSpaceSummaries,
} from '@app/db/repositories/spaceRepository';
import {
  deleteSpace,
  mergeSpaces,
  reorderSpaces,
  saveSpace,
} from '@app/db/writes/spaceWrites';

import { api } from '../api';
import { defineRead, defineWrite } from '../queryFunctions';

export const spacesApi = api.injectEndpoints({
  endpoints: build => ({
    listSpaces: build.query({
      queryFn: defineRead(({ database }) => listSpaces(database)),
      providesTags: ['Space'],
    }),
    listSpaceSummaries: build.query({
      queryFn: defineRead(({ database }) => listSpaceSummaries(database)),
      providesTags: ['Space', 'Item'],
    }),
    countSpaceContents: build.query({
      queryFn: defineRead(({ database }, spaceId: string) =>
        countSpaceContents(database, spaceId),
      ),
    }),
    saveSpace: build.mutation({
      queryFn: defineWrite(saveSpace),
      invalidatesTags: ['Space'],
    }),
    reorderSpaces: build.mutation({
      queryFn: defineWrite(reorderSpaces),
      invalidatesTags: ['Space'],
    }),
    deleteSpace: build.mutation({
      queryFn: defineWrite(deleteSpace),
      invalidatesTags: ['Space', 'Item', 'Draft'],
    }),
    mergeSpaces: build.mutation({
      queryFn: defineWrite(mergeSpaces),
      invalidatesTags: ['Space', 'Item', 'Draft'],
    }),
  }),
});

export const {
  useLazyCountSpaceContentsQuery,
  useListSpaceSummariesQuery,
  useSaveSpaceMutation,
  useReorderSpacesMutation,
  useDeleteSpaceMutation,
  useMergeSpacesMutation,
} = spacesApi;
