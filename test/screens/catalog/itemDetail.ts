import type { ScreenState } from '../screenState';
import { chooseBackup, pressControl } from '../steps';

const DETAIL_STEPS = [/^Closet,/, /^Wool coat/];

export const ITEM_DETAIL_STATES: ScreenState[] = [
  {
    name: 'item-detail',
    scenario: 'demo',
    steps: DETAIL_STEPS,
    expectedText: 'Status history',
  },
  {
    name: 'item-detail-no-photo',
    scenario: 'demo',
    steps: [/^Closet,/, /^Leather belt/],
    expectedText: 'Status history',
  },
  {
    name: 'item-detail-organized',
    scenario: 'demo',
    steps: [/^Desk,/, /^Inkjet printer/],
    expectedText: 'Status history',
  },
  {
    name: 'item-detail-menu',
    scenario: 'demo',
    steps: [...DETAIL_STEPS, 'More'],
    expectedText: 'Delete item',
  },
  {
    name: 'item-detail-status-sheet',
    scenario: 'demo',
    steps: [...DETAIL_STEPS, 'Change status'],
    expectedText: 'Keepsake',
  },
  {
    name: 'item-detail-disposal-sheet',
    scenario: 'demo',
    steps: [
      ...DETAIL_STEPS,
      'Change status',
      pressControl('radio', /^Organized/),
    ],
    expectedText: 'Thrown out',
  },
  {
    name: 'item-photo-viewer',
    scenario: 'demo',
    steps: [...DETAIL_STEPS, 'View photo'],
    expectedText: 'Close photo',
  },
  {
    name: 'item-detail-delete-alert',
    scenario: 'demo',
    steps: [...DETAIL_STEPS, 'More', 'Delete item'],
    expectedText: 'Delete “Wool coat”?',
  },
  {
    name: 'item-detail-missing-photo',
    scenario: 'default',
    steps: [chooseBackup(), 'Restore', 'Done', /^Kitchen,/, /^Teapot/],
    expectedText: 'Add a photo',
  },
];
