import { createPhotoPath } from '@app/domain/photoPath';
import { buildItem, CLOSET, ITEM_FIELDS } from '@test/factories';
import { setTimeZone } from '@test/setTimeZone';
import { listPhotoFiles, openTestContext } from '@test/testContext';

import { loadStoredDisposalCounts } from '../repositories/disposalRepository';
import { loadAllStatusChanges } from '../repositories/statusChangeRepository';
import { clearOrganizedItems, deleteItems } from './itemDeletes';
import { saveItem } from './saveItem';

it('deletes the history of a deleted item', async () => {
  const context = await openTestContext({ spaces: [CLOSET] });
  await saveItem(context, { itemId: 'item', fields: ITEM_FIELDS });

  await deleteItems(context, ['item']);

  expect(await loadAllStatusChanges(context.database)).toEqual([]);
});

it('clears only the photo files of organized items', async () => {
  const keptItem = buildItem({
    status: 'to_organize',
    photoPath: createPhotoPath(),
  });
  const context = await openTestContext({
    items: [
      keptItem,
      buildItem({ status: 'organized', photoPath: createPhotoPath() }),
    ],
  });

  await clearOrganizedItems(context);

  expect(await listPhotoFiles(context)).toEqual([keptItem.photoPath]);
});

it('counts cleared items in their local month', async () => {
  setTimeZone('Pacific/Auckland');
  const fields = {
    status: 'organized',
    disposalMethod: 'sold',
    organizedAt: '2026-04-30T20:00:00.000Z',
  } as const;
  const context = await openTestContext({
    items: [buildItem(fields), buildItem(fields)],
  });

  await clearOrganizedItems(context);

  expect(await loadStoredDisposalCounts(context.database)).toEqual([
    { month: '2026-05', disposalMethod: 'sold', itemCount: 2 },
  ]);
});
