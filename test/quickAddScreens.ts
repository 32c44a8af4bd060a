import { loadAllItems } from '@app/db/repositories/itemRepository';

import { CLOSET } from './factories';
import { createFakeServices } from './fakes/createFakeServices';
import { openQuickAdd, takePhotos } from './quickAddActions';
import { renderApp } from './renderApp';
import { pressButton } from './userActions';

export async function renderCameraStep(services = createFakeServices()) {
  const app = await renderApp({ spaces: [CLOSET] }, services);
  await openQuickAdd();
  return app;
}

export async function renderNamingStep(photoCount: number) {
  const app = await renderCameraStep();
  await takePhotos(photoCount);
  await pressButton('Name photos');
  return app;
}

export function renderDeniedCamera() {
  const services = createFakeServices();
  services.photoPicker.requestCameraPermission.mockResolvedValueOnce('denied');
  return renderCameraStep(services);
}

export async function choosePhotos(services, photoCount: number) {
  const paths = await Promise.all(
    Array.from({ length: photoCount }, services.createImageFile),
  );
  services.photoPicker.pickPhotos.mockResolvedValueOnce({
    status: 'picked',
    paths,
  });
  await pressButton('Choose photos');
}

export async function listItemNames(database) {
  return (await loadAllItems(database)).map(item => item.name);
}

/** Includes the temporary files. */
export function listImageFiles({ fileStorage }) {
  return [...fileStorage.files.keys()].filter(
    path => path !== fileStorage.databasePath,
  );
}
