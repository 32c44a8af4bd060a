import { createId } from '@app/domain/id';

import { buildBackupFile } from '../backupFiles';
import { CLOSET, DESK, ITEM_FIELDS, KITCHEN, NOW } from '../factories';
import {
  addPhoto,
  createBackup,
  exportSpreadsheet,
  importSpreadsheet,
  restoreBackup,
} from './fileTransfers';
import type { HeadlessApp } from './HeadlessApp';
import { COAT, ORGANIZED_LAMP, QUICK_ADD_DRAFT } from './seededApp';

export type WriteCase = {
  /** Starts with the name of the endpoint. */
  title: string;
  /** Runs without faults. */
  prepareWrite?(app: HeadlessApp): Promise<unknown>;
  runWrite(app: HeadlessApp, preparedValue): Promise<unknown>;
};

const itemIds = [COAT.id, ORGANIZED_LAMP.id];

function defineCall(title: string, argument?: unknown): WriteCase {
  return {
    title,
    runWrite: app => app.callEndpoint(title.split(' ')[0], argument),
  };
}

export const WRITE_CASES: WriteCase[] = [
  defineCall('saveSpace', { spaceId: KITCHEN.id, fields: KITCHEN }),
  defineCall('reorderSpaces', [DESK.id, CLOSET.id]),
  defineCall('deleteSpace', CLOSET.id),
  defineCall('mergeSpaces', {
    sourceSpaceId: CLOSET.id,
    targetSpaceId: DESK.id,
  }),
  defineCall('saveItem of a duplicate', { itemId: createId(), fields: COAT }),
  defineCall('saveItem that removes a photo', {
    itemId: COAT.id,
    fields: ITEM_FIELDS,
  }),
  {
    title: 'saveItem that replaces a photo',
    prepareWrite: app => addPhoto(app, { id: COAT.id }),
    runWrite: (app, { photoPath }) =>
      app.callEndpoint('saveItem', {
        itemId: COAT.id,
        fields: { ...COAT, status: 'keepsake', photoPath },
      }),
  },
  defineCall('deleteItems', itemIds),
  defineCall('clearOrganizedItems'),
  defineCall('saveDraft', {
    id: COAT.id,
    source: 'editor',
    spaceId: null,
    formJson: '{}',
  }),
  {
    title: 'saveDraftPhoto that replaces a photo',
    prepareWrite: app => addPhoto(app, { id: COAT.id }),
    runWrite: app => addPhoto(app, { id: COAT.id }),
  },
  defineCall('deleteDrafts', [QUICK_ADD_DRAFT.id]),
  defineCall('changeItemsStatus', { itemIds, status: 'keepsake' }),
  defineCall('markItemsReviewed', itemIds),
  defineCall('markItemsUsed', itemIds),
  defineCall('markItemsUsedAndReviewed', itemIds),
  defineCall('moveItems', { itemIds, target: { spaceId: DESK.id } }),
  defineCall('setDisposalMethod', { itemIds, disposalMethod: 'sold' }),
  defineCall('completeDisposal', { itemIds, disposalMethod: 'sold' }),
  {
    ...defineCall('undoLatestUpdate'),
    prepareWrite: app =>
      app.callEndpoint('changeItemsStatus', { itemIds, status: 'keepsake' }),
  },
  defineCall('updateSettings', { theme: 'dark' }),
  defineCall('recordReminderState', { lastNotifiedAt: NOW }),
  {
    title: 'importEntries',
    runWrite: app =>
      importSpreadsheet(
        app,
        `Name,Space,Tuckaway ID\nSkis,Garage,\nRaincoat,Desk,${COAT.id}`,
      ),
  },
  { title: 'exportSpreadsheet', runWrite: exportSpreadsheet },
  { title: 'createBackup', runWrite: createBackup },
  {
    title: 'restoreBackup',
    runWrite: app => restoreBackup(app, buildBackupFile()),
  },
];
