import fc from 'fast-check';

import { addPhoto } from '../fileTransfers';
import { DEFAULT_FIELDS } from '../model/itemRules';
import { createModelId, type Model, type ModelDraft } from '../model/Model';
import {
  defineCommand,
  hasSpaces,
  indexArbitrary,
  pickElement,
  statusArbitrary,
} from './defineCommand';
import { submitItem } from './submitItem';

const hasDrafts = (model: Model) => model.drafts.length > 0;

/** What the editor does before it opens the camera. Returns the model's draft. */
export async function saveEditorDraft(model: Model, app, id: string) {
  const fields = { id, source: 'editor', spaceId: null } as const;
  await app.callEndpoint('saveDraft', { ...fields, formJson: '{}' });
  if (!model.drafts.some(draft => draft.id === id)) {
    model.drafts.push({ ...fields, photoText: null });
  }
  return model.drafts.find(draft => draft.id === id);
}

async function findDraftPhoto(
  app,
  { id, source, spaceId, photoText }: ModelDraft,
) {
  const drafts = await app.callEndpoint('listDrafts', { source, spaceId });
  const { photoPath } = drafts.find(draft => draft.id === id);
  return { photoPath, photoText };
}

export const draftCommands = [
  defineCommand('leaveEditorOpen', {
    inputs: { photoCount: fc.nat(2) },
    async run(model, app, { photoCount }) {
      const draft = await saveEditorDraft(model, app, createModelId(model));
      for (let index = 0; index < photoCount; index += 1) {
        draft.photoText = (await addPhoto(app, draft)).photoText;
      }
    },
  }),

  defineCommand('takeQuickAddPhoto', {
    weight: 4,
    inputs: { index: indexArbitrary },
    canRun: hasSpaces,
    async run(model, app, { index }) {
      const draft = {
        id: createModelId(model),
        source: 'quick_add',
        spaceId: pickElement(model.spaces, index).id,
      } as const;
      const { photoText } = await addPhoto(app, draft);
      model.drafts.push({ ...draft, photoText });
    },
  }),

  defineCommand('saveDraftAsItem', {
    weight: 3,
    inputs: { index: indexArbitrary, status: statusArbitrary },
    canRun: model => hasDrafts(model) && hasSpaces(model),
    async run(model, app, { index, status }) {
      const draft = pickElement(model.drafts, index);
      const spaceId = draft.spaceId ?? model.spaces[0].id;
      const photo = await findDraftPhoto(app, draft);
      const fields = { ...DEFAULT_FIELDS, name: 'Scarf', spaceId, status };
      await submitItem(model, app, draft.id, fields, photo);
    },
  }),

  defineCommand('discardDraft', {
    inputs: { index: indexArbitrary },
    canRun: hasDrafts,
    async run(model, app, { index }) {
      const { id } = pickElement(model.drafts, index);
      await app.callEndpoint('deleteDrafts', [id]);
      model.drafts = model.drafts.filter(draft => draft.id !== id);
    },
  }),
];
