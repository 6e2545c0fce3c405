import { countBook, countPaymentsBeyond } from '@/lib/db/book';
import type { Sql } from '@/lib/db/database';
import { type AppState, getAppState } from '@/lib/db/singletons';
import { folderCopies } from '@/lib/db/tables';
import type { Day } from '@/lib/rules/days';
import { shouldSuggestExport } from '@/lib/rules/exportNudge';
import type { App } from '../app';
import { listCopies } from '../copies';
import { hasExport } from '../exporting';
import { undoAmong } from '../restoring';
import { countFellDue } from './fellDue';

export async function readDataSummary(app: App) {
  const stored = await app.db.read(async (sql) => {
    const state = await getAppState(sql);
    return {
      state,
      counts: await countBook(sql),
      fellDue: await countFellDue(sql, state),
      sentAt: (await folderCopies.list(sql))[0]?.at ?? null,
    };
  });
  const copies = await listCopies(app);
  return {
    ...stored,
    copies,
    undo: undoAmong(copies, stored.state),
    hasExport: await hasExport(app),
  };
}

export type DataSummary = Awaited<ReturnType<typeof readDataSummary>>;

/** How many payments no export holds, or null when it is not the time to say so. */
async function unexportedPayments(sql: Sql, state: AppState, today: Day): Promise<number | null> {
  if (state.folder || state.revision === state.exportedRevision || !shouldSuggestExport(state, today))
    return null;
  return countPaymentsBeyond(sql, state.safeThrough, state.safePayments);
}

/** What the Dashboard says about the safety of the book. */
export async function readDataNotices(sql: Sql, today: Day) {
  const state = await getAppState(sql);
  return {
    unexported: await unexportedPayments(sql, state, today),
    misdated: state.misdatedOn !== null,
    folderFailed: state.folderFailedAt !== null,
    fellDue: await countFellDue(sql, state),
  };
}

export type DataNotices = Awaited<ReturnType<typeof readDataNotices>>;
