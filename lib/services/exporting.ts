import { storedBookText, within } from '@/lib/db/asBackup';
import { countBook } from '@/lib/db/book';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import type { StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { clientsCsv } from '@/lib/documents/clientsCsv';
import { paymentsCsv } from '@/lib/documents/paymentsCsv';
import { Refusal } from '@/lib/rules/refusal';
import { doubtedSince } from './transaction';
import { type App, localeOf, todayOf } from './app';
import { readBack, withDraft, writeWhole } from './storedFiles';

const EXPORTED = /^(?:payments|charges|clients)-[\d-]+\.(?:json|csv)$/;

const FILES = {
  backup: ['payments', 'json'],
  spreadsheet: ['charges', 'csv'],
  payments: ['payments', 'csv'],
  clients: ['clients', 'csv'],
} as const;

export type Exported = Record<keyof typeof FILES, StoredFile>;

function exportedOn(day: string): Exported {
  const files = Object.entries(FILES).map(([which, [name, type]]) => [
    which,
    { folder: 'exports', name: `${name}-${day}.${type}` },
  ]);
  return Object.fromEntries(files) as Exported;
}

/**
 * Writes the backup, checks it as Restore would, and makes the spreadsheets from that. `onBackup` is called as soon
 * as the backup and the charges are in place, so that sharing need not wait for the other two files.
 */
export async function exportAll(app: App, onBackup?: (file: StoredFile) => void): Promise<Exported> {
  const { db, files } = app;
  const exportedAt = app.now().toISOString();
  const exported = exportedOn(todayOf(app));

  const { counts, ...state } = await app.showProgress('exporting', (onProgress) =>
    // One turn, so that a new day cannot change the book between two of its pieces.
    db.read(async (sql) => {
      const stage = (index: 0 | 1 | 2 | 3) => (fraction: number) => onProgress((index + fraction) / 4);
      const stored = { ...(await getAppState(sql)), counts: await countBook(sql) };
      const text = storedBookText(within(sql), {
        exportedAt,
        chargeCount: stored.counts.charges,
        onProgress: stage(0),
      });
      await withDraft(app, text, async (draft) => {
        const { book, flaws } = await readBack(app, draft, stage(1));
        if (flaws[0]) throw new Refusal('bookFlawed', { flaw: flaws[0] });
        const locale = localeOf(app, book.profile);
        await writeWhole(app, exported.spreadsheet, chargesCsv(book, locale, stage(2)));
        await files.move(draft, exported.backup);
        onBackup?.(exported.backup);
        await writeWhole(app, exported.payments, paymentsCsv(book, locale, stage(3)));
        await writeWhole(app, exported.clients, clientsCsv(book, locale, todayOf(app)));
      });
      return stored;
    }),
  );

  // Only now, so that a failed export leaves the last good one in place.
  const older = (await files.list('exports')).filter(
    ({ name }) => EXPORTED.test(name) && !name.includes(todayOf(app)),
  );
  for (const file of [...older, ...(await files.list('documents'))])
    await files.remove(file).catch(() => undefined);
  const safe = { safeThrough: exportedAt, safePayments: counts.payments };
  // A database that cannot be written to is the very moment when the files must still get out.
  if (!doubtedSince(state, todayOf(app)))
    await db
      .write((sql) =>
        updateAppState(sql, {
          exportedAt,
          exportedRevision: state.revision,
          nudgeDismissedOn: null,
          ...safe,
        }),
      )
      .catch(() => undefined);
  return exported;
}

export async function lastExported({ files }: App): Promise<Exported | null> {
  const names = (await files.list('exports')).map(({ name }) => name);
  const days = names.flatMap((name) => /^payments-([\d-]+)\.json$/.exec(name)?.[1] ?? []);
  return (
    days
      .map(exportedOn)
      .find((exported) => Object.values(exported).every(({ name }) => names.includes(name))) ?? null
  );
}

/** The last export if it is still this book as it stands today, and otherwise a new one. */
export async function currentExport(app: App): Promise<Exported> {
  const { revision, exportedRevision } = await app.db.read(getAppState);
  const last = await lastExported(app);
  return revision === exportedRevision && last?.backup.name.includes(todayOf(app)) ? last : exportAll(app);
}

export async function dismissExportNudge(app: App): Promise<void> {
  await app.db.write((sql) => updateAppState(sql, { nudgeDismissedOn: todayOf(app) }));
}
