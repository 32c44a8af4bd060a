import { getSettings } from '@app/db/repositories/settingsRepository';
import { updateSettings } from '@app/db/writes/updateSettings';
import type { Settings } from '@app/domain/settings';

import { api } from '../api';
import {
  defineAuxiliaryWrite,
  defineRead,
  defineWrite,
} from '../queryFunctions';

export const settingsApi = api.injectEndpoints({
  endpoints: build => ({
    getSettings: build.query({
      queryFn: defineRead(({ database }) => getSettings(database)),
      providesTags: ['Settings'],
    }),
    updateSettings: build.mutation({
      queryFn: defineWrite(updateSettings),
      // Optimistic, or a native switch or picker would revert until the commit.
      // A failed write also invalidates the tag, which restores the stored values.
      onQueryStarted(patch: Partial<Settings>, { dispatch }): void {
        dispatch(
          settingsApi.util.updateQueryData(
            'getSettings',
            undefined,
            settings => ({
              ...settings,
              ...patch,
            }),
          ),
        );
      },
      invalidatesTags: ['Settings'],
    }),
    // For changes that the app makes by itself, which keep the undo record.
    recordReminderState: build.mutation({
      queryFn: defineAuxiliaryWrite(updateSettings),
      invalidatesTags: ['Settings'],
    }),
  }),
});

export const { useUpdateSettingsMutation, useRecordReminderStateMutation } =
  settingsApi;
