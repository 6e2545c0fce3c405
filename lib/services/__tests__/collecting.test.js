import { reportOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { addOneOff, adjustCharge, moveCharges, saveNote } from '../adjusting';
import { reopen, skip, writeOff } from '../callingOff';
import { collect, collectFromClient } from '../collecting';
import { takeBackPayments } from '../deletingPayments';
import { makeHistoryCsv } from '../documents';
import { recordPayment, setUsualMethod } from '../payments';
import { readChargeList } from '../reads/chargeList';
import { readFigures } from '../reads/figures';
import { saveTaxRate } from '../taxRates';
import { undo } from '../undo';

const today = '2027-01-06';
const VAT = { name: 'VAT', percent: 21, inclusive: false };
let world, app, client, owed;

const figures = async () => await readFigures(app);
const takeBack = ({ payments }) =>
  takeBackPayments(
    app,
    payments.map(({ id }) => id),
  );
const payPart = ({ id, clientId }, amount) =>
  recordPayment(app, clientId, { amount, day: today, method: '', note: '', chargeId: id });

// Four charges of 40.00 are owed: three overdue, one due today.
beforeEach(async () => {
  world = await makeWorld();
  app = world.app;
  client = await world.add({ collectionDay: 3, startDate: '2026-12-16' });
  owed = (await world.charges()).slice(0, 4);
});

async function taxedCharge() {
  const taxRateId = (await saveTaxRate(app, null, VAT)).id;
  const taxed = await world.add({ name: 'Taxed', amount: 10000, taxRateId });
  return { taxed, taxRateId, charge: (await world.charges(taxed))[0] };
}

test('C1: collecting twice changes nothing, and Undo takes it back with no trace', async () => {
  const [first, second] = await Promise.all([collect(app, [owed[0].id]), collect(app, [owed[0].id])]);
  expect(second.payments).toEqual([]);
  expect((await figures()).week).toEqual({ count: 1, total: 4000 });
  await saveNote(app, owed[0].id, 'Paid cash');
  await takeBack(first);
  expect(await world.on('2026-12-16')).toEqual({ ...owed[0], note: 'Paid cash' });
  expect(world.connection.dump()).toMatchObject({ payments: [], deleted_payments: [] });
});

test('C2, P1: all that a client owes is one payment, one row in This week, and one Undo', async () => {
  const before = await world.charges();
  const done = await collectFromClient(app, client.id, 'owed');
  expect(await world.dates('collected')).toEqual(['2026-12-16', '2026-12-23', '2026-12-30', today]);
  const { groups } = await readChargeList(app, { kind: 'week', day: today, filter: {} }, 30);
  expect(groups.flatMap(({ rows }) => rows)).toMatchObject([
    { total: 16000, count: 4, clientName: 'Ana Ruiz' },
  ]);
  await takeBack(done);
  expect(await world.charges()).toEqual(before);
});

test('P1, P2: a selection is one payment a client, by their usual method unless the list sets one', async () => {
  const { taxed, charge } = await taxedCharge();
  await setUsualMethod(app, taxed.id, ' Bizum ');
  await collect(app, [owed[0].id, owed[1].id, charge.id]);
  await collect(app, [owed[2].id, (await world.charges(taxed))[1].id], {
    day: '2027-01-04',
    method: 'Transfer',
  });
  const fourth = new Date(2027, 0, 4, 12).toISOString();
  expect(
    (await world.payments()).map(({ amount, method, paidAt }) => [amount, method, paidAt === fourth]),
  ).toEqual([
    [8000, '', false],
    [12100, 'Bizum', false],
    [4000, 'Transfer', true],
    [12100, 'Transfer', true],
  ]);
  await expect(collect(app, [owed[3].id], { day: '2027-01-07' })).rejects.toMatchObject({
    code: 'dateInFuture',
  });
});

test('Undo keeps a note typed since, and refuses to lose a payment', async () => {
  const moved = await moveCharges(app, [owed[0].id], '2027-01-20');
  await saveNote(app, owed[0].id, 'Gate code');
  await undo(app, moved);
  expect(await world.on('2026-12-16')).toEqual({ ...owed[0], note: 'Gate code' });

  const adjusted = await adjustCharge(app, owed[1].id, { amount: 5000, dueDate: owed[1].dueDate });
  await payPart(owed[1], 1000);
  await expect(undo(app, adjusted)).rejects.toMatchObject({ code: 'changedSince' });
});

test('C3: a skipped charge counts in no total, is not made again, and can come back', async () => {
  await skip(app, [owed[0].id, owed[3].id]);
  await world.edit(client, { collectionDay: 4 });
  expect((await figures()).overdue).toEqual({ count: 2, total: 8000 });
  expect((await world.dates('pending'))[0]).toBe('2027-01-14');
  await reopen(app, owed[0].id);
  expect(await world.on('2026-12-16')).toEqual(owed[0]);
});

test('P8: a write-off keeps what was paid, is named apart from a skip, and can be reopened', async () => {
  await payPart(owed[0], 1500);
  await writeOff(app, [owed[0].id]);
  await skip(app, [owed[1].id]);
  expect(await figures()).toMatchObject({ overdue: { total: 4000 }, week: { total: 1500 } });
  expect((await reportOf(world)).premium.writtenOff).toBe(2500);
  const csv = world.textOf(await makeHistoryCsv(app, client.id));
  expect(csv).toMatch(/2026-12-16,Written off,,25.00[^]*2026-12-23,Skipped/);
  await world.openOn('2027-01-07');
  await reopen(app, owed[0].id);
  expect(await world.on('2026-12-16')).toMatchObject({ status: 'overdue', total: 2500, writtenOffOn: null });
});

test('C6: an adjusted charge is taxed at the rate it was made with, and terms leave it alone', async () => {
  const { taxed, taxRateId, charge } = await taxedCharge();
  await saveTaxRate(app, taxRateId, { ...VAT, percent: 10 });
  await adjustCharge(app, charge.id, { amount: 5000, dueDate: '2027-01-14' });
  await world.edit(taxed, { amount: 1, collectionDay: 2 });
  expect((await world.charges(taxed))[0]).toMatchObject({
    id: charge.id,
    dueDate: '2027-01-14',
    subtotal: 5000,
    taxAmount: 1050,
  });
});

test('C6: a selection moves together', async () => {
  await moveCharges(app, [owed[2].id, owed[3].id], '2027-01-08');
  expect((await world.dates('pending')).slice(0, 3)).toEqual(['2027-01-08', '2027-01-08', '2027-01-13']);
});

test('C7: a one-off has the client’s tax, is fixed, and holds no visit', async () => {
  const { taxed } = await taxedCharge();
  await addOneOff(app, taxed.id, { amount: 2000, day: '2027-01-08', note: 'Fence' });
  await world.edit(taxed, { collectionDay: 5, amount: 100 });
  expect((await world.charges(taxed)).slice(0, 2)).toMatchObject([
    { dueDate: '2027-01-08', total: 2420, note: 'Fence', fixed: true },
    { dueDate: '2027-01-08', total: 121 },
  ]);
});

test('C8: a part payment splits a charge, and undoing it joins them again', async () => {
  const { taxed, charge } = await taxedCharge();
  const done = await payPart(charge, 5000);
  const [rest, part] = await world.charges(taxed);
  expect(part).toMatchObject({
    status: 'collected',
    subtotal: 4132,
    taxAmount: 868,
    dueDate: charge.dueDate,
  });
  expect(rest).toMatchObject({ status: 'pending', subtotal: 5868, taxAmount: 1232, dueDate: charge.dueDate });
  await takeBack(done);
  expect((await world.charges(taxed)).filter(({ dueDate }) => dueDate === charge.dueDate)).toEqual([charge]);
});

test('a note holds 500 code points', async () => {
  await saveNote(app, owed[0].id, '🌱'.repeat(500));
  expect((await world.on('2026-12-16')).note).toBe('🌱'.repeat(500));
  await expect(saveNote(app, owed[0].id, 'a'.repeat(501))).rejects.toMatchObject({ code: 'tooLong' });
});
