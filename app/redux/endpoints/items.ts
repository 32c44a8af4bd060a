import { countMonthDisposals } from '@app/db/repositories/disposalRepository';
import {
  findItem,
  getOwnedValue,
  listContainerNames,
} from '@app/db/repositories/itemRepository';
import { listStatusChanges } from '@app/db/repositories/statusChangeRepository';
import { clearOrganizedItems, deleteItems } from '@app/db/writes/itemDeletes';
import { saveItem } from '@app/db/writes/saveItem';

import { api } from '../api';
import { defineRead, defineWrite } from '../queryFunctions';

export const itemsApi = api.injectEndpoints({
  endpoints: build => ({
    findItem: build.query({
      queryFn: defineRead(({ database }, itemId: string) =>
        findItem(database, itemId),
      ),
      providesTags: ['Item'],
    }),
    listStatusChanges: build.query({
      queryFn: defineRead(({ database }, itemId: string) =>
        listStatusChanges(database, itemId),
      ),
      providesTags: ['Item'],
    }),
    listContainerNames: build.query({
      queryFn: defineRead(({ database }, spaceId: string) =>
        listContainerNames(database, spaceId),
      ),
      providesTags: ['Item'],
    }),
    getOwnedValue: build.query({
      queryFn: defineRead(({ database }, spaceId: string | null) =>
        getOwnedValue(database, spaceId),
      ),
      providesTags: ['Item'],
    }),
    countMonthDisposals: build.query({
      queryFn: defineRead(({ database, clock }) =>
        countMonthDisposals(database, clock.getNow()),
      ),
      providesTags: ['Item', 'Today'],
    }),
    saveItem: build.mutation({
      queryFn: defineWrite(saveItem),
      invalidatesTags: ['Item', 'Draft'],
    }),
    deleteItems: build.mutation({
      queryFn: defineWrite(deleteItems),
      invalidatesTags: ['Item'],
    }),
    clearOrganizedItems: build.mutation({
      queryFn: defineWrite(clearOrganizedItems),
      invalidatesTags: ['Item'],
    }),
  }),
});

export const {
  useFindItemQuery,
  useListStatusChangesQuery,
  useListContainerNamesQuery,
  useGetOwnedValueQuery,
  useSaveItemMutation,
  useDeleteItemsMutation,
  useClearOrganizedItemsMutation,
} = itemsApi;
