import type { IconName } from '@app/components/Icon';
import type { DaySettingName } from '@app/domain/settings';
import { SWATCHES } from '@app/theme/theme';

type DaySetting = {
  title: string;
  description: string;
  icon: IconName;
  colorHex: string;
  presetDayCounts: number[];
};

export const DAY_SETTINGS: Record<DaySettingName, DaySetting> = {
  reviewIntervalDays: {
    title: 'Review interval',
    description:
      'A stored item comes up in Review under “Held long” when you haven’t checked it for this long.',
    icon: 'calendar-refresh',
    colorHex: SWATCHES.blue.light,
    presetDayCounts: [30, 60, 90, 180, 365],
  },
  unusedThresholdDays: {
    title: 'Unused after',
    description:
      'An item comes up in Review under “Unused” when you haven’t used it for this long. Keepsakes never do.',
    icon: 'timer-sand',
    colorHex: SWATCHES.orange.light,
    presetDayCounts: [30, 90, 180, 365, 730],
  },
};

export const PRESET_LABELS: Record<number, string> = {
  30: '1 month',
  60: '2 months',
  90: '3 months',
  180: '6 months',
  365: '1 year',
  730: '2 years',
};
