import type { ScreenState } from '../screenState';

async function reloadWithoutBundle(app, page) {
  await page.route(/\.(js|bundle)\b/, route => route.fulfill({ body: '' }));
  await app.openScenario();
}

export const STARTUP_STATES: ScreenState[] = [
  {
    name: 'startup-launch',
    scenario: 'default',
    steps: [reloadWithoutBundle],
    expectedText: 'Tuckaway',
  },
  {
    name: 'startup-database-error',
    scenario: 'corrupt',
    steps: [],
    expectedText: 'We couldn’t open your items',
  },
];
