import type { ScreenState } from '../screenState';
import { denyPermissions, fillField } from '../steps';

const CAPTURE_STEPS = [
  /^Closet,/,
  'Quick add',
  'Take photo',
  'Take photo',
  'Take photo',
  waitForImport,
];

async function waitForImport(app) {
  await app.getByRole('radio', /^Photo 3/).waitFor();
  await app
    .getByRole('progressbar', 'Preparing photos')
    .waitFor({ state: 'hidden' });
}

export const QUICK_ADD_STATES: ScreenState[] = [
  {
    name: 'quick-add-camera',
    scenario: 'demo',
    steps: [/^Closet,/, 'Quick add'],
    expectedText: 'Add to Closet',
  },
  {
    name: 'quick-add-camera-with-photos',
    scenario: 'demo',
    steps: CAPTURE_STEPS,
    expectedText: 'Add to Closet',
  },
  {
    name: 'quick-add-camera-denied',
    scenario: 'demo',
    steps: [denyPermissions, /^Closet,/, 'Quick add'],
    expectedText: 'Open Settings',
  },
  {
    name: 'quick-add-naming',
    scenario: 'demo',
    steps: [
      ...CAPTURE_STEPS,
      'Name photos',
      fillField('Name', 'Clay vase'),
      'Next',
    ],
    expectedText: '2 of 3',
  },
  {
    name: 'quick-add-unnamed-photos',
    scenario: 'demo',
    steps: [...CAPTURE_STEPS, (app, page) => page.reload(), /^Closet,/],
    expectedText: /photos need names/,
  },
  {
    name: 'quick-add-discard-alert',
    scenario: 'demo',
    steps: [...CAPTURE_STEPS, 'Cancel'],
    expectedText: /^Discard 3/,
  },
];
