import type { Day } from '../days';
import type { Schedule } from '../entities';
import { share } from '../money';
import { withoutIdleChanges } from './newTerms';
import { termsOn, withChange } from './terms';

export interface Rise {
  by: { amount: number } | { percent: number };
  /** New prices are the nearest multiple of this, in minor units. */
  step: number;
}

const HUNDRED_PERCENT = 100_000;

/** Rounding never turns a rise into a cut. */
export function raised(amount: number, { by, step }: Rise): number {
  const steps =
    'amount' in by
      ? share(amount + by.amount, 1, step)
      : share(amount, HUNDRED_PERCENT + Math.round(by.percent * 1000), HUNDRED_PERCENT * step);
  return Math.max(amount, steps * step);
}

/** The price of a rhythm that starts later changes with it. One that the user set for a later day holds. */
export function withPrices(
  schedule: Schedule,
  priceFor: (amount: number) => number,
  from: Day,
  today: Day,
): Schedule {
  const changes = schedule.changes.map((change) =>
    change.from > from && change.rhythm && change.amount
      ? { ...change, amount: priceFor(change.amount) }
      : change,
  );
  const change = { from, setOn: today, amount: priceFor(termsOn(schedule, from).amount) };
  return withoutIdleChanges(withChange({ ...schedule, changes }, change), today);
}
