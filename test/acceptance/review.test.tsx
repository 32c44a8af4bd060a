import { act, fireEvent, screen } from '@testing-library/react-native';

import { buildItem, getTimestampDaysAgo } from '@test/factories';
import {
  DECISION_TIMEOUT_MS,
  listCardNames,
  pressDecision,
  renderReview,
} from '@test/reviewActions';
import { buildUnusedItems } from '@test/reviewFactories';
import { countTaps, recordEvent } from '@test/tapCounter';

/** Like `pressDecision`, but in one `act`, which batches the intermediate renders. */
function keepItem(itemName: string) {
  recordEvent('press');
  return act(() => {
    fireEvent.press(screen.getByLabelText(`Keep: ${itemName}`));
    return jest.advanceTimersByTimeAsync(DECISION_TIMEOUT_MS);
  });
}

it('check 6: Used recently removes an unused item and shows the empty state', async () => {
  await renderReview({
    items: [buildItem({ createdAt: getTimestampDaysAgo(200) })],
  });
  expect(screen.getByRole('heading', { name: 'Unused' })).toBeOnTheScreen();

  await pressDecision('Used recently');

  expect(listCardNames()).toEqual([]);
  expect(screen.getByText('All caught up.')).toBeOnTheScreen();
});

it('empties a queue of 120 due items in 120 taps', async () => {
  const items = buildUnusedItems(120);
  await renderReview({ items });

  const tapCount = await countTaps(async () => {
    for (const { name } of items) {
      await keepItem(name);
    }
  });

  expect(tapCount).toBe(120);
  expect(screen.getByText('All caught up.')).toBeOnTheScreen();
});
