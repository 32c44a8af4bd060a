import { useOverlays } from '@app/components/overlays/OverlayContext';
import type { MutationResult } from '@app/redux/api';
import { useServices } from '@app/services/ServicesContext';

import { useWriteErrorToast } from './useWriteErrorToast';

type DeleteRequest = {
  /** Names what is deleted, in the alert and the toast. */
  subject: string;
  message: string;
  runDelete(): Promise<MutationResult>;
};

/** Returns a function that asks, deletes, shows the result, and resolves to whether it deleted. */
export function useConfirmedDelete(): (
  request: DeleteRequest,
) => Promise<boolean> {
  const { dialogPresenter } = useServices();
  const { showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();

  return async ({ subject, message, runDelete }) => {
    const isConfirmed = await dialogPresenter.requestConfirmation({
      title: `Delete ${subject}?`,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return false;
    }
    const { error } = await runDelete();
    if (error) {
      showWriteError(error);
      return false;
    }
    showToast({ message: `${subject} deleted` });
    return true;
  };
}
