import { DisposalSheet } from '@app/components/DisposalSheet';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { STATUS_LABELS } from '@app/constants/statusLabels';
import type { DisposalMethod } from '@app/domain/disposal';
import { pluralize } from '@app/domain/formatting';
import type { ItemStatus } from '@app/domain/status';
import { itemsApi } from '@app/redux/endpoints/items';
import {
  useChangeItemsStatusMutation,
  useCompleteDisposalMutation,
} from '@app/redux/endpoints/itemUpdates';
import { useServices } from '@app/services/ServicesContext';

import { useAppStore } from './useAppStore';
import { useUndoToast } from './useUndoToast';
import { useWriteErrorToast } from './useWriteErrorToast';

/** Each function resolves to whether the update was saved. */
type ItemUpdates = {
  /** Awaits an undoable mutation, then shows `message` with Undo, or the error. */
  reportUpdate(
    mutation: Promise<{ error?: { code?: string } }>,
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
  const { dispatch } = useAppStore();
  const { hapticFeedback } = useServices();
  const { showSheet } = useOverlays();
  const showUndoToast = useUndoToast();
  const showWriteError = useWriteErrorToast();
  const [changeItemsStatus] = useChangeItemsStatusMutation();
  const [completeDisposal] = useCompleteDisposalMutation();

  async function promptDisposalMethod(): Promise<DisposalMethod | undefined> {
    const { data: disposalCount } = await dispatch(
      itemsApi.endpoints.countMonthDisposals.initiate(undefined, {
        subscribe: false,
        forceRefetch: true,
      }),
    );
    const message = disposalCount
      ? `That’s ${pluralize(disposalCount, 'thing')} let go this month.`
      : undefined;
    return showSheet(closeSheet => (
      <DisposalSheet message={message} onClose={closeSheet} />
    ));
  }

  function reportResult(
    error: { code?: string } | undefined,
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
      const disposalMethod = isDisposal
        ? await promptDisposalMethod()
        : undefined;
      if (!disposalMethod) {
        return reportResult(error, message);
      }
      const disposal = await completeDisposal({
        itemIds: changedItemIds,
        disposalMethod,
      });
      return reportResult(
        undefined,
        disposal.error
          ? `${message}, but we couldn’t save where it went`
          : message,
      );
    },
  };
}
