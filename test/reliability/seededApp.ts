import { createId } from '@app/domain/id';
import { createPhotoPath } from '@app/domain/photoPath';

import { addDraftPhoto } from '../addDraftPhoto';
import { buildItem, CLOSET, DESK } from '../factories';
import { openTestContext } from '../testContext';
import { HeadlessApp } from './HeadlessApp';

export const COAT = buildItem({ photoPath: createPhotoPath() });
export const ORGANIZED_LAMP = buildItem({
  name: 'Lamp',
  status: 'organized',
  photoPath: createPhotoPath(),
});
export const QUICK_ADD_DRAFT = {
  id: createId(),
  source: 'quick_add',
  spaceId: CLOSET.id,
} as const;

let seededFiles: Map<string, Uint8Array>;

beforeAll(async () => {
  const context = await openTestContext({
    spaces: [CLOSET, DESK],
    items: [COAT, ORGANIZED_LAMP],
  });
  await addDraftPhoto(context, QUICK_ADD_DRAFT);
  seededFiles = context.fileStorage.files;
});

/** Creates an app whose files hold `CLOSET`, `DESK` and the three records above, each with a photo. */
export function createSeededApp() {
  return new HeadlessApp(seededFiles);
}

export async function launchSeededApp() {
  const app = createSeededApp();
  await app.launchApp();
  return app;
}
