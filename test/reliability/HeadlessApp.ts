import { readdirSync } from 'node:fs';
import { join } from 'node:path';

import { startApp } from '@app/features/startup/startApp';
import { api } from '@app/redux/api';
import { createMemoryFileStorage } from '@dev/stand-ins/memoryFileStorage';
import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';

import { NOW } from '../factories';
import { createFakeDataServices } from '../fakes/createFakeDataServices';
import { createFakeAppLifecycle } from '../fakes/fakeAppLifecycle';

const ENDPOINT_DIRECTORY = join(__dirname, '../../app/redux/endpoints');

// Each file injects its endpoints into `api`.
readdirSync(ENDPOINT_DIRECTORY)
  .filter(fileName => !fileName.includes('.test.'))
  .forEach(fileName => jest.requireActual(join(ENDPOINT_DIRECTORY, fileName)));

// Compiling SQLite takes real time, which fake timers cannot skip.
beforeAll(() => openSqlJsDatabase());

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(NOW),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
});

export function flushPromises() {
  return new Promise(resolve => setImmediate(resolve));
}

/** The real startup, store and endpoints without the screens. Its clock is that of the fake timers. */
export class HeadlessApp {
  services;
  startup;
  private unsubscribeByKey = new Map<string, () => void>();

  constructor(files = new Map<string, Uint8Array>()) {
    const fileStorage = createMemoryFileStorage({ files: new Map(files) });
    this.services = {
      ...createFakeDataServices(fileStorage),
      appLifecycle: createFakeAppLifecycle(),
      clock: { getNow: () => new Date() },
      keyValueStorage: { getValue: async () => null },
      systemUi: { setTheme: jest.fn() },
    };
  }

  async closeApp() {
    this.startup?.closeStore?.();
    this.startup = undefined;
    this.unsubscribeByKey.clear();
    await flushPromises();
  }

  /** Closes the previous launch, if any, and waits for the cleanup that follows startup. */
  async launchApp(services = this.services) {
    await this.closeApp();
    this.startup = await startApp(services);
    await flushPromises();
  }

  getDataContext() {
    return this.startup.store.dispatch((_dispatch, _getState, extra) => extra);
  }

  /** Resolves to `{ data }` or `{ error }`. */
  tryEndpoint(endpointName: string, argument?: unknown) {
    return this.startup.store.dispatch(
      api.endpoints[endpointName].initiate(argument, {
        subscribe: false,
        track: false,
      }),
    );
  }

  /** Rejects with the `OperationError`. */
  callEndpoint(endpointName: string, argument?: unknown) {
    return this.tryEndpoint(endpointName, argument).unwrap();
  }

  /** Returns the cached results. It stays subscribed, so only an invalidation updates them. */
  async readSubscribedQueries(queries: [string, unknown, ...unknown[]][]) {
    const { dispatch, getState } = this.startup.store;
    const staleKeys = new Set(this.unsubscribeByKey.keys());
    for (const [endpointName, argument] of queries) {
      const key = JSON.stringify([endpointName, argument]);
      if (!staleKeys.delete(key)) {
        const query = dispatch(api.endpoints[endpointName].initiate(argument));
        this.unsubscribeByKey.set(key, query.unsubscribe);
      }
    }
    for (const key of staleKeys) {
      this.unsubscribeByKey.get(key)();
      this.unsubscribeByKey.delete(key);
    }
    await flushPromises();
    return queries.map(([endpointName, argument]) => {
      const query = api.endpoints[endpointName].select(argument)(getState());
      return query.error ?? query.data;
    });
  }

  readFileText(path: string) {
    const bytes = this.services.fileStorage.files.get(path);
    return bytes && Buffer.from(bytes).toString();
  }

  /** Returns the sorted contents of the files under `directory`, except the database. */
  listFileTexts(directory = '') {
    const { files, databasePath } = this.services.fileStorage;
    return [...files.keys()]
      .filter(path => path.startsWith(`${directory}/`) && path !== databasePath)
      .map(path => this.readFileText(path))
      .sort();
  }
}
