import * as z from 'zod/mini';
import type { Book, Charge, Client, Payment, Receipt, Schedule } from '@/lib/rules/entities';
import { isSpare } from '@/lib/rules/charges';
import {
  chargeSchema,
  clientSchema,
  deletedPaymentSchema,
  paymentSchema,
  receiptSchema,
  scheduleSchema,
  serviceTypeSchema,
} from '@/lib/rules/schemas';
import { type Checker, idsOrNone, isRepeat, type Loose, type Report } from './checking';
import { fileLogo, type LongList } from './format';
import { ENDED, STAND_IN_CLIENT } from './standIns';

const HARMLESS_TO_MEND = ['label', 'createdAt', 'serviceTypeId'];

function isWellFormed(charge: Charge, report: Report): boolean {
  const isCollected = charge.status === 'collected';
  const checks = {
    collectedAt: isCollected === (charge.collectedAt !== null),
    paymentId: isCollected === (charge.paymentId !== null),
    status:
      (charge.status === 'cancelled') === (charge.cancelReason !== null) &&
      (isCollected || !(isSpare(charge) || charge.kind === 'part')),
    kind:
      (charge.kind === 'part') === (charge.splitFromId !== null) &&
      (charge.kind === 'refunded') === (charge.refundId !== null),
  };
  if (charge.subtotal + charge.taxAmount !== charge.total) report('badTotal');
  else if (checks.collectedAt && checks.paymentId && checks.status && checks.kind) return true;
  else report('badField', Object.entries(checks).find(([, holds]) => !holds)?.[0]);
  return false;
}

/** Checks all of a parsed file but its long lists, and gives a way to check each of those. */
export async function checkRecords(json: Loose, { clientNames, listReader, parseSettings }: Checker) {
  const { exportedAt, settings } = await parseSettings(json);
  const serviceTypes = await listReader('serviceType', serviceTypeSchema)(json.serviceTypes);
  const [serviceTypeIds, taxRateIds] = [idsOrNone(serviceTypes), idsOrNone(settings.taxRates)];
  const clients: Client[] = await listReader('client', clientSchema)(json.clients);
  for (const { id, name } of clients) clientNames.set(id, name);

  function hasClient({ clientId }: { clientId: string }, report: Report): true {
    if (clientNames.has(clientId)) return true;
    report('missingLink', 'clientId');
    clients.push({ ...STAND_IN_CLIENT, id: clientId });
    clientNames.set(clientId, STAND_IN_CLIENT.name);
    return true;
  }

  function checkService(record: { serviceTypeId: string | null }, report: Report): void {
    if (serviceTypeIds.has(record.serviceTypeId)) return;
    report('missingLink', 'serviceTypeId');
    record.serviceTypeId = null;
  }

  function scheduleFits(schedule: Schedule, report: Report, mended: string[] = []): boolean {
    checkService(schedule, report);
    const untaxed = [schedule.opening, ...schedule.changes].filter(
      ({ taxRateId }) => !taxRateIds.has(taxRateId ?? null),
    );
    if (untaxed.length > 0) report('missingLink', 'taxRateId');
    for (const terms of untaxed) terms.taxRateId = null;
    if (untaxed.length > 0 || mended.some((field) => !HARMLESS_TO_MEND.includes(field)))
      schedule.pauses = [ENDED];
    return hasClient(schedule, report);
  }

  const schedules: Schedule[] = await listReader('schedule', scheduleSchema, scheduleFits)(json.schedules);
  const scheduleIds = idsOrNone(schedules);
  const receiptNumbers = new Set<number>();

  function receiptFits({ number }: Receipt, report: Report): boolean {
    if (!isRepeat(receiptNumbers, number)) return true;
    report('receiptTwice');
    return false;
  }

  function chargeFits(charge: Charge, report: Report): boolean {
    if (!isWellFormed(charge, report)) return false;
    hasClient(charge, report);
    checkService(charge, report);
    if (!scheduleIds.has(charge.scheduleId)) {
      report('missingLink', 'scheduleId');
      Object.assign(charge, { scheduleId: null, cadence: null });
    }
    return true;
  }

  const short = {
    ...settings,
    serviceTypes,
    clients,
    schedules,
    refunds: await listReader<Payment>('refund', paymentSchema, hasClient)(json.refunds),
    deletedPayments: await listReader(
      'deletedPayment',
      deletedPaymentSchema,
      hasClient,
    )(json.deletedPayments),
    pastLogos: await listReader('logo', fileLogo)(json.pastLogos),
  } satisfies Omit<Book, LongList>;

  const readers = {
    payments: listReader<Payment>('payment', z.compile(paymentSchema), hasClient),
    receipts: listReader<Receipt>('receipt', receiptSchema, receiptFits),
    charges: listReader<Charge>('charge', z.compile(chargeSchema), chargeFits),
  };
  /** Reading a long list can add a stand-in to `short.clients`. */
  return { exportedAt, short, readers };
}
