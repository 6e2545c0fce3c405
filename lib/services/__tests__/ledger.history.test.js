import * as fc from 'fast-check';
import { dayOf } from '@/lib/rules/days';
import { shift } from '@/testing/calendar';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { makeWorld } from '@/testing/world';
import { refresh } from '../transaction';

const sum = (records, field = 'total') => records.reduce((total, record) => total + record[field], 0);
const isOpen = ({ status }) => status === 'pending' || status === 'overdue';
const dayPaid = (instant) => dayOf(new Date(instant));

function totalsBy(charges, keyOf, field) {
  const totals = {};
  for (const charge of charges) totals[keyOf(charge)] = (totals[keyOf(charge)] ?? 0) + charge[field];
  return Object.fromEntries(Object.entries(totals).filter(([, total]) => total !== 0));
}

/** What each charge is, with its parts put together: its price, and what each payment gave it. */
function wholes(charges) {
  const own = charges.filter(({ kind }) => kind === 'scheduled' || kind === 'oneOff');
  return own
    .map((charge) => {
      const rows = [charge, ...charges.filter(({ splitFromId }) => splitFromId === charge.id)];
      const { id, dueDate, note, cancelReason, fixed } = charge;
      const { total, taxAmount, taxName } = charge.price ?? charge;
      expect(sum(rows)).toBe(total);
      const paid = totalsBy(
        rows.filter(({ paymentId }) => paymentId),
        ({ paymentId }) => paymentId,
        'total',
      );
      return { id, dueDate, note, cancelReason, fixed, total, taxAmount, taxName, paid };
    })
    .sort((a, b) => a.id.localeCompare(b.id));
}

/** The money that the user says came in, written down from what they did and never from the book's sums. */
function keepLedger() {
  const payments = new Map();
  const deleted = new Map();
  function note({ world, step, target, result, before }) {
    const day = shift(world.today(), -Math.abs(step.days ?? 0));
    const entry = payments.get(target?.paymentId);
    const record = (amount, on) => result.payments.forEach(({ id }) => payments.set(id, { amount, day: on }));
    const own = before.filter(({ clientId }) => clientId === target?.clientId);
    const isDone = ({ dueDate, visitDate }) => dueDate <= world.today() || visitDate <= world.today();

    if (step.do === 'collect') record(target.total, world.today());
    if (step.do === 'collectAll') record(sum(own.filter(isOpen).filter(isDone)), day);
    if (step.do === 'part') record(1 + (step.amount % (target.total + 100)), day);
    if (step.do === 'pay') record(step.amount * (1 + (step.which % 4)), day);
    if (step.do === 'redate') payments.set(target.paymentId, { ...entry, day });
    if (step.do === 'reamount') payments.set(target.paymentId, { ...entry, amount: step.amount });
    if (step.do === 'delete' || step.do === 'uncollect') {
      const wholeOf = (row) => row.splitFromId ?? row.id;
      const share = sum(
        own.filter((row) => row.paymentId === target.paymentId && wholeOf(row) === wholeOf(target)),
      );
      const amount = step.do === 'delete' ? entry.amount : share;
      deleted.set(result.id, { paymentId: target.paymentId, amount, day: entry.day });
      payments.set(target.paymentId, { ...entry, amount: entry.amount - amount });
      if (amount === entry.amount) payments.delete(target.paymentId);
    }
    if (step.do === 'bringBack') {
      const [id, { paymentId, ...back }] = [...deleted][step.which % deleted.size];
      const rest = payments.get(paymentId);
      payments.set(paymentId, rest ? { ...rest, amount: rest.amount + back.amount } : back);
      deleted.delete(id);
    }
  }
  return { payments, note };
}

const EDITS_A_PAYMENT = [
  'collect',
  'collectAll',
  'part',
  'pay',
  'redate',
  'reamount',
  'delete',
  'uncollect',
  'bringBack',
];

