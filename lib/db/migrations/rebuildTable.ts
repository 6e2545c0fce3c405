import type { Sql } from '../database';
import { columnsOf } from '../schema';

/**
 * Gives a table a new definition, such as `(id TEXT) STRICT`, for the changes that ALTER TABLE cannot make.
 * It keeps the rows, their order and the indexes. Columns that the two definitions share keep their values.
 */
export async function rebuildTable(sql: Sql, table: string, definition: string): Promise<void> {
  const attached = await sql.all<{ sql: string }>(
    `SELECT sql FROM sqlite_schema WHERE tbl_name = ? AND type <> 'table' AND sql IS NOT NULL`,
    [table],
  );
  await sql.script(`CREATE TABLE rebuilt ${definition}`);
  const had = await columnsOf(sql, table);
  const shared = (await columnsOf(sql, 'rebuilt')).filter((column) => had.includes(column)).join(', ');
  await sql.script(`
    INSERT INTO rebuilt (rowid, ${shared}) SELECT rowid, ${shared} FROM ${table} ORDER BY rowid;
    DROP TABLE ${table};
    ALTER TABLE rebuilt RENAME TO ${table};
    ${attached.map((item) => `${item.sql};`).join('')}`);
}
