import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { STATUS_ICONS } from '@app/constants/statusLabels';
import type { ItemFilter } from '@app/domain/itemFilter';
import type { ItemStatus } from '@app/domain/status';

const EMPTY_STATUS_TEXTS: Record<
  ItemStatus,
  { title: string; message: string }
> = {
  stored: {
    title: 'Nothing stored',
    message: 'Things you’re keeping show up here.',
  },
  to_organize: {
    title: 'Nothing to organize',
    message: 'Things you’re ready to let go show up here.',
  },
  keepsake: {
    title: 'No keepsakes',
    message: 'Things that mean something to you show up here.',
  },
  organized: {
    title: 'No organized items',
    message:
      'Things you’ve let go stay here until you clear them. Stats still counts them afterwards.',
  },
};

const NO_MATCHES_TEXT = {
  title: 'Nothing matches',
  message: 'Try something else, or clear the filters to see everything.',
};

type Props = { filter: ItemFilter; onClearFilter(): void };

export function NoMatchesState({ filter, onClearFilter }: Props): ReactElement {
  const emptyStatus = filter.searchText === '' ? filter.status : null;
  return (
    <EmptyState
      illustration={
        <IconCircle
          icon={emptyStatus ? STATUS_ICONS[emptyStatus] : 'magnify'}
        />
      }
      {...(emptyStatus ? EMPTY_STATUS_TEXTS[emptyStatus] : NO_MATCHES_TEXT)}
      action={{
        label: 'Clear filters',
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  );
}
