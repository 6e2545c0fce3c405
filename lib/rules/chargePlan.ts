import { reviseCharges } from './changeOfTerms';
import { type ChargeChange, collected, newCharge } from './charges';
import { addDays, type Day, earlier, later, timeOn } from './days';
import type { Charge } from './entities';
import { priceOf } from './money';
import { freeAround } from './occupancy';
import { billingDays, daysToCome, horizonOf, openingSchedule, type Schedule, type Terms } from './schedule';

/** The questions that the client form asks before Save. */
export interface PlanChoices {
  /** Past charges that this save adds count as collected up to this day. */
  paidUpTo?: Day | null;
  /** An earlier start date bills the periods before the old one. */
  addPastCharges?: boolean;
  /** Charges at risk become due today instead of being dropped or cancelled. */
  keepAtRisk?: boolean;
}

interface PlanRequest {
  clientId: string;
  /** Null for a new client. */
  before: Schedule | null;
  terms: Terms;
  /** The client's charges of every status, from the first period that the plan can touch. */
  charges: readonly Charge[];
  today: Day;
  newId: () => string;
  choices?: PlanChoices;
}

export interface ChargePlan {
  schedule: Schedule;
  change: ChargeChange;
  /** The given charges as they stand after the change, with the added ones. */
  charges: Charge[];
  atRisk: Charge[];
}

/** The one place that decides a client's charges. The form's preview, Save and the refresh all call it. */
export function planCharges({
  clientId,
  before,
  terms,
  charges: existing,
  today,
  newId,
  choices = {},
}: PlanRequest): ChargePlan {
  const {
    schedule,
    charges: kept,
    atRisk,
  } = before
    ? reviseCharges(before, terms, existing, today, choices.keepAtRisk ?? false)
    : { schedule: openingSchedule(terms, today), charges: [], atRisk: [] };

  const price = priceOf(terms.amount, terms.tax);
  const byId = new Map(kept.map((charge) => [charge.id, charge]));
  const added: Charge[] = [];
  // Reactivating brings back the charge that was cancelled for a day, and its note with it.
  const paused = new Map(
    kept
      .filter((charge) => charge.cancelReason === 'deactivated' && !charge.fixed)
      .map((charge) => [charge.scheduledFor, charge]),
  );
  function bill(dueDate: Day) {
    const revived = paused.get(dueDate);
    const fresh = newCharge(
      { id: revived?.id ?? newId(), clientId, dueDate, price, frequency: terms.frequency },
      today,
    );
    const alreadyPaid = dueDate < today && dueDate <= (choices.paidUpTo ?? '');
    const charge = alreadyPaid ? collected(fresh, timeOn(dueDate)) : fresh;
    if (revived) byId.set(revived.id, { ...charge, note: revived.note });
    else added.push(charge);
  }

  const horizon = horizonOf(terms.frequency, today);
  daysToCome(schedule, kept, horizon).forEach(bill);
  if (before && terms.active && choices.addPastCharges) {
    const past = { from: terms.startDate, to: addDays(earlier(before.startDate, today), -1) };
    billingDays(schedule, past, freeAround([...byId.values(), ...added])).forEach(bill);
  }

  const remaining = [...byId.values()];
  const untouched = new Set(existing);
  return {
    schedule: terms.active
      ? { ...schedule, filledThrough: later(schedule.filledThrough, horizon) }
      : schedule,
    change: {
      added,
      updated: remaining.filter((charge) => !untouched.has(charge)),
      removed: existing.filter((charge) => !byId.has(charge.id)),
    },
    charges: remaining.concat(added),
    atRisk,
  };
}
