import { makeWorld } from '@/testing/world';
import { addOneOff, adjustCharge, moveCharges } from '../adjusting';
import { undo } from '../chargeAction';
import { deleteClient } from '../clients';
import { collect, collectFromClient, saveNote, skip, undoCollection, undoSkip } from '../collecting';
import { makeReceipt } from '../documents';
import { correctDatePaid, payPart, previewPayment, recordPayment } from '../payments';
import { readDashboard } from '../reads/dashboard';
import { saveTaxRate } from '../taxRates';

const today = '2027-01-06';
const VAT = { name: 'VAT', percent: 21, inclusive: false };
let world, app, client, owed;

const figures = async () => (await readDashboard(app, 0)).figures;
const entry = (amount, day = today, note = '') => ({ amount, day, note });

// Four charges of 40.00 are owed: three overdue, one due today.
beforeEach(async () => {
  world = await makeWorld();
  app = world.app;
  client = await world.add({ collectionDay: 3, startDate: '2026-12-16' });
  owed = (await world.charges()).slice(0, 4);
});

async function taxedCharge() {
  const taxRateId = (await saveTaxRate(app, null, VAT)).id;
  const taxed = await world.add({ amount: 10000, taxRateId });
  return { taxed, taxRateId, charge: (await world.charges(taxed))[0] };
}

test('C1: collecting twice changes nothing, and Undo takes it back', async () => {
  const [first, second] = await Promise.all([collect(app, [owed[0].id]), collect(app, [owed[0].id])]);
  expect(second.after).toEqual([]);
  expect((await figures()).week).toEqual({ count: 1, total: 4000 });
  await undo(app, first);
  expect(await world.on('2026-12-16')).toEqual(owed[0]);
});

test('C2: all that a client owes is collected with one Undo', async () => {
  const before = await world.charges();
  const done = await collectFromClient(app, client.id, 'owed');
  expect(await world.dates('collected')).toEqual(['2026-12-16', '2026-12-23', '2026-12-30', today]);
  await undo(app, done);
  expect(await world.charges()).toEqual(before);
});

test('Undo keeps a note typed since, and refuses to lose a receipt', async () => {
  const done = await collect(app, [owed[0].id]);
  await saveNote(app, owed[0].id, 'Paid cash');
  await undo(app, done);
  expect(await world.on('2026-12-16')).toMatchObject({ status: 'overdue', note: 'Paid cash' });

  const part = await payPart(app, owed[1].id, entry(1000));
  await makeReceipt(app, part.after[1].id);
  await expect(undo(app, part)).rejects.toMatchObject({ code: 'changedSince' });
});

test('C3: a skipped charge counts in no total, is not made again, and can come back', async () => {
  await skip(app, [owed[0].id, owed[3].id]);
  await world.edit(client, { collectionDay: 4 });
  expect((await figures()).overdue).toEqual({ count: 2, total: 8000 });
  expect((await world.dates('pending'))[0]).toBe('2027-01-14');
  await undoSkip(app, owed[0].id);
  expect(await world.on('2026-12-16')).toEqual(owed[0]);
});

test('C5: receipt numbers are never reused, and survive undoing the collection', async () => {
  const other = await world.add();
  const ids = [owed[0].id, owed[1].id, (await world.charges(other))[0].id, owed[2].id];
  await collect(app, ids);
  for (const id of ids.slice(0, 3)) await makeReceipt(app, id);
  await deleteClient(app, other.id);
  expect((await makeReceipt(app, ids[3])).name).toBe('Receipt-4-Ana-Ruiz.pdf');
  await undoCollection(app, ids[0]);
  await collect(app, [ids[0]]);
  expect((await makeReceipt(app, ids[0])).name).toBe('Receipt-1-Ana-Ruiz.pdf');
});

