export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims `text` and strips NUL, at which the phone's SQLite driver truncates. */
export function sanitizeText(text: string): string {
  return text.replaceAll('\0', '').trim();
}

/** Folds case, accents and apostrophe styles, for searching. */
export function toSearchKey(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .normalize('NFC')
    .toLowerCase()
    .replaceAll('ς', 'σ')
    .replace(/[‘’ʼ]/g, "'");
}

const SORT_KEY_DIGIT_COUNT = 8;

/** Also zero-pads numbers, so that SQLite orders "Vol. 2" before "Vol. 10". */
export function toSortKey(text: string): string {
  return toSearchKey(text).replace(/\d+/g, digits =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, '0'),
  );
}

/** Folds case in every script and keeps accents, for comparing names. */
export function foldCase(text: string): string {
  return text.toLowerCase().toUpperCase().normalize('NFC');
}

const nameCollator = new Intl.Collator('en', { numeric: true });

/** Orders alphabetically, with "Box 2" before "Box 10". */
export function compareNames(left: string, right: string): number {
  return nameCollator.compare(left, right);
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}
