import { countBook, readBook, replaceBook } from '@/lib/db/book';
import type { Sql } from '@/lib/db/database';
import { type AppState, getAppState, getProfile, updateAppState } from '@/lib/db/singletons';
import { clientDrafts } from '@/lib/db/tables';
import type { OnProgress } from '@/lib/pace';
import type { Book } from '@/lib/rules/entities';
import { found } from '@/lib/rules/refusal';
import { catchUp } from './action';
import { type App, todayOf } from './app';

export const countStored = (app: App) => app.db.read(countBook);

async function swapIn(app: App, sql: Sql, book: Book, step: AppState['keptBefore'], onProgress?: OnProgress) {
  const today = todayOf(app);
  const now = app.now().toISOString();
  const hadBook = (await getProfile(sql)) !== null;
  const { firstUsedOn } = await getAppState(sql);
  await replaceBook(sql, book, (done) => onProgress?.(done / book.charges.length));
  await clientDrafts.remove(
    sql,
    (await clientDrafts.list(sql)).map((draft) => draft.id),
  );
  await updateAppState(sql, {
    keptBefore: hadBook ? step : null,
    keptAt: now,
    savedAt: now,
    firstUsedOn: firstUsedOn ?? today,
  });
  await catchUp(app, sql, today);
}

/** Replaces everything but the entitlement, in one transaction, and keeps a copy of what was there. */
export function restore(app: App, book: Book): Promise<void> {
  return app.showProgress('restoring', (onProgress) =>
    app.db.write((sql) => swapIn(app, sql, book, 'restore', onProgress)),
  );
}

/** Swaps the book with the kept copy, so that undoing loses nothing either: doing it again swaps back. */
export function undoRestore(app: App, onProgress?: OnProgress): Promise<void> {
  return app.db.write(async (sql) => {
    const step = found((await getAppState(sql)).keptBefore);
    await swapIn(app, sql, await readBook(sql, 'kept'), step === 'restore' ? 'undo' : 'restore', onProgress);
  });
}
