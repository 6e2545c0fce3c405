import { type Change, storeChange } from '@/lib/db/changes';
import type { Sql } from '@/lib/db/database';
import { rowsInScope, type Scope } from '@/lib/db/queries/accounts';
import type { Day } from '@/lib/rules/days';
import { type Account, accountOf, rowsChanged } from '@/lib/rules/ledger/account';
import { groupedBy } from '@/lib/rules/lists';
import { found } from '@/lib/rules/refusal';
import type { App } from './app';

/** Loads charges as accounts, for the rules, and stores what the rules make of them. */
export async function openLedger(app: Pick<App, 'newId'>, sql: Sql, today: Day, scope: Scope) {
  const rows = await rowsInScope(sql, scope);
  const loaded = new Map(
    [...groupedBy(rows, ({ clientId }) => clientId)].map(([clientId, own]) => [
      clientId,
      accountOf(clientId, own),
    ]),
  );
  const of = (clientId: string) => loaded.get(clientId) ?? accountOf(clientId, []);

  /** `others` is what else the action changes. Gives all that was stored, which is what Undo needs. */
  async function store(
    accounts: readonly Account[],
    others: Change = { before: {}, after: {} },
  ): Promise<Change> {
    const changed = accounts.map((account) => rowsChanged(of(account.clientId), account, today, app.newId));
    const replaced = new Set(changed.flatMap((account) => account.replaced));
    const change = {
      before: {
        ...others.before,
        charges: rows.filter(({ id, splitFromId }) => replaced.has(splitFromId ?? id)),
      },
      after: { ...others.after, charges: changed.flatMap((account) => account.rows) },
    };
    await storeChange(sql, change);
    return change;
  }

  return { rows, accounts: [...loaded.values()], of, store };
}

export type Ledger = Awaited<ReturnType<typeof openLedger>>;

/** These charges or payments, with all else that is open or ahead for their clients, where their money may go. */
export async function openAccounts(
  app: Pick<App, 'newId'>,
  sql: Sql,
  today: Day,
  scope: Scope,
): Promise<Ledger> {
  const byClient = groupedBy(await rowsInScope(sql, scope), ({ clientId }) => clientId);
  const windows = [...byClient].map(([clientId, rows]): [string, Day] => [
    clientId,
    rows.reduce((first, { scheduledFor }) => (scheduledFor < first ? scheduledFor : first), today),
  ]);
  return openLedger(app, sql, today, { ...scope, windows });
}

/** The charge with this id, or the one that it is a part of. */
export function billIn({ rows, of }: Ledger, id: string) {
  const row = found(rows.find((candidate) => candidate.id === id));
  const account = of(row.clientId);
  return { account, bill: found(account.bills.find((bill) => bill.id === (row.splitFromId ?? id))) };
}
