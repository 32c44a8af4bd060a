import { buildItem, CLOSET, DESK } from '@test/factories';
import { openTestContext } from '@test/testContext';

import { buildSpaceDelete } from '../repositories/spaceRepository';
import { deleteItems } from '../writes/itemDeletes';
import {
  changeItemsStatus,
  markItemsUsed,
  moveItems,
} from '../writes/itemUpdates';

const COAT = buildItem();
const HAT = buildItem();
const SEED = { spaces: [CLOSET, DESK], items: [COAT, HAT] };

function listCounts({ database }) {
  return database.queryRows(
    'SELECT * FROM item_counts ORDER BY spaceId, status',
  );
}

it('counts inserted items', async () => {
  const context = await openTestContext(SEED);

  expect(await listCounts(context)).toEqual([
    { spaceId: CLOSET.id, status: 'stored', itemCount: 2 },
  ]);
});

it('keeps the count when another field changes', async () => {
  const context = await openTestContext(SEED);

  await markItemsUsed(context, [COAT.id]);

  expect(await listCounts(context)).toMatchObject([{ itemCount: 2 }]);
});

it('counts an item under its new status', async () => {
  const context = await openTestContext(SEED);

  await changeItemsStatus(context, { itemIds: [COAT.id], status: 'keepsake' });

  expect(await listCounts(context)).toMatchObject([
    { status: 'keepsake', itemCount: 1 },
    { status: 'stored', itemCount: 1 },
  ]);
});

it('counts an item under its new space', async () => {
  const context = await openTestContext(SEED);

  await moveItems(context, {
    itemIds: [COAT.id],
    target: { spaceId: DESK.id },
  });

  expect(await listCounts(context)).toMatchObject([
    { spaceId: CLOSET.id, itemCount: 1 },
    { spaceId: DESK.id, itemCount: 1 },
  ]);
});

it('subtracts a deleted item', async () => {
  const context = await openTestContext(SEED);

  await deleteItems(context, [COAT.id]);

  expect(await listCounts(context)).toMatchObject([{ itemCount: 1 }]);
});

it('deletes the counts of a deleted space', async () => {
  const context = await openTestContext(SEED);
  await deleteItems(context, [COAT.id, HAT.id]);

  await context.database.executeBatch([buildSpaceDelete(CLOSET.id)]);

  expect(await listCounts(context)).toEqual([]);
});
