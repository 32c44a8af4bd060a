import { screen } from '@testing-library/react-native';

import { listSpaces } from '@app/db/repositories/spaceRepository';
import { buildItem, CLOSET, DESK, KITCHEN } from '@test/factories';
import { launchApp, renderApp } from '@test/renderApp';
import {
  fillField,
  openSpaceEditor,
  pressButton,
  pressRadio,
} from '@test/userActions';

it('check 1: a new space on a fresh install shows one card with 0 items', async () => {
  await launchApp();
  expect(screen.getByText('Create your first space')).toBeOnTheScreen();

  await pressButton('Create a space');
  await fillField('Name', 'Closet');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Closet, 0 items' }),
  ).toBeOnTheScreen();
});

it('check 2: a duplicate space name blocks the save', async () => {
  const { database } = await renderApp({ spaces: [CLOSET] });

  await pressButton('Add space');
  await fillField('Name', 'closet');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'That name is already used by another space.',
  );
  expect(await listSpaces(database)).toEqual([CLOSET]);
});

it('check 9: deleting a space can move its items to another', async () => {
  await renderApp({
    spaces: [DESK, KITCHEN],
    items: [buildItem({ spaceId: DESK.id }), buildItem({ spaceId: DESK.id })],
  });
  await openSpaceEditor('Desk');

  await pressButton('Delete space');
  await pressRadio('Kitchen');
  await pressButton('Move 2 items and delete Desk');

  expect(
    screen.getByRole('button', { name: /^Kitchen, 2 items/ }),
  ).toBeOnTheScreen();
  expect(screen.queryByText('Desk')).not.toBeOnTheScreen();
});
