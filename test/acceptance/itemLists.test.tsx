import { loadDataset } from '@app/db/repositories/datasetRepository';
import { loadAllItems } from '@app/db/repositories/itemRepository';
import { buildItem, buildNumberedItems, CLOSET, DESK } from '@test/factories';
import { getListedNames, renderItemsTab, selectItems } from '@test/itemLists';
import { renderApp } from '@test/renderApp';
import { countTaps } from '@test/tapCounter';
import { openTab, pressButton, pressRadio } from '@test/userActions';

it('check 5: the Keepsake chip lists only the keepsake item', async () => {
  await renderItemsTab({
    items: [
      buildItem({ name: 'Coat', status: 'stored' }),
      buildItem({ name: 'Dress', status: 'to_organize' }),
      buildItem({ name: 'Scarf', status: 'keepsake' }),
    ],
  });

  await pressRadio('Keepsake');

  expect(getListedNames()).toEqual(['Scarf']);
});

describe('tap counts from launch', () => {
  async function moveAllToDesk(containerLabel: string) {
    await pressButton('More');
    await pressButton('Select items');
    await pressButton('Select all');
    await pressButton('Move');
    await pressButton('Desk');
    await pressButton(containerLabel);
  }

  it('moves everything in a space in at most 8 taps', async () => {
    const items = buildNumberedItems(200);
    const { database } = await renderApp({ spaces: [CLOSET, DESK], items });

    const tapCount = await countTaps(async () => {
      await pressButton(/^Closet/);
      await moveAllToDesk('No box or shelf');
    });

    expect(tapCount).toBe(7);
    expect(await loadAllItems(database)).toMatchObject(
      items.map(() => ({ spaceId: DESK.id })),
    );
  });

  it('moves everything in a box to a box in another space in at most 8 taps', async () => {
    const target = { spaceId: DESK.id, containerName: 'Drawer' };
    const boxItems = buildNumberedItems(200, { containerName: 'Box 1' });
    const otherItems = [buildItem(), buildItem(target)];
    const { database } = await renderApp({
      spaces: [CLOSET, DESK],
      items: [...otherItems, ...boxItems],
    });

    const tapCount = await countTaps(async () => {
      await pressButton(/^Closet/);
      await pressRadio('Box 1');
      await moveAllToDesk('Drawer');
    });

    expect(tapCount).toBe(8);
    expect(await loadAllItems(database)).toMatchObject([
      ...otherItems,
      ...boxItems.map(() => target),
    ]);
  });

  it('marks 30 To organize items Organized in at most 7 taps', async () => {
    const storedItem = buildItem();
    const items = buildNumberedItems(30, { status: 'to_organize' });
    const { database } = await renderApp({ items: [storedItem, ...items] });

    const tapCount = await countTaps(async () => {
      await openTab('Items');
      await pressRadio('To organize');
      await selectItems('Item 1');
      await pressButton('Select all');
      await pressButton('Status');
      await pressRadio(/^Organized/);
      await pressButton('Donated');
    });

    expect(tapCount).toBe(7);
    expect(await loadAllItems(database)).toMatchObject([
      storedItem,
      ...items.map(() => ({ status: 'organized', disposalMethod: 'donated' })),
    ]);
  });
});

describe('six of eight items marked Organized', () => {
  const ITEMS = buildNumberedItems(8);

  async function organizeFirstSixItems() {
    await selectItems(
      'Item 1',
      'Item 2',
      'Item 3',
      'Item 4',
      'Item 5',
      'Item 6',
    );
    await pressButton('Status');
    await pressRadio(/^Organized/);
    await pressButton('Sold');
  }

  it('changes exactly those six', async () => {
    const { database } = await renderItemsTab({ items: ITEMS });

    await organizeFirstSixItems();

    const { items, statusChanges } = await loadDataset(database);
    expect(items).toMatchObject([
      ...ITEMS.slice(0, 6).map(({ id }) => ({ id, status: 'organized' })),
      ...ITEMS.slice(6),
    ]);
    expect(statusChanges).toHaveLength(6);
  });

  it('restores their fields and history with Undo', async () => {
    const { database } = await renderItemsTab({ items: ITEMS });
    const expectedDataset = await loadDataset(database);
    await organizeFirstSixItems();

    await pressButton('Undo');

    expect(await loadDataset(database)).toEqual(expectedDataset);
  });
});
