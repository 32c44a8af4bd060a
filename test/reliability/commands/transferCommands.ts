import fc from 'fast-check';

import {
  createBackup,
  exportSpreadsheet,
  importSpreadsheet,
  restoreBackup,
} from '../fileTransfers';
import { flushPromises } from '../HeadlessApp';
import { addItem, changeStatus } from '../model/itemRules';
import { addMilliseconds, DAY_MS } from '../model/localCalendar';
import { cloneValue, createModelId, findSpaceByName } from '../model/Model';
import {
  defineCommand,
  hasItems,
  indexesArbitrary,
  pickItems,
  statusArbitrary,
} from './defineCommand';
import { SPACE_NAMES } from './spaceCommands';

const rowArbitrary = fc.record({
  status: statusArbitrary,
  ageInDays: fc.constantFrom(0, 1, 29, 89, 90, 179, 180, 400),
});

const formatStatus = (status: string) => status.replace('_', ' ');

async function importRows(model, app, headers: string, rows: string[][]) {
  await importSpreadsheet(app, [headers, ...rows].join('\n'));
  await flushPromises();
  model.undoItems = null;
}

export const importNewItems = defineCommand('importNewItems', {
  weight: 2,
  inputs: {
    spaceName: fc.constantFrom(...SPACE_NAMES),
    rows: fc.array(rowArbitrary, { minLength: 1, maxLength: 4 }),
  },
  async run(model, app, { spaceName, rows }) {
    const items = rows.map(({ status, ageInDays }) => ({
      id: createModelId(model),
      name: 'Lamp',
      status,
      createdAt: addMilliseconds(model.now, -ageInDays * DAY_MS),
    }));
    await importRows(
      model,
      app,
      'Name,Space,Status,Added on,Tuckaway ID',
      items.map(({ id, name, status, createdAt }) => [
        name,
        spaceName,
        formatStatus(status),
        createdAt,
        id,
      ]),
    );
    if (!findSpaceByName(model, spaceName)) {
      // The app chooses the id of an imported space.
      const { id } = (await app.callEndpoint('listSpaces')).at(-1);
      model.spaces.push({ id, name: spaceName });
    }
    const spaceId = findSpaceByName(model, spaceName).id;
    items.forEach(item => addItem(model, { ...item, spaceId }));
  },
});

export const transferCommands = [
  importNewItems,

  defineCommand('importEditedItems', {
    inputs: { indexes: indexesArbitrary, status: statusArbitrary },
    canRun: hasItems,
    async run(model, app, { indexes, status }) {
      const items = pickItems(model, indexes);
      for (const item of items) {
        item.name = item.name === 'Vase' ? 'Bowl' : 'Vase';
        changeStatus(model, item, status);
      }
      const rows = items.map(({ id, name }) => [
        name,
        formatStatus(status),
        id,
      ]);
      await importRows(model, app, 'Name,Status,Tuckaway ID', rows);
    },
  }),

  defineCommand('importUneditedExport', {
    canRun: hasItems,
    run: async (_model, app) =>
      importSpreadsheet(app, await exportSpreadsheet(app)),
  }),

  defineCommand('createBackup', {
    weight: 2,
    async run(model, app) {
      const bytes = await createBackup(app);
      model.settings.lastBackupAt = model.now;
      const { spaces, items, clearedDisposals, settings } = model;
      const data = cloneValue({ spaces, items, clearedDisposals, settings });
      model.backup = { bytes, data };
    },
  }),

  defineCommand('restoreBackup', {
    weight: 2,
    canRun: model => model.backup !== null,
    async run(model, app) {
      await restoreBackup(app, model.backup.bytes);
      Object.assign(model, cloneValue(model.backup.data));
      model.drafts = [];
      model.undoItems = null;
    },
  }),
];
