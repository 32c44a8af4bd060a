import { screen } from '@testing-library/react-native';

import { loadAllItems } from '@app/db/repositories/itemRepository';
import { listSpaces } from '@app/db/repositories/spaceRepository';
import { SWATCHES } from '@app/theme/theme';
import { buildItem, CLOSET, DESK } from '@test/factories';
import { renderApp } from '@test/renderApp';
import { failNextCommit } from '@test/testContext';
import {
  fillField,
  openSpaceEditor,
  pressButton,
  pressRadio,
} from '@test/userActions';

async function openClosetEditor(seed = {}) {
  const app = await renderApp({ spaces: [CLOSET], ...seed });
  await openSpaceEditor('Closet');
  return app;
}

it('saves the chosen color and icon', async () => {
  const { database } = await openClosetEditor();

  await pressRadio('Pink');
  await pressRadio('Bed');
  await pressButton('Save');

  expect(await listSpaces(database)).toMatchObject([
    { name: 'Closet', colorHex: SWATCHES.pink.light, icon: 'bed' },
  ]);
});

it.each([
  ['   ', 'Give this space a name.'],
  ['x'.repeat(31), 'Keep the name to 30 characters or fewer.'],
])('rejects the name "%s" under the field', async (name, expectedMessage) => {
  await openClosetEditor();

  await fillField('Name', name);
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
});

it('keeps the typed name when the save fails', async () => {
  const { database } = await openClosetEditor();
  await fillField('Name', 'Wardrobe');
  failNextCommit(database);

  await pressButton('Save');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wardrobe');
});

it('keeps the typed name when the user declines to discard it', async () => {
  await openClosetEditor();
  await fillField('Name', 'Wardrobe');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Wardrobe');
});

it('returns to the empty state after deleting the only space with its items', async () => {
  await openClosetEditor({ items: [buildItem()] });

  await pressButton('Delete space');
  await pressButton('Delete');

  expect(screen.getByText('Create your first space')).toBeOnTheScreen();
});

it.each([
  ['Delete', 0],
  ['Cancel', 1],
])(
  'answering %s to deleting a space with its item leaves %i items',
  async (answer, expectedCount) => {
    const { database } = await openClosetEditor({
      spaces: [CLOSET, DESK],
      items: [buildItem()],
    });

    await pressButton('Delete space');
    await pressButton('Delete Closet and its 1 item');
    await pressButton(answer);

    expect(await loadAllItems(database)).toHaveLength(expectedCount);
  },
);

it('confirms that the items of a deleted space were moved', async () => {
  await openClosetEditor({ spaces: [CLOSET, DESK], items: [buildItem()] });

  await pressButton('Delete space');
  await pressButton('Move 1 item and delete Closet');

  expect(screen.getByRole('alert')).toHaveTextContent(
    '“Closet” deleted, 1 item moved',
  );
});
