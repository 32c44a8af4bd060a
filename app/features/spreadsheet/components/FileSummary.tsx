import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@app/components/AppText';
import { IconTile } from '@app/components/IconTile';
import { ListSection } from '@app/components/ListSection';
import { formatCount, pluralize } from '@app/domain/formatting';
import type { ImportPlan } from '@app/domain/spreadsheet/importPlan';
import { SWATCHES } from '@app/theme/theme';

import { formatNameList } from '../previewText';

const MAX_LISTED_SPACE_COUNT = 12;

type Props = {
  fileName: string;
  rowCount: number;
  plan: ImportPlan;
};

function describeCounts(plan: ImportPlan, rowCount: number): string {
  const { addedCount, updatedCount, unchangedCount, newSpaceNames } = plan;
  const hasStoredItems = updatedCount + unchangedCount > 0;
  const counts = [
    addedCount > 0 &&
      pluralize(addedCount, hasStoredItems ? 'new item' : 'item'),
    updatedCount > 0 && `${formatCount(updatedCount)} to update`,
    unchangedCount > 0 && `${formatCount(unchangedCount)} unchanged`,
    newSpaceNames.length > 0 && pluralize(newSpaceNames.length, 'new space'),
  ];
  return counts.filter(Boolean).join(' · ') || pluralize(rowCount, 'row');
}

function describeLocations({
  newSpaceNames,
  locationRowCount,
}: ImportPlan): string | undefined {
  const sentences = [
    newSpaceNames.length > 0 &&
      `${newSpaceNames.length === 1 ? 'New space' : 'New spaces'}: ${formatNameList(newSpaceNames, MAX_LISTED_SPACE_COUNT)}.`,
    locationRowCount > 0 &&
      `${pluralize(locationRowCount, 'row is a place, not an item', 'rows are places, not items')}.`,
  ];
  return sentences.filter(Boolean).join(' ') || undefined;
}

export function FileSummary({ fileName, rowCount, plan }: Props): ReactElement {
  return (
    <ListSection footer={describeLocations(plan)}>
      <View style={styles.row}>
        <IconTile icon="file-table" colorHex={SWATCHES.green.light} size={44} />
        <View style={styles.texts}>
          <AppText weight="semibold" numberOfLines={2}>
            {fileName}
          </AppText>
          <AppText variant="footnote" tone="textSecondary">
            {describeCounts(plan, rowCount)}
          </AppText>
        </View>
      </View>
    </ListSection>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, padding: 14 },
  texts: { flex: 1 },
});
