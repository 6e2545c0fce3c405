import { decimalsOf } from '../currencies';
import { priceOf, splitAmounts } from '../money';
import { orRefusal } from '../refusal';
import { parseAmount, parsePercent } from '../typedNumbers';

test.each([
  [1500, 5.1, false, 1500, 77, 1577],
  [1022, 12, true, 913, 109, 1022],
  [14000, 9.975, false, 14000, 1397, 15397],
  [35390, 19, true, 29739, 5651, 35390],
  [15000, 19, false, 15000, 2850, 17850],
  [12345, 19, false, 12345, 2346, 14691],
  [99999999, 100, false, 99999999, 99999999, 199999998],
])('%i at %f percent, inclusive %s', (amount, percent, inclusive, subtotal, taxAmount, total) => {
  expect(priceOf(amount, { name: 'VAT', percent, inclusive })).toMatchObject({ subtotal, taxAmount, total });
});

test('a part takes its share of the tax, and the rest the difference', () => {
  expect(splitAmounts({ subtotal: 10000, taxAmount: 2100, total: 12100 }, 5000)).toEqual({
    part: { subtotal: 4132, taxAmount: 868, total: 5000 },
    rest: { subtotal: 5868, taxAmount: 1232, total: 7100 },
  });
});

test('splitting the largest charge is exact', () => {
  const whole = { subtotal: 99999999, taxAmount: 99999999, total: 199999998 };
  expect(splitAmounts(whole, 199999997).part.taxAmount).toBe(99999999);
});

test('decimals come from the table', () => {
  expect(['TND', 'COP', 'CLP', 'HUF', 'EUR'].map(decimalsOf)).toEqual([3, 0, 0, 0, 2]);
});

describe('typed amounts', () => {
  const each = (rows) => test.each(rows.flatMap(([texts, ...rest]) => texts.map((text) => [text, ...rest])));

  each([
    [
      [
        '12,50',
        '12.50',
        '12,5',
        ' $12.50 ',
        '12,50 €',
        '12,50\u00a0€',
        'US$ 12.50',
        '12.50 usd',
        'S/ 12.50',
        '１２．５０',
      ],
      2,
      1250,
    ],
    [['1.234,56', '1,234.56', '1 234,56', '1\u202f234,56', "1'234.56"], 2, 123456],
    [['.5', '0,5'], 2, 50],
    [['1.500', '1,500', '1500.'], 2, 150000],
    [['15.000', '15,000', '15000,00'], 0, 15000],
    [['1.500.000', '15,00,000'], 0, 1500000],
    [['1.500', '1,500'], 3, 1500],
    [['999999.99'], 2, 99999999],
  ])('%j with %i decimals is %i', (typed, decimals, minor) =>
    expect(parseAmount(typed, decimals)).toBe(minor),
  );

  each([
    [['0.125', '12.3456', '1234.567'], 2, 'tooManyDecimals'],
    [['12,5'], 0, 'noDecimals'],
    [['', '  '], 2, 'amountMissing'],
    [['0', '0,00', '-5', '-$5', '$-5'], 2, 'amountNotPositive'],
    [['1e3', '1,2,3', 'abc', '12 50', '5k', '1.234.56', '.', '$'], 2, 'amountNotANumber'],
    [['1000000', '9'.repeat(30)], 2, 'amountTooLarge'],
  ])('%j with %i decimals is refused: %s', (typed, decimals, code) => {
    expect(orRefusal(() => parseAmount(typed, decimals)).code).toBe(code);
  });
});

test.each([
  ['8,875', 8.875],
  ['8.875 %', 8.875],
  ['21%', 21],
  ['0', 0],
  ['100', 100],
])('the percent %j is %f', (typed, percent) => {
  expect(parsePercent(typed)).toBe(percent);
});

test.each([
  ['', 'percentOutOfRange'],
  ['100.001', 'percentOutOfRange'],
  ['-1', 'percentOutOfRange'],
  ['8.8755', 'tooManyDecimals'],
])('the percent %j is refused', (typed, code) => {
  expect(orRefusal(() => parsePercent(typed)).code).toBe(code);
});
