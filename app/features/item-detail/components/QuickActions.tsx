import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { StatusSheet } from '@app/components/StatusSheet';
import type { Item } from '@app/domain/item';
import type { ItemStatus } from '@app/domain/status';
import { useItemUpdates } from '@app/hooks/useItemUpdates';
import { useMarkItemsUsedMutation } from '@app/redux/endpoints/itemUpdates';

type Props = { item: Item };

export function QuickActions({ item }: Props): ReactElement {
  const { showSheet } = useOverlays();
  const { reportUpdate, changeStatus } = useItemUpdates();
  const [markItemsUsed] = useMarkItemsUsedMutation();
  const subject = `“${item.name}”`;

  function markItemUsed(): void {
    reportUpdate(markItemsUsed([item.id]), `${subject} marked used today`);
  }

  async function selectStatus(): Promise<void> {
    const status = await showSheet<ItemStatus>(closeSheet => (
      <StatusSheet currentStatus={item.status} onSelect={closeSheet} />
    ));
    if (status && status !== item.status) {
      await changeStatus([item.id], status, subject);
    }
  }

  return (
    <View style={styles.buttons}>
      <Button
        label="Used today"
        icon="check"
        onPress={markItemUsed}
        style={styles.button}
      />
      <Button
        label="Change status"
        icon="swap-horizontal"
        variant="secondary"
        onPress={selectStatus}
        style={styles.button}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  button: { flexGrow: 1, minWidth: '46%' },
});
