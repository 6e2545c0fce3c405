import { eachPaced } from '@/lib/pace';
import { calendar, type Day, earlier, later } from '@/lib/rules/days';
import type { TaxRate } from '@/lib/rules/entities';
import { priceOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { anchoredAt, EVERY_WEEKDAY, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { type Checker, isRepeat } from '../checking';
import {
  type FileCharge,
  type FileClient,
  occupies,
  type Occupying,
  type OldCharge,
  type OldClient,
  periodHeldBy,
} from './format';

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
  rates: readonly (TaxRate | null)[],
): OldCharge {
  const { kind = 'scheduled', taxPercent, taxInclusive } = charge;
  const known = taxPercent !== undefined && taxInclusive !== undefined;
  const rate = known ? { percent: taxPercent, inclusive: taxInclusive } : rateOf(charge, rates);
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

function periodKey(charge: Occupying): string {
  const { from, to } = periodHeldBy(charge);
  return from + to + charge.clientId;
}

/** Charges made under earlier terms can share a period of today's. One holds it; the others become one-offs. */
function releaseSharedPeriods(charges: readonly OldCharge[], guessed: ReadonlySet<OldCharge>): void {
  if (guessed.size === 0) return;
  const rank = (charge: OldCharge) => Number(guessed.has(charge)) + Number(charge.status === 'cancelled') / 2;
  const periods = new Set<string>();
  for (const charge of charges.filter(occupies).sort((a, b) => rank(a) - rank(b))) {
    if (isRepeat(periods, periodKey(charge)) && guessed.has(charge)) Object.assign(charge, AS_ONE_OFF);
  }
}

function completeClient(client: FileClient, dueDates: readonly Day[], exportedOn: Day): OldClient {
  const { startDate, frequency, collectionDay } = client;
  const billFrom = earlier(startDate, exportedOn);
  const weekly = { ...RHYTHMS.weekly, days: [frequency === 'biweekly' ? collectionDay : 1] };
  return {
    ...client,
    workDays: client.workDays ?? EVERY_WEEKDAY,
    billFrom: client.billFrom ?? billFrom,
    anchorWeek:
      client.anchorWeek ??
      calendar(dueDates.reduce(later, '') || anchoredAt(weekly, startDate).anchor).week.from,
    filledThrough:
      client.filledThrough ??
      dueDates.filter((day) => day <= exportedOn).reduce(later, calendar(billFrom).previous),
  };
}

export async function withDefaults(
  file: { clients: FileClient[]; charges: FileCharge[]; taxRates: TaxRate[] },
  exportedOn: Day,
  { reportOn, pause }: Checker,
): Promise<{ clients: OldClient[]; charges: OldCharge[] }> {
  const owners = new Map(
    file.clients.map((client) => {
      const own = file.taxRates.find((rate) => rate.id === client.taxRateId) ?? null;
      return [client.id, { client, rates: [own, ...file.taxRates], dueDates: [] as Day[] }];
    }),
  );
  const guessed = new Set<OldCharge>();
  const charges: OldCharge[] = [];
  await eachPaced(file.charges, pause, (fromFile) => {
    const owner = found(owners.get(fromFile.clientId));
    const isGuess = fromFile.kind === undefined;
    const charge = completeCharge(fromFile, owner.client, owner.rates);
    if (charge.scheduledFor) owner.dueDates.push(charge.scheduledFor);
    if (isGuess) guessed.add(charge);
    charges.push(charge);
  });
  releaseSharedPeriods(charges, guessed);

  const periods = new Set<string>();
  await eachPaced(charges, pause, (charge, index) => {
    if (!occupies(charge) || !isRepeat(periods, periodKey(charge))) return;
    reportOn('charge', charge, index + 1)('billedTwice');
    Object.assign(charge, AS_ONE_OFF);
  });
  const clients = [...owners.values()].map(({ client, dueDates }) =>
    completeClient(client, dueDates, exportedOn),
  );
  return { clients, charges };
}
