import { screen } from '@testing-library/react-native';

import { listSpaces } from '@app/db/repositories/spaceRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { buildItem, CLOSET, DESK, KITCHEN } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { failNextCommit } from '@test/testContext';
import { fireAndFlush, pressButton } from '@test/userActions';

it('creates a starter space with one tap', async () => {
  await renderApp();

  await pressButton('Kitchen');

  expect(
    screen.getByRole('button', { name: 'Kitchen, 0 items' }),
  ).toBeOnTheScreen();
});

it('explains a write that fails on a full disk', async () => {
  const { database } = await renderApp();
  failNextCommit(database);

  await pressButton('Kitchen');

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('labels a card with its count per status', async () => {
  await renderApp({
    items: [buildItem(), buildItem(), buildItem({ status: 'keepsake' })],
  });

  expect(
    screen.getByRole('button', {
      name: 'Closet, 3 items, 2 Stored, 1 Keepsake',
    }),
  ).toBeOnTheScreen();
});

it('replaces a cover photo that fails to load with a placeholder', async () => {
  await renderApp({ items: [buildItem({ photoPath: createPhotoPath() })] });

  await fireAndFlush(screen.getByTestId('item-photo'), 'error', {
    nativeEvent: {},
  });

  expect(screen.queryByTestId('item-photo')).not.toBeOnTheScreen();
});

it.each([
  ['moveEarlier', ['Desk', 'Closet', 'Kitchen']],
  ['moveLater', ['Closet', 'Kitchen', 'Desk']],
])(
  'reorders spaces with the %s accessibility action',
  async (actionName, expectedNames) => {
    const { database } = await renderApp({ spaces: [CLOSET, DESK, KITCHEN] });

    await fireAndFlush(
      screen.getByRole('button', { name: /^Desk/ }),
      'accessibilityAction',
      { nativeEvent: { actionName } },
    );

    const spaces = await listSpaces(database);
    expect(spaces.map(space => space.name)).toEqual(expectedNames);
  },
);
