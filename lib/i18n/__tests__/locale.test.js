import en from '@/locales/en.json';
import es from '@/locales/es.json';
import { localeFor } from '../locale';

const money = (language, region, currency, minor) =>
  localeFor({ language, region, currency }).money(minor).replace(/\s/g, ' ');

test('formats use the chosen language with the phone’s region', () => {
  expect(money('es', 'MX', 'MXN', 123450)).toBe('$1,234.50');
  expect(money('es', 'ES', 'EUR', 123450)).toBe('1234,50 €');
  expect(money('es', 'CO', 'COP', 1500000)).toBe('$ 1.500.000');
  expect(money('en', 'US', 'TND', 14691)).toBe('TND 14.691');
});

test('what the user typed stays text in a sentence', () => {
  const { t } = localeFor({ language: 'en', region: 'US', currency: 'USD' });
  const name = '%{amount} $& {{name}} _#$#_';
  expect(t('charges.collectFrom', { name, amount: '$1.00' })).toBe(`Collect $1.00 from ${name}`);
});

test('both languages have the same texts, with the same blanks', () => {
  const shape = (node) =>
    typeof node === 'string'
      ? [...new Set(node.match(/%\{\w+\}/g))].sort()
      : Object.fromEntries(Object.entries(node).map(([key, value]) => [key, shape(value)]));
  expect(shape(es)).toEqual(shape(en));
});
