import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { formatCount, pluralize } from '@app/domain/formatting';
import { useWriteErrorToast } from '@app/hooks/useWriteErrorToast';
import { useClearOrganizedItemsMutation } from '@app/redux/endpoints/items';
import { useListSpaceSummariesQuery } from '@app/redux/endpoints/spaces';
import { useServices } from '@app/services/ServicesContext';
import { SWATCHES } from '@app/theme/theme';

/** Undefined until the count has loaded. */
function useOrganizedCount(): number | undefined {
  const isFocused = useIsFocused();
  const { data: spaces } = useListSpaceSummariesQuery(undefined, {
    skip: !isFocused,
  });
  return spaces?.reduce((sum, space) => sum + space.statusCounts.organized, 0);
}

export function ClearOrganizedRow(): ReactElement {
  const { dialogPresenter } = useServices();
  const { showToast } = useOverlays();
  const showWriteError = useWriteErrorToast();
  const organizedCount = useOrganizedCount();
  const [clearOrganizedItems, { isLoading }] = useClearOrganizedItemsMutation();

  async function confirmAndClear(): Promise<void> {
    const countText = pluralize(organizedCount ?? 0, 'organized item');
    const isConfirmed = await dialogPresenter.requestConfirmation({
      title: `Delete ${countText}?`,
      message:
        'Photos and history are deleted too, and this can’t be undone. Stats still counts what you’ve let go each month.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const { error } = await clearOrganizedItems();
    if (error) {
      showWriteError(error);
    } else {
      showToast({ message: `${countText} deleted` });
    }
  }

  return (
    <ListRow
      title="Clear organized items"
      titleTone="danger"
      value={
        organizedCount === undefined ? undefined : formatCount(organizedCount)
      }
      leading={<IconTile icon="broom" colorHex={SWATCHES.red.light} />}
      isDisabled={!organizedCount || isLoading}
      onPress={confirmAndClear}
    />
  );
}
