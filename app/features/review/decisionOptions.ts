import type { IconName } from '@app/components/Icon';
import { STATUS_ICONS } from '@app/constants/statusLabels';
import type { ReviewDecision } from '@app/domain/review';
import type { Theme } from '@app/theme/theme';

export const DECISION_OPTIONS: Record<
  ReviewDecision,
  { icon: IconName; buttonLabel: string; summaryLabel: string }
> = {
  keep: {
    icon: STATUS_ICONS.stored,
    buttonLabel: 'Keep',
    summaryLabel: 'Kept',
  },
  to_organize: {
    icon: STATUS_ICONS.to_organize,
    buttonLabel: 'To organize',
    summaryLabel: 'To organize',
  },
  keepsake: {
    icon: STATUS_ICONS.keepsake,
    buttonLabel: 'Keepsake',
    summaryLabel: 'Keepsake',
  },
  used_recently: {
    icon: 'history',
    buttonLabel: 'Used recently',
    summaryLabel: 'Used recently',
  },
  organized: {
    icon: STATUS_ICONS.organized,
    buttonLabel: 'Mark organized',
    summaryLabel: 'Organized',
  },
};

export function getDecisionColors(
  decision: ReviewDecision,
  { colors, getStatusColors, getTint }: Theme,
): { text: string; tint: string } {
  if (decision === 'used_recently') {
    return { text: colors.accent, tint: getTint(colors.accent) };
  }
  return getStatusColors(decision === 'keep' ? 'stored' : decision);
}
