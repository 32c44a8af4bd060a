import type { ReactElement } from 'react';

import { DisposalSheet } from '@app/components/DisposalSheet';
import { ListRow } from '@app/components/ListRow';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { DISPOSAL_LABELS } from '@app/constants/disposalLabels';
import type { DisposalMethod } from '@app/domain/disposal';
import type { Item } from '@app/domain/item';
import { useItemUpdates } from '@app/hooks/useItemUpdates';
import { useSetDisposalMethodMutation } from '@app/redux/endpoints/itemUpdates';

type Props = { item: Item };

export function DisposalRow({ item }: Props): ReactElement {
  const { showSheet } = useOverlays();
  const { reportUpdate } = useItemUpdates();
  const [setDisposalMethod] = useSetDisposalMethodMutation();

  async function changeDisposalMethod(): Promise<void> {
    const disposalMethod = await showSheet<DisposalMethod>(closeSheet => (
      <DisposalSheet onClose={closeSheet} />
    ));
    if (disposalMethod && disposalMethod !== item.disposalMethod) {
      await reportUpdate(
        setDisposalMethod({ itemIds: [item.id], disposalMethod }),
        `“${item.name}” marked ${DISPOSAL_LABELS[disposalMethod]}`,
      );
    }
  }

  return (
    <ListRow
      title="Where it went"
      value={
        item.disposalMethod
          ? DISPOSAL_LABELS[item.disposalMethod]
          : 'Not recorded'
      }
      hasChevron
      onPress={changeDisposalMethod}
    />
  );
}
