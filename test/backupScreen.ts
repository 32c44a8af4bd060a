import { createPhotoPath } from '@app/domain/photoPath';

import { buildItem } from './factories';
import { renderApp } from './renderApp';
import { openBackupScreen } from './userActions';

export const COAT = buildItem({ photoPath: createPhotoPath() });
export const ITEMS = [COAT, buildItem({ name: 'Scarf' })];

export async function renderBackupScreen(settings = {}) {
  const app = await renderApp({ items: ITEMS, settings });
  await openBackupScreen();
  return app;
}
