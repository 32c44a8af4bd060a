import { listCardNames, pressDecision } from '@test/reviewActions';
import { fillField, openTab, pressButton, pressRadio } from '@test/userActions';

import { measureLaunchWork, measureWork, type Scenario } from './measureWork';

const SCENARIOS: Record<string, Scenario> = {
  'the Items tab': { act: () => openTab('Items') },
  'the Review tab': { act: () => openTab('Review') },
  'the Stats tab': { act: () => openTab('Stats') },
  'the Settings tab': { act: () => openTab('Settings') },
  'a return to the Spaces tab': {
    arrange: () => openTab('Settings'),
    act: () => openTab('Spaces'),
  },
  'opening a space': { act: () => pressButton(/^Closet/) },
  'a search keystroke': {
    arrange: () => openTab('Items'),
    act: () => fillField('Search names and memos', '7'),
  },
  'a status filter': {
    arrange: () => openTab('Items'),
    act: () => pressRadio('Keepsake'),
  },
  'a save': {
    arrange: async () => {
      await openTab('Items');
      await pressButton('Add item');
      await fillField('Name', 'Umbrella');
    },
    act: () => pressButton('Save'),
  },
  'a review decision': {
    arrange: () => openTab('Review'),
    act: () => pressDecision('Keep', listCardNames()[0]),
  },
};

function expectEqualWork(largeWork, { queryCount, rowCount, renderCount }) {
  expect(renderCount).toBeGreaterThan(0);
  expect(largeWork).toMatchObject({ queryCount, rowCount, renderCount });
}

describe('queries, rows and renders at 1,000 and at 10,000 items', () => {
  it('are equal for the launch', async () => {
    const smallWork = await measureLaunchWork(1000);
    const largeWork = await measureLaunchWork(10_000);

    expectEqualWork(largeWork, smallWork);
  });

  it.each(Object.entries(SCENARIOS))(
    'are equal for %s',
    async (_name, scenario) => {
      const smallWork = await measureWork(1000, scenario);
      const largeWork = await measureWork(10_000, scenario);

      expectEqualWork(largeWork, smallWork);
    },
  );
});
