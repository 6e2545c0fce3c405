import type { Book, BookCounts } from '@/lib/rules/entities';
import { RECORD_KINDS, tableOf } from './changes';
import type { Sql } from './database';
import type { OnRows } from './repository';
import { setLogo, updateAppState } from './singletons';
import { clients, pastLogos, profiles, serviceTypes, taxRates } from './tables';

/** Building each index once at the end is several times faster than keeping it up to date row by row. */
async function withoutLargeIndexes(sql: Sql, work: () => Promise<void>): Promise<void> {
  const indexes = await sql.all<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name IN ('charges', 'payments') AND sql IS NOT NULL`,
  );
  await sql.script(indexes.map(({ name }) => `DROP INDEX ${name};`).join(''));
  await work();
  await sql.script(indexes.map((index) => `${index.sql};`).join(''));
}

export async function replaceBook(sql: Sql, book: Book, onCharges?: OnRows): Promise<void> {
  await withoutLargeIndexes(sql, async () => {
    for (const table of [
      ...RECORD_KINDS.map(tableOf).reverse(),
      clients,
      profiles,
      serviceTypes,
      taxRates,
      pastLogos,
    ])
      await table.clear(sql);
    await pastLogos.save(sql, book.pastLogos);
    await taxRates.save(sql, book.taxRates);
    await serviceTypes.save(sql, book.serviceTypes);
    await profiles.save(sql, [book.profile]);
    await clients.save(sql, book.clients);
    for (const kind of RECORD_KINDS)
      await tableOf(kind).save(sql, book[kind], kind === 'charges' ? onCharges : undefined);
  });
  await setLogo(sql, book.logo);
  await updateAppState(sql, { nextReceiptNumber: book.nextReceiptNumber });
}

export const countBook = (sql: Sql) =>
  sql.one<BookCounts>(`
    SELECT (SELECT count(*) FROM clients) AS clients, (SELECT count(*) FROM charges) AS charges,
      (SELECT count(*) FROM payments) AS payments`);

/** Payments dated after the backup, or else as many as the book has gained, since one can be backdated. */
export async function countPaymentsBeyond(sql: Sql, madeAt: string | null, held: number): Promise<number> {
  const paidAfter = 'SELECT count(*) FROM payments INDEXED BY payments_by_date WHERE paidAt >';
  const query = `SELECT max((${paidAfter} ?), (${paidAfter} '') - ?) AS count`;
  return (await sql.one<{ count: number }>(query, [madeAt ?? '', held])).count;
}
