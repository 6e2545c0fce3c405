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
import { ALWAYS, isWithin, type DayRange } from '@/lib/rules/days';
import { dayCharged } from '@/lib/rules/ledger/statement';
import { found } from '@/lib/rules/refusal';
import { type App, localeOf, todayOf } from './app';
import { requirePremium } from './premium';

export interface HistoryOptions {
  range?: DayRange;
  /** A client may be handed it, so it holds the user's notes only when they ask. */
  withNotes?: boolean;
}

function readHistory(app: App, clientId: string, { range = ALWAYS, withNotes }: HistoryOptions = {}) {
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
      range,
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
  options?: HistoryOptions,
): Promise<PrintedDocument> {
  const history = await readHistory(app, clientId, options);
  return app.printer.print(history.nameAs('pdf'), historyHtml(history.locale, history));
}

export async function makeHistoryCsv(
  app: App,
  clientId: string,
  options?: HistoryOptions,
): Promise<StoredFile> {
  const history = await readHistory(app, clientId, options);
  const file = { folder: 'documents', name: history.nameAs('csv') } as const;
  const charges = history.charges.filter((charge) => isWithin(dayCharged(charge), history.range));
  await app.files.write(file, chargesCsv({ ...history, charges, clients: [history.client] }, history.locale));
  return file;
}
