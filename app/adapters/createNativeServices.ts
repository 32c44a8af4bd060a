import type { AppServices } from '@app/services/AppServices';

import { getAppInfo } from './appInfo';
import { appLifecycle } from './appLifecycle';
import { CameraView } from './CameraView';
import { startCrashReporter } from './crashReporter';
import { DateTimePicker } from './DateTimePicker';
import { dialogPresenter } from './dialogPresenter';
import { documentPicker } from './documentPicker';
import { EmptyAdBanner } from './EmptyAdBanner';
import { fileStorage } from './fileStorage';
import { hapticFeedback } from './hapticFeedback';
import { imageResizer } from './imageResizer';
import { keyValueStorage } from './keyValueStorage';
import { createNetworkMonitor } from './networkMonitor';
import { openDatabase } from './openDatabase';
import { photoPicker } from './photoPicker';
import { createReminderScheduler } from './reminderScheduler';
import { SafeAreaProvider } from './SafeAreaProvider';
import { shareSheet } from './shareSheet';
import { createSystemUi } from './systemUi';
import { zipArchiver } from './zipArchiver';

/** Configures the native libraries. Call it once, before the first render. */
export function createNativeServices(): AppServices {
  return {
    // Starts first, so that it reports a failure in any later service.
    crashReporter: startCrashReporter(process.env.EXPO_PUBLIC_SENTRY_DSN),
    openDatabase,
    appInfo: getAppInfo(),
    appLifecycle,
    clock: { getNow: () => new Date() },
    dialogPresenter,
    documentPicker,
    fileStorage,
    hapticFeedback,
    imageResizer,
    keyValueStorage,
    networkMonitor: createNetworkMonitor(),
    photoPicker,
    reminderScheduler: createReminderScheduler(),
    shareSheet,
    systemUi: createSystemUi(),
    zipArchiver,
    AdBanner: EmptyAdBanner,
    CameraView,
    DateTimePicker,
    SafeAreaProvider,
  };
}
