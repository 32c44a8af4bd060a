import { subMinutes } from 'date-fns/subMinutes';

import { createPhotoPath } from '@app/domain/photoPath';
import { ITEM_STATUSES } from '@app/domain/status';
import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  KITCHEN,
} from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { openTestContext } from '@test/testContext';

const SPACES = [CLOSET, DESK, KITCHEN];

const filesByItemCount = new Map<number, Map<string, Uint8Array>>();

/** Spaces and statuses repeat, so the first rows of each list look alike at both sizes. */
function buildItems(itemCount: number) {
  const newestTimestamp = getTimestampDaysAgo(400);
  return Array.from({ length: itemCount }, (_, index) =>
    buildItem({
      name: `Item ${index + 1}`,
      spaceId: SPACES[index % SPACES.length].id,
      status: ITEM_STATUSES[index % ITEM_STATUSES.length],
      photoPath: createPhotoPath(),
      createdAt: subMinutes(newestTimestamp, index).toISOString(),
    }),
  );
}

/** Returns a phone that holds "Item 1", the newest, to "Item `itemCount`", with reminders on. */
export async function createLargeDatasetServices(itemCount: number) {
  if (!filesByItemCount.has(itemCount)) {
    const { database, fileStorage } = await openTestContext({
      spaces: SPACES,
      items: buildItems(itemCount),
      settings: { remindersEnabled: true },
    });
    await database.closeDatabase();
    filesByItemCount.set(itemCount, fileStorage.files);
  }
  return createFakeServices(
    createMemoryFileStorage({
      files: new Map(filesByItemCount.get(itemCount)),
    }),
  );
}
