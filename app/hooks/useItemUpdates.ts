import { STATUS_LABELS } from '@app/constants/statusLabels';
import type { ItemStatus } from '@app/domain/status';
import type { EndpointError, MutationResult } from '@app/redux/api';
import { useChangeItemsStatusMutation } from '@app/redux/endpoints/itemUpdates';
import { useServices } from '@app/services/ServicesContext';

import { useDisposalPrompt } from './useDisposalPrompt';
import { useUndoToast } from './useUndoToast';
import { useWriteErrorToast } from './useWriteErrorToast';

/** Each function resolves to whether the update was saved. */
type ItemUpdates = {
  /** Awaits an undoable mutation, then shows `message` with Undo, or the error. */
  reportUpdate(
    mutation: Promise<MutationResult>,
    message: string,
  ): Promise<boolean>;
  /** Asks for the disposal method after a change to organized. `subject` names the items in the toast. */
  changeStatus(
    itemIds: string[],
    status: ItemStatus,
    subject: string,
  ): Promise<boolean>;
};

export function useItemUpdates(): ItemUpdates {
  const { hapticFeedback } = useServices();
  const promptDisposal = useDisposalPrompt();
  const showUndoToast = useUndoToast();
  const showWriteError = useWriteErrorToast();
  const [changeItemsStatus] = useChangeItemsStatusMutation();

  function reportResult(
    error: EndpointError | undefined,
    message: string,
  ): boolean {
    if (error) {
      showWriteError(error);
      return false;
    }
    hapticFeedback.playImpact();
    showUndoToast(message);
    return true;
  }

  return {
    reportUpdate: async (mutation, message) =>
      reportResult((await mutation).error, message),
    changeStatus: async (itemIds, status, subject) => {
      const message = `${subject} marked ${STATUS_LABELS[status]}`;
      const { data: changedItemIds = [], error } = await changeItemsStatus({
        itemIds,
        status,
      });
      const isDisposal = status === 'organized' && changedItemIds.length > 0;
      return reportResult(
        error,
        isDisposal ? await promptDisposal(changedItemIds, message) : message,
      );
    },
  };
}
