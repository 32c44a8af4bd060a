import { screen } from '@testing-library/react-native';

import { renderTab } from './renderApp';
import type { Seed } from './testContext';
import { advanceTimers, pressButton } from './userActions';

/** Longer than the lock that follows each decision. */
export const DECISION_TIMEOUT_MS = 450;

export function renderReview(seed?: Seed) {
  return renderTab('Review', seed);
}

/** Presses a card's button, then waits until the list accepts the next decision. */
export async function pressDecision(label: string, itemName = 'Wool coat') {
  await pressButton(`${label}: ${itemName}`);
  await advanceTimers(DECISION_TIMEOUT_MS);
}

/** Returns the item name of each rendered card. */
export function listCardNames() {
  return screen
    .queryAllByLabelText(/^Keep: /)
    .map(button => button.props.accessibilityLabel.replace('Keep: ', ''));
}
