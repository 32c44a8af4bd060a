import { screen } from '@testing-library/react-native';

import { buildItem, CLOSET, DESK } from '../factories';
import { openQuickAdd, takePhotos } from '../quickAddActions';
import { setReminderSwitch } from '../reminderActions';
import { renderApp } from '../renderApp';
import { createPickedDocument } from '../spreadsheets';
import { failNextCommit } from '../testContext';
import {
  fillField,
  fireAndFlush,
  longPressButton,
  openTab,
  pressButton,
  pressRadio,
} from '../userActions';

/** The name of a button to press, or any other action. */
type Step = string | RegExp | ((services) => Promise<unknown>);

const SEED = {
  spaces: [CLOSET, DESK],
  items: [buildItem(), buildItem({ name: 'Lamp', status: 'organized' })],
};

const selectRadio = (name: string | RegExp) => () => pressRadio(name);

function moveDeskEarlier() {
  return fireAndFlush(
    screen.getByRole('button', { name: /^Desk/ }),
    'accessibilityAction',
    {
      nativeEvent: { actionName: 'moveEarlier' },
    },
  );
}

async function pickSpreadsheet(services) {
  services.documentPicker.pickDocument.mockResolvedValueOnce(
    await createPickedDocument(services, 'Name,Space\nSkis,Desk'),
  );
  await pressButton(/^Import/);
}

const SPACE_EDITOR = [/^Closet/, 'More', 'Edit space'];
const ITEM_DETAIL = [/^Closet/, /^Wool coat/];
const SELECTION = [/^Closet/, () => longPressButton(/^Wool coat/)];
const QUICK_ADD = [openQuickAdd, () => takePhotos(1)];
const REVIEW = [() => openTab('Review')];
const SETTINGS = [() => openTab('Settings')];
const SPACE_REVIEW = [...REVIEW, /^Go through a whole space/];
const DAY_SETTING = [
  ...SETTINGS,
  /^Review interval/,
  () => fillField('Number of days', '45'),
];

/** Runs `steps`. The last one starts a write, which `injectFailure` makes fail. */
async function runFailingSteps(
  steps: Step[],
  injectFailure = app => failNextCommit(app.database),
) {
  const app = await renderApp(SEED);
  for (const [index, step] of steps.entries()) {
    if (index === steps.length - 1) {
      injectFailure(app);
    }
    await (typeof step === 'function' ? step(app.services) : pressButton(step));
  }
}

// The writes whose failure the tests of their own feature do not cover.
it.each<[string, Step[]]>([
  ['reordering spaces', [moveDeskEarlier]],
  ['saving a space', [...SPACE_EDITOR, 'Save']],
  [
    'deleting a space',
    [...SPACE_EDITOR, 'Delete space', /^Delete Closet/, 'Delete'],
  ],
  ['merging a space', [...SPACE_EDITOR, 'Delete space', /^Move 2 items/]],
  ['marking an item used', [...ITEM_DETAIL, 'Used today']],
  ['Undo', [...ITEM_DETAIL, 'Used today', 'Undo']],
  [
    'changing a status',
    [...ITEM_DETAIL, 'Change status', selectRadio(/^Keepsake/)],
  ],
  [
    'changing a disposal method',
    [/^Closet/, /^Lamp/, /^Where it went/, 'Sold'],
  ],
  ['adding a photo in the editor', [...ITEM_DETAIL, 'Edit', 'Take photo']],
  ['a bulk move', [...SELECTION, 'Move', 'Desk', 'No box or shelf']],
  ['a bulk status change', [...SELECTION, 'Status', selectRadio(/^Keepsake/)]],
  ['a bulk delete', [...SELECTION, 'Delete', 'Delete']],
  ['finishing Quick Add', [...QUICK_ADD, 'Name photos', 'Done']],
  ['removing a Quick Add photo', [...QUICK_ADD, 'Name photos', 'Remove photo']],
  ['discarding Quick Add', [...QUICK_ADD, 'Cancel', 'Discard']],
  ['a space review decision', [...SPACE_REVIEW, 'Keep: Wool coat']],
  ['accepting the reminder offer', [...REVIEW, /^Turn on reminders/]],
  ['turning reminders on', [...SETTINGS, () => setReminderSwitch(true)]],
  ['saving a day setting', [...DAY_SETTING, 'Save']],
  ['choosing a currency', [...SETTINGS, /^Currency/, selectRadio(/USD$/)]],
  [
    'an import',
    [...SETTINGS, /^Backup & Restore/, pickSpreadsheet, 'Import 1 item'],
  ],
])('explains a full disk after %s', async (_description, steps) => {
  await runFailingSteps(steps);

  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('says that only the disposal method was not saved', async () => {
  await runFailingSteps([
    ...ITEM_DETAIL,
    'Change status',
    selectRadio(/^Organized/),
    'Sold',
  ]);

  expect(screen.getByRole('alert')).toHaveTextContent(
    /marked Organized, but we couldn’t save where it went/,
  );
});

it('suggests a restore when a write finds the database corrupt', async () => {
  await runFailingSteps([...ITEM_DETAIL, 'Used today'], ({ database }) =>
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValueOnce(new Error('database disk image is malformed')),
  );

  expect(screen.getByRole('alert')).toHaveTextContent(/restore a backup/);
});
