import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Button } from '@app/components/Button';
import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { createId } from '@app/domain/id';
import type { RootNavigation } from '@app/navigation/routeTypes';

type Props = { spaceId: string };

export function EmptySpaceState({ spaceId }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  return (
    <EmptyState
      illustration={<IconCircle icon="archive-plus-outline" />}
      title="No items here yet."
      message="Add one thing, or photograph a whole shelf and name it all afterwards."
      action={{
        label: 'Add the first item',
        icon: 'plus',
        onPress: () =>
          navigation.navigate('ItemEditor', { itemId: createId(), spaceId }),
      }}
    >
      <Button
        label="Photograph several"
        variant="plain"
        onPress={() => navigation.navigate('QuickAdd', { spaceId })}
      />
    </EmptyState>
  );
}
