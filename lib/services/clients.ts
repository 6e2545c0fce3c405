import type { Sql } from '@/lib/db/database';
import { openChargesOf, applyChange } from '@/lib/db/queries/scheduling';
import { clientDrafts, clients, serviceTypes, taxRates } from '@/lib/db/tables';
import { changesPrice } from '@/lib/rules/changeOfTerms';
import { type PlanChoices, planCharges } from '@/lib/rules/chargePlan';
import { type ClientInput, reviewClient } from '@/lib/rules/clientInput';
import { type Day, earlier } from '@/lib/rules/days';
import type { Charge, Client } from '@/lib/rules/entities';
import { readPaidDay } from '@/lib/rules/inputs';
import { type Tally, tallyOf } from '@/lib/rules/money';
import { FREE_CLIENT_LIMIT } from '@/lib/rules/plans';
import { found, Refusal } from '@/lib/rules/refusal';
import { lookBackFrom, nextDueDates } from '@/lib/rules/schedule';
import { act } from './action';
import { type App, todayOf } from './app';
import { copyBefore } from './copies';
import { draftKey } from './drafts';
import { hasRoomForClient } from './premium';
import { loadSchedules } from './schedules';

export type TermsInput = Pick<
  ClientInput,
  'amount' | 'taxRateId' | 'frequency' | 'collectionDay' | 'workDays' | 'startDate' | 'active'
>;

/** Gives a function that plans these terms for a saved client, or for a new one. */
async function plannerFor(
  sql: Sql,
  today: Day,
  clientId: string,
  saved: Client | null,
  input: TermsInput,
  newId: () => string,
) {
  const from = saved && input.startDate < saved.startDate ? earlier(input.startDate, today) : today;
  const [current] = await loadSchedules(sql, saved ? [saved] : [], () => lookBackFrom(from));
  const before = current?.schedule ?? null;
  const { taxRateId } = input;
  const keepsRate = before && taxRateId === saved?.taxRateId;
  const tax = keepsRate ? before.tax : taxRateId === null ? null : found(await taxRates.get(sql, taxRateId));
  const terms = { ...input, tax };
  return {
    repricing: before !== null && changesPrice(before, terms),
    plan: (choices: PlanChoices) =>
      planCharges({ clientId, before, terms, charges: current?.charges ?? [], today, newId, choices }),
  };
}

/** Adds a client when `id` is null, and otherwise edits one. */
export function saveClient(
  app: App,
  id: string | null,
  typed: ClientInput,
  choices: PlanChoices = {},
): Promise<Client> {
  return act(app, async (sql, today) => {
    const saved = id === null ? null : found(await clients.get(sql, id));
    if (!saved && !(await hasRoomForClient(app, sql)))
      throw new Refusal('clientLimit', { max: FREE_CLIENT_LIMIT });
    const { client: input, problems } = reviewClient(typed, today, saved);
    const [problem] = Object.values(problems);
    if (problem) throw problem;
    if (choices.paidUpTo) readPaidDay(choices.paidUpTo, today);
    if (input.serviceTypeId !== (saved?.serviceTypeId ?? null) && input.serviceTypeId !== null) {
      found(await serviceTypes.get(sql, input.serviceTypeId));
    }

    const clientId = id ?? app.newId();
    const { schedule, change } = (await plannerFor(sql, today, clientId, saved, input, app.newId)).plan(
      choices,
    );
    const { billFrom, anchorWeek, filledThrough } = schedule;
    const now = app.now().toISOString();
    const client = {
      ...input,
      id: clientId,
      billFrom,
      anchorWeek,
      filledThrough,
      createdAt: saved?.createdAt ?? now,
      updatedAt: now,
    };
    await clients.save(sql, [client]);
    await applyChange(sql, change);
    await clientDrafts.remove(sql, [draftKey(id)]);
    return client;
  });
}

export interface SavePreview {
  nextDates: Day[];
  /** Charges dated before today that Save would add, or could add for an earlier start date. */
  past: Tally;
  /** Those of them that would be overdue. */
  pastOverdue: Tally;
  keepingOldAmount: number;
  atRisk: Charge[];
}

const DATES_IN_PREVIEW = 3;

/** What Save would do, worked out by the same plan. */
export function previewSave(
  app: App,
  id: string | null,
  input: TermsInput,
  choices: PlanChoices,
): Promise<SavePreview> {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const saved = await clients.get(sql, id);
    let made = 0;
    const planner = await plannerFor(sql, today, id ?? '', saved, input, () => `preview-${(made += 1)}`);
    const plan = planner.plan(choices);
    const withPast = saved ? planner.plan({ ...choices, addPastCharges: true }) : plan;
    const past = withPast.change.added.filter((charge) => charge.dueDate < today);
    return {
      nextDates: nextDueDates(plan.schedule, plan.charges, today, DATES_IN_PREVIEW),
      past: tallyOf(past),
      pastOverdue: tallyOf(past.filter((charge) => charge.status === 'overdue')),
      keepingOldAmount:
        saved && planner.repricing ? (await openChargesOf(sql, saved.id, today, today)).length : 0,
      atRisk: plan.atRisk,
    };
  });
}

/** The database deletes the client's charges with it. */
export function deleteClient(app: App, id: string): Promise<void> {
  return act(app, async (sql) => {
    if (await clients.get(sql, id)) await copyBefore(app, sql, 'delete');
    await clients.remove(sql, [id]);
    await clientDrafts.remove(sql, [draftKey(id)]);
  });
}
