import type { Sql } from '@/lib/db/database';
import { getRates, nameUntypedCharges } from '@/lib/db/queries/scheduling';
import { heldAsOwed } from '@/lib/db/queries/stepBack';
import { clients } from '@/lib/db/tables';
import { type Day, earlier, FIRST_DAY } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { parseLaterDay, parsePaidDay } from '@/lib/rules/inputs';
import { byId, groupedBy } from '@/lib/rules/lists';
import { type Tally, tallyOf, type Tax, totalOf } from '@/lib/rules/money';
import { Refusal } from '@/lib/rules/refusal';
import { type AccountPlan, planAccount } from '@/lib/rules/scheduling/accountPlan';
import { fingerprintOf } from '@/lib/rules/scheduling/changeList';
import { horizonsOf, nextVisits } from '@/lib/rules/scheduling/filling';
import type { Situation } from '@/lib/rules/scheduling/newTerms';
import { wholeCycles } from '@/lib/rules/scheduling/pairing';
import { type Offer, OFFERS } from '@/lib/rules/scheduling/replan';
import type { Answers, Revision } from '@/lib/rules/scheduling/revision';
import { act } from './transaction';
import { type App, todayOf } from './app';
import { copyBefore, copyIfMany } from './copies';
import { openLedger } from './ledger';
import type { Undoable } from './undo';

export interface Proposal {
  /** The stored ones that it may change. */
  schedules: readonly Schedule[];
  /** The earliest day that it can touch, where that is before today. `FIRST_DAY` loads every charge. */
  reach?: Day;
  revise: (situationOf: (schedule: Schedule) => Situation) => Revision[];
  /** Tax rates as they will be. */
  rates?: [id: string, rate: Tax][];
  /** The usual method of a client who is being saved with it. */
  method?: string;
  /** What else Save writes, ahead of the schedules and after them. */
  storeFirst?: () => Promise<void>;
  storeLast?: () => Promise<void>;
}

/** Anything that changes terms: a form, a pause, a price rise. It refuses what is not valid, and writes nothing. */
export type Edit = (app: App, sql: Sql, today: Day) => Promise<Proposal>;

async function plan(app: App, sql: Sql, today: Day, proposal: Proposal, answers: Answers) {
  if (answers.from !== undefined) parseLaterDay(answers.from, today);
  if (answers.paidUpTo) parsePaidDay(answers.paidUpTo, today);
  const day = earlier(today, proposal.reach ?? today);
  const windows = [...groupedBy(proposal.schedules, ({ clientId }) => clientId)].map(
    ([clientId, own]): [string, Day] => [
      clientId,
      day === FIRST_DAY
        ? day
        : own.map((schedule) => wholeCycles(schedule, { from: day, to: day }).from).reduce(earlier),
    ],
  );
  const ledger = await openLedger(app, sql, today, { windows });
  const held = await heldAsOwed(sql);
  const rates = new Map<string | null, Tax>([...(await getRates(sql)), ...(proposal.rates ?? [])]);
  const revisions = proposal.revise(({ id, clientId }) => ({
    today,
    held,
    answers,
    bills: ledger.of(clientId).bills.filter(({ scheduleId }) => scheduleId === id),
  }));
  const planning = { today, held, answers, rates, horizons: horizonsOf(today), newId: app.newId };
  const paying = { now: app.now(), method: proposal.method ?? '' };
  const plans = [...groupedBy(revisions, ({ after }) => after.clientId)].map(([clientId, own]) =>
    planAccount(ledger.of(clientId), own, planning, paying),
  );
  const lines = plans.flatMap((each) => each.lines);
  return { ledger, revisions, plans, rates, lines, fingerprint: fingerprintOf(lines, today) };
}

const DATES_IN_PREVIEW = 3;

function offersIn(plans: readonly AccountPlan[]) {
  const replanned = plans.flatMap((each) => each.replanned);
  const offered = groupedBy(
    replanned.flatMap(({ offers }) => offers),
    ([offer]) => offer,
  );
  const tallies = OFFERS.map((offer) => {
    const bills = offered.get(offer)?.map(([, bill]) => bill) ?? [];
    return [
      offer,
      {
        count: bills.length,
        total: totalOf(offer === 'useMoney' ? bills.flatMap(({ paid }) => paid) : bills),
      },
    ];
  });
  const cutting = replanned.filter(({ cut }) => cut.months.length > 0);
  return {
    offers: Object.fromEntries(tallies) as Record<Offer, Tally>,
    cut: cutting[0] && { chosen: cutting[0].cut.chosen, months: cutting.flatMap(({ cut }) => cut.months) },
  };
}

/** What Save would do, worked out by the same plan. */
export async function previewIn(app: App, sql: Sql, today: Day, edit: Edit, answers: Answers) {
  let made = 0;
  const previewing = { ...app, newId: () => `preview-${(made += 1)}` };
  const { revisions, plans, rates, lines, fingerprint } = await plan(
    previewing,
    sql,
    today,
    await edit(previewing, sql, today),
    answers,
  );
  const [first] = plans;
  const [schedule] = first?.schedules ?? [];
  const past = lines.filter(({ kind, visitDate }) => kind === 'added' && visitDate < today);
  const clientIds = revisions.map(({ after }) => after.clientId);
  return {
    lines,
    fingerprint,
    revisions,
    rates,
    ...offersIn(plans),
    passedOn: plans.reduce((sum, { passedOn }) => sum + passedOn, 0),
    clients: byId(await clients.getMany(sql, clientIds)),
    nextDates: first && schedule ? nextVisits(schedule, first.account.bills, today, DATES_IN_PREVIEW) : [],
    past: tallyOf(past),
    pastOverdue: tallyOf(past.filter(({ mark }) => mark === 'owed')),
  };
}

export type EditPreview = Awaited<ReturnType<typeof previewIn>>;

export const previewEdit = (app: App, edit: Edit, answers: Answers = {}) =>
  app.db.read((sql) => previewIn(app, sql, todayOf(app), edit, answers));

export interface Saved extends Undoable {
  /** Those that it made or changed. */
  schedules: Schedule[];
}

export async function saveIn(
  app: App,
  sql: Sql,
  today: Day,
  edit: Edit,
  answers: Answers,
  shown?: string,
): Promise<Saved> {
  const proposal = await edit(app, sql, today);
  const { ledger, revisions, plans, lines, fingerprint } = await plan(app, sql, today, proposal, answers);
  if (shown !== undefined && shown !== fingerprint) throw new Refusal('changedMeanwhile');
  if (plans.length > 1) await copyBefore(app, sql, 'bulk');
  else
    await copyIfMany(
      app,
      sql,
      lines.filter(({ kind, mark }) => kind === 'removed' && mark === 'owed').length,
    );

  await proposal.storeFirst?.();
  const schedules = plans.flatMap((each) => each.schedules);
  const change = await ledger.store(
    plans.map(({ account }) => account),
    {
      before: { schedules: revisions.flatMap(({ before }) => before ?? []) },
      after: { schedules, payments: plans.flatMap(({ payments }) => payments) },
    },
  );
  for (const { before, after } of revisions)
    if (before?.serviceTypeId === null && after.serviceTypeId !== null) await nameUntypedCharges(sql, after);
  await proposal.storeLast?.();
  return { ...change, schedules };
}

/** One transaction. Given the fingerprint of the list that was `shown`, it refuses to do anything else. */
export const saveEdit = (app: App, edit: Edit, answers: Answers = {}, shown?: string): Promise<Saved> =>
  act(app, (sql, today) => saveIn(app, sql, today, edit, answers, shown));
