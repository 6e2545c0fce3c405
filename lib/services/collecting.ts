import type { Sql } from '@/lib/db/database';
import type { Scope } from '@/lib/db/queries/accounts';
import { clients } from '@/lib/db/tables';
import { type Day, timeOn } from '@/lib/rules/days';
import type { Payment } from '@/lib/rules/entities';
import { parseLabel } from '@/lib/rules/clientInput';
import { parsePaidDay } from '@/lib/rules/inputs';
import { withBills } from '@/lib/rules/ledger/account';
import { type Bill, isDebt, isUnpaid, restOf } from '@/lib/rules/ledger/bills';
import { paidInFull, sourceOf } from '@/lib/rules/ledger/payments';
import { byId } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { act } from './transaction';
import type { App } from './app';
import { copyIfMany } from './copies';
import { openLedger } from './ledger';

/** When and how the money came. Without them it is today, by the client's usual method. */
export interface PaidAs {
  day?: Day;
  method?: string;
}

export interface Collected {
  /** One for each client. */
  payments: (Payment & { clientName: string })[];
  chargeCount: number;
}

export const instantPaid = (app: App, day: Day, today: Day) =>
  (day === today ? app.now() : timeOn(parsePaidDay(day, today))).toISOString();

/** Charges that are no longer open are passed over, so collecting twice changes nothing. */
async function collectBills(
  app: App,
  sql: Sql,
  today: Day,
  scope: Scope,
  paidAs: PaidAs,
  isWanted = isUnpaid,
) {
  const ledger = await openLedger(app, sql, today, scope);
  const payers = byId(
    await clients.getMany(
      sql,
      ledger.accounts.map(({ clientId }) => clientId),
    ),
  );
  const paidAt = instantPaid(app, paidAs.day ?? today, today);
  const collected: Collected = { payments: [], chargeCount: 0 };
  const accounts = ledger.accounts.flatMap((account) => {
    const bills = account.bills.filter(isWanted);
    if (bills.length === 0) return [];
    const { id: clientId, name, method } = found(payers.get(account.clientId));
    const amount = totalOf(bills.map(restOf));
    const payment = {
      id: app.newId(),
      clientId,
      paidAt,
      amount,
      method: parseLabel(paidAs.method ?? method),
      note: '',
    };
    collected.payments.push({ ...payment, clientName: name });
    collected.chargeCount += bills.length;
    return withBills(
      account,
      bills.map((bill) => paidInFull(bill, sourceOf(payment))),
    );
  });
  await ledger.store(accounts, { before: {}, after: { payments: collected.payments } });
  return collected;
}

export function collect(app: App, chargeIds: readonly string[], paidAs: PaidAs = {}): Promise<Collected> {
  return act(app, async (sql, today) => {
    await copyIfMany(app, sql, chargeIds.length);
    return collectBills(app, sql, today, { chargeIds }, paidAs);
  });
}

/** All that is due or has been done, or else only what is overdue, and then perhaps for one type of service. */
export function collectFromClient(
  app: App,
  clientId: string,
  which: 'owed' | { overdueOf: string | null | undefined },
  paidAs: PaidAs = {},
): Promise<Collected> {
  return act(app, (sql, today) => {
    const isWanted = (bill: Bill) =>
      which === 'owed'
        ? isDebt(bill, today)
        : isUnpaid(bill) &&
          bill.dueDate < today &&
          (which.overdueOf === undefined || bill.serviceTypeId === which.overdueOf);
    return collectBills(app, sql, today, { windows: [[clientId, today]] }, paidAs, isWanted);
  });
}
