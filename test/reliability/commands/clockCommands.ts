import fc from 'fast-check';

import { setTimeZone } from '../../setTimeZone';
import { getUnusedSince } from '../model/itemRules';
import {
  addMilliseconds,
  countMillisecondsToNextDay,
  DAY_MS,
  getDayNumber,
  MINUTE_MS,
} from '../model/localCalendar';
import type { Model, ModelItem } from '../model/Model';
import { defineCommand, indexArbitrary, pickElement } from './defineCommand';

const MONTH_END_DATES = ['2026-03-31', '2026-12-31', '2028-02-29'];

/** From UTC−10 to UTC+14. Santiago skips midnight, and Lord Howe shifts by 30 minutes. */
const DAYLIGHT_SAVING_DATES = {
  'Pacific/Honolulu': [],
  'America/New_York': ['2026-03-08', '2026-11-01'],
  'America/Santiago': ['2026-04-05', '2026-09-06'],
  'Europe/Berlin': ['2026-03-29', '2026-10-25'],
  'Asia/Kathmandu': [],
  'Australia/Lord_Howe': ['2026-04-05', '2026-10-04'],
  'Pacific/Kiritimati': [],
};

export const TIME_ZONES = Object.keys(DAYLIGHT_SAVING_DATES);

export const boundaryArbitrary = fc.record({
  dateIndex: indexArbitrary,
  minuteOffset: fc.integer({ min: -24 * 60, max: 36 * 60 }),
});

/** Returns an instant near a month end, or near a daylight saving transition of `timeZone`. */
export function getBoundaryTimestamp(
  timeZone: string,
  { dateIndex, minuteOffset },
) {
  const dates = [...DAYLIGHT_SAVING_DATES[timeZone], ...MONTH_END_DATES];
  return addMilliseconds(
    pickElement(dates, dateIndex),
    minuteOffset * MINUTE_MS,
  );
}

function waitInForeground(model: Model, milliseconds: number) {
  model.now = addMilliseconds(model.now, milliseconds);
  jest.advanceTimersByTime(milliseconds);
}

/** No timer fires while the app is in the background. */
function returnToForeground(model: Model, app, now: string) {
  model.now = now;
  jest.setSystemTime(new Date(now));
  app.services.appLifecycle.emitForeground();
}

function countUnusedDaysAtReview(item: ModelItem, timeZone: string) {
  return (
    item.lastReviewedAt &&
    getDayNumber(item.lastReviewedAt, timeZone) -
      getDayNumber(getUnusedSince(item), timeZone)
  );
}

export const clockCommands = [
  defineCommand('waitMinutes', {
    weight: 3,
    inputs: { minuteCount: fc.integer({ min: 1, max: 24 * 60 }) },
    run: (model, _app, { minuteCount }) =>
      waitInForeground(model, minuteCount * MINUTE_MS),
  }),

  defineCommand('waitUntilMidnight', {
    weight: 5,
    inputs: { offsetMs: fc.constantFrom(0, -1) },
    run(model, _app, { offsetMs }) {
      const milliseconds = countMillisecondsToNextDay(
        model.now,
        model.timeZone,
      );
      waitInForeground(model, milliseconds + offsetMs);
    },
  }),

  defineCommand('returnAfterDays', {
    weight: 3,
    inputs: { dayCount: fc.constantFrom(1, 2, 30, 89, 90, 179, 180) },
    run: (model, app, { dayCount }) =>
      returnToForeground(
        model,
        app,
        addMilliseconds(model.now, dayCount * DAY_MS),
      ),
  }),

  // It moves the clock back as often as forward.
  defineCommand('setClock', {
    weight: 2,
    inputs: { boundary: boundaryArbitrary },
    run: (model, app, { boundary }) =>
      returnToForeground(
        model,
        app,
        getBoundaryTimestamp(model.timeZone, boundary),
      ),
  }),

  defineCommand('changeTimeZone', {
    inputs: { timeZone: fc.constantFrom(...TIME_ZONES) },
    // No rule says in which zone a past review is judged, so both zones must agree on it.
    canRun: (model, { timeZone }) =>
      model.items.every(
        item =>
          countUnusedDaysAtReview(item, timeZone) ===
          countUnusedDaysAtReview(item, model.timeZone),
      ),
    async run(model, app, { timeZone }) {
      model.timeZone = timeZone;
      setTimeZone(timeZone);
      // Hermes caches the time zone until the app restarts.
      await app.launchApp();
      model.undoItems = null;
    },
  }),

  defineCommand('restartApp', {
    weight: 2,
    async run(model, app) {
      await app.launchApp();
      model.undoItems = null;
    },
  }),
];
