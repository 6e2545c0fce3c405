import type { DayRange } from './days';
import type { Payment } from './entities';
import { share, type Price } from './money';
import type { Period } from './periods';

export const BREAKDOWNS = ['method', 'service', 'client'] as const;
export type Breakdown = (typeof BREAKDOWNS)[number];

/** Picks out some of the money received. A figure and the rows behind it go by the same one. */
export interface IncomeFilter {
  method?: string;
  clientId?: string;
  taxName?: string;
  taxPercent?: number;
  /** What the money is for. Credit that was refunded was credit when it came in. */
  use?: 'service' | 'credit' | 'tip';
  serviceTypeId?: string | null;
  /** Without it, refunds are taken off the payments. */
  only?: 'payments' | 'refunds';
}

/** What a figure is the sum of. */
export type Subject =
  | { of: 'income'; filter: IncomeFilter }
  | { of: 'expected' | 'overdue' | 'pending' | 'writtenOff' | 'paidLate' };

export interface Lateness {
  /** Charges whose last money came in the period. */
  paid: number;
  /** From each due date to the day paid. Paying early counts as none. */
  days: number;
}

export const averageDaysLate = ({ paid, days }: Lateness) => (paid === 0 ? 0 : share(days, 10, paid) / 10);

/** Rounded down, so that it reads 100 only when all of it is in. */
export const percentIn = (collected: number, expected: number) =>
  expected === 0 ? 0 : Math.floor((100 * collected) / expected);

export type RateIncome = Omit<Price, 'taxInclusive'>;

export interface IncomeLine {
  /** The user's own words. Empty where there are none. */
  name: string;
  filter: IncomeFilter;
  total: number;
}

/** What one payment holds at one tax rate. A refund has negative amounts. */
export interface Entry extends Omit<RateIncome, 'subtotal'>, Pick<Payment, 'paidAt' | 'method'> {
  clientName: string;
  tip: number;
  receiptNumber: number | null;
}

export interface PeriodFigures extends Record<
  'collected' | 'refunded' | 'tips' | 'writtenOff' | 'overdue' | 'pending',
  number
> {
  period: Period;
  /** Collected, less refunds. */
  income: number;
  /** Collected, plus what is open and due in the period. */
  expected: number;
  rates: RateIncome[];
  lateness: Lateness;
  bars: (DayRange & { total: number })[];
}
