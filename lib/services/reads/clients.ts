import type { Sql } from '@/lib/db/database';
import { HISTORY_PARTS, historyRows, tallyHistory } from '@/lib/db/queries/chargeRows';
import { balanceOf } from '@/lib/db/queries/clientRows';
import { deletedPaymentsOf, paymentRowsOf, refundsOf, tallyPaymentsOf } from '@/lib/db/queries/paymentRows';
import { schedulesOf } from '@/lib/db/queries/scheduling';
import { clientDrafts, clients, serviceTypes, taxRates } from '@/lib/db/tables';
import type { ClientDraft } from '@/lib/rules/clientForm';
import { paidAheadOf } from '@/lib/rules/ledger/paidAhead';
import { byId } from '@/lib/rules/lists';
import { found } from '@/lib/rules/refusal';
import { outlookOf } from '@/lib/rules/scheduling/outlook';
import { standingOf } from '@/lib/rules/standing';
import { type App, todayOf } from '../app';
import { draftKey, type FormTarget } from '../drafts';
import { openForMoney } from '../payments';

export type ClientView = 'charges' | 'payments' | 'dropped';

async function moneyOfClient(sql: Sql, id: string, limit: number) {
  const [tally, rows, refunds, deleted] = await Promise.all([
    tallyPaymentsOf(sql, id),
    paymentRowsOf(sql, id, limit),
    refundsOf(sql, id),
    deletedPaymentsOf(sql, id),
  ]);
  return { ...tally, rows, refunds, deleted };
}

export function readClient(app: App, id: string, limit: number, view: ClientView = 'charges') {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const [client, balance, { account, schedules, rates }, types, tallies, rows, money] = await Promise.all([
      clients.get(sql, id),
      balanceOf(sql, id, today),
      openForMoney(app, sql, today, id),
      serviceTypes.list(sql).then(byId),
      tallyHistory(sql, id, today),
      view === 'payments' ? [] : historyRows(sql, id, today, limit, view === 'dropped'),
      view === 'payments' ? moneyOfClient(sql, id, limit) : null,
    ]);
    if (!client || !balance) return null;
    const ahead = paidAheadOf(account, schedules, rates, today);
    return {
      client,
      view,
      tallies,
      ahead,
      standing: standingOf(balance, schedules, today),
      services: schedules.map((schedule) => ({
        schedule,
        typeName: types.get(schedule.serviceTypeId)?.name ?? null,
        ...outlookOf(schedule, account.bills, rates, today),
      })),
      rates,
      groups: HISTORY_PARTS.map((part) => ({
        part,
        ...tallies[part],
        rows: rows.filter((row) => row.part === part),
      })),
      money,
    };
  });
}

export type ClientDetail = NonNullable<Awaited<ReturnType<typeof readClient>>>;
export type ClientService = ClientDetail['services'][number];

export function readClientForm(app: App, target: FormTarget) {
  const { clientId, scheduleId } = target;
  return app.db.read(async (sql) => {
    const [client, schedules, draft, clientCount, types, rates] = await Promise.all([
      clients.get(sql, clientId),
      clientId === null ? [] : schedulesOf(sql, [clientId]),
      clientDrafts.get(sql, draftKey(target)),
      clients.count(sql),
      serviceTypes.list(sql),
      taxRates.list(sql),
    ]);
    const isShown = ({ id }: { id: string }) =>
      scheduleId === undefined ? schedules.length === 1 : id === scheduleId;
    return {
      target,
      client: clientId === null ? null : found(client),
      schedules,
      /** The saved service that the form holds. */
      schedule: scheduleId ? found(schedules.find(isShown)) : (schedules.find(isShown) ?? null),
      draft: (draft?.fields ?? {}) as ClientDraft,
      clientCount,
      serviceTypes: types,
      taxRates: rates,
    };
  });
}

export type ClientFormData = Awaited<ReturnType<typeof readClientForm>>;
