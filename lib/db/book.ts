import type { Book, BookCounts } from '@/lib/rules/entities';
import type { Sql } from './database';
import type { OnRows } from './repository';
import { setLogo, updateAppState } from './singletons';
import { charges, clients, profiles, serviceTypes, taxRates } from './tables';

/** Building each index once at the end is several times faster than keeping it up to date row by row. */
async function withoutChargeIndexes(sql: Sql, work: () => Promise<void>): Promise<void> {
  const indexes = await sql.all<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'charges' AND sql IS NOT NULL`,
  );
  await sql.script(indexes.map(({ name }) => `DROP INDEX ${name};`).join(''));
  await work();
  await sql.script(indexes.map((index) => `${index.sql};`).join(''));
}

export async function replaceBook(sql: Sql, book: Book, onCharges?: OnRows): Promise<void> {
  await withoutChargeIndexes(sql, async () => {
    for (const table of [charges, clients, profiles, serviceTypes, taxRates]) await table.clear(sql);
    await taxRates.save(sql, book.taxRates);
    await serviceTypes.save(sql, book.serviceTypes);
    await profiles.save(sql, [book.profile]);
    await clients.save(sql, book.clients);
    await charges.save(sql, book.charges, onCharges);
  });
  await setLogo(sql, book.logo);
  await updateAppState(sql, { nextReceiptNumber: book.nextReceiptNumber });
}

/** By the spec's fields alone, so that it can run before a migration. */
export const countBook = (sql: Sql) =>
  sql.one<BookCounts>(`
    SELECT (SELECT count(*) FROM clients) AS clients, (SELECT count(*) FROM charges) AS charges,
      (SELECT count(*) FROM charges WHERE collectedAt IS NOT NULL) AS payments`);

/** Payments dated after the backup, or else as many as the book has gained, since one can be backdated. */
export async function countPaymentsBeyond(sql: Sql, madeAt: string | null, held: number): Promise<number> {
  const paidAfter = 'SELECT count(*) FROM charges INDEXED BY paid_by_date WHERE collectedAt >';
  const query = `SELECT max((${paidAfter} ?), (${paidAfter} '') - ?) AS count`;
  return (await sql.one<{ count: number }>(query, [madeAt ?? '', held])).count;
}
