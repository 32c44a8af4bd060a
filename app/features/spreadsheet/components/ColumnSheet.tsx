import { type ReactElement, useState } from 'react';

import { Button } from '@app/components/Button';
import { CheckIndicator } from '@app/components/CheckIndicator';
import { ListRow } from '@app/components/ListRow';
import { ListSection } from '@app/components/ListSection';
import { SheetLayout } from '@app/components/overlays/SheetLayout';
import { Touchable } from '@app/components/Touchable';
import { canJoinColumns, type Column } from '@app/domain/spreadsheet/columns';
import { FIELD_LABELS } from '@app/domain/spreadsheet/fieldLabels';
import type { ImportField } from '@app/domain/spreadsheet/importEntry';

/** `sampleText` is the column's first value. */
export type ColumnOption = Column & { sampleText: string };

type Props = {
  field: ImportField;
  options: ColumnOption[];
  onSelect(columnIndexes: number[]): void;
};

function SingleColumnList({ field, options, onSelect }: Props): ReactElement {
  return (
    <ListSection>
      {options.map(option => (
        <ListRow
          key={option.index}
          title={option.label}
          subtitle={option.sampleText}
          isSelected={option.field === field}
          onPress={() => onSelect([option.index])}
        />
      ))}
      <ListRow
        title="None"
        isSelected={options.every(option => option.field !== field)}
        onPress={() => onSelect([])}
      />
    </ListSection>
  );
}

function MultipleColumnList({ field, options, onSelect }: Props): ReactElement {
  const [indexes, setIndexes] = useState(
    options.filter(option => option.field === field).map(({ index }) => index),
  );

  function renderOption({
    index,
    label,
    sampleText,
  }: ColumnOption): ReactElement {
    const isChecked = indexes.includes(index);
    const otherIndexes = indexes.filter(otherIndex => otherIndex !== index);
    return (
      <Touchable
        key={index}
        role="checkbox"
        label={`${label}, ${sampleText}`}
        aria-checked={isChecked}
        onPress={() =>
          setIndexes(isChecked ? otherIndexes : [...indexes, index])
        }
      >
        <ListRow
          title={label}
          subtitle={sampleText}
          leading={<CheckIndicator isChecked={isChecked} />}
        />
      </Touchable>
    );
  }

  return (
    <>
      <ListSection separatorInset="icon">
        {options.map(renderOption)}
      </ListSection>
      <Button label="Done" onPress={() => onSelect(indexes)} />
    </>
  );
}

export function ColumnSheet(props: Props): ReactElement {
  const title = FIELD_LABELS[props.field];
  return canJoinColumns(props.field) ? (
    <SheetLayout title={title} message="Choose the columns that go here.">
      <MultipleColumnList {...props} />
    </SheetLayout>
  ) : (
    <SheetLayout title={title} message="Choose the column that goes here.">
      <SingleColumnList {...props} />
    </SheetLayout>
  );
}
