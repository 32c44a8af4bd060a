import type { ScreenState } from '../screenState';
import { openTab, pressControl, scrollToText } from '../steps';

export const STATS_STATES: ScreenState[] = [
  {
    name: 'stats-empty',
    scenario: 'default',
    steps: [openTab('Stats')],
    expectedText: 'Nothing to count yet',
  },
  {
    name: 'stats',
    scenario: 'demo',
    steps: [openTab('Stats')],
    expectedText: 'By space',
  },
  {
    name: 'stats-disposals',
    scenario: 'demo',
    steps: [openTab('Stats'), scrollToText('Donated')],
    expectedText: 'Donated',
  },
  {
    name: 'stats-indigo-accent',
    scenario: 'demo',
    steps: [
      openTab('Settings'),
      pressControl('radio', 'Indigo'),
      openTab('Stats'),
    ],
    expectedText: 'By space',
  },
];
