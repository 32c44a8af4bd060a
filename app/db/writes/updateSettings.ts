import { type Settings, settingsSchema } from '@app/domain/settings';
import { parseFields } from '@app/domain/validation';

import type { DataContext } from '../DataContext';
import {
  buildSettingsUpsert,
  getSettings,
} from '../repositories/settingsRepository';

export async function updateSettings(
  { database }: DataContext,
  patch: Partial<Settings>,
): Promise<void> {
  const storedSettings = await getSettings(database);
  const settings = parseFields(settingsSchema, { ...storedSettings, ...patch });
  await database.executeBatch([buildSettingsUpsert(settings)]);
}
