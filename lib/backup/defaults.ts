import { eachPaced } from '@/lib/pace';
import { calendar, type Day, dayOf, later } from '@/lib/rules/days';
import { type Book, type Charge, type Client, EVERY_WEEKDAY, type TaxRate } from '@/lib/rules/entities';
import { priceOf } from '@/lib/rules/money';
import { occupies, periodKey } from '@/lib/rules/occupancy';
import { found } from '@/lib/rules/refusal';
import { openingSchedule } from '@/lib/rules/schedule';
import type { BackupFile, FileCharge, FileClient } from './format';
import { type Checking, isRepeat } from './records';

// A file may hold only the basic fields. These rules work out the rest from them.

function rateOf(
  charge: FileCharge,
  rates: readonly (TaxRate | null)[],
): Pick<TaxRate, 'percent' | 'inclusive'> {
  const explains = (rate: TaxRate | null) =>
    rate?.name === charge.taxName &&
    priceOf(rate.inclusive ? charge.total : charge.subtotal, rate).taxAmount === charge.taxAmount;
  const implied =
    charge.subtotal === 0 ? 0 : Math.round((charge.taxAmount * 100_000) / charge.subtotal) / 1000;
  return rates.find(explains) ?? { percent: Math.min(100, implied), inclusive: false };
}

/** In place, so that a large book is not in memory twice. */
function completeCharge(
  charge: FileCharge,
  client: FileClient,
  tax: TaxRate | null,
  rates: readonly TaxRate[],
): Charge {
  const { kind = 'scheduled', taxPercent, taxInclusive } = charge;
  const known = taxPercent !== undefined && taxInclusive !== undefined;
  const rate = known ? { percent: taxPercent, inclusive: taxInclusive } : rateOf(charge, [tax, ...rates]);
  const scheduled = kind === 'scheduled';
  const ownAmount = (rate.inclusive ? charge.total : charge.subtotal) !== client.amount;
  return Object.assign(charge, {
    kind,
    scheduledFor: scheduled ? (charge.scheduledFor ?? charge.dueDate) : null,
    scheduledFrequency: scheduled ? (charge.scheduledFrequency ?? client.frequency) : null,
    cancelReason: charge.status === 'cancelled' ? (charge.cancelReason ?? 'skipped') : null,
    fixed: charge.fixed ?? (ownAmount || !scheduled || charge.receiptNumber !== null),
    splitFromId: charge.splitFromId ?? null,
    taxPercent: rate.percent,
    taxInclusive: rate.inclusive,
    receipt: charge.receipt ?? null,
  });
}

const AS_ONE_OFF = { kind: 'oneOff', scheduledFor: null, scheduledFrequency: null, fixed: true } as const;

/** Charges made under earlier terms can share a period of today's. One holds it; the others become one-offs. */
function releaseSharedPeriods(charges: readonly Charge[], guessed: ReadonlySet<Charge>): void {
  if (guessed.size === 0) return;
  const rank = (charge: Charge) => Number(guessed.has(charge)) + Number(charge.status === 'cancelled') / 2;
  const periods = new Set<string>();
  for (const charge of charges.filter(occupies).sort((a, b) => rank(a) - rank(b))) {
    if (isRepeat(periods, periodKey(charge)) && guessed.has(charge)) Object.assign(charge, AS_ONE_OFF);
  }
}

function completeClient(client: FileClient, dueDates: readonly Day[], exportedOn: Day): Client {
  const workDays = client.workDays ?? EVERY_WEEKDAY;
  const opening = openingSchedule({ ...client, workDays, tax: null }, exportedOn);
  const latest = dueDates.reduce(later, '');
  return {
    ...client,
    workDays,
    billFrom: client.billFrom ?? opening.billFrom,
    anchorWeek: client.anchorWeek ?? (latest ? calendar(latest).week.from : opening.anchorWeek),
    filledThrough:
      client.filledThrough ??
      dueDates.filter((day) => day <= exportedOn).reduce(later, opening.filledThrough),
  };
}

export async function completeBook(file: BackupFile, { onFlaw, pause }: Checking): Promise<Book> {
  const owners = new Map(
    file.clients.map((client) => {
      const tax = file.taxRates.find((rate) => rate.id === client.taxRateId) ?? null;
      return [client.id, { client, tax, dueDates: [] as Day[] }];
    }),
  );
  const guessed = new Set<Charge>();
  const charges: Charge[] = [];
  let nextReceiptNumber = file.nextReceiptNumber ?? 1;
  await eachPaced(file.charges, pause, (fromFile) => {
    const owner = found(owners.get(fromFile.clientId));
    const isGuess = fromFile.kind === undefined;
    const charge = completeCharge(fromFile, owner.client, owner.tax, file.taxRates);
    if (charge.scheduledFor) owner.dueDates.push(charge.scheduledFor);
    if (isGuess) guessed.add(charge);
    nextReceiptNumber = Math.max(nextReceiptNumber, (charge.receiptNumber ?? 0) + 1);
    charges.push(charge);
  });
  releaseSharedPeriods(charges, guessed);

  const periods = new Set<string>();
  await eachPaced(charges, pause, (charge, index) => {
    if (!occupies(charge) || !isRepeat(periods, periodKey(charge))) return;
    const { name } = found(owners.get(charge.clientId)).client;
    onFlaw({
      problem: 'billedTwice',
      record: { kind: 'charge', number: index + 1, name, day: charge.dueDate },
    });
    Object.assign(charge, AS_ONE_OFF);
  });

  const exportedOn = dayOf(new Date(file.exportedAt));
  const clients: Client[] = [];
  await eachPaced([...owners.values()], pause, ({ client, dueDates }) =>
    clients.push(completeClient(client, dueDates, exportedOn)),
  );
  return {
    profile: file.businessProfile,
    serviceTypes: file.serviceTypes.map((type) => ({ usualAmount: null, usualFrequency: null, ...type })),
    taxRates: file.taxRates,
    clients,
    charges,
    logo: file.logo ?? null,
    nextReceiptNumber,
  };
}
