import type { Sql } from './database';

/** The stored columns, without generated ones. None, when there is no such table. */
export async function columnsOf(sql: Sql, table: string): Promise<string[]> {
  const columns = await sql.all<{ name: string }>('SELECT name FROM pragma_table_info(?)', [table]);
  return columns.map(({ name }) => name);
}
