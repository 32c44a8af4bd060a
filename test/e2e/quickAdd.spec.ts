import { readFileSync } from 'node:fs';

import { expect, test } from './fixtures';

const VALID_PHOTO = {
  name: 'coat.jpg',
  mimeType: 'image/jpeg',
  buffer: readFileSync('dev/datasets/photos/coat.jpg'),
};
const CORRUPT_PHOTO = { ...VALID_PHOTO, buffer: Buffer.from('not a JPEG') };

async function startNaming(app, photoCount: number) {
  await app.pressButton('Quick add');
  for (let index = 0; index < photoCount; index += 1) {
    await app.pressButton('Take photo');
  }
  await app.pressButton('Name photos');
  await app.getByRole('textbox', 'Name').waitFor();
  await app
    .getByRole('progressbar', 'Preparing photos')
    .waitFor({ state: 'hidden' });
}

test.beforeEach(async ({ app }) => {
  await app.openScenario();
  await app.pressButton('Closet');
  await app.pressButton('Closet, 0 items');
});

test('names photos one after another with only the keyboard', async ({
  app,
  page,
}) => {
  await startNaming(app, 2);

  await page.keyboard.type('Vase\nPalette\n');

  await expect(app.getByRole('button', /^Vase/)).toBeVisible();
  await expect(app.getByRole('button', /^Palette/)).toBeVisible();
});

test('skips a corrupt library photo and keeps the others', async ({ app }) => {
  await app.pressButton('Quick add');

  await app.chooseFiles('Choose photos', [
    VALID_PHOTO,
    CORRUPT_PHOTO,
    VALID_PHOTO,
  ]);

  await expect(app.getByText('We couldn’t add 1 photo.')).toBeVisible();
  await expect(app.getByText('1 of 2')).toBeVisible();
});

test('saves unnamed photos under default names on Done', async ({ app }) => {
  await startNaming(app, 2);

  await app.pressButton('Done');

  await expect(app.getByRole('button', /^Unnamed item/)).toHaveCount(2);
});

test('offers unnamed photos again after a reload', async ({ app, page }) => {
  await startNaming(app, 2);

  await page.reload();
  await app.pressButton('Closet, 0 items');
  await app.pressButton(/^2 photos need names/);

  await expect(app.getByRole('img', 'Photo 1 of 2')).toBeVisible();
});

test('does not offer discarded photos again', async ({ app }) => {
  await startNaming(app, 2);

  await app.pressButton('Cancel');
  await app.pressButton('Discard');
  await app.pressButton('Quick add');

  await expect(app.getByRole('button', 'Name photos')).toBeDisabled();
});

test('starts the camera once a denied permission is granted', async ({
  app,
}) => {
  await app.panel.getByLabel('Deny permissions').check();
  await app.pressButton('Quick add');

  await app.pressButton('Open Settings');
  await app.pressButton('Allow');

  await expect(app.getByRole('button', 'Take photo')).toBeEnabled();
});
