import { exportSpreadsheet } from '@app/db/writes/exportSpreadsheet';
import {
  importEntries,
  loadImportSource,
} from '@app/db/writes/importSpreadsheet';

import { api } from '../api';
import { defineRead, defineWrite } from '../queryFunctions';

const spreadsheetsApi = api.injectEndpoints({
  endpoints: build => ({
    // It has no tags, because the file is deleted after the first read.
    loadImportSource: build.query({
      queryFn: defineRead(loadImportSource),
      keepUnusedDataFor: 0,
    }),
    importEntries: build.mutation({
      queryFn: defineWrite(importEntries),
      invalidatesTags: ['Space', 'Item'],
    }),
    exportSpreadsheet: build.mutation({
      // exportSpreadsheet enters the write queue itself.
      queryFn: defineRead(exportSpreadsheet),
    }),
  }),
});

export const {
  useLoadImportSourceQuery,
  useImportEntriesMutation,
  useExportSpreadsheetMutation,
} = spreadsheetsApi;
