import type { Backup } from '@/lib/backup/format';
import { countBook, replaceBook } from '@/lib/db/book';
import type { Sql } from '@/lib/db/database';
import { type AppState, getAppState, getProfile, markSaved, updateAppState } from '@/lib/db/singletons';
import { clientDrafts, receiptMarks } from '@/lib/db/tables';
import { checkBacklog } from '@/lib/rules/catchUpLimit';
import type { CopyReason } from '@/lib/rules/copies';
import { calendar, dayOf } from '@/lib/rules/days';
import { type Book, countsOf, MAX_RECEIPT_NUMBER } from '@/lib/rules/entities';
import { requireTrustedDate } from './transaction';
import { type App, todayOf } from './app';
import { catchUp } from './catchUp';
import { type Copy, copyBefore } from './copies';

/** Where a book comes from: a file off the phone, one of the copies, or the damaged database itself. */
export type Origin = 'file' | 'salvage' | CopyReason;

export const countStored = (app: App) => app.db.read(countBook);

const isBeforeRestore = (origin: Origin) => origin === 'restore' || origin === 'restoreAgain';

/** No number that a client may hold is given again, and none is skipped because of another file. */
async function nextReceiptNumberOf(sql: Sql, book: Book, state: AppState, origin: Origin) {
  const issuedHere = (await receiptMarks.get(sql, book.profile.id))?.next ?? 1;
  // An older backup of this same book does not know what its phone issued since.
  const carriesOn = !isBeforeRestore(origin) && (await getProfile(sql))?.id === book.profile.id;
  const known = [issuedHere, carriesOn ? state.nextReceiptNumber : 1].filter(
    (next) => next <= MAX_RECEIPT_NUMBER + 1,
  );
  return Math.max(book.nextReceiptNumber, ...known);
}

/**
 * Replaces everything but what belongs to the phone, in one transaction, after a copy of what was there.
 * `step` is `undo` when this takes a restore back.
 */
export function restore(
  app: App,
  { book, exportedAt }: Backup,
  origin: Origin,
  step: 'restore' | 'undo' = 'restore',
) {
  return app.showProgress('restoring', (onProgress) =>
    app.db.write(async (sql) => {
      const today = todayOf(app);
      const state = await getAppState(sql);
      requireTrustedDate(state, today);
      checkBacklog(book, today);
      const savedOn = dayOf(new Date(exportedAt));
      const isUntouched = state.keptBefore === 'restore' && state.revision === state.restoredRevision;
      const copiedAt =
        (await getProfile(sql)) && (await copyBefore(app, sql, isUntouched ? 'restoreAgain' : 'restore'));
      const nextReceiptNumber = await nextReceiptNumberOf(sql, book, state, origin);
      await replaceBook(sql, { ...book, nextReceiptNumber }, (done) =>
        onProgress(done / book.charges.length),
      );
      await clientDrafts.clear(sql);

      await updateAppState(sql, {
        restoredRevision: (await markSaved(sql, app.now())).revision,
        firstUsedOn: state.firstUsedOn ?? today,
        keptBefore: copiedAt ? step : null,
        // After one wrong file and then another, Undo still leads to the user's own book.
        keptAt: isUntouched && step === 'restore' ? state.keptAt : copiedAt,
        fellDueFrom: calendar(savedOn).next,
        fellDueTo: today,
        misdatedOn: null,
        ...(origin === 'file' && { safeThrough: exportedAt, safePayments: countsOf(book).payments }),
      });
      // From the book's own day, so that a restore on a phone with a wrong date can be undone like any leap.
      await catchUp(app, sql, { refreshedOn: savedOn, leaps: '[]' }, today);
    }),
  );
}

/** The copy that takes the last restore back, or that brings it again once it has been undone. */
export function undoAmong(
  copies: readonly Copy[],
  { keptBefore, keptAt }: AppState,
): { copy: Copy; step: 'restore' | 'undo' } | null {
  const copy = copies.find(({ at, reason }) => at === keptAt && isBeforeRestore(reason));
  return keptBefore && copy ? { copy, step: keptBefore === 'restore' ? 'undo' : 'restore' } : null;
}

export async function dismissFellDue(app: App): Promise<void> {
  await app.db.write((sql) => updateAppState(sql, { fellDueFrom: null, fellDueTo: null }));
}
