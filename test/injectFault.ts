/** After a `kill`, no later call takes effect either, cleanup included. */
type FaultKind = 'full disk' | 'kill';

/**
 * Runs `scenario` once for each file, image, archive and database call that it makes
 * through `injectFault(services)`, with that call failing.
 */
export async function forEachFault(
  kind: FaultKind,
  scenario: (
    injectFault: <Services>(services: Services) => Services,
  ) => Promise<void>,
) {
  let faultIndex = 0;
  let callCount = 0;

  function wrapFunction(implementation) {
    return async (...parameters) => {
      const callIndex = callCount++;
      if (
        kind === 'kill' ? callIndex >= faultIndex : callIndex === faultIndex
      ) {
        throw new Error('ENOSPC: no space left on device');
      }
      return implementation(...parameters);
    };
  }

  function wrapService(service = {}) {
    return Object.fromEntries(
      Object.entries(service).map(([name, value]) => [
        name,
        typeof value === 'function' ? wrapFunction(value) : value,
      ]),
    );
  }

  function injectFault(services) {
    return {
      ...services,
      database: wrapService(services.database),
      fileStorage: wrapService(services.fileStorage),
      imageResizer: wrapService(services.imageResizer),
      zipArchiver: wrapService(services.zipArchiver),
      openDatabase: wrapFunction(() =>
        services.openDatabase().then(wrapService),
      ),
    };
  }

  // The last run meets no fault.
  do {
    callCount = 0;
    await scenario(injectFault);
    faultIndex += 1;
  } while (callCount >= faultIndex);
}
