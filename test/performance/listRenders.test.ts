import {
  fillField,
  longPressButton,
  openTab,
  pressButton,
  pressCheckbox,
} from '@test/userActions';

import { measureWork } from './measureWork';

const ITEM_COUNT = 1000;

describe.each([
  ['the Items list', () => openTab('Items')],
  ['the grid of a space', () => pressButton(/^Closet/)],
])('%s', (_name, openList) => {
  it('renders nothing for a keystroke in the item editor', async () => {
    const work = await measureWork(ITEM_COUNT, {
      arrange: async () => {
        await openList();
        await pressButton('Add item');
      },
      act: () => fillField('Name', 'U'),
    });

    expect(work).toMatchObject({ renderedItemNames: [], queries: [] });
  });

  it('renders no unchanged item after a save', async () => {
    const work = await measureWork(ITEM_COUNT, {
      arrange: async () => {
        await openList();
        await pressButton('Add item');
        await fillField('Name', 'Item 0');
      },
      act: () => pressButton('Save'),
    });

    expect(work.renderedItemNames).toContain('Item 0');
    expect(work.renderedItemNames).not.toContain('Item 4');
  });

  it('renders only the item that was checked', async () => {
    const work = await measureWork(ITEM_COUNT, {
      arrange: async () => {
        await openList();
        await longPressButton(/^Item 1,/);
      },
      act: () => pressCheckbox(/^Item 4,/),
    });

    expect(work.renderedItemNames).toEqual(['Item 4']);
  });
});
