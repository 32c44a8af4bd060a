import { screen } from '@testing-library/react-native';

import { renderTab } from './renderApp';
import type { Seed } from './testContext';
import { longPressButton, pressCheckbox } from './userActions';

const ITEM_LABEL_PATTERN =
  /^(.+?), (Stored|To organize|Keepsake|Organized)(,|$)/;

export function renderItemsTab(seed: Seed = {}) {
  return renderTab('Items', seed);
}

/** FlashList recycles its cells, so their order in the tree is not the list order. */
function getCellIndex(element): number {
  return element.props.index ?? getCellIndex(element.parent);
}

/** Returns the names of the rendered rows or tiles, in list order. */
export function getListedNames() {
  return screen
    .queryAllByLabelText(ITEM_LABEL_PATTERN)
    .sort((left, right) => getCellIndex(left) - getCellIndex(right))
    .map(
      element => ITEM_LABEL_PATTERN.exec(element.props.accessibilityLabel)[1],
    );
}

/** Long-presses the first item, then presses the others. */
export async function selectItems(firstName: string, ...otherNames: string[]) {
  await longPressButton(new RegExp(`^${firstName},`));
  for (const name of otherNames) {
    await pressCheckbox(new RegExp(`^${name},`));
  }
}
