import { storedBookText, within } from '@/lib/db/asBackup';
import { countBook } from '@/lib/db/book';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import type { StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { Refusal } from '@/lib/rules/refusal';
import { doubtedSince } from './action';
import { type App, localeOf, todayOf } from './app';
import { readBack, withDraft, writeWhole } from './storedFiles';

const EXPORTED = /^(?:payments|charges)-[\d-]+\.(?:json|csv)$/;

export type Exported = Record<'backup' | 'spreadsheet', StoredFile>;

/** Writes the backup, reads it back as Restore would, and makes the spreadsheet from that. */
export async function exportAll(app: App): Promise<Exported> {
  const { db, files } = app;
  const exportedAt = app.now().toISOString();
  const backup: StoredFile = { folder: 'exports', name: `payments-${todayOf(app)}.json` };
  const spreadsheet: StoredFile = { folder: 'exports', name: `charges-${todayOf(app)}.csv` };

  const { counts, ...state } = await app.showProgress('exporting', (onProgress) =>
    // One turn, so that a new day cannot change the book between two of its pieces.
    db.read(async (sql) => {
      const stage = (index: 0 | 1 | 2) => (fraction: number) => onProgress((index + fraction) / 3);
      const stored = { ...(await getAppState(sql)), counts: await countBook(sql) };
      const text = storedBookText(within(sql), {
        exportedAt,
        chargeCount: stored.counts.charges,
        onProgress: stage(0),
      });
      await withDraft(app, text, async (draft) => {
        const { book, flaws } = await readBack(app, draft, stage(1));
        if (flaws[0]) throw new Refusal('bookFlawed', { flaw: flaws[0] });
        await writeWhole(app, spreadsheet, chargesCsv(book, localeOf(app, book.profile), stage(2)));
        await files.move(draft, backup);
      });
      return stored;
    }),
  );

  // Only now, so that a failed export leaves the last good one in place.
  const older = (await files.list('exports')).filter(
    ({ name }) => EXPORTED.test(name) && name !== backup.name && name !== spreadsheet.name,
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
  return { backup, spreadsheet };
}

export async function lastExported({ files }: App): Promise<Exported | null> {
  const listed = (await files.list('exports')).filter(({ name }) => EXPORTED.test(name));
  const [backup, spreadsheet] = ['.json', '.csv'].map((end) => listed.find(({ name }) => name.endsWith(end)));
  return backup && spreadsheet ? { backup, spreadsheet } : null;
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
