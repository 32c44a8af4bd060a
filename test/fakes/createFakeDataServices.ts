import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { createMemoryZipArchiver } from '@dev/stand-ins/memoryZipArchiver';
import { openDatabaseFile } from '@dev/stand-ins/openDatabaseFile';

import { NOW } from '../factories';
import { createFakePhotoServices } from './fakePhotoServices';

function createFakeClock() {
  let now = new Date(NOW);
  return {
    getNow: () => now,
    setNow(instant: Date | string) {
      now = new Date(instant);
    },
  };
}

/** The services of the data layer. They load no React Native, which keeps unit tests fast. */
export function createFakeDataServices(
  fileStorage = createMemoryFileStorage(),
) {
  return {
    ...createFakePhotoServices(fileStorage),
    fileStorage,
    openDatabase: jest.fn(() => openDatabaseFile(fileStorage)),
    appInfo: { version: '1.2.3', buildNumber: '45', regionCurrencyCode: 'USD' },
    clock: createFakeClock(),
    crashReporter: { captureException: jest.fn() },
    zipArchiver: createMemoryZipArchiver(fileStorage),
  };
}
