import { calendar, type Day, type DayRange, earlier, isWithin, later } from '../days';
import { priceOf, type Price, share, type Tax } from '../money';
import { billsWholeMonths, cadenceOf, cycleOf, daysOf } from './rhythm';
import { type DatedTerms, isPaused, stretchesOf, type Terms } from './terms';

/** The days of a month that are not paused, out of those since the service began. */
export interface Worked {
  days: number;
  of: number;
}

export interface Visit {
  day: Day;
  terms: Terms;
  cadence: string;
  /** It holds its place in the cycle, and is not billed. */
  paused: boolean;
  /** Only where the visit stands for a whole month. */
  worked?: Worked;
}

export type Rates = ReadonlyMap<string | null, Tax>;

function monthlyVisit(dated: DatedTerms, visit: Visit): Visit {
  const { month } = calendar(visit.day);
  if (dated.pauses.length === 0) return { ...visit, worked: { days: 1, of: 1 } };
  const days: Day[] = [];
  for (let day = later(month.from, dated.startDate); day <= month.to; day = calendar(day).next)
    days.push(day);
  const working = days.filter((day) => !isPaused(dated, day));
  const isCut = working.length < days.length;
  return {
    ...visit,
    day: working.find((day) => day >= visit.day) ?? visit.day,
    paused: working.length === 0 || (isCut && dated.cuts[month.from] === 'nothing'),
    worked: { days: working.length, of: days.length },
  };
}

/** The one place that turns dated terms into visits. */
export function visitsOf(dated: DatedTerms, range: DayRange): Visit[] {
  return stretchesOf(dated).flatMap(({ terms, ...stretch }) => {
    const wholeMonths = billsWholeMonths(terms.rhythm);
    // A pause can push a month's visit from before the range into it.
    const first = wholeMonths ? calendar(range.from).month.from : range.from;
    const from = later(first, later(stretch.from, dated.startDate));
    const to = earlier(range.to, stretch.to);
    if (from > to) return [];
    const cadence = cadenceOf(terms.rhythm);
    const visits = daysOf(terms.rhythm, { from, to }).map((day) => ({
      day,
      terms,
      cadence,
      paused: isPaused(dated, day),
    }));
    return wholeMonths
      ? visits.map((visit) => monthlyVisit(dated, visit)).filter(({ day }) => isWithin(day, range))
      : visits;
  });
}

/** The days within which a visit can move and still be the same visit. A daily one is its own day. */
export const placeOf = ({ rhythm }: Terms, day: Day): DayRange =>
  rhythm.unit === 'day' ? { from: day, to: day } : cycleOf(rhythm, day);

export const isCut = ({ worked }: Visit) =>
  worked !== undefined && worked.days > 0 && worked.days < worked.of;

/** What the terms ask for a visit, before tax is worked out. */
export function amountOf(dated: DatedTerms, { amount }: Terms, visit: Visit | undefined): number {
  if (!visit?.worked || !isCut(visit) || dated.cuts[calendar(visit.day).month.from] === 'full') return amount;
  return Math.max(1, share(amount, visit.worked.days, visit.worked.of));
}

export const priceOfVisit = (dated: DatedTerms, visit: Visit, rates: Rates): Price =>
  priceOf(amountOf(dated, visit.terms, visit), rates.get(visit.terms.taxRateId) ?? null);
