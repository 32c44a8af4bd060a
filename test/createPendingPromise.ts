/** Returns a promise that never settles. */
export function createPendingPromise() {
  return new Promise<never>(() => undefined);
}
