import { expect, test } from './fixtures';

async function addItem(app, name: string, statusLabel: string) {
  await app.pressButton('Add item');
  await app.fillField('Name', name);
  await app.pressRadio(statusLabel);
  await app.pressButton('Save');
}

test('check 10: Stats shows the bar of a space and the donut by status', async ({
  app,
}) => {
  await app.openScenario();
  await app.pressButton('Closet');
  await app.pressButton('Closet, 0 items');
  await addItem(app, 'Coat', 'Stored');
  await addItem(app, 'Scarf', 'Stored');
  await addItem(app, 'Hat', 'To organize');

  await app.openTab('Stats');

  await expect(app.getByRole('button', /^Closet, 3 items/)).toHaveText(
    'Closet3',
  );
  await expect(
    app.getByRole('img', 'By status: 3 items, 2 Stored, 1 To organize'),
  ).toBeVisible();
});

test('opens the items of a legend row', async ({ app }) => {
  await app.openScenario('demo');
  await app.openTab('Stats');

  await app.pressButton(/^Keepsake,/);

  await expect(app.getByRole('radio', /^Keepsake/)).toBeChecked();
});

test('opens the oldest unused item', async ({ app }) => {
  await app.openScenario('demo');
  await app.openTab('Stats');

  await app.pressButton(/^Oldest unused item/);

  await expect(app.getByRole('heading', 'VHS tapes')).toBeVisible();
});
