import { screen, within } from '@testing-library/react-native';

import {
  buildItem,
  CLOSET,
  DESK,
  getTimestampDaysAgo,
  KITCHEN,
  NOW,
} from '@test/factories';
import { renderApp } from '@test/renderApp';
import {
  listCardNames,
  pressDecision,
  renderReview,
} from '@test/reviewActions';
import {
  buildDeferredItem,
  buildHeldLongItem,
  buildUnusedItem,
  buildUnusedItems,
} from '@test/reviewFactories';
import { failQueriesDuring } from '@test/testContext';
import {
  advanceTimers,
  fireAndFlush,
  flushUpdates,
  openSpaceEditor,
  openTab,
  pressButton,
  pressRadio,
} from '@test/userActions';

function getBadgeText() {
  const badges = within(screen.getByTestId('tab-Review')).queryAllByText(
    /^\d/,
    { includeHiddenElements: true },
  );
  return badges.map(badge => badge.props.children).join('');
}

describe('the queue', () => {
  it('lists each card under its section and count', async () => {
    await renderReview({
      items: [...buildUnusedItems(2), buildHeldLongItem()],
    });

    const texts = within(screen.getByTestId('review-list')).getAllByText(
      /^(Held long|Unused|Wool coat|Item \d|\d)$/,
    );

    expect(texts.map(text => text.props.children).join(', ')).toBe(
      'Held long, 1, Wool coat, Unused, 2, Item 1, Item 2',
    );
  });

  it('says why an item used today is still held long', async () => {
    await renderReview({ items: [buildUnusedItem({ lastUsedAt: NOW })] });

    expect(screen.getByText('Not checked in 200 days')).toBeOnTheScreen();
  });

  it('opens the item of a card', async () => {
    await renderReview({ items: [buildUnusedItem({ memo: 'Dry clean' })] });

    await pressButton(/^Wool coat, Closet/);

    expect(screen.getByText('Dry clean')).toBeOnTheScreen();
  });

  it('counts the items reviewed today as done', async () => {
    await renderReview({
      items: [
        ...buildUnusedItems(2),
        buildDeferredItem(),
        buildItem({ lastReviewedAt: NOW }),
      ],
    });

    await pressDecision('Keep', 'Item 1');

    expect(screen.getByText('2 done')).toBeOnTheScreen();
  });

  it('loads the next page at the end of the list', async () => {
    await renderReview({ items: buildUnusedItems(60) });

    await fireAndFlush(screen.getByTestId('review-list'), 'scroll', {
      nativeEvent: { contentOffset: { y: 3000 } },
    });

    expect(listCardNames()).toContain('Item 49');
  });

  it('recovers from a failed read with "Try again"', async () => {
    const { database } = await renderApp({ items: [buildUnusedItem()] });
    await failQueriesDuring(database, () => openTab('Review'));

    await pressButton('Try again');

    expect(listCardNames()).toEqual(['Wool coat']);
  });
});

describe('"Decided recently"', () => {
  it.each(['Keep', 'To organize'])(
    'holds an unused card after %s, collapsed',
    async label => {
      await renderReview({ items: [buildUnusedItem()] });

      await pressDecision(label);

      expect(
        screen.getByRole('button', { name: /^Decided recently, 1 item/ }),
      ).toBeCollapsed();
      expect(listCardNames()).toEqual([]);
    },
  );

  it('shows its cards when expanded', async () => {
    await renderReview({ items: [buildDeferredItem()] });

    await pressButton(/^Decided recently/);

    expect(listCardNames()).toEqual(['Wool coat']);
  });

  it('follows "All caught up." when nothing is due', async () => {
    await renderReview({ items: [buildDeferredItem()] });

    const texts = screen.getAllByText(
      /^(All caught up.|Unused|Decided recently)$/,
    );

    expect(texts.map(text => text.props.children)).toEqual([
      'All caught up.',
      'Unused',
      'Decided recently',
    ]);
  });
});

describe('the tab badge', () => {
  it.each([
    [
      'counts due items only',
      [buildHeldLongItem(), buildUnusedItem(), buildDeferredItem()],
      '2',
    ],
    ['is absent when nothing is due', [buildItem()], ''],
    ['stops at 99', buildUnusedItems(100), '99+'],
  ])('%s', async (_title, items, expectedText) => {
    await renderApp({ items });

    expect(getBadgeText()).toBe(expectedText);
  });

  it('decreases after a decision', async () => {
    await renderReview({ items: buildUnusedItems(2) });

    await pressDecision('Keep', 'Item 1');

    expect(getBadgeText()).toBe('1');
  });
});

