import { findDraft } from '@app/db/repositories/draftRepository';
import { findItem } from '@app/db/repositories/itemRepository';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

type EditorIds = { itemId: string; sourceItemId?: string };

const itemEditorApi = api.injectEndpoints({
  endpoints: build => ({
    // A snapshot: no write refetches it, and the next editor never gets it from the cache.
    getEditorRecords: build.query({
      queryFn: defineRead(
        async ({ database }, { itemId, sourceItemId }: EditorIds) => ({
          storedItem: await findItem(database, itemId),
          sourceItem: sourceItemId
            ? await findItem(database, sourceItemId)
            : null,
          draft: await findDraft(database, itemId),
        }),
      ),
      keepUnusedDataFor: 0,
    }),
  }),
});

export const { useGetEditorRecordsQuery } = itemEditorApi;
