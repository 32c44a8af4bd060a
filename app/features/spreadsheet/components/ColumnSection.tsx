import type { ReactElement } from 'react';

import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { useOverlays } from '@app/components/overlays/OverlayContext';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import {
  assignColumns,
  type Column,
  readCell,
} from '@app/domain/spreadsheet/columns';
import {
  FIELD_LABELS,
  IMPORT_FIELDS,
} from '@app/domain/spreadsheet/fieldLabels';
import type { ImportField } from '@app/domain/spreadsheet/importEntry';
import type { Table } from '@app/domain/spreadsheet/table';
import { useSettings } from '@app/hooks/useSettings';

import { formatExcerpt, formatNameList } from '../previewText';
import { type ColumnOption, ColumnSheet } from './ColumnSheet';

const MAX_LISTED_COLUMN_COUNT = 3;

type Props = {
  table: Table;
  columns: Column[];
  onChange(columns: Column[]): void;
};

function createOption(column: Column, { rows }: Table): ColumnOption {
  const sampleRow = rows.find(row => readCell(row.cells, column) !== '');
  return {
    ...column,
    label: formatExcerpt(column.label),
    sampleText: sampleRow
      ? formatExcerpt(readCell(sampleRow.cells, column))
      : 'Empty',
  };
}

export function ColumnSection({
  table,
  columns,
  onChange,
}: Props): ReactElement {
  const { showSheet } = useOverlays();
  const { currencyCode } = useSettings();
  const assignableColumns = columns.filter(
    ({ kind }) => kind !== 'tuckaway_id',
  );

  function listLabels(field: ImportField | null): string[] {
    return assignableColumns
      .filter(column => column.field === field)
      .map(column => column.label);
  }

  function isListed(field: ImportField): boolean {
    return field === 'name' || listLabels(field).length > 0;
  }

  async function selectColumns(field: ImportField): Promise<void> {
    const options = assignableColumns.map(column =>
      createOption(column, table),
    );
    const indexes = await showSheet<number[]>(closeSheet => (
      <ColumnSheet field={field} options={options} onSelect={closeSheet} />
    ));
    if (indexes) {
      onChange(assignColumns(columns, field, indexes));
    }
  }

  async function selectUnlistedField(): Promise<void> {
    const selectedField = await showSheet<ImportField>(closeSheet => (
      <SheetLayout title="What else is in your file?">
        <ListSection>
          {IMPORT_FIELDS.filter(field => !isListed(field)).map(field => (
            <ListRow
              key={field}
              title={FIELD_LABELS[field]}
              hasChevron
              onPress={() => closeSheet(field)}
            />
          ))}
        </ListSection>
      </SheetLayout>
    ));
    if (selectedField) {
      await selectColumns(selectedField);
    }
  }

  const { rowNumber } = table.headerRow;
  const footerSentences = [
    rowNumber > 1 && `We start at the column names in row ${rowNumber}.`,
    assignableColumns.length < columns.length &&
      'Rows with a Tuckaway ID update the items you already have.',
    isListed('unitPrice') && `Prices are read as ${currencyCode}.`,
    listLabels(null).length > 0 &&
      `Left out: ${formatNameList(listLabels(null))}.`,
  ];

  return (
    <ListSection
      title="Columns"
      footer={footerSentences.filter(Boolean).join(' ') || undefined}
    >
      {IMPORT_FIELDS.filter(isListed).map(field => (
        <ListRow
          key={field}
          title={FIELD_LABELS[field]}
          value={
            formatNameList(listLabels(field), MAX_LISTED_COLUMN_COUNT) ||
            'Choose a column'
          }
          valueTone={listLabels(field).length > 0 ? 'textSecondary' : 'accent'}
          hasChevron
          onPress={() => selectColumns(field)}
        />
      ))}
      {!IMPORT_FIELDS.every(isListed) && (
        <ListRow
          title="Match another column"
          titleTone="accent"
          onPress={selectUnlistedField}
        />
      )}
    </ListSection>
  );
}
