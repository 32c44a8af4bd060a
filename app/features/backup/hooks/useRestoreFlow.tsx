import { useState } from 'react';

import { useOverlays } from '@app/components/overlays/OverlayContext';
import type { RestoreOptions } from '@app/db/backup/restoreBackup';
import { stageBackup, type StagedBackup } from '@app/db/backup/stageBackup';
import { runInStagingDirectory } from '@app/db/backup/stagingDirectory';
import { tryDeletePath } from '@app/db/writes/photoFiles';
import { pluralize } from '@app/domain/formatting';
import { toOperationError } from '@app/domain/operationError';
import { useServices } from '@app/services/ServicesContext';

import type { Notice } from '../components/NoticeSheet';
import {
  type Replacement,
  RestorePreviewSheet,
} from '../components/RestorePreviewSheet';
import { describeBackupCounts } from '../describeCounts';
import { type Failure, getRestoreErrorNotice } from '../errorNotices';
import { useNoticeSheet } from './useNoticeSheet';

/** The database that a restore writes to. */
type RestoreTarget = {
  describeReplacement(): Promise<Replacement>;
  /** Reports a failure by returning it or by throwing. */
  commitBackup(options: RestoreOptions): Promise<Failure | undefined>;
  /** Called after the user has seen the result. */
  onRestored?(): void;
};

type Outcome =
  | { status: 'cancelled' }
  | { status: 'failed'; failure: Failure }
  | { status: 'restored'; backup: StagedBackup };

export type RestoreFlow = { startRestore(): void; isRunning: boolean };

function getRestoredNotice(backup: StagedBackup): Notice {
  const summary = `${describeBackupCounts(backup)} are on this phone now.`;
  const missingPhotos = pluralize(
    backup.missingPhotoCount,
    'photo was',
    'photos were',
  );
  return {
    title: 'Backup restored',
    message:
      backup.missingPhotoCount === 0
        ? summary
        : `${summary} ${missingPhotos} missing from the backup.`,
    isWarning: false,
  };
}

/**
 * Picks a file, validates it, asks for confirmation and restores it. It needs
 * no store, and it runs to its end even if the calling component unmounts.
 */
export function useRestoreFlow(target: RestoreTarget): RestoreFlow {
  const services = useServices();
  const { runWithProgress, showSheet } = useOverlays();
  const showNotice = useNoticeSheet();
  const [isRunning, setIsRunning] = useState(false);

  async function confirmAndCommit(backup: StagedBackup): Promise<Outcome> {
    const replacement = await target.describeReplacement();
    const isConfirmed = await showSheet<boolean>(closeSheet => (
      <RestorePreviewSheet
        backup={backup}
        replacement={replacement}
        onClose={closeSheet}
      />
    ));
    if (!isConfirmed) {
      return { status: 'cancelled' };
    }
    // A new phone lacks the permission, without which the restored reminders would turn off.
    if (backup.backupDocument.settings.remindersEnabled) {
      await services.reminderScheduler
        .requestPermission()
        .catch(services.crashReporter.captureException);
    }
    const failure = await runWithProgress(
      'Restoring your backup…',
      onProgress => target.commitBackup({ backup, onProgress }),
    );
    return failure
      ? { status: 'failed', failure }
      : { status: 'restored', backup };
  }

  async function pickAndRestore(): Promise<Outcome> {
    const file = await services.documentPicker.pickDocument('backup');
    if (!file) {
      return { status: 'cancelled' };
    }
    return runInStagingDirectory(services, async stagingDirectory => {
      const backup = await runWithProgress(
        'Checking your backup…',
        onProgress =>
          stageBackup(services, file.path, stagingDirectory, onProgress),
      );
      return confirmAndCommit(backup);
    }).finally(() => tryDeletePath(services, file.path));
  }

  function handleException(exception: unknown): Outcome {
    const failure = toOperationError(exception);
    if (failure.code === 'unknown') {
      services.crashReporter.captureException(exception);
    }
    return { status: 'failed', failure };
  }

  async function startRestore(): Promise<void> {
    setIsRunning(true);
    const outcome = await pickAndRestore().catch(handleException);
    setIsRunning(false);
    if (outcome.status === 'failed') {
      await showNotice(getRestoreErrorNotice(outcome.failure));
    } else if (outcome.status === 'restored') {
      await showNotice(getRestoredNotice(outcome.backup));
      target.onRestored?.();
    }
  }

  return { startRestore, isRunning };
}
