import type { BackupDocument } from '@app/domain/backup/backupDocument';
import { createPhotoPath, resolvePhotoPath } from '@app/domain/photoPath';
import type { ProgressListener } from '@app/services/fileTransferServices';
import type { SqlStatement } from '@app/services/SqlDatabase';

import { assertDatabaseIntegrity } from '../assertDatabaseIntegrity';
import type { DataContext } from '../DataContext';
import {
  buildDatasetDeletes,
  buildDatasetInserts,
} from '../repositories/datasetRepository';
import { buildSettingsUpsert } from '../repositories/settingsRepository';
import {
  deletePhotos,
  getPhotoDirectory,
  listReferencedPhotoPaths,
} from '../writes/photoFiles';
import type { StagedBackup } from './stageBackup';

const PROGRESS_BEFORE_COMMIT = 0.6;
const PROGRESS_AFTER_COMMIT = 0.9;

export type RestoreOptions = {
  backup: StagedBackup;
  onProgress: ProgressListener;
};

function buildRestoreStatements(
  { settings, createdAt, ...dataset }: BackupDocument,
  newPhotoPaths: ReadonlyMap<string | null, string>,
): SqlStatement[] {
  const items = dataset.items.map(item => ({
    ...item,
    photoPath: newPhotoPaths.get(item.photoPath) ?? null,
  }));
  return [
    ...buildDatasetDeletes(),
    ...buildDatasetInserts({ ...dataset, items }),
    buildSettingsUpsert({ ...settings, lastBackupAt: createdAt }),
  ];
}

/**
 * Replaces every record and photo, or none. The photos get new names and the
 * old ones outlive the commit, so an interruption leaves only orphan files.
 */
export async function restoreBackup(
  context: DataContext,
  { backup, onProgress }: RestoreOptions,
): Promise<void> {
  const { database, fileStorage } = context;
  // A corrupt database is quarantined by `restoreIntoNewDatabase`, never overwritten.
  await assertDatabaseIntegrity(database);
  const oldPhotoPaths = await listReferencedPhotoPaths(database);
  const newPhotoPaths = new Map<string, string>();
  try {
    await fileStorage.createDirectory(getPhotoDirectory(fileStorage));
    for (const stagedPath of backup.photoPaths) {
      const photoPath = createPhotoPath();
      newPhotoPaths.set(stagedPath, photoPath);
      await fileStorage.movePath(
        `${backup.baseDirectory}/${stagedPath}`,
        resolvePhotoPath(fileStorage.documentDirectory, photoPath),
      );
      onProgress(
        (PROGRESS_BEFORE_COMMIT * newPhotoPaths.size) /
          backup.photoPaths.length,
      );
    }
    await database.executeBatch(
      buildRestoreStatements(backup.backupDocument, newPhotoPaths),
    );
  } catch (error) {
    await deletePhotos(context, [...newPhotoPaths.values()]);
    throw error;
  }
  onProgress(PROGRESS_AFTER_COMMIT);
  await deletePhotos(context, oldPhotoPaths);
  onProgress(1);
}
