import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { DropdownButton } from '@app/components/DropdownButton';
import { SpaceFilterButton } from '@app/components/SpaceFilterButton';
import { pluralize } from '@app/domain/formatting';
import type { ItemFilter } from '@app/domain/itemFilter';
import type { ItemOrder } from '@app/domain/itemList';
import { useSpaces } from '@app/hooks/useSpaces';
import { useServices } from '@app/services/ServicesContext';

import { createOrderMenu, SORT_LABELS } from '../orderMenu';
import { SearchField } from './SearchField';
import { StatusChips } from './StatusChips';

type Props = {
  filter: ItemFilter;
  order: ItemOrder;
  matchCount: number;
  onChangeFilter(filter: ItemFilter): void;
  onChangeOrder(order: ItemOrder): void;
};

export function ItemListControls({
  filter,
  order,
  matchCount,
  onChangeFilter,
  onChangeOrder,
}: Props): ReactElement {
  const { dialogPresenter } = useServices();
  const spaces = useSpaces();
  return (
    <View>
      <SearchField
        searchText={filter.searchText}
        onChange={searchText => onChangeFilter({ ...filter, searchText })}
      />
      <StatusChips
        selectedStatus={filter.status}
        onChange={status => onChangeFilter({ ...filter, status })}
      />
      <View style={styles.summary}>
        <AppText
          aria-live="polite"
          variant="callout"
          tone="textSecondary"
          style={styles.count}
        >
          {pluralize(matchCount, 'item')}
        </AppText>
        <SpaceFilterButton
          spaces={spaces}
          spaceId={filter.spaceId}
          onChange={spaceId => onChangeFilter({ ...filter, spaceId })}
        />
        <DropdownButton
          label="Sort"
          value={SORT_LABELS[order.sort]}
          onPress={() =>
            dialogPresenter.showMenu(createOrderMenu(order, onChangeOrder))
          }
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  count: { flexGrow: 1 },
});
