import { expect, test } from './fixtures';

const PHOTO_FILE = 'dev/datasets/photos/coat.jpg';

async function openNewItemEditor(app) {
  await app.openScenario();
  await app.pressButton('Closet');
  await app.pressButton(/^Closet,/);
  await app.pressButton('Add item');
}

async function openWoolCoat(app) {
  await app.pressButton(/^Closet,/);
  await app.pressButton(/^Wool coat/);
}

async function pickPurchaseDate(app, month: string, day: number, year: number) {
  await app.pressButton(/^Purchase date/);
  await app.getByRole('combobox', 'Year').selectOption(String(year));
  await app.getByRole('combobox', 'Month').selectOption(month);
  await app.pressRadio(`${month} ${day}, ${year}`);
}

test('check 3: an item saved with a photo shows in its grid and on its card', async ({
  app,
}) => {
  await openNewItemEditor(app);

  await app.chooseFiles('Choose photo', PHOTO_FILE);
  await app.fillField('Name', 'Wool coat');
  await pickPurchaseDate(app, 'November', 2, 2021);
  await app.pressButton('Save');

  const photo = app.getByRole('button', /^Wool coat/).locator('img');
  await expect(photo).not.toHaveJSProperty('naturalWidth', 0);
  await app.pressBack();
  await expect(
    app.getByRole('button', /^Closet, 1 item.*1 stored/i),
  ).toBeVisible();
});

test('check 4: a future purchase date shows an error and saves nothing', async ({
  app,
  page,
}) => {
  await page.clock.setSystemTime(new Date(2026, 5, 15, 12));
  await openNewItemEditor(app);

  await app.fillField('Name', 'Wool coat');
  await pickPurchaseDate(app, 'June', 16, 2026);
  await app.pressButton('Save');

  await expect(
    app.getByText('The purchase date can’t be later than today.'),
  ).toBeVisible();
  await page.reload();
  await expect(app.getByRole('button', 'Closet, 0 items')).toBeVisible();
});

test.describe('offline', () => {
  test.beforeEach(async ({ app }) => {
    await app.openScenario('demo');
    await app.getByText('Test banner').waitFor();
    await app.panel.getByLabel('Airplane mode').check();
  });

  test('check 12: the ad slot is hidden', async ({ app }) => {
    await expect(app.getByText('Test banner')).toBeHidden();
  });

  test('check 12: adding an item succeeds', async ({ app }) => {
    await app.openTab('Items');

    await app.pressButton('Add item');
    await app.fillField('Name', 'Umbrella');
    await app.pressButton('Save');

    await expect(app.getByRole('button', /^Umbrella/)).toBeVisible();
  });

  test('check 12: editing an item succeeds', async ({ app }) => {
    await openWoolCoat(app);

    await app.pressButton('Edit');
    await app.fillField('Name', 'Raincoat');
    await app.pressButton('Save');

    await expect(app.getByRole('heading', 'Raincoat')).toBeVisible();
  });

  test('check 12: deleting an item succeeds', async ({ app }) => {
    await openWoolCoat(app);

    await app.pressButton('More');
    await app.pressButton('Delete item');
    await app.pressButton('Delete');

    await expect(app.getByRole('button', /^Hiking boots/)).toBeVisible();
    await expect(app.getByRole('button', /^Wool coat/)).toBeHidden();
  });
});

test('scrolls an off-screen error into view', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openNewItemEditor(app);
  await app.pressButton('More details');
  await app.fillField('Quantity', 'many');
  await app.fillField('Name', 'Socks');

  await app.pressButton('Save');

  await expect(app.getByText(/^Enter a whole number/)).toBeInViewport();
});

test('restores the form and its photo after a reload', async ({
  app,
  page,
}) => {
  await openNewItemEditor(app);
  await app.fillField('Name', 'Wool coat');
  await app.chooseFiles('Take photo', PHOTO_FILE);
  await app.getByRole('button', 'Remove photo').waitFor();

  await page.reload();

  await expect(app.getByRole('textbox', 'Name')).toHaveValue('Wool coat');
  await expect(app.getByRole('img', 'Photo of this item')).toBeVisible();
});

test('zooms the photo on a double tap', async ({ app }) => {
  await app.openScenario('demo');
  await openWoolCoat(app);
  await app.pressButton('View photo');
  const photo = app.getByRole('img', 'Photo of Wool coat');
  const { width } = await photo.boundingBox();

  // The gesture view beneath the image receives the pointer events.
  await photo.dblclick({ force: true, delay: 40 });

  await expect
    .poll(async () => (await photo.boundingBox()).width)
    .toBeGreaterThan(width * 2);
});

test('names the space on the back button of an item', async ({ app }) => {
  await app.openScenario('demo');

  await openWoolCoat(app);

  await expect(app.getByRole('link', 'Closet, back')).toBeVisible();
});
