import type { Sql } from '@/lib/db/database';
import { clientsUsing } from '@/lib/db/queries/clientRows';
import { getProfile } from '@/lib/db/singletons';
import { profiles, taxRates } from '@/lib/db/tables';
import { type TaxRate, taxRateSchema } from '@/lib/rules/entities';
import { readName } from '@/lib/rules/inputs';
import type { Tax } from '@/lib/rules/money';
import { found, Refusal } from '@/lib/rules/refusal';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { act } from './action';
import type { App } from './app';
import { repriceClients } from './schedules';

export const listTaxRates = (app: App) => app.db.read(taxRates.list);

const usersOf = (sql: Sql, id: string) => clientsUsing(sql, 'taxRateId', id);

export const countTaxRateUsers = (app: App, id: string) =>
  app.db.read(async (sql) => (await usersOf(sql, id)).length);

export function checkedTaxRate(id: string, tax: Tax): TaxRate {
  const rate = taxRateSchema.safeParse({ ...tax, id, name: readName(tax.name, TEXT_LIMITS.label) });
  if (!rate.success) throw new Refusal('percentOutOfRange');
  return rate.data;
}

/** Existing charges keep their tax unless `applyToUpcoming` makes the edit a change of terms. */
export function saveTaxRate(
  app: App,
  id: string | null,
  tax: Tax,
  { applyToUpcoming = false } = {},
): Promise<TaxRate> {
  return act(app, async (sql, today) => {
    const rate = checkedTaxRate(id ?? app.newId(), tax);
    if (applyToUpcoming)
      await repriceClients(app, sql, today, await usersOf(sql, rate.id), { taxRateId: rate.id, tax: rate });
    await taxRates.save(sql, [rate]);
    return rate;
  });
}

/** Its clients get the replacement as a change of terms, and so does the default. */
export function deleteTaxRate(app: App, id: string, replacementId: string | null): Promise<void> {
  return act(app, async (sql, today) => {
    const tax = replacementId === null ? null : found(await taxRates.get(sql, replacementId));
    await repriceClients(app, sql, today, await usersOf(sql, id), { taxRateId: replacementId, tax });
    const profile = found(await getProfile(sql));
    if (profile.defaultTaxId === id) await profiles.save(sql, [{ ...profile, defaultTaxId: replacementId }]);
    await taxRates.remove(sql, [id]);
  });
}
