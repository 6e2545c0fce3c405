import type { Sql } from '@/lib/db/database';
import { isTypeOnCharges, serviceTypeRows } from '@/lib/db/queries/clientRows';
import { replaceInDrafts, replaceServiceType, schedulesOfType } from '@/lib/db/queries/scheduling';
import { clients, serviceTypes } from '@/lib/db/tables';
import { calendar, type Day } from '@/lib/rules/days';
import type { Schedule, ServiceType } from '@/lib/rules/entities';
import { parseName, parseUsualRhythm } from '@/lib/rules/inputs';
import { found, Refusal } from '@/lib/rules/refusal';
import { withPrices } from '@/lib/rules/scheduling/priceRise';
import { latestTerms } from '@/lib/rules/scheduling/terms';
import { duplicateKey, inNameOrder, TEXT_LIMITS } from '@/lib/rules/text';
import { checkAmount } from '@/lib/rules/typedNumbers';
import { act } from './transaction';
import { type App, todayOf } from './app';
import { copyBefore } from './copies';
import { forEach } from './edits';
import type { Edit } from './revising';

export type ServiceTypeInput = Pick<ServiceType, 'name' | 'usualAmount' | 'usualRhythm'>;

export const listServiceTypes = (app: App) => app.db.read(serviceTypes.list);
export const readServiceTypeRows = (app: App) => app.db.read(serviceTypeRows);
export const hasOldCharges = (app: App, id: string) => app.db.read((sql) => isTypeOnCharges(sql, id));

async function namesake(sql: Sql, name: string, ownId: string | null): Promise<ServiceType | null> {
  const key = duplicateKey(name);
  return (
    (await serviceTypes.list(sql)).find((type) => type.id !== ownId && duplicateKey(type.name) === key) ??
    null
  );
}

async function onOldAmount(
  sql: Sql,
  saved: ServiceType | null,
  input: ServiceTypeInput,
  today: Day,
): Promise<Schedule[]> {
  if (!saved || input.usualAmount === null || input.usualAmount === saved.usualAmount) return [];
  return (await schedulesOfType(sql, saved.id)).filter(
    (schedule) => latestTerms(schedule, today).amount === saved.usualAmount,
  );
}

/** What the user must be asked before this is saved. */
export function reviewServiceType(app: App, id: string | null, input: ServiceTypeInput) {
  return app.db.read(async (sql) => {
    const schedules = await onOldAmount(sql, await serviceTypes.get(sql, id), input, todayOf(app));
    return {
      namesake: await namesake(sql, input.name, id),
      onOldAmount: inNameOrder(
        await clients.getMany(
          sql,
          schedules.map(({ clientId }) => clientId),
        ),
      ),
    };
  });
}

async function checkedType(
  app: App,
  sql: Sql,
  saved: ServiceType | null,
  input: ServiceTypeInput,
): Promise<ServiceType> {
  const name = parseName(input.name, TEXT_LIMITS.label);
  const twin = await namesake(sql, name, saved?.id ?? null);
  if (twin) throw new Refusal('serviceExists', { name: twin.name });
  return {
    id: saved?.id ?? app.newId(),
    createdAt: saved?.createdAt ?? app.now().toISOString(),
    name,
    usualAmount: input.usualAmount === null ? null : checkAmount(input.usualAmount),
    usualRhythm: input.usualRhythm && parseUsualRhythm(input.usualRhythm),
  };
}

export function saveServiceType(app: App, id: string | null, input: ServiceTypeInput): Promise<ServiceType> {
  return act(app, async (sql) => {
    const type = await checkedType(
      app,
      sql,
      id === null ? null : found(await serviceTypes.get(sql, id)),
      input,
    );
    await serviceTypes.save(sql, [type]);
    return type;
  });
}

/** Saves a type, and gives its new usual amount to the services that were on the old one. */
export function usualAmountEdit(id: string, input: ServiceTypeInput): Edit {
  return async (app, sql, today) => {
    const saved = found(await serviceTypes.get(sql, id));
    const type = await checkedType(app, sql, saved, input);
    const priceFor = (amount: number) =>
      amount === saved.usualAmount ? (type.usualAmount ?? amount) : amount;
    return {
      ...forEach(await onOldAmount(sql, saved, input, today), (schedule) => ({
        after: withPrices(schedule, priceFor, calendar(today).next, today),
      })),
      storeFirst: () => serviceTypes.save(sql, [type]),
    };
  };
}

/** Also how two types are merged. Its services and their charges take the other's name, and no amount changes. */
export function deleteServiceType(app: App, id: string, replacementId: string | null): Promise<void> {
  return act(app, async (sql) => {
    if (replacementId !== null) found(await serviceTypes.get(sql, replacementId));
    if ((await schedulesOfType(sql, id)).length > 1) await copyBefore(app, sql, 'bulk');
    await replaceServiceType(sql, id, replacementId);
    if (replacementId !== null) await replaceInDrafts(sql, 'serviceTypeId', id, replacementId);
    await serviceTypes.remove(sql, [id]);
  });
}

export function bringBackServiceType(app: App, type: ServiceType): Promise<void> {
  return act(app, async (sql) => {
    if (!(await namesake(sql, type.name, null))) await serviceTypes.save(sql, [type]);
  });
}
