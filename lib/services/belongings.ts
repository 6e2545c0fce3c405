import { textOf } from '@/lib/backup/source';
import type { Database, Sql } from '@/lib/db/database';
import {
  getAppState,
  getEntitlement,
  raiseReceiptMark,
  setEntitlement,
  updateAppState,
} from '@/lib/db/singletons';
import { type ReceiptMark, receiptMarks } from '@/lib/db/tables';
import type { Entitlement } from '@/lib/rules/entities';
import type { App, Phone } from './app';
import { writeWhole } from './storedFiles';

/** What belongs to this phone and to no backup. A note beside the copies lets it outlive the database. */
interface Belongings {
  entitlement: Entitlement | null;
  receiptMarks: ReceiptMark[];
  folder: string | null;
}

const NOTE = { folder: 'copies', name: 'phone.json' } as const;

async function parseNote({ files }: Phone): Promise<Belongings | null> {
  try {
    let text = '';
    for await (const piece of textOf(await files.open(NOTE))) text += piece;
    return JSON.parse(text) as Belongings;
  } catch {
    // There is none until the first has been written.
    return null;
  }
}

export async function rememberBelongings(app: App): Promise<void> {
  const text = JSON.stringify(
    await app.db.readAside(async (sql): Promise<Belongings> => ({
      entitlement: await getEntitlement(sql),
      receiptMarks: await receiptMarks.list(sql),
      folder: (await getAppState(sql)).folder,
    })),
  );
  if (text !== JSON.stringify(await parseNote(app))) await writeWhole(app, NOTE, [text]);
}

const CURRENT_MARK = 'SELECT p.id, s.nextReceiptNumber AS next FROM business_profile p, app_state s';

/** Gives a new database what the old one can still tell, or else what the note says. */
export async function inheritBelongings(phone: Phone, old: Database, sql: Sql): Promise<void> {
  const note = await parseNote(phone);
  const entitlement = (await old.read(getEntitlement).catch(() => null)) ?? note?.entitlement;
  if (entitlement) await setEntitlement(sql, entitlement);
  const current = await old.read((oldSql) => oldSql.all<ReceiptMark>(CURRENT_MARK)).catch(() => []);
  for (const mark of [...(note?.receiptMarks ?? []), ...current]) await raiseReceiptMark(sql, mark);
  await updateAppState(sql, { folder: note?.folder ?? null });
}
