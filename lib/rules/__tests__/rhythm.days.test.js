import * as fc from 'fast-check';
import { onCalendar, rhythms, shift } from '@/testing/calendar';
import { runs } from '@/testing/runs';
import { anchoredAt, faultOf, frequencyOf } from '../scheduling/rhythm';
import { dueDateOf } from '../scheduling/terms';
import { visitsOf } from '../scheduling/visits';

const rhythmOf = (unit, every, days, nth = null) => ({ unit, every, days, nth });

function visitDays(rhythm, startDate, range) {
  const opening = { rhythm: anchoredAt(rhythm, startDate), amount: 100, taxRateId: null, due: 0 };
  return visitsOf({ startDate, opening, changes: [], pauses: [], cuts: {} }, range).map(({ day }) => day);
}

const in2027 = (rhythm, start) =>
  visitDays(rhythm, `2027-${start}`, { from: '2027-01-01', to: '2027-12-31' }).map((day) => day.slice(5));

test.each([
  [rhythmOf('week', 4, [3]), '01-13', ['01-13', '02-10', '03-10'], 13],
  [rhythmOf('month', 1, [15, 31]), '02-01', ['02-15', '02-28', '03-15', '03-31'], 22],
  [rhythmOf('month', 1, [2], 2), '01-06', ['01-12', '02-09', '03-09', '04-13'], 12],
  [rhythmOf('month', 1, [5], 5), '01-06', ['01-29', '02-26', '03-26', '04-30'], 12],
  [rhythmOf('month', 3, [5]), '01-20', ['02-05', '05-05'], 4],
  [rhythmOf('week', 2, [1, 4]), '01-06', ['01-07', '01-18', '01-21', '02-01'], 51],
])('T1: %j from %s', (rhythm, start, first, count) => {
  const days = in2027(rhythm, start);
  expect([days.slice(0, first.length), days.length]).toEqual([first, count]);
});

test('T1: random rhythms agree with a calendar worked out apart', () => {
  const offset = (max) => fc.noBias(fc.integer({ min: 0, max }));
  fc.assert(
    fc.property(rhythms, offset(1500), offset(500), (rhythm, startOffset, fromOffset) => {
      const start = shift('2026-01-01', startOffset);
      const range = { from: shift(start, fromOffset - 30), to: shift(start, 900) };
      expect(visitDays(rhythm, start, range)).toEqual(
        onCalendar(rhythm, start, range.to).filter((day) => day >= range.from),
      );
    }),
    runs(300),
  );
});

test('T2: payment is due on the day, some days later, or at the end of the week or month', () => {
  expect([0, 30, 'week', 'month'].map((due) => dueDateOf(due, '2027-02-03'))).toEqual([
    '2027-02-03',
    '2027-03-05',
    '2027-02-07',
    '2027-02-28',
  ]);
});

test.each([
  [rhythmOf('week', 52, [1, 7]), null],
  [rhythmOf('week', 53, [1]), 'badInterval'],
  [rhythmOf('month', 13, [1]), 'badInterval'],
  [rhythmOf('week', 1, [8]), 'badCollectionDay'],
  [rhythmOf('week', 1, [2, 2]), 'badCollectionDay'],
  [rhythmOf('month', 1, [1, 10, 20]), 'tooManyDates'],
  [rhythmOf('month', 1, [28, 31]), 'datesTooClose'],
])('the fault of %j is %s', (rhythm, fault) => expect(faultOf(rhythm)).toBe(fault));

test('only the four plain rhythms have a frequency', () => {
  const plain = [rhythmOf('day', 1, [1, 2]), rhythmOf('week', 2, [1]), rhythmOf('month', 1, [31])];
  const others = [rhythmOf('week', 4, [1]), rhythmOf('week', 1, [2, 4]), rhythmOf('month', 1, [2], 2)];
  expect([...plain, ...others].map(frequencyOf)).toEqual(['daily', 'biweekly', 'monthly', null, null, null]);
});
