import { buildDatasetInserts } from '@app/db/repositories/datasetRepository';
import { getSettings } from '@app/db/repositories/settingsRepository';
import { ALL_TAGS, api } from '@app/redux/api';
import { itemUpdatesApi } from '@app/redux/endpoints/itemUpdates';
import { settingsApi } from '@app/redux/endpoints/settings';
import { selectIsReminderPermissionDenied } from '@app/redux/reminderPermissionSlice';
import { createStore } from '@app/redux/store';
import { selectUndoRecord } from '@app/redux/undoSlice';
import { watchDateChanges } from '@app/redux/watchDateChanges';
import { buildItem, getTimestampDaysAgo } from '@test/factories';
import { createFakeAppLifecycle } from '@test/fakes/fakeAppLifecycle';
import { createFakeReminderScheduler } from '@test/fakes/fakeReminderScheduler';
import { openTestContext } from '@test/testContext';

import { DEBOUNCE_MS, RETRY_DELAY_MS, watchReminders } from './watchReminders';

const HOUR_MS = 3_600_000;
const DUE_ITEM = buildItem({ createdAt: getTimestampDaysAgo(100) });
const ITEM_DUE_TOMORROW = buildItem({ createdAt: getTimestampDaysAgo(89) });
const DAILY_CALL = {
  timeHHmm: '20:00',
  body: '1 items are waiting for a decision.',
};

function advanceTimers(milliseconds = 0) {
  return jest.advanceTimersByTimeAsync(milliseconds);
}

async function startWatching(items = [DUE_ITEM]) {
  const context = await openTestContext({
    items,
    settings: { remindersEnabled: true },
  });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const store = createStore(context);
  const services = {
    ...context,
    appLifecycle: createFakeAppLifecycle(),
    reminderScheduler: createFakeReminderScheduler(),
  };
  watchDateChanges(store, services);
  const stopWatching = watchReminders(store, services);
  await advanceTimers();
  return { ...services, store, stopWatching };
}

async function updateSettings(store, patch) {
  await store.dispatch(settingsApi.endpoints.updateSettings.initiate(patch));
  await advanceTimers();
}

afterEach(() => jest.useRealTimers());

