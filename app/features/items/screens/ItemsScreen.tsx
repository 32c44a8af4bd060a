import { type ReactElement, useState } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { ErrorState } from '@app/components/ErrorState';
import { IconButton } from '@app/components/IconButton';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { TabScreen } from '@app/components/TabScreen';
import { createId } from '@app/domain/id';
import { EMPTY_ITEM_FILTER } from '@app/domain/itemFilter';
import { DEFAULT_ITEM_ORDER } from '@app/domain/itemList';
import type { TabScreenProps } from '@app/navigation/routeTypes';
import { useServices } from '@app/services/ServicesContext';

import { ItemListControls } from '../components/ItemListControls';
import { ItemRowList } from '../components/ItemRowList';
import { NoMatchesState } from '../components/NoMatchesState';
import { SelectionBar } from '../components/SelectionBar';
import { TabSelectionHeader } from '../components/SelectionHeader';
import { useItemList } from '../hooks/useItemList';
import { useItemsTabFilter } from '../hooks/useItemsTabFilter';
import { createGroupingAction } from '../orderMenu';

export function ItemsScreen({
  navigation,
  route,
}: TabScreenProps<'Items'>): ReactElement {
  const { dialogPresenter } = useServices();
  const [filter, setFilter] = useItemsTabFilter({ navigation, route });
  const [order, setOrder] = useState(DEFAULT_ITEM_ORDER);
  const query = useItemList(filter, order);
  const { list, selection } = query;

  function addItem(): void {
    navigation.navigate('ItemEditor', {
      itemId: createId(),
      spaceId: filter.spaceId ?? undefined,
    });
  }

  function openMenu(): void {
    dialogPresenter.showMenu({
      actions: [
        { label: 'Select items', onSelect: () => selection.selectItems([]) },
        createGroupingAction(order, setOrder),
      ],
    });
  }

  function renderContent(): ReactElement | null {
    if (query.isError) {
      return (
        <ErrorState
          title="We couldn’t load your items"
          onRetry={query.refetch}
        />
      );
    }
    if (!list) {
      return null;
    }
    if (!list.hasAnyItem) {
      return (
        <ScreenScrollView>
          <EmptyState
            illustration={<IconCircle icon="archive-plus-outline" />}
            title="No items yet"
            message="Everything you add shows up here, ready to search and sort."
            action={{
              label: 'Add your first item',
              icon: 'plus',
              onPress: addItem,
            }}
          />
        </ScreenScrollView>
      );
    }
    return (
      <ItemRowList
        query={query}
        header={
          <ItemListControls
            filter={filter}
            order={order}
            matchCount={list.matchCount}
            onChangeFilter={setFilter}
            onChangeOrder={setOrder}
          />
        }
        emptyState={
          <NoMatchesState
            filter={filter}
            onClearFilter={() => setFilter(EMPTY_ITEM_FILTER)}
          />
        }
      />
    );
  }

  return (
    <TabScreen
      title="Items"
      header={
        selection.isSelecting ? <TabSelectionHeader query={query} /> : null
      }
      actions={
        <>
          {list?.hasAnyItem && (
            <IconButton
              label="More"
              icon="dots-horizontal"
              onPress={openMenu}
            />
          )}
          <IconButton
            label="Add item"
            icon="plus"
            isPrimary
            onPress={addItem}
          />
        </>
      }
    >
      {renderContent()}
      {selection.isSelecting && (
        <SelectionBar
          itemIds={query.selectedIds}
          onComplete={selection.endSelection}
        />
      )}
    </TabScreen>
  );
}
