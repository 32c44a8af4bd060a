import type { StagedBackup } from '@app/db/backup/stageBackup';
import type { DatasetCounts } from '@app/db/repositories/datasetRepository';
import { pluralize } from '@app/domain/formatting';

/** "6 spaces, 177 items and 1 photo" */
export function describeCounts(counts: DatasetCounts): string {
  const spaces = pluralize(counts.spaceCount, 'space');
  const items = pluralize(counts.itemCount, 'item');
  return counts.photoCount === 0
    ? `${spaces} and ${items}`
    : `${spaces}, ${items} and ${pluralize(counts.photoCount, 'photo')}`;
}

export function describeBackupCounts(backup: StagedBackup): string {
  return describeCounts({
    spaceCount: backup.backupDocument.spaces.length,
    itemCount: backup.backupDocument.items.length,
    photoCount: backup.photoPaths.length,
  });
}