test('random histories agree with a ledger that is kept apart', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const ledger = keepLedger();
      await play(history, async (done) => {
        const { world, step, target, before } = done;
        ledger.note(done);
        const [charges, payments, today] = [await world.charges(), await world.payments(), world.today()];
        const paid = charges.filter(({ paymentId }) => paymentId);

        // Each payment is what the user said, and equals its rows.
        expect(
          new Map(payments.map(({ id, amount, paidAt }) => [id, { amount, day: dayPaid(paidAt) }])),
        ).toEqual(ledger.payments);
        expect(totalsBy(paid, ({ paymentId, collectedAt }) => paymentId + collectedAt, 'total')).toEqual(
          totalsBy(payments, ({ id, paidAt }) => id + paidAt, 'amount'),
        );

        // A day's income and tax, at each rate, change only when the user edits a payment of that day.
        const known = new Set(before.map(({ paymentId }) => paymentId));
        const isEdited = ({ paymentId }) =>
          EDITS_A_PAYMENT.includes(step.do) &&
          (!known.has(paymentId) || paymentId === target.paymentId || step.do === 'bringBack');
        const closed = (rows, field) =>
          totalsBy(
            rows.filter((row) => row.paymentId && !isEdited(row)),
            (row) => `${dayPaid(row.collectedAt)} ${row.taxName}`,
            field,
          );
        for (const field of ['total', 'taxAmount'])
          expect(closed(charges, field)).toEqual(closed(before, field));

        const [was, now] = [wholes(before), wholes(charges)];
        if (step.do === 'nothing') expect(now).toEqual(was);
        // Deleting a payment gives back its charges as they would be without it.
        if (step.do === 'delete') {
          const without = ({ [target.paymentId]: _gone, ...others }) => others;
          expect(now).toEqual(was.map((whole) => ({ ...whole, paid: without(whole.paid) })));
        }
        // A write-off that a payment comes back to cover is collected again.
        const pricing = ({ paid: _paid, cancelReason: _reason, ...whole }) => whole;
        if (EDITS_A_PAYMENT.includes(step.do)) expect(now.map(pricing)).toEqual(was.map(pricing));

        const { refunds, receipts } = world.connection.dump();
        expect(
          totalsBy(
            charges.filter(({ refundId }) => refundId),
            ({ refundId }) => refundId,
            'total',
          ),
        ).toEqual(totalsBy(refunds, ({ id }) => id, 'amount'));
        const numberOf = (paymentId) =>
          receipts.find((receipt) => receipt.paymentId === paymentId && !receipt.voidedAt)?.number ?? null;
        expect(paid.filter(({ paymentId, receiptNumber }) => receiptNumber !== numberOf(paymentId))).toEqual(
          [],
        );
        expect(receipts.map(({ number }) => number)).toEqual(receipts.map((_, index) => index + 1));
        expect(
          charges.filter(({ status, dueDate }) => status === (dueDate < today ? 'pending' : 'overdue')),
        ).toEqual([]);
        expect(
          was.filter(({ id, note }) => note !== '' && !now.find((whole) => whole.id === id)?.note),
        ).toEqual([]);

        const statements = [];
        world.connection.onStatement = (source) => statements.push(source.trim().split(' ')[0]);
        await refresh(world.app);
        world.connection.onStatement = null;
        expect(statements).toEqual(['SELECT']);
      });
    }),
    runs(60),
  );
});

test('export, restore on an empty app, and export give the same data, and the same charges 90 days later', async () => {
  await fc.assert(
    fc.asyncProperty(histories, async (history) => {
      const original = await play(history);
      const text = await original.exportText();
      const copy = await makeWorld({ today: original.today(), setUp: false });
      await copy.restoreText(text);
      const withoutPlan = (json) => ({ ...JSON.parse(json), entitlement: null });
      expect(withoutPlan(await copy.exportText())).toEqual(withoutPlan(text));

      const later = async (world) => {
        await world.openOn(shift(world.today(), 90));
        return (await world.charges()).map(({ id: _id, splitFromId: _whole, ...charge }) => charge);
      };
      expect(await later(copy)).toEqual(await later(original));
    }),
    runs(25),
  );
});
