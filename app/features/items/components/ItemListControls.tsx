import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { DropdownButton } from '@app/components/DropdownButton';
import { SearchField } from '@app/components/SearchField';
import { SpaceFilterButton } from '@app/components/SpaceFilterButton';
import { pluralize } from '@app/domain/formatting';
import type { ItemFilter } from '@app/domain/itemFilter';
import type { ItemOrder } from '@app/domain/itemList';
import { useSpaces } from '@app/hooks/useSpaces';
import { useServices } from '@app/services/ServicesContext';

import { createOrderMenu, SORT_LABELS } from '../orderMenu';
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
      <View style={styles.search}>
        <SearchField
          label="Search names and memos"
          value={filter.searchText}
          onChangeText={searchText => onChangeFilter({ ...filter, searchText })}
        />
      </View>
      <StatusChips
        selectedStatus={filter.status}
        onChange={status => onChangeFilter({ ...filter, status })}
      />
      <View style={styles.summary}>
        <View aria-live="polite" collapsable={false} style={styles.count}>
          <AppText variant="callout" tone="textSecondary">
            {pluralize(matchCount, 'item')}
          </AppText>
        </View>
        <View style={styles.dropdowns}>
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
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingBottom: 6 },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 12,
    paddingHorizontal: 4,
  },
  count: { flexGrow: 1 },
  dropdowns: { flexDirection: 'row', gap: 12, maxWidth: '100%' },
});
