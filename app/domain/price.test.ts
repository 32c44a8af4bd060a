import fc from 'fast-check';

import { formatPriceAmount, MAX_UNIT_PRICE, parsePrice } from './price';

it.each([
  ['16.55', 16_550],
  ['16,55', 16_550],
  ['1.249,50', 1_249_500],
  ['1,249.50', 1_249_500],
  ['1 249,50', 1_249_500],
  ['1,24,900', 124_900_000],
  ['.5', 500],
  ['0.125', 125],
])('parses "%s" as %i thousandths', (text, expectedPrice) => {
  expect(parsePrice(text)).toBe(expectedPrice);
});

it.each(['', '.', '-5', 'ten', '1.2.3', '1 2'])('rejects "%s"', text => {
  expect(parsePrice(text)).toBeNull();
});

it('rejects an amount that is valid with both separators', () => {
  expect(parsePrice('1,249')).toBeNull();
});

it('parses every formatted amount back to its price', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: MAX_UNIT_PRICE }), price => {
      expect(parsePrice(formatPriceAmount(price))).toBe(price);
    }),
    { seed: 1, examples: [[1249]] },
  );
});
