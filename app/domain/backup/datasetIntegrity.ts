import type { Dataset } from '../dataset';
import { BackupError } from './backupError';

function collectUniqueKeys(keyName: string, keys: string[]): Set<string> {
  const uniqueKeys = new Set(keys);
  if (uniqueKeys.size < keys.length) {
    throw new BackupError('invalid_document', `Duplicate ${keyName}`);
  }
  return uniqueKeys;
}

/** Throws on a duplicate key, which an upsert would silently merge, and on a dangling reference. */
export function assertDatasetIntegrity({
  spaces,
  items,
  statusChanges,
  monthlyDisposalCounts,
}: Dataset): void {
  const spaceIds = collectUniqueKeys(
    'spaces.id',
    spaces.map(space => space.id),
  );
  const itemIds = collectUniqueKeys(
    'items.id',
    items.map(item => item.id),
  );
  collectUniqueKeys(
    'spaces.name',
    spaces.map(space => space.name.toLowerCase()),
  );
  collectUniqueKeys(
    'items.photoPath',
    items.flatMap(item => item.photoPath ?? []),
  );
  collectUniqueKeys(
    'statusChanges.id',
    statusChanges.map(change => change.id),
  );
  collectUniqueKeys(
    'monthlyDisposalCounts.(month, disposalMethod)',
    monthlyDisposalCounts.map(count => count.month + count.disposalMethod),
  );

  if (!items.every(item => spaceIds.has(item.spaceId))) {
    throw new BackupError('invalid_document', 'Dangling items.spaceId');
  }
  if (!statusChanges.every(change => itemIds.has(change.itemId))) {
    throw new BackupError('invalid_document', 'Dangling statusChanges.itemId');
  }
}
