import { subDays } from 'date-fns/subDays';

import type { Dataset } from '@app/domain/dataset';
import type { DisposalMethod } from '@app/domain/disposal';
import { createId } from '@app/domain/id';
import { DEFAULT_ITEM_FIELDS, type ItemFields } from '@app/domain/item';
import {
  applyDisposalMethod,
  applyStatusChange,
  createItem,
} from '@app/domain/itemTransitions';
import { createPhotoPath } from '@app/domain/photoPath';
import { createSpace, type SpaceFields } from '@app/domain/space';

/** An item whose timestamps are given in days before now. */
export type ItemSeed = Partial<Omit<ItemFields, 'spaceId' | 'photoPath'>> & {
  name: string;
  /** The name of a file in `photos/`, without its extension. */
  photoName?: string;
  createdDaysAgo: number;
  usedDaysAgo?: number;
  /** Also when the item changed from stored to `status`. */
  reviewedDaysAgo?: number;
  disposalMethod?: DisposalMethod;
};

export type SpaceSeed = SpaceFields & { items: ItemSeed[] };

export type SampleDataset = Dataset & {
  /** The `photoName` for each `photoPath`. */
  photoNames: Map<string, string>;
};

function addItem(
  dataset: SampleDataset,
  spaceId: string,
  seed: ItemSeed,
  now: Date,
): void {
  const {
    photoName,
    createdDaysAgo,
    usedDaysAgo,
    reviewedDaysAgo,
    disposalMethod = null,
    status = 'stored',
    ...fields
  } = seed;
  const toTimestamp = (daysAgo: number): string =>
    subDays(now, daysAgo).toISOString();
  const changedAt = toTimestamp(reviewedDaysAgo ?? createdDaysAgo);
  const photoPath = photoName ? createPhotoPath() : null;

  const creation = createItem(
    createId(),
    { ...DEFAULT_ITEM_FIELDS, ...fields, spaceId, photoPath },
    toTimestamp(createdDaysAgo),
  );
  const change = applyStatusChange(creation.updatedItem, status, changedAt);
  dataset.items.push({
    ...applyDisposalMethod(change.updatedItem, disposalMethod, changedAt)
      .updatedItem,
    lastUsedAt: usedDaysAgo === undefined ? null : toTimestamp(usedDaysAgo),
    lastReviewedAt: reviewedDaysAgo === undefined ? null : changedAt,
  });
  dataset.statusChanges.push(
    ...[creation, change].flatMap(({ statusChange }) => statusChange ?? []),
  );
  if (photoPath && photoName) {
    dataset.photoNames.set(photoPath, photoName);
  }
}

/** Builds consistent records from `seeds` with the app's own rules. */
export function buildDataset(seeds: SpaceSeed[], now: Date): SampleDataset {
  const dataset: SampleDataset = {
    spaces: [],
    items: [],
    statusChanges: [],
    monthlyDisposalCounts: [],
    photoNames: new Map(),
  };
  for (const { items, ...fields } of seeds) {
    const space = createSpace(
      createId(),
      fields,
      dataset.spaces.at(-1),
      now.toISOString(),
    );
    dataset.spaces.push(space);
    items.forEach(seed => addItem(dataset, space.id, seed, now));
  }
  return dataset;
}
