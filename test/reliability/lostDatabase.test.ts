import { forEachFault } from '../injectFault';
import { HeadlessApp } from './HeadlessApp';
import { createSeededApp } from './seededApp';

const deleteDatabase = storage => storage.deletePath(storage.databasePath);
const truncateDatabase = storage => storage.writeText(storage.databasePath, '');

it.each([
  ['missing', deleteDatabase],
  ['zero bytes long', truncateDatabase],
])(
  'keeps the photos over two launches when the database is %s',
  async (_description, loseDatabase) => {
    const app = createSeededApp();
    const photoTexts = app.listFileTexts();
    await loseDatabase(app.services.fileStorage);

    await app.launchApp();
    await app.launchApp();

    expect(app.listFileTexts('/documents/quarantine')).toEqual(photoTexts);
  },
);

it.each(['full disk', 'kill'] as const)(
  'keeps the photos of a lost database after a %s at any call of the launch',
  kind =>
    forEachFault(kind, async injectFault => {
      const app = createSeededApp();
      const photoTexts = app.listFileTexts();
      await deleteDatabase(app.services.fileStorage);

      await app.launchApp(injectFault(app.services));
      await app.launchApp();

      expect(app.startup.status).toBe('ready');
      expect(app.listFileTexts('/documents/quarantine')).toEqual(photoTexts);
    }),
);

it('quarantines nothing on a fresh install', async () => {
  const app = new HeadlessApp();

  await app.launchApp();

  expect(await app.services.fileStorage.listDirectory('/documents')).toEqual([
    'tuckaway.db',
  ]);
});
