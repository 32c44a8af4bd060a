import { screen } from '@testing-library/react-native';

import type { Item } from '@app/domain/item';

import { buildItem, CLOSET } from './factories';
import { renderApp } from './renderApp';
import type { Seed } from './testContext';
import { openTab, pressButton } from './userActions';

/** Launches the app, and opens the editor for a new item in `CLOSET`. */
export async function renderNewItemEditor(seed: Seed = {}) {
  const app = await renderApp({ spaces: [CLOSET], ...seed });
  await pressButton(/^Closet/);
  await pressButton('Add item');
  return app;
}

export async function openItemDetail(itemName: string) {
  await openTab('Items');
  await pressButton(new RegExp(`^${itemName}`));
}

/** Launches the app with one item, and opens its detail screen. */
export async function renderItemDetail(
  overrides: Partial<Item> = {},
  seed: Seed = {},
) {
  const item = buildItem(overrides);
  const app = await renderApp({ items: [item], ...seed });
  await openItemDetail(item.name);
  return { ...app, item };
}

/** Launches the app with one item, and opens its editor. */
export async function renderItemEditor(
  overrides: Partial<Item> = {},
  seed: Seed = {},
) {
  const app = await renderItemDetail(overrides, seed);
  await pressButton('Edit');
  return app;
}

/** Returns the URI of the only photo on the screen. */
export function getPhotoUri(): string {
  return screen.getByTestId('item-photo').props.source[0].uri;
}
