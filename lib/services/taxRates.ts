import type { Sql } from '@/lib/db/database';
import { replaceInDrafts } from '@/lib/db/queries/scheduling';
import { getProfile } from '@/lib/db/singletons';
import { profiles, schedules, taxRates } from '@/lib/db/tables';
import type { Day } from '@/lib/rules/days';
import type { Schedule, TaxRate } from '@/lib/rules/entities';
import { parseName } from '@/lib/rules/inputs';
import type { Tax } from '@/lib/rules/money';
import { found, Refusal } from '@/lib/rules/refusal';
import { stretchesOf } from '@/lib/rules/scheduling/terms';
import { taxRateSchema } from '@/lib/rules/schemas';
import { duplicateKey, TEXT_LIMITS } from '@/lib/rules/text';
import { act } from './transaction';
import { type App, todayOf } from './app';
import { forEach } from './edits';
import type { Edit } from './revising';

export const listTaxRates = (app: App) => app.db.read(taxRates.list);

/** The services whose terms name the rate on any day from `from` on. */
async function usersOf(sql: Sql, id: string, from: Day = ''): Promise<Schedule[]> {
  const uses = (schedule: Schedule) =>
    stretchesOf(schedule).some(({ to, terms }) => to >= from && terms.taxRateId === id);
  return (await schedules.list(sql)).filter(uses);
}

export const countTaxRateUsers = (app: App, id: string) =>
  app.db.read(
    async (sql) => new Set((await usersOf(sql, id, todayOf(app))).map(({ clientId }) => clientId)).size,
  );

export function checkedTaxRate(id: string, tax: Tax): TaxRate {
  const rate = taxRateSchema.safeParse({ ...tax, id, name: parseName(tax.name, TEXT_LIMITS.label) });
  if (!rate.success) throw new Refusal('percentOutOfRange');
  return rate.data;
}

/** Two rates that read the same could not be told apart in a picker. */
const twinOf = (rates: readonly TaxRate[], id: string | null, { name, percent, inclusive }: Tax) =>
  rates.find(
    (rate) =>
      rate.id !== id &&
      rate.percent === percent &&
      rate.inclusive === inclusive &&
      duplicateKey(rate.name) === duplicateKey(name),
  );

async function checkedAmong(sql: Sql, id: string, tax: Tax): Promise<TaxRate> {
  const rate = checkedTaxRate(id, tax);
  const twin = twinOf(await taxRates.list(sql), id, rate);
  if (twin) throw new Refusal('taxRateExists', { name: twin.name });
  return rate;
}

/** Charges that exist keep their tax. */
export function saveTaxRate(app: App, id: string | null, tax: Tax): Promise<TaxRate> {
  return act(app, async (sql) => {
    const rate = await checkedAmong(sql, id ?? app.newId(), tax);
    await taxRates.save(sql, [rate]);
    return rate;
  });
}

/** Saves a rate, and gives it to the future charges too. */
export function taxRateEdit(id: string, tax: Tax): Edit {
  return async (_, sql, today) => {
    const rate = await checkedAmong(sql, id, tax);
    return {
      ...forEach(await usersOf(sql, id, today), (after) => ({ after, reprices: id })),
      rates: [[id, rate]],
      storeFirst: () => taxRates.save(sql, [rate]),
    };
  };
}

/** Its services get the replacement as a change of terms, and so does the default. */
export function deleteTaxRateEdit(id: string, replacementId: string | null): Edit {
  return async (_, sql) => {
    if (replacementId !== null) found(await taxRates.get(sql, replacementId));
    const replaced = <Terms extends { taxRateId?: string | null }>(terms: Terms) =>
      terms.taxRateId === id ? { ...terms, taxRateId: replacementId } : terms;
    return {
      ...forEach(await usersOf(sql, id), (schedule) => ({
        after: { ...schedule, opening: replaced(schedule.opening), changes: schedule.changes.map(replaced) },
      })),
      async storeLast() {
        const profile = found(await getProfile(sql));
        if (profile.defaultTaxId === id)
          await profiles.save(sql, [{ ...profile, defaultTaxId: replacementId }]);
        await replaceInDrafts(sql, 'taxRateId', id, replacementId);
        await taxRates.remove(sql, [id]);
      },
    };
  };
}
