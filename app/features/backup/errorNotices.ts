import { MAX_DOCUMENT_BYTE_COUNT } from '@app/domain/backup/archiveLayout';
import { MAX_BACKUP_ITEM_COUNT } from '@app/domain/backup/backupDocument';
import { formatCount } from '@app/domain/formatting';

import type { Notice } from './components/NoticeSheet';

export type Failure = { code?: string; missingByteCount?: number };

type NoticeText = Pick<Notice, 'title' | 'message'>;

const ITEM_LIMIT = `${formatCount(MAX_BACKUP_ITEM_COUNT)} items`;

/** Rounds up: "1 MB", "250 MB", "1.3 GB". */
function formatByteCount(byteCount: number): string {
  const megabyteCount = Math.ceil(byteCount / 1_000_000);
  return megabyteCount < 1000
    ? `${megabyteCount} MB`
    : `${Math.ceil(megabyteCount / 100) / 10} GB`;
}

function describeFullStorage({ missingByteCount }: Failure): NoticeText {
  const amount = missingByteCount
    ? `at least ${formatByteCount(missingByteCount)}`
    : 'some room';
  return {
    title: 'Your phone needs more storage',
    message: `Free up ${amount}, then try again.`,
  };
}

function describeBackupFailure(failure: Failure): NoticeText {
  switch (failure.code) {
    case 'storage_full':
      return describeFullStorage(failure);
    case 'too_many_items':
    case 'oversized_document':
      return {
        title: 'That’s too much for one backup',
        message: `A backup holds up to ${ITEM_LIMIT} and ${formatByteCount(MAX_DOCUMENT_BYTE_COUNT)} of text. Clear organized items in Settings, then try again.`,
      };
    default:
      return {
        title: 'We couldn’t make a backup',
        message: 'Your items are safe on this phone. Please try again.',
      };
  }
}

function describeRestoreFailure(failure: Failure): NoticeText {
  switch (failure.code) {
    case 'storage_full':
      return describeFullStorage(failure);
    case 'unreadable_archive':
      return {
        title: 'We can’t open this file',
        message:
          'It’s incomplete, or it isn’t a ZIP file. Download or copy your backup again, then choose the new copy.',
      };
    case 'foreign_archive':
      return {
        title: 'This isn’t a Tuckaway backup',
        message: 'Look for a file whose name starts with “Tuckaway-backup”.',
      };
    case 'newer_format':
      return {
        title: 'Update Tuckaway first',
        message:
          'This backup was made by a newer version. Update the app, then try again.',
      };
    case 'unsafe_path':
      return {
        title: 'This backup isn’t safe to restore',
        message:
          'It points to files outside its own photos. Choose a backup just as Tuckaway saved it.',
      };
    case 'too_many_items':
      return {
        title: 'This backup has too many items',
        message: `Tuckaway can restore up to ${ITEM_LIMIT}.`,
      };
    case 'oversized_document':
      return {
        title: 'This backup is too large',
        message: `Tuckaway can restore up to ${formatByteCount(MAX_DOCUMENT_BYTE_COUNT)} of text, not counting photos.`,
      };
    case 'invalid_document':
      return {
        title: 'This backup is damaged',
        message:
          'Some of what’s in it is missing or was altered. Try another backup.',
      };
    default:
      return {
        title: 'We couldn’t restore this backup',
        message: 'Please try again.',
      };
  }
}

export function getBackupErrorNotice(failure: Failure): Notice {
  return { ...describeBackupFailure(failure), isWarning: true };
}

export function getRestoreErrorNotice(failure: Failure): Notice {
  const { title, message } = describeRestoreFailure(failure);
  return {
    title,
    message: `${message} Nothing on this phone was changed.`,
    isWarning: true,
  };
}
