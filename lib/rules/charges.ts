import type { Day } from './days';
import type { Charge, Frequency } from './entities';
import type { Price } from './money';
import { found, Refusal } from './refusal';

export const isOpen = ({ status }: Pick<Charge, 'status'>) => status === 'pending' || status === 'overdue';

const openStatus = (dueDate: Day, today: Day) => (dueDate < today ? 'overdue' : 'pending');

export const isOwed = (charge: Pick<Charge, 'status' | 'dueDate'>, today: Day) =>
  isOpen(charge) && charge.dueDate <= today;

export const byDueDate = (a: Pick<Charge, 'dueDate'>, b: Pick<Charge, 'dueDate'>) =>
  a.dueDate < b.dueDate ? -1 : Number(a.dueDate > b.dueDate);

interface NewCharge {
  id: string;
  clientId: string;
  dueDate: Day;
  price: Price;
  /** Null makes a one-off. */
  frequency: Frequency | null;
}

export function newCharge({ id, clientId, dueDate, price, frequency }: NewCharge, today: Day): Charge {
  return {
    id,
    clientId,
    dueDate,
    subtotal: price.subtotal,
    taxAmount: price.taxAmount,
    total: price.total,
    taxName: price.taxName,
    status: openStatus(dueDate, today),
    collectedAt: null,
    note: '',
    receiptNumber: null,
    kind: frequency ? 'scheduled' : 'oneOff',
    scheduledFor: frequency ? dueDate : null,
    scheduledFrequency: frequency,
    cancelReason: null,
    fixed: !frequency,
    splitFromId: null,
    taxPercent: price.taxPercent,
    taxInclusive: price.taxInclusive,
    receipt: null,
  };
}

export const collected = (charge: Charge, at: Date): Charge => ({
  ...charge,
  status: 'collected',
  collectedAt: at.toISOString(),
});

export const cancelled = (charge: Charge, cancelReason: NonNullable<Charge['cancelReason']>): Charge => ({
  ...charge,
  status: 'cancelled',
  cancelReason,
});

export const reopened = (charge: Charge, today: Day): Charge => ({
  ...charge,
  status: openStatus(charge.dueDate, today),
  collectedAt: null,
  cancelReason: null,
});

export const moved = (charge: Charge, dueDate: Day, today: Day): Charge =>
  reopened({ ...charge, dueDate, fixed: true }, today);

/** What an action does to the charges table. */
export interface ChargeChange {
  added: Charge[];
  updated: Charge[];
  removed: Charge[];
}

export const changeOf = (parts: Partial<ChargeChange>): ChargeChange => ({
  added: [],
  updated: [],
  removed: [],
  ...parts,
});

export function mergeChanges(changes: readonly ChargeChange[]): ChargeChange {
  return {
    added: changes.flatMap((change) => change.added),
    updated: changes.flatMap((change) => change.updated),
    removed: changes.flatMap((change) => change.removed),
  };
}

export function requireOpen(loaded: Charge | undefined): Charge {
  const charge = found(loaded);
  if (!isOpen(charge)) throw new Refusal('notOpen');
  return charge;
}
