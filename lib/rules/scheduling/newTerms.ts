import { calendar, type Day, dayOf, earlier, later } from '../days';
import type { Schedule } from '../entities';
import { type Bill, hasMoney, isLive } from '../ledger/bills';
import { withDays } from './newDays';
import type { Answers, Revision } from './revision';
import { type Anchored, anchoredAt, cadenceOf, cycleOf, type Rhythm } from './rhythm';
import { latestDay, type Terms, type TermsChange, termsOn, withChange } from './terms';

/** A service's terms as a form holds them. */
export interface WantedTerms extends Omit<Terms, 'rhythm'> {
  rhythm: Rhythm;
  startDate: Day;
}

export interface Situation {
  today: Day;
  /** The schedule's, from today's cycle on at least. */
  bills: readonly Bill[];
  /** Those that were owed before the date was turned back. */
  held: ReadonlySet<string>;
  answers: Answers;
}

export function openingOf({ startDate, rhythm, amount, taxRateId, due }: WantedTerms) {
  return {
    startDate,
    opening: { rhythm: anchoredAt(rhythm, startDate), amount, taxRateId, due },
    changes: [],
  };
}

export const untilYesterday = (from: Day, today: Day, asks: boolean) => ({
  from,
  to: calendar(today).previous,
  asks,
});

/** Made today, or not yet begun. */
export const isYoung = ({ createdAt, startDate }: Schedule, today: Day) =>
  startDate > today || dayOf(new Date(createdAt)) === today;

const PRICE_TERMS = ['amount', 'taxRateId', 'due'] as const;

function differing(wanted: WantedTerms, terms: Terms): Partial<Terms> {
  return Object.fromEntries(
    PRICE_TERMS.filter((term) => wanted[term] !== terms[term]).map((term) => [term, wanted[term]]),
  );
}

/** Drops what a change still to come would leave as it is, such as a price that was raised and put back. */
export function withoutIdleChanges(schedule: Schedule, today: Day): Schedule {
  const changes = schedule.changes.flatMap((change) => {
    if (change.from <= today || change.rhythm) return change;
    const before = termsOn(schedule, calendar(change.from).previous);
    const kept = { ...change };
    for (const term of PRICE_TERMS) if (kept[term] === before[term]) delete kept[term];
    return PRICE_TERMS.some((term) => term in kept) ? kept : [];
  });
  return { ...schedule, changes };
}

/** The first rhythm counts its cycles anew. One that took its place later keeps its own. */
function withStart(schedule: Schedule, startDate: Day): Schedule {
  if (startDate === schedule.startDate) return schedule;
  const { opening, changes } = schedule;
  const isFirst = (rhythm?: Anchored): rhythm is Anchored =>
    rhythm?.anchor === opening.rhythm.anchor && cadenceOf(rhythm) === cadenceOf(opening.rhythm);
  const { anchor } = anchoredAt(
    changes
      .map(({ rhythm }) => rhythm)
      .filter(isFirst)
      .at(-1) ?? opening.rhythm,
    startDate,
  );
  return {
    ...schedule,
    startDate,
    opening: { ...opening, rhythm: { ...opening.rhythm, anchor } },
    changes: changes.map((change) =>
      isFirst(change.rhythm) ? { ...change, rhythm: { ...change.rhythm, anchor } } : change,
    ),
  };
}

/** A new rhythm starts where the old one ends. */
function startAfter(old: Anchored, rhythm: Rhythm, day: Day): Day {
  const waitsForMonth = rhythm.unit === 'month' && old.unit !== 'month';
  return calendar(waitsForMonth ? calendar(day).month.to : cycleOf(old, day).to).next;
}

type Outcome = Pick<Revision, 'after' | 'begins' | 'dropped'>;

