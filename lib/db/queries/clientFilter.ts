import type { ClientFilter } from '@/lib/rules/chargeLists';
import { searchKey } from '@/lib/rules/text';
import type { SqlValue } from '../database';

export interface Condition {
  text: string;
  params: SqlValue[];
}

function allOf(...tests: ([string, SqlValue] | false)[]): Condition {
  const used = tests.filter((test) => test !== false);
  return { text: used.map(([text]) => text).join(' AND ') || 'true', params: used.map(([, value]) => value) };
}

// instr, not LIKE, so that % and _ are ordinary characters.
const NAME_HAS = 'instr(searchKey, ?) > 0';

/** A condition on the clients table, aliased `k`. A client matches a service type by any of their services. */
export function clientsMatching({ search = '', serviceTypeId }: ClientFilter): Condition {
  const key = searchKey(search);
  return allOf(
    key !== '' && [NAME_HAS, key],
    serviceTypeId !== undefined && [
      'k.id IN (SELECT clientId FROM schedules WHERE serviceTypeId IS ?)',
      serviceTypeId,
    ],
  );
}

/** A condition on a table with a client and a service type. A charge goes by the one that it was made under. */
export function rowsMatching({ search = '', serviceTypeId }: ClientFilter, alias: string): Condition {
  const key = searchKey(search);
  return allOf(
    key !== '' && [`+${alias}.clientId IN (SELECT id FROM clients WHERE ${NAME_HAS})`, key],
    serviceTypeId !== undefined && [`${alias}.serviceTypeId IS ?`, serviceTypeId],
  );
}
