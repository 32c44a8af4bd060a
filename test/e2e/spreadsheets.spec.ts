import { join } from 'node:path';

import { expect, test } from './fixtures';

async function openBackupScreen(app, scenario?: string) {
  await app.openScenario(scenario);
  await app.openTab('Settings');
  await app.pressButton(/^Backup & Restore/);
}

function pickFixture(app, fileName: string) {
  const path = join(__dirname, '../fixtures/spreadsheets', fileName);
  return app.chooseFiles(/^Import a spreadsheet/, path);
}

test('imported items appear on the Items tab', async ({ app }) => {
  await openBackupScreen(app);
  await pickFixture(app, 'european-excel.csv');

  await app.pressButton('Import 2 items');

  await expect(app.getByRole('button', /^Étagère/)).toBeVisible();
});

test('choosing a date order enables the import', async ({ app }) => {
  await openBackupScreen(app);
  await pickFixture(app, 'ambiguous-dates.csv');
  await expect(app.getByRole('button', 'Import 2 items')).toBeDisabled();

  await app.pressRadio('April 3, 2021');

  await expect(app.getByRole('button', 'Import 2 items')).toBeEnabled();
});

test('a column can be matched to another field', async ({ app }) => {
  await openBackupScreen(app);
  await pickFixture(app, 'no-space-column.tsv');

  await app.pressButton('Match another column');
  await app.pressButton('Box or shelf');
  await app.getByRole('checkbox', 'Brand, Acme').click();
  await app.pressButton('Done');

  await expect(app.getByRole('button', 'Box or shelf, Brand')).toBeVisible();
});

test('a Windows-1252 file is refused', async ({ app }) => {
  await openBackupScreen(app);

  await pickFixture(app, 'windows-1252.csv');

  await expect(app.getByText('Save it as “CSV UTF-8” first')).toBeVisible();
});

test('the export of the demo dataset has nothing new to import', async ({
  app,
  page,
}) => {
  await openBackupScreen(app, 'demo');
  const download = page.waitForEvent('download');
  await app.pressButton(/^Export a spreadsheet/);

  await app.chooseFiles(/^Import a spreadsheet/, await (await download).path());

  await expect(
    app.getByText('Nothing in this file is new or different.'),
  ).toBeVisible();
});
