import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconButton } from '@app/components/IconButton';
import { createId } from '@app/domain/id';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { useServices } from '@app/services/ServicesContext';

type Props = { spaceId: string; hasItems: boolean; onStartSelection(): void };

/** The header buttons of a space. */
export function SpaceActions({
  spaceId,
  hasItems,
  onStartSelection,
}: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { dialogPresenter } = useServices();

  function openMenu(): void {
    const itemActions = [
      { label: 'Select items', onSelect: onStartSelection },
      {
        label: 'Go through this space',
        onSelect: () => navigation.navigate('SpaceReview', { spaceId }),
      },
    ];
    const editAction = {
      label: 'Edit space',
      onSelect: () => navigation.navigate('SpaceEditor', { spaceId }),
    };
    dialogPresenter.showMenu({
      actions: hasItems ? [...itemActions, editAction] : [editAction],
    });
  }

  return (
    <>
      <IconButton label="More" icon="dots-horizontal" onPress={openMenu} />
      <IconButton
        label="Quick add"
        icon="camera-plus-outline"
        onPress={() => navigation.navigate('QuickAdd', { spaceId })}
      />
      <IconButton
        label="Add item"
        icon="plus"
        isPrimary
        onPress={() =>
          navigation.navigate('ItemEditor', { itemId: createId(), spaceId })
        }
      />
    </>
  );
}
