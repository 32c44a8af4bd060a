import { screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';

import { DEBOUNCE_MS } from '@app/features/reminders/watchReminders';
import { openSqlJsDatabase } from '@dev/stand-ins/sqlJsDatabase';
import { launchApp } from '@test/renderApp';
import { advanceTimers, flushUpdates } from '@test/userActions';

import { createLargeDatasetServices } from './largeDataset';

const LEADING_NAME_PATTERN = /^(?:Item \d+|Closet|Desk|Kitchen)(?=,)/;

export type Scenario = {
  /** Runs after the launch, and is not measured. */
  arrange?(): Promise<unknown>;
  act(): Promise<unknown>;
};

/** Includes the reminder planning that follows `action`. */
async function recordWork(database, action: () => unknown) {
  const querySpy = jest.spyOn(database, 'queryRows');
  // React Native's Jest preset makes View and Text classes. Every component ends in them.
  const renderSpies = [View, Text].map(Component =>
    jest.spyOn(Component.prototype, 'render'),
  );

  await action();
  await advanceTimers(DEBOUNCE_MS);

  const results = await Promise.all(
    querySpy.mock.results.map(result => result.value),
  );
  const renderedViews = renderSpies.flatMap(spy => spy.mock.contexts);
  const renderedLabels = renderedViews.map(
    view => view.props.accessibilityLabel,
  );
  const work = {
    // Not the SQL text, because a search picks its statement by the number of matches.
    queryCount: querySpy.mock.calls.length,
    rowCount: results.flat().length,
    renderCount: renderedViews.length,
    /** The item or space of each row, tile and card that rendered. */
    renderedNames: [...new Set(renderedLabels)].flatMap(
      label => label?.match(LEADING_NAME_PATTERN) ?? [],
    ),
  };
  [querySpy, ...renderSpies].forEach(spy => spy.mockRestore());
  return work;
}

async function launchLargeDataset(itemCount: number) {
  const services = await createLargeDatasetServices(itemCount);
  const { files, databasePath } = services.fileStorage;
  const database = await openSqlJsDatabase({ bytes: files.get(databasePath) });
  services.openDatabase.mockResolvedValue(database);
  const launchWork = await recordWork(database, () => launchApp(services));
  return { database, launchWork };
}

export async function measureLaunchWork(itemCount: number) {
  const { launchWork } = await launchLargeDataset(itemCount);
  await flushUpdates(screen.unmount);
  return launchWork;
}

/** Returns the queries, rows and renders of `act` in a dataset of `itemCount` items. */
export async function measureWork(
  itemCount: number,
  { arrange, act }: Scenario,
) {
  const { database } = await launchLargeDataset(itemCount);
  await arrange?.();
  await advanceTimers(DEBOUNCE_MS);
  const work = await recordWork(database, act);
  await flushUpdates(screen.unmount);
  return work;
}
