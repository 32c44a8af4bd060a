import type { ScreenState } from '../screenState';
import { fillField, pressControl } from '../steps';

export const SPACE_STATES: ScreenState[] = [
  {
    name: 'spaces-empty',
    scenario: 'default',
    steps: [],
    expectedText: 'Create your first space',
  },
  {
    name: 'spaces',
    scenario: 'demo',
    steps: [],
    expectedText: 'Closet',
  },
  {
    name: 'space-editor-duplicate-name',
    scenario: 'demo',
    steps: ['Add space', fillField('Name', 'closet'), 'Save'],
    expectedText: /already used/,
  },
  {
    name: 'space-editor-discard-alert',
    scenario: 'default',
    steps: ['Add space', fillField('Name', 'Shed'), 'Cancel'],
    expectedText: 'Discard your changes?',
  },
  {
    name: 'space-editor-delete-sheet',
    scenario: 'demo',
    steps: [/^Desk,/, 'More', 'Edit space', 'Delete space'],
    expectedText: 'Delete “Desk”?',
  },
  {
    name: 'space-detail',
    scenario: 'demo',
    steps: [/^Closet,/],
    expectedText: 'Wool coat',
  },
  {
    name: 'space-detail-empty',
    scenario: 'demo',
    steps: [/^Attic,/],
    expectedText: 'No items here yet.',
  },
  {
    name: 'space-detail-no-results',
    scenario: 'demo',
    steps: [/^Kitchen,/, pressControl('radio', /^Keepsake/)],
    expectedText: 'No keepsakes',
  },
  {
    name: 'space-detail-menu',
    scenario: 'demo',
    steps: [/^Closet,/, 'More'],
    expectedText: 'Edit space',
  },
  {
    name: 'space-detail-selection',
    scenario: 'demo',
    steps: [
      /^Closet,/,
      'More',
      'Select items',
      pressControl('checkbox', /^Wool coat/),
    ],
    expectedText: '1 selected',
  },
  {
    name: 'space-editor-delete-alert',
    scenario: 'demo',
    steps: [/^Attic,/, 'More', 'Edit space', 'Delete space'],
    expectedText: 'Delete “Attic”?',
  },
];
