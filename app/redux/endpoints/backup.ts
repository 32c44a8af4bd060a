import { createBackup } from '@app/db/backup/createBackup';
import { restoreBackup } from '@app/db/backup/restoreBackup';
import { getDatasetCounts } from '@app/db/repositories/datasetRepository';

import { ALL_TAGS, api } from '../api';
import { defineRead, defineWrite } from '../queryFunctions';

export const backupApi = api.injectEndpoints({
  endpoints: build => ({
    getDatasetCounts: build.query({
      queryFn: defineRead(({ database }) => getDatasetCounts(database)),
      providesTags: ['Space', 'Item', 'Draft'],
    }),
    createBackup: build.mutation({
      // createBackup enters the write queue itself.
      queryFn: defineRead(createBackup),
      invalidatesTags: ['Settings'],
    }),
    restoreBackup: build.mutation({
      queryFn: defineWrite(restoreBackup),
      invalidatesTags: ALL_TAGS,
    }),
  }),
});

export const {
  useCreateBackupMutation,
  useGetDatasetCountsQuery,
  useLazyGetDatasetCountsQuery,
  useRestoreBackupMutation,
} = backupApi;
