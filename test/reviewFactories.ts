import type { Item } from '@app/domain/item';

import { buildItem, getTimestampDaysAgo } from './factories';

export function buildHeldLongItem(overrides: Partial<Item> = {}) {
  return buildItem({ createdAt: getTimestampDaysAgo(100), ...overrides });
}

export function buildUnusedItem(overrides: Partial<Item> = {}) {
  return buildItem({ createdAt: getTimestampDaysAgo(200), ...overrides });
}

export function buildDeferredItem(overrides: Partial<Item> = {}) {
  return buildUnusedItem({
    lastReviewedAt: getTimestampDaysAgo(10),
    ...overrides,
  });
}

/** Builds "Item 1" to "Item `itemCount`", longest overdue first. */
export function buildUnusedItems(itemCount: number) {
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem({
      name: `Item ${index + 1}`,
      createdAt: getTimestampDaysAgo(200 + itemCount - index),
    }),
  );
}
