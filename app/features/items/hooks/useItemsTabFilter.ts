import { useEffect, useState } from 'react';

import { EMPTY_ITEM_FILTER, type ItemFilter } from '@app/domain/itemFilter';
import { useSpace } from '@app/hooks/useSpaces';
import type { TabParams, TabScreenProps } from '@app/navigation/routeTypes';

/** Holds the filter of the Items tab. Each navigation with params replaces it. */
export function useItemsTabFilter({
  navigation,
  route: { params },
}: TabScreenProps<'Items'>): [ItemFilter, (filter: ItemFilter) => void] {
  const [filter, setFilter] = useState(EMPTY_ITEM_FILTER);
  const [previousParams, setPreviousParams] = useState<TabParams['Items']>();
  const space = useSpace(filter.spaceId);

  if (params !== previousParams) {
    setPreviousParams(params);
    if (params) {
      const { spaceId = null, status = null } = params;
      setFilter({ ...EMPTY_ITEM_FILTER, spaceId, status });
    }
  }

  // Clearing applied params makes a repeat of the same navigation detectable.
  useEffect(() => {
    if (params) {
      navigation.replaceParams(undefined);
    }
  }, [navigation, params]);

  // A deleted space no longer filters.
  return [{ ...filter, spaceId: space?.id ?? null }, setFilter];
}
