import { setTimeZone } from '@test/setTimeZone';

import { planReminders } from './reminderPlan';

const NOON = new Date('2026-06-15T12:00:00Z');

it('plans one daily reminder when something is due and the count cannot grow', () => {
  const forecast = {
    firstDueDate: '2026-06-15',
    dueCounts: [3, 3],
    finalDueCount: 3,
  };

  expect(planReminders(forecast, '20:00', NOON)).toEqual([
    {
      type: 'daily',
      timeHHmm: '20:00',
      body: '3 items are waiting for a decision.',
    },
  ]);
});

it('keeps the plural wording for a count of 1', () => {
  const forecast = {
    firstDueDate: '2026-06-15',
    dueCounts: [1],
    finalDueCount: 1,
  };

  const [reminder] = planReminders(forecast, '20:00', NOON);

  expect(reminder.body).toBe('1 items are waiting for a decision.');
});

it('plans a dated reminder with the count of each day when more will fall due', () => {
  const forecast = {
    firstDueDate: '2026-06-15',
    dueCounts: [2, 1200],
    finalDueCount: 1200,
  };

  expect(planReminders(forecast, '20:00', NOON)).toEqual([
    {
      type: 'dated',
      triggerDate: new Date('2026-06-15T20:00:00Z'),
      body: '2 items are waiting for a decision.',
    },
    {
      type: 'dated',
      triggerDate: new Date('2026-06-16T20:00:00Z'),
      body: '1,200 items are waiting for a decision.',
    },
  ]);
});

it('plans dated reminders when the count grows only after the forecast ends', () => {
  const forecast = {
    firstDueDate: '2026-06-15',
    dueCounts: [2, 2],
    finalDueCount: 3,
  };

  expect(planReminders(forecast, '20:00', NOON)).toMatchObject([
    { type: 'dated' },
    { type: 'dated' },
  ]);
});

it('starts on the first due date when nothing is due yet', () => {
  const forecast = {
    firstDueDate: '2026-09-13',
    dueCounts: [1],
    finalDueCount: 1,
  };

  expect(planReminders(forecast, '20:00', NOON)).toMatchObject([
    { triggerDate: new Date('2026-09-13T20:00:00Z') },
  ]);
});

it('keeps the local time across a daylight saving transition', () => {
  setTimeZone('America/New_York');
  const forecast = {
    firstDueDate: '2026-10-31',
    dueCounts: [1, 1],
    finalDueCount: 1,
  };

  expect(planReminders(forecast, '08:00', NOON)).toMatchObject([
    { triggerDate: new Date('2026-10-31T08:00:00-04:00') },
    { triggerDate: new Date('2026-11-01T08:00:00-05:00') },
  ]);
});
