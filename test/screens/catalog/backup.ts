import type { ScreenState } from '../screenState';
import { chooseBackup, chooseFiles, openTab } from '../steps';

const BACKUP_STEPS = [openTab('Settings'), /^Backup & Restore/];

/** No later write to the browser's storage completes, so the restore stays in progress. */
async function suspendWrites(app, page) {
  await app.getByText('Restore this backup?').waitFor();
  await page.evaluate(() => {
    Object.defineProperty(IDBTransaction.prototype, 'oncomplete', { set() {} });
  });
}

export const BACKUP_STATES: ScreenState[] = [
  {
    name: 'backup',
    scenario: 'demo',
    steps: BACKUP_STEPS,
    expectedText: 'Back up now',
  },
  {
    name: 'backup-no-items',
    scenario: 'default',
    steps: BACKUP_STEPS,
    expectedText: 'Back up now',
  },
  {
    name: 'backup-saved',
    scenario: 'demo',
    steps: [...BACKUP_STEPS, 'Back up now'],
    expectedText: 'Last backup today',
  },
  {
    name: 'restore-preview-sheet',
    scenario: 'demo',
    steps: [...BACKUP_STEPS, chooseBackup()],
    expectedText: 'Restore this backup?',
  },
  {
    name: 'restore-progress-dialog',
    scenario: 'default',
    steps: [chooseBackup(), suspendWrites, 'Restore'],
    expectedText: 'Restoring your backup…',
  },
  {
    name: 'restore-success-sheet',
    scenario: 'default',
    steps: [chooseBackup(), 'Restore'],
    expectedText: 'Backup restored',
  },
  {
    name: 'restore-error-sheet',
    scenario: 'default',
    steps: [chooseFiles('Restore a backup', 'package.json')],
    expectedText: 'We can’t open this file',
  },
];
