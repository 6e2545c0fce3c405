import { storedBookText, within } from '@/lib/db/asBackup';
import { getAppState, updateAppState } from '@/lib/db/singletons';
import { charges } from '@/lib/db/tables';
import type { StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { clientsCsv } from '@/lib/documents/clientsCsv';
import { paymentsCsv } from '@/lib/documents/paymentsCsv';
import type { OnProgress } from '@/lib/pace';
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

/** Writes the backup, checks it as Restore would, and makes the charges CSV from that. */
function writeBackup(app: App, exported: Exported, exportedAt: string, stage: (index: number) => OnProgress) {
  // One turn, so that a new day cannot change the book between two of its pieces.
  return app.db.read(async (sql) => {
    const [state, chargeCount] = await Promise.all([getAppState(sql), charges.count(sql)]);
    const text = storedBookText(within(sql), { exportedAt, chargeCount, onProgress: stage(0) });
    return withDraft(app, text, async (draft) => {
      const { book, flaws } = await readBack(app, draft, stage(1));
      if (flaws[0]) throw new Refusal('bookFlawed', { flaw: flaws[0] });
      await writeWhole(app, exported.spreadsheet, chargesCsv(book, localeOf(app, book.profile), stage(2)));
      await app.files.move(draft, exported.backup);
      return { book, state };
    });
  });
}

async function removeOlderThan({ files }: App, { backup, spreadsheet }: Exported): Promise<void> {
  const older = (await files.list('exports')).filter(
    ({ name }) => EXPORTED.test(name) && name !== backup.name && name !== spreadsheet.name,
  );
  for (const file of [...older, ...(await files.list('documents'))])
    await files.remove(file).catch(() => undefined);
}

/** `onBackup` is called once the export counts as made, so that sharing need not wait for the last two CSV files. */
export function exportAll(app: App, onBackup?: (file: StoredFile) => void): Promise<Exported> {
  const exportedAt = app.now().toISOString();
  const exported = exportedOn(todayOf(app));
  return app.showProgress('exporting', async (onProgress) => {
    const stage = (index: number) => (fraction: number) => onProgress((index + fraction) / 4);
    const { book, state } = await writeBackup(app, exported, exportedAt, stage);
    // Only now, so that a failed export leaves the last good one in place.
    await removeOlderThan(app, exported);
    const made = {
      exportedAt,
      exportedRevision: state.revision,
      nudgeDismissedOn: null,
      safeThrough: exportedAt,
      safePayments: book.payments.length,
    };
    // A database that cannot be written to is the very moment when the files must still get out.
    if (!doubtedSince(state, todayOf(app)))
      await app.db.write((sql) => updateAppState(sql, made)).catch(() => undefined);
    onBackup?.(exported.backup);

    const locale = localeOf(app, book.profile);
    await writeWhole(app, exported.payments, paymentsCsv(book, locale, stage(3)));
    await writeWhole(app, exported.clients, clientsCsv(book, locale, todayOf(app)));
    return exported;
  });
}

const namesExported = async ({ files }: App) => (await files.list('exports')).map(({ name }) => name);

export const hasExport = async (app: App) =>
  (await namesExported(app)).some((name) => EXPORTED.test(name) && name.endsWith('.json'));

/** The last export if it is whole and still this book as it stands today, and otherwise a new one. */
export async function currentExport(app: App): Promise<Exported> {
  const { revision, exportedRevision } = await app.db.read(getAppState);
  const [todays, names] = [exportedOn(todayOf(app)), await namesExported(app)];
  const isWhole = Object.values(todays).every(({ name }) => names.includes(name));
  return revision === exportedRevision && isWhole ? todays : exportAll(app);
}

export async function dismissExportNudge(app: App): Promise<void> {
  await app.db.write((sql) => updateAppState(sql, { nudgeDismissedOn: todayOf(app) }));
}
