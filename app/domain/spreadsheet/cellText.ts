/**
 * Matches text that the export prefixes with an apostrophe. It also matches after
 * leading apostrophes, so that removing one always restores the original text.
 */
export const FORMULA_PATTERN = /^['\s]*[=+\-@＝＋－＠]/;

export function unescapeFormula(text: string): string {
  return text.startsWith("'") && FORMULA_PATTERN.test(text)
    ? text.slice(1).trimStart()
    : text;
}

/** False for an empty cell, and for placeholders such as "-" and "n/a". */
export function hasValue(text: string): boolean {
  return !/^([-–—]*|n\/?a|null|none)$/i.test(text);
}

/** Lowercases `text`, and replaces full-width characters and no-break spaces. */
export function normalizeCell(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}

/** Drops case and word separators: "To_Organize." becomes "toorganize". */
export function toKeyword(text: string): string {
  return normalizeCell(text).replace(/[\s_.-]/g, '');
}

export function truncateText(text: string, maxLength: number): string {
  return text.length <= maxLength
    ? text
    : // A code point has at most two code units.
      Array.from(text.slice(0, maxLength * 2))
        .slice(0, maxLength)
        .join('')
        .trimEnd();
}
