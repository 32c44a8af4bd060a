import pLimit from 'p-limit';

import { reviewApi } from '@app/redux/endpoints/review';
import type { AppStore } from '@app/redux/store';
import type { AppServices } from '@app/services/AppServices';
import type { Unsubscribe } from '@app/services/systemServices';

import { createReminderSync } from './createReminderSync';

export const DEBOUNCE_MS = 1000;
export const RETRY_DELAY_MS = 60_000;

type Services = Pick<
  AppServices,
  'appLifecycle' | 'crashReporter' | 'reminderScheduler'
>;

/** Syncs the scheduled reminders now, on foreground, and after items, settings or the date change. */
export function watchReminders(
  store: AppStore,
  { appLifecycle, crashReporter, reminderScheduler }: Services,
): Unsubscribe {
  const syncReminders = createReminderSync(store.dispatch, reminderScheduler);
  const syncQueue = pLimit(1);
  let syncTimer: ReturnType<typeof setTimeout> | undefined;
  let isInBackground = false;

  function enqueueSync(): void {
    clearTimeout(syncTimer);
    syncTimer = undefined;
    if (syncQueue.pendingCount === 0) {
      syncQueue(syncReminders).catch(error => {
        crashReporter.captureException(error);
        syncTimer ??= setTimeout(enqueueSync, RETRY_DELAY_MS);
      });
    }
  }

  function handleDataChange(): void {
    if (isInBackground) {
      enqueueSync();
    } else {
      clearTimeout(syncTimer);
      syncTimer = setTimeout(enqueueSync, DEBOUNCE_MS);
    }
  }

  // The due count provides the tags that the plan depends on, so its refetch signals each change.
  const { countDueItems } = reviewApi.endpoints;
  const unsubscribers = [
    store.dispatch(countDueItems.initiate()).unsubscribe,
    store.startListening({
      matcher: countDueItems.matchPending,
      effect: handleDataChange,
    }),
    appLifecycle.onForeground(() => {
      isInBackground = false;
      enqueueSync();
    }),
    appLifecycle.onBackground(() => {
      isInBackground = true;
      if (syncTimer !== undefined) {
        enqueueSync();
      }
    }),
  ];
  enqueueSync();

  return () => {
    unsubscribers.forEach(unsubscribe => unsubscribe());
    clearTimeout(syncTimer);
    syncQueue.clearQueue();
  };
}
