import { matchColumns } from '@app/domain/spreadsheet/columns';
import { planImport } from '@app/domain/spreadsheet/importPlan';

import { restoreFile } from '../backupFiles';
import { CLOSET } from '../factories';
import { createPickedDocument } from '../spreadsheets';
import type { HeadlessApp } from './HeadlessApp';

/** Saves a new image as the photo of `draft`, and returns its `photoPath` and content. */
export async function addPhoto(app: HeadlessApp, draft) {
  const sourcePath = await app.services.createImageFile();
  const photoText = app.readFileText(sourcePath);
  const photoPath = await app.callEndpoint('saveDraftPhoto', {
    draft: { source: 'editor', spaceId: null, formJson: null, ...draft },
    sourcePath,
  });
  return { photoPath, photoText };
}

/** Calls an endpoint that opens the save dialog, and returns the bytes of the saved file. */
async function captureSavedFile(app: HeadlessApp, startSave) {
  let bytes: Uint8Array;
  await startSave(async path => {
    bytes = await app.services.fileStorage.readBytes(path);
    return 'saved';
  });
  return bytes;
}

export function createBackup(app: HeadlessApp) {
  return captureSavedFile(app, saveArchive =>
    app.callEndpoint('createBackup', { saveArchive, onProgress: jest.fn() }),
  );
}

export function restoreBackup(app: HeadlessApp, bytes: Uint8Array) {
  return restoreFile(app.getDataContext(), bytes, (_services, options) =>
    app.callEndpoint('restoreBackup', options),
  );
}

export function exportSpreadsheet(app: HeadlessApp) {
  return captureSavedFile(app, saveDocument =>
    app.callEndpoint('exportSpreadsheet', { saveDocument }),
  );
}

/** Accepts the preview's defaults. As on screen, a file that changes nothing is not imported. */
export async function importSpreadsheet(
  app: HeadlessApp,
  content: string | Uint8Array,
) {
  const pickedDocument = await createPickedDocument(app.services, content);
  const { source } = await app.callEndpoint('loadImportSource', pickedDocument);
  const options = {
    columns: matchColumns(source.table.headers),
    formatAnswers: {},
    defaultSpaceName: null,
  };
  const { entries, newSpaceNames } = planImport(source, options, new Date());
  if (entries.length > 0) {
    const newSpaces = newSpaceNames.map(name => ({ ...CLOSET, name }));
    await app.callEndpoint('importEntries', { entries, newSpaces });
  }
}
