// The English names from Unicode CLDR 48, sorted by name. Hermes has no Intl.DisplayNames.
import currencyNames from './currencyNames.json';
import { parseSearchTerms } from './itemFilter';
import { toSearchKey } from './text';

export type Currency = { code: string; name: string };

const CURRENCIES: Currency[] = Object.entries(currencyNames).map(
  ([code, name]) => ({ code, name }),
);

/**
 * Lists the currencies whose name or code contains every word of `searchText`.
 * `selectedCode` comes first. It and `regionCurrencyCode` are listed even without a known name.
 */
export function searchCurrencies(
  searchText: string,
  selectedCode: string,
  regionCurrencyCode: string | null,
): Currency[] {
  const pinnedCodes = [
    ...new Set([selectedCode, regionCurrencyCode ?? selectedCode]),
  ];
  const currencies = [
    ...pinnedCodes.map(
      code =>
        CURRENCIES.find(currency => currency.code === code) ?? {
          code,
          name: code,
        },
    ),
    ...CURRENCIES.filter(({ code }) => !pinnedCodes.includes(code)),
  ];
  const terms = parseSearchTerms(searchText);
  return currencies.filter(({ code, name }) => {
    const searchKey = toSearchKey(`${code} ${name}`);
    return terms.every(term => searchKey.includes(term));
  });
}
