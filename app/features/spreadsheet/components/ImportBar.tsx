import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@app/components/AppText';
import { Button } from '@app/components/Button';
import { useContentMargin } from '@app/components/useContentMargin';
import { MAX_BACKUP_ITEM_COUNT } from '@app/domain/backup/backupDocument';
import { formatCount, pluralize } from '@app/domain/formatting';
import type { ImportBlocker } from '@app/domain/spreadsheet/importBlocker';
import { MAX_NEW_SPACE_COUNT } from '@app/domain/spreadsheet/importLimits';
import { SPACING } from '@app/theme/theme';
import { useTheme } from '@app/theme/ThemeProvider';
import { MAX_BAR_FONT_SCALE } from '@app/theme/typography';

const BLOCKER_MESSAGES: Record<ImportBlocker, string> = {
  missing_name_column:
    'Choose a column for Name. If your file has no row of column names, add one first.',
  too_many_items: `That would take you past ${formatCount(MAX_BACKUP_ITEM_COUNT)} items, the most that a backup can restore.`,
  too_many_spaces: `An import can add up to ${MAX_NEW_SPACE_COUNT} spaces. Check which column goes into Space.`,
  missing_space: 'Choose a space, below the columns, to continue.',
  unanswered_question: 'Answer the question below the columns to continue.',
  no_changes: 'Nothing in this file is new or different.',
};

type Props = {
  itemCount: number;
  blocker: ImportBlocker | null;
  isBusy: boolean;
  onImport(): void;
};

export function ImportBar({
  itemCount,
  blocker,
  isBusy,
  onImport,
}: Props): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingHorizontal = useContentMargin();
  const paddingBottom = Math.max(insets.bottom, SPACING.screenMargin);
  return (
    <View
      style={[
        styles.bar,
        { paddingHorizontal, paddingBottom },
        { backgroundColor: colors.surface, borderColor: colors.separator },
      ]}
    >
      {blocker && (
        <AppText
          variant="footnote"
          tone="textSecondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.message}
        >
          {BLOCKER_MESSAGES[blocker]}
        </AppText>
      )}
      <Button
        label={
          itemCount === 0 ? 'Import' : `Import ${pluralize(itemCount, 'item')}`
        }
        isDisabled={blocker !== null}
        isBusy={isBusy}
        onPress={onImport}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: 8, paddingTop: 12, borderTopWidth: StyleSheet.hairlineWidth },
  message: { textAlign: 'center' },
});
