import type { Day } from './days';
import type { Client } from './entities';
import { isCollectionDay, readDay, readEmail, readLine, readName, readWorkDays } from './inputs';
import { orRefusal, Refusal } from './refusal';
import { TEXT_LIMITS } from './text';
import { checkAmount } from './typedNumbers';

export type ClientInput = Omit<
  Client,
  'id' | 'createdAt' | 'updatedAt' | 'billFrom' | 'anchorWeek' | 'filledThrough'
>;

export type ClientProblems = Partial<Record<keyof ClientInput, Refusal>>;

/** Tidies a client and names what is wrong with each field. `saved` is the client being edited. */
export function reviewClient(
  input: ClientInput,
  today: Day,
  saved: Pick<Client, 'startDate'> | null,
): { client: ClientInput; problems: ClientProblems } {
  const client = { ...input };
  const problems: ClientProblems = {};
  function review<Field extends keyof ClientInput>(
    field: Field,
    rule: (value: ClientInput[Field]) => ClientInput[Field],
  ) {
    const result = orRefusal(() => rule(input[field]));
    if (result instanceof Refusal) problems[field] = result;
    else client[field] = result;
  }

  review('name', (name) => readName(name, TEXT_LIMITS.name));
  review('amount', (amount) => checkAmount(amount));
  review('workDays', readWorkDays);
  // A client of eleven years' standing must still be editable.
  if (input.startDate !== saved?.startDate) review('startDate', (day) => readDay(day, today));
  review('phone', (phone) => readLine(phone, TEXT_LIMITS.phone));
  review('email', readEmail);
  review('address', (address) => readLine(address, TEXT_LIMITS.address));
  if (!isCollectionDay(input)) problems.collectionDay = new Refusal('badCollectionDay');
  return { client, problems };
}
