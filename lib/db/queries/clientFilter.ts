import type { ClientFilter } from '@/lib/rules/chargeLists';
import { searchKey } from '@/lib/rules/text';
import type { SqlValue } from '../database';

export interface Condition {
  text: string;
  params: SqlValue[];
}

/** A condition on the clients table. */
export function clientsMatching({ search = '', serviceTypeId, clientId }: ClientFilter): Condition {
  const tests: [string, SqlValue][] = [];
  const key = searchKey(search);
  // instr, not LIKE, so that % and _ are ordinary characters.
  if (key !== '') tests.push(['instr(searchKey, ?) > 0', key]);
  if (serviceTypeId !== undefined) tests.push(['serviceTypeId IS ?', serviceTypeId]);
  if (clientId !== undefined) tests.push(['id = ?', clientId]);
  return {
    text: tests.map(([text]) => text).join(' AND ') || 'true',
    params: tests.map(([, value]) => value),
  };
}

/** The same condition on the charges table, aliased `c`. */
export function chargesMatching(filter: ClientFilter): Condition {
  const { text, params } = clientsMatching(filter);
  return { text: params.length > 0 ? `+c.clientId IN (SELECT id FROM clients WHERE ${text})` : text, params };
}
