import { expect, test } from './fixtures';

const REMINDER_NAME = /1 items are waiting for a decision\.$/;

async function addItem(app) {
  await app.openScenario();
  await app.pressButton('Closet');
  await app.pressButton('Closet, 0 items');
  await app.pressButton('Add item');
  await app.fillField('Name', 'Wool coat');
  await app.pressButton('Save');
  await app.getByRole('button', /^Wool coat/).waitFor();
}

function advanceDate(app, stepLabel: string) {
  return app.panel.getByRole('button', { name: stepLabel }).click();
}

test('check 7: a reminder set 2 minutes ahead arrives, and a tap opens Review', async ({
  app,
  page,
}) => {
  await page.clock.install({ time: new Date(2026, 5, 15, 14, 0) });
  await addItem(app);
  await advanceDate(app, '+200 days');
  await app.openTab('Settings');
  await app.getByRole('switch', 'Reminders').click();

  await app.pressButton(/^Time of day/);
  await app.getByRole('combobox', 'Hour').selectOption({ label: '2' });
  await app.getByRole('combobox', 'Minute').selectOption({ label: '02' });
  await page.clock.runFor('00:02');
  await page.clock.fastForward('02:00');
  await app.pressButton(REMINDER_NAME);

  await expect(app.getByRole('button', 'Keep: Wool coat')).toBeVisible();
});

test('check 8: with permission denied, the toggle returns to off and a note explains', async ({
  app,
}) => {
  await app.openScenario();
  await app.openTab('Settings');
  await app.panel.getByLabel('Deny permissions').check();

  await app.getByRole('switch', 'Reminders').click();

  await expect(
    app.getByText(/^Notifications are off for Tuckaway/),
  ).toBeVisible();
  await expect(app.getByRole('switch', 'Reminders')).not.toBeChecked();
});

test('delivers a reminder when the panel moves the clock past it', async ({
  app,
  page,
}) => {
  await page.clock.install();
  await addItem(app);
  await app.openTab('Review');
  await app.pressButton(/^Turn on reminders/);
  await app.getByText(/^We’ll remind you/).waitFor();
  await page.clock.runFor('00:02');

  await advanceDate(app, '+200 days');

  await expect(app.getByRole('button', REMINDER_NAME)).toBeVisible();
});
