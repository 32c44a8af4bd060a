import { expect } from '@playwright/test';

import type { ScreenState } from '../screenState';
import { denyPermissions, fillField, openTab, pressControl } from '../steps';

const REMINDER_STEPS = [
  openTab('Settings'),
  pressControl('switch', 'Reminders'),
];

const REMINDER_TEXT = /waiting for a decision\.$/;

/** Retries, because reminders are scheduled after a debounce. */
function advanceDateUntilReminder(app) {
  return expect(async () => {
    await app.panel.getByRole('button', { name: '+1 day' }).click();
    expect(await app.getByText(REMINDER_TEXT).count()).toBe(1);
  }).toPass();
}

export const SETTINGS_STATES: ScreenState[] = [
  {
    name: 'settings',
    scenario: 'demo',
    steps: [openTab('Settings')],
    expectedText: 'Appearance',
  },
  {
    name: 'settings-reminder-time',
    scenario: 'default',
    steps: [...REMINDER_STEPS, /^Time of day/],
    expectedText: ':',
  },
  {
    name: 'settings-reminders-denied',
    scenario: 'default',
    steps: [denyPermissions, ...REMINDER_STEPS],
    expectedText: /^Notifications are off/,
  },
  {
    name: 'settings-day-count-invalid',
    scenario: 'default',
    steps: [
      openTab('Settings'),
      /^Review interval/,
      fillField('Number of days', '0'),
      'Save',
    ],
    expectedText: /^Enter a whole number/,
  },
  {
    name: 'settings-currency',
    scenario: 'default',
    steps: [openTab('Settings'), /^Currency/],
    expectedText: /^Only the symbol changes/,
  },
  {
    name: 'settings-currency-no-results',
    scenario: 'default',
    steps: [
      openTab('Settings'),
      /^Currency/,
      fillField('Search currencies', 'doubloon'),
    ],
    expectedText: 'No currency found',
  },
  {
    name: 'settings-privacy',
    scenario: 'default',
    steps: [openTab('Settings'), 'Privacy'],
    expectedText: /crash/i,
  },
  {
    name: 'settings-clear-organized-alert',
    scenario: 'demo',
    steps: [openTab('Settings'), /^Clear organized items/],
    expectedText: /^Delete \d+ organized/,
  },
  {
    name: 'reminder-notification',
    scenario: 'demo',
    steps: [...REMINDER_STEPS, advanceDateUntilReminder],
    expectedText: REMINDER_TEXT,
  },
];
