import { byDay, dayOf, type Day } from './days';
import type { Charge, Payment } from './entities';

export const isOpen = ({ status }: Pick<Charge, 'status'>) => status === 'pending' || status === 'overdue';

export const openStatus = (dueDate: Day, today: Day) => (dueDate < today ? 'overdue' : 'pending');

export const isOwed = (charge: Pick<Charge, 'status' | 'dueDate'>, today: Day) =>
  isOpen(charge) && charge.dueDate <= today;

/** Not a skip or a write-off, which the user chose. */
export const wasCancelledByApp = ({ cancelReason }: Pick<Charge, 'cancelReason'>) =>
  cancelReason === 'paused' || cancelReason === 'termsChanged';

/** Money that pays for no charge. */
export const isSpare = ({ kind }: Pick<Charge, 'kind'>) =>
  kind === 'credit' || kind === 'tip' || kind === 'refunded';

type Dated = Pick<Charge, 'dueDate' | 'visitDate'>;

export const byDueDate = (a: Dated, b: Dated) =>
  byDay(a.dueDate, b.dueDate) || byDay(a.visitDate, b.visitDate);

export const dayPaid = ({ paidAt }: Pick<Payment, 'paidAt'>) => dayOf(new Date(paidAt));
