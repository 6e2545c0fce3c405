import { storedBookText } from '@/lib/db/asBackup';
import { countBook } from '@/lib/db/book';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import { charges } from '@/lib/db/tables';
import type { StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { Refusal } from '@/lib/rules/refusal';
import { act } from './action';
import { type App, localeOf, todayOf } from './app';
import { readBack, withDraft, writeWhole } from './storedFiles';

const EXPORTED = /^(?:payments|charges)-[\d-]+\.(?:json|csv)$/;

/** Writes the backup, reads it back as Restore would, makes the spreadsheet from that, and gives the backup. */
export async function exportAll(app: App): Promise<StoredFile> {
  const { db, files } = app;
  const exportedAt = app.now().toISOString();
  const backup: StoredFile = { folder: 'exports', name: `payments-${todayOf(app)}.json` };
  const spreadsheet: StoredFile = { folder: 'exports', name: `charges-${todayOf(app)}.csv` };

  await app.showProgress('exporting', async (onProgress) => {
    const stage = (index: 0 | 1 | 2) => (fraction: number) => onProgress((index + fraction) / 3);
    const chargeCount = await db.read(charges.count);
    const text = storedBookText(db.read, { exportedAt, chargeCount, onProgress: stage(0) });
    await withDraft(app, text, async (draft) => {
      const { book, flaws } = await readBack(app, draft, { onProgress: stage(1) });
      if (flaws[0]) throw new Refusal('bookFlawed', { flaw: flaws[0] });
      await writeWhole(app, spreadsheet, chargesCsv(book, localeOf(app, book.profile), stage(2)));
      await files.move(draft, backup);
    });
  });

  // Only now, so that a failed export leaves the last good one in place.
  const older = (await files.list('exports')).filter(
    ({ name }) => EXPORTED.test(name) && name !== backup.name && name !== spreadsheet.name,
  );
  for (const file of [...older, ...(await files.list('documents'))])
    await files.remove(file).catch(() => undefined);
  // A database that cannot be written to is the very moment when the files must still get out.
  await app.db
    .write((sql) => updateAppState(sql, { exportedAt, nudgeDismissedOn: null }))
    .catch(() => undefined);
  return backup;
}

export async function readDataSummary(app: App) {
  const stored = await app.db.read(async (sql) => ({
    counts: await countBook(sql),
    state: await getAppState(sql),
  }));
  // Names carry the date, so the newest sorts first.
  const files = (await app.files.list('exports')).sort((a, b) => (a.name < b.name ? 1 : -1));
  const ending = (extension: string) => files.find((file) => file.name.endsWith(extension));
  return { ...stored, backup: ending('.json'), spreadsheet: ending('.csv') };
}

export async function dismissExportNudge(app: App): Promise<void> {
  await act(app, (sql, today) => updateAppState(sql, { nudgeDismissedOn: today }));
}
