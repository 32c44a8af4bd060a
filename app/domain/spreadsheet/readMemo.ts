import { MAX_MEMO_LENGTH } from '../item';
import { truncateText } from './cellText';
import { readCell } from './columns';
import type { RowReader } from './RowReader';

type MemoPart = { label: string; text: string };

/** Returns the labels of the `parts` that end after `keptLength` code units. */
function listCutLabels(parts: MemoPart[], keptLength: number): string[] {
  let startIndex = 0;
  return parts.flatMap(({ label, text }) => {
    const endIndex = startIndex + text.length;
    startIndex = endIndex + '\n'.length;
    return endIndex > keptLength ? [label] : [];
  });
}

/**
 * Joins the notes, then a "Label: text" line for each rejected cell and each column
 * without a field. Call it last, after the other fields have rejected their cells.
 */
export function readMemo(reader: RowReader, storedMemo = ''): string {
  const cells = reader.getColumns('memo').map(column => ({
    label: column.label,
    text: readCell(reader.row.cells, column),
    isNote: column.kind === 'notes',
  }));
  const noteCells = cells.filter(cell => cell.isNote);
  const notes =
    noteCells.length > 0 ? noteCells : [{ label: 'Memo', text: storedMemo }];
  // A line that an earlier import added is not added again.
  const noteLines = `\n${notes.map(note => note.text).join('\n')}\n`;
  const details = [
    ...reader.rejectedCells,
    ...cells.filter(cell => !cell.isNote),
  ]
    .filter(({ text }) => text !== '')
    .map(({ label, text }) => ({ label, text: `${label}: ${text}` }))
    .filter(({ text }) => !noteLines.includes(`\n${text}\n`));

  const parts = [...notes.filter(({ text }) => text !== ''), ...details];
  const fullMemo = parts.map(({ text }) => text).join('\n');
  const memo = truncateText(fullMemo, MAX_MEMO_LENGTH);
  if (memo !== fullMemo) {
    const cutLabels = listCutLabels(parts, memo.length);
    reader.addWarning('memo_overflow', 'memo', cutLabels.join(', '));
  }
  return memo;
}
