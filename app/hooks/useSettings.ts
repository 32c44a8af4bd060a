import { DEFAULT_SETTINGS, type Settings } from '@app/domain/settings';
import { settingsApi } from '@app/redux/endpoints/settings';

/** Startup loads the settings before the first screen renders. */
export function useSettings(): Settings {
  return (
    settingsApi.endpoints.getSettings.useQueryState().data ?? DEFAULT_SETTINGS
  );
}
