import { screen, within } from '@testing-library/react-native';
import { Rect } from 'react-native-svg';

import { PRICE_SCALE } from '@app/domain/price';
import tokens from '@app/theme/tokens.json';
import { buildItem, CLOSET, DESK, getTimestampDaysAgo } from '@test/factories';
import { renderApp, renderTab } from '@test/renderApp';
import { failQueriesDuring } from '@test/testContext';
import { flushUpdates, openTab, pressButton } from '@test/userActions';

const COAT = buildItem({ name: 'Coat', createdAt: getTimestampDaysAgo(40) });
const LAMP = buildItem({
  name: 'Lamp',
  status: 'to_organize',
  spaceId: DESK.id,
});
const MEDAL = buildItem({ name: 'Medal', status: 'keepsake' });
const SKIS = buildItem({
  name: 'Skis',
  status: 'organized',
  disposalMethod: 'sold',
});
const SEED = { spaces: [CLOSET, DESK], items: [COAT, LAMP, MEDAL, SKIS] };

function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}

function listBarColors(chartName: RegExp) {
  return within(queryButton(chartName))
    .UNSAFE_getAllByType(Rect)
    .map(bar => bar.props.fill);
}

it('shows the empty message instead of the charts with no items', async () => {
  await renderTab('Stats', { spaces: [CLOSET] });

  expect(screen.getByText('Nothing to count yet')).toBeOnTheScreen();
  expect(screen.queryByText('By space')).not.toBeOnTheScreen();
});

it('counts organized items in the total and the charts', async () => {
  await renderTab('Stats', { items: [COAT, SKIS] });

  expect(queryButton('All items: 2')).toBeOnTheScreen();
  expect(
    queryButton('Closet, 2 items, 1 Stored, 1 Organized'),
  ).toBeOnTheScreen();
});

it.each([
  ['All items: 4', ['Coat', 'Lamp', 'Medal', 'Skis']],
  ['To organize: 1', ['Lamp']],
  ['Organized this month: 1', ['Skis']],
  ['Desk, 1 item, 1 To organize', ['Lamp']],
  ['Keepsake, 1 item', ['Medal']],
  ['Let go by month: 1 in June', ['Skis']],
  ['Sold, 1 item', ['Skis']],
])('opens the items of "%s"', async (buttonName, expectedNames) => {
  await renderTab('Stats', SEED);

  await pressButton(buttonName);

  const listedNames = SEED.items
    .map(item => item.name)
    .filter(name => queryButton(new RegExp(`^${name}`)));
  expect(listedNames).toEqual(expectedNames);
});

it('opens the detail of the oldest unused item', async () => {
  await renderTab('Stats', SEED);

  await pressButton('Oldest unused item: Coat, 40 days');

  expect(screen.getByText(/Held for 40 days/)).toBeOnTheScreen();
});

it('values 2 units at 10 as 20', async () => {
  await renderTab('Stats', {
    items: [buildItem({ quantity: 2, unitPrice: 10 * PRICE_SCALE })],
  });

  expect(queryButton('Value of what you own: $20.00')).toBeOnTheScreen();
});

it('counts an item once, whatever its quantity', async () => {
  await renderTab('Stats', { items: [buildItem({ quantity: 6 })] });

  expect(queryButton('All items: 1')).toBeOnTheScreen();
});

it('hides the value if no item has a price', async () => {
  await renderTab('Stats', SEED);

  expect(screen.queryByText('Value of what you own')).not.toBeOnTheScreen();
});

it('keeps the disposal figures after the last item is cleared', async () => {
  await renderTab('Stats', { items: [SKIS] });

  await openTab('Settings');
  await pressButton(/^Clear organized items/);
  await pressButton('Delete');
  await openTab('Stats');

  expect(queryButton('All items: 0')).toBeOnTheScreen();
  expect(queryButton('Organized this month: 1')).toBeOnTheScreen();
  expect(queryButton('Let go by month: 1 in June')).toBeOnTheScreen();
  expect(queryButton('Sold, 1 item')).toBeOnTheScreen();
});

it('resets the monthly total when the month changes', async () => {
  const { services } = await renderTab('Stats', { items: [SKIS] });

  services.clock.setNow('2026-07-01T00:01:00.000Z');
  await flushUpdates(() => services.appLifecycle.emitForeground());

  expect(queryButton('Organized this month: 0')).toBeOnTheScreen();
});

describe('with another accent color', () => {
  const accentHex = tokens.swatches.purple.light;

  it('keeps the fixed colors of the status segments', async () => {
    await renderTab('Stats', { items: [COAT], settings: { accentHex } });

    expect(listBarColors(/^Closet/)).toEqual([
      tokens.status.stored.graphic.light,
    ]);
  });

  it('applies the accent to the total of a bar', async () => {
    await renderTab('Stats', { items: [COAT], settings: { accentHex } });

    expect(within(queryButton(/^Closet/)).getByText('1')).toHaveStyle({
      color: accentHex,
    });
  });

  it('applies the accent to the monthly bars', async () => {
    await renderTab('Stats', { items: [SKIS], settings: { accentHex } });

    expect(listBarColors(/^Let go by month/).at(-1)).toBe(accentHex);
  });
});

it('retries a failed read', async () => {
  const { database } = await renderApp(SEED);
  await failQueriesDuring(database, () => openTab('Stats'));

  await pressButton('Try again');

  expect(queryButton('All items: 4')).toBeOnTheScreen();
});
