import { render, screen } from '@testing-library/react-native';

import { App } from '@app/App';
import { AppText } from '@app/components/AppText';
import { beginQuarantine } from '@app/db/backup/quarantine';
import { createPhotoPath } from '@app/domain/photoPath';
import { DEFAULT_SETTINGS } from '@app/domain/settings';
import { ServicesContext } from '@app/services/ServicesContext';
import {
  buildBackupFile,
  listCachedFiles,
  stubPickedFile,
} from '@test/backupFiles';
import { createPendingPromise } from '@test/createPendingPromise';
import { buildItem } from '@test/factories';
import { createFakeServices } from '@test/fakes/createFakeServices';
import { launchApp, renderApp, restartApp } from '@test/renderApp';
import { listPhotoFiles, openTestContext } from '@test/testContext';
import { flushUpdates, pressButton } from '@test/userActions';

import { AppFrame } from './components/AppFrame';

const ERROR_TITLE = 'We couldn’t open your items';
const COAT = buildItem({ photoPath: createPhotoPath() });

async function createSeededServices() {
  const services = createFakeServices();
  await openTestContext({ items: [COAT] }, services);
  return services;
}

function corruptDatabase({ fileStorage }) {
  return fileStorage.writeText(
    fileStorage.databasePath,
    'corrupt'.repeat(1000),
  );
}

async function raiseDatabaseVersion({ openDatabase }) {
  const database = await openDatabase();
  await database.executeBatch([{ sql: 'PRAGMA user_version = 999' }]);
}

async function writeOrphanPhoto({ fileStorage }) {
  const photoPath = createPhotoPath();
  await fileStorage.createDirectory('/documents/photos');
  await fileStorage.writeText(`/documents/${photoPath}`, 'image');
  return photoPath;
}

async function confirmRestore(services) {
  stubPickedFile(services, buildBackupFile());
  await pressButton('Restore a backup');
  await pressButton('Restore');
}

function getSpaceCard(name: string) {
  return screen.getByRole('button', { name: new RegExp(`^${name}, 1 item`) });
}

describe('the launch screen', () => {
  it('stays up while the database opens', async () => {
    const services = createFakeServices();
    services.openDatabase.mockReturnValue(createPendingPromise());

    render(<App services={services} />);
    await flushUpdates();

    expect(services.systemUi.hideLaunchScreen).not.toHaveBeenCalled();
  });

  it('is hidden when the app is ready', async () => {
    const { services } = await launchApp();

    expect(services.systemUi.hideLaunchScreen).toHaveBeenCalledTimes(1);
  });

  it('is hidden when the database fails to open', async () => {
    const services = createFakeServices();
    await corruptDatabase(services);

    await launchApp(services);

    expect(services.systemUi.hideLaunchScreen).toHaveBeenCalledTimes(1);
  });
});

describe.each([
  ['corrupt', corruptDatabase, /looks damaged/],
  ['newer', raiseDatabaseVersion, /newer version of Tuckaway/],
])('a %s database', (_kind, alterDatabase, expectedMessage) => {
  let services;

  beforeEach(async () => {
    services = await createSeededServices();
    await alterDatabase(services);
  });

  it('is explained', async () => {
    await launchApp(services);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('stays unchanged, with its photos, after Try again', async () => {
    const expectedFiles = new Map(services.fileStorage.files);
    await launchApp(services);

    await pressButton('Try again');

    expect(services.fileStorage.files).toEqual(expectedFiles);
  });

  it('can be replaced from a backup', async () => {
    await launchApp(services);

    await confirmRestore(services);
    await pressButton('Done');

    expect(getSpaceCard('Kitchen')).toBeOnTheScreen();
  });
});

describe.each([
  ['database or disk is full', /out of storage/],
  ['unable to open database file', /restart your phone/],
])('the error "%s"', (errorMessage, expectedMessage) => {
  beforeEach(async () => {
    const services = await createSeededServices();
    services.openDatabase.mockRejectedValueOnce(new Error(errorMessage));
    await launchApp(services);
  });

  it('is explained', () => {
    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('is cleared by Try again', async () => {
    await pressButton('Try again');

    expect(getSpaceCard('Closet')).toBeOnTheScreen();
  });
});

describe('the database error screen', () => {
  it('uses the cached theme', async () => {
    const { services } = await renderApp({ settings: { theme: 'dark' } });
    await corruptDatabase(services);

    await restartApp(services);

    expect(screen.getByText(ERROR_TITLE)).toHaveStyle({ color: '#FFFFFF' });
  });

  it('offers no restore on a full disk', async () => {
    const services = createFakeServices();
    services.openDatabase.mockRejectedValue(new Error('ENOSPC'));

    await launchApp(services);

    expect(screen.getByRole('button')).toHaveAccessibleName('Try again');
  });

  it('is shown when a restore finds the open database corrupt', async () => {
    const { services, database } = await renderApp();
    jest
      .spyOn(database, 'executeBatch')
      .mockRejectedValue(new Error('database disk image is malformed'));
    const closeDatabase = jest.spyOn(database, 'closeDatabase');

    await confirmRestore(services);

    expect(screen.getByText(ERROR_TITLE)).toBeOnTheScreen();
    expect(closeDatabase).toHaveBeenCalledTimes(1);
  });
});

describe('cleanup at launch', () => {
  it('deletes orphan photos', async () => {
    const services = await createSeededServices();
    await writeOrphanPhoto(services);

    await launchApp(services);

    expect(await listPhotoFiles(services)).toEqual([COAT.photoPath]);
  });

  it('deletes no photo after a failed open', async () => {
    const services = await createSeededServices();
    const photoPath = await writeOrphanPhoto(services);
    await corruptDatabase(services);

    await launchApp(services);

    expect(await listPhotoFiles(services)).toEqual([COAT.photoPath, photoPath]);
  });

  it('deletes the staging files of a killed backup', async () => {
    const services = createFakeServices();
    await services.fileStorage.createDirectory('/cache/staging/killed');
    await services.fileStorage.writeText('/cache/staging/killed/a.zip', 'ZIP');

    await launchApp(services);

    expect(listCachedFiles(services)).toEqual([]);
  });

  it('reinstates the database that a killed restore had quarantined', async () => {
    const services = await createSeededServices();
    await beginQuarantine(services.fileStorage);

    await launchApp(services);

    expect(getSpaceCard('Closet')).toBeOnTheScreen();
  });
});

describe('a render error', () => {
  const renderError = new Error('Render failed');
  const Content = jest.fn();
  let services;

  beforeEach(async () => {
    services = createFakeServices();
    Content.mockImplementation(() => {
      throw renderError;
    });
    // React logs each error that a boundary catches.
    const consoleError = jest.spyOn(console, 'error').mockImplementation();
    render(
      <ServicesContext value={services}>
        <AppFrame appearance={DEFAULT_SETTINGS}>
          <Content />
        </AppFrame>
      </ServicesContext>,
    );
    await flushUpdates();
    consoleError.mockRestore();
  });

  it('is reported', () => {
    expect(services.crashReporter.captureException).toHaveBeenCalledWith(
      renderError,
    );
  });

  it('is cleared by Try again', async () => {
    Content.mockImplementation(() => <AppText>Recovered</AppText>);

    await pressButton('Try again');

    expect(screen.getByText('Recovered')).toBeOnTheScreen();
  });
});
