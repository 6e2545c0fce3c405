import type { Sql } from '@/lib/db/database';
import { allChargesOf } from '@/lib/db/queries/clientRows';
import { getAppState, getLogo, getProfile, raiseReceiptMark, updateAppState } from '@/lib/db/singletons';
import { charges, clients, serviceTypes } from '@/lib/db/tables';
import type { PrintedDocument, StoredFile } from '@/lib/device/ports';
import { chargesCsv } from '@/lib/documents/chargesCsv';
import { fileName } from '@/lib/documents/fileNames';
import { historyHtml } from '@/lib/documents/historyHtml';
import { type ReceiptedCharge, receiptHtml } from '@/lib/documents/receiptHtml';
import { MAX_RECEIPT_NUMBER } from '@/lib/rules/entities';
import { found, Refusal } from '@/lib/rules/refusal';
import { act } from './action';
import { type App, localeOf, todayOf } from './app';
import { requirePremium } from './premium';

async function letterhead(app: App, sql: Sql, clientId: string) {
  await requirePremium(app, sql);
  const profile = found(await getProfile(sql));
  const client = found(await clients.get(sql, clientId));
  const serviceType = await serviceTypes.get(sql, client.serviceTypeId);
  return {
    locale: localeOf(app, profile),
    businessName: profile.name,
    logo: await getLogo(sql),
    client,
    serviceType,
    serviceName: serviceType?.name ?? '',
  };
}

async function draftReceipt(app: App, sql: Sql, chargeId: string) {
  const stored = found(await charges.get(sql, chargeId));
  const { locale, businessName, logo, client, serviceName } = await letterhead(app, sql, stored.clientId);
  if (stored.collectedAt === null) throw new Refusal('notCollected');
  const charge: ReceiptedCharge = {
    ...stored,
    collectedAt: stored.collectedAt,
    fixed: true,
    receiptNumber: stored.receiptNumber ?? (await getAppState(sql)).nextReceiptNumber,
    receipt: stored.receipt ?? {
      issuedAt: app.now().toISOString(),
      businessName,
      clientName: client.name,
      clientAddress: client.address,
      serviceName,
      currency: locale.currency,
    },
  };
  if (stored.receiptNumber === null && charge.receiptNumber > MAX_RECEIPT_NUMBER)
    throw new Refusal('receiptsUsedUp', { max: MAX_RECEIPT_NUMBER });
  return {
    charge,
    isIssued: stored.receipt !== null && stored.receiptNumber !== null,
    html: receiptHtml(locale, charge, logo),
    name: fileName([locale.t('documents.receipt'), charge.receiptNumber, charge.receipt.clientName], 'pdf'),
  };
}

/** Prints first and takes the number afterwards, so a failed attempt uses up none. */
export async function makeReceipt(app: App, chargeId: string): Promise<PrintedDocument> {
  const draft = await app.db.read((sql) => draftReceipt(app, sql, chargeId));
  const document = await app.printer.print(draft.name, draft.html);
  if (draft.isIssued) return document;
  const issued = await act(app, async (sql) => {
    const { charge } = await draftReceipt(app, sql, chargeId);
    if (charge.receiptNumber !== draft.charge.receiptNumber || charge.total !== draft.charge.total)
      return false;
    await charges.save(sql, [{ ...charge, receipt: draft.charge.receipt }]);
    const { nextReceiptNumber } = await getAppState(sql);
    const next = Math.max(nextReceiptNumber, charge.receiptNumber + 1);
    await updateAppState(sql, { nextReceiptNumber: next });
    await raiseReceiptMark(sql, { id: found(await getProfile(sql)).id, next });
    return true;
  });
  // Another receipt took the number while this one was printing.
  return issued ? document : makeReceipt(app, chargeId);
}

function readHistory(app: App, clientId: string) {
  return app.db.read(async (sql) => ({
    ...(await letterhead(app, sql, clientId)),
    charges: await allChargesOf(sql, clientId),
    today: todayOf(app),
  }));
}

const historyName = (
  { locale, client, today }: Awaited<ReturnType<typeof readHistory>>,
  extension: 'pdf' | 'csv',
) => fileName([locale.t('documents.history'), client.name, today], extension);

export async function makeHistoryPdf(app: App, clientId: string): Promise<PrintedDocument> {
  const history = await readHistory(app, clientId);
  return app.printer.print(historyName(history, 'pdf'), historyHtml(history.locale, history));
}

export async function makeHistoryCsv(app: App, clientId: string): Promise<StoredFile> {
  const history = await readHistory(app, clientId);
  const book = {
    clients: [history.client],
    serviceTypes: history.serviceType ? [history.serviceType] : [],
    charges: history.charges,
  };
  const file = { folder: 'documents', name: historyName(history, 'csv') } as const;
  await app.files.write(file, chargesCsv(book, history.locale));
  return file;
}
