import type { IconName } from '@app/components/Icon';
import type { ItemStatus } from '@app/domain/status';

export const STATUS_LABELS: Record<ItemStatus, string> = {
  stored: 'Stored',
  to_organize: 'To organize',
  keepsake: 'Keepsake',
  organized: 'Organized',
};

export const STATUS_ICONS: Record<ItemStatus, IconName> = {
  stored: 'archive',
  to_organize: 'tag',
  keepsake: 'heart',
  organized: 'check-circle',
};

export const STATUS_DESCRIPTIONS: Record<ItemStatus, string> = {
  stored: 'You’re keeping this.',
  to_organize: 'You’re ready to let this go.',
  keepsake: 'It means something. We won’t ask again.',
  organized: 'You’ve let this go.',
};
