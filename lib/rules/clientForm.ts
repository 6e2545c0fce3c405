import { type ClientInput, type ClientProblems, reviewClient } from './clientInput';
import { calendar, type Day } from './days';
import { EVERY_WEEKDAY, type Client, type Frequency } from './entities';
import { readPaidDay } from './inputs';
import { orRefusal, Refusal } from './refusal';
import { readAmount } from './typedNumbers';

/** A client as the form holds it, with the answers to the questions it asks before Save. */
export interface ClientFormValues extends Omit<ClientInput, 'amount'> {
  amount: string;
  paidUpTo: Day | null;
  addPastCharges: boolean;
  keepAtRisk: boolean;
}

export type ClientFormProblems = ClientProblems & { paidUpTo?: Refusal };

const NO_CHOICES = { paidUpTo: null, addPastCharges: false, keepAtRisk: false };

/** The collection day on which `day` would be billed. */
export function collectionDayOf(day: Day, frequency: Frequency): number {
  return frequency === 'monthly' ? calendar(day).dayOfMonth : calendar(day).weekday;
}

export function blankForm(today: Day, taxRateId: string | null): ClientFormValues {
  return {
    ...NO_CHOICES,
    name: '',
    address: '',
    phone: '',
    email: '',
    amount: '',
    serviceTypeId: null,
    taxRateId,
    frequency: 'weekly',
    collectionDay: collectionDayOf(today, 'weekly'),
    workDays: EVERY_WEEKDAY,
    startDate: today,
    active: true,
  };
}

export const formOf = (client: Client, amount: string): ClientFormValues => ({
  ...client,
  ...NO_CHOICES,
  amount,
});

export function changedFields(
  values: ClientFormValues,
  initial: ClientFormValues,
): Partial<ClientFormValues> {
  const changed = Object.entries(values).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(initial[field as keyof ClientFormValues]),
  );
  return Object.fromEntries(changed);
}

export function readForm(values: ClientFormValues, decimals: number, today: Day, saved: Client | null) {
  const { paidUpTo, addPastCharges, keepAtRisk, ...typed } = values;
  const amount = orRefusal(() => readAmount(typed.amount, decimals));
  const review = reviewClient({ ...typed, amount: amount instanceof Refusal ? 0 : amount }, today, saved);
  const problems: ClientFormProblems = review.problems;
  if (amount instanceof Refusal) problems.amount = amount;
  // The field is hidden, and so ignored, while there are no past charges.
  const paidDay =
    paidUpTo !== null && typed.startDate < today ? orRefusal(() => readPaidDay(paidUpTo, today)) : null;
  if (paidDay instanceof Refusal) problems.paidUpTo = paidDay;
  return {
    client: review.client,
    problems,
    choices: { paidUpTo: paidDay instanceof Refusal ? null : paidDay, addPastCharges, keepAtRisk },
  };
}

/** A draft can outlive the service type or the tax rate that it names. */
export function usableDraft(
  { serviceTypeId, taxRateId, ...draft }: Partial<ClientFormValues>,
  known: Record<'serviceTypes' | 'taxRates', readonly { id: string }[]>,
): Partial<ClientFormValues> {
  const exists = (id: string | null | undefined, records: readonly { id: string }[]) =>
    id === null || records.some((record) => record.id === id);
  return {
    ...draft,
    ...(exists(serviceTypeId, known.serviceTypes) && { serviceTypeId }),
    ...(exists(taxRateId, known.taxRates) && { taxRateId }),
  };
}
