import { refunds } from '@/lib/db/tables';
import { settle } from '@/lib/rules/ledger/account';
import { isUnpaid } from '@/lib/rules/ledger/bills';
import { refund, unrefund } from '@/lib/rules/ledger/payments';
import { found } from '@/lib/rules/refusal';
import { act } from './transaction';
import type { App } from './app';
import { billIn, openAccounts, openLedger } from './ledger';
import { checkedPayment, type PaymentInput } from './payments';
import type { Undoable } from './undo';

export function payFromCredit(app: App, chargeId: string): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const ledger = await openAccounts(app, sql, today, { chargeIds: [chargeId] });
    const { account, bill } = billIn(ledger, chargeId);
    return ledger.store([settle(account, [bill].filter(isUnpaid))]);
  });
}

export function refundCredit(app: App, clientId: string, input: PaymentInput): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const record = { id: app.newId(), clientId, ...checkedPayment(app, input, today) };
    const ledger = await openLedger(app, sql, today, { windows: [[clientId, today]] });
    return ledger.store([refund(ledger.of(clientId), record.id, record.amount)], {
      before: {},
      after: { refunds: [record] },
    });
  });
}

/** The money is credit again. */
export function deleteRefund(app: App, id: string): Promise<Undoable> {
  return act(app, async (sql, today) => {
    const record = found(await refunds.get(sql, id));
    const ledger = await openLedger(app, sql, today, {
      refundIds: [id],
      windows: [[record.clientId, today]],
    });
    return ledger.store([unrefund(ledger.of(record.clientId), id)], {
      before: { refunds: [record] },
      after: {},
    });
  });
}
