import { addDays as addDaysToDate } from 'date-fns/addDays';
import { addMonths as addMonthsToDate } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { getISODay } from 'date-fns/getISODay';
import { clockChanges, instantOf, wallClockAt } from './localTime';
import { remembering } from './remembering';

/** A calendar day as `YYYY-MM-DD`. Days compare as text, and no time zone moves one. */
export type Day = string;

export interface DayRange {
  from: Day;
  to: Day;
}

export const FIRST_DAY: Day = '1000-01-01';
export const LAST_DAY: Day = '9998-12-31';
/** No record is dated outside these. */
export const KNOWN_DAYS: DayRange = { from: '1900-01-01', to: '2999-12-31' };
export const ALWAYS: DayRange = { from: FIRST_DAY, to: LAST_DAY };

const twoDigits = (value: number) => (value < 10 ? `0${value}` : `${value}`);

const dayFrom = (year: number, month: number, date: number): Day =>
  `${year}-${twoDigits(month + 1)}-${twoDigits(date)}`;

const partsOf = (day: Day) =>
  [Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, Number(day.slice(8))] as const;

export function dayOf(instant: Date): Day {
  const wallClock = wallClockAt(instant);
  return dayFrom(wallClock.getUTCFullYear(), wallClock.getUTCMonth(), wallClock.getUTCDate());
}

/** Local time. Noon, the default, exists on every day; midnight is skipped by some clock changes. */
export const timeOn = (day: Day, hour = 12): Date => instantOf(Date.UTC(...partsOf(day), hour));

// For date-fns, which counts in the engine's own zone. Whichever that is, a day goes in and comes out the same.
const noonOf = (day: Day) => new Date(...partsOf(day), 12);
const dayAt = (noon: Date) => dayFrom(noon.getFullYear(), noon.getMonth(), noon.getDate());

export const isDay = (text: string) =>
  /^\d{4}-\d\d-\d\d$/.test(text) && dayAt(noonOf(text)).slice(-5) === text.slice(5);

export const addDays = (day: Day, count: number): Day => dayAt(addDaysToDate(noonOf(day), count));
export const addMonths = (day: Day, count: number): Day => dayAt(addMonthsToDate(noonOf(day), count));
export const daysBetween = (from: Day, to: Day) => differenceInCalendarDays(noonOf(to), noonOf(from));
export const later = (a: Day, b: Day): Day => (a > b ? a : b);
export const earlier = (a: Day, b: Day): Day => (a < b ? a : b);

export interface CalendarDay {
  day: Day;
  previous: Day;
  next: Day;
  /** 1 is Monday, 7 is Sunday. */
  weekday: number;
  dayOfMonth: number;
  week: DayRange;
  month: DayRange;
  /** Counts weeks from an arbitrary Monday, so that neighbouring weeks differ by one. */
  weekNumber: number;
}

const A_MONDAY: Day = '2001-01-01';
// Every client walks the same days, and local date arithmetic is slow on Hermes.
export const calendar = remembering((day: Day): CalendarDay => {
  const noon = noonOf(day);
  const weekday = getISODay(noon);
  const monday = addDays(day, 1 - weekday);
  const month = day.slice(0, 8);
  return {
    day,
    previous: addDays(day, -1),
    next: addDays(day, 1),
    weekday,
    dayOfMonth: noon.getDate(),
    week: { from: monday, to: addDays(monday, 6) },
    month: { from: `${month}01`, to: `${month}${getDaysInMonth(noon)}` },
    weekNumber: daysBetween(A_MONDAY, monday) / 7,
  };
});

/** Monday to Sunday of the week with this `weekNumber`. */
export const daysOfWeek = remembering((weekNumber: number) =>
  Array.from({ length: 7 }, (_, index) => addDays(A_MONDAY, 7 * weekNumber + index)),
);

export const monthNumberOf = (day: Day) => 12 * Number(day.slice(0, 4)) + Number(day.slice(5, 7)) - 1;

/** A date past the end of the month falls on its last day. */
export function dayInMonth(monthNumber: number, date: number): Day {
  const [year, month] = [Math.floor(monthNumber / 12), monthNumber % 12];
  return earlier(dayFrom(year, month, date), calendar(dayFrom(year, month, 1)).month.to);
}

/** The stored form of the instants that fall on these local days: `from` included, `before` not. */
export function instantsOf(range: DayRange): { from: string; before: string } {
  return { from: timeOn(range.from, 0).toISOString(), before: timeOn(range.to, 24).toISOString() };
}

export const YEARS_IN_REACH = 10;

/** The days that a user may pick. Anything further off is a slip of the finger. */
export function daysInReach(today: Day): DayRange {
  return { from: addMonths(today, -12 * YEARS_IN_REACH), to: addMonths(today, 12 * YEARS_IN_REACH) };
}

export const isWithin = (day: Day, range: DayRange) => day >= range.from && day <= range.to;

export const byDay = (a: Day, b: Day) => (a < b ? -1 : Number(a > b));

/** Cuts a range at its clock changes. Within each piece, local days begin `offset` seconds before those of UTC. */
export function byClockOffset(range: DayRange): { from: string; before: string; offset: number }[] {
  const { from, before } = instantsOf(range);
  const starts = [from, ...clockChanges(Date.parse(from), Date.parse(before)).map((at) => at.toISOString())];
  return starts.map((start, index) => ({
    from: start,
    before: starts[index + 1] ?? before,
    offset: (wallClockAt(new Date(start)).getTime() - Date.parse(start)) / 1000,
  }));
}
