import { barsOf, NEW_YEAR, periodAround, stepped } from '../periods';

const days = ({ from, to }) => `${from} ${to}`;

test.each([
  ['2027-04-05', 'year', '04-06', '2026-04-06 2027-04-05'],
  ['2027-04-06', 'year', '04-06', '2027-04-06 2028-04-05'],
  ['2027-01-05', 'quarter', '04-06', '2026-10-06 2027-01-05'],
  ['2027-04-05', 'month', '04-06', '2027-04-01 2027-04-30'],
  ['2027-04-05', 'quarter', '01-01', '2027-04-01 2027-06-30'],
  ['2027-02-28', 'year', '02-29', '2027-02-28 2028-02-28'],
  ['2027-04-30', 'quarter', '01-31', '2027-04-30 2027-07-30'],
])('around %s, the %s of a year from %s', (day, unit, yearStart, expected) => {
  expect(days(periodAround(day, unit, yearStart))).toBe(expected);
});

test.each([
  ['2027-03-01', '2027-04-30', '2027-01-01 2027-02-28'],
  ['2027-03-08', '2027-03-21', '2027-02-22 2027-03-07'],
])('the range %s to %s steps back by its own length', (from, to, expected) => {
  const earlier = stepped({ unit: 'custom', from, to }, -1, NEW_YEAR);
  expect([days(earlier), days(stepped(earlier, 1, NEW_YEAR))]).toEqual([expected, `${from} ${to}`]);
});

test('the bars of a range stop at its ends, and are quarters or years where it is long', () => {
  const bars = (from, to) => barsOf({ unit: 'custom', from, to }, NEW_YEAR).map(days);
  expect(bars('2027-01-20', '2027-02-03')).toEqual(['2027-01-20 2027-01-31', '2027-02-01 2027-02-03']);
  expect([bars('2025-01-01', '2026-12-31').length, bars('2020-01-01', '2026-12-31').length]).toEqual([8, 7]);
});
