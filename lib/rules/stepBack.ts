import { dayAfterPeriods, followsTerms } from './changeOfTerms';
import { byDueDate } from './charges';
import { addDays, addMonths, calendar, type Day, dayOf, earlier } from './days';
import type { Charge, Client } from './entities';
import { agreedAmountOf, taxOf } from './money';
import { occupies } from './occupancy';
import { horizonOf, type Schedule } from './schedule';

// What is left of a client once a leap forward of the date has been undone.

/** Leaves out what was done under the wrong date to charges far ahead, which must not hold billing back. */
export function chargesOfToday(charges: readonly Charge[], today: Day): Charge[] {
  const horizon = horizonOf('monthly', today);
  return charges.filter(
    ({ scheduledFor, collectedAt }) =>
      scheduledFor === null ||
      scheduledFor <= horizon ||
      (collectedAt !== null && dayOf(new Date(collectedAt)) <= today),
  );
}

/** Billing goes on from the charges that remain. Terms changed under the wrong date begin where those end. */
export function rewound(client: Client, charges: readonly Charge[], today: Day): Client {
  const filledThrough = earlier(client.filledThrough, horizonOf(client.frequency, today));
  const billFrom = earlier(
    client.billFrom,
    dayAfterPeriods(chargesOfToday(charges, today).filter(occupies), today),
  );
  if (billFrom === client.billFrom) return { ...client, filledThrough };
  return { ...client, billFrom, filledThrough: earlier(filledThrough, addDays(billFrom, -1)) };
}

/** The terms that the upcoming charges were made under. The book keeps no other trace of them. */
export function termsOfUpcoming(schedule: Schedule, charges: readonly Charge[], today: Day): Schedule {
  const [next] = charges.filter((charge) => followsTerms(charge, today)).sort(byDueDate);
  if (!next) return schedule;
  const { weekday, dayOfMonth } = calendar(next.scheduledFor);
  return {
    ...schedule,
    active: true,
    amount: agreedAmountOf(next),
    tax: taxOf(next),
    frequency: next.scheduledFrequency,
    collectionDay: next.scheduledFrequency === 'monthly' ? dayOfMonth : weekday,
    // Unknown, so every upcoming day is looked at again.
    workDays: [],
  };
}

/** A start date that only the wrong date explains becomes today. */
export function startDateFromToday({ startDate, createdAt }: Client, today: Day): Day {
  const wasMisdated = dayOf(new Date(createdAt)) > today || startDate > addMonths(today, 12);
  return wasMisdated ? earlier(startDate, today) : startDate;
}
