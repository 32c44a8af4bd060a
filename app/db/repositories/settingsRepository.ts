import {
  DEFAULT_SETTINGS,
  type Settings,
  settingsSchema,
} from '@app/domain/settings';
import type { SqlDatabase, SqlStatement } from '@app/services/SqlDatabase';

import { createUpsertBuilder, joinColumns, queryFirstRow, sql } from '../sql';

type SettingsRow = Omit<Settings, 'remindersEnabled'> & {
  remindersEnabled: number;
};

const COLUMN_NAMES = settingsSchema.keyof().options;

const buildRowUpsert = createUpsertBuilder('settings', ['id', ...COLUMN_NAMES]);

export function buildSettingsUpsert(settings: Settings): SqlStatement {
  return buildRowUpsert({
    ...settings,
    id: 1,
    remindersEnabled: Number(settings.remindersEnabled),
  });
}

async function findSettings(database: SqlDatabase): Promise<Settings | null> {
  const row = await queryFirstRow<SettingsRow>(
    database,
    sql`SELECT ${joinColumns(COLUMN_NAMES)} FROM settings`,
  );
  return row && { ...row, remindersEnabled: row.remindersEnabled === 1 };
}

export async function getSettings(database: SqlDatabase): Promise<Settings> {
  return (await findSettings(database)) ?? DEFAULT_SETTINGS;
}

/** Stores the defaults and the region's currency once, so a later region change has no effect. */
export async function initializeSettings(
  database: SqlDatabase,
  regionCurrencyCode: string | null,
): Promise<void> {
  const storedSettings = await findSettings(database);
  if (!storedSettings?.currencyCode) {
    const currencyCode = regionCurrencyCode ?? DEFAULT_SETTINGS.currencyCode;
    await database.executeBatch([
      buildSettingsUpsert({
        ...DEFAULT_SETTINGS,
        ...storedSettings,
        currencyCode,
      }),
    ]);
  }
}
