import { totalOf } from '@/lib/rules/money';
import { reportOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { addOneOff, adjustCharge, moveCharges, saveNote } from '../adjusting';
import { reopen, skip } from '../callingOff';
import { collect } from '../collecting';
import { deleteRefund, payFromCredit, refundCredit } from '../credit';
import { bringBackPayment, deletePayment } from '../deletingPayments';
import { endEdit } from '../edits';
import { editPayment, previewPayment, recordPayment } from '../payments';
import { readChargeList } from '../reads/chargeList';
import { readCharge, readPayment } from '../reads/charges';
import { readClient } from '../reads/clients';
import { readDashboard } from '../reads/dashboard';
import { readFigures } from '../reads/figures';
import { saveEdit } from '../revising';
import { listTaxRates, saveTaxRate } from '../taxRates';
import { undo } from '../undo';

const VAT = { name: 'VAT', percent: 21, inclusive: false };

/** 30.00 each Wednesday from today, Wednesday 6 January, unless the fields say otherwise. */
async function stage(fields = {}, options) {
  const world = await makeWorld(options);
  const { app } = world;
  const [rate] = await listTaxRates(app);
  const client = await world.add({ amount: 3000, collectionDay: 3, taxRateId: rate?.id ?? null, ...fields });
  const input = (amount, more) => ({ amount, day: world.today(), method: '', note: '', ...more });
  return {
    world,
    app,
    client,
    input,
    pay: async (amount, more) => (await recordPayment(app, client.id, input(amount, more))).payments[0],
    ahead: async () => (await readClient(app, client.id, 0)).ahead,
    week: async (day = '2027-01-06') =>
      (await readChargeList(app, { kind: 'week', day, filter: {} }, 0)).total,
    rows: async (kind) => (await world.charges()).filter((charge) => charge.kind === kind),
  };
}

test('P3, P4, P5: 400.00 pays nine charges, leaves credit, and stays 400.00 through a skip and the months after', async () => {
  const { world, app, client, input, pay, ahead, week } = await stage();
  expect((await previewPayment(app, client.id, input(40000))).ahead.paidTo).toBe('2027-03-31');
  await pay(40000);
  expect(await world.charges()).toHaveLength(10);
  expect(await ahead()).toEqual({ credit: 13000, total: 37000, paidTo: '2027-03-31', visitsLeft: 12 });

  await skip(app, [(await world.on('2027-02-10')).id]);
  expect([await week(), (await ahead()).paidTo]).toEqual([40000, '2027-04-07']);

  await world.openOn('2027-06-01');
  expect([await week(), (await ahead()).total]).toEqual([40000, 0]);
  expect((await world.charges()).find(({ status }) => status === 'overdue')).toMatchObject({
    dueDate: '2027-04-14',
    total: 2000,
  });
});

test.each([
  [false, { credit: 0, total: 900 }, []],
  [true, { credit: 0, total: 0 }, [{ total: 900, taxAmount: 0, taxName: '' }]],
])('P3: 25.00 on a 16.00 charge, as a tip: %s', async (asTip, expected, tips) => {
  const { world, pay, ahead, week, rows } = await stage(
    { amount: 1600 },
    { tax: { ...VAT, inclusive: true } },
  );
  await pay(2500, { asTip, chargeId: (await world.on('2027-01-06')).id });
  expect([await week(), await ahead(), await rows('tip')]).toMatchObject([2500, expected, tips]);
});

test('P3: a client who has left owes 38.00 and pays 40.00', async () => {
  const { world, client, pay, ahead, rows } = await stage(
    { amount: 3800 },
    { tax: { ...VAT, inclusive: true } },
  );
  await world.edit(client, { active: false });
  await pay(4000);
  expect(await ahead()).toEqual({ credit: 200, total: 200, paidTo: null, visitsLeft: 0 });
  expect(await rows('credit')).toMatchObject([{ taxName: 'VAT', taxAmount: 35 }]);
});

test('P4: credit keeps its date and its tax when it pays charges at another rate, and they get their own back', async () => {
  const { world, app, client, pay, rows } = await stage(
    { amount: 10000, frequency: 'monthly', collectionDay: 6 },
    { tax: VAT },
  );
  const payment = await pay(50000);
  const january = async () =>
    (await world.charges()).filter(({ paymentId }) => paymentId).reduce((sum, row) => sum + row.taxAmount, 0);
  const tax = await january();
  expect([tax, await rows('credit')]).toMatchObject([8678, [{ total: 13700, taxAmount: 2378 }]]);

  const reduced = await saveTaxRate(app, null, { ...VAT, percent: 10 });
  await world.edit(client, { taxRateId: reduced.id });
  await world.openOn('2027-03-10');
  expect(await january()).toBe(tax);
  expect(await world.on('2027-04-06')).toMatchObject({
    total: 11000,
    taxPercent: 21,
    collectedAt: payment.paidAt,
  });
  expect(await world.on('2027-05-06')).toMatchObject({
    status: 'pending',
    total: 8300,
    taxPercent: 10,
    taxAmount: 755,
  });

  await deletePayment(app, payment.id);
  expect((await world.charges()).map(({ total, taxAmount }) => [total, taxAmount])).toEqual([
    ...Array(3).fill([12100, 2100]),
    ...Array(2).fill([11000, 1000]),
  ]);
});

test('P4: credit pays a new one-off, and can be put toward an open charge', async () => {
  const { world, app, client, pay, ahead } = await stage();
  await pay(3000);
  await adjustCharge(app, (await world.on('2027-01-06')).id, { amount: 1000, dueDate: '2027-01-06' });
  await addOneOff(app, client.id, { amount: 500, day: '2027-01-08', note: '' });
  expect([(await world.on('2027-01-08')).status, (await ahead()).credit]).toEqual(['collected', 1500]);
  await payFromCredit(app, (await world.on('2027-01-20')).id);
  expect([(await world.on('2027-01-13')).total, (await world.on('2027-01-20')).total]).toEqual([3000, 1500]);
});

test('P4: when charges are made, credit pays the next visit and not one that is two months off', async () => {
  const { world, app, pay } = await stage();
  await pay(3000);
  await adjustCharge(app, (await world.on('2027-01-06')).id, { amount: 1000, dueDate: '2027-01-06' });
  await world.openOn('2027-01-09');
  expect([(await world.on('2027-01-13')).total, (await world.on('2027-03-10')).total]).toEqual([1000, 3000]);
});

test('P5: of 360.00 for 12 lessons one is called off, and that is undone a day later', async () => {
  const { world, app, pay, ahead, week } = await stage();
  await pay(36000);
  const { id } = await world.on('2027-01-20');
  expect((await skip(app, [id])).passedOn).toBe(3000);
  expect([await week(), (await ahead()).paidTo]).toEqual([36000, '2027-03-31']);
  await world.openOn('2027-01-07');
  await reopen(app, id);
  expect([await week(), (await ahead()).paidTo, (await world.on('2027-01-20')).status]).toEqual([
    36000,
    '2027-03-24',
    'collected',
  ]);
});

test('P5: a skipped visit’s money goes to the next open charge, and comes back from there', async () => {
  const { world, app, pay } = await stage();
  await pay(9000);
  const { id } = await world.on('2027-01-13');
  await undo(app, await skip(app, [id]));
  await skip(app, [id]);
  expect(await world.dates('collected')).toEqual(['2027-01-06', '2027-01-20', '2027-01-27']);
  await reopen(app, id);
  expect(await world.dates('collected')).toEqual(['2027-01-06', '2027-01-13', '2027-01-20']);
});

test('P5: a visit paid ahead can be moved, follows a new day, and keeps its price', async () => {
  const { world, app, client, pay } = await stage();
  await pay(10000);
  await adjustCharge(app, (await world.on('2027-01-13')).id, { amount: 3000, dueDate: '2027-01-16' });
  await world.edit(client, { collectionDay: 4, amount: 5000 });
  expect(
    (await world.charges()).slice(0, 6).map(({ dueDate, total }) => `${dueDate.slice(5)} ${total}`),
  ).toEqual(['01-06 3000', '01-16 3000', '01-21 3000', '01-28 2000', '01-28 1000', '02-04 5000']);
});

test('P6: a lower amount comes off the tip, then the credit, then the latest visit', async () => {
  const { world, app, pay, rows } = await stage({ startDate: '2026-12-30' });
  const { id } = await pay(7000, { asTip: true });
  await adjustCharge(app, (await world.on('2026-12-30')).id, { amount: 2500, dueDate: '2026-12-30' });
  const split = async (amount) => {
    await editPayment(app, id, { amount });
    return [
      totalOf(await rows('tip')),
      totalOf(await rows('credit')),
      (await readPayment(app, id)).lines.at(1).total,
    ];
  };
  expect([await split(6400), await split(5800), await split(4500)]).toEqual([
    [400, 500, 3000],
    [0, 300, 3000],
    [0, 0, 2000],
  ]);
  await editPayment(app, id, { amount: 8500, day: '2027-01-03', method: 'Cash', note: 'Ref 12' });
  expect(await world.dates('collected')).toEqual(['2026-12-30', '2027-01-06', '2027-01-13']);
  expect(await readFigures(app)).toMatchObject({
    week: { total: 0 },
    month: { collected: 8500 },
  });
  await expect(editPayment(app, id, { day: '2027-01-07' })).rejects.toMatchObject({ code: 'dateInFuture' });
});

test('P6: 400.00 paid ahead is taken back in one action, and leaves no charge and no note behind', async () => {
  const { world, app, pay } = await stage();
  const before = await world.charges();
  await deletePayment(app, (await pay(40000, { note: 'Term fees' })).id);
  expect([await world.charges(), await world.payments()]).toEqual([before, []]);
});

test('P6: deleting one part payment joins its share to the rest, and leaves the other payment and the adjustment', async () => {
  const { world, app, pay } = await stage();
  const { id: chargeId } = await world.on('2027-01-06');
  const first = await pay(1000, { chargeId });
  await adjustCharge(app, chargeId, { amount: 5000, dueDate: '2027-01-08' });
  await saveNote(app, chargeId, 'Hedge too');
  await pay(4000, { chargeId });
  await deletePayment(app, first.id);
  expect((await world.charges()).slice(0, 2)).toMatchObject([
    { id: chargeId, status: 'pending', total: 1000, dueDate: '2027-01-08', note: 'Hedge too' },
    { status: 'collected', total: 4000, splitFromId: chargeId },
  ]);
});

test('P6: a collection of 7 December that is undone by mistake has a way back, also days later', async () => {
  const { world, app, week } = await stage({ startDate: '2026-12-02' });
  const { id } = await world.on('2026-12-02');
  const [payment] = (await collect(app, [id], { day: '2026-12-07', method: 'Cash' })).payments;
  const before = [await world.on('2026-12-02'), await world.payments()];
  await deletePayment(app, payment.id);
  await world.openOn('2027-01-09');
  const [deleted] = (await readCharge(app, id)).deleted;
  await bringBackPayment(app, deleted.id);
  expect([await world.on('2026-12-02'), await world.payments()]).toEqual(before);
  expect([await week('2026-12-07'), await week()]).toEqual([3000, 0]);
  await expect(bringBackPayment(app, deleted.id)).rejects.toMatchObject({ code: 'gone' });
});

test('P6: one charge of a larger payment is taken back alone, and joins it again', async () => {
  const { world, app, pay } = await stage();
  const { id } = await pay(9000);
  const deleted = await deletePayment(app, id, { chargeId: (await world.on('2027-01-13')).id });
  expect([await world.payments(), await world.dates('collected')]).toMatchObject([
    [{ amount: 6000 }],
    ['2027-01-06', '2027-01-20'],
  ]);
  await bringBackPayment(app, deleted.id);
  expect(await world.payments()).toMatchObject([{ id, amount: 9000 }]);
});

test('P7: a part-paid charge knows its whole price, and Adjust sets that', async () => {
  const { world, app, pay, ahead } = await stage({ amount: 4000 });
  const { id, dueDate } = await world.on('2027-01-06');
  await pay(2000, { chargeId: id });
  expect((await readDashboard(app, 1)).upcoming[0].rows).toMatchObject([{ total: 2000, whole: 4000 }]);
  await moveCharges(app, [id], '2027-01-07');
  await adjustCharge(app, id, { amount: 5000, dueDate });
  expect(
    (await world.charges()).filter((charge) => charge.dueDate === dueDate).map(({ total }) => total),
  ).toEqual([3000, 2000]);
  await adjustCharge(app, id, { amount: 1500, dueDate });
  expect([(await world.on(dueDate)).total, (await ahead()).credit]).toEqual([1500, 500]);
});

test('P7: with 60.00 of March’s 100.00 paid, off and on and a new day never bill more than 100.00', async () => {
  const { world, client, pay } = await stage(
    { amount: 10000, frequency: 'monthly', collectionDay: 20 },
    { today: '2027-03-01' },
  );
  await pay(6000);
  for (const fields of [{ active: false }, { active: true }, { collectionDay: 25 }, { collectionDay: 2 }]) {
    await world.edit(client, fields);
    const march = (await world.charges()).filter(
      ({ dueDate, status }) => dueDate < '2027-04' && status !== 'cancelled',
    );
    expect(totalOf(march)).toBe(fields.active === false ? 6000 : 10000);
  }
});

test('P9: a refund comes off reports on its own day, and leaves the cards and the payment’s day alone', async () => {
  const { world, app, client, input, pay, ahead, week } = await stage({ amount: 10000 }, { tax: VAT });
  const payment = await pay(36300);
  await world.openOn('2027-01-07');
  await saveEdit(app, endEdit({ clientIds: [client.id] }, '2027-01-07'));
  await world.openOn('2027-02-02');
  await expect(refundCredit(app, client.id, input(24201))).rejects.toMatchObject({ code: 'moreThanCredit' });
  await refundCredit(app, client.id, input(12100));

  const { premium } = await reportOf(world);
  expect(premium).toMatchObject({
    refunded: 12100,
    rates: [{ taxName: 'VAT', taxAmount: -2100 }],
    expected: 0,
  });
  expect(premium.bars.slice(-2).map(({ total }) => total)).toEqual([36300, -12100]);
  expect([await week(), await week('2027-02-02'), (await ahead()).credit]).toEqual([36300, 0, 12100]);
  for (const change of [
    () => deletePayment(app, payment.id),
    () => editPayment(app, payment.id, { amount: 100 }),
  ])
    await expect(change()).rejects.toMatchObject({ code: 'partlyRefunded', details: { amount: 12100 } });

  await world.exportText();
  expect(world.files.get('exports/payments-2027-02-02.csv').toString().split('\r\n')).toEqual([
    '\ufeffClient,Date paid,Type,Method,Subtotal,Tax name,Tax,Total,Of which tip,Currency,Receipt number,Note',
    'Ana Ruiz,2027-01-06,Payment,,300.00,VAT,63.00,363.00,0.00,USD,,',
    'Ana Ruiz,2027-02-02,Refund,,-100.00,VAT,-21.00,-121.00,0.00,USD,,',
    '',
  ]);
  await deleteRefund(app, (await readClient(app, client.id, 0, 'payments')).money.refunds[0].id);
  expect((await ahead()).credit).toBe(24200);
});

test('the Dashboard flags a client whose visits paid ahead are about to run out, and not one who paid a day early', async () => {
  const { world, app, pay } = await stage();
  await pay(12000);
  const early = await world.add({ name: 'Early', collectionDay: 4 });
  await collect(app, [(await world.charges(early))[0].id]);
  const flaggedOn = async (day) => {
    await world.openOn(day);
    return (await readDashboard(app, 0)).runningOut.map(
      ({ name, visitsLeft, paidTo }) => `${name} ${visitsLeft} ${paidTo}`,
    );
  };
  expect([
    await flaggedOn('2027-01-06'),
    await flaggedOn('2027-01-19'),
    await flaggedOn('2027-01-20'),
    await flaggedOn('2027-01-27'),
    await flaggedOn('2027-01-28'),
  ]).toEqual([[], [], ['Ana Ruiz 1 2027-01-27'], ['Ana Ruiz 0 2027-01-27'], []]);
});

test('K2: credit that paid the charges of a wrong year comes back', async () => {
  const { world, pay, ahead } = await stage();
  await pay(40000);
  const before = await ahead();
  await world.openOn('2037-01-06');
  await world.openOn('2027-01-06');
  expect([await ahead(), (await world.charges()).length]).toEqual([before, 10]);
});
