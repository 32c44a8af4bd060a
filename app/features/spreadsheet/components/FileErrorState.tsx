import type { ReactElement } from 'react';

import { EmptyState } from '@app/components/EmptyState';
import { IconCircle } from '@app/components/IconCircle';
import { ScreenScrollView } from '@app/components/ScreenScrollView';
import { formatCount } from '@app/domain/formatting';
import {
  MAX_COLUMN_COUNT,
  MAX_FILE_MEGABYTES,
  MAX_ROW_COUNT,
} from '@app/domain/spreadsheet/importLimits';
import type { FileError } from '@app/domain/spreadsheet/table';

type Props = {
  /** Undefined if reading failed for a reason other than the file's content. */
  fileError: FileError | undefined;
  onPickFile(): void;
};

function describeFileError(fileError: FileError | undefined): {
  title: string;
  message: string;
} {
  switch (fileError?.code) {
    case 'not_utf8':
      return {
        title: 'Save it as “CSV UTF-8” first',
        message:
          'In Excel, choose File, Save As, then CSV UTF-8. In Numbers or Google Sheets, export it as CSV.',
      };
    case 'too_large':
      return {
        title: 'That file is too large',
        message: `A spreadsheet can be up to ${MAX_FILE_MEGABYTES} MB. Split it into smaller files and import each one.`,
      };
    case 'too_many_rows':
      return {
        title: 'That file has too many rows',
        message: `A spreadsheet can have up to ${formatCount(MAX_ROW_COUNT)} rows. Split it into smaller files and import each one.`,
      };
    case 'too_many_columns':
      return {
        title: 'That file has too many columns',
        message: `A spreadsheet can have up to ${MAX_COLUMN_COUNT} columns, with each item in a row of its own.`,
      };
    case 'no_rows':
      return {
        title: 'That file has no items',
        message:
          'It needs a row of column names, such as Name and Space, and then a row for each item.',
      };
    case 'invalid_quotes':
      return {
        title: `Row ${formatCount(fileError.rowNumber)} has a stray quotation mark`,
        message:
          'We can’t tell where that row ends. Remove the mark, or open the file in a spreadsheet app and save it as CSV UTF-8.',
      };
    case undefined:
      return {
        title: 'We couldn’t read that file',
        message: 'Nothing has changed. Please choose it again.',
      };
  }
}

export function FileErrorState({ fileError, onPickFile }: Props): ReactElement {
  return (
    <ScreenScrollView>
      <EmptyState
        illustration={<IconCircle icon="file-alert" isWarning />}
        {...describeFileError(fileError)}
        action={{ label: 'Choose a file', onPress: onPickFile }}
      />
    </ScreenScrollView>
  );
}
