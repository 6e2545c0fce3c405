import { HISTORY_PARTS, historyRows, tallyHistory } from '@/lib/db/queries/chargeRows';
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

export function readClient(app: App, id: string, limit: number, view: ClientView = 'charges') {
  return app.db.read(async (sql) => {
    const client = await clients.get(sql, id);
    if (!client) return null;
    const today = todayOf(app);
    const { account, schedules, rates, ledger } = await openForMoney(app, sql, today, id);
    const types = byId(await serviceTypes.list(sql));
    const tallies = await tallyHistory(sql, id, today);
    const ahead = paidAheadOf(account, schedules, rates, today);
    const rows = view === 'payments' ? [] : await historyRows(sql, id, today, limit, view === 'dropped');
    const isLate = ledger.rows.some(({ status }) => status === 'overdue');
    return {
      client,
      view,
      tallies,
      ahead,
      standing: standingOf({ isLate, isAhead: ahead.total > 0 }, schedules, today),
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
      money:
        view === 'payments'
          ? {
              ...(await tallyPaymentsOf(sql, id)),
              rows: await paymentRowsOf(sql, id, limit),
              refunds: await refundsOf(sql, id),
              deleted: await deletedPaymentsOf(sql, id),
            }
          : null,
    };
  });
}

export type ClientDetail = NonNullable<Awaited<ReturnType<typeof readClient>>>;
export type ClientService = ClientDetail['services'][number];

export function readClientForm(app: App, target: FormTarget) {
  const { clientId, scheduleId } = target;
  return app.db.read(async (sql) => {
    const schedules = clientId === null ? [] : await schedulesOf(sql, [clientId]);
    const isShown = ({ id }: { id: string }) =>
      scheduleId === undefined ? schedules.length === 1 : id === scheduleId;
    return {
      target,
      client: clientId === null ? null : found(await clients.get(sql, clientId)),
      schedules,
      /** The saved service that the form holds. */
      schedule: scheduleId ? found(schedules.find(isShown)) : (schedules.find(isShown) ?? null),
      draft: ((await clientDrafts.get(sql, draftKey(target)))?.fields ?? {}) as ClientDraft,
      clientCount: await clients.count(sql),
      serviceTypes: await serviceTypes.list(sql),
      taxRates: await taxRates.list(sql),
    };
  });
}

export type ClientFormData = Awaited<ReturnType<typeof readClientForm>>;
