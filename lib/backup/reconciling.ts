import { eachPaced } from '@/lib/pace';
import type { Book, Charge, Payment } from '@/lib/rules/entities';
import { byId } from '@/lib/rules/lists';
import { type Checker, isRepeat } from './checking';
import { ENDED, STAND_IN_SCHEDULE } from './standIns';

// What must hold between the records of a book. Where it does not, the rows are believed: the totals come from them.

const asOneOff = { kind: 'oneOff', splitFromId: null, cadence: null, fixed: true } as const;

/** Each payment, or each refund, equals its rows. One that is missing is made again from them. */
async function balanced(
  kind: 'payment' | 'refund',
  records: readonly Payment[],
  charges: readonly Charge[],
  { reportOn, pause }: Checker,
): Promise<Payment[]> {
  const link = kind === 'payment' ? 'paymentId' : 'refundId';
  const sums = new Map(records.map((record) => [record.id, { record, total: 0, rows: 0 }]));
  await eachPaced(charges, pause, (charge, index) => {
    const { [link]: id, clientId, collectedAt } = charge;
    if (id === null || collectedAt === null) return;
    let sum = sums.get(id);
    if (!sum) {
      reportOn('charge', charge, index + 1)('missingLink', link);
      const record = { id, clientId, paidAt: collectedAt, amount: NaN, method: '', note: '' };
      sums.set(id, (sum = { record, total: 0, rows: 0 }));
    }
    const { paidAt, clientId: payer } = sum.record;
    if (clientId !== payer || (kind === 'payment' && collectedAt !== paidAt)) {
      reportOn('charge', charge, index + 1)('badField', link);
      Object.assign(
        sum.record,
        { clientId },
        kind === 'payment' && sum.rows === 0 && { paidAt: collectedAt },
      );
      if (kind === 'payment') charge.collectedAt = sum.record.paidAt;
    }
    sum.total += charge.total;
    sum.rows += 1;
  });
  return [...sums.values()].flatMap(({ record, total, rows }, index) => {
    if (rows > 0 && total === record.amount) return record;
    if (!Number.isNaN(record.amount)) reportOn(kind, record, index + 1)('unequal');
    return rows > 0 ? { ...record, amount: total } : [];
  });
}

/** A charge and its parts add up to its price, and no visit is held twice. */
async function checkCharges(charges: readonly Charge[], { reportOn, pause }: Checker): Promise<void> {
  const parts = charges.filter(({ kind }) => kind === 'part');
  const wanted = new Set(parts.map(({ splitFromId }) => splitFromId));
  const wholes = byId(
    charges.filter(({ id, kind }) => wanted.has(id) && (kind === 'scheduled' || kind === 'oneOff')),
  );
  const inParts = new Map<string | null, number>();
  for (const part of parts) {
    if (wholes.get(part.splitFromId)?.clientId === part.clientId) {
      inParts.set(part.splitFromId, (inParts.get(part.splitFromId) ?? 0) + part.total);
    } else {
      reportOn('charge', part)('missingLink', 'splitFromId');
      Object.assign(part, asOneOff);
    }
  }

  const visits = new Set<string>();
  await eachPaced(charges, pause, (charge, index) => {
    const { id, price, cadence } = charge;
    const total = charge.total + (inParts.get(id) ?? 0);
    if (total !== (price ?? charge).total) {
      reportOn('charge', charge, index + 1)('badParts');
      const { taxName, taxPercent, taxInclusive, taxAmount } = charge;
      charge.price = { subtotal: total - taxAmount, taxAmount, total, taxName, taxPercent, taxInclusive };
    }
    if (cadence && isRepeat(visits, charge.scheduledFor + cadence + charge.scheduleId)) {
      reportOn('charge', charge, index + 1)('billedTwice');
      Object.assign(charge, asOneOff);
    }
  });
}

export async function reconciled(book: Book, checker: Checker): Promise<Book> {
  await checkCharges(book.charges, checker);
  const payments = await balanced('payment', book.payments, book.charges, checker);
  const refunds = await balanced('refund', book.refunds, book.charges, checker);

  const unclaimed = new Set(book.receipts.length > 0 ? payments.map(({ id }) => id) : []);
  const paymentIds = new Set(unclaimed);
  let { nextReceiptNumber } = book;
  const receipts = book.receipts.map((receipt, index) => {
    const { paymentId, voidedAt } = receipt;
    nextReceiptNumber = Math.max(nextReceiptNumber, receipt.number + 1);
    // A payment has one receipt at most that is not void.
    if (paymentId === null ? voidedAt : voidedAt ? paymentIds.has(paymentId) : unclaimed.delete(paymentId))
      return receipt;
    checker.reportOn('receipt', receipt, index + 1)('missingLink', 'paymentId');
    return { ...receipt, paymentId: null, voidedAt: voidedAt ?? `${receipt.facts.issuedOn}T12:00:00.000Z` };
  });

  const served = new Set(book.schedules.map(({ clientId }) => clientId));
  const standIns = book.clients.flatMap((client, index) => {
    if (served.has(client.id)) return [];
    checker.reportOn('client', client, index + 1)('missingLink', 'scheduleId');
    return { ...STAND_IN_SCHEDULE, id: `${client.id} mended`, clientId: client.id, pauses: [ENDED] };
  });
  return {
    ...book,
    payments,
    refunds,
    receipts,
    nextReceiptNumber,
    schedules: [...book.schedules, ...standIns],
  };
}
