import { loadAsync as loadFonts } from 'expo-font';

import { rollBackQuarantine } from '@app/db/backup/quarantine';
import { deleteStaleStagingDirectories } from '@app/db/backup/stagingDirectory';
import {
  closeDataContext,
  type DataContext,
  openDataContext,
} from '@app/db/DataContext';
import { deleteOrphanPhotos } from '@app/db/writes/photoFiles';
import { toOperationError } from '@app/domain/operationError';
import type { AppearanceSettings } from '@app/domain/settings';
import { api } from '@app/redux/api';
import { settingsApi } from '@app/redux/endpoints/settings';
import { spacesApi } from '@app/redux/endpoints/spaces';
import { type AppStore, createStore } from '@app/redux/store';
import { watchDateChanges } from '@app/redux/watchDateChanges';
import type { AppServices } from '@app/services/AppServices';
import { FONT_SOURCES } from '@app/theme/typography';

import { loadCachedAppearance } from './appearanceCache';

type StoreResult =
  | { status: 'ready'; store: AppStore; closeStore(): void }
  | { status: 'failed'; errorCode: string | undefined };

export type StartupResult = StoreResult & {
  cachedAppearance: AppearanceSettings;
};

async function startStore(
  services: AppServices,
  context: DataContext,
): Promise<StoreResult> {
  const { captureException } = services.crashReporter;
  const store = createStore(context);

  // These subscriptions last as long as the store, so `useSettings` and `useSpaces` never wait.
  const [settings, spaces] = await Promise.all([
    store.dispatch(settingsApi.endpoints.getSettings.initiate()),
    store.dispatch(spacesApi.endpoints.listSpaces.initiate()),
  ]);
  const error = settings.error ?? spaces.error;
  if (error) {
    await closeDataContext(context);
    return { status: 'failed', errorCode: error.code };
  }

  context
    .enqueueWrite(() => deleteOrphanPhotos(context))
    .catch(captureException);
  const stopWatchingDate = watchDateChanges(store, services);
  return {
    status: 'ready',
    store,
    closeStore: () => {
      stopWatchingDate();
      store.dispatch(api.util.resetApiState());
      closeDataContext(context).catch(captureException);
    },
  };
}

async function openStore(services: AppServices): Promise<StoreResult> {
  try {
    await rollBackQuarantine(services.fileStorage);
    return await startStore(services, await openDataContext(services));
  } catch (error) {
    services.crashReporter.captureException(error);
    return { status: 'failed', errorCode: toOperationError(error).code };
  }
}

/** Loads everything that the first frame needs. It never rejects. */
export async function startApp(services: AppServices): Promise<StartupResult> {
  const { captureException } = services.crashReporter;
  // Independent of the database, which these files can keep from opening on a full disk.
  deleteStaleStagingDirectories(services).catch(captureException);
  const cachedAppearance = await loadCachedAppearance(services);
  services.systemUi.setTheme(cachedAppearance.theme);
  const [storeResult] = await Promise.all([
    openStore(services),
    loadFonts(FONT_SOURCES).catch(captureException),
  ]);
  return { ...storeResult, cachedAppearance };
}
