import type { Sql } from '@/lib/db/database';
import { newestReceipts, receiptsOfClient, setReceiptNumber } from '@/lib/db/queries/paymentRows';
import { getAppState, getLogo, getProfile, raiseReceiptMark, updateAppState } from '@/lib/db/singletons';
import { clients, pastLogos, payments, receipts } from '@/lib/db/tables';
import type { PrintedDocument } from '@/lib/device/ports';
import { fileName } from '@/lib/documents/fileNames';
import { receiptHtml } from '@/lib/documents/receiptHtml';
import { CURRENT_LOGO, MAX_RECEIPT_NUMBER, type Receipt } from '@/lib/rules/entities';
import { parseNote } from '@/lib/rules/inputs';
import { factsOf, itemsOf, replacedBy } from '@/lib/rules/ledger/receipts';
import { isSame } from '@/lib/rules/lists';
import { found, Refusal } from '@/lib/rules/refusal';
import { act } from './transaction';
import { type App, localeOf, todayOf } from './app';
import { openLedger } from './ledger';
import { requirePremium } from './premium';
import { serviceNamer } from './serviceNames';

/** A payment's receipt, or a void one. */
export type ReceiptOf = { paymentId: string } | { receiptId: string };

/** As it is stored, and as it would be printed now. They differ only until it is shared. */
async function currentReceipt(
  app: App,
  sql: Sql,
  paymentId: string,
): Promise<{ stored?: Receipt; receipt: Receipt }> {
  const payment = found(await payments.get(sql, paymentId));
  const { clientId } = payment;
  const ofClient = await receiptsOfClient(sql, clientId);
  const stored = ofClient.find((receipt) => receipt.paymentId === paymentId && !receipt.voidedAt);
  if (stored?.sharedAt) return { stored, receipt: stored };

  const today = todayOf(app);
  const ledger = await openLedger(app, sql, today, { paymentIds: [paymentId] });
  const items = itemsOf(ledger.of(clientId), payment, await serviceNamer(sql, [clientId]));
  const replaces = stored?.facts.replaces ?? replacedBy(paymentId, items.lines, ofClient);
  const facts = factsOf({
    ...items,
    payment,
    replaces,
    profile: found(await getProfile(sql)),
    client: found(await clients.get(sql, clientId)),
    issuedOn: today,
    message: (stored ?? ofClient.find(({ number }) => number === replaces.at(-1)))?.facts.message ?? '',
  });
  const number = stored?.number ?? (await getAppState(sql)).nextReceiptNumber;
  if (number > MAX_RECEIPT_NUMBER) throw new Refusal('receiptsUsedUp', { max: MAX_RECEIPT_NUMBER });
  const logoId = (await getLogo(sql)) && CURRENT_LOGO;
  return {
    stored,
    receipt: {
      id: stored?.id ?? '',
      number,
      clientId,
      paymentId,
      sharedAt: null,
      voidedAt: null,
      logoId,
      facts,
    },
  };
}

/** What there is to print. It writes nothing, so a screen can follow it. */
export function readReceipt(app: App, of: ReceiptOf) {
  return app.db.read(async (sql) => {
    await requirePremium(app, sql);
    const receipt =
      'paymentId' in of
        ? (await currentReceipt(app, sql, of.paymentId)).receipt
        : found(await receipts.get(sql, of.receiptId));
    const locale = localeOf(app, found(await getProfile(sql)));
    const logo =
      receipt.logoId === CURRENT_LOGO
        ? await getLogo(sql)
        : (await pastLogos.get(sql, receipt.logoId))?.dataUri;
    return {
      receipt,
      html: receiptHtml(locale, receipt, logo ?? null),
      name: fileName([locale.t('documents.receipt'), receipt.number, receipt.facts.client.name], 'pdf'),
    };
  });
}

export interface PrintedReceipt extends PrintedDocument {
  receipt: Receipt;
}

/** Prints first and takes the number afterwards, so a failed attempt uses up none. */
export async function makeReceipt(app: App, of: ReceiptOf): Promise<PrintedReceipt> {
  const { receipt: drafted, name, html } = await readReceipt(app, of);
  const document = await app.printer.print(name, html);
  const { paymentId, sharedAt, voidedAt } = drafted;
  const isStored = async () =>
    isSame((await app.db.read((sql) => receipts.get(sql, drafted.id)))?.facts, drafted.facts);
  if (!paymentId || sharedAt || voidedAt || (await isStored())) return { ...document, receipt: drafted };

  const receipt = await act(app, async (sql) => {
    const { stored, receipt: current } = await currentReceipt(app, sql, paymentId);
    if (current.number !== drafted.number || !isSame(current.facts, drafted.facts)) return null;
    const issued = { ...current, id: stored?.id ?? app.newId() };
    await receipts.save(sql, [issued]);
    if (stored) return issued;
    await setReceiptNumber(sql, paymentId, issued.number);
    await updateAppState(sql, { nextReceiptNumber: issued.number + 1 });
    await raiseReceiptMark(sql, { id: found(await getProfile(sql)).id, next: issued.number + 1 });
    return issued;
  });
  // Something changed, or another receipt took the number, while this one was printing.
  return receipt ? { ...document, receipt } : makeReceipt(app, of);
}

/** Freezes it as it was printed. That comes first, because the app may not live to hear that it was sent. */
export async function shareReceipt(app: App, printed: PrintedReceipt): Promise<void> {
  const { receipt } = printed;
  const stored = found(await app.db.read((sql) => receipts.get(sql, receipt.id)));
  if (stored.voidedAt && !receipt.voidedAt) throw new Refusal('changedMeanwhile');
  if (stored.sharedAt || stored.voidedAt) return app.printer.share(printed);
  await act(app, (sql) => receipts.save(sql, [{ ...receipt, sharedAt: app.now().toISOString() }]));
  try {
    await app.printer.share(printed);
  } catch (error) {
    await act(app, (sql) => receipts.save(sql, [receipt]));
    throw error;
  }
}

export function saveReceiptMessage(app: App, id: string, typed: string): Promise<void> {
  return act(app, async (sql) => {
    const receipt = found(await receipts.get(sql, id));
    if (receipt.sharedAt || receipt.voidedAt) throw new Refusal('changedMeanwhile');
    await receipts.save(sql, [{ ...receipt, facts: { ...receipt.facts, message: parseNote(typed).trim() } }]);
  });
}

/** Voids it. The payment's next receipt takes a new number, and names this one. */
export function reissueReceipt(app: App, id: string): Promise<void> {
  return act(app, async (sql) => {
    const receipt = found(await receipts.get(sql, id));
    if (receipt.voidedAt || !receipt.paymentId) return;
    await receipts.save(sql, [{ ...receipt, voidedAt: app.now().toISOString() }]);
    await setReceiptNumber(sql, receipt.paymentId, null);
  });
}

export const listReceipts = (app: App, limit: number) => app.db.read((sql) => newestReceipts(sql, limit));

/** True until the user has been asked once, if any detail is missing. */
export function needsBusinessDetails(app: App): Promise<boolean> {
  return app.db.read(async (sql) => {
    const { name, taxNumber, address, phone } = found(await getProfile(sql));
    return [name, taxNumber, address, phone].includes('') && (await getAppState(sql)).detailsAskedOn === null;
  });
}
