import {
  ITEM_SORTS,
  type ItemOrder,
  type ItemSort,
} from '@app/domain/itemList';
import type { MenuAction, MenuOptions } from '@app/services/DialogPresenter';

export const SORT_LABELS: Record<ItemSort, string> = {
  newest: 'Newest',
  name: 'Name',
  purchase_date: 'Purchase date',
  longest_unused: 'Longest unused',
};

export function createGroupingAction(
  order: ItemOrder,
  onChange: (order: ItemOrder) => void,
): MenuAction {
  const { isGroupedByStatus } = order;
  return {
    label: isGroupedByStatus ? 'Stop grouping by status' : 'Group by status',
    onSelect: () =>
      onChange({ ...order, isGroupedByStatus: !isGroupedByStatus }),
  };
}

export function createOrderMenu(
  order: ItemOrder,
  onChange: (order: ItemOrder) => void,
): MenuOptions {
  return {
    title: 'Sort by',
    actions: [
      ...ITEM_SORTS.map(sort => ({
        label: SORT_LABELS[sort],
        isSelected: sort === order.sort,
        onSelect: () => onChange({ ...order, sort }),
      })),
      createGroupingAction(order, onChange),
    ],
  };
}
