import { useOverlays } from '@app/components/overlays/OverlayContext';
import { formatCount } from '@app/domain/formatting';
import { useSpaces } from '@app/hooks/useSpaces';
import { useLazyListItemsByIdsQuery } from '@app/redux/endpoints/itemLists';
import { useServices } from '@app/services/ServicesContext';

import { formatSharedList } from '../formatSharedList';

// Android passes shared text in a Binder transaction, which is limited to 1 MB.
const MAX_SHARED_ITEM_COUNT = 1000;

/** Returns a function that opens the share sheet with a text list of the items. */
export function useShareItems(): (itemIds: string[]) => Promise<void> {
  const { shareSheet } = useServices();
  const { showToast } = useOverlays();
  const spaces = useSpaces();
  const [listItemsByIds] = useLazyListItemsByIdsQuery();

  return async itemIds => {
    if (itemIds.length > MAX_SHARED_ITEM_COUNT) {
      showToast({
        message: `You can share up to ${formatCount(MAX_SHARED_ITEM_COUNT)} items at a time. For more, export a spreadsheet from Settings.`,
      });
      return;
    }
    try {
      const items = await listItemsByIds(itemIds).unwrap();
      await shareSheet.shareText(formatSharedList(items, spaces));
    } catch {
      showToast({ message: 'We couldn’t share that list. Please try again.' });
    }
  };
}
