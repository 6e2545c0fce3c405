import type { Book } from '@/lib/rules/entities';
import { found } from '@/lib/rules/refusal';
import type { Sql } from './database';
import type { OnRows } from './repository';
import { getAppState, setLogo, updateAppState } from './singletons';
import { charges, clients, logos, profiles, serviceTypes, taxRates } from './tables';

export async function readBook(sql: Sql, source: 'current' | 'kept', onCharges?: OnRows): Promise<Book> {
  return {
    profile: found((await profiles.readAll(sql, source))[0]),
    serviceTypes: await serviceTypes.readAll(sql, source),
    taxRates: await taxRates.readAll(sql, source),
    clients: await clients.readAll(sql, source),
    charges: await charges.readAll(sql, source, onCharges),
    logo: (await logos.readAll(sql, source))[0]?.dataUri ?? null,
    nextReceiptNumber: (await getAppState(sql)).nextReceiptNumber,
  };
}

/** Building each index once at the end is several times faster than keeping it up to date row by row. */
async function withoutChargeIndexes(sql: Sql, work: () => Promise<void>): Promise<void> {
  const indexes = await sql.all<{ name: string; sql: string }>(
    `SELECT name, sql FROM sqlite_schema WHERE type = 'index' AND tbl_name = 'charges' AND sql IS NOT NULL`,
  );
  await sql.script(indexes.map(({ name }) => `DROP INDEX ${name};`).join(''));
  await work();
  await sql.script(indexes.map((index) => `${index.sql};`).join(''));
}

/** Swaps in another book. The old one becomes the kept copy in the same transaction, so neither can be lost. */
export async function replaceBook(sql: Sql, book: Book, onCharges?: OnRows): Promise<void> {
  await withoutChargeIndexes(sql, async () => {
    for (const table of [charges, clients, profiles, serviceTypes, taxRates, logos])
      await table.moveToKeptCopy(sql);
    await taxRates.save(sql, book.taxRates);
    await serviceTypes.save(sql, book.serviceTypes);
    await profiles.save(sql, [book.profile]);
    await clients.save(sql, book.clients);
    await charges.save(sql, book.charges, onCharges);
  });
  await setLogo(sql, book.logo);
  const { nextReceiptNumber } = await getAppState(sql);
  await updateAppState(sql, { nextReceiptNumber: Math.max(nextReceiptNumber, book.nextReceiptNumber) });
}

export interface BookCounts {
  clients: number;
  charges: number;
  serviceTypes: number;
}

export async function countBook(sql: Sql): Promise<BookCounts> {
  return {
    clients: await clients.count(sql),
    charges: await charges.count(sql),
    serviceTypes: await serviceTypes.count(sql),
  };
}
