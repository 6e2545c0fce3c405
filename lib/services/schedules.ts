import type { Sql } from '@/lib/db/database';
import { applyChange, chargesInWindows } from '@/lib/db/queries/scheduling';
import { clients, taxRates } from '@/lib/db/tables';
import { planCharges } from '@/lib/rules/chargePlan';
import { mergeChanges } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import type { Charge, Client } from '@/lib/rules/entities';
import type { Tax } from '@/lib/rules/money';
import { lookBackFrom, type Schedule } from '@/lib/rules/schedule';
import type { App } from './app';
import { copyBefore } from './copies';

export interface ScheduledClient {
  client: Client;
  schedule: Schedule;
  charges: Charge[];
}

/** Each client's schedule, with the charges that are due, or hold a period, from the day that `from` gives. */
export async function loadSchedules(
  sql: Sql,
  list: readonly Client[],
  from: (schedule: Schedule) => Day,
): Promise<ScheduledClient[]> {
  if (list.length === 0) return [];
  const rates = new Map<string | null, Tax>((await taxRates.list(sql)).map((rate) => [rate.id, rate]));
  const scheduled = list.map((client) => ({
    client,
    schedule: { ...client, tax: rates.get(client.taxRateId) ?? null },
  }));
  const charges = await chargesInWindows(
    sql,
    scheduled.map(({ client, schedule }) => [client.id, from(schedule)]),
  );
  return scheduled.map((entry) => ({ ...entry, charges: charges.get(entry.client.id) ?? [] }));
}

/** Gives many clients a new amount or tax, as a change of terms. Call it before storing a changed tax rate. */
export async function repriceClients(
  app: App,
  sql: Sql,
  today: Day,
  list: readonly Client[],
  change: { amount: number } | { taxRateId: string | null; tax: Tax | null },
): Promise<void> {
  if (list.length > 1) await copyBefore(app, sql, 'bulk');
  const plans = (await loadSchedules(sql, list, () => lookBackFrom(today))).map(
    ({ client, schedule, charges }) =>
      planCharges({
        clientId: client.id,
        before: schedule,
        terms: { ...schedule, ...change },
        charges,
        today,
        newId: app.newId,
      }),
  );
  const updatedAt = app.now().toISOString();
  await clients.save(
    sql,
    list.map((client) => ({ ...client, ...change, updatedAt })),
  );
  await applyChange(sql, mergeChanges(plans.map((plan) => plan.change)));
}
