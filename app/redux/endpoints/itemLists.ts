import {
  countDueItems,
  getDueCriteria,
} from '@app/db/repositories/dueRepository';
import {
  countItemsByStatus,
  getItemList,
} from '@app/db/repositories/itemListRepository';
import { EMPTY_ITEM_FILTER } from '@app/domain/itemFilter';
import type { ItemListRequest } from '@app/domain/itemList';

import { api } from '../api';
import { defineRead } from '../queryFunctions';

const itemListsApi = api.injectEndpoints({
  endpoints: build => ({
    getItemList: build.query({
      queryFn: defineRead(({ database }, request: ItemListRequest) =>
        getItemList(database, request),
      ),
      providesTags: ['Item'],
    }),
    getSpaceCounts: build.query({
      queryFn: defineRead(async ({ database, clock }, spaceId: string) => ({
        statusCounts: await countItemsByStatus(database, {
          ...EMPTY_ITEM_FILTER,
          spaceId,
        }),
        dueCount: await countDueItems(
          database,
          await getDueCriteria(database, clock.getNow(), spaceId),
        ),
      })),
      providesTags: ['Item', 'Settings', 'Today'],
    }),
  }),
});

export const { useGetItemListQuery, useGetSpaceCountsQuery } = itemListsApi;
