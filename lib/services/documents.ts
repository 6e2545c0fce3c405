import { allChargesOf } from '@/lib/db/queries/accounts';
import { refundsOf } from '@/lib/db/queries/paymentRows';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { getLogo, getProfile } from '@/lib/db/singletons';
import { clients, payments, serviceTypes } from '@/lib/db/tables';
import type { PrintedDocument, StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { fileName } from '@/lib/documents/fileNames';
import { historyHtml } from '@/lib/documents/historyHtml';
import { wasCancelledByApp } from '@/lib/rules/charges';
import { found } from '@/lib/rules/refusal';
import { type App, localeOf, todayOf } from './app';
import { requirePremium } from './premium';

/** A client may be handed this, so it holds the user's notes only when they ask. */
function readHistory(app: App, clientId: string, withNotes: boolean) {
  return app.db.read(async (sql) => {
    await requirePremium(app, sql);
    const profile = found(await getProfile(sql));
    const client = found(await clients.get(sql, clientId));
    const shown = <Record extends { note: string }>(records: Record[]) =>
      withNotes ? records : records.map((record) => ({ ...record, note: '' }));
    const locale = localeOf(app, profile);
    const today = todayOf(app);
    return {
      locale,
      today,
      client,
      business: profile,
      logo: await getLogo(sql),
      serviceTypes: await serviceTypes.list(sql),
      schedules: await schedulesOf(sql, [clientId]),
      charges: shown((await allChargesOf(sql, clientId)).filter((charge) => !wasCancelledByApp(charge))),
      payments: shown(await payments.where(sql, 'clientId = ?', [clientId])),
      refunds: shown(await refundsOf(sql, clientId)),
      nameAs: (extension: 'pdf' | 'csv') =>
        fileName([locale.t('documents.history'), client.name, today], extension),
    };
  });
}

export async function makeHistoryPdf(
  app: App,
  clientId: string,
  { withNotes = false } = {},
): Promise<PrintedDocument> {
  const history = await readHistory(app, clientId, withNotes);
  return app.printer.print(history.nameAs('pdf'), historyHtml(history.locale, history));
}

export async function makeHistoryCsv(
  app: App,
  clientId: string,
  { withNotes = false } = {},
): Promise<StoredFile> {
  const history = await readHistory(app, clientId, withNotes);
  const file = { folder: 'documents', name: history.nameAs('csv') } as const;
  await app.files.write(file, chargesCsv({ ...history, clients: [history.client] }, history.locale));
  return file;
}
