import fc from 'fast-check';

import { isValidName } from '../model/itemRules';
import { createModelId, findSpaceByName } from '../model/Model';
import {
  defineCommand,
  getIds,
  hasSpaces,
  indexArbitrary,
  pickElement,
} from './defineCommand';

export const SPACE_NAMES = [
  'Closet',
  'closet',
  'Шкаф',
  'шкаф',
  '📦'.repeat(30),
];

const nameArbitrary = fc.constantFrom(
  ...SPACE_NAMES,
  ' Desk ',
  ' ',
  'x'.repeat(31),
);

async function saveSpace(model, app, space, name: string) {
  const sameNameSpace = findSpaceByName(model, name.trim()) ?? space;
  const isValid = isValidName(name, 30) && sameNameSpace === space;

  const { error } = await app.tryEndpoint('saveSpace', {
    spaceId: space.id,
    fields: { name, colorHex: '#5352CF', icon: 'hanger' },
  });

  expect(error?.code).toBe(isValid ? undefined : 'validation');
  if (isValid) {
    space.name = name.trim();
    model.spaces = [...new Set([...model.spaces, space])];
    model.undoItems = null;
  }
}

function removeSpace(model, spaceId: string) {
  model.spaces = model.spaces.filter(space => space.id !== spaceId);
  model.items = model.items.filter(item => item.spaceId !== spaceId);
  model.drafts = model.drafts.filter(draft => draft.spaceId !== spaceId);
  model.undoItems = null;
}

export const spaceCommands = [
  defineCommand('addSpace', {
    weight: 3,
    inputs: { name: nameArbitrary },
    run: (model, app, { name }) =>
      saveSpace(model, app, { id: createModelId(model) }, name),
  }),

  defineCommand('renameSpace', {
    inputs: { index: indexArbitrary, name: nameArbitrary },
    canRun: hasSpaces,
    run: (model, app, { index, name }) =>
      saveSpace(model, app, pickElement(model.spaces, index), name),
  }),

  defineCommand('moveSpaceToFront', {
    inputs: { index: indexArbitrary },
    canRun: hasSpaces,
    async run(model, app, { index }) {
      const space = pickElement(model.spaces, index);
      model.spaces = [...new Set([space, ...model.spaces])];
      model.undoItems = null;
      await app.callEndpoint('reorderSpaces', getIds(model.spaces));
    },
  }),

  defineCommand('deleteSpace', {
    inputs: { index: indexArbitrary },
    canRun: hasSpaces,
    async run(model, app, { index }) {
      const { id } = pickElement(model.spaces, index);
      await app.callEndpoint('deleteSpace', id);
      removeSpace(model, id);
    },
  }),

  defineCommand('mergeSpaces', {
    inputs: { index: indexArbitrary },
    canRun: model => model.spaces.length > 1,
    async run(model, app, { index }) {
      const sourceSpaceId = pickElement(model.spaces, index).id;
      const targetSpaceId = pickElement(model.spaces, index + 1).id;
      await app.callEndpoint('mergeSpaces', { sourceSpaceId, targetSpaceId });
      for (const record of [...model.items, ...model.drafts]) {
        if (record.spaceId === sourceSpaceId) {
          record.spaceId = targetSpaceId;
        }
      }
      removeSpace(model, sourceSpaceId);
    },
  }),
];
