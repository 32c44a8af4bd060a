import { useOverlays } from '@app/components/overlays/OverlayContext';
import { StatusSheet } from '@app/components/StatusSheet';
import { pluralize } from '@app/domain/formatting';
import type { ItemStatus } from '@app/domain/status';
import { useConfirmedDelete } from '@app/hooks/useConfirmedDelete';
import { useItemUpdates } from '@app/hooks/useItemUpdates';
import { useDeleteItemsMutation } from '@app/redux/endpoints/items';
import {
  useMarkItemsUsedMutation,
  useMoveItemsMutation,
} from '@app/redux/endpoints/itemUpdates';

import { useMovePrompt } from './useMovePrompt';
import { useShareItems } from './useShareItems';

export type BulkActionName =
  'moveItems' | 'changeStatus' | 'markUsed' | 'shareItems' | 'deleteItems';

/** Each action resolves to whether it saved a change. */
export function useBulkActions(
  itemIds: string[],
): Record<BulkActionName, () => Promise<boolean>> {
  const { showSheet } = useOverlays();
  const { reportUpdate, changeStatus } = useItemUpdates();
  const confirmAndDelete = useConfirmedDelete();
  const promptMove = useMovePrompt(itemIds);
  const shareItems = useShareItems();
  const [moveItems] = useMoveItemsMutation();
  const [markItemsUsed] = useMarkItemsUsedMutation();
  const [deleteItems] = useDeleteItemsMutation();
  const subject = pluralize(itemIds.length, 'item');

  return {
    moveItems: async () => {
      const choice = await promptMove();
      if (!choice) {
        return false;
      }
      const { space, containerName } = choice;
      return reportUpdate(
        moveItems({ itemIds, target: { spaceId: space.id, containerName } }),
        `${subject} moved to ${containerName || space.name}`,
      );
    },

    changeStatus: async () => {
      const status = await showSheet<ItemStatus>(closeSheet => (
        <StatusSheet onSelect={closeSheet} />
      ));
      return status !== undefined && changeStatus(itemIds, status, subject);
    },

    markUsed: () =>
      reportUpdate(markItemsUsed(itemIds), `${subject} marked used today`),

    shareItems: async () => {
      await shareItems(itemIds);
      return false;
    },

    deleteItems: () =>
      confirmAndDelete({
        subject,
        message: 'Photos and history are deleted too. This can’t be undone.',
        runDelete: () => deleteItems(itemIds),
      }),
  };
}