function withSameRhythm(schedule: Schedule, wanted: WantedTerms, { today, answers }: Situation): Outcome {
  const latest = latestDay(schedule, today);
  const price = differing(wanted, termsOn(schedule, latest));
  const after = withDays(schedule, wanted.rhythm, today);
  if (Object.keys(price).length === 0) return { after };
  // A price for a rhythm that is still to come must not reach the visits of the one before it.
  const isSameUntilThen =
    cadenceOf(termsOn(schedule, calendar(today).next).rhythm) === cadenceOf(wanted.rhythm);
  const earliest = isSameUntilThen ? calendar(today).next : latest;
  const from = later(answers.from ?? earliest, earliest);
  return { after: withChange(after, { ...price, from, setOn: today }), begins: { day: from, earliest } };
}

function withNewRhythm(schedule: Schedule, wanted: WantedTerms, situation: Situation): Outcome {
  const { today, bills, held, answers } = situation;
  const tomorrow = calendar(today).next;
  const isKept = (bill: Bill) =>
    bill.cadence && isLive(bill) && (bill.fixed || hasMoney(bill) || held.has(bill.id));
  const keptThrough = bills.filter(isKept).reduce((last, bill) => later(last, bill.scheduledFor), today);

  // A rhythm that was to come, with nothing paid or fixed under it, gives way to this one.
  const running = cadenceOf(termsOn(schedule, keptThrough).rhythm);
  const givesWay = ({ from, rhythm }: TermsChange) =>
    from > keptThrough && rhythm && cadenceOf(rhythm) !== running;
  const old = { ...schedule, changes: schedule.changes.filter((change) => !givesWay(change)) };
  if (running === cadenceOf(wanted.rhythm))
    return { ...withSameRhythm(old, wanted, situation), dropped: schedule.changes.filter(givesWay) };

  const from = later(
    tomorrow,
    answers.from ?? startAfter(termsOn(old, keptThrough).rhythm, wanted.rhythm, keptThrough),
  );
  const isOverruled = (change: TermsChange) =>
    change.from >= from && (change.rhythm || change.amount !== undefined);
  const changes = old.changes.map((change) => {
    const { rhythm: _rhythm, amount: _amount, ...others } = change;
    return isOverruled(change) ? others : change;
  });
  const rhythm = anchoredAt(wanted.rhythm, later(from, schedule.startDate));
  const terms = { ...differing(wanted, termsOn(old, from)), rhythm, amount: wanted.amount };
  return {
    after: withChange({ ...old, changes }, { ...terms, from, setOn: today }),
    begins: { day: from, earliest: tomorrow },
    dropped: schedule.changes.filter((change) => givesWay(change) || isOverruled(change)),
  };
}

/** Turns what a form holds into dated terms. */
export function withTerms(before: Schedule, wanted: WantedTerms, situation: Situation): Revision {
  const { today, bills, held, answers } = situation;
  const latest = termsOn(before, latestDay(before, today));
  const isNewRhythm = cadenceOf(wanted.rhythm) !== cadenceOf(latest.rhythm);
  const isUntouched = isYoung(before, today) && !bills.some((bill) => hasMoney(bill) || held.has(bill.id));
  const mayRemake = isUntouched && !isNewRhythm && Object.keys(differing(wanted, latest)).length > 0;

  if (isUntouched && (isNewRhythm || (mayRemake && answers.remake))) {
    const past = untilYesterday(wanted.startDate, today, false);
    const dropped = before.changes.filter(({ from }) => from > calendar(today).next);
    return { before, after: { ...before, ...openingOf(wanted) }, remakes: true, mayRemake, past, dropped };
  }
  const outcome = (isNewRhythm ? withNewRhythm : withSameRhythm)(
    withStart(before, wanted.startDate),
    wanted,
    situation,
  );
  const startsEarlier = wanted.startDate < earlier(before.startDate, today);
  return {
    ...outcome,
    before,
    after: withoutIdleChanges(outcome.after, today),
    mayRemake,
    past: startsEarlier
      ? untilYesterday(wanted.startDate, earlier(before.startDate, today), true)
      : undefined,
  };
}
