import { searchCurrencies } from './currency';

function searchCodes(searchText, selectedCode = 'USD', regionCode = null) {
  return searchCurrencies(searchText, selectedCode, regionCode).map(
    ({ code }) => code,
  );
}

it('lists the selected currency, then that of the region, then the rest by name', () => {
  expect(searchCodes('', 'EUR', 'KRW').slice(0, 4)).toEqual([
    'EUR',
    'KRW',
    'AFN',
    'ALL',
  ]);
});

it('lists the selected currency once when it is also that of the region', () => {
  expect(searchCodes('euro', 'EUR', 'EUR')).toEqual(['EUR']);
});

it('lists a region currency that has no known name', () => {
  expect(searchCurrencies('zzz', 'USD', 'ZZZ')).toEqual([
    { code: 'ZZZ', name: 'ZZZ' },
  ]);
});

it.each([
  ['its code', 'jpy', 'JPY'],
  ['its name without accents', 'cordoba', 'NIO'],
  ['several words in any order', ' franc swiss ', 'CHF'],
])('finds a currency by %s', (_description, searchText, expectedCode) => {
  expect(searchCodes(searchText)).toEqual([expectedCode]);
});
