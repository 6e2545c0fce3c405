import { byDay, type Day, type DayRange } from '../days';
import type { Charge } from '../entities';
import { groupedBy } from '../lists';
import { cadenceOf, isByTheMonth } from './rhythm';
import { type DatedTerms, termsOn } from './terms';
import { placeOf, type Visit, visitsOf } from './visits';

/** A charge holds its visit whether it is open, paid, moved, skipped or paused, so the visit is never billed again. */
export type Holder = Pick<Charge, 'id' | 'scheduleId' | 'scheduledFor' | 'cadence'>;

export interface Pairing {
  /** By the charge's id. */
  visitOf: Map<string, Visit>;
  unheld: Visit[];
}

/** The range, widened to whole cycles: a visit can be held by a charge on any day of its cycle. */
export const wholeCycles = (dated: DatedTerms, { from, to }: DayRange): DayRange => ({
  from: placeOf(termsOn(dated, from), from).from,
  to: placeOf(termsOn(dated, to), to).to,
});

/** A month's fee and a single visit can fall on one day, and neither stands for the other. */
const dayKey = (day: Day, cadence: string) => (isByTheMonth(cadence) ? `${day} month` : day);

/**
 * Says which charge holds which visit in a range of whole cycles. A charge on a visit's own day holds it, unless
 * one is for a month and the other is not. The rest pair up in order, within their cadence and cycle.
 */
export function pairUp(dated: DatedTerms, range: DayRange, charges: readonly Holder[]): Pairing {
  const free = new Map(visitsOf(dated, range).map((visit) => [dayKey(visit.day, visit.cadence), visit]));
  const visitOf = new Map<string, Visit>();

  /** Gives the charges that found no visit. One with no cadence, such as a one-off, never holds one. */
  function pairWith(find: (day: Day, cadence: string) => Visit | undefined, holders: readonly Holder[]) {
    return holders.filter(({ id, scheduledFor, cadence }) => {
      const visit = cadence && find(scheduledFor, cadence);
      if (!visit) return cadence !== null;
      visitOf.set(id, visit);
      free.delete(dayKey(visit.day, visit.cadence));
      return false;
    });
  }

  const onSameDay = (day: Day, cadence: string) => free.get(dayKey(day, cadence));
  function ofSameCadence(day: Day, cadence: string) {
    const visit = onSameDay(day, cadence);
    return visit?.cadence === cadence ? visit : undefined;
  }
  // Of two charges on one day, the one made under the visit's own cadence has the first claim.
  const onOtherDays = pairWith(onSameDay, pairWith(ofSameCadence, charges));

  if (onOtherDays.length > 0) {
    const inPlace = groupedBy(free.values(), ({ cadence, terms, day }) => cadence + placeOf(terms, day).from);
    pairWith(
      (day, cadence) => {
        const terms = termsOn(dated, day);
        return cadenceOf(terms.rhythm) === cadence
          ? inPlace.get(cadence + placeOf(terms, day).from)?.shift()
          : undefined;
      },
      onOtherDays.sort((a, b) => byDay(a.scheduledFor, b.scheduledFor)),
    );
  }
  return { visitOf, unheld: [...free.values()] };
}
