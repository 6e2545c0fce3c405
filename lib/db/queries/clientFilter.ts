import type { ClientFilter } from '@/lib/rules/chargeLists';
import { termsOf } from '@/lib/rules/searching';
import type { SqlValue } from '../connection';

export interface Condition {
  text: string;
  params: SqlValue[];
}

type Test = [text: string, ...params: SqlValue[]];

function joinedBy(word: 'AND' | 'OR', ...tests: (Test | false)[]): Test {
  const used = tests.filter((test) => test !== false);
  return [
    `(${used.map(([text]) => text).join(` ${word} `) || 'true'})`,
    ...used.flatMap(([, ...params]) => params),
  ];
}

const conditionOf = ([text, ...params]: Test): Condition => ({ text, params });

/** What is overdue or due on the day that the statuses were set for. */
const OWED = `charges INDEXED BY unpaid_by_due_date
  WHERE collectedAt IS NULL AND status IN ('overdue', 'pending') AND dueDate <= (SELECT refreshedOn FROM app_state)`;

// instr, not LIKE, so that % and _ are ordinary characters.
const HAS_WORD = `(instr(k.wordsKey, ?) > 0 OR k.id IN (
  SELECT clientId FROM schedules
  WHERE instr(searchKey, ?) > 0 OR serviceTypeId IN (SELECT id FROM service_types WHERE instr(searchKey, ?) > 0)))`;

const OWES = `k.id IN (SELECT clientId FROM ${OWED} GROUP BY +clientId HAVING sum(total) = ? OR max(total = ?))`;

function searchTest({ search = '', amount }: ClientFilter): Test | false {
  const { words, phone } = termsOf(search);
  return (
    words.length > 0 &&
    joinedBy(
      'OR',
      joinedBy('AND', ...words.map((word): Test => [HAS_WORD, word, word, word])),
      phone !== null && ['instr(k.phoneKey, ?) > 0', phone],
      amount !== undefined && [OWES, amount, amount],
    )
  );
}

/** A condition on the clients table, aliased `k`. A client matches a service type by any of their services. */
export function clientsMatching(filter: ClientFilter): Condition {
  const { serviceTypeId } = filter;
  return conditionOf(
    joinedBy(
      'AND',
      searchTest(filter),
      serviceTypeId !== undefined && [
        'k.id IN (SELECT clientId FROM schedules WHERE serviceTypeId IS ?)',
        serviceTypeId,
      ],
    ),
  );
}

/** By the alias of charges, payments and services. */
const AMOUNTS = { c: 'c.total', p: 'p.amount', t: `t.opening ->> 'amount'` };

/** A charge goes by the service type that it was made under. */
export function rowsMatching(filter: ClientFilter, alias: keyof typeof AMOUNTS): Condition {
  const { amount, serviceTypeId } = filter;
  const [ofClient, ...params] = searchTest(filter) || [];
  return conditionOf(
    joinedBy(
      'AND',
      ofClient !== undefined &&
        joinedBy(
          'OR',
          [`+${alias}.clientId IN (SELECT id FROM clients k WHERE ${ofClient})`, ...params],
          amount !== undefined && [`${AMOUNTS[alias]} = ?`, amount],
        ),
      serviceTypeId !== undefined && [`${alias}.serviceTypeId IS ?`, serviceTypeId],
    ),
  );
}
