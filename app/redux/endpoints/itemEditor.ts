import { findDraft } from '@app/db/repositories/draftRepository';
import { findItem } from '@app/db/repositories/itemRepository';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

type EditorIds = {
  itemId: string;
  sourceItemId?: string;
  /** Gives each editor its own cache entry, because the previous one is evicted on a timer. */
  routeKey: string;
};

const itemEditorApi = api.injectEndpoints({
  endpoints: build => ({
    // A snapshot: no write refetches it.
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