test('C5: a failed attempt uses up no number, and two at once get one each', async () => {
  await collect(app, [owed[0].id, owed[1].id]);
  const failing = { ...app, printer: { print: () => Promise.reject(new Error('no space')) } };
  await expect(makeReceipt(failing, owed[0].id)).rejects.toThrow('no space');
  const made = await Promise.all([makeReceipt(app, owed[1].id), makeReceipt(app, owed[0].id)]);
  expect(made.map((document) => document.html.match(/Receipt no\. (\d+)/)[1])).toEqual(['1', '2']);
  await expect(makeReceipt(app, owed[2].id)).rejects.toMatchObject({ code: 'notCollected' });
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

test('C6: a selection moves together, and a charge with a receipt keeps its amount', async () => {
  await moveCharges(app, [owed[2].id, owed[3].id], '2027-01-08');
  expect((await world.dates('pending')).slice(0, 3)).toEqual(['2027-01-08', '2027-01-08', '2027-01-13']);

  await collect(app, [owed[0].id]);
  await makeReceipt(app, owed[0].id);
  await undoCollection(app, owed[0].id);
  await expect(adjustCharge(app, owed[0].id, { amount: 1, dueDate: today })).rejects.toMatchObject({
    code: 'hasReceipt',
  });
  await expect(payPart(app, owed[0].id, entry(1))).rejects.toMatchObject({ code: 'hasReceipt' });
  await expect(recordPayment(app, client.id, entry(1))).rejects.toMatchObject({
    code: 'paymentSplitsReceipt',
  });
});

test('C7: a one-off has the client’s tax, is fixed, and occupies nothing', async () => {
  const { taxed } = await taxedCharge();
  await addOneOff(app, taxed.id, entry(2000, '2027-01-08', 'Fence'));
  await world.edit(taxed, { collectionDay: 5, amount: 100 });
  expect((await world.charges(taxed)).slice(0, 2)).toMatchObject([
    { dueDate: '2027-01-08', total: 2420, note: 'Fence', fixed: true },
    { dueDate: '2027-01-08', total: 121 },
  ]);
});

test('C8: a part payment splits a charge, and undoing it joins them again', async () => {
  const { taxed, charge } = await taxedCharge();
  await payPart(app, charge.id, entry(5000));
  const [rest, part] = await world.charges(taxed);
  expect(part).toMatchObject({
    status: 'collected',
    subtotal: 4132,
    taxAmount: 868,
    dueDate: charge.dueDate,
  });
  expect(rest).toMatchObject({ status: 'pending', subtotal: 5868, taxAmount: 1232, dueDate: charge.dueDate });
  expect(await undoCollection(app, part.id)).toBe(charge.id);
  expect((await world.charges(taxed)).filter(({ dueDate }) => dueDate === charge.dueDate)).toEqual([
    { ...charge, fixed: true },
  ]);
});

test.each([
  ['the rest is collected', (rest) => collect(app, [rest.id])],
  ['the part has a note', (_, part) => saveNote(app, part.id, 'Cash')],
  ['the part has a receipt', (_, part) => makeReceipt(app, part.id)],
])('C8: the two stay apart when %s', async (_, interfere) => {
  const [rest, part] = (await payPart(app, owed[0].id, entry(1500))).after;
  await interfere(rest, part);
  await undoCollection(app, part.id);
  expect((await world.charges()).slice(0, 2)).toMatchObject([
    { total: 2500 },
    { total: 1500, status: 'overdue' },
  ]);
});

test('C9: a sum pays the oldest first, splits the last, and is undone as one', async () => {
  const before = await world.charges();
  const preview = await previewPayment(app, client.id, entry(10000));
  expect(preview.paid.map((charge) => charge.total)).toEqual([4000, 4000, 2000]);
  const done = await recordPayment(app, client.id, entry(10000, '2027-01-05', 'Transfer'));
  expect(await figures()).toMatchObject({
    week: { count: 3, total: 10000 },
    overdue: { count: 1, total: 2000 },
  });
  expect((await world.on('2026-12-16')).note).toBe('Transfer');
  await undo(app, done);
  expect(await world.charges()).toEqual(before);
});

test('C9: it schedules up to a year ahead, and names the most that can be placed', async () => {
  const most = 56 * 4000;
  await expect(recordPayment(app, client.id, entry(most + 1))).rejects.toMatchObject({
    code: 'paymentTooLarge',
    details: { amount: most },
  });
  await recordPayment(app, client.id, entry(most));
  await world.openOn('2027-12-01');
  expect(await world.dates('overdue')).toEqual([]);
  expect((await world.dates('pending'))[0]).toBe('2028-01-12');
});

test('C10: the date paid can be corrected, to no later than today', async () => {
  await collect(app, [owed[0].id]);
  await correctDatePaid(app, owed[0].id, '2027-01-03');
  expect(await figures()).toMatchObject({ week: { total: 0 }, month: { collected: 4000 } });
  await expect(correctDatePaid(app, owed[0].id, '2027-01-07')).rejects.toMatchObject({
    code: 'dateInFuture',
  });
});

test('a note holds 500 code points', async () => {
  await saveNote(app, owed[0].id, '🌱'.repeat(500));
  expect((await world.on('2026-12-16')).note).toBe('🌱'.repeat(500));
  await expect(saveNote(app, owed[0].id, 'a'.repeat(501))).rejects.toMatchObject({ code: 'tooLong' });
});