describe('midnight', () => {
  const MIDNIGHT = '2026-06-16T00:00:00.000Z';
  const items = [buildItem({ createdAt: getTimestampDaysAgo(89) })];

  it('refreshes the queue and the badge with the app open', async () => {
    const { services } = await renderReview({ items });

    services.clock.setNow(MIDNIGHT);
    await advanceTimers(Date.parse(MIDNIGHT) - Date.parse(NOW));

    expect(listCardNames()).toEqual(['Wool coat']);
    expect(getBadgeText()).toBe('1');
  });

  it('refreshes the queue and the badge on return to the app', async () => {
    const { services } = await renderReview({ items });

    services.clock.setNow(MIDNIGHT);
    await flushUpdates(services.appLifecycle.emitForeground);

    expect(listCardNames()).toEqual(['Wool coat']);
    expect(getBadgeText()).toBe('1');
  });
});

describe('the space filter', () => {
  async function renderFilteredReview(spaceName: string) {
    await renderReview({
      spaces: [CLOSET, DESK, KITCHEN],
      items: [
        buildHeldLongItem(),
        buildUnusedItem({ name: 'Lamp', spaceId: DESK.id }),
      ],
    });
    await pressButton('Space: All spaces');
    await pressRadio(spaceName);
  }

  it('lists only the cards of its space', async () => {
    await renderFilteredReview('Desk');

    expect(listCardNames()).toEqual(['Lamp']);
  });

  it('is set by the spaceId route param', async () => {
    await renderApp({
      spaces: [CLOSET, DESK],
      items: [
        buildUnusedItem(),
        buildUnusedItem({ name: 'Lamp', spaceId: DESK.id }),
      ],
    });
    await pressButton(/^Desk/);

    await pressButton('1 to review');

    expect(listCardNames()).toEqual(['Lamp']);
  });

  it('counts the due items of other spaces when its own has none', async () => {
    await renderFilteredReview('Kitchen');

    expect(
      screen.getByText('2 items are waiting elsewhere.'),
    ).toBeOnTheScreen();
  });

  it('is cleared by "Show all spaces"', async () => {
    await renderFilteredReview('Kitchen');

    await pressButton('Show all spaces');

    expect(listCardNames()).toEqual(['Wool coat', 'Lamp']);
  });

  it('is cleared when its space is deleted', async () => {
    await renderFilteredReview('Kitchen');
    await openTab('Spaces');
    await openSpaceEditor('Kitchen');

    await pressButton('Delete space');
    await pressButton('Delete');
    await openTab('Review');

    expect(listCardNames()).toEqual(['Wool coat', 'Lamp']);
  });
});

describe('the empty queue', () => {
  it('says "All caught up." when no items exist', async () => {
    await renderReview();

    expect(screen.getByText('All caught up.')).toBeOnTheScreen();
  });

  it('opens the item editor when no items exist', async () => {
    await renderReview({ spaces: [CLOSET] });

    await pressButton('Add an item');

    expect(screen.getByLabelText('Memo')).toBeOnTheScreen();
  });

  it('states the decisions of today and the next due date', async () => {
    await renderReview({ items: [buildUnusedItem()] });

    await pressDecision('Used recently');

    expect(
      screen.getByText(
        'You made 1 decision today. The next item is due on September 13.',
      ),
    ).toBeOnTheScreen();
  });

  it('opens Items filtered to To organize', async () => {
    await renderReview({
      items: [buildItem(), buildItem({ name: 'Skis', status: 'to_organize' })],
    });

    await pressButton(/^1 item ready to let go/);

    expect(screen.getByText('Skis')).toBeOnTheScreen();
    expect(screen.queryByText('Wool coat')).not.toBeOnTheScreen();
  });

  it.each([
    ['with items', [buildItem()]],
    ['before the first item', []],
  ])('offers to turn on reminders %s', async (_variant, items) => {
    await renderReview({ items });

    expect(screen.getByText('Turn on reminders')).toBeOnTheScreen();
  });
});
