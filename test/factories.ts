import { subDays } from 'date-fns/subDays';

import { createId } from '@app/domain/id';
import { DEFAULT_ITEM_FIELDS, type Item } from '@app/domain/item';
import { createItem } from '@app/domain/itemTransitions';
import { createSpace, type Space } from '@app/domain/space';

/** The fake clock's initial time. */
export const NOW = '2026-06-15T12:00:00.000Z';

export function getTimestampDaysAgo(dayCount: number) {
  return subDays(NOW, dayCount).toISOString();
}

export function buildSpace(overrides: Partial<Space> = {}): Space {
  const fields = {
    name: 'Closet',
    colorHex: '#5352CF',
    icon: 'hanger',
  } as const;
  return { ...createSpace(createId(), fields, undefined, NOW), ...overrides };
}

export const CLOSET = buildSpace({ name: 'Closet' });
export const DESK = buildSpace({ name: 'Desk', icon: 'desk', sortOrder: 1 });
export const KITCHEN = buildSpace({
  name: 'Kitchen',
  icon: 'fridge',
  sortOrder: 2,
});

export const ITEM_FIELDS = {
  ...DEFAULT_ITEM_FIELDS,
  spaceId: CLOSET.id,
  name: 'Wool coat',
};

/** Builds a stored item in `CLOSET`, created at `NOW`. */
export function buildItem(overrides: Partial<Item> = {}): Item {
  const { status = 'stored', createdAt = NOW } = overrides;
  return {
    ...createItem(createId(), { ...ITEM_FIELDS, status }, createdAt)
      .updatedItem,
    ...overrides,
  };
}

/** Builds "Item 1" to "Item `itemCount`", newest first. */
export function buildNumberedItems(
  itemCount: number,
  overrides: Partial<Item> = {},
) {
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem({
      name: `Item ${index + 1}`,
      createdAt: getTimestampDaysAgo(index + 1),
      ...overrides,
    }),
  );
}
