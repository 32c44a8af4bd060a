import { getSettings } from '@app/db/repositories/settingsRepository';
import { updateSettings } from '@app/db/writes/updateSettings';

import { api } from '../api';
import { defineRead, defineWrite } from '../queryFunctions';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query({
      queryFn: defineRead(({ database }) => getSettings(database)),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation({
      queryFn: defineWrite(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;
