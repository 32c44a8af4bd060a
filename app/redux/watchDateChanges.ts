import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';

import { toCalendarDate } from '@app/domain/calendarDate';
import type { AppServices } from '@app/services/AppServices';
import type { Unsubscribe } from '@app/services/systemServices';

import { api } from './api';
import type { AppStore } from './store';
import { selectToday, setToday } from './todaySlice';

/** Refreshes date-dependent state at local midnight and on return to the foreground. */
export function watchDateChanges(
  store: AppStore,
  { clock, appLifecycle }: Pick<AppServices, 'clock' | 'appLifecycle'>,
): Unsubscribe {
  let midnightTimer: ReturnType<typeof setTimeout>;

  function refreshDate(): void {
    const now = clock.getNow();
    const today = toCalendarDate(now);
    if (today !== selectToday(store.getState())) {
      store.dispatch(setToday(today));
      store.dispatch(api.util.invalidateTags(['Today']));
    }
    const nextMidnight = startOfDay(addDays(now, 1));
    clearTimeout(midnightTimer);
    midnightTimer = setTimeout(
      refreshDate,
      nextMidnight.getTime() - now.getTime(),
    );
  }

  refreshDate();
  const unsubscribe = appLifecycle.onForeground(refreshDate);
  return () => {
    unsubscribe();
    clearTimeout(midnightTimer);
  };
}
