import type { Page } from '@playwright/test';

import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { openDatabaseFile } from '@dev/stand-ins/openDatabaseFile';

import { loadStoredData } from '../backupFiles';
import { expect, test } from './fixtures';

/** Reads a scenario's database and photos from the browser's storage, not through the app. */
async function loadScenarioData(page: Page, scenario: string) {
  const entries = await page.evaluate(async databaseName => {
    const getResult = request =>
      new Promise(resolve => {
        request.onsuccess = () => resolve(request.result);
      });
    const storage = await getResult(indexedDB.open(databaseName));
    const store = storage.transaction('files').objectStore('files');
    const [keys, values] = await Promise.all(
      [store.getAllKeys(), store.getAll()].map(getResult),
    );
    const { initialFiles, ...changes } = Object.fromEntries(
      keys.map((key, index) => [key, values[index]]),
    );
    const initialEntries = [];
    for (const [blob, paths] of initialFiles) {
      const bytes = new Uint8Array(await blob.arrayBuffer());
      initialEntries.push(...paths.map(path => [path, bytes]));
    }
    return [...initialEntries, ...Object.entries(changes)];
  }, `tuckaway-${scenario}`);
  const fileStorage = createMemoryFileStorage({ files: new Map(entries) });
  return loadStoredData({
    fileStorage,
    database: await openDatabaseFile(fileStorage),
  });
}

test('restores every record and photo of the demo dataset on a fresh install', async ({
  app,
  page,
}) => {
  await app.openScenario('demo');
  await app.openTab('Settings');
  await app.pressButton(/^Backup & Restore/);
  const download = page.waitForEvent('download');
  await app.pressButton('Back up now');
  const backupPath = await (await download).path();
  await app.getByText('Last backup today').waitFor();
  const expectedData = await loadScenarioData(page, 'demo');
  expect(expectedData.items.some(item => item.photoBytes?.length)).toBe(true);

  await app.openScenario();
  await app.chooseFiles('Restore a backup', backupPath);
  await app.pressButton('Restore');
  await app.pressButton('Done');

  await expect(app.getByRole('button', /^Closet,/)).toBeVisible();
  expect(await loadScenarioData(page, 'default')).toEqual(expectedData);
});

test('keeps a backup restored in place of a corrupt database across a reload', async ({
  app,
  page,
}) => {
  await app.openScenario('corrupt');
  await app.chooseFiles(
    'Restore a backup',
    'test/fixtures/backups/version-1.zip',
  );
  await app.pressButton('Restore');
  await app.pressButton('Done');

  await page.reload();

  await expect(app.getByRole('button', /^Küche, 2 items/)).toBeVisible();
});
