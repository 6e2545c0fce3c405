import { batchesOf } from '@/lib/pace';
import { groupedBy, isSame } from '@/lib/rules/lists';
import type { SqlValue } from './connection';
import type { Sql } from './database';

type ColumnKind = 'plain' | 'flag' | 'json';

interface TableSpec<Entity> {
  name: string;
  columns: Record<keyof Entity & string, ColumnKind>;
  key?: keyof Entity & string;
  /** Columns for searching and sorting, which are worked out from the rest and never read back. */
  keys?: Record<`${string}Key`, (entity: Entity) => string>;
  orderBy?: string;
}

export type OnRows = (done: number) => void;

// Each call crosses a bridge, so rows travel in batches, small enough for the screen to draw in between.
const BATCH_SIZE = 2500;

const IN_JSON_LIST = 'IN (SELECT value FROM json_each(?))';

export function repository<Entity extends object>({
  name,
  columns,
  key,
  keys = {},
  orderBy = 'rowid',
}: TableSpec<Entity>) {
  const keyColumn = key ?? 'id';
  const fields = Object.keys(columns) as (keyof Entity & string)[];
  const flags = fields.filter((field) => columns[field] === 'flag');
  const jsons = fields.filter((field) => columns[field] === 'json');
  const derived = new Map(Object.entries(keys));
  const stored = [...fields, ...derived.keys()];
  const valueOf = (entity: Entity, column: string) =>
    derived.get(column)?.(entity) ?? entity[column as keyof Entity];
  const columnList = fields.map((field) => `t.${field}`).join(', ');
  const changeable = stored.filter((field) => field !== keyColumn);
  // Not INSERT OR REPLACE, which deletes the old row and cascades to a client's charges.
  // Rows become JSONB first, or `->>` would parse each one again for every column.
  const upsert = `
    WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    INSERT INTO ${name} (${stored.join(', ')})
    SELECT ${stored.map((_, index) => `value ->> ${index}`).join(', ')} FROM batch WHERE true
    ON CONFLICT (${keyColumn}) DO UPDATE SET ${changeable.map((field) => `${field} = excluded.${field}`).join(', ')}`;

  const updateOf = (changed: readonly string[]) => `
    WITH batch AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
    UPDATE ${name} SET ${changed.map((field, index) => `${field} = value ->> ${index + 1}`).join(', ')}
    FROM batch WHERE ${name}.${keyColumn} = value ->> 0`;

  function encode(entity: Entity): unknown[] {
    const values: unknown[] = fields.map((field) => entity[field]);
    for (const keyOf of derived.values()) values.push(keyOf(entity));
    return values;
  }

  /** Runs a query that selects `columnList`. */
  async function query(sql: Sql, source: string, params?: SqlValue[]): Promise<Entity[]> {
    const rows = await sql.all<Record<string, unknown>>(source, params);
    for (const row of rows) {
      for (const field of flags) row[field] = row[field] === 1;
      for (const field of jsons) row[field] = typeof row[field] === 'string' ? JSON.parse(row[field]) : null;
    }
    return rows as Entity[];
  }

  const where = (sql: Sql, condition: string, params?: SqlValue[]) =>
    query(sql, `SELECT ${columnList} FROM ${name} t WHERE ${condition}`, params);

  return {
    columnList,
    query,
    where,
    list: (sql: Sql) => where(sql, `true ORDER BY ${orderBy}`),
    get: async (sql: Sql, id: string | null) =>
      id === null ? null : ((await where(sql, `${keyColumn} = ?`, [id]))[0] ?? null),
    getMany: (sql: Sql, ids: readonly string[]) =>
      where(sql, `${keyColumn} ${IN_JSON_LIST}`, [JSON.stringify(ids)]),
    count: async (sql: Sql) =>
      (await sql.one<{ count: number }>(`SELECT count(*) AS count FROM ${name}`)).count,

    async save(sql: Sql, entities: readonly Entity[], onRows?: OnRows) {
      for (let start = 0; start < entities.length; start += BATCH_SIZE) {
        const batch = entities.slice(start, start + BATCH_SIZE);
        await sql.run(upsert, [JSON.stringify(batch.map(encode))]);
        onRows?.(start + batch.length);
      }
    },

    /** Writes only the columns that differ, which spares the indexes on the others. */
    async update(sql: Sql, pairs: readonly (readonly [was: Entity, next: Entity])[]) {
      const changedIn = ([was, next]: (typeof pairs)[number]) =>
        was === next ? '' : fields.filter((field) => !isSame(was[field], next[field])).join();
      for (const [changed, group] of groupedBy(pairs, changedIn)) {
        if (changed === '') continue;
        const written = [...changed.split(','), ...derived.keys()];
        for (const batch of batchesOf(group, BATCH_SIZE))
          await sql.run(updateOf(written), [
            JSON.stringify(
              batch.map(([, next]) => [keyColumn, ...written].map((column) => valueOf(next, column))),
            ),
          ]);
      }
    },

    async remove(sql: Sql, ids: readonly string[]) {
      if (ids.length > 0)
        await sql.run(`DELETE FROM ${name} WHERE ${keyColumn} ${IN_JSON_LIST}`, [JSON.stringify(ids)]);
    },

    clear: (sql: Sql) => sql.run(`DELETE FROM ${name}`),
  };
}

export type Repository<Entity extends object> = ReturnType<typeof repository<Entity>>;
