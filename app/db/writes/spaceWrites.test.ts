import { createPhotoPath } from '@app/domain/photoPath';
import { addDraftPhoto } from '@test/addDraftPhoto';
import { buildItem, buildSpace, CLOSET, DESK, KITCHEN } from '@test/factories';
import { listPhotoFiles, openTestContext } from '@test/testContext';

import { listDrafts } from '../repositories/draftRepository';
import { listSpaces } from '../repositories/spaceRepository';
import { deleteSpace, mergeSpaces, saveSpace } from './spaceWrites';

it('sorts a new space last', async () => {
  const context = await openTestContext({ spaces: [KITCHEN] });

  await saveSpace(context, {
    spaceId: '0',
    fields: buildSpace({ name: 'Attic' }),
  });

  expect(await listSpaces(context.database)).toMatchObject([
    { name: 'Kitchen' },
    { name: 'Attic' },
  ]);
});

it('deletes exactly the photo files of a deleted space', async () => {
  const deskItem = buildItem({
    spaceId: DESK.id,
    photoPath: createPhotoPath(),
  });
  const context = await openTestContext({
    spaces: [CLOSET, DESK],
    items: [buildItem({ photoPath: createPhotoPath() }), deskItem],
  });
  await addDraftPhoto(context, { source: 'quick_add', spaceId: CLOSET.id });

  await deleteSpace(context, CLOSET.id);

  expect(await listPhotoFiles(context)).toEqual([deskItem.photoPath]);
});

it('moves unnamed photos with the items of a merged space', async () => {
  const context = await openTestContext({ spaces: [CLOSET, DESK] });
  const photoPath = await addDraftPhoto(context, {
    source: 'quick_add',
    spaceId: CLOSET.id,
  });

  await mergeSpaces(context, {
    sourceSpaceId: CLOSET.id,
    targetSpaceId: DESK.id,
  });

  expect(
    await listDrafts(context.database, {
      source: 'quick_add',
      spaceId: DESK.id,
    }),
  ).toMatchObject([{ photoPath }]);
});
