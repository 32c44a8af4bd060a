import { useEffect, useState } from 'react';

import type { AppServices } from '@app/services/AppServices';

import { startApp, type StartupResult } from '../startApp';

type Startup = {
  /** Null while the launch screen is up. */
  result: StartupResult | null;
  retryStartup(): void;
};

export function useStartup(services: AppServices): Startup {
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [completed, setCompleted] = useState<{
    attemptIndex: number;
    result: StartupResult;
  } | null>(null);

  useEffect(() => {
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

  return {
    result: completed?.result ?? null,
    // Counts from the completed attempt, so a repeated tap starts no concurrent one.
    retryStartup: () => setAttemptIndex((completed?.attemptIndex ?? 0) + 1),
  };
}
