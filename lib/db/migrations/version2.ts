import { fromVersion1 } from '@/lib/backup/version1/convert';
import type { OldBook, OldCharge, OldClient } from '@/lib/backup/version1/format';
import { rhythmOf } from '@/lib/backup/version1/schedule';
import { calendar, type Day } from '@/lib/rules/days';
import { BLANK_DETAILS, type Profile } from '@/lib/rules/entities';
import { EVERY_WEEKDAY } from '@/lib/rules/scheduling/rhythm';
import { replaceBook } from '../book';
import type { Sql } from '../database';
import { getLogo } from '../singletons';
import { clientDrafts, taxRates } from '../tables';
import { rebuildTable } from './rebuildTable';
import { APP_STATE, BOOK_TABLES, PHONE_TABLES } from './version2Schema';

// It stores the converted book through today's tables. Before a version 3 changes those, give it its own.

const KEPT_TABLES = ['business_profile', 'logo', 'tax_rates', 'service_types', 'clients', 'charges'];

type Stored<Entity> = { [Field in keyof Entity]: Entity[Field] extends boolean ? number : Entity[Field] };
const unlessBroken = (column: string) => `iif(json_valid(${column}), ${column}, 'null') AS json`;

async function readOldBook(sql: Sql, nextReceiptNumber: number): Promise<OldBook | null> {
  const profile = await sql.first<Profile>('SELECT * FROM business_profile');
  if (!profile) return null;
  const rowsOf = <Entity>(table: string, json: string) =>
    sql.all<Stored<Entity> & { json: string }>(
      `SELECT *, ${unlessBroken(json)} FROM ${table} ORDER BY rowid`,
    );
  return {
    profile: { ...profile, ...BLANK_DETAILS },
    nextReceiptNumber,
    logo: await getLogo(sql),
    taxRates: await taxRates.list(sql),
    serviceTypes: await sql.all('SELECT * FROM service_types ORDER BY rowid'),
    clients: (await rowsOf<OldClient>('clients', 'workDays')).map((row) => ({
      ...row,
      active: row.active === 1,
      workDays: (JSON.parse(row.json) as number[] | null) ?? EVERY_WEEKDAY,
    })),
    charges: (await rowsOf<OldCharge>('charges', 'receipt')).map((row) =>
      Object.assign(row, {
        fixed: row.fixed === 1,
        taxInclusive: row.taxInclusive === 1,
        receipt: JSON.parse(row.json) as OldCharge['receipt'],
      }),
    ),
  };
}

/** A form that was left open held a frequency and days, where it now holds a rhythm. */
async function convertDrafts(sql: Sql, clients: readonly OldClient[], today: Day): Promise<void> {
  const blank = {
    frequency: 'weekly',
    collectionDay: calendar(today).weekday,
    workDays: EVERY_WEEKDAY,
  } as const;
  const drafts = (await clientDrafts.list(sql)).map(({ id, fields }) => {
    const { frequency, collectionDay, workDays, ...others } = fields as Partial<OldClient>;
    const days = { ...(clients.find((client) => id === `edit:${client.id}`) ?? blank), ...fields };
    return {
      id,
      fields: { ...others, ...((frequency ?? collectionDay ?? workDays) && { rhythm: rhythmOf(days) }) },
    };
  });
  await clientDrafts.save(sql, drafts);
}

export async function version2(sql: Sql): Promise<void> {
  const { nextReceiptNumber, today } = await sql.one<{ nextReceiptNumber: number; today: Day }>(
    `SELECT nextReceiptNumber, coalesce(refreshedOn, date()) AS today FROM app_state`,
  );
  const old = await readOldBook(sql, nextReceiptNumber);
  // What the kept tables held became a copy before this ran.
  await sql.script(KEPT_TABLES.map((table) => `DROP TABLE IF EXISTS kept_${table};`).join(''));
  await rebuildTable(sql, 'app_state', APP_STATE);
  await sql.script(
    `DROP TABLE charges; DROP TABLE clients; DROP TABLE service_types; ${BOOK_TABLES} ${PHONE_TABLES}`,
  );
  if (!old) return;

  await replaceBook(sql, fromVersion1(old, today));
  await convertDrafts(sql, old.clients, today);
  await sql.script(`
    UPDATE app_state SET safeThrough = exportedAt, safePayments = (SELECT count(*) FROM payments WHERE paidAt <= exportedAt);
    INSERT INTO receipt_marks SELECT p.id, s.nextReceiptNumber FROM business_profile p, app_state s;`);
}
