import { screen } from '@testing-library/react-native';

import { buildItem } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { renderApp } from '@test/renderApp';
import {
  fireAndFlush,
  flushUpdates,
  openTab,
  pressButton,
} from '@test/userActions';

const SEED = { items: [buildItem()] };

function queryBanner() {
  return screen.queryByText('Test banner');
}

it.each(['Spaces', 'Items', 'Stats'] as const)(
  'shows the banner on %s',
  async tabLabel => {
    await renderApp(SEED);

    await openTab(tabLabel);

    expect(queryBanner()).toBeOnTheScreen();
  },
);

it.each(['Review', 'Settings'] as const)(
  'shows no banner on %s',
  async tabLabel => {
    await renderApp(SEED);

    await openTab(tabLabel);

    expect(queryBanner()).not.toBeOnTheScreen();
  },
);

it.each([
  ['Space Detail', [/^Closet/]],
  ['Space Editor', ['Add space']],
  ['Item Detail', [/^Closet/, /^Wool coat/]],
  ['Item Editor', [/^Closet/, 'Add item']],
])('shows no banner on %s', async (_screenName, buttonNames) => {
  await renderApp(SEED);

  for (const buttonName of buttonNames) {
    await pressButton(buttonName);
  }

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('renders nothing when the app starts offline', async () => {
  const services = createFakeServices();
  services.networkMonitor.setOnline(false);

  await renderApp(SEED, services);

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('renders nothing after the connection is lost', async () => {
  const { services } = await renderApp(SEED);

  await flushUpdates(() => services.networkMonitor.setOnline(false));

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('renders nothing after the ad fails', async () => {
  await renderApp(SEED);

  await fireAndFlush(queryBanner(), 'error');

  expect(queryBanner()).not.toBeOnTheScreen();
});

it('shows the banner again when the connection returns', async () => {
  const { services } = await renderApp(SEED);
  await flushUpdates(() => services.networkMonitor.setOnline(false));

  await flushUpdates(() => services.networkMonitor.setOnline(true));

  expect(queryBanner()).toBeOnTheScreen();
});
