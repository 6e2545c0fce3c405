import { calendar, type Day, earlier, isWithin } from '../days';
import type { Schedule } from '../entities';
import { type Bill, hasMoney, isLive, isUnpaid, movedTo } from '../ledger/bills';
import { priceOf, samePrice } from '../money';
import type { Answers, Revision } from './revision';
import { cadenceOf } from './rhythm';
import { dueDateOf, isPaused, stoppedOn, termsOn } from './terms';
import { amountOf, placeOf, priceOfVisit, type Rates, type Visit } from './visits';

// What a revision does to one charge that exists.

export interface Following extends Pick<Revision, 'after' | 'remakes' | 'reprices'> {
  before: Schedule;
  today: Day;
  rates: Rates;
  held: ReadonlySet<string>;
  answers: Answers;
  /** The day on which a visit gets a charge, or null when it is too late for that. */
  billedOn: (visit: Pick<Visit, 'day' | 'worked'>) => Day | null;
  /** Called for each charge that an answer could change. */
  offer: (answer: 'useMoney' | 'keepCurrent', bill: Bill) => void;
}

/** The visit that a charge held under the old terms, and the one that it holds under the new. */
export interface Held {
  was: Visit | undefined;
  visit: Visit | undefined;
}

/** Its visit is after today. One that was postponed from today or earlier is not. */
export const isFuture = (bill: Bill, { today, held }: Pick<Following, 'today' | 'held'>) =>
  earlier(bill.scheduledFor, bill.visitDate) > today && !held.has(bill.id);

const isReachable = (bill: Bill, following: Following) =>
  following.remakes === true || isFuture(bill, following);

/** New terms may change it. A `fixed` one was adjusted or moved by hand, and stays as the user left it. */
export const followsTerms = (bill: Bill, following: Following) =>
  isLive(bill) && !bill.fixed && isReachable(bill, following);

/** A charge with a note is cancelled, so that the note is kept. */
export const dropped = (bill: Bill): Bill | null =>
  bill.note === '' ? null : { ...bill, cancelReason: 'termsChanged', cadence: null };

/** The charge as a visit makes it, on `day`. */
export const onVisit = (
  bill: Bill,
  schedule: Schedule,
  visit: Visit,
  rates: Rates,
  day = visit.day,
): Bill => ({
  ...bill,
  ...priceOfVisit(schedule, visit, rates),
  serviceTypeId: schedule.serviceTypeId,
  cadence: visit.cadence,
  scheduledFor: visit.day,
  visitDate: day,
  dueDate: dueDateOf(visit.terms.due, day),
});

/** Work in today's cycle may be done already, so its charge can be made due today instead of going. */
function unlessKept(bill: Bill, going: Bill | null, following: Following): Bill | null {
  const { before, today, answers, remakes } = following;
  const isCurrent =
    bill.fixed || isWithin(today, placeOf(termsOn(before, bill.scheduledFor), bill.scheduledFor));
  if (remakes || !isCurrent || !isUnpaid(bill) || hasMoney(bill)) return going;
  following.offer('keepCurrent', bill);
  return answers.keepCurrent ? movedTo(bill, today, today) : going;
}

const cadenceOn = (schedule: Schedule, day: Day) =>
  day < schedule.startDate ? null : cadenceOf(termsOn(schedule, day).rhythm);

/** For a charge whose visit the new terms do not have. */
function withoutVisit(bill: Bill, following: Following): Bill | null {
  if (bill.cancelReason === 'paused' && !bill.fixed && isReachable(bill, following)) return dropped(bill);
  if (!followsTerms(bill, following)) return bill;
  const cadence = cadenceOn(following.after, bill.scheduledFor);
  if (hasMoney(bill) && cadence !== null && cadence !== cadenceOn(following.before, bill.scheduledFor)) {
    following.offer('useMoney', bill);
    if (!following.answers.useMoney) return bill;
  }
  return unlessKept(bill, dropped(bill), following);
}

