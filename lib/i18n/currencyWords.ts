import countryToCurrency from 'country-to-currency';
import symbolOf from 'currency-symbol-map';
import en from 'i18n-iso-countries/langs/en.json';
import es from 'i18n-iso-countries/langs/es.json';
import { groupedBy } from '@/lib/rules/lists';

const NAMES: Record<string, string | string[]>[] = [en.countries, es.countries];
const COUNTRIES = groupedBy(Object.entries(countryToCurrency), ([, currency]): string => currency);

/** What a currency can be found by, beside its code and name: its symbol, and its countries in both languages. */
export function wordsForCurrency(code: string): { symbol: string; countries: string } {
  const countries = (COUNTRIES.get(code) ?? []).flatMap(([country]) =>
    NAMES.flatMap((names) => names[country] ?? []),
  );
  return { symbol: symbolOf(code) ?? '', countries: countries.join(' ') };
}
