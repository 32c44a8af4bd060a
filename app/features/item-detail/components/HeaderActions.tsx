import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { HeaderButton } from '@app/components/HeaderButton';
import { IconButton } from '@app/components/IconButton';
import { createId } from '@app/domain/id';
import type { Item } from '@app/domain/item';
import { useConfirmedDelete } from '@app/hooks/useConfirmedDelete';
import type { RootNavigation } from '@app/navigation/routeTypes';
import { useDeleteItemsMutation } from '@app/redux/endpoints/items';
import { useServices } from '@app/services/ServicesContext';

type Props = { item: Item };

export function HeaderActions({ item }: Props): ReactElement {
  const navigation = useNavigation<RootNavigation>();
  const { dialogPresenter } = useServices();
  const confirmAndDelete = useConfirmedDelete();
  const [deleteItems] = useDeleteItemsMutation();

  function duplicateItem(): void {
    navigation.navigate('ItemEditor', {
      itemId: createId(),
      sourceItemId: item.id,
    });
  }

  async function deleteItem(): Promise<void> {
    const isDeleted = await confirmAndDelete({
      subject: `“${item.name}”`,
      message: `Its ${item.photoPath ? 'photo and history' : 'history'} will be deleted too. This can’t be undone.`,
      runDelete: () => deleteItems([item.id]),
    });
    if (isDeleted) {
      navigation.goBack();
    }
  }

  function openMenu(): void {
    dialogPresenter.showMenu({
      actions: [
        { label: 'Duplicate', onSelect: duplicateItem },
        { label: 'Delete item', isDestructive: true, onSelect: deleteItem },
      ],
    });
  }

  return (
    <>
      <IconButton label="More" icon="dots-horizontal" onPress={openMenu} />
      <HeaderButton
        label="Edit"
        isPrimary
        onPress={() => navigation.navigate('ItemEditor', { itemId: item.id })}
      />
    </>
  );
}
