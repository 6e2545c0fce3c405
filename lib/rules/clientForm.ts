import {
  type ContactInput,
  reviewContact,
  reviewService,
  type ServiceInput,
  serviceInputOf,
} from './clientInput';
import type { Day } from './days';
import type { Client, Schedule } from './entities';
import { parsePaidDay } from './inputs';
import { isSame } from './lists';
import { orRefusal, Refusal } from './refusal';
import type { Problems } from './review';
import { EVERY_WEEKDAY, fallingOn, type Rhythm, RHYTHMS, takesDates } from './scheduling/rhythm';
import { isActive } from './scheduling/terms';
import { parseAmount } from './typedNumbers';

/** A client and one service as the form holds them. */
export interface ClientFormValues extends ContactInput, Omit<ServiceInput, 'amount'> {
  amount: string;
  active: boolean;
  paidUpTo: Day | null;
  /** The first visit of a new rhythm, where the user has picked one. */
  termsFrom: Day | null;
}

/** What the user has typed and not saved. `chosen` tells what they set themselves from what the form suggested. */
export type ClientDraft = Partial<ClientFormValues> & { chosen?: string[] };

export const NO_CONTACT: ContactInput = {
  name: '',
  address: '',
  phone: '',
  email: '',
  notes: '',
  taxNumber: '',
  method: '',
};

export function blankForm(today: Day, taxRateId: string | null): ClientFormValues {
  return {
    ...NO_CONTACT,
    serviceTypeId: null,
    label: '',
    amount: '',
    taxRateId,
    rhythm: fallingOn(RHYTHMS.weekly, today),
    due: 0,
    startDate: today,
    active: true,
    paidUpTo: null,
    termsFrom: null,
  };
}

interface Saved {
  client: Client | null;
  schedules: readonly Schedule[];
  /** The one that the form holds. */
  schedule: Schedule | null;
}

export function formOf(
  { client, schedules, schedule }: Saved,
  blank: ClientFormValues,
  typedAmount: (minor: number) => string,
): ClientFormValues {
  const today = blank.startDate;
  const service = schedule && serviceInputOf(schedule, today);
  return {
    ...blank,
    ...(client && { ...reviewContact(client).input, active: schedules.some((own) => isActive(own, today)) }),
    ...(service && { ...service, amount: typedAmount(service.amount) }),
  };
}

/** A rhythm that names no days takes them from the first of `known` that has their kind, or else from `day`. */
export function withDaysFrom(rhythm: Rhythm, known: readonly (Rhythm | undefined)[], day: Day): Rhythm {
  if (rhythm.days.length > 0) return rhythm;
  const isDaily = rhythm.unit === 'day';
  const like = known.find(
    (other) => other && (other.unit === 'day') === isDaily && takesDates(other) === takesDates(rhythm),
  );
  if (isDaily) return { ...rhythm, days: like?.days ?? EVERY_WEEKDAY };
  return like?.days.length ? { ...rhythm, days: like.days.slice(0, 1) } : fallingOn(rhythm, day);
}

export function changedFields(
  values: ClientFormValues,
  initial: ClientFormValues,
): Partial<ClientFormValues> {
  return Object.fromEntries(
    Object.entries(values).filter(
      ([field, value]) => !isSame(value, initial[field as keyof ClientFormValues]),
    ),
  );
}

/** Which halves a form shows. */
export interface FormParts {
  contact: boolean;
  service: boolean;
}

export function parseForm(
  values: ClientFormValues,
  parts: FormParts,
  decimals: number,
  today: Day,
  saved: Schedule | null,
) {
  const amount = orRefusal(() => parseAmount(values.amount, decimals));
  const contact = reviewContact(values);
  const service = reviewService({ ...values, amount: amount instanceof Refusal ? 0 : amount }, today, saved);
  if (amount instanceof Refusal) service.problems.amount = amount;
  // The field is hidden, and so ignored, while there are no past charges.
  const { paidUpTo: typedDay } = values;
  const paidUpTo =
    typedDay !== null && values.startDate < today ? orRefusal(() => parsePaidDay(typedDay, today)) : null;
  const problems: Problems<ClientFormValues> = {
    ...(parts.contact && contact.problems),
    ...(parts.service && service.problems),
    ...(paidUpTo instanceof Refusal && { paidUpTo }),
  };
  return {
    problems,
    input: {
      ...(parts.contact && { contact: contact.input, active: values.active }),
      ...(parts.service && { service: service.input }),
    },
    answers: { paidUpTo: paidUpTo instanceof Refusal ? null : paidUpTo, from: values.termsFrom ?? undefined },
  };
}

/** A draft can outlive the service type or the tax rate that it names, and the day that it picked for new terms. */
export function usableDraft(
  { serviceTypeId, taxRateId, termsFrom, ...draft }: ClientDraft,
  known: Record<'serviceTypes' | 'taxRates', readonly { id: string }[]>,
  today: Day,
): ClientDraft {
  const exists = (id: string | null | undefined, records: readonly { id: string }[]) =>
    id === null || records.some((record) => record.id === id);
  return {
    ...draft,
    ...(exists(serviceTypeId, known.serviceTypes) && { serviceTypeId }),
    ...(exists(taxRateId, known.taxRates) && { taxRateId }),
    ...(termsFrom && termsFrom > today && { termsFrom }),
  };
}
