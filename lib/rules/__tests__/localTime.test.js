import { addDays, dayOf, instantsOf, timeOn } from '../days';
import { followTimeZone } from '../localTime';

afterEach(() => followTimeZone(null));

const DAYS = Array.from({ length: 366 }, (_, index) => addDays('2027-01-01', index));

test.each([null, Intl.DateTimeFormat().resolvedOptions().timeZone])(
  'following %s gives what Date gives, at each hour of a year',
  (zone) => {
    followTimeZone(zone);
    const wrong = DAYS.flatMap((day) =>
      Array.from({ length: 24 }, (_, hour) => [day, hour]).filter(([, hour]) => {
        const expected = new Date(`${day}T${String(hour).padStart(2, '0')}:00`);
        return timeOn(day, hour).getTime() !== expected.getTime() || dayOf(expected) !== day;
      }),
    );
    expect(wrong).toEqual([]);
  },
);

test.each([
  ['Europe/Madrid', '2027-03-28', '2027-03-27T23:00:00.000Z', '2027-03-28T22:00:00.000Z'],
  ['America/Santiago', '2027-09-05', '2027-09-05T04:00:00.000Z', '2027-09-06T03:00:00.000Z'],
  ['Asia/Kathmandu', '2027-01-06', '2027-01-05T18:15:00.000Z', '2027-01-06T18:15:00.000Z'],
  ['Pacific/Kiritimati', '2027-01-06', '2027-01-05T10:00:00.000Z', '2027-01-06T10:00:00.000Z'],
])('in %s, %s runs from %s to %s, whatever zone the engine is in', (zone, day, from, before) => {
  followTimeZone(zone);
  expect(instantsOf({ from: day, to: day })).toEqual({ from, before });
  const around = [Date.parse(from) - 1, Date.parse(from), Date.parse(before) - 1, Date.parse(before)];
  expect(around.map((instant) => dayOf(new Date(instant)))).toEqual([
    addDays(day, -1),
    day,
    day,
    addDays(day, 1),
  ]);
});
