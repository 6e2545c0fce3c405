import {
  addDays,
  calendar,
  type Day,
  dayInMonth,
  type DayRange,
  daysOfWeek,
  later,
  monthNumberOf,
} from '../days';

export const UNITS = ['day', 'week', 'month'] as const;
export const FREQUENCIES = ['daily', 'weekly', 'biweekly', 'monthly'] as const;
export type Frequency = (typeof FREQUENCIES)[number];

export const EVERY_WEEKDAY = [1, 2, 3, 4, 5, 6, 7];
export const LAST_WEEKDAY = 5;
export const MOST_BETWEEN = { day: 1, week: 52, month: 12 };

export interface Rhythm {
  unit: (typeof UNITS)[number];
  every: number;
  /** Weekdays, where 1 is Monday. By the month they are dates, unless there is an `nth`. */
  days: number[];
  /** The first to fourth such weekday of the month, or `LAST_WEEKDAY`. */
  nth: number | null;
}

export interface Anchored extends Rhythm {
  /** A day in one of the weeks or months that have a visit. */
  anchor: Day;
  /** No visit falls before this day. */
  notBefore?: Day;
}

export const takesDates = ({ unit, nth }: Rhythm) => unit === 'month' && nth === null;

/** Its one charge is for the whole month, and not for the day that it falls on. */
export const billsWholeMonths = (rhythm: Rhythm) =>
  takesDates(rhythm) && rhythm.every === 1 && rhythm.days.length === 1;

/** How often, whichever the days. Two rhythms with one cadence differ only by a new day. */
export const cadenceOf = ({ unit, every, days }: Rhythm) => `${unit}/${every}/${days.length}`;

export const isByTheMonth = (cadence: string) => cadence.startsWith('month');

export const sameRhythm = (a: Rhythm, b: Rhythm) =>
  cadenceOf(a) === cadenceOf(b) && a.nth === b.nth && a.days.join() === b.days.join();

export const plainRhythm = ({ unit, every, days, nth }: Rhythm): Rhythm => ({ unit, every, days, nth });

/** The number of the week or month that a day is in. */
const periodOf = ({ unit }: Rhythm, day: Day) =>
  unit === 'month' ? monthNumberOf(day) : calendar(day).weekNumber;

function dayIn({ unit }: Rhythm, period: number, day: number): Day {
  return unit === 'month' ? dayInMonth(period, day) : (daysOfWeek(period)[day - 1] ?? '');
}

function nthWeekday(month: number, weekday: number, nth: number): Day {
  const { weekday: ofFirst, month: range } = calendar(dayInMonth(month, 1));
  const date = 1 + ((weekday - ofFirst + 7) % 7) + 7 * (nth - 1);
  return dayInMonth(month, date > calendar(range.to).dayOfMonth ? date - 7 : date);
}

const daysIn = (rhythm: Rhythm, period: number): Day[] =>
  rhythm.days.map((day) =>
    rhythm.nth === null ? dayIn(rhythm, period, day) : nthWeekday(period, day, rhythm.nth),
  );

function firstPeriodOfCycle(rhythm: Anchored, day: Day): number {
  const anchor = periodOf(rhythm, rhythm.anchor);
  return anchor + rhythm.every * Math.floor((periodOf(rhythm, day) - anchor) / rhythm.every);
}

/** The whole weeks or months from one visit's to the next one's. A daily rhythm's cycle is the week. */
export function cycleOf(rhythm: Anchored, day: Day): DayRange {
  const first = firstPeriodOfCycle(rhythm, day);
  const lastDay = rhythm.unit === 'month' ? 31 : 7;
  return { from: dayIn(rhythm, first, 1), to: dayIn(rhythm, first + rhythm.every - 1, lastDay) };
}

export function daysOf(rhythm: Anchored, range: DayRange): Day[] {
  const from = later(range.from, rhythm.notBefore ?? range.from);
  const days: Day[] = [];
  const last = periodOf(rhythm, range.to);
  for (let period = firstPeriodOfCycle(rhythm, from); period <= last; period += rhythm.every)
    for (const day of daysIn(rhythm, period)) if (day >= from && day <= range.to) days.push(day);
  return days;
}

/** Counts the cycles from the first visit on or after `from`. */
export function anchoredAt(rhythm: Rhythm, from: Day): Anchored {
  const [anchor = from] = daysOf(
    { ...plainRhythm(rhythm), every: 1, anchor: from },
    { from, to: addDays(from, 62) },
  );
  return { ...plainRhythm(rhythm), anchor };
}

/** The rhythm with one visit on `day`. */
export function fallingOn(rhythm: Rhythm, day: Day): Rhythm {
  const { weekday, dayOfMonth } = calendar(day);
  return {
    ...plainRhythm(rhythm),
    days: [takesDates(rhythm) ? dayOfMonth : weekday],
    nth: rhythm.nth && Math.ceil(dayOfMonth / 7),
  };
}

/** The four that are one tap each, before any day is chosen. */
export const RHYTHMS: Record<Frequency, Rhythm> = {
  daily: { unit: 'day', every: 1, days: [], nth: null },
  weekly: { unit: 'week', every: 1, days: [], nth: null },
  biweekly: { unit: 'week', every: 2, days: [], nth: null },
  monthly: { unit: 'month', every: 1, days: [], nth: null },
};

export function nearestFrequency({ unit, every }: Rhythm): Frequency {
  if (unit === 'day') return 'daily';
  if (unit === 'month' || every > 3) return 'monthly';
  return every === 1 ? 'weekly' : 'biweekly';
}

/** Null for a rhythm that is none of the four. */
export function frequencyOf(rhythm: Rhythm): Frequency | null {
  const frequency = nearestFrequency(rhythm);
  const { unit, every } = RHYTHMS[frequency];
  const hasPlainDays = unit === 'day' || (rhythm.days.length <= 1 && rhythm.nth === null);
  return unit === rhythm.unit && every === rhythm.every && hasPlainDays ? frequency : null;
}

/** What is wrong with a rhythm, as the code of a refusal. One with no days yet passes. */
export function faultOf(rhythm: Rhythm) {
  const { unit, every, days, nth } = rhythm;
  if (!Number.isInteger(every) || every < 1 || every > MOST_BETWEEN[unit]) return 'badInterval';
  const last = takesDates(rhythm) ? 31 : 7;
  if (days.some((day, index) => day <= (days[index - 1] ?? 0) || day > last)) return 'badCollectionDay';
  if (nth !== null && (unit !== 'month' || days.length !== 1)) return 'badCollectionDay';
  if (unit === 'month' && days.length > 2) return 'tooManyDates';
  // In February both would fall on one day.
  return unit === 'month' && days.filter((day) => day >= 28).length > 1 ? 'datesTooClose' : null;
}
