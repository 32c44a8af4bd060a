import { screen } from '@testing-library/react-native';

import type { Item } from '@app/domain/item';
import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  NOW,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  listCardNames,
  pressDecision,
  renderReview,
} from '@test/reviewActions';
import { failNextCommit } from '@test/testContext';
import { pressButton } from '@test/userActions';

function startSpaceReview() {
  return pressButton(/^Go through a whole space/);
}

async function renderSpaceReview(items: Item[]) {
  const app = await renderReview({ items });
  await startSpaceReview();
  return app;
}

it('lists the stored and to_organize items, though none is due', async () => {
  await renderSpaceReview([
    buildItem(),
    buildItem({ name: 'Skis', status: 'to_organize' }),
    buildItem({ name: 'Scarf', status: 'keepsake' }),
  ]);

  expect(listCardNames().sort()).toEqual(['Skis', 'Wool coat']);
});

it('lists the items of the chosen space when several have items', async () => {
  await renderReview({
    spaces: [CLOSET, DESK],
    items: [buildItem(), buildItem({ name: 'Pen', spaceId: DESK.id })],
  });
  await startSpaceReview();

  await pressButton(/^Desk/);

  expect(listCardNames()).toEqual(['Pen']);
});

it('advances the progress with a decision', async () => {
  await renderSpaceReview([buildItem(), buildItem({ name: 'Skis' })]);

  await pressDecision('Keep');

  expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
});

it.each([
  ['equals the current time', NOW],
  ['is in the future', getTimestampDaysAgo(-5)],
])(
  'removes a kept card whose lastReviewedAt %s',
  async (_description, lastReviewedAt) => {
    await renderSpaceReview([
      buildItem({ lastReviewedAt }),
      buildItem({ name: 'Skis', lastReviewedAt }),
    ]);

    await pressDecision('Keep');

    expect(listCardNames()).toEqual(['Skis']);
  },
);

it('ends in a count of each decision', async () => {
  await renderSpaceReview(
    ['Hat', 'Scarf', 'Skis'].map(name => buildItem({ name })),
  );

  await pressDecision('Keep', 'Hat');
  await pressDecision('Keepsake', 'Scarf');
  await pressDecision('Keep', 'Skis');

  const texts = screen.getAllByText(/^(Kept|Keepsake|\d items?)$/);
  expect(texts.map(text => text.props.children)).toEqual([
    'Kept',
    '2 items',
    'Keepsake',
    '1 item',
  ]);
});

it('returns from the summary to the last card on Undo', async () => {
  await renderSpaceReview([buildItem()]);
  await pressDecision('Keepsake');

  await pressButton('Undo');

  expect(listCardNames()).toEqual(['Wool coat']);
  expect(screen.getByText('0 done')).toBeOnTheScreen();
});

it('undoes a decision that changed no field', async () => {
  await renderSpaceReview([buildItem({ lastReviewedAt: NOW })]);
  await pressDecision('Keep');

  await pressButton('Undo');

  expect(listCardNames()).toEqual(['Wool coat']);
});

it('keeps the card of a failed decision', async () => {
  const { database } = await renderSpaceReview([buildItem()]);
  failNextCommit(database);

  await pressDecision('Keep');

  expect(listCardNames()).toEqual(['Wool coat']);
});

it('starts again with every item after Done', async () => {
  await renderSpaceReview([buildItem()]);
  await pressDecision('Keep');
  await pressButton('Done');

  await startSpaceReview();

  expect(listCardNames()).toEqual(['Wool coat']);
});

it('opens the to_organize items from the summary', async () => {
  await renderSpaceReview([buildItem()]);
  await pressDecision('To organize');

  await pressButton(/^1 item ready to let go/);

  expect(screen.getByRole('radio', { name: /^To organize/ })).toBeChecked();
});

it('explains a space with no stored or to_organize item', async () => {
  await renderApp({ items: [buildItem({ status: 'keepsake' })] });
  await pressButton(/^Closet/);
  await pressButton('More');

  await pressButton('Go through this space');

  expect(screen.getByText('Nothing to go through')).toBeOnTheScreen();
});
