import { createPhotoPath } from '@app/domain/photoPath';
import { addDraftPhoto } from '@test/addDraftPhoto';
import { buildItem, CLOSET, ITEM_FIELDS } from '@test/factories';
import {
  failNextCommit,
  listPhotoFiles,
  openTestContext,
} from '@test/testContext';

import { findDraft } from '../repositories/draftRepository';
import { findItem, listItemPhotoPaths } from '../repositories/itemRepository';
import { listStatusChanges } from '../repositories/statusChangeRepository';
import { saveItem } from './saveItem';

it('writes one status change when the same new item is saved twice', async () => {
  const context = await openTestContext({ spaces: [CLOSET] });

  await saveItem(context, { itemId: 'item', fields: ITEM_FIELDS });
  await saveItem(context, { itemId: 'item', fields: ITEM_FIELDS });

  expect(await listStatusChanges(context.database, 'item')).toHaveLength(1);
});

it('consumes the draft of the item', async () => {
  const context = await openTestContext({ spaces: [CLOSET] });
  const photoPath = await addDraftPhoto(context, { id: 'item' });

  await saveItem(context, {
    itemId: 'item',
    fields: { ...ITEM_FIELDS, photoPath },
  });

  expect(await findDraft(context.database, 'item')).toBeNull();
});

it('gives a duplicate its own photo file', async () => {
  const original = buildItem({ photoPath: createPhotoPath() });
  const context = await openTestContext({ items: [original] });

  await saveItem(context, { itemId: 'duplicate', fields: original });

  expect(await listPhotoFiles(context)).toEqual(
    await listItemPhotoPaths(context.database),
  );
});

it('deletes the copied photo when the commit fails', async () => {
  const original = buildItem({ photoPath: createPhotoPath() });
  const context = await openTestContext({ items: [original] });
  failNextCommit(context.database);

  await expect(
    saveItem(context, { itemId: 'duplicate', fields: original }),
  ).rejects.toThrow('full');

  expect(await listPhotoFiles(context)).toEqual([original.photoPath]);
});

it('accepts a stored purchaseDate that is later than the local date', async () => {
  const item = buildItem({ purchaseDate: '2026-06-16' });
  const context = await openTestContext({ items: [item] });

  await saveItem(context, {
    itemId: item.id,
    fields: { ...item, name: 'Parka' },
  });

  expect(await findItem(context.database, item.id)).toMatchObject({
    name: 'Parka',
  });
});

it('rejects a spaceId that does not exist', async () => {
  const context = await openTestContext();

  await expect(
    saveItem(context, { itemId: 'item', fields: ITEM_FIELDS }),
  ).rejects.toMatchObject({ fieldErrors: { spaceId: 'required' } });
});

it('saves an item into the container whose name differs only in case', async () => {
  const context = await openTestContext({
    items: [buildItem({ containerName: 'Box 1' })],
  });

  await saveItem(context, {
    itemId: 'item',
    fields: { ...ITEM_FIELDS, containerName: 'box 1' },
  });

  expect(await findItem(context.database, 'item')).toMatchObject({
    containerName: 'Box 1',
  });
});
