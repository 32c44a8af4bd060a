import type { ScreenState } from '../screenState';
import { fillField, openTab, pressControl } from '../steps';

const EMPTY_FILTER_STEPS = [
  openTab('Review'),
  /^Space:/,
  pressControl('radio', 'Attic'),
];

export const REVIEW_STATES: ScreenState[] = [
  {
    name: 'review-no-items',
    scenario: 'default',
    steps: [openTab('Review')],
    expectedText: 'All caught up.',
  },
  {
    name: 'review',
    scenario: 'demo',
    steps: [openTab('Review')],
    expectedText: 'Held long',
  },
  {
    name: 'review-undo-toast',
    scenario: 'demo',
    steps: [openTab('Review'), 'To organize: Fountain pen'],
    expectedText: 'Undo',
  },
  {
    name: 'review-deferred',
    scenario: 'demo',
    steps: [
      openTab('Review'),
      /^Space:/,
      pressControl('radio', 'Bedroom'),
      /^Decided recently/,
    ],
    expectedText: 'Acoustic guitar',
  },
  {
    name: 'review-nothing-due-in-space',
    scenario: 'demo',
    steps: EMPTY_FILTER_STEPS,
    expectedText: 'Nothing due in Attic',
  },
  {
    name: 'review-space-sheet',
    scenario: 'demo',
    steps: [...EMPTY_FILTER_STEPS, /^Go through a whole space/],
    expectedText: 'Which space?',
  },
  {
    name: 'review-empty-queue',
    scenario: 'default',
    steps: [
      'Closet',
      openTab('Review'),
      'Add an item',
      fillField('Name', 'Wool coat'),
      pressControl('radio', 'To organize'),
      'Save',
    ],
    expectedText: 'All caught up.',
  },
  {
    name: 'space-review',
    scenario: 'demo',
    steps: [/^Garage,/, 'More', 'Go through this space'],
    expectedText: '0 done',
  },
  {
    name: 'space-review-summary',
    scenario: 'default',
    steps: [
      'Closet',
      /^Closet,/,
      'Add item',
      fillField('Name', 'Wool coat'),
      'Save',
      app => app.getByRole('button', /^Wool coat/).waitFor(),
      'More',
      'Go through this space',
      'To organize: Wool coat',
    ],
    expectedText: 'That’s everything.',
  },
];