describe('the schedule', () => {
  it('is one daily reminder at launch when the due count cannot grow', async () => {
    const { reminderScheduler } = await startWatching();

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });

  it('is one dated reminder a day for 60 days when more will fall due', async () => {
    const { reminderScheduler } = await startWatching([
      DUE_ITEM,
      ITEM_DUE_TOMORROW,
    ]);

    expect(
      reminderScheduler.scheduledCalls.map(call => call.triggerDate),
    ).toEqual(
      Array.from(
        { length: 60 },
        (_, dayOffset) => new Date(2026, 5, 15 + dayOffset, 20),
      ),
    );
  });

  it('counts the items that are due when each reminder fires', async () => {
    const { reminderScheduler } = await startWatching([
      DUE_ITEM,
      ITEM_DUE_TOMORROW,
    ]);

    expect(reminderScheduler.scheduledCalls.slice(0, 2)).toMatchObject([
      { body: '1 items are waiting for a decision.' },
      { body: '2 items are waiting for a decision.' },
    ]);
  });

  it('is empty when no item can fall due', async () => {
    const { reminderScheduler } = await startWatching([
      buildItem({ status: 'keepsake' }),
    ]);

    expect(reminderScheduler.scheduledCalls).toEqual([]);
  });

  it('is cancelled when reminders are turned off', async () => {
    const { store, reminderScheduler } = await startWatching();

    await updateSettings(store, { remindersEnabled: false });
    await advanceTimers(DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([]);
  });

  it('is not suppressed by a lastNotifiedAt of today', async () => {
    const { store, clock, reminderScheduler } = await startWatching();

    await updateSettings(store, {
      lastNotifiedAt: clock.getNow().toISOString(),
    });
    await advanceTimers(DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });
});

describe('a sync', () => {
  it('runs on foreground', async () => {
    const { appLifecycle, clock, reminderScheduler } = await startWatching([
      ITEM_DUE_TOMORROW,
    ]);

    clock.setNow('2026-06-15T21:00:00Z');
    appLifecycle.emitForeground();
    await advanceTimers();

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });

  it('runs at midnight', async () => {
    const { clock, reminderScheduler } = await startWatching([
      ITEM_DUE_TOMORROW,
    ]);

    clock.setNow('2026-06-16T00:00:00Z');
    await advanceTimers(12 * HOUR_MS + DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });

  it('runs after tags are invalidated, as by a restore', async () => {
    const { store, database, reminderScheduler } = await startWatching([
      buildItem({ status: 'keepsake' }),
    ]);
    await database.executeBatch(
      buildDatasetInserts({
        spaces: [],
        items: [DUE_ITEM],
        statusChanges: [],
        monthlyDisposalCounts: [],
      }),
    );

    store.dispatch(api.util.invalidateTags([...ALL_TAGS]));
    await advanceTimers(DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });

  it('runs once for changes in quick succession', async () => {
    const { store, reminderScheduler } = await startWatching();
    const scheduleDaily = jest.spyOn(reminderScheduler, 'scheduleDaily');

    await updateSettings(store, { reminderTime: '07:00' });
    await advanceTimers(DEBOUNCE_MS - 1);
    await updateSettings(store, { reminderTime: '08:00' });
    await advanceTimers(DEBOUNCE_MS);

    expect(scheduleDaily.mock.calls).toEqual([['08:00', DAILY_CALL.body]]);
  });

  it('skips the debounce when the app leaves the foreground', async () => {
    const { store, appLifecycle, reminderScheduler } = await startWatching();
    await updateSettings(store, { reminderTime: '07:00' });

    appLifecycle.emitBackground();
    await advanceTimers();

    expect(reminderScheduler.scheduledCalls).toMatchObject([
      { timeHHmm: '07:00' },
    ]);
  });

  it('skips the debounce for a write that commits in the background', async () => {
    const { store, appLifecycle, reminderScheduler } = await startWatching();
    appLifecycle.emitBackground();

    await updateSettings(store, { reminderTime: '07:00' });

    expect(reminderScheduler.scheduledCalls).toMatchObject([
      { timeHHmm: '07:00' },
    ]);
  });

  it('does not apply an unchanged plan again', async () => {
    const { store, reminderScheduler } = await startWatching();
    const cancelAll = jest.spyOn(reminderScheduler, 'cancelAll');

    await updateSettings(store, { theme: 'dark' });
    await advanceTimers(DEBOUNCE_MS);

    expect(cancelAll).not.toHaveBeenCalled();
  });

  it('waits for a slower sync that is still running', async () => {
    const { store, reminderScheduler } = await startWatching();
    const { scheduleDaily } = reminderScheduler;
    jest
      .spyOn(reminderScheduler, 'scheduleDaily')
      .mockImplementationOnce(async (timeHHmm, body) => {
        await new Promise(resolve => setTimeout(resolve, 5 * DEBOUNCE_MS));
        await scheduleDaily(timeHHmm, body);
      });
    await updateSettings(store, { reminderTime: '07:00' });
    await advanceTimers(DEBOUNCE_MS);

    await updateSettings(store, { reminderTime: '08:00' });
    await advanceTimers(5 * DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toMatchObject([
      { timeHHmm: '08:00' },
    ]);
  });

  it('does not run after the watcher is stopped', async () => {
    const { store, reminderScheduler, stopWatching } = await startWatching();
    await updateSettings(store, { reminderTime: '07:00' });

    stopWatching();
    await advanceTimers(DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });
});

describe('a failed sync', () => {
  const error = new Error('scheduleDaily failed');

  async function failSync() {
    const watcher = await startWatching();
    jest
      .spyOn(watcher.reminderScheduler, 'scheduleDaily')
      .mockRejectedValueOnce(error);
    await updateSettings(watcher.store, { reminderTime: '07:00' });
    await advanceTimers(DEBOUNCE_MS);
    return watcher;
  }

  it('is reported', async () => {
    const { crashReporter } = await failSync();

    expect(crashReporter.captureException).toHaveBeenCalledWith(error);
  });

  it('is retried after a delay', async () => {
    const { reminderScheduler } = await failSync();

    await advanceTimers(RETRY_DELAY_MS);

    expect(reminderScheduler.scheduledCalls).toMatchObject([
      { timeHHmm: '07:00' },
    ]);
  });

  it('does not leave the plan that it cancelled marked as applied', async () => {
    const { store, reminderScheduler } = await failSync();

    await updateSettings(store, { reminderTime: '20:00' });
    await advanceTimers(DEBOUNCE_MS);

    expect(reminderScheduler.scheduledCalls).toEqual([DAILY_CALL]);
  });
});

describe('a lost permission', () => {
  async function setPermission(
    { appLifecycle, reminderScheduler },
    permissionStatus,
  ) {
    reminderScheduler.permissionStatus = permissionStatus;
    appLifecycle.emitForeground();
    await advanceTimers();
  }

  it.each(['denied', 'undetermined'])(
    'turns reminders off when it is %s',
    async permissionStatus => {
      const watcher = await startWatching();

      await setPermission(watcher, permissionStatus);

      expect(await getSettings(watcher.database)).toMatchObject({
        remindersEnabled: false,
      });
      expect(watcher.reminderScheduler.scheduledCalls).toEqual([]);
    },
  );

  it('is not flagged as denied while it can still be requested', async () => {
    const watcher = await startWatching();

    await setPermission(watcher, 'undetermined');

    expect(selectIsReminderPermissionDenied(watcher.store.getState())).toBe(
      false,
    );
  });

  it('keeps the undo record', async () => {
    const watcher = await startWatching();
    await watcher.store.dispatch(
      itemUpdatesApi.endpoints.markItemsReviewed.initiate([DUE_ITEM.id]),
    );

    await setPermission(watcher, 'denied');

    expect(selectUndoRecord(watcher.store.getState())).not.toBeNull();
  });
});
