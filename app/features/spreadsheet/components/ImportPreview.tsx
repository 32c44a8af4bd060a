import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionFrame } from '@app/components/SectionFrame';
import { useContentMargin } from '@app/components/useContentMargin';
import { pluralize } from '@app/domain/formatting';
import type {
  ImportPlan,
  ImportSource,
} from '@app/domain/spreadsheet/importPlan';
import { SPACING } from '@app/theme/theme';

import { useImportPlan } from '../hooks/useImportPlan';
import { ColumnSection } from './ColumnSection';
import { DefaultSpaceSection } from './DefaultSpaceSection';
import { FileSummary } from './FileSummary';
import { FormatQuestionSection } from './FormatQuestionSection';
import { ImportBar } from './ImportBar';
import { WarningRow } from './WarningRow';

type Props = {
  fileName: string;
  source: ImportSource;
  isCommitting: boolean;
  onImport(plan: ImportPlan): void;
};

export function ImportPreview({
  fileName,
  source,
  isCommitting,
  onImport,
}: Props): ReactElement {
  const paddingHorizontal = useContentMargin();
  const { options, plan, blocker, isStale, updateOptions } =
    useImportPlan(source);
  const { columns, formatAnswers, defaultSpaceName } = options;
  // Without a name column, every row would have the same warning.
  const warnings = blocker === 'missing_name_column' ? [] : plan.warnings;
  const warnedRowCount = new Set(warnings.map(({ rowNumber }) => rowNumber))
    .size;

  const header = (
    <View style={styles.header}>
      <FileSummary
        fileName={fileName}
        rowCount={source.table.rows.length}
        plan={plan}
      />
      <ColumnSection
        table={source.table}
        columns={columns}
        onChange={nextColumns => updateOptions({ columns: nextColumns })}
      />
      {plan.defaultSpaceItemCount > 0 && (
        <DefaultSpaceSection
          spaces={source.spaces}
          itemCount={plan.defaultSpaceItemCount}
          spaceName={defaultSpaceName}
          onChange={name => updateOptions({ defaultSpaceName: name })}
        />
      )}
      {plan.questions.map(question => (
        <FormatQuestionSection
          key={question.column.index}
          question={question}
          answer={formatAnswers[question.column.index] ?? null}
          onAnswer={answer =>
            updateOptions({
              formatAnswers: {
                ...formatAnswers,
                [question.column.index]: answer,
              },
            })
          }
        />
      ))}
      {warnedRowCount > 0 && (
        <SectionFrame
          title={`${pluralize(warnedRowCount, 'row needs', 'rows need')} a look`}
        />
      )}
    </View>
  );

  return (
    <View style={[styles.screen, isCommitting && styles.locked]}>
      <FlashList
        data={warnings}
        renderItem={({ item, index }) => (
          <WarningRow
            warning={item}
            isFirst={index === 0}
            isLast={index === warnings.length - 1}
          />
        )}
        ListHeaderComponent={header}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{
          paddingHorizontal,
          paddingBottom: SPACING.screenMargin,
        }}
      />
      <ImportBar
        itemCount={plan.entries.length}
        blocker={blocker}
        isBusy={isCommitting || isStale}
        onImport={() => onImport(plan)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
  locked: { pointerEvents: 'none' },
  header: { gap: SPACING.sectionGap, paddingTop: 2 },
});
