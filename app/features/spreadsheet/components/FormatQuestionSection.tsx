import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';

import { SectionFrame } from '@app/components/SectionFrame';
import { SegmentedControl } from '@app/components/SegmentedControl';
import { formatLongDate } from '@app/domain/formatting';
import { formatPrice } from '@app/domain/price';
import type {
  CellFormat,
  FormatQuestion,
} from '@app/domain/spreadsheet/columnValues';
import { useSettings } from '@app/hooks/useSettings';

import { formatExcerpt } from '../previewText';

type Props = {
  question: FormatQuestion;
  answer: CellFormat | null;
  onAnswer(answer: CellFormat): void;
};

export function FormatQuestionSection({
  question: { column, text, options },
  answer,
  onAnswer,
}: Props): ReactElement {
  const { currencyCode } = useSettings();
  const title = `What does ${formatExcerpt(text)} mean?`;

  function formatValue(value: string | number): string {
    if (typeof value === 'string') {
      return formatLongDate(parseISO(value));
    }
    return column.field === 'unitPrice'
      ? formatPrice(value, currencyCode)
      : String(value);
  }

  return (
    <SectionFrame
      title={title}
      footer={`We’ll read the rest of “${formatExcerpt(column.label)}” the same way.`}
    >
      <SegmentedControl
        label={title}
        options={options.map(option => ({
          value: option.format,
          label: formatValue(option.value),
        }))}
        value={answer}
        onChange={onAnswer}
      />
    </SectionFrame>
  );
}
