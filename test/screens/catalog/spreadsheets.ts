import type { ScreenState } from '../screenState';
import { chooseFiles, openTab } from '../steps';

function createImportSteps(fileName: string) {
  return [
    openTab('Settings'),
    /^Backup & Restore/,
    chooseFiles(
      /^Import a spreadsheet/,
      `test/fixtures/spreadsheets/${fileName}`,
    ),
  ];
}

export const SPREADSHEET_STATES: ScreenState[] = [
  {
    name: 'import-date-question',
    scenario: 'default',
    steps: createImportSteps('ambiguous-dates.csv'),
    expectedText: 'April 3, 2021',
  },
  {
    name: 'import-warnings',
    scenario: 'default',
    steps: createImportSteps('problem-rows.csv'),
    expectedText: /need a look/,
  },
  {
    name: 'import-no-space-column',
    scenario: 'demo',
    steps: createImportSteps('no-space-column.tsv'),
    expectedText: 'Match another column',
  },
  {
    name: 'import-field-choice',
    scenario: 'default',
    steps: [
      ...createImportSteps('no-space-column.tsv'),
      'Match another column',
    ],
    expectedText: 'Box or shelf',
  },
  {
    name: 'import-column-sheet',
    scenario: 'default',
    steps: [...createImportSteps('no-space-column.tsv'), /^Memo,/],
    expectedText: 'Acme',
  },
  {
    name: 'import-file-error',
    scenario: 'default',
    steps: createImportSteps('windows-1252.csv'),
    expectedText: /CSV UTF-8/,
  },
];
