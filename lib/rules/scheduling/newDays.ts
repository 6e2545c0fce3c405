import { calendar, type Day, earlier, later } from '../days';
import type { Schedule } from '../entities';
import type { Bill } from '../ledger/bills';
import { Refusal } from '../refusal';
import type { Revision } from './revision';
import {
  type Anchored,
  cadenceOf,
  cycleOf,
  daysOf,
  fallingOn,
  type Rhythm,
  sameRhythm,
  takesDates,
} from './rhythm';
import { termsOn, withChange } from './terms';

/** New days for the latest rhythm, from the start of today's cycle, so that its visits move within their cycles. */
export function withDays(schedule: Schedule, { days, nth, ...wanted }: Rhythm, today: Day): Schedule {
  const first = { from: schedule.startDate, rhythm: schedule.opening.rhythm };
  const all = [first, ...schedule.changes.flatMap(({ from, rhythm }) => (rhythm ? { from, rhythm } : []))];
  const cadence = cadenceOf({ ...wanted, days, nth });
  const lastOther = all.map(({ rhythm }) => cadenceOf(rhythm) === cadence).lastIndexOf(false);
  // The rhythms since the cadence last changed. They differ only in their days, so each takes the new ones.
  const run = all.slice(lastOther + 1);
  const onNewDays = (rhythm: Anchored): Anchored => ({ ...rhythm, days, nth });
  if (run.slice(-1).every(({ rhythm }) => sameRhythm(rhythm, onNewDays(rhythm)))) return schedule;

  return run.reduce((result, entry, index) => {
    const until = run[index + 1]?.from;
    if (until && until <= today) return result;
    const rhythm = onNewDays(entry.rhythm);
    const begun = later(entry.from, rhythm.notBefore ?? entry.from);
    const cycle = cycleOf(rhythm, later(today, begun));
    // A rhythm that began in the middle of a cycle would lose a visit to a day before that.
    const visitsIn = (of: Anchored) => daysOf(of, { from: later(cycle.from, begun), to: cycle.to }).length;
    const isStart = entry === first && !rhythm.notBefore;
    const loses = !isStart && rhythm.unit !== 'day' && visitsIn(rhythm) < visitsIn(entry.rhythm);
    const from = loses ? calendar(cycle.to).next : later(cycle.from, entry.from);
    if (until && from >= until) return result;
    return entry === first && from <= entry.from
      ? { ...result, opening: { ...result.opening, rhythm } }
      : withChange(result, { from, setOn: today, rhythm });
  }, schedule);
}

/** One visit of several in a cycle takes the new day, and the others keep theirs. */
function shifted(rhythm: Anchored, from: Day, to: Day): Rhythm {
  const moved = fallingOn(rhythm, to);
  if (rhythm.days.length === 1) return moved;
  const [old = 0] = fallingOn(rhythm, from).days;
  const own = takesDates(rhythm) ? (rhythm.days.find((day) => day >= old) ?? old) : old;
  const days = [...new Set([...rhythm.days.filter((day) => day !== own), ...moved.days])].sort(
    (a, b) => a - b,
  );
  return { ...moved, days: days.length === rhythm.days.length ? days : rhythm.days };
}

/** Whether a visit can be moved with all the later ones: it is the last one made, or is still to come. */
export function canLeadLaterVisits(
  schedule: Schedule,
  bill: Bill,
  bills: readonly Bill[],
  today: Day,
): boolean {
  const { rhythm } = termsOn(schedule, bill.scheduledFor);
  const isMadeSince = (other: Bill) =>
    other.cadence && other.scheduledFor > bill.scheduledFor && other.scheduledFor <= today;
  const isReplaced = schedule.changes.some(
    (change) => change.rhythm && change.from > bill.scheduledFor && cadenceOf(change.rhythm) !== bill.cadence,
  );
  return (
    rhythm.unit !== 'day' && cadenceOf(rhythm) === bill.cadence && !isReplaced && !bills.some(isMadeSince)
  );
}

/** Sets the cycle anew from one visit. */
export function withLaterVisitsMoved(
  before: Schedule,
  bill: Bill,
  bills: readonly Bill[],
  day: Day,
  today: Day,
): Revision {
  if (!canLeadLaterVisits(before, bill, bills, today)) throw new Refusal('changedMeanwhile');
  const earliest = bills
    .filter(({ cadence, scheduledFor }) => cadence && scheduledFor < bill.scheduledFor)
    .reduce(
      (first, other) => later(first, calendar(other.scheduledFor).next),
      later(today, before.startDate),
    );
  if (day < earliest) throw new Refusal('dateTooEarly', { day: earliest });

  const from = earlier(day, bill.scheduledFor);
  const rhythm = shifted(termsOn(before, bill.scheduledFor).rhythm, bill.scheduledFor, day);
  // New days that were still to come would undo the move. Prices that are to come stay.
  const changes = before.changes.map((change) => {
    const { rhythm: _rhythm, ...others } = change;
    return change.from > from ? others : change;
  });
  const change = { from, setOn: today, rhythm: { ...rhythm, anchor: day, notBefore: day } };
  return { before, after: withChange({ ...before, changes }, change), shift: { billId: bill.id, day } };
}
