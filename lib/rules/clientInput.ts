import type { Day } from './days';
import type { Client, Schedule } from './entities';
import { parseDay, parseDue, parseEmail, parseLine, parseName, parseNote, parseRhythm } from './inputs';
import { orRefusal, Refusal } from './refusal';
import type { WantedTerms } from './scheduling/newTerms';
import { latestTerms } from './scheduling/terms';
import { plainRhythm } from './scheduling/rhythm';
import { TEXT_LIMITS } from './text';
import { checkAmount } from './typedNumbers';

export type ContactInput = Omit<Client, 'id' | 'createdAt' | 'updatedAt' | 'remindedAt'>;
export type ServiceInput = WantedTerms & Pick<Schedule, 'serviceTypeId' | 'label'>;

export type Problems<Input> = Partial<Record<keyof Input, Refusal>>;

export interface Review<Input> {
  input: Input;
  problems: Problems<Input>;
}

/** Tidies each field by its rule, and names what is wrong with each. Fields with no rule are left behind. */
function reviewed<Input extends object>(
  typed: Input,
  rules: { [Field in keyof Input]-?: (value: Input[Field]) => Input[Field] },
): Review<Input> {
  const review = { input: {}, problems: {} } as Review<Input>;
  for (const field of Object.keys(rules) as (keyof Input)[]) {
    const result = orRefusal(() => rules[field](typed[field]));
    if (result instanceof Refusal) review.problems[field] = result;
    review.input[field] = result instanceof Refusal ? typed[field] : result;
  }
  return review;
}

const asItIs = <Value>(value: Value) => value;
export const parseLabel = (typed: string) => parseLine(typed, TEXT_LIMITS.label);

export const reviewContact = (typed: ContactInput) =>
  reviewed<ContactInput>(typed, {
    name: (name) => parseName(name, TEXT_LIMITS.name),
    phone: (phone) => parseLine(phone, TEXT_LIMITS.phone),
    email: parseEmail,
    address: (address) => parseLine(address, TEXT_LIMITS.address),
    notes: parseNote,
    taxNumber: parseLabel,
    method: parseLabel,
  });

export const reviewService = (typed: ServiceInput, today: Day, saved: Pick<Schedule, 'startDate'> | null) =>
  reviewed<ServiceInput>(typed, {
    serviceTypeId: asItIs,
    label: parseLabel,
    amount: (amount) => checkAmount(amount),
    taxRateId: asItIs,
    rhythm: parseRhythm,
    due: parseDue,
    // A client of eleven years' standing must still be editable.
    startDate: (day) => (day === saved?.startDate ? day : parseDay(day, today)),
  });

export function accepted<Input>({ input, problems }: Review<Input>): Input {
  const [problem] = Object.values<Refusal | undefined>(problems);
  if (problem) throw problem;
  return input;
}

/** A saved service as a form would hold it. */
export function serviceInputOf(schedule: Schedule, today: Day): ServiceInput {
  const { serviceTypeId, label, startDate } = schedule;
  const terms = latestTerms(schedule, today);
  return { serviceTypeId, label, startDate, ...terms, rhythm: plainRhythm(terms.rhythm) };
}
