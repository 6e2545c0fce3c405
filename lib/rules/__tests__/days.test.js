import { addDays, calendar, dayOf, daysBetween, instantsOf, timeOn } from '../days';
import { shouldSuggestExport } from '../exportNudge';

test('every day of two years follows the last, through each clock change', () => {
  for (let offset = 0; offset < 731; offset += 1) {
    const utc = new Date(Date.UTC(2027, 0, 1 + offset));
    const day = utc.toISOString().slice(0, 10);
    expect(addDays('2027-01-01', offset)).toBe(day);
    expect(daysBetween('2027-01-01', day)).toBe(offset);
    expect(calendar(day).weekday).toBe(utc.getUTCDay() || 7);
    expect(dayOf(timeOn(day))).toBe(day);

    const { from, before } = instantsOf({ from: day, to: day });
    expect([Date.parse(from) - 1, from, Date.parse(before) - 1].map((time) => dayOf(new Date(time)))).toEqual(
      [addDays(day, -1), day, day],
    );
  }
});

test('weeks run from Monday to Sunday', () => {
  expect(calendar('2027-01-03').week).toEqual({ from: '2026-12-28', to: '2027-01-03' });
  expect(calendar('2027-01-04').weekNumber - calendar('2027-01-03').weekNumber).toBe(1);
});

test.each([
  [{}, '2027-01-07', false],
  [{}, '2027-01-08', true],
  [{ exportedAt: timeOn('2027-01-08').toISOString() }, '2027-01-14', false],
  [{ exportedAt: timeOn('2027-01-08').toISOString() }, '2027-01-15', true],
  [{ nudgeDismissedOn: '2027-01-08' }, '2027-01-14', false],
  [{ nudgeDismissedOn: '2027-01-08' }, '2027-01-15', true],
  [{ nudgeDismissedOn: '2037-01-08' }, '2027-01-15', true],
])('export is suggested a week after the last one: %j on %s', (history, today, expected) => {
  expect(
    shouldSuggestExport(
      { firstUsedOn: '2027-01-01', exportedAt: null, nudgeDismissedOn: null, ...history },
      today,
    ),
  ).toBe(expected);
});
