import * as fc from 'fast-check';
import { isOpen } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import { takeBackPayments } from '@/lib/services/deletingPayments';
import { previewEdit, saveEdit } from '@/lib/services/revising';
import { saveTaxRate } from '@/lib/services/taxRates';
import { undo } from '@/lib/services/undo';
import { addType } from './books';
import { rhythms } from './calendar';
import { ACTIONS, anyOf, EDITS } from './historySteps';
import { makeWorld } from './world';

const int = (min, max) => fc.noBias(fc.integer({ min, max }));
const rarely = int(0, 4).map((roll) => roll === 0);

const TERMS = {
  amount: int(1, 20000),
  tax: int(0, 2),
  rhythm: rhythms,
  due: fc.constantFrom(0, 0, 0, 10, 'week', 'month'),
  start: int(-70, 30),
};
const oneTerm = fc.oneof(
  ...Object.entries({ ...TERMS, turn: int(1, 6) }).map(([name, value]) => fc.record({ [name]: value })),
);
const ANSWERS = fc.record(
  {
    ...Object.fromEntries(
      ['addPast', 'removeEarlier', 'useMoney', 'keepCurrent', 'remake'].map((offer) => [offer, rarely]),
    ),
    cut: fc.constantFrom('days', 'full', 'nothing'),
    from: int(1, 50),
  },
  { requiredKeys: [] },
);
const NUMBERS = {
  who: int(0, 5),
  which: int(0, 999),
  amount: int(1, 60000),
  days: int(-20, 20),
  undone: rarely,
};

const step = (weight, kinds, fields) => ({
  weight,
  arbitrary: fc.record({ do: fc.constantFrom(...kinds), ...fields }),
});

export const steps = fc.oneof(
  step(6, ['edit'], {
    ...NUMBERS,
    terms: fc.oneof(oneTerm, oneTerm, fc.record(TERMS, { requiredKeys: [] })),
    answers: fc.oneof(fc.constant({}), ANSWERS),
  }),
  step(6, ['toggle', 'toggle', ...Object.keys(EDITS)], {
    ...NUMBERS,
    answers: fc.oneof(fc.constant({}), ANSWERS),
  }),
  step(1, ['addService'], { ...NUMBERS, terms: fc.record(TERMS) }),
  step(5, ['wait'], { days: fc.oneof(int(1, 9), int(10, 100)) }),
  step(1, ['wrongClock'], { days: fc.oneof(int(-300, -3), int(1, 400)), who: int(0, 5) }),
  step(18, [...Object.keys(ACTIONS), 'pay', 'pay', 'part'], NUMBERS),
);

export const histories = fc.record({
  firstDay: int(0, 730).map((offset) => addDays('2027-01-01', offset)),
  clients: fc.array(fc.record(TERMS), { minLength: 1, maxLength: 2 }),
  steps: fc.array(steps, { minLength: 5, maxLength: 40, size: 'max' }),
});

/** The same rhythm on other days. */
function turned(rhythm, by) {
  const size = rhythm.unit === 'month' && rhythm.nth === null ? 27 : 7;
  const days = [...new Set(rhythm.days.map((day) => 1 + ((day + by * (size === 7 ? 1 : 5) - 1) % size)))];
  return { ...rhythm, days };
}

/**
 * Plays a history. `afterStep` gets each step with the charges from before it, the charge that it was aimed at, what
 * its service gave, and for an edit the preview. A step that was refused, or undone from its toast, is "nothing".
 */
export async function play({ firstDay, clients: firstTerms, steps: planned }, afterStep) {
  const world = await makeWorld({ today: firstDay });
  const { app } = world;
  const rates = [null];
  for (const tax of [
    { percent: 21, inclusive: false },
    { percent: 9.975, inclusive: true },
  ])
    rates.push((await saveTaxRate(app, null, { name: `Tax ${tax.percent}`, ...tax })).id);
  world.serviceTypeId = (await addType(world, 'Hedges', 4000, 'weekly')).id;
  const day = (offset) => addDays(world.today(), offset);

  const fieldsOf = ({ tax, turn, start, ...terms }, current) => ({
    ...terms,
    ...(turn && { rhythm: turned(current.rhythm, turn) }),
    ...(tax !== undefined && { taxRateId: rates[tax] }),
    ...(start !== undefined && { startDate: day(start) }),
  });
  world.clients = [];
  for (const [index, terms] of firstTerms.entries())
    world.clients.push(
      await world.add({
        name: `Client ${index}`,
        serviceTypeId: index === 0 ? world.serviceTypeId : null,
        ...fieldsOf(terms),
      }),
    );

  async function revise(next, client, own) {
    const schedule = anyOf(await world.schedules(client), next.which);
    const answers = { ...next.answers, from: next.answers.from && day(next.answers.from) };
    const future = own.filter(
      (charge) => isOpen(charge) && charge.scheduleId === schedule.id && charge.dueDate >= world.today(),
    );
    const edit =
      next.do === 'toggle'
        ? await world.editing(client, { active: !client.active })
        : next.do === 'edit'
          ? await world.editing(client, {
              scheduleId: schedule.id,
              ...fieldsOf(next.terms, await world.client(client, schedule.id)),
            })
          : EDITS[next.do](day, schedule, next, anyOf(future.slice(0, 3), next.amount));
    const preview = await previewEdit(app, edit, answers);
    return { schedule, answers, preview, result: await saveEdit(app, edit, answers, preview.fingerprint) };
  }

  async function passWrongDate(days, client) {
    const today = world.today();
    world.setClock(day(days));
    // An edit is refused while the date is in doubt. A date that is ahead is then confirmed, and put right.
    if (days < 0 || days > 180) {
      const refusal = await world.edit(client, { active: !client.active }).catch(keepRefusal);
      if (refusal.code !== 'dateInDoubt') throw new Error('An edit went through under a date in doubt');
    }
    if (days > 0) await world.openOn(world.today());
    await world.openOn(today);
  }

  async function perform(next, client, own) {
    if (next.do === 'wait') return world.openOn(day(next.days));
    if (next.do === 'wrongClock') return passWrongDate(next.days, client);
    if (next.do === 'addService') return void (await world.addService(client, fieldsOf(next.terms)));
    if (!ACTIONS[next.do]) return revise(next, client, own);
    const [isWanted, call] = ACTIONS[next.do];
    const target = anyOf(own.filter(isWanted), next.which);
    if (!target) throw new Refusal('gone');
    return { target, result: await call(world, target, next) };
  }

  /** Says whether the step had an Undo. */
  async function takeBack({ result }) {
    if (result?.after) await undo(app, result);
    else if (result?.payments)
      await takeBackPayments(
        app,
        result.payments.map(({ id }) => id),
      );
    else return false;
    return true;
  }

  world.playOn = async (more, after) => {
    for (const next of more) {
      const before = await world.charges();
      const client = await world.client(anyOf(world.clients, next.who ?? 0));
      const own = before.filter(({ clientId }) => clientId === client.id);
      const done = (await perform(next, client, own).catch(keepRefusal)) ?? {};
      const isNothing = done instanceof Refusal || (next.undone && (await takeBack(done)));
      await after?.({
        world,
        before,
        client,
        ...(isNothing ? { step: { do: 'nothing' } } : { step: next, ...done }),
      });
    }
  };
  await afterStep?.({ world, before: [], step: { do: 'begin' } });
  await world.playOn(planned, afterStep);
  return world;
}
