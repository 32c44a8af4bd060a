import fc from 'fast-check';

import { addPhoto } from '../fileTransfers';
import { listLiveDisposals } from '../model/itemRules';
import { formatDayNumber, getDayNumber } from '../model/localCalendar';
import { createModelId } from '../model/Model';
import {
  defineCommand,
  getIds,
  hasItems,
  hasSpaces,
  indexArbitrary,
  indexesArbitrary,
  pickElement,
  pickItems,
  statusArbitrary,
} from './defineCommand';
import { saveEditorDraft } from './draftCommands';
import { submitItem } from './submitItem';

const formArbitrary = fc.record({
  photoAction: fc.constantFrom('keep', 'replace', 'remove'),
  spaceIndex: indexArbitrary,
  purchaseDayOffset: fc.constantFrom(null, null, -400, -1, 0, 0, 1),
  name: fc.constantFrom(
    'Wool coat',
    'Étagère',
    'etui',
    ' Jacket ',
    '100% wool',
    '=1+1',
    'я'.repeat(60),
    '',
  ),
  memo: fc.constantFrom('', 'Gift, "wool"\nfrom Ann'),
  status: statusArbitrary,
  containerName: fc.constantFrom('', 'Box 1', 'Top shelf'),
  quantity: fc.integer({ min: 1, max: 3 }),
  unitPrice: fc.constantFrom(null, 0, 165_500),
});

/** Edits a form that `initialItem` has prefilled, and presses Save. */
async function submitEditor(model, app, itemId, initialItem, form) {
  const { photoAction, spaceIndex, purchaseDayOffset, ...fields } = form;
  const today = getDayNumber(model.now, model.timeZone);
  fields.spaceId = pickElement(model.spaces, spaceIndex).id;
  fields.purchaseDate =
    purchaseDayOffset === null
      ? null
      : formatDayNumber(today + purchaseDayOffset);

  let photo = { photoPath: null, photoText: null };
  if (photoAction === 'replace') {
    const draft = await saveEditorDraft(model, app, itemId);
    photo = await addPhoto(app, { id: itemId });
    draft.photoText = photo.photoText;
  } else if (photoAction === 'keep' && initialItem) {
    const { photoPath } = await app.callEndpoint('findItem', initialItem.id);
    photo = { photoPath, photoText: initialItem.photoText };
  }
  await submitItem(model, app, itemId, fields, photo);
}

export const itemCommands = [
  defineCommand('addItem', {
    weight: 6,
    inputs: { form: formArbitrary },
    canRun: hasSpaces,
    run: (model, app, { form }) =>
      submitEditor(model, app, createModelId(model), null, form),
  }),

  defineCommand('editItem', {
    weight: 4,
    inputs: { index: indexArbitrary, form: formArbitrary },
    canRun: hasItems,
    run(model, app, { index, form }) {
      const item = pickElement(model.items, index);
      return submitEditor(model, app, item.id, item, form);
    },
  }),

  defineCommand('duplicateItem', {
    weight: 3,
    inputs: { index: indexArbitrary, form: formArbitrary },
    canRun: hasItems,
    run(model, app, { index, form }) {
      const item = pickElement(model.items, index);
      return submitEditor(model, app, createModelId(model), item, form);
    },
  }),

  defineCommand('deleteItems', {
    inputs: { indexes: indexesArbitrary },
    canRun: hasItems,
    async run(model, app, { indexes }) {
      const items = pickItems(model, indexes);
      await app.callEndpoint('deleteItems', getIds(items));
      model.items = model.items.filter(item => !items.includes(item));
      model.undoItems = null;
    },
  }),

  defineCommand('clearOrganizedItems', {
    weight: 2,
    canRun: model => listLiveDisposals(model).length > 0,
    async run(model, app) {
      await app.callEndpoint('clearOrganizedItems');
      model.clearedDisposals.push(...listLiveDisposals(model));
      model.items = model.items.filter(item => item.status !== 'organized');
      model.undoItems = null;
    },
  }),
];
