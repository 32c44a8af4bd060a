import { screen } from '@testing-library/react-native';

import { getSettings } from '@app/db/repositories/settingsRepository';
import { buildItem, getTimestampDaysAgo } from '@test/factories';
import { renderTab } from '@test/renderApp';
import { failNextCommit, type Seed } from '@test/testContext';
import { fillField, pressButton, pressRadio } from '@test/userActions';

async function openDaySetting(rowName: RegExp, seed?: Seed) {
  const app = await renderTab('Settings', seed);
  await pressButton(rowName);
  return app;
}

it('saves a preset and returns to Settings', async () => {
  await openDaySetting(/^Unused after/);

  await pressRadio(/^365 days/);

  expect(
    screen.getByRole('button', { name: 'Unused after, 365 days' }),
  ).toBeOnTheScreen();
});

it('saves a typed number and returns to Settings', async () => {
  await openDaySetting(/^Review interval/);

  await fillField('Number of days', '1');
  await pressButton('Save');

  expect(
    screen.getByRole('button', { name: 'Review interval, 1 day' }),
  ).toBeOnTheScreen();
});

it('rejects a number that is out of range', async () => {
  const { database } = await openDaySetting(/^Review interval/);

  await fillField('Number of days', '3651');
  await pressButton('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Enter a whole number from 1 to 3,650.',
  );
  expect(await getSettings(database)).toMatchObject({ reviewIntervalDays: 90 });
});

it('keeps the typed number when the save fails', async () => {
  const { database } = await openDaySetting(/^Review interval/);
  failNextCommit(database);

  await fillField('Number of days', '45');
  await pressButton('Save');

  expect(screen.getByLabelText('Number of days')).toHaveDisplayValue('45');
});

it('asks before discarding a typed number', async () => {
  await openDaySetting(/^Review interval/);

  await fillField('Number of days', '45');
  await pressButton('Cancel');

  expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
});

it('updates the due count when the review interval is shortened', async () => {
  await openDaySetting(/^Review interval/, {
    items: [buildItem({ createdAt: getTimestampDaysAgo(40) })],
  });

  await pressRadio(/^30 days/);

  expect(screen.getByLabelText('Review, 1 waiting')).toBeOnTheScreen();
});
