import type { ScreenState } from '../screenState';
import { denyPermissions, fillField, openTab, pressControl } from '../steps';

const REMINDER_STEPS = [
  openTab('Settings'),
  pressControl('switch', 'Reminders'),
];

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
];
