import { countBook, readBook } from '@/lib/db/book';
import { getAppState, getEntitlement, updateAppState } from '@/lib/db/singletons';
import { charges, notificationRecords } from '@/lib/db/tables';
import type { StoredFile } from '@/lib/device/ports';
import { writeBackup } from '@/lib/documents/backupWriter';
import { writeChargesCsv } from '@/lib/documents/chargesCsv';
import { act } from './action';
import { type App, localeOf, type OnProgress, todayOf } from './app';

/** Writes the backup and the spreadsheet from one read, and gives the backup. */
export async function exportAll(app: App, onProgress?: OnProgress): Promise<StoredFile> {
  let chargeCount = 0;
  const progressOf = (stage: 0 | 1 | 2) => (done: number) =>
    onProgress?.((stage + done / Math.max(1, chargeCount)) / 3);
  const exportedAt = app.now().toISOString();
  const { book, ...extras } = await app.db.read(async (sql) => {
    chargeCount = await charges.count(sql);
    return {
      book: await readBook(sql, 'current', progressOf(0)),
      entitlement: await getEntitlement(sql),
      notificationRecords: await notificationRecords.list(sql),
    };
  });

  const backup: StoredFile = { folder: 'exports', name: `payments-${todayOf(app)}.json` };
  const spreadsheet: StoredFile = { folder: 'exports', name: `charges-${todayOf(app)}.csv` };
  await app.files.write(backup, await writeBackup(book, { exportedAt, ...extras }, progressOf(1)));
  await app.files.write(spreadsheet, await writeChargesCsv(book, localeOf(app, book.profile), progressOf(2)));

  // Only now, so that a failed export leaves the last good one in place.
  for (const file of [...(await app.files.list('exports')), ...(await app.files.list('documents'))]) {
    const isOld = file.name !== backup.name && file.name !== spreadsheet.name;
    if (isOld) await app.files.remove(file).catch(() => undefined);
  }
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
