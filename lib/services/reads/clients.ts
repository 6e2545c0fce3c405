import { HISTORY_PARTS, historyRows, tallyHistory } from '@/lib/db/queries/chargeRows';
import { clientRows, countClients } from '@/lib/db/queries/clientRows';
import { openChargesOf } from '@/lib/db/queries/scheduling';
import { charges, clientDrafts, clients, serviceTypes, taxRates } from '@/lib/db/tables';
import type { ClientFilter } from '@/lib/rules/chargeLists';
import { isOpen } from '@/lib/rules/charges';
import { found } from '@/lib/rules/refusal';
import { type App, todayOf } from '../app';
import { type ClientDraft, draftKey } from '../drafts';
import { dealRows } from './chargeGroups';

export function readClients(app: App, filter: ClientFilter, limit: number) {
  return app.db.read(async (sql) => ({
    rows: await clientRows(sql, filter, limit),
    counts: await countClients(sql),
  }));
}

export function readClient(app: App, id: string, limit: number) {
  return app.db.read(async (sql) => {
    const client = await clients.get(sql, id);
    if (!client) return null;
    const today = todayOf(app);
    const tallies = await tallyHistory(sql, id, today);
    return {
      client,
      ...tallies,
      serviceType: await serviceTypes.get(sql, client.serviceTypeId),
      tax: await taxRates.get(sql, client.taxRateId),
      groups: dealRows(
        HISTORY_PARTS.map((part) => ({ part, ...tallies[part] })),
        await historyRows(sql, id, today, limit),
      ),
    };
  });
}

export type ClientDetail = NonNullable<Awaited<ReturnType<typeof readClient>>>;

export function readClientForm(app: App, id: string | null) {
  return app.db.read(async (sql) => ({
    client: id === null ? null : found(await clients.get(sql, id)),
    draft: ((await clientDrafts.get(sql, draftKey(id)))?.fields ?? {}) as ClientDraft,
    clientCount: await clients.count(sql),
    serviceTypes: await serviceTypes.list(sql),
    taxRates: await taxRates.list(sql),
  }));
}

export type ClientFormData = Awaited<ReturnType<typeof readClientForm>>;

export function readCharge(app: App, id: string) {
  return app.db.read(async (sql) => {
    const charge = await charges.get(sql, id);
    if (!charge) return null;
    const client = found(await clients.get(sql, charge.clientId));
    return { charge, client, serviceType: await serviceTypes.get(sql, client.serviceTypeId) };
  });
}

export type ChargeDetail = NonNullable<Awaited<ReturnType<typeof readCharge>>>;

/** What a reminder names: all that the client owes, and the charge it was sent from if that is still ahead. */
export function readChargesToRemind(app: App, clientId: string, chargeId: string | null) {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const owed = await openChargesOf(sql, clientId, today, today);
    const charge = await charges.get(sql, chargeId);
    return charge && isOpen(charge) && charge.dueDate > today ? [...owed, charge] : owed;
  });
}
