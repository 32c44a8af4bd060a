import type { ItemList, ItemSummary } from '@app/domain/itemList';
import { ITEM_STATUSES, type ItemStatus } from '@app/domain/status';

export type ListEntry =
  | { type: 'heading'; id: ItemStatus; itemCount: number }
  | {
      type: 'item';
      id: string;
      item: ItemSummary;
      isFirst: boolean;
      isLast: boolean;
    };

function buildItemEntries(items: ItemSummary[]): ListEntry[] {
  return items.map((item, index) => ({
    type: 'item',
    id: item.id,
    item,
    isFirst: index === 0,
    isLast: index === items.length - 1,
  }));
}

/** Flattens `list` for FlashList, with a heading above each loaded status group. */
export function buildListEntries(list: ItemList): ListEntry[] {
  if (!list.order.isGroupedByStatus) {
    return buildItemEntries(list.items);
  }
  return ITEM_STATUSES.flatMap<ListEntry>(status => {
    const items = list.items.filter(item => item.status === status);
    if (items.length === 0) {
      return [];
    }
    return [
      { type: 'heading', id: status, itemCount: list.statusCounts[status] },
      ...buildItemEntries(items),
    ];
  });
}
