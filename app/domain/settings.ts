import { z } from 'zod';

import { colorHexSchema } from './space';

export const THEME_PREFERENCES = ['system', 'light', 'dark'] as const;

export type ThemePreference = (typeof THEME_PREFERENCES)[number];

export const MAX_DAY_SETTING = 3650;

export const daySettingSchema = z.int().min(1).max(MAX_DAY_SETTING);

export const settingsSchema = z.object({
  theme: z.enum(THEME_PREFERENCES),
  accentHex: colorHexSchema,
  remindersEnabled: z.boolean(),
  reminderTime: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/),
  reviewIntervalDays: daySettingSchema,
  unusedThresholdDays: daySettingSchema,
  lastNotifiedAt: z.iso.datetime().nullable(),
  currencyCode: z.string().regex(/^[A-Z]{3}$/),
  lastBackupAt: z.iso.datetime().nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

export type AppearanceSettings = Pick<Settings, 'theme' | 'accentHex'>;

export const DEFAULT_SETTINGS: Settings = {
  theme: 'system',
  accentHex: '#0A776A',
  remindersEnabled: false,
  reminderTime: '20:00',
  reviewIntervalDays: 90,
  unusedThresholdDays: 180,
  lastNotifiedAt: null,
  currencyCode: 'USD',
  lastBackupAt: null,
};

export type DaySettingName = 'reviewIntervalDays' | 'unusedThresholdDays';

/** Returns null unless `text` is an integer from 1 to `MAX_DAY_SETTING`, with optional grouping. */
export function parseDaySetting(text: string): number | null {
  if (!/^\d+(,\d{3})?$/.test(text.trim())) {
    return null;
  }
  return daySettingSchema.safeParse(Number(text.replace(',', ''))).data ?? null;
}
