import { buildItem, NOW } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { loadDataset } from '../repositories/datasetRepository';
import { findItem } from '../repositories/itemRepository';
import {
  changeItemsStatus,
  markItemsReviewed,
  markItemsUsed,
  markItemsUsedAndReviewed,
  moveItems,
  revertUpdate,
} from './itemUpdates';

it.each([
  {
    write: markItemsReviewed,
    expected: { lastReviewedAt: NOW, lastUsedAt: null },
  },
  { write: markItemsUsed, expected: { lastReviewedAt: null, lastUsedAt: NOW } },
  {
    write: markItemsUsedAndReviewed,
    expected: { lastReviewedAt: NOW, lastUsedAt: NOW },
  },
])('$write.name sets only its own timestamps', async ({ write, expected }) => {
  const item = buildItem();
  const context = await openTestContext({ items: [item] });

  await write(context, [item.id]);

  expect(await findItem(context.database, item.id)).toEqual({
    ...item,
    ...expected,
  });
});

it('reverts the fields and the history of a status change', async () => {
  const item = buildItem({ status: 'organized', disposalMethod: 'sold' });
  const context = await openTestContext({ items: [item] });
  const expectedDataset = await loadDataset(context.database);
  const record = await changeItemsStatus(context, {
    itemIds: [item.id],
    status: 'stored',
  });

  await revertUpdate(context, record);

  expect(await loadDataset(context.database)).toEqual(expectedDataset);
});

it('moves an item into the container whose name differs only in case', async () => {
  const item = buildItem();
  const context = await openTestContext({
    items: [item, buildItem({ containerName: 'Box 1' })],
  });

  await moveItems(context, {
    itemIds: [item.id],
    target: { spaceId: item.spaceId, containerName: 'box 1' },
  });

  expect(await findItem(context.database, item.id)).toMatchObject({
    containerName: 'Box 1',
  });
});

it('changes the case of a container name when all of its items move', async () => {
  const item = buildItem({ containerName: 'box 1' });
  const context = await openTestContext({ items: [item] });

  await moveItems(context, {
    itemIds: [item.id],
    target: { spaceId: item.spaceId, containerName: 'Box 1' },
  });

  expect(await findItem(context.database, item.id)).toMatchObject({
    containerName: 'Box 1',
  });
});
