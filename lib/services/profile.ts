import type { Sql } from '@/lib/db/database';
import { checkRescale, hasTakenMoney, rescaleAmounts } from '@/lib/db/queries/currency';
import {
  getEntitlement,
  getLogo,
  getProfile,
  keepLogoForReceipts,
  setLogo,
  updateAppState,
} from '@/lib/db/singletons';
import { clients, profiles, serviceTypes, taxRates } from '@/lib/db/tables';
import { decimalsOf } from '@/lib/rules/currencies';
import { BLANK_DETAILS, type BusinessDetails, type Profile } from '@/lib/rules/entities';
import { parseLine, parseNote } from '@/lib/rules/inputs';
import { MAX_AMOUNT, type Tax } from '@/lib/rules/money';
import { found, Refusal } from '@/lib/rules/refusal';
import { profileSchema } from '@/lib/rules/schemas';
import { TEXT_LIMITS } from '@/lib/rules/text';
import { act } from './transaction';
import type { App } from './app';
import { copyBefore } from './copies';
import { checkedTaxRate } from './taxRates';

export const readSession = (app: App) =>
  app.db.read(async (sql) => {
    const [profile, entitlement, types] = await Promise.all([
      getProfile(sql),
      getEntitlement(sql),
      serviceTypes.list(sql),
    ]);
    return { profile, entitlement, serviceTypes: types };
  });

export const BUSINESS_RULES: Record<keyof BusinessDetails | 'howToPay', (typed: string) => string> = {
  name: (typed) => parseLine(typed, TEXT_LIMITS.name),
  taxNumber: (typed) => parseLine(typed, TEXT_LIMITS.label),
  address: (typed) => parseLine(typed, TEXT_LIMITS.address),
  phone: (typed) => parseLine(typed, TEXT_LIMITS.phone),
  footer: (typed) => parseNote(typed).trim(),
  howToPay: (typed) => parseNote(typed).trim(),
};

function checked(profile: Profile): Profile {
  const details = Object.entries(BUSINESS_RULES).map(([field, rule]) => [
    field,
    rule(profile[field as keyof typeof BUSINESS_RULES]),
  ]);
  return profileSchema.parse({ ...profile, ...Object.fromEntries(details) });
}

interface Setup extends Pick<Profile, 'name' | 'language' | 'currency'> {
  tax: Tax | null;
}

export function completeOnboarding(app: App, { tax, ...choices }: Setup): Promise<void> {
  return act(app, async (sql, today) => {
    if (await getProfile(sql)) return;
    const rates = tax ? [checkedTaxRate(app.newId(), tax)] : [];
    await taxRates.save(sql, rates);
    await profiles.save(sql, [
      checked({
        ...choices,
        id: app.newId(),
        defaultTaxId: rates[0]?.id ?? null,
        reminderHour: 9,
        reminderDaysBefore: 1,
        ...BLANK_DETAILS,
      }),
    ]);
    await updateAppState(sql, { firstUsedOn: today });
  });
}

export function updateProfile(app: App, changes: Partial<Omit<Profile, 'id' | 'currency'>>): Promise<void> {
  return act(app, async (sql) =>
    profiles.save(sql, [checked({ ...found(await getProfile(sql)), ...changes })]),
  );
}

/** The answer to the question that comes before the first receipt. */
export function saveBusinessDetails(app: App, details: BusinessDetails): Promise<void> {
  return act(app, async (sql, today) => {
    await profiles.save(sql, [checked({ ...found(await getProfile(sql)), ...details })]);
    await updateAppState(sql, { detailsAskedOn: today });
  });
}

/** How many decimal places every amount moves by. It refuses a change that would harm one. */
async function checkedShift(sql: Sql, profile: Profile, currency: string): Promise<number> {
  const shift = decimalsOf(currency) - decimalsOf(profile.currency);
  if (shift === 0) return shift;
  if (await hasTakenMoney(sql)) throw new Refusal('currencyAfterPayments', { name: currency });
  const { losesFraction, overflows } = await checkRescale(sql, shift, MAX_AMOUNT);
  if (losesFraction) throw new Refusal('currencyLosesFraction', { name: currency });
  if (overflows) throw new Refusal('currencyOverflows', { name: currency });
  return shift;
}

/** So that the user is not asked to confirm what would be refused. */
export const checkCurrency = (app: App, currency: string) =>
  app.db.read(async (sql) => checkedShift(sql, found(await getProfile(sql)), currency));

/** Relabels and never converts: 100.00 euros become 100 pesos. */
export function changeCurrency(app: App, currency: string): Promise<void> {
  return act(app, async (sql) => {
    const profile = found(await getProfile(sql));
    const shift = await checkedShift(sql, profile, currency);
    if (shift !== 0) {
      if ((await clients.count(sql)) > 0) await copyBefore(app, sql, 'bulk');
      await rescaleAmounts(sql, shift);
    }
    await profiles.save(sql, [checked({ ...profile, currency })]);
  });
}

export const readLogo = (app: App) => app.db.read(getLogo);

export function saveLogo(app: App, dataUri: string | null): Promise<void> {
  return act(app, async (sql) => {
    await keepLogoForReceipts(sql, app.newId());
    await setLogo(sql, dataUri);
  });
}
