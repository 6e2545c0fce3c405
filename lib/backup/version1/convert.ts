import { type Day, dayOf } from '@/lib/rules/days';
import { type Book, type Charge, CURRENT_LOGO, type Payment, type Receipt } from '@/lib/rules/entities';
import { byId, groupedBy } from '@/lib/rules/lists';
import { combineAmounts, onlyPrice } from '@/lib/rules/money';
import { cadenceOf, FREQUENCIES, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { isRepeat } from '../checking';
import { occupies, type OldBook, type OldCharge, type OldClient } from './format';
import { rhythmOf, scheduleOf, stoppedFrom } from './schedule';

/** A new record takes the id of the one that it comes from, so that converting needs nothing from outside. */
function paymentOf({ id, clientId, collectedAt, total, kind, note }: OldCharge): Payment[] {
  // A part is no longer opened by itself, so its note can be read on its payment.
  return collectedAt
    ? [{ id, clientId, paidAt: collectedAt, amount: total, method: '', note: kind === 'part' ? note : '' }]
    : [];
}

/** Gives a function that converts one of the client's charges. */
function converterFor(client: OldClient, charges: readonly OldCharge[], today: Day) {
  const wholes = new Set(charges.filter(({ kind }) => kind !== 'part').map(({ id }) => id));
  // A part that was opened again, or has lost its charge, is a charge of its own.
  const isPart = ({ kind, collectedAt, splitFromId }: OldCharge) =>
    kind === 'part' && collectedAt && wholes.has(splitFromId ?? '');
  const parts = groupedBy(charges.filter(isPart), ({ splitFromId }) => splitFromId);
  const cadences = new Map(
    FREQUENCIES.map((frequency) => [frequency, cadenceOf(rhythmOf({ ...client, frequency }))]),
  );
  const visitOf = ({ scheduledFor, scheduledFrequency }: OldCharge) =>
    `${scheduledFor} ${scheduledFrequency}`;
  const held = new Set(client.active ? [] : charges.filter(occupies).map(visitOf));

  /** What deactivating cancelled comes back with the client. Other charges that the app cancelled do not. */
  function reasonOf(charge: OldCharge): Charge['cancelReason'] {
    if (charge.cancelReason !== 'deactivated') return charge.cancelReason;
    const isPaused = !client.active && charge.dueDate >= stoppedFrom(client, today);
    return isPaused && (charge.kind !== 'scheduled' || !isRepeat(held, visitOf(charge)))
      ? 'paused'
      : 'termsChanged';
  }

  return (charge: OldCharge): Charge => {
    const { id, dueDate, collectedAt, scheduledFrequency } = charge;
    const cancelReason = reasonOf(charge);
    const whole = parts
      .get(id)
      ?.reduce((sum, part) => ({ ...sum, ...combineAmounts(sum, part) }), onlyPrice(charge));
    return {
      id,
      clientId: client.id,
      dueDate,
      ...onlyPrice(charge),
      status: charge.status,
      collectedAt,
      note: charge.note,
      receiptNumber: collectedAt ? charge.receiptNumber : null,
      paymentId: collectedAt && id,
      kind: charge.kind === 'scheduled' ? 'scheduled' : isPart(charge) ? 'part' : 'oneOff',
      scheduleId: client.id,
      serviceTypeId: client.serviceTypeId,
      visitDate: dueDate,
      scheduledFor: charge.scheduledFor ?? dueDate,
      cadence:
        (scheduledFrequency && cancelReason !== 'termsChanged' && cadences.get(scheduledFrequency)) || null,
      cancelReason,
      writtenOffOn: null,
      fixed: charge.fixed,
      splitFromId: isPart(charge) ? charge.splitFromId : null,
      refundId: null,
      price: whole ?? null,
      passedOn: null,
    };
  };
}

/** It may be in a client's hands, so it counts as shared. One whose collection was undone is void. */
function receiptOf(charge: OldCharge, book: OldBook, client: OldClient, today: Day): Receipt[] {
  const { id, receiptNumber, collectedAt, dueDate, total } = charge;
  if (receiptNumber === null) return [];
  const { issuedAt, businessName, clientName, clientAddress, serviceName, currency } = charge.receipt ?? {
    issuedAt: collectedAt ?? `${today}T12:00:00.000Z`,
    businessName: book.profile.name,
    clientName: client.name,
    clientAddress: client.address,
    serviceName: byId(book.serviceTypes).get(client.serviceTypeId)?.name ?? '',
    currency: book.profile.currency,
  };
  const facts: Receipt['facts'] = {
    issuedOn: dayOf(new Date(issuedAt)),
    paidOn: dayOf(new Date(collectedAt ?? issuedAt)),
    method: '',
    message: '',
    currency,
    replaces: [],
    business: { name: businessName, address: '', taxNumber: '', phone: '', footer: '' },
    client: { name: clientName, address: clientAddress, taxNumber: '' },
    lines: [
      { kind: 'charge', chargeId: id, day: dueDate, service: serviceName, total, whole: total, open: 0 },
    ],
    taxes: [onlyPrice(charge)],
  };
  const state = { paymentId: collectedAt && id, sharedAt: issuedAt, voidedAt: collectedAt ? null : issuedAt };
  return [
    { id, number: receiptNumber, clientId: client.id, ...state, logoId: book.logo && CURRENT_LOGO, facts },
  ];
}

/** The one step from a version 1 book, in a file or in the database, as it stood on `today`. It changes no total. */
export function fromVersion1(old: OldBook, today: Day): Book {
  const byClient = groupedBy(old.charges, ({ clientId }) => clientId);
  const converted = new Map<OldCharge, Charge>();
  const receipts: Receipt[] = [];
  const schedules = old.clients.map((client) => {
    const own = byClient.get(client.id) ?? [];
    const convert = converterFor(client, own, today);
    const rows = own.map((charge) => {
      const row = convert(charge);
      converted.set(charge, row);
      receipts.push(...receiptOf(charge, old, client, today));
      return row;
    });
    return scheduleOf(client, own, rows, today);
  });

  return {
    profile: old.profile,
    taxRates: old.taxRates,
    logo: old.logo,
    pastLogos: [],
    nextReceiptNumber: receipts.reduce(
      (next, { number }) => Math.max(next, number + 1),
      old.nextReceiptNumber,
    ),
    serviceTypes: old.serviceTypes.map(({ id, name, createdAt, usualAmount = null, usualFrequency }) => ({
      ...{ id, name, createdAt, usualAmount },
      usualRhythm: usualFrequency ? RHYTHMS[usualFrequency] : null,
    })),
    clients: old.clients.map(({ id, name, address, phone, email, createdAt, updatedAt }) => ({
      ...{ id, name, address, phone, email, createdAt, updatedAt },
      ...{ notes: '', taxNumber: '', method: '', remindedAt: null },
    })),
    schedules,
    payments: old.charges.flatMap(paymentOf),
    refunds: [],
    deletedPayments: [],
    receipts: receipts.sort((a, b) => a.number - b.number),
    charges: old.charges.flatMap((charge) => converted.get(charge) ?? []),
  };
}
