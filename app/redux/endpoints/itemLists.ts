import { getItemList, getSpaceCounts } from '@app/db/reads/itemListReads';
import { hasItemsInContainers } from '@app/db/repositories/itemListRepository';
import { listItemsByIds } from '@app/db/repositories/itemRepository';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

const itemListsApi = api.injectEndpoints({
  endpoints: build => ({
    getItemList: build.query({
      queryFn: defineRead(getItemList),
      providesTags: ['Item'],
    }),
    getSpaceCounts: build.query({
      queryFn: defineRead(getSpaceCounts),
      providesTags: ['Item', 'Settings', 'Today'],
    }),
    hasItemsInContainers: build.query({
      queryFn: defineRead(({ database }, itemIds: string[]) =>
        hasItemsInContainers(database, itemIds),
      ),
      providesTags: ['Item'],
    }),
    listItemsByIds: build.query({
      queryFn: defineRead(({ database }, itemIds: string[]) =>
        listItemsByIds(database, itemIds),
      ),
    }),
  }),
});

export const {
  useGetItemListQuery,
  useGetSpaceCountsQuery,
  useHasItemsInContainersQuery,
  useLazyListItemsByIdsQuery,
} = itemListsApi;