/** It moves to its visit's new day, unless that has passed, and takes whichever terms are new for that day. */
function followed(bill: Bill, { was, visit }: Held, following: Following): Bill {
  const { before, after, rates, reprices } = following;
  const moves = visit && visit.day !== was?.day && following.billedOn(visit) === visit.day;
  const day = moves ? visit.day : bill.scheduledFor;
  const [old, terms] = [termsOn(before, was?.day === day ? day : bill.scheduledFor), termsOn(after, day)];
  let next = bill;
  if (day !== bill.scheduledFor) next = { ...next, scheduledFor: day, visitDate: day };
  if (next !== bill || old.due !== terms.due)
    next = { ...next, dueDate: dueDateOf(terms.due, next.visitDate) };
  if (before.serviceTypeId !== after.serviceTypeId && !hasMoney(bill))
    next = { ...next, serviceTypeId: after.serviceTypeId };

  const amount = amountOf(after, terms, visit);
  const isNewPrice =
    reprices === true ||
    reprices === terms.taxRateId ||
    amount !== amountOf(before, old, was) ||
    terms.taxRateId !== old.taxRateId;
  // A paid visit keeps its price, but a paid month still loses the days that are paused.
  const isNewCut = amountOf(before, terms, was) !== amount;
  if (hasMoney(bill) ? !isNewCut : !isNewPrice) return next;
  const price = priceOf(amount, rates.get(terms.taxRateId) ?? null);
  return samePrice(price, bill) ? next : { ...next, ...price };
}

/** A one-off is left alone by a pause that has a last day. */
function isOff(schedule: Schedule, bill: Bill, visit: Visit | undefined): boolean {
  if (bill.kind === 'oneOff') return stoppedOn(schedule, bill.visitDate) !== undefined;
  return visit?.worked ? visit.paused : isPaused(schedule, bill.visitDate);
}

/** A paused charge comes back once its day is no longer paused, unless it is too late to bill that day. */
function revived(bill: Bill, { was, visit }: Held, following: Following): Bill {
  const { before, after, rates, billedOn } = following;
  const open = { ...bill, cancelReason: null };
  if (bill.fixed) {
    const isBack = isOff(before, bill, was) && !isOff(after, bill, visit);
    return isBack && billedOn({ day: bill.visitDate, worked: visit?.worked }) ? open : bill;
  }
  const day = visit && !visit.paused && (was?.paused || was?.day !== visit.day) && billedOn(visit);
  return day ? onVisit(open, after, visit, rates, day) : bill;
}

/** Null when the charge is deleted. One that the revision leaves alone is the same object. */
export function follow(charge: Bill, held: Held, following: Following): Bill | null {
  const { before, after } = following;
  const { was, visit } = held;
  // It held a visit and now holds none, or it held none and its day has another cadence now.
  const hasLostVisit =
    !visit &&
    (was ||
      (charge.cadence && cadenceOn(before, charge.scheduledFor) !== cadenceOn(after, charge.scheduledFor)));
  const kept = hasLostVisit ? withoutVisit(charge, following) : charge;
  if (kept !== charge) return kept;
  if (charge.cancelReason === 'paused') return revived(charge, held, following);

  // It falls on a day of the new rhythm, so it becomes that rhythm's charge.
  const adopted = visit && visit.cadence !== charge.cadence && visit.cadence !== was?.cadence;
  const bill = adopted ? { ...charge, cadence: visit.cadence } : charge;
  const next = !hasLostVisit && followsTerms(bill, following) ? followed(bill, held, following) : bill;
  // A new pause covers it, or it has just moved into an old one.
  const isNewlyOff =
    isOff(after, next, visit) && (!isOff(before, bill, was) || next.visitDate !== bill.visitDate);
  if (!isLive(bill) || !isFuture(bill, following) || !isNewlyOff) return next;

  const paused: Bill = { ...bill, cancelReason: 'paused' };
  const isForGood = stoppedOn(after, calendar(following.today).next) && !visit?.worked;
  return isForGood ? unlessKept(bill, paused, following) : paused;
}
