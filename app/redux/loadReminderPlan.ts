import type { ThunkAction, UnknownAction } from '@reduxjs/toolkit';

import type { DataContext } from '@app/db/DataContext';
import { findDueForecast } from '@app/db/repositories/dueForecastRepository';
import { getDueCriteria } from '@app/db/repositories/dueRepository';
import { getSettings } from '@app/db/repositories/settingsRepository';
import { parseCalendarDate } from '@app/domain/calendarDate';
import { type PlannedReminder, planReminders } from '@app/domain/reminderPlan';
import { getNextReminderDate } from '@app/domain/reminderTime';

import type { RootState } from './store';

/**
 * Resolves to the reminders to schedule, or to null while reminders are off. It is not
 * an endpoint, because a pending query would delay every other query's refetch.
 */
export function loadReminderPlan(): ThunkAction<
  Promise<PlannedReminder[] | null>,
  RootState,
  DataContext,
  UnknownAction
> {
  return async (_dispatch, _getState, { database, clock }) => {
    const { remindersEnabled, reminderTime } = await getSettings(database);
    if (!remindersEnabled) {
      return null;
    }
    const now = clock.getNow();
    const startDate = parseCalendarDate(getNextReminderDate(reminderTime, now));
    const criteria = await getDueCriteria(database, startDate);
    const forecast = await findDueForecast(database, criteria);
    return forecast ? planReminders(forecast, reminderTime, now) : [];
  };
}
