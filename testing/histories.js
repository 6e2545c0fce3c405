import * as fc from 'fast-check';
import { isOpen } from '@/lib/rules/charges';
import { addDays } from '@/lib/rules/days';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import { addOneOff, adjustCharge, moveCharges } from '@/lib/services/adjusting';
import { undo } from '@/lib/services/chargeAction';
import { collect, saveNote, skip, undoCollection, undoSkip } from '@/lib/services/collecting';
import { makeReceipt } from '@/lib/services/documents';
import { correctDatePaid, payPart, recordPayment } from '@/lib/services/payments';
import { saveTaxRate } from '@/lib/services/taxRates';
import { addType } from './books';
import { makeWorld } from './world';

const int = (min, max) => fc.noBias(fc.integer({ min, max }));
const TERMS = {
  amount: int(1, 20000),
  tax: int(0, 2),
  frequency: fc.constantFrom('daily', 'weekly', 'biweekly', 'monthly'),
  day: int(0, 216),
  workDays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
  start: int(-70, 30),
};
const CHOICES = fc.record({ keepAtRisk: fc.boolean(), addPastCharges: fc.boolean() });
const ON_A_CHARGE = [
  'collect',
  'uncollect',
  'skip',
  'unskip',
  'note',
  'receipt',
  'adjust',
  'move',
  'part',
  'redate',
  'oneOff',
  'pay',
];
const oneTerm = fc.oneof(...Object.entries(TERMS).map(([name, value]) => fc.record({ [name]: value })));

export const steps = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({
      do: fc.constant('edit'),
      who: int(0, 5),
      terms: fc.oneof(oneTerm, fc.record(TERMS, { requiredKeys: [] })),
      choices: CHOICES,
    }),
  },
  { weight: 1, arbitrary: fc.record({ do: fc.constant('toggle'), who: int(0, 5), choices: CHOICES }) },
  { weight: 2, arbitrary: fc.record({ do: fc.constant('wait'), days: fc.oneof(int(1, 9), int(10, 100)) }) },
  {
    weight: 1,
    arbitrary: fc.record({
      do: fc.constant('wrongClock'),
      days: fc.oneof(int(-300, -3), int(1, 400)),
      who: int(0, 5),
    }),
  },
  {
    weight: 7,
    arbitrary: fc.record({
      do: fc.constantFrom(...ON_A_CHARGE),
      who: int(0, 5),
      which: int(0, 999),
      amount: int(1, 60000),
      days: int(-20, 20),
      undone: int(0, 4).map((roll) => roll === 0),
    }),
  },
);

export const histories = fc.record({
  firstDay: int(0, 730).map((offset) => addDays('2027-01-01', offset)),
  clients: fc.array(fc.record(TERMS), { minLength: 1, maxLength: 3 }),
  steps: fc.array(steps, { minLength: 5, maxLength: 30, size: 'max' }),
});

const WANTS = { uncollect: 'collected', receipt: 'collected', redate: 'collected', unskip: 'cancelled' };

function actOnCharge(world, client, charge, { do: action, amount, days }) {
  const { app } = world;
  const day = addDays(world.today(), days);
  const paidDay = addDays(world.today(), -Math.abs(days));
  const part = 1 + (amount % Math.max(1, charge.total));
  const { id } = charge;
  // Each gives its service call, and the money that the user says came in with it.
  return {
    collect: () => [collect(app, [id]), charge.total],
    uncollect: () => [undoCollection(app, id), -charge.total],
    skip: () => [skip(app, [id])],
    unskip: () => [undoSkip(app, id)],
    note: () => [saveNote(app, id, `Note ${amount}`)],
    receipt: () => [makeReceipt(app, id)],
    adjust: () => [adjustCharge(app, id, { amount, dueDate: charge.dueDate })],
    move: () => [moveCharges(app, [id], day)],
    part: () => [payPart(app, id, { amount: part, day: paidDay }), part],
    redate: () => [correctDatePaid(app, id, paidDay)],
    oneOff: () => [addOneOff(app, client.id, { amount, day, note: '' })],
    pay: () => [recordPayment(app, client.id, { amount, day: paidDay, note: '' }), amount],
  }[action]();
}

/** Plays a history. `afterStep` gets each step, the charges before it, and the money recorded so far. */
export async function play({ firstDay, clients: firstTerms, steps: planned }, afterStep) {
  const world = await makeWorld({ today: firstDay });
  const rates = [null];
  for (const [percent, inclusive] of [
    [21, false],
    [9.975, true],
  ])
    rates.push((await saveTaxRate(world.app, null, { name: `Tax ${percent}`, percent, inclusive })).id);
  world.serviceTypeId = (await addType(world, 'Hedges', 4000, 'weekly')).id;

  function fieldsOf({ tax, day, start, ...terms }, current) {
    const frequency = terms.frequency ?? current.frequency;
    return {
      ...terms,
      collectionDay: 1 + ((day ?? current.collectionDay - 1) % (frequency === 'monthly' ? 31 : 7)),
      ...(tax !== undefined && { taxRateId: rates[tax] }),
      ...(start !== undefined && { startDate: addDays(world.today(), start) }),
    };
  }
  world.clients = [];
  for (const [index, terms] of firstTerms.entries()) {
    world.clients.push(
      await world.add({
        name: `Client ${index}`,
        serviceTypeId: index === 0 ? world.serviceTypeId : null,
        ...fieldsOf(terms),
      }),
    );
  }

  let recorded = 0;
  world.playOn = async (more, after) => {
    for (const next of more) {
      const before = await world.charges();
      const today = world.today();
      const client = await world.client(world.clients[(next.who ?? 0) % world.clients.length]);
      let target = null;
      if (next.do === 'edit') await world.edit(client, fieldsOf(next.terms, client), next.choices);
      else if (next.do === 'toggle') await world.edit(client, { active: !client.active }, next.choices);
      else if (next.do === 'wait') await world.openOn(addDays(today, next.days));
      else if (next.do === 'wrongClock') {
        world.setClock(addDays(today, next.days));
        // An edit is refused while the date is in doubt. A date that is ahead is then confirmed, and put right.
        if (next.days < 0 || next.days > 180) {
          const refusal = await world.edit(client, { active: !client.active }).catch(keepRefusal);
          if (refusal.code !== 'dateInDoubt') throw new Error('An edit went through under a date in doubt');
        }
        if (next.days > 0) await world.openOn(world.today());
        await world.openOn(today);
      } else {
        const candidates = before.filter(
          (charge) =>
            charge.clientId === client.id &&
            (WANTS[next.do] ? charge.status === WANTS[next.do] : isOpen(charge)),
        );
        target = candidates[next.which % candidates.length];
        if (!target) continue;
        const [call, money = 0] = actOnCharge(world, client, target, next);
        const result = await call.catch(keepRefusal);
        const takenBack = next.undone && result?.after;
        if (takenBack) await undo(world.app, result);
        if (takenBack || result instanceof Refusal) {
          await after?.({ world, step: { do: 'nothing' }, before, recorded });
          continue;
        }
        recorded += money;
      }
      await after?.({ world, step: next, client, target, before, recorded });
    }
  };
  await world.playOn(planned, afterStep);
  return world;
}
