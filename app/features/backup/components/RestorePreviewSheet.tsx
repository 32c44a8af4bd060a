import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import type { StagedBackup } from '@app/db/backup/stageBackup';
import { formatDate, pluralize } from '@app/domain/formatting';
import { SWATCHES } from '@app/theme/theme';

import { describeBackupCounts } from '../describeCounts';

/** Describes the data that a restore would replace. */
export type Replacement = {
  title: string;
  consequence: string;
  isDestructive: boolean;
};

type Props = {
  backup: StagedBackup;
  replacement: Replacement;
  onClose(isConfirmed: boolean): void;
};

export function RestorePreviewSheet({
  backup,
  replacement,
  onClose,
}: Props): ReactElement {
  const { backupDocument, missingPhotoCount } = backup;
  return (
    <SheetLayout
      title="Restore this backup?"
      message={`It was made on ${formatDate(new Date(backupDocument.createdAt))}.`}
    >
      <ListSection title="In this backup" separatorInset="icon">
        <ListRow
          leading={
            <IconTile icon="backup-restore" colorHex={SWATCHES.blue.light} />
          }
          title={describeBackupCounts(backup)}
          subtitle="With their history and your settings."
        />
        {missingPhotoCount > 0 && (
          <ListRow
            leading={
              <IconTile icon="image-off" colorHex={SWATCHES.orange.light} />
            }
            title={`${pluralize(missingPhotoCount, 'photo is', 'photos are')} missing`}
            subtitle="Every item will still be restored."
          />
        )}
      </ListSection>
      <ListSection title="What it replaces">
        <ListRow
          leading={
            <IconTile
              icon="cellphone"
              colorHex={
                SWATCHES[replacement.isDestructive ? 'red' : 'slate'].light
              }
            />
          }
          title={replacement.title}
          subtitle={replacement.consequence}
        />
      </ListSection>
      <View style={styles.buttons}>
        {replacement.isDestructive ? (
          <ListSection>
            <Button
              label="Replace everything"
              variant="destructive"
              onPress={() => onClose(true)}
            />
          </ListSection>
        ) : (
          <Button label="Restore" onPress={() => onClose(true)} />
        )}
        <Button label="Cancel" variant="plain" onPress={() => onClose(false)} />
      </View>
    </SheetLayout>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: 4, marginTop: 4 },
});
