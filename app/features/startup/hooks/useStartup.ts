import { useEffect, useState } from 'react';

import { backupApi } from '@app/redux/endpoints/backup';
import type { AppServices } from '@app/services/AppServices';

import { loadCachedAppearance } from '../appearanceCache';
import { startApp, type StartupResult } from '../startApp';

type Startup = {
  /** Null while the launch screen is up. */
  result: StartupResult | null;
  retryStartup(): void;
};

export function useStartup(services: AppServices): Startup {
  // Null keeps the database closed until the next retry.
  const [attemptIndex, setAttemptIndex] = useState<number | null>(0);
  const [completed, setCompleted] = useState<{
    attemptIndex: number;
    result: StartupResult;
  } | null>(null);

  useEffect(() => {
    if (attemptIndex === null) {
      return undefined;
    }
    const startup = startApp(services);
    startup.then(result => setCompleted({ attemptIndex, result }));
    return () => {
      startup.then(result => result.status === 'ready' && result.closeStore());
    };
  }, [services, attemptIndex]);

  useEffect(() => {
    if (completed) {
      services.systemUi.hideLaunchScreen();
    }
  }, [services, completed]);

  // A corrupt database can still open. Only the error screen can restore in its place.
  useEffect(() => {
    if (completed?.result.status !== 'ready') {
      return undefined;
    }
    return completed.result.store.startListening({
      predicate: action =>
        backupApi.endpoints.restoreBackup.matchRejected(action) &&
        action.payload?.code === 'corrupt_database',
      effect: async () => {
        const cachedAppearance = await loadCachedAppearance(services);
        setAttemptIndex(null);
        setCompleted({
          ...completed,
          result: {
            status: 'failed',
            errorCode: 'corrupt_database',
            cachedAppearance,
          },
        });
      },
    });
  }, [services, completed]);

  return {
    result: completed?.result ?? null,
    // Counts from the completed attempt, so a repeated tap starts no concurrent one.
    retryStartup: () => setAttemptIndex((completed?.attemptIndex ?? 0) + 1),
  };
}
