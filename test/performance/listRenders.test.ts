import {
  fillField,
  longPressButton,
  openTab,
  pressButton,
  pressCheckbox,
} from '@test/userActions';

import { measureLaunchWork, measureWork } from './measureWork';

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

    expect(work).toMatchObject({ renderedNames: [], queryCount: 0 });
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

    expect(work.renderedNames).toContain('Item 0');
    expect(work.renderedNames).not.toContain('Item 4');
  });

  it('renders only the item that was checked', async () => {
    const work = await measureWork(ITEM_COUNT, {
      arrange: async () => {
        await openList();
        await longPressButton(/^Item 1,/);
      },
      act: () => pressCheckbox(/^Item 4,/),
    });

    expect(work.renderedNames).toEqual(['Item 4']);
  });
});

describe('the grid of spaces', () => {
  it('renders every card at launch', async () => {
    const work = await measureLaunchWork(ITEM_COUNT);

    expect(work.renderedNames).toEqual(['Closet', 'Desk', 'Kitchen']);
  });

  it('renders no card for a change of tab', async () => {
    const work = await measureWork(ITEM_COUNT, {
      act: () => openTab('Settings'),
    });

    expect(work.renderedNames).toEqual([]);
  });

  it('renders no card for a keystroke in the space editor', async () => {
    const work = await measureWork(ITEM_COUNT, {
      arrange: () => pressButton('Add space'),
      act: () => fillField('Name', 'A'),
    });

    expect(work).toMatchObject({ renderedNames: [], queryCount: 0 });
  });
});
