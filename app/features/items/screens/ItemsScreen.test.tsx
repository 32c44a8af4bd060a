import { screen, within } from '@testing-library/react-native';

import {
  buildItem,
  buildNumberedItems,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  KITCHEN,
} from '@test/factories';
import { getListedNames, renderItemsTab } from '@test/itemLists';
import { renderApp } from '@test/renderApp';
import { failQueriesDuring } from '@test/testContext';
import {
  fillField,
  fireAndFlush,
  openSpaceEditor,
  openTab,
  pressButton,
  pressRadio,
} from '@test/userActions';

const SEARCH_LABEL = 'Search names and memos';
const ROW_HEIGHT = 70;

const SEED = {
  spaces: [CLOSET, DESK, KITCHEN],
  items: [
    buildItem({ name: 'Scarf', status: 'keepsake' }),
    buildItem({
      name: 'Étagère',
      spaceId: DESK.id,
      createdAt: getTimestampDaysAgo(1),
    }),
    buildItem({
      name: 'Coat',
      containerName: 'Top shelf',
      createdAt: getTimestampDaysAgo(20),
      lastUsedAt: getTimestampDaysAgo(12),
    }),
  ],
};

function scrollToRow(rowIndex: number) {
  return fireAndFlush(screen.getByTestId('item-list'), 'scroll', {
    nativeEvent: { contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT } },
  });
}

it('offers to add an item when there are none', async () => {
  await renderItemsTab({ spaces: [CLOSET] });

  await pressButton('Add your first item');

  expect(screen.getByLabelText('Name')).toBeOnTheScreen();
});

it('shows the space, the last use and the container in a row', async () => {
  await renderItemsTab(SEED);

  const row = screen.getByRole('button', { name: /^Coat/ });

  expect(row).toHaveTextContent(/Closet · used 12 days ago.*Top shelf/u);
});

it('opens an item from its row', async () => {
  await renderItemsTab(SEED);

  await pressButton(/^Coat/);

  expect(
    screen.getByRole('button', { name: 'Change status' }),
  ).toBeOnTheScreen();
});

it('lists the matches of the search text', async () => {
  await renderItemsTab(SEED);

  await fillField(SEARCH_LABEL, 'etagere');

  expect(getListedNames()).toEqual(['Étagère']);
  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

it('lists every item again after Clear search', async () => {
  await renderItemsTab(SEED);
  await fillField(SEARCH_LABEL, 'coat');

  await pressButton('Clear search');

  expect(getListedNames()).toEqual(['Scarf', 'Étagère', 'Coat']);
});

it.each([
  ['No organized items', ''],
  ['Nothing matches', 'coat'],
])(
  'says "%s" for an empty status with the search text "%s"',
  async (expectedTitle, searchText) => {
    await renderItemsTab({ items: [buildItem()] });

    await pressRadio('Organized');
    await fillField(SEARCH_LABEL, searchText);

    expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
  },
);

it('clears every filter from the no-results state', async () => {
  await renderItemsTab(SEED);
  await pressRadio('Keepsake');
  await fillField(SEARCH_LABEL, 'coat');

  await pressButton('Clear filters');

  expect(getListedNames()).toEqual(['Scarf', 'Étagère', 'Coat']);
});

it('filters by space', async () => {
  await renderItemsTab(SEED);

  await pressButton('Space: All spaces');
  await pressRadio('Desk');

  expect(getListedNames()).toEqual(['Étagère']);
});

it('drops the filter of a deleted space', async () => {
  await renderItemsTab(SEED);
  await pressButton('Space: All spaces');
  await pressRadio('Desk');
  await openTab('Spaces');
  await openSpaceEditor('Desk');
  await pressButton('Delete space');
  await pressButton('Move 1 item and delete Desk');

  await openTab('Items');

  expect(getListedNames()).toEqual(['Scarf', 'Étagère', 'Coat']);
});

it('sorts by the order chosen in the menu', async () => {
  await renderItemsTab(SEED);

  await pressButton('Sort: Newest');
  await pressButton('Name');

  expect(getListedNames()).toEqual(['Coat', 'Étagère', 'Scarf']);
});

it('shows a heading for each status group that has items', async () => {
  await renderItemsTab(SEED);

  await pressButton('Sort: Newest');
  await pressButton('Group by status');

  const headings = within(screen.getByTestId('item-list'))
    .getAllByRole('heading')
    .map(heading => heading.props.children);
  expect(headings.sort()).toEqual(['Keepsake', 'Stored']);
});

it('orders the rows by status when grouped', async () => {
  await renderItemsTab(SEED);

  await pressButton('Sort: Newest');
  await pressButton('Group by status');

  expect(getListedNames()).toEqual(['Étagère', 'Coat', 'Scarf']);
});

it('loads the next page near the end of the list', async () => {
  await renderItemsTab({ items: buildNumberedItems(60) });

  await scrollToRow(36);
  await scrollToRow(48);

  expect(getListedNames()).toContain('Item 60');
});

it('replaces the filters with those of a navigation', async () => {
  await renderItemsTab(SEED);
  await fillField(SEARCH_LABEL, 'coat');
  await openTab('Stats');

  await pressButton(/^Keepsake/);

  expect(getListedNames()).toEqual(['Scarf']);
});

it('replaces the filters again when a navigation repeats', async () => {
  await renderApp(SEED);
  await openTab('Stats');
  await pressButton(/All items/);
  await pressRadio('Keepsake');
  await openTab('Stats');

  await pressButton(/All items/);

  expect(getListedNames()).toEqual(['Scarf', 'Étagère', 'Coat']);
});

it('keeps the filters across a tab switch', async () => {
  await renderItemsTab(SEED);
  await pressRadio('Keepsake');

  await openTab('Spaces');
  await openTab('Items');

  expect(getListedNames()).toEqual(['Scarf']);
});

it('recovers from a failed read with Try again', async () => {
  const { database } = await renderApp(SEED);
  await failQueriesDuring(database, () => openTab('Items'));

  await pressButton('Try again');

  expect(getListedNames()).toHaveLength(3);
});
