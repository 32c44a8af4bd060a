import type { AppServices } from '@app/services/AppServices';
import { createDialogPresenter } from '@dev/stand-ins/dialogs/createDialogPresenter';
import { DummyAdBanner } from '@dev/stand-ins/DummyAdBanner';
import { createMemoryZipArchiver } from '@dev/stand-ins/memoryZipArchiver';

import packageJson from '../../package.json';
import { getStoredValue, setStoredValue } from './browserStorage';
import { getDeviceTime, subscribeToDeviceState } from './deviceState';
import { openScenarioStorage } from './scenarioStorage';
import { addStorageErrors } from './stand-ins/addStorageErrors';
import { createCameraView } from './stand-ins/createCameraView';
import { DateTimePicker } from './stand-ins/DateTimePicker';
import { createDocumentPicker } from './stand-ins/documentPicker';
import { createImageResizer } from './stand-ins/imageResizer';
import { networkMonitor } from './stand-ins/networkMonitor';
import { createPhotoPicker } from './stand-ins/photoPicker';
import { createReminderScheduler } from './stand-ins/reminderScheduler';
import { SafeAreaProvider } from './stand-ins/SafeAreaProvider';
import { createShareSheet } from './stand-ins/shareSheet';
import { createSystemUi } from './stand-ins/systemUi';

export async function createPreviewServices(): Promise<AppServices> {
  const { fileStorage, openDatabase } = await openScenarioStorage();
  const dialogPresenter = createDialogPresenter();
  return {
    openDatabase: () => openDatabase().then(addStorageErrors),
    appInfo: {
      version: packageJson.version,
      buildNumber: '1',
      regionCurrencyCode: 'USD',
    },
    appLifecycle: {
      // On a phone, changing a device setting means leaving the app and returning to it.
      onForeground: subscribeToDeviceState,
      onBackground: () => () => undefined,
    },
    clock: { getNow: getDeviceTime },
    crashReporter: {
      captureException: error => console.info('Crash report:', error),
    },
    dialogPresenter,
    documentPicker: createDocumentPicker(fileStorage),
    fileStorage,
    hapticFeedback: {
      playSelection: () => undefined,
      playImpact: () => undefined,
    },
    imageResizer: createImageResizer(fileStorage),
    keyValueStorage: {
      getValue: async key => getStoredValue(key),
      setValue: async (key, value) => setStoredValue(key, value),
    },
    networkMonitor,
    photoPicker: createPhotoPicker(fileStorage),
    reminderScheduler: createReminderScheduler(),
    shareSheet: createShareSheet(dialogPresenter),
    systemUi: createSystemUi(dialogPresenter),
    zipArchiver: createMemoryZipArchiver(fileStorage),
    AdBanner: DummyAdBanner,
    CameraView: createCameraView(fileStorage),
    DateTimePicker,
    SafeAreaProvider,
  };
}
