import { type Day } from '../days';
import type { Payment, Schedule } from '../entities';
import type { Account } from '../ledger/account';
import { newBill } from '../ledger/bills';
import { receive, sourceOf } from '../ledger/payments';
import { priceOfTotal, type Tax } from '../money';

interface Opening extends Pick<Payment, 'id' | 'paidAt' | 'method' | 'note'> {
  /** What the client owes. Credit is negative. */
  balance: number;
  day: Day;
  today: Day;
  /** The service that it is put under, and its tax. */
  schedule: Schedule;
  tax: Tax | null;
}

/** A debt becomes a charge, and credit a payment that pays the first visits. Either sum has its tax in it. */
export function withBalance(
  account: Account,
  { balance, day, today, schedule, tax, ...record }: Opening,
): { account: Account; payments: Payment[] } {
  const { id: scheduleId, clientId, serviceTypeId } = schedule;
  if (balance === 0) return { account, payments: [] };
  if (balance > 0) {
    const fields = {
      id: record.id,
      clientId,
      scheduleId,
      serviceTypeId,
      cadence: null,
      visitDate: day,
      dueDate: day,
    };
    const bill = { ...newBill(fields, priceOfTotal(balance, tax)), note: record.note };
    return { account: { ...account, bills: [bill, ...account.bills] }, payments: [] };
  }
  const payment = { ...record, clientId, amount: -balance };
  return {
    account: receive(account, { source: sourceOf(payment), amount: -balance, creditTax: tax, today }),
    payments: [payment],
  };
}
