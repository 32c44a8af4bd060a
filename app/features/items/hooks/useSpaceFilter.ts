import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { EMPTY_ITEM_FILTER, type ItemFilter } from '@app/domain/itemFilter';
import { useListContainerNamesQuery } from '@app/redux/endpoints/items';

type SpaceFilter = {
  filter: ItemFilter;
  containerNames: string[];
  setFilter(filter: ItemFilter): void;
  clearFilter(): void;
};

/** Holds the status and container filter within one space. */
export function useSpaceFilter(spaceId: string): SpaceFilter {
  const isFocused = useIsFocused();
  const initialFilter: ItemFilter = { ...EMPTY_ITEM_FILTER, spaceId };
  const [filter, setFilter] = useState(initialFilter);
  const { data: containerNames = [] } = useListContainerNamesQuery(spaceId, {
    skip: !isFocused,
  });

  if (filter.spaceId !== spaceId) {
    setFilter(initialFilter);
  } else if (
    filter.containerName !== null &&
    !containerNames.includes(filter.containerName)
  ) {
    // A container exists only while it has items.
    setFilter({ ...filter, containerName: null });
  }

  return {
    filter,
    containerNames,
    setFilter,
    clearFilter: () => setFilter(initialFilter),
  };
}
