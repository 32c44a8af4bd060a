import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { ErrorState } from '@app/components/ErrorState';
import { ScreenHeader } from '@app/components/ScreenHeader';
import { DEFAULT_ITEM_ORDER } from '@app/domain/itemList';
import { sumStatusCounts } from '@app/domain/status';
import { useSpace } from '@app/hooks/useSpaces';
import type { SpacesScreenProps } from '@app/navigation/routeTypes';

import { ContainerChips } from '../components/ContainerChips';
import { EmptySpaceState } from '../components/EmptySpaceState';
import { ItemGrid } from '../components/ItemGrid';
import { NoMatchesState } from '../components/NoMatchesState';
import { SelectionBar } from '../components/SelectionBar';
import { StackSelectionHeader } from '../components/SelectionHeader';
import { SpaceActions } from '../components/SpaceActions';
import { SpaceOverview } from '../components/SpaceOverview';
import { StatusChips } from '../components/StatusChips';
import { useItemList } from '../hooks/useItemList';
import { useSpaceFilter } from '../hooks/useSpaceFilter';

export function SpaceDetailScreen({
  navigation,
  route,
}: SpacesScreenProps<'SpaceDetail'>): ReactElement {
  const { spaceId } = route.params;
  const space = useSpace(spaceId);
  const isFocused = useIsFocused();
  const { filter, containerNames, setFilter, clearFilter } =
    useSpaceFilter(spaceId);
  const query = useItemList(filter, DEFAULT_ITEM_ORDER);
  const { list, selection } = query;
  const hasItems = list !== undefined && sumStatusCounts(list.statusCounts) > 0;

  // Leaves once the editor that deleted the space has closed.
  useEffect(() => {
    if (!space && isFocused) {
      navigation.goBack();
    }
  }, [space, isFocused, navigation]);

  function renderContent(): ReactElement | null {
    if (query.isError) {
      return (
        <ErrorState
          title="We couldn’t load this space"
          onRetry={query.refetch}
        />
      );
    }
    if (!space || !list) {
      return null;
    }
    return (
      <ItemGrid
        query={query}
        header={
          <>
            <SpaceOverview
              space={space}
              onOpenReview={() => navigation.navigate('Review', { spaceId })}
            />
            {hasItems && (
              <StatusChips
                selectedStatus={filter.status}
                counts={list.statusCounts}
                onChange={status => setFilter({ ...filter, status })}
              />
            )}
            <ContainerChips
              containerNames={containerNames}
              selectedName={filter.containerName}
              onChange={containerName =>
                setFilter({ ...filter, containerName })
              }
            />
          </>
        }
        emptyState={
          hasItems ? (
            <NoMatchesState filter={filter} onClearFilter={clearFilter} />
          ) : (
            <EmptySpaceState spaceId={spaceId} />
          )
        }
      />
    );
  }

  return (
    <>
      {selection.isSelecting ? (
        <StackSelectionHeader query={query} />
      ) : (
        <ScreenHeader
          title={space?.name ?? ''}
          isTitleHidden
          right={
            <SpaceActions
              spaceId={spaceId}
              hasItems={hasItems}
              onStartSelection={() => selection.selectItems([])}
            />
          }
        />
      )}
      {renderContent()}
      {selection.isSelecting && (
        <SelectionBar
          itemIds={query.selectedIds}
          onComplete={selection.endSelection}
        />
      )}
    </>
  );
}
