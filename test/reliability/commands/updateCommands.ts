import fc from 'fast-check';

import { changeStatus } from '../model/itemRules';
import { cloneValue, type Model, STATUSES } from '../model/Model';
import { getQueues } from '../model/reviewRules';
import { DISPOSAL_METHODS } from '../model/statsRules';
import {
  defineCommand,
  getIds,
  hasItems,
  indexArbitrary,
  indexesArbitrary,
  pickElement,
  pickItems,
} from './defineCommand';

const methodArbitrary = fc.constantFrom(...DISPOSAL_METHODS);

const listQueuedItems = (model: Model) =>
  Object.values(getQueues(model)).flat();
const listOrganizedItems = (model: Model) =>
  model.items.filter(item => item.status === 'organized');

function applyUndoablePatch(model: Model, items, patch) {
  model.undoItems = cloneValue(model.items);
  items.forEach(item => Object.assign(item, patch));
}

/** Answers the disposal prompt with `disposalMethod`, or skips it if that is null. */
async function changeItemsStatus(model, app, items, status, disposalMethod) {
  const changedItems = items.filter(item => item.status !== status);
  const changedIds = await app.callEndpoint('changeItemsStatus', {
    itemIds: getIds(items),
    status,
  });
  model.undoItems = cloneValue(model.items);
  items.forEach(item => changeStatus(model, item, status));

  if (status === 'organized' && changedItems.length > 0 && disposalMethod) {
    await app.callEndpoint('completeDisposal', {
      itemIds: changedIds,
      disposalMethod,
    });
    changedItems.forEach(item => Object.assign(item, { disposalMethod }));
  }
}

export const updateCommands = [
  defineCommand('decideInReview', {
    weight: 8,
    inputs: {
      index: indexArbitrary,
      decision: fc.constantFrom(
        'keep',
        'used_recently',
        'to_organize',
        'keepsake',
        'organized',
      ),
      disposalMethod: fc.option(methodArbitrary),
    },
    canRun: model => listQueuedItems(model).length > 0,
    async run(model, app, { index, decision, disposalMethod }) {
      const { now } = model;
      const item = pickElement(listQueuedItems(model), index);
      if (decision === 'used_recently') {
        await app.callEndpoint('markItemsUsedAndReviewed', [item.id]);
        applyUndoablePatch(model, [item], {
          lastUsedAt: now,
          lastReviewedAt: now,
        });
      } else if (decision === 'keep' || decision === item.status) {
        await app.callEndpoint('markItemsReviewed', [item.id]);
        applyUndoablePatch(model, [item], { lastReviewedAt: now });
      } else {
        await changeItemsStatus(model, app, [item], decision, disposalMethod);
      }
    },
  }),

  defineCommand('changeItemsStatus', {
    weight: 3,
    inputs: {
      indexes: indexesArbitrary,
      status: fc.constantFrom(...STATUSES),
      disposalMethod: fc.option(methodArbitrary),
    },
    canRun: hasItems,
    run(model, app, { indexes, status, disposalMethod }) {
      const items = pickItems(model, indexes);
      return changeItemsStatus(model, app, items, status, disposalMethod);
    },
  }),

  defineCommand('markItemsUsed', {
    weight: 2,
    inputs: { indexes: indexesArbitrary },
    canRun: hasItems,
    async run(model, app, { indexes }) {
      const items = pickItems(model, indexes);
      await app.callEndpoint('markItemsUsed', getIds(items));
      applyUndoablePatch(model, items, { lastUsedAt: model.now });
    },
  }),

  defineCommand('moveItems', {
    weight: 2,
    inputs: {
      indexes: indexesArbitrary,
      spaceIndex: indexArbitrary,
      container: fc.constantFrom(
        {},
        { containerName: '' },
        { containerName: 'Crate' },
      ),
    },
    canRun: hasItems,
    async run(model, app, { indexes, spaceIndex, container }) {
      const items = pickItems(model, indexes);
      const spaceId = pickElement(model.spaces, spaceIndex).id;
      const target = { spaceId, ...container };
      await app.callEndpoint('moveItems', { itemIds: getIds(items), target });
      applyUndoablePatch(model, items, target);
    },
  }),

  defineCommand('setDisposalMethod', {
    inputs: { index: indexArbitrary, disposalMethod: methodArbitrary },
    canRun: model => listOrganizedItems(model).length > 0,
    async run(model, app, { index, disposalMethod }) {
      const item = pickElement(listOrganizedItems(model), index);
      await app.callEndpoint('setDisposalMethod', {
        itemIds: [item.id],
        disposalMethod,
      });
      applyUndoablePatch(model, [item], { disposalMethod });
    },
  }),

  // It also runs without `undoItems`, when it must change nothing.
  defineCommand('undoLatestUpdate', {
    weight: 6,
    canRun: hasItems,
    async run(model, app) {
      await app.callEndpoint('undoLatestUpdate');
      model.items = model.undoItems ?? model.items;
      model.undoItems = null;
    },
  }),
];
