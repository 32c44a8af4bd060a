import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { countDaysBetween } from '@app/domain/calendarDate';
import { formatDaysAgo, pluralize } from '@app/domain/formatting';
import { useSettings } from '@app/hooks/useSettings';
import { useToday } from '@app/hooks/useToday';
import { useGetDatasetCountsQuery } from '@app/redux/endpoints/backup';

import { useCreateBackup } from '../hooks/useCreateBackup';

export function BackupCard(): ReactElement {
  const { lastBackupAt } = useSettings();
  const today = useToday();
  const isFocused = useIsFocused();
  const { data: counts } = useGetDatasetCountsQuery(undefined, {
    skip: !isFocused,
  });
  const { startBackup, isRunning } = useCreateBackup();
  const itemsText =
    counts && counts.itemCount > 1
      ? pluralize(counts.itemCount, 'item')
      : 'your items';

  return (
    <ListSection>
      <View style={styles.card}>
        <IconTile
          icon={lastBackupAt ? 'shield-check' : 'shield-outline'}
          size={72}
        />
        <AppText role="heading" variant="sectionTitle" style={styles.title}>
          {lastBackupAt
            ? `Last backup ${formatDaysAgo(countDaysBetween(lastBackupAt, today))}`
            : 'No backup yet'}
        </AppText>
        <AppText variant="callout" tone="textSecondary" style={styles.message}>
          {`One file with all ${itemsText}, their photos and their history. You choose where it goes.`}
        </AppText>
        <Button
          label="Back up now"
          isDisabled={isRunning}
          onPress={startBackup}
          style={styles.button}
        />
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', padding: 16, paddingTop: 24 },
  title: { marginTop: 14, textAlign: 'center' },
  message: { maxWidth: 300, marginTop: 5, textAlign: 'center' },
  button: { alignSelf: 'stretch', marginTop: 18 },
});
