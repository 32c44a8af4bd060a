import type { IconName } from '@app/components/Icon';
import type { DisposalMethod } from '@app/domain/disposal';

export const DISPOSAL_LABELS: Record<DisposalMethod, string> = {
  donated: 'Donated',
  sold: 'Sold',
  given_away: 'Given away',
  recycled: 'Recycled',
  thrown_out: 'Thrown out',
};

export const DISPOSAL_ICONS: Record<DisposalMethod, IconName> = {
  donated: 'hand-heart',
  sold: 'cash',
  given_away: 'gift',
  recycled: 'recycle',
  thrown_out: 'delete',
};
