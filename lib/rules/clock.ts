import { addDays, type Day, daysBetween, earlier, later } from './days';

/** Flying west can turn the date back by this much. */
const DAYS_BACK_UNASKED = 2;
const DAYS_AHEAD_UNASKED = 180;
/** A shorter gap is a holiday. A longer one may also be a wrong month. */
const DAYS_IN_A_LEAP = 14;
/** A date that has been lived with for this long was right. */
const DAYS_TO_TRUST = 60;

/** Whether the user must say that the date is right before anything is written. */
export function isInDoubt(lastUsedOn: Day, today: Day): boolean {
  const step = daysBetween(lastUsedOn, today);
  return step < -DAYS_BACK_UNASKED || step > DAYS_AHEAD_UNASKED;
}

/** A stretch that the date jumped over. */
export interface Leap {
  from: Day;
  to: Day;
}

export const isLong = ({ from, to }: Leap) => daysBetween(from, to) > DAYS_AHEAD_UNASKED;

const untrusted = (leaps: readonly Leap[], lastUsedOn: Day) =>
  leaps.filter(({ to }) => daysBetween(to, lastUsedOn) <= DAYS_TO_TRUST);

/** The leap that today falls back into, if it does. A day before every leap undoes none. */
export function leapUndone(leaps: readonly Leap[], lastUsedOn: Day, today: Day): Leap | undefined {
  const fallsInto = ({ from, to }: Leap) =>
    today >= addDays(from, -DAYS_BACK_UNASKED) && today < addDays(to, -DAYS_BACK_UNASKED);
  const undone = untrusted(leaps, lastUsedOn).filter(fallsInto);
  return undone.filter(isLong).at(-1) ?? undone.at(-1);
}

/** The leaps that a later step back could undo, once the date has gone from `lastUsedOn` to `today`. */
export function leapsAfter(leaps: readonly Leap[], lastUsedOn: Day, today: Day): Leap[] {
  let open = untrusted(leaps, lastUsedOn);
  if (leapUndone(leaps, lastUsedOn, today))
    open = open.filter(({ from }) => from < today).map(({ from, to }) => ({ from, to: earlier(to, today) }));
  const step = { from: lastUsedOn, to: today };
  // One wrong date can follow another, and the step back then undoes both.
  if (isLong(step))
    return [...open.filter(isLong).map(({ from, to }) => ({ from, to: later(to, today) })), step];
  return daysBetween(lastUsedOn, today) > DAYS_IN_A_LEAP ? [...open, step] : open;
}
