import type { Day } from './days';
import type { Client, Schedule } from './entities';
import { parseDay, parseDue, parseEmail, parseLine, parseName, parseNote, parseRhythm } from './inputs';
import { asItIs, reviewed, type Review } from './review';
import type { WantedTerms } from './scheduling/newTerms';
import { latestTerms } from './scheduling/terms';
import { plainRhythm } from './scheduling/rhythm';
import { TEXT_LIMITS } from './text';
import { checkAmount } from './typedNumbers';

export type ContactInput = Omit<Client, 'id' | 'createdAt' | 'updatedAt' | 'remindedAt'>;
export type ServiceInput = WantedTerms & Pick<Schedule, 'serviceTypeId' | 'label'>;

export const parseLabel = (typed: string) => parseLine(typed, TEXT_LIMITS.label);

export const reviewContact = (typed: ContactInput): Review<ContactInput> =>
  reviewed(typed, {
    name: (name) => parseName(name, TEXT_LIMITS.name),
    phone: (phone) => parseLine(phone, TEXT_LIMITS.phone),
    email: parseEmail,
    address: (address) => parseLine(address, TEXT_LIMITS.address),
    notes: parseNote,
    taxNumber: parseLabel,
    method: parseLabel,
  });

export const reviewService = (
  typed: ServiceInput,
  today: Day,
  saved: Pick<Schedule, 'startDate'> | null,
): Review<ServiceInput> =>
  reviewed(typed, {
    serviceTypeId: asItIs,
    label: parseLabel,
    amount: (amount) => checkAmount(amount),
    taxRateId: asItIs,
    rhythm: parseRhythm,
    due: parseDue,
    // A client of eleven years' standing must still be editable.
    startDate: (day) => (day === saved?.startDate ? day : parseDay(day, today)),
  });

/** A saved service as a form would hold it. */
export function serviceInputOf(schedule: Schedule, today: Day): ServiceInput {
  const { serviceTypeId, label, startDate } = schedule;
  const terms = latestTerms(schedule, today);
  return { serviceTypeId, label, startDate, ...terms, rhythm: plainRhythm(terms.rhythm) };
}
