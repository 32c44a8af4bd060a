import {
  DOCUMENT_FILE_NAME,
  validateArchiveLayout,
} from '@app/domain/backup/archiveLayout';
import { createBackupDocument } from '@app/domain/backup/backupDocument';
import { type Timestamp, toCalendarDate } from '@app/domain/calendarDate';
import { PHOTO_DIRECTORY_NAME, resolvePhotoPath } from '@app/domain/photoPath';
import type { ProgressListener } from '@app/services/fileTransferServices';

import type { DataContext } from '../DataContext';
import { loadDataset } from '../repositories/datasetRepository';
import { getSettings } from '../repositories/settingsRepository';
import { getPhotoDirectory, tryDeletePath } from '../writes/photoFiles';
import { updateSettings } from '../writes/updateSettings';
import { findItemPhotos, type ItemPhotos } from './findItemPhotos';
import { assertFreeStorage, runInStagingDirectory } from './stagingDirectory';

type Options = {
  /** Copies the temporary archive to where the user chooses. */
  saveArchive(archivePath: string): Promise<'saved' | 'cancelled'>;
  onProgress: ProgressListener;
};

type BackupResult = { isSaved: boolean; missingPhotoCount: number };

/** Must run in the write queue, so that no record or photo changes meanwhile. */
async function writeSnapshot(
  { database, fileStorage }: DataContext,
  outputDirectory: string,
  createdAt: Timestamp,
  onProgress: ProgressListener,
): Promise<ItemPhotos> {
  const dataset = await loadDataset(database);
  const settings = await getSettings(database);
  const json = JSON.stringify(
    createBackupDocument(dataset, settings, createdAt),
  );
  const photos = await findItemPhotos(
    fileStorage,
    fileStorage.documentDirectory,
    dataset.items,
  );

  // The snapshot and its archive exist at the same time.
  const photoByteCount = await fileStorage.getDirectoryByteCount(
    getPhotoDirectory(fileStorage),
  );
  await assertFreeStorage(fileStorage, 2 * (json.length + photoByteCount));

  await fileStorage.createDirectory(
    `${outputDirectory}/${PHOTO_DIRECTORY_NAME}`,
  );
  await fileStorage.writeText(`${outputDirectory}/${DOCUMENT_FILE_NAME}`, json);
  for (const [index, photoPath] of photos.photoPaths.entries()) {
    await fileStorage.copyFile(
      resolvePhotoPath(fileStorage.documentDirectory, photoPath),
      resolvePhotoPath(outputDirectory, photoPath),
    );
    onProgress((index + 1) / photos.photoPaths.length);
  }
  return photos;
}

/** The system can purge cached files at any time, which would silently drop photos. */
async function verifyArchive(
  { zipArchiver }: DataContext,
  archivePath: string,
  photoCount: number,
): Promise<void> {
  const entries = await zipArchiver.listEntries(archivePath);
  if (entries.length !== photoCount + 1) {
    throw new Error(
      `Invalid entry count ${entries.length}: expected ${photoCount + 1}`,
    );
  }
  validateArchiveLayout(entries);
}

/** Must run outside the write queue, which it holds only while it takes the snapshot. */
export function createBackup(
  context: DataContext,
  { saveArchive, onProgress }: Options,
): Promise<BackupResult> {
  return runInStagingDirectory(context, async stagingDirectory => {
    const createdAt = context.clock.getNow().toISOString();
    const snapshotDirectory = `${stagingDirectory}/snapshot`;
    const archivePath = `${stagingDirectory}/Tuckaway-backup-${toCalendarDate(createdAt)}.zip`;

    const { photoPaths, missingPhotoCount } = await context.enqueueWrite(() =>
      writeSnapshot(context, snapshotDirectory, createdAt, fraction =>
        onProgress(fraction / 2),
      ),
    );
    await context.zipArchiver.createArchive(
      snapshotDirectory,
      archivePath,
      fraction => onProgress((1 + fraction) / 2),
    );
    await verifyArchive(context, archivePath, photoPaths.length);
    // Frees the storage that a copy saved on this device needs.
    await tryDeletePath(context, snapshotDirectory);

    const isSaved = (await saveArchive(archivePath)) === 'saved';
    if (isSaved) {
      // The backup exists, whether or not its date can be recorded.
      await context
        .enqueueWrite(() =>
          updateSettings(context, { lastBackupAt: createdAt }),
        )
        .catch(context.crashReporter.captureException);
    }
    return { isSaved, missingPhotoCount };
  });
}
