import {
  type AppearanceSettings,
  DEFAULT_SETTINGS,
  settingsSchema,
} from '@app/domain/settings';
import type { AppServices } from '@app/services/AppServices';

const STORAGE_KEY = 'appearance';

const appearanceSchema = settingsSchema.pick({ theme: true, accentHex: true });

/** Reads the copy of the appearance settings that is available without the database. */
export async function loadCachedAppearance({
  keyValueStorage,
  crashReporter,
}: AppServices): Promise<AppearanceSettings> {
  try {
    const json = await keyValueStorage.getValue(STORAGE_KEY);
    return json === null
      ? DEFAULT_SETTINGS
      : appearanceSchema.parse(JSON.parse(json));
  } catch (error) {
    crashReporter.captureException(error);
    return DEFAULT_SETTINGS;
  }
}

export function saveCachedAppearance(
  { keyValueStorage, crashReporter }: AppServices,
  appearance: AppearanceSettings,
): Promise<void> {
  return keyValueStorage
    .setValue(STORAGE_KEY, JSON.stringify(appearance))
    .catch(crashReporter.captureException);
}
