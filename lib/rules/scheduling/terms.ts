import { addDays, byDay, calendar, type Day, FIRST_DAY, LAST_DAY } from '../days';
import type { Anchored } from './rhythm';

export const MOST_DAYS_TO_PAY = 120;

/** Days after the visit, or the end of its week or month. */
export type Due = number | 'week' | 'month';

export interface Terms {
  rhythm: Anchored;
  amount: number;
  taxRateId: string | null;
  due: Due;
}

/** It changes only what it names. */
export interface TermsChange extends Partial<Terms> {
  from: Day;
  /** The day that the user made it, which tells one made under a wrong date. */
  setOn: Day;
}

export interface Pause {
  from: Day;
  /** Null until the user knows. */
  through: Day | null;
  /** The client has left, where a pause expects them back. */
  ends: boolean;
  setOn: Day;
}

export const CUTS = ['days', 'full', 'nothing'] as const;
/** What is billed for a month that a pause cuts. */
export type Cut = (typeof CUTS)[number];

/** Everything that decides a service's visits and their prices. */
export interface DatedTerms {
  startDate: Day;
  opening: Terms;
  /** In order, and one a day at most. */
  changes: TermsChange[];
  pauses: Pause[];
  /** By the month's first day. A month that is not here is billed by the days. */
  cuts: Record<Day, Cut>;
}

export interface Stretch {
  from: Day;
  to: Day;
  terms: Terms;
}

const changed = (terms: Terms, change: TermsChange): Terms => ({
  rhythm: change.rhythm ?? terms.rhythm,
  amount: change.amount ?? terms.amount,
  taxRateId: change.taxRateId === undefined ? terms.taxRateId : change.taxRateId,
  due: change.due ?? terms.due,
});

/** The terms as each change leaves them. Together the stretches cover every day. */
export function stretchesOf({ opening, changes }: DatedTerms): Stretch[] {
  let last: Stretch = { from: FIRST_DAY, to: LAST_DAY, terms: opening };
  const stretches = [last];
  for (const change of changes) {
    last.to = calendar(change.from).previous;
    stretches.push((last = { from: change.from, to: LAST_DAY, terms: changed(last.terms, change) }));
  }
  return stretches;
}

export function termsOn(dated: DatedTerms, day: Day): Terms {
  let terms = dated.opening;
  for (const change of dated.changes) if (change.from <= day) terms = changed(terms, change);
  return terms;
}

/** The day of the terms that a form shows and edits: tomorrow, or the start of a new rhythm that is still to come. */
export function latestDay({ changes }: DatedTerms, today: Day): Day {
  const tomorrow = calendar(today).next;
  return changes.filter(({ from, rhythm }) => rhythm && from > tomorrow).at(-1)?.from ?? tomorrow;
}

export const latestTerms = (dated: DatedTerms, today: Day) => termsOn(dated, latestDay(dated, today));

export function withChange<Dated extends DatedTerms>(dated: Dated, change: TermsChange): Dated {
  const sameDay = dated.changes.find(({ from }) => from === change.from);
  const others = dated.changes.filter((other) => other !== sameDay);
  return { ...dated, changes: [...others, { ...sameDay, ...change }].sort((a, b) => byDay(a.from, b.from)) };
}

export function dueDateOf(due: Due, visit: Day): Day {
  if (typeof due !== 'number') return calendar(visit)[due].to;
  return due === 0 ? visit : addDays(visit, due);
}

export const covers = ({ from, through }: Pause, day: Day) =>
  day >= from && (through === null || day <= through);

export const isPaused = ({ pauses }: DatedTerms, day: Day) => pauses.some((pause) => covers(pause, day));

/** The pause with no last day that holds `day`, if there is one. */
export const stoppedOn = ({ pauses }: DatedTerms, day: Day) =>
  pauses.find((pause) => pause.through === null && covers(pause, day));

/** Today's visit belongs to the past, so a service is off from the day that it is turned off. */
export const isActive = (dated: DatedTerms, today: Day) => !stoppedOn(dated, calendar(today).next);
