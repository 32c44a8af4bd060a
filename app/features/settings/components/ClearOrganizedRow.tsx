import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { formatCount, pluralize } from '@app/domain/formatting';
import { mergeStatusCounts } from '@app/domain/stats';
import { useConfirmedDelete } from '@app/hooks/useConfirmedDelete';
import { useClearOrganizedItemsMutation } from '@app/redux/endpoints/items';
import { useListSpaceSummariesQuery } from '@app/redux/endpoints/spaces';
import { SWATCHES } from '@app/theme/theme';

/** Undefined until the count has loaded. */
function useOrganizedCount(): number | undefined {
  const isFocused = useIsFocused();
  const { data: spaces } = useListSpaceSummariesQuery(undefined, {
    skip: !isFocused,
  });
  return spaces && mergeStatusCounts(spaces).organized;
}

export function ClearOrganizedRow(): ReactElement {
  const confirmAndDelete = useConfirmedDelete();
  const organizedCount = useOrganizedCount();
  const [clearOrganizedItems, { isLoading }] = useClearOrganizedItemsMutation();

  async function confirmAndClear(): Promise<void> {
    await confirmAndDelete({
      subject: pluralize(organizedCount ?? 0, 'organized item'),
      message:
        'Photos and history are deleted too, and this can’t be undone. Stats still counts what you’ve let go each month.',
      runDelete: clearOrganizedItems,
    });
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
