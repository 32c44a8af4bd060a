import { strToU8, zipSync } from 'fflate/browser';

import { createBackup } from '@app/db/backup/createBackup';
import { restoreBackup } from '@app/db/backup/restoreBackup';
import { stageBackup } from '@app/db/backup/stageBackup';
import { runInStagingDirectory } from '@app/db/backup/stagingDirectory';
import { loadDataset } from '@app/db/repositories/datasetRepository';
import { getSettings } from '@app/db/repositories/settingsRepository';
import { createPhotoPath } from '@app/domain/photoPath';
import { DEFAULT_SETTINGS } from '@app/domain/settings';
import { writeTemporaryFile } from '@dev/stand-ins/writeTemporaryFile';

import { buildItem, KITCHEN } from './factories';

export const TEAPOT = buildItem({
  name: 'Teapot',
  spaceId: KITCHEN.id,
  photoPath: createPhotoPath(),
});

/** Builds the document of a dataset with `KITCHEN` and `TEAPOT`. It does not validate `overrides`. */
export function buildBackupDocument(overrides = {}) {
  return {
    format: 'tuckaway-backup',
    version: 1,
    createdAt: '2026-06-12T09:30:00.000Z',
    settings: DEFAULT_SETTINGS,
    spaces: [KITCHEN],
    items: [TEAPOT],
    statusChanges: [],
    monthlyDisposalCounts: [],
    ...overrides,
  };
}

export function buildZipFile(textsByPath: Record<string, string>) {
  const entries = Object.entries(textsByPath).map(([path, text]) => [
    path,
    strToU8(text),
  ]);
  return zipSync(Object.fromEntries(entries), { level: 0 });
}

/** Builds a backup whose only photo file is that of `TEAPOT`. */
export function buildBackupFile(documentOverrides = {}, otherFiles = {}) {
  return buildZipFile({
    'backup.json': JSON.stringify(buildBackupDocument(documentOverrides)),
    [TEAPOT.photoPath]: 'teapot image',
    ...otherFiles,
  });
}

/** Runs a backup, and returns its result with the bytes of the saved file. */
export async function saveBackupFile(context, onProgress = jest.fn()) {
  let bytes: Uint8Array;
  const result = await createBackup(context, {
    async saveArchive(archivePath) {
      bytes = await context.fileStorage.readBytes(archivePath);
      return 'saved';
    },
    onProgress,
  });
  return { ...result, bytes };
}

/** Stages `bytes`, then applies them with `restore`. */
export async function restoreFile(
  context,
  bytes: Uint8Array,
  restore = restoreBackup,
) {
  const sourcePath = await writeTemporaryFile(context.fileStorage, bytes);
  const onProgress = jest.fn();
  return runInStagingDirectory(context, async stagingDirectory => {
    const backup = await stageBackup(
      context,
      sourcePath,
      stagingDirectory,
      onProgress,
    );
    await restore(context, { backup, onProgress });
    return backup;
  });
}

/** Makes the document picker return `bytes` once. */
export function stubPickedFile(
  { documentPicker, fileStorage },
  bytes: Uint8Array,
) {
  documentPicker.pickDocument.mockImplementationOnce(async () => ({
    path: await writeTemporaryFile(fileStorage, bytes),
    fileName: 'backup.zip',
    byteCount: bytes.length,
  }));
}

/** Reads the settings and every record, with each `photoPath` replaced by its file's bytes. */
export async function loadStoredData({ database, fileStorage }) {
  const { items, ...dataset } = await loadDataset(database);
  return {
    ...dataset,
    items: items.map(({ photoPath, ...item }) => ({
      ...item,
      photoBytes:
        photoPath &&
        fileStorage.files.get(`${fileStorage.documentDirectory}/${photoPath}`),
    })),
    settings: await getSettings(database),
  };
}

export function listCachedFiles({ fileStorage }): string[] {
  return [...fileStorage.files.keys()].filter(path =>
    path.startsWith(fileStorage.cacheDirectory),
  );
}
