/** Prices are integers in thousandths of a unit, whatever the currency. */
export const PRICE_SCALE = 1000;

export const MAX_UNIT_PRICE = 999_999_999_999 * PRICE_SCALE;

export type DecimalSeparator = '.' | ',';

// Groups of two digits are the Indian system's, as in 1,24,900.
const NUMBER_PATTERNS: Record<DecimalSeparator, RegExp> = {
  '.': /^(\d*|[1-9]\d{0,2}(?:,\d{2,3})*,\d{3})(?:\.(\d*))?$/,
  ',': /^(\d*|[1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
};

/** Returns null unless `text` is a valid price with `separator` as its decimal separator. */
export function parsePriceWithSeparator(
  text: string,
  separator: DecimalSeparator,
): number | null {
  const numberText = text.trim().replace(/[\s'’](?=\d{3}(\D|$))/g, '');
  const match = NUMBER_PATTERNS[separator].exec(numberText);
  if (!match || !/\d/.test(text)) {
    return null;
  }
  const [, integerPart = '', fractionPart = ''] = match;
  const amount = Number(`0${integerPart.replace(/\D/g, '')}.${fractionPart}`);
  const price = Math.round(amount * PRICE_SCALE);
  return price > MAX_UNIT_PRICE ? null : price;
}

/**
 * Parses an amount with either decimal separator and optional digit grouping.
 * Returns null if `text` is invalid, or ambiguous as "1,249" is.
 */
export function parsePrice(text: string): number | null {
  const pointPrice = parsePriceWithSeparator(text, '.');
  const commaPrice = parsePriceWithSeparator(text, ',');
  const isAmbiguous =
    pointPrice !== null && commaPrice !== null && pointPrice !== commaPrice;
  return isAmbiguous ? null : (pointPrice ?? commaPrice);
}

/** Formats `price` for `parsePrice`. It avoids three decimals, which are ambiguous. */
export function formatPriceAmount(price: number): string {
  return (price / PRICE_SCALE).toFixed(price % 10 === 0 ? 2 : 4);
}

const currencyFormats = new Map<string, Intl.NumberFormat>();

export function formatPrice(price: number, currencyCode: string): string {
  let format = currencyFormats.get(currencyCode);
  if (!format) {
    format = new Intl.NumberFormat('en-US', {
      style: 'currency',
      currency: currencyCode,
    });
    currencyFormats.set(currencyCode, format);
  }
  return format.format(price / PRICE_SCALE);
}
