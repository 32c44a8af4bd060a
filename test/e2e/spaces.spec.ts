import { expect, test } from './fixtures';

test('check 1: a new space on a fresh install shows one card with 0 items', async ({
  app,
}) => {
  await app.openScenario();

  await app.pressButton('Create a space');
  await app.fillField('Name', 'Closet');
  await app.pressButton('Save');

  await expect(app.getByRole('button', 'Closet, 0 items')).toBeVisible();
});

test('check 2: a duplicate space name blocks the save', async ({ app }) => {
  await app.openScenario('demo');

  await app.pressButton('Add space');
  await app.fillField('Name', 'closet');
  await app.pressButton('Save');

  await expect(
    app.getByText('That name is already used by another space.'),
  ).toBeVisible();
});

test('keeps a space across a reload', async ({ app, page }) => {
  await app.openScenario();
  await app.pressButton('Desk');
  await app.getByRole('button', 'Desk, 0 items').waitFor();

  await page.reload();

  await expect(app.getByRole('button', 'Desk, 0 items')).toBeVisible();
});

test('keeps the demo scenario out of the default data', async ({ app }) => {
  await app.openScenario('demo');
  await app.getByRole('button', /^Closet,/).waitFor();

  await app.openScenario();

  await expect(app.getByText('Create your first space')).toBeVisible();
});

test('check 9: deleting a space can move its items to another', async ({
  app,
}) => {
  await app.openScenario('demo');
  await app.pressButton(/^Desk,/);
  await app.pressButton('More');
  await app.pressButton('Edit space');

  await app.pressButton('Delete space');
  await app.pressRadio('Attic');
  await app.pressButton('Move 6 items and delete Desk');

  await expect(app.getByRole('button', /^Attic, 6 items/)).toBeVisible();
  await expect(app.getByText('Desk')).toBeHidden();
});

test('reorders spaces with a long-press drag', async ({ app, page }) => {
  await app.openScenario('demo');
  const closetCard = app.getByRole('button', /^Closet,/);
  await closetCard.hover();
  const { x, y, width } = await app.getByRole('button', /^Desk,/).boundingBox();

  await page.mouse.down();
  await expect
    .poll(async () => (await closetCard.boundingBox()).width)
    .toBeGreaterThan(width + 5);
  await page.mouse.move(x + width * 0.8, y + 80, { steps: 10 });
  await page.mouse.up();

  await expect(
    app.getByRole('button', /^(Closet|Desk),/).first(),
  ).toHaveAccessibleName(/^Desk/);
});
