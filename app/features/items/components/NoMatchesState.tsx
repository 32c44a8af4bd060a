import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';

type Props = { onClearFilter(): void };

export function NoMatchesState({ onClearFilter }: Props): ReactElement {
  return (
    <EmptyState
      illustration={<IconCircle icon="magnify" />}
      title="Nothing matches"
      message="Try something else, or clear the filters to see everything."
      action={{
        label: 'Clear filters',
        variant: 'secondary',
        onPress: onClearFilter,
      }}
    />
  );
}
