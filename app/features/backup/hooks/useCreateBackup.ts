import { useOverlays } from '@app/components/overlays/OverlayContext';
import { pluralize } from '@app/domain/formatting';
import { useCreateBackupMutation } from '@app/redux/endpoints/backup';
import { useServices } from '@app/services/ServicesContext';

import { getBackupErrorNotice } from '../errorNotices';
import { useNoticeSheet } from './useNoticeSheet';

function getSavedMessage(missingPhotoCount: number): string {
  return missingPhotoCount === 0
    ? 'Backup saved.'
    : `Backup saved, without ${pluralize(missingPhotoCount, 'photo')} that we couldn’t find on this phone.`;
}

export function useCreateBackup(): { startBackup(): void; isRunning: boolean } {
  const { documentPicker } = useServices();
  const { runWithProgress, showToast } = useOverlays();
  const showNotice = useNoticeSheet();
  const [createBackup, { isLoading }] = useCreateBackupMutation();

  async function startBackup(): Promise<void> {
    const { data, error } = await runWithProgress(
      'Making your backup…',
      onProgress =>
        createBackup({
          saveArchive: path =>
            documentPicker.saveDocument(path, 'application/zip'),
          onProgress,
        }),
    );
    if (error) {
      await showNotice(getBackupErrorNotice(error));
    } else if (data.isSaved) {
      showToast({ message: getSavedMessage(data.missingPhotoCount) });
    }
  }

  return { startBackup, isRunning: isLoading };
}
