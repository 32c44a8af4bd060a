import { fireEvent, screen } from '@testing-library/react-native';

import { findItem } from '@app/db/repositories/itemRepository';
import { listStatusChanges } from '@app/db/repositories/statusChangeRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { NOW } from '@test/factories';
import {
  DECISION_TIMEOUT_MS,
  listCardNames,
  pressDecision,
  renderReview,
} from '@test/reviewActions';
import {
  buildHeldLongItem,
  buildUnusedItem,
  buildUnusedItems,
} from '@test/reviewFactories';
import { failNextCommit } from '@test/testContext';
import {
  advanceTimers,
  openTab,
  pressButton,
  pressRadio,
} from '@test/userActions';

it.each([
  ['Keep', { status: 'stored', lastUsedAt: null }],
  ['To organize', { status: 'to_organize', lastUsedAt: null }],
  ['Keepsake', { status: 'keepsake', lastUsedAt: null }],
  ['Used recently', { status: 'stored', lastUsedAt: NOW }],
])(
  '%s marks a stored item reviewed, with %j',
  async (label, expectedFields) => {
    const item = buildUnusedItem();
    const { database } = await renderReview({ items: [item] });

    await pressDecision(label);

    expect(await findItem(database, item.id)).toMatchObject({
      ...expectedFields,
      lastReviewedAt: NOW,
    });
  },
);

it('records a status change in the history', async () => {
  const item = buildHeldLongItem();
  const { database } = await renderReview({ items: [item] });

  await pressDecision('Keepsake');

  expect(await listStatusChanges(database, item.id)).toMatchObject([
    { fromStatus: 'stored', toStatus: 'keepsake' },
  ]);
});

it('offers no "Mark organized" on a stored card', async () => {
  await renderReview({ items: [buildUnusedItem()] });

  expect(screen.queryByText('Mark organized')).not.toBeOnTheScreen();
});

describe('a to_organize card', () => {
  const item = buildUnusedItem({ status: 'to_organize' });

  it.each(['Keep', 'To organize'])(
    '%s marks it reviewed and leaves its status',
    async label => {
      const { database } = await renderReview({ items: [item] });

      await pressDecision(label);

      expect(await findItem(database, item.id)).toMatchObject({
        status: 'to_organize',
        lastReviewedAt: NOW,
      });
      expect(screen.getByRole('alert')).toHaveTextContent(
        '“Wool coat” stays To organize',
      );
    },
  );

  it('gets no history from an unchanged status', async () => {
    const { database } = await renderReview({ items: [item] });

    await pressDecision('To organize');

    expect(await listStatusChanges(database, item.id)).toEqual([]);
  });

  it('can be marked organized, with a disposal method', async () => {
    const { database } = await renderReview({ items: [item] });

    await pressDecision('Mark organized');
    await pressButton('Donated');

    expect(await findItem(database, item.id)).toMatchObject({
      status: 'organized',
      disposalMethod: 'donated',
    });
  });
});

describe('Undo', () => {
  it('restores the fields and the history', async () => {
    const item = buildUnusedItem();
    const { database } = await renderReview({ items: [item] });
    await pressDecision('Keepsake');

    await pressButton('Undo');

    expect(await findItem(database, item.id)).toEqual(item);
    expect(await listStatusChanges(database, item.id)).toEqual([]);
  });

  it('restores only the card of the latest decision', async () => {
    await renderReview({ items: buildUnusedItems(2) });
    await pressDecision('Keep', 'Item 1');
    await pressDecision('Keep', 'Item 2');

    await pressButton('Undo');

    expect(listCardNames()).toEqual(['Item 2']);
  });

  it('is dropped by a later write', async () => {
    await renderReview({ items: [buildUnusedItem()] });
    await pressDecision('Keep');
    await openTab('Settings');
    const undoButton = screen.getByRole('button', { name: 'Undo' });

    await pressRadio('Dark');

    expect(undoButton).not.toBeOnTheScreen();
  });
});

describe('a double tap', () => {
  it('decides its card once', async () => {
    const { database } = await renderReview({ items: [buildUnusedItem()] });
    const executeBatch = jest.spyOn(database, 'executeBatch');

    fireEvent.press(screen.getByLabelText('Keep: Wool coat'));
    await pressDecision('Keep');

    expect(executeBatch).toHaveBeenCalledTimes(1);
  });

  it('does not decide the card that replaces it', async () => {
    await renderReview({ items: buildUnusedItems(2) });
    await pressButton('Keep: Item 1');

    await pressButton('Keep: Item 2');
    await advanceTimers(DECISION_TIMEOUT_MS);

    expect(listCardNames()).toEqual(['Item 2']);
  });
});

describe('a failed decision', () => {
  beforeEach(async () => {
    const { database } = await renderReview({ items: [buildUnusedItem()] });
    failNextCommit(database);
    await pressDecision('Keep');
  });

  it('keeps its card and explains the failure', () => {
    expect(screen.getByText('Wool coat')).toBeVisible();
    expect(screen.getByRole('alert')).toHaveTextContent(/out of storage/);
  });

  it('can be retried', async () => {
    await pressDecision('Keep');

    expect(listCardNames()).toEqual([]);
  });
});

it('rerenders no other card after a decision', async () => {
  const items = buildUnusedItems(3).map(item => ({
    ...item,
    photoPath: createPhotoPath(),
  }));
  const { services } = await renderReview({ items });
  // Each render of a card resolves the URI of its photo.
  const getFileUri = jest.spyOn(services.fileStorage, 'getFileUri');

  await pressDecision('Keep', 'Item 1');

  expect(getFileUri).not.toHaveBeenCalled();
});
