import type { Sql } from '@/lib/db/database';
import { clientsUsing, serviceTypeRows } from '@/lib/db/queries/clientRows';
import { clients, serviceTypes } from '@/lib/db/tables';
import type { Client, ServiceType } from '@/lib/rules/entities';
import { readName } from '@/lib/rules/inputs';
import { found, Refusal } from '@/lib/rules/refusal';
import { duplicateKey, TEXT_LIMITS } from '@/lib/rules/text';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './action';
import type { App } from './app';
import { copyBefore } from './copies';
import { repriceClients } from './schedules';

export type ServiceTypeInput = Pick<ServiceType, 'name' | 'usualAmount' | 'usualFrequency'>;

export const listServiceTypes = (app: App) => app.db.read(serviceTypes.list);

export const readServiceTypeRows = (app: App) => app.db.read(serviceTypeRows);

async function namesake(sql: Sql, name: string, ownId: string | null): Promise<ServiceType | null> {
  const key = duplicateKey(name);
  return (
    (await serviceTypes.list(sql)).find((type) => type.id !== ownId && duplicateKey(type.name) === key) ??
    null
  );
}

async function clientsOnOldAmount(
  sql: Sql,
  saved: ServiceType | null,
  input: ServiceTypeInput,
): Promise<Client[]> {
  if (!saved || input.usualAmount === null || input.usualAmount === saved.usualAmount) return [];
  return (await clientsUsing(sql, 'serviceTypeId', saved.id)).filter(
    (client) => client.amount === saved.usualAmount,
  );
}

/** What the user must be asked before this is saved. */
export function reviewServiceType(app: App, id: string | null, input: ServiceTypeInput) {
  return app.db.read(async (sql) => ({
    namesake: await namesake(sql, input.name, id),
    onOldAmount: await clientsOnOldAmount(sql, await serviceTypes.get(sql, id), input),
  }));
}

export function saveServiceType(
  app: App,
  id: string | null,
  input: ServiceTypeInput,
  { applyAmount = false } = {},
): Promise<ServiceType> {
  return act(app, async (sql, today) => {
    const saved = id === null ? null : found(await serviceTypes.get(sql, id));
    const name = readName(input.name, TEXT_LIMITS.label);
    const twin = await namesake(sql, name, id);
    if (twin) throw new Refusal('serviceExists', { name: twin.name });
    const usualAmount = input.usualAmount === null ? null : checkAmount(input.usualAmount);
    if (applyAmount && usualAmount !== null) {
      await repriceClients(app, sql, today, await clientsOnOldAmount(sql, saved, input), {
        amount: usualAmount,
      });
    }
    const type = {
      id: id ?? app.newId(),
      createdAt: saved?.createdAt ?? app.now().toISOString(),
      name,
      usualAmount,
      usualFrequency: input.usualFrequency,
    };
    await serviceTypes.save(sql, [type]);
    return type;
  });
}

/** Also how two types are merged. No charge changes. */
export function deleteServiceType(app: App, id: string, moveClientsTo: string | null): Promise<void> {
  return act(app, async (sql) => {
    if (moveClientsTo !== null) found(await serviceTypes.get(sql, moveClientsTo));
    const updatedAt = app.now().toISOString();
    const users = await clientsUsing(sql, 'serviceTypeId', id);
    if (users.length > 1) await copyBefore(app, sql, 'bulk');
    await clients.save(
      sql,
      users.map((client) => ({ ...client, serviceTypeId: moveClientsTo, updatedAt })),
    );
    await serviceTypes.remove(sql, [id]);
  });
}

export function bringBackServiceType(app: App, type: ServiceType): Promise<void> {
  return act(app, async (sql) => {
    if (!(await namesake(sql, type.name, null))) await serviceTypes.save(sql, [type]);
  });
}
