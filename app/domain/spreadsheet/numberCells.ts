import { MAX_QUANTITY } from '../item';
import {
  type DecimalSeparator,
  parsePriceWithSeparator,
  PRICE_SCALE,
} from '../price';
import { normalizeCell } from './cellText';
import type { CellParser } from './columnValues';

const CURRENCY =
  '[a-z]{0,2}[$£¥₠-₿฿円元원]|usd|eur|gbp|jpy|krw|cny|inr|cad|aud|nzd|chf|sek|nok|dkk|pln|czk|brl|mxn|twd|kr\\.?|rs\\.?|zł|kč|euros?|dollars?';
const CURRENCY_PATTERN = new RegExp(`^(${CURRENCY})|(${CURRENCY})$`, 'g');
// As in the German "12,-".
const NO_FRACTION_PATTERN = /[.,][-–]$/;
const QUANTITY_UNIT_PATTERN = /^[x×]|([x×]|pcs?\.?|pieces?)$/;
const EXPONENT_PATTERN = /^\d([.,]\d+)?e[+-]\d+$/;

/** Reads a number with each decimal separator, scaled by `PRICE_SCALE`. */
function parseAmount(text: string): Record<DecimalSeparator, number | null> {
  if (EXPONENT_PATTERN.test(text)) {
    const decimalText = String(Number(text.replace(',', '.')));
    const amount = parsePriceWithSeparator(decimalText, '.');
    return { '.': amount, ',': amount };
  }
  return {
    '.': parsePriceWithSeparator(text, '.'),
    ',': parsePriceWithSeparator(text, ','),
  };
}

export const PRICE_PARSER: CellParser<number> = {
  formats: ['.', ','],
  parseCell(text) {
    const amountText = normalizeCell(text).replace(CURRENCY_PATTERN, '').trim();
    return parseAmount(amountText.replace(NO_FRACTION_PATTERN, ''));
  },
};

function toQuantity(scaledAmount: number | null): number | null {
  const quantity = (scaledAmount ?? 0) / PRICE_SCALE;
  return Number.isInteger(quantity) && quantity >= 1 && quantity <= MAX_QUANTITY
    ? quantity
    : null;
}

export const QUANTITY_PARSER: CellParser<number> = {
  formats: ['.', ','],
  parseCell(text) {
    const amounts = parseAmount(
      normalizeCell(text).replace(QUANTITY_UNIT_PATTERN, ''),
    );
    return { '.': toQuantity(amounts['.']), ',': toQuantity(amounts[',']) };
  },
};
