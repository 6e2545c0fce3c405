import { remembering } from '@/lib/rules/remembering';
import type { Connection, SqlValue } from './connection';

/** Almost every action and screen reads these, and almost none changes them. */
const SETTINGS_TABLES = 'business_profile|entitlement|tax_rates|service_types|owed_charges';
const NAMES_ONE = new RegExp(`\\b(?:${SETTINGS_TABLES})\\b`);
const READS_ONE_ALONE = new RegExp(`^SELECT [\\w., ]+ FROM (?:${SETTINGS_TABLES})\\b(?![^]*(?:FROM|JOIN))`);
const CHANGES_NOTHING = ['BEGIN IMMEDIATE', 'COMMIT'];

const effectOf = remembering((source: string) => {
  if (READS_ONE_ALONE.test(source)) return 'kept';
  return NAMES_ONE.test(source) && /\b(?:INSERT|UPDATE|DELETE)\b/.test(source) ? 'forgets' : 'none';
});

/** Answers a repeated read of the settings from memory. A write that names one, a rollback or a script forgets all. */
export function withKeptReads(connection: Connection): Connection {
  const kept = new Map<string, unknown[]>();
  return {
    async getAllAsync<Row>(source: string, params: SqlValue[]) {
      const effect = effectOf(source);
      if (effect === 'none') return connection.getAllAsync<Row>(source, params);
      if (effect === 'forgets')
        return connection.getAllAsync<Row>(source, params).finally(() => kept.clear());
      const key = source + JSON.stringify(params);
      if (!kept.has(key)) kept.set(key, await connection.getAllAsync(source, params));
      // Copies, because callers decode rows in place.
      return (kept.get(key) as Row[]).map((row) => ({ ...row }));
    },
    execAsync: (source) =>
      connection.execAsync(source).finally(() => CHANGES_NOTHING.includes(source) || kept.clear()),
  };
}
