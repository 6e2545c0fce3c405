import * as fc from 'fast-check';

// Written apart from the app's calendar, in UTC and a day at a time, so that the two cannot share a mistake.

const DAY_MS = 86_400_000;
export const shift = (day, count) => new Date(Date.parse(day) + count * DAY_MS).toISOString().slice(0, 10);
export const weekdayOf = (day) => new Date(day).getUTCDay() || 7;
export const weekOf = (day) => Math.floor((Date.parse(day) / DAY_MS + 3) / 7);
export const monthOf = (day) => 12 * new Date(day).getUTCFullYear() + new Date(day).getUTCMonth();
export const periodOf = ({ unit }, day) => (unit === 'month' ? monthOf(day) : weekOf(day));

/** Whether a day would have a visit, if every week or month had them. */
export function fallsOn({ unit, days, nth }, day) {
  const date = Number(day.slice(8));
  if (unit !== 'month') return days.includes(weekdayOf(day));
  if (nth === null) return days.includes(date) || (shift(day, 1).endsWith('-01') && days.at(-1) > date);
  const isNth = nth === 5 ? monthOf(shift(day, 7)) !== monthOf(day) : Math.ceil(date / 7) === nth;
  return isNth && days[0] === weekdayOf(day);
}

export function onCalendar(rhythm, start, end) {
  const days = [];
  for (let day = start; day <= end; day = shift(day, 1)) if (fallsOn(rhythm, day)) days.push(day);
  return days.filter((day) => (periodOf(rhythm, day) - periodOf(rhythm, days[0])) % rhythm.every === 0);
}

const int = (min, max) => fc.noBias(fc.integer({ min, max }));
const weekdays = (maxLength) => fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1, maxLength });
const every = (max) => fc.oneof({ weight: 4, arbitrary: int(1, 2) }, int(3, 6), int(1, max));
const shaped = (unit, fields) =>
  fc
    .record({ unit: fc.constant(unit), every: fc.constant(1), nth: fc.constant(null), ...fields })
    .map((rhythm) => ({ ...rhythm }));

export const rhythms = fc.oneof(
  shaped('day', { days: weekdays(7) }),
  shaped('week', { every: every(52), days: weekdays(1) }),
  shaped('week', { every: every(52), days: weekdays(3) }),
  shaped('month', { days: fc.tuple(int(1, 31)) }),
  shaped('month', {
    every: every(12),
    days: fc.oneof(fc.tuple(int(1, 31)), fc.tuple(int(1, 15), int(16, 31))),
  }),
  shaped('month', { every: every(12), days: weekdays(1), nth: int(1, 5) }),
);
