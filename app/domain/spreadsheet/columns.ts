import { capitalizeText } from '../text';
import { normalizeCell } from './cellText';
import { type ColumnKind, HEADER_RULES } from './headerSynonyms';
import type { ImportField } from './importEntry';

export type Column = {
  index: number;
  /** The header as the preview and the memo show it. */
  label: string;
  /** Null leaves the column out. */
  field: ImportField | null;
  kind: ColumnKind | null;
  /** Homebox writes 0, false or the year 1 where it has no value. */
  isZeroEmpty: boolean;
};

const HOMEBOX_PREFIX_PATTERN = /^hb[._ ]+(field[._ ]+)?/i;
const HOMEBOX_OPTIONAL_HEADER_PATTERN = /^hb[._ ]+(?!field|name)[a-z]/i;
const ZERO_VALUE_PATTERN = /^(0([.,]0+)?|false|0001-01-01.*)$/i;

/** Reduces a header to its letters: "Unit_Price (USD)" becomes "unitprice". */
function toHeaderKeyword(header: string): string {
  return normalizeCell(header).replace(/\([^()]*\)|[^a-z#]/g, '');
}

function splitKeywords(list: string | undefined): string[] {
  return list?.split(',').map(toHeaderKeyword) ?? [];
}

const KEYWORD_RULES = HEADER_RULES.flatMap(({ synonyms, requires, ...rule }) =>
  splitKeywords(synonyms).map(keyword => ({
    ...rule,
    keyword,
    requiredKeywords: splitKeywords(requires),
  })),
);

export function canJoinColumns(field: ImportField | null): boolean {
  return field === null || field === 'memo' || field === 'containerName';
}

function formatLabel(header: string, index: number): string {
  const words = header
    .replace(HOMEBOX_PREFIX_PATTERN, '')
    .replace(/[\s_]+/g, ' ')
    .replace(/:$/, '');
  return words === '' ? `Column ${index + 1}` : capitalizeText(words);
}

export function matchColumns(headers: string[]): Column[] {
  const keywords = headers.map(toHeaderKeyword);
  const rulesByIndex = new Map<number, (typeof KEYWORD_RULES)[number]>();
  const matchedFields = new Set<ImportField | null>();
  const applicableRules = KEYWORD_RULES.filter(rule =>
    rule.requiredKeywords.every(keyword => keywords.includes(keyword)),
  );
  for (const rule of applicableRules) {
    keywords.forEach((keyword, index) => {
      const isFieldAvailable =
        canJoinColumns(rule.field) || !matchedFields.has(rule.field);
      if (
        keyword === rule.keyword &&
        isFieldAvailable &&
        !rulesByIndex.has(index)
      ) {
        rulesByIndex.set(index, rule);
        matchedFields.add(rule.field);
      }
    });
  }
  return headers.map((header, index) => {
    const rule = rulesByIndex.get(index);
    return {
      index,
      label: formatLabel(header, index),
      field: rule ? rule.field : 'memo',
      kind: rule?.kind ?? null,
      isZeroEmpty: HOMEBOX_OPTIONAL_HEADER_PATTERN.test(header),
    };
  });
}

/** Gives `field` exactly the columns at `indexes`. Its other columns go into the memo, or out of it. */
export function assignColumns(
  columns: Column[],
  field: ImportField,
  indexes: number[],
): Column[] {
  return columns.map(column => {
    if (indexes.includes(column.index)) {
      return { ...column, field };
    }
    return column.field === field
      ? { ...column, field: field === 'memo' ? null : 'memo' }
      : column;
  });
}

export function findColumnOfKind(
  columns: Column[],
  kind: ColumnKind,
): Column | undefined {
  return columns.find(column => column.kind === kind);
}

/** Returns an empty string if the file lacks `column` or the cell has no value. */
export function readCell(cells: string[], column: Column | undefined): string {
  const text = (column && cells[column.index]) ?? '';
  return column?.isZeroEmpty && ZERO_VALUE_PATTERN.test(text) ? '' : text;
}
