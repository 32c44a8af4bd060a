/** Sets the process's time zone until the end of the test. The default is UTC. */
export const setTimeZone: (timeZone: string) => void = globalThis.setTimeZone;
