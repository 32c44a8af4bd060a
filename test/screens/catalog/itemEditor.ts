import type { ScreenState } from '../screenState';
import { denyPermissions, fillField, openTab } from '../steps';

const EDIT_STEPS = [/^Closet,/, /^Wool coat/, 'Edit'];

export const ITEM_EDITOR_STATES: ScreenState[] = [
  {
    name: 'item-editor-new',
    scenario: 'demo',
    steps: [/^Closet,/, 'Add item'],
    expectedText: 'New Item',
  },
  {
    name: 'item-editor-no-space',
    scenario: 'default',
    steps: [openTab('Items'), 'Add item'],
    expectedText: 'Create a space',
  },
  {
    name: 'item-editor-existing',
    scenario: 'demo',
    steps: EDIT_STEPS,
    expectedText: 'Edit Item',
  },
  {
    name: 'item-editor-details',
    scenario: 'demo',
    steps: [...EDIT_STEPS, fillField('Quantity', 'many'), 'Save'],
    expectedText: /^Enter a whole number/,
  },
  {
    name: 'item-editor-space-picker',
    scenario: 'demo',
    steps: [/^Closet,/, 'Add item', /^Space,/],
    expectedText: 'New space',
  },
  {
    name: 'item-editor-date-picker',
    scenario: 'demo',
    steps: [/^Closet,/, 'Add item', /^Purchase date/],
    expectedText: 'Sun',
  },
  {
    name: 'item-editor-camera-denied',
    scenario: 'demo',
    steps: [denyPermissions, /^Closet,/, 'Add item', 'Take photo'],
    expectedText: /camera/i,
  },
];
