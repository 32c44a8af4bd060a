import type { ScreenState } from '../screenState';
import { openTab } from '../steps';

function enableStorageErrors(app) {
  return app.panel.getByLabel('Storage errors').check();
}

/** Makes the next new photo throw while it renders, and silences React's report of that. */
function breakPhotoRendering(_app, page) {
  return page.evaluate(() => {
    console.error = () => undefined;
    URL.createObjectURL = () => {
      throw new Error('Injected render failure');
    };
  });
}

// Waits for startup, on a screen that loads no photo.
const OPEN_SETTINGS = openTab('Settings');

export const ERROR_STATES: ScreenState[] = [
  ...['Items', 'Review', 'Stats'].map(tabLabel => ({
    name: `${tabLabel.toLowerCase()}-load-error`,
    scenario: 'demo',
    steps: [OPEN_SETTINGS, enableStorageErrors, openTab(tabLabel)],
    expectedText: 'Try again',
  })),
  {
    name: 'item-editor-save-error',
    scenario: 'demo',
    steps: [
      /^Closet,/,
      /^Wool coat/,
      'Edit',
      'More details',
      enableStorageErrors,
      'Save',
    ],
    expectedText: /^We couldn’t save that/,
  },
  {
    name: 'error-boundary',
    scenario: 'demo',
    steps: [OPEN_SETTINGS, breakPhotoRendering, openTab('Review')],
    expectedText: 'Something went wrong',
  },
];
