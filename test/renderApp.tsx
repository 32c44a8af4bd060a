import { render, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

import { App } from '@app/App';
import type { SqlDatabase } from '@app/services/SqlDatabase';
import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';

import { createFakeServices } from './fakes/createFakeServices';
import { openTestContext, type Seed } from './testContext';
import { flushUpdates, openTab, type TabLabel } from './userActions';

// Reanimated needs a native view tag, which React Native's ScrollView mock lacks.
jest.mocked(ScrollView.prototype.getScrollableNode).mockReturnValue(1);

// Compiling SQLite takes real time, which fake timers cannot skip.
beforeAll(() => openSqlJsDatabase());

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
});

/** Launches the app on the files that `services` already holds. */
export async function launchApp(services = createFakeServices()) {
  render(<App services={services} />);
  await flushUpdates();
  const database: SqlDatabase = await services.openDatabase.mock.results
    .at(-1)
    .value.catch(() => null);
  return { services, database };
}

/** Stores `seed`, then launches the app. */
export async function renderApp(
  seed: Seed = {},
  services = createFakeServices(),
) {
  const { database } = await openTestContext(seed, services);
  await database.closeDatabase();
  return launchApp(services);
}

export async function renderTab(label: TabLabel, seed?: Seed) {
  const app = await renderApp(seed);
  await openTab(label);
  return app;
}

export async function restartApp(services) {
  screen.unmount();
  await flushUpdates();
  return launchApp(services);
}
