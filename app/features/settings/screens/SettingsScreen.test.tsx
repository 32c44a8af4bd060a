import { screen } from '@testing-library/react-native';

import { findItem } from '@app/db/repositories/itemRepository';
import { getSettings } from '@app/db/repositories/settingsRepository';
import { SWATCHES } from '@app/theme/theme';
import { buildItem, getTimestampDaysAgo, NOW } from '@test/factories';
import { isReminderSwitchOn } from '@test/reminderActions';
import { renderTab } from '@test/renderApp';
import { setTimeZone } from '@test/setTimeZone';
import { failNextCommit } from '@test/testContext';
import {
  fireAndFlush,
  pickDateTime,
  pressButton,
  pressRadio,
} from '@test/userActions';

function getButton(name: string) {
  return screen.getByRole('button', { name });
}

it('shows the defaults on a fresh install', async () => {
  await renderTab('Settings');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(isReminderSwitchOn()).toBe(false);
  expect(getButton('Time of day, 8:00 PM')).toBeOnTheScreen();
  expect(getButton('Review interval, 90 days')).toBeOnTheScreen();
  expect(getButton('Unused after, 180 days')).toBeOnTheScreen();
});

it('applies a new accent at once', async () => {
  await renderTab('Settings');

  await pressRadio('Indigo');

  expect(screen.getByText('Privacy')).toHaveStyle({
    color: SWATCHES.indigo.light,
  });
});

it('restores the stored value and explains when a save fails', async () => {
  const { database } = await renderTab('Settings');
  failNextCommit(database);

  await pressRadio('Dark');

  expect(screen.getByRole('radio', { name: 'System' })).toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
});

it('saves the local time that was picked', async () => {
  setTimeZone('Asia/Seoul');
  const { database } = await renderTab('Settings');

  await pressButton(/^Time of day/);
  await pickDateTime(new Date('2026-06-15T07:05:00+09:00'));

  expect(await getSettings(database)).toMatchObject({ reminderTime: '07:05' });
});

it('unmounts the time picker when it asks to close', async () => {
  await renderTab('Settings');
  await pressButton(/^Time of day/);

  await fireAndFlush(screen.getByTestId('date-time-picker'), 'close');

  expect(screen.queryByTestId('date-time-picker')).not.toBeOnTheScreen();
});

it.each([
  ['Not yet', null],
  ['Today', NOW],
  ['3 days ago', getTimestampDaysAgo(3)],
])('shows the last backup as "%s"', async (expectedText, lastBackupAt) => {
  await renderTab('Settings', { settings: { lastBackupAt } });

  expect(getButton(`Backup & Restore, ${expectedText}`)).toBeOnTheScreen();
});

it('shows the version and the build number', async () => {
  await renderTab('Settings');

  expect(screen.getByText('Tuckaway 1.2.3 (45)')).toBeOnTheScreen();
});

it('says on the Privacy screen what leaves the phone', async () => {
  await renderTab('Settings');

  await pressButton('Privacy');

  expect(screen.getByText(/never uploads your items/)).toBeOnTheScreen();
  expect(
    screen.getByText(/Android’s cloud backup holds no photos/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Sentry.*random installation ID/)).toBeOnTheScreen();
});

it('opens Backup & Restore from the Privacy screen', async () => {
  await renderTab('Settings');
  await pressButton('Privacy');

  await pressButton('Open Backup & Restore');

  expect(screen.getByRole('button', { name: /^Restore/ })).toBeOnTheScreen();
});

describe('Clear organized items', () => {
  const keptItem = buildItem({ status: 'to_organize' });
  const items = [
    keptItem,
    buildItem({ status: 'organized' }),
    buildItem({ status: 'organized' }),
  ];

  it('asks for confirmation with the count', async () => {
    await renderTab('Settings', { items });

    await pressButton('Clear organized items, 2');

    expect(screen.getByText('Delete 2 organized items?')).toBeOnTheScreen();
  });

  it('deletes only the organized items', async () => {
    const { database } = await renderTab('Settings', { items });

    await pressButton('Clear organized items, 2');
    await pressButton('Delete');

    expect(getButton('Clear organized items, 0')).toBeOnTheScreen();
    expect(await findItem(database, keptItem.id)).toEqual(keptItem);
  });

  it('deletes nothing when cancelled', async () => {
    await renderTab('Settings', { items });

    await pressButton('Clear organized items, 2');
    await pressButton('Cancel');

    expect(getButton('Clear organized items, 2')).toBeOnTheScreen();
  });

  it('explains a failed delete', async () => {
    const { database } = await renderTab('Settings', { items });
    failNextCommit(database);

    await pressButton('Clear organized items, 2');
    await pressButton('Delete');

    expect(screen.getByRole('alert')).toHaveTextContent(/nothing was changed/);
  });

  it('is disabled without organized items', async () => {
    await renderTab('Settings', { items: [keptItem] });

    expect(getButton('Clear organized items, 0')).toBeDisabled();
  });
});
