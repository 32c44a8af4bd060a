import { createId } from '@app/domain/id';

import { CLOSET, ITEM_FIELDS, NOW } from '../factories';
import { failNextCommit } from '../testContext';
import { addPhoto, createBackup, restoreBackup } from './fileTransfers';
import { flushPromises } from './HeadlessApp';
import {
  COAT,
  createSeededApp,
  launchSeededApp,
  QUICK_ADD_DRAFT,
} from './seededApp';

const itemIds = [COAT.id];
const DISPOSAL = { itemIds, disposalMethod: 'sold' };

/** Suspends every call of `service[methodName]` until the returned function is called. */
function suspendCalls(service, methodName: string) {
  const implementation = service[methodName];
  let resumeCalls: () => void;
  const resumption = new Promise<void>(resolve => (resumeCalls = resolve));
  service[methodName] = (...parameters) =>
    resumption.then(() => implementation(...parameters));
  return resumeCalls;
}

async function launchAndOrganizeCoat() {
  const app = await launchSeededApp();
  await app.callEndpoint('changeItemsStatus', { itemIds, status: 'organized' });
  return app;
}

it('keeps a Quick Add photo that is taken during the orphan cleanup', async () => {
  const app = createSeededApp();
  const resumeCleanup = suspendCalls(app.services.fileStorage, 'listDirectory');
  await app.launchApp();
  const resumeCommit = suspendCalls(
    app.getDataContext().database,
    'executeBatch',
  );

  const photoImport = addPhoto(app, { ...QUICK_ADD_DRAFT, id: createId() });
  await flushPromises();
  resumeCleanup();
  await flushPromises();
  resumeCommit();
  const { photoPath, photoText } = await photoImport;

  expect(app.readFileText(`/documents/${photoPath}`)).toBe(photoText);
});

it('backs up the photo of an item that is deleted during the backup', async () => {
  const app = await launchSeededApp();
  const photoText = app.readFileText(`/documents/${COAT.photoPath}`);
  const resumeCopying = suspendCalls(app.services.fileStorage, 'copyFile');

  const backup = createBackup(app);
  await flushPromises();
  app.callEndpoint('deleteItems', itemIds);
  await flushPromises();
  resumeCopying();
  await restoreBackup(app, await backup);

  expect(app.listFileTexts()).toContain(photoText);
});

describe('an Undo', () => {
  it('does not revert an update that was queued before it', async () => {
    const app = await launchAndOrganizeCoat();

    await Promise.all([
      app.callEndpoint('markItemsUsed', itemIds),
      app.callEndpoint('undoLatestUpdate'),
    ]);

    expect(await app.callEndpoint('findItem', COAT.id)).toMatchObject({
      lastUsedAt: NOW,
    });
  });

  it('does not recreate an item whose deletion was queued before it', async () => {
    const app = await launchAndOrganizeCoat();

    await Promise.all([
      app.callEndpoint('deleteItems', itemIds),
      app.callEndpoint('undoLatestUpdate'),
    ]);

    expect(await app.callEndpoint('findItem', COAT.id)).toBeNull();
  });

  it('can be repeated after it fails', async () => {
    const app = await launchAndOrganizeCoat();
    failNextCommit(app.getDataContext().database);
    await app.tryEndpoint('undoLatestUpdate');

    await app.callEndpoint('undoLatestUpdate');

    expect(await app.callEndpoint('findItem', COAT.id)).toEqual(COAT);
  });
});

describe('a disposal method', () => {
  it('is ignored if an Undo was queued before it', async () => {
    const app = await launchAndOrganizeCoat();

    await Promise.all([
      app.callEndpoint('undoLatestUpdate'),
      app.callEndpoint('completeDisposal', DISPOSAL),
    ]);

    expect(await app.callEndpoint('findItem', COAT.id)).toEqual(COAT);
  });

  it('is not lost by undoing an update that followed the status change', async () => {
    const app = await launchAndOrganizeCoat();
    await app.callEndpoint('markItemsUsed', itemIds);
    await app.callEndpoint('completeDisposal', DISPOSAL);

    await app.callEndpoint('undoLatestUpdate');

    expect(await app.callEndpoint('findItem', COAT.id)).toMatchObject({
      disposalMethod: 'sold',
    });
  });
});

describe('after the space of a draft is deleted', () => {
  async function saveIntoDeletedSpace() {
    const app = await launchSeededApp();
    const itemId = createId();
    const photo = await addPhoto(app, { id: itemId });
    await app.callEndpoint('deleteSpace', CLOSET.id);
    const { error } = await app.tryEndpoint('saveItem', {
      itemId,
      fields: { ...ITEM_FIELDS, photoPath: photo.photoPath },
    });
    return { app, photo, error };
  }

  it('saving the editor asks for a space', async () => {
    const { error } = await saveIntoDeletedSpace();

    expect(error.fieldErrors).toEqual({ spaceId: 'required' });
  });

  it('the editor keeps its photo', async () => {
    const { app, photo } = await saveIntoDeletedSpace();

    expect(app.listFileTexts()).toEqual([photo.photoText]);
  });

  it('a late Quick Add photo is refused and leaves no file', async () => {
    const app = await launchSeededApp();
    await app.callEndpoint('deleteSpace', CLOSET.id);

    await expect(addPhoto(app, QUICK_ADD_DRAFT)).rejects.toBeDefined();

    expect(app.listFileTexts()).toEqual([]);
  });
});
