import { validateArchiveLayout } from '@app/domain/backup/archiveLayout';
import {
  type BackupDocument,
  parseBackupDocument,
} from '@app/domain/backup/backupDocument';
import { BackupError } from '@app/domain/backup/backupError';
import { toOperationError } from '@app/domain/operationError';
import type { ProgressListener } from '@app/services/fileTransferServices';

import type { DataServices } from '../DataContext';
import { tryDeletePath } from '../writes/photoFiles';
import { findItemPhotos, type ItemPhotos } from './findItemPhotos';
import { assertFreeStorage } from './stagingDirectory';

/** With indexes and search keys, the rows take up to this multiple of their JSON's size. */
const DATABASE_SIZE_FACTOR = 3;

/** A validated backup, extracted into a staging directory. */
export type StagedBackup = ItemPhotos & {
  backupDocument: BackupDocument;
  /** The directory that each `photoPath` is relative to. */
  baseDirectory: string;
};

function throwArchiveError(error: unknown): never {
  throw toOperationError(error).code === 'storage_full'
    ? error
    : new BackupError('unreadable_archive', 'Invalid or truncated ZIP data');
}

/** Consumes the temporary file at `sourcePath`, and validates all of it. It changes no user data. */
export async function stageBackup(
  services: DataServices,
  sourcePath: string,
  stagingDirectory: string,
  onProgress: ProgressListener,
): Promise<StagedBackup> {
  const { fileStorage, zipArchiver } = services;
  const archivePath = `${stagingDirectory}/backup.zip`;
  const outputDirectory = `${stagingDirectory}/extracted`;
  // Inside stagingDirectory, the archive is also deleted after a kill.
  await fileStorage.movePath(sourcePath, archivePath);

  const entries = await zipArchiver
    .listEntries(archivePath)
    .catch(throwArchiveError);
  const documentEntry = validateArchiveLayout(entries);
  await assertFreeStorage(
    fileStorage,
    entries.reduce((sum, entry) => sum + entry.uncompressedByteCount, 0) +
      documentEntry.uncompressedByteCount * DATABASE_SIZE_FACTOR,
  );
  await zipArchiver
    .extractArchive(archivePath, outputDirectory, onProgress)
    .catch(throwArchiveError);
  await tryDeletePath(services, archivePath);

  const documentPath = `${outputDirectory}/${documentEntry.path}`;
  const baseDirectory = documentPath.slice(0, documentPath.lastIndexOf('/'));
  const backupDocument = parseBackupDocument(
    await fileStorage.readText(documentPath),
  );
  const photos = await findItemPhotos(
    fileStorage,
    baseDirectory,
    backupDocument.items,
  );
  return { ...photos, backupDocument, baseDirectory };
}
