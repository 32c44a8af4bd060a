import { createPhotoPath } from '@app/domain/photoPath';
import { buildItem, getTimestampDaysAgo } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { listSpaceSummaries } from './spaceRepository';

it('uses the three newest photos as covers', async () => {
  const items = [3, 1, 4, 2].map(daysAgo =>
    buildItem({
      photoPath: createPhotoPath(),
      createdAt: getTimestampDaysAgo(daysAgo),
    }),
  );
  const { database } = await openTestContext({ items });

  const [summary] = await listSpaceSummaries(database);

  expect(summary.coverPhotoPaths).toEqual([
    items[1].photoPath,
    items[3].photoPath,
    items[0].photoPath,
  ]);
});

it('uses no photo of an organized item as a cover', async () => {
  const { database } = await openTestContext({
    items: [buildItem({ photoPath: createPhotoPath(), status: 'organized' })],
  });

  const [summary] = await listSpaceSummaries(database);

  expect(summary.coverPhotoPaths).toEqual([]);
});
