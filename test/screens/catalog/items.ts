import type { ScreenState } from '../screenState';
import { fillField, openTab, pressControl } from '../steps';

const SELECTION_STEPS = [
  openTab('Items'),
  'More',
  'Select items',
  pressControl('checkbox', /^Wool coat/),
];

export const ITEM_LIST_STATES: ScreenState[] = [
  {
    name: 'items-empty',
    scenario: 'default',
    steps: [openTab('Items')],
    expectedText: 'No items yet',
  },
  {
    name: 'items',
    scenario: 'demo',
    steps: [openTab('Items')],
    expectedText: 'Wool coat',
  },
  {
    name: 'items-no-results',
    scenario: 'demo',
    steps: [openTab('Items'), fillField(/^Search/, 'piano')],
    expectedText: 'Nothing matches',
  },
  {
    name: 'items-space-sheet',
    scenario: 'demo',
    steps: [openTab('Items'), /^Space:/],
    expectedText: 'Show items from',
  },
  {
    name: 'items-sort-menu',
    scenario: 'demo',
    steps: [openTab('Items'), /^Sort:/],
    expectedText: 'Sort by',
  },
  {
    name: 'items-grouped',
    scenario: 'demo',
    steps: [openTab('Items'), 'More', 'Group by status'],
    expectedText: 'Wool coat',
  },
  {
    name: 'items-selection',
    scenario: 'demo',
    steps: SELECTION_STEPS,
    expectedText: '1 selected',
  },
  {
    name: 'items-move-space-sheet',
    scenario: 'demo',
    steps: [...SELECTION_STEPS, 'Move'],
    expectedText: 'To which space?',
  },
  {
    name: 'items-move-container-sheet',
    scenario: 'demo',
    steps: [...SELECTION_STEPS, 'Move', 'Garage'],
    expectedText: 'Where in Garage?',
  },
  {
    name: 'items-share-dialog',
    scenario: 'demo',
    steps: [...SELECTION_STEPS, 'Share'],
    expectedText: 'Copy',
  },
  {
    name: 'items-delete-alert',
    scenario: 'demo',
    steps: [...SELECTION_STEPS, 'Delete'],
    expectedText: 'Delete 1 item?',
  },
  {
    name: 'items-menu',
    scenario: 'demo',
    steps: [openTab('Items'), 'More'],
    expectedText: 'Select items',
  },
];
