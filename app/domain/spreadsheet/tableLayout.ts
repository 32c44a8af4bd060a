import Papa from 'papaparse';

import { matchColumns } from './columns';
import { MAX_COLUMN_COUNT } from './importLimits';

const DELIMITERS = [',', ';', '\t', '|'];
const SAMPLE_LENGTH = 65_536;
const SAMPLE_ROW_COUNT = 30;

// A title or an item can equal one synonym by chance, as "Box" does.
const MIN_HEADER_SCORE = 2;

type TableLayout = { delimiter: string; headerRowNumber: number };

function parseSample(text: string, delimiter: string): string[][] {
  return Papa.parse<string[]>(text, { delimiter, preview: SAMPLE_ROW_COUNT })
    .data;
}

/** Counts the known headers. The name column counts twice. */
function scoreHeaderRow(cells: string[]): number {
  const columns = matchColumns(cells.slice(0, MAX_COLUMN_COUNT));
  const knownColumns = columns.filter(
    ({ field, kind }) => field !== 'memo' || kind !== null,
  );
  const hasNameColumn = columns.some(({ field }) => field === 'name');
  return knownColumns.length + Number(hasNameColumn);
}

function findLayoutByHeaders(sample: string): TableLayout | null {
  let bestLayout: TableLayout | null = null;
  let bestScore = MIN_HEADER_SCORE - 1;
  for (const delimiter of DELIMITERS) {
    for (const [index, cells] of parseSample(sample, delimiter).entries()) {
      const score = scoreHeaderRow(cells);
      if (score > bestScore) {
        bestScore = score;
        bestLayout = { delimiter, headerRowNumber: index + 1 };
      }
    }
  }
  return bestLayout;
}

/** Takes the first row that fills most of the table's width. */
function findLayoutByShape(sample: string): TableLayout {
  const { delimiter } = Papa.parse(sample, {
    delimitersToGuess: DELIMITERS,
    preview: SAMPLE_ROW_COUNT,
    skipEmptyLines: 'greedy',
  }).meta;
  const valueCounts = parseSample(sample, delimiter).map(
    cells => cells.filter(cell => cell.trim() !== '').length,
  );
  const width = Math.max(...valueCounts);
  const headerIndex = valueCounts.findIndex(count => count > width / 2);
  return { delimiter, headerRowNumber: headerIndex + 1 };
}

/** Finds the delimiter and the header row together, because titles above the header mislead a delimiter guess. */
export function findTableLayout(text: string): TableLayout {
  const sample = text.slice(0, SAMPLE_LENGTH).replace(/\r\n?/g, '\n');
  return findLayoutByHeaders(sample) ?? findLayoutByShape(sample);
}
