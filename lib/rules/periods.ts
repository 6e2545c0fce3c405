import {
  addDays,
  calendar,
  dayInMonth,
  daysBetween,
  earlier,
  monthNumberOf,
  type Day,
  type DayRange,
} from './days';

export const PERIOD_UNITS = ['month', 'quarter', 'year', 'custom'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];
type CalendarUnit = Exclude<PeriodUnit, 'custom'>;

export interface Period extends DayRange {
  unit: PeriodUnit;
}

/** The first day of the user's year, as `MM-DD`. */
export type YearStart = string;
export const NEW_YEAR: YearStart = '01-01';

const MONTHS_IN = { month: 1, quarter: 3, year: 12 };
const BARS = { fewest: 6, most: 12 };

/** Cuts time into stretches of some months, one of which begins the year, and gives the one that holds `day`. */
function stretchAround(day: Day, months: number, yearStart: YearStart): DayRange {
  const [firstMonth = 1, date = 1] = yearStart.split('-').map(Number);
  const month = monthNumberOf(day) - Number(day < dayInMonth(monthNumberOf(day), date));
  const first = month - ((month - firstMonth + 1) % months);
  return { from: dayInMonth(first, date), to: calendar(dayInMonth(first + months, date)).previous };
}

/** Quarters count from the start of the year. A month is always the calendar's, like the Dashboard's. */
export const periodAround = (day: Day, unit: CalendarUnit, yearStart: YearStart): Period => ({
  unit,
  ...stretchAround(day, MONTHS_IN[unit], unit === 'month' ? NEW_YEAR : yearStart),
});

export const isWholeMonths = ({ from, to }: DayRange) =>
  from === calendar(from).month.from && to === calendar(to).month.to;

/** The period just before or after. A range of days keeps its length, in months if it is whole ones. */
export function stepped(period: Period, direction: 1 | -1, yearStart: YearStart): Period {
  const { unit, from, to } = period;
  if (unit !== 'custom') return periodAround(addDays(direction > 0 ? to : from, direction), unit, yearStart);
  if (isWholeMonths(period)) {
    const [first, last] = [monthNumberOf(from), monthNumberOf(to)];
    const months = direction * (last - first + 1);
    return { unit, from: dayInMonth(first + months, 1), to: dayInMonth(last + months, 31) };
  }
  const days = direction * (daysBetween(from, to) + 1);
  return { unit, from: addDays(from, days), to: addDays(to, days) };
}

function cutInto(range: DayRange, months: number, yearStart: YearStart): DayRange[] {
  const pieces: DayRange[] = [];
  for (let from = range.from; from <= range.to;) {
    const to = earlier(stretchAround(from, months, yearStart).to, range.to);
    pieces.push({ from, to });
    from = calendar(to).next;
  }
  return pieces;
}

/** The chart's bars. Those from the period's first day on cover it exactly, and earlier ones make up six months. */
export function barsOf(period: Period, yearStart: YearStart): DayRange[] {
  if (period.unit === 'custom') {
    const span = monthNumberOf(period.to) - monthNumberOf(period.from) + 1;
    const months = Object.values(MONTHS_IN).find((size) => span <= size * BARS.most);
    return cutInto(period, months ?? MONTHS_IN.year, NEW_YEAR);
  }
  const start = period.unit === 'month' ? NEW_YEAR : yearStart;
  let { from } = period;
  for (let count = MONTHS_IN[period.unit]; count < BARS.fewest; count += 1)
    ({ from } = stretchAround(calendar(from).previous, 1, start));
  return cutInto({ from, to: period.to }, 1, start);
}
