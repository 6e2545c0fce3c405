import { copiesToDrop, copyName, labelOf } from '../copies';
import { addDays, dayOf, timeOn } from '../days';

const MEGABYTE = 2 ** 20;

/** Takes copies one after another, thinning after each as the app does. Gives what is left, newest first. */
function after(copies) {
  let kept = [];
  for (const { day, reason = 'daily', state = 'whole', size = MEGABYTE, ...more } of copies) {
    kept.unshift({ at: timeOn(day).toISOString(), reason, state, size, ...more });
    const dropped = copiesToDrop(kept);
    kept = kept.filter((copy) => !dropped.includes(copy));
  }
  return kept;
}
const daily = (from, count, more) =>
  Array.from({ length: count }, (_, index) => ({ day: addDays(from, index), ...more }));
const daysOf = (copies) => copies.map(({ at }) => dayOf(new Date(at)));

test('two years of daily copies thin to days, weeks and a year of months', () => {
  expect(daysOf(after(daily('2025-01-07', 730)))).toEqual([
    ...['06', '05', '04', '03', '02', '01'].map((day) => `2027-01-${day}`),
    ...['31', '27', '20', '13'].map((day) => `2026-12-${day}`),
    ...[
      '11-30',
      '10-31',
      '09-30',
      '08-31',
      '07-31',
      '06-30',
      '05-31',
      '04-30',
      '03-31',
      '02-28',
      '01-31',
    ].map((day) => `2026-${day}`),
  ]);
});

test('a large book stays under the cap, and still reaches back weeks', () => {
  const kept = after(daily('2026-01-07', 365, { size: 25 * MEGABYTE }));
  expect(kept).toHaveLength(12);
  expect(daysOf(kept).at(-1) < '2026-11-01').toBe(true);
});

test('a book larger than the cap keeps its newest copy', () => {
  expect(daysOf(after(daily('2027-01-01', 6, { size: 400 * MEGABYTE })))).toEqual(['2027-01-06']);
});

test.each(['2099-01-01', '1970-01-02'])('one copy dated %s costs no more than any other day', (day) => {
  const before = after(daily('2026-01-07', 365));
  expect(after([...daily('2026-01-07', 365), { day }]).length).toBeGreaterThanOrEqual(before.length - 2);
});

test('of twenty deletions in a day, the copy from before the first is kept', () => {
  const kept = after(
    Array.from({ length: 20 }, (_, order) => ({ day: '2027-01-06', reason: 'delete', order })),
  );
  expect(kept.map(({ order }) => order)).toEqual([19, 18, 17, 16, 15, 0]);
});

test('the copy from before a restore outlasts the cap and further restores, until a year of use has passed', () => {
  const restores = daily('2026-01-01', 40, { reason: 'restore', size: 25 * MEGABYTE });
  const isRestore = ({ reason }) => reason === 'restore';
  expect(after([...restores, ...daily('2026-02-10', 30)]).filter(isRestore)).toHaveLength(40);
  const one = [{ day: '2026-01-01', reason: 'restore' }];
  expect(after([...one, ...daily('2026-01-01', 360)]).filter(isRestore)).toHaveLength(1);
  expect(after([...one, ...daily('2026-01-01', 460)]).filter(isRestore)).toHaveLength(0);
});

test('a copy’s name holds its label, and other files are not copies', () => {
  const counts = { clients: 3, charges: 1412, payments: 903 };
  const label = { number: 12, at: '2027-01-06T08:02:00.000Z', reason: 'lastGood', state: 'whole', counts };
  expect([labelOf(copyName(label)), labelOf('phone.json')]).toEqual([label, null]);
});
