import { PNG } from '@/testing/files';
import { makeWorld } from '@/testing/world';
import { saveNote } from '../adjusting';
import { deleteClient } from '../clients';
import { collect } from '../collecting';
import { bringBackPayment, deletePayment, takeBackPayments } from '../deletingPayments';
import { makeHistoryCsv, makeHistoryPdf } from '../documents';
import { editPayment, recordPayment } from '../payments';
import { changeCurrency, saveBusinessDetails, saveLogo, updateProfile } from '../profile';
import {
  listReceipts,
  makeReceipt,
  needsBusinessDetails,
  reissueReceipt,
  saveReceiptMessage,
  shareReceipt,
} from '../receipts';
import { listTaxRates, saveTaxRate } from '../taxRates';

let world, app, client;

const textOf = ({ html }) => html.replace(/<style>[^]*<\/style>|<[^>]+>/g, ' ').replace(/\s+/g, ' ');
const make = ({ id }) => makeReceipt(app, { paymentId: id });
const share = async (payment) => shareReceipt(app, await make(payment));
const pay = async (amount, more) =>
  (await recordPayment(app, client.id, { amount, day: world.today(), method: 'Cash', note: '', ...more }))
    .payments[0];
const states = async () =>
  (await listReceipts(app, 99))
    .reverse()
    .map(({ number, voidedAt }) => `${number}${voidedAt ? ' void' : ''}`);

// 121.00 each Wednesday, with two of them owed.
beforeEach(async () => {
  world = await makeWorld({ name: 'Hoja Verde', tax: { name: 'VAT', percent: 21, inclusive: false } });
  app = world.app;
  const [{ id: taxRateId }] = await listTaxRates(app);
  client = await world.add({
    amount: 10000,
    taxRateId,
    collectionDay: 3,
    startDate: '2026-12-30',
    label: 'Lawn',
  });
});

test('R1: one receipt has a line for each charge, what stays open, and tax by rate', async () => {
  const reduced = await saveTaxRate(app, null, { name: 'VAT', percent: 10, inclusive: false });
  await world.addService(client, {
    amount: 5000,
    taxRateId: reduced.id,
    label: 'Hedge',
    collectionDay: 2,
    startDate: '2027-01-05',
  });
  expect(textOf(await make(await pay(20000)))).toContain(
    'Date paid Jan 6, 2027 Method Cash Date Service Amount Dec 30, 2026 Lawn $121.00 Jan 5, 2027 Hedge $55.00 ' +
      'Jan 6, 2027 Lawn $24.00 of $121.00 paid. $97.00 stays open. $24.00 ' +
      'Subtotal $169.83 VAT 21% on $119.83 $25.17 VAT 10% on $50.00 $5.00 Total $200.00',
  );
  expect((await world.charges()).filter(({ receiptNumber }) => receiptNumber === 1)).toHaveLength(3);
});

test('R1: credit and a tip have a line each', async () => {
  expect(textOf(await make(await pay(25000, { asTip: true })))).toMatch(
    /Tip \$8.00 Subtotal \$208.00 .* Total \$250.00/,
  );
  expect(textOf(await make(await pay(100000)))).toMatch(/Credit \$32.00 .* Total \$1,000.00/);
});

test('R2: it follows the records until it is shared, and then only the language', async () => {
  const payment = await pay(12100);
  await make(payment);
  await world.edit(client, { name: 'Ana Ruiz Gil' });
  await updateProfile(app, { name: 'Green Leaf' });
  await saveLogo(app, PNG);
  await world.openOn('2027-02-08');
  await editPayment(app, payment.id, { day: '2027-02-08' });
  expect(textOf(await make(payment))).toMatch(
    /Green Leaf Receipt no. 1 Issued Feb 8, 2027 Client Ana Ruiz Gil Date paid Feb 8, 2027/,
  );

  await share(payment);
  const shared = await make(payment);
  await world.edit(client, { name: 'Someone else' });
  await updateProfile(app, { name: 'Renamed', footer: 'New footer' });
  await saveLogo(app, null);
  await changeCurrency(app, 'EUR');
  await world.openOn('2027-03-01');
  await world.restoreText(await world.exportText());
  expect((await make(payment)).html).toBe(shared.html);
  await updateProfile(app, { language: 'es' });
  expect(textOf(await make(payment))).toMatch(/Green Leaf Recibo n.º 1 .* Ana Ruiz Gil .*\$121.00/);
});

test('R2: a failed print uses up no number, two at once get one each, and a failed share freezes nothing', async () => {
  const [first, second] = [await pay(12100), await pay(12100)];
  const failing = (step) => ({
    ...app,
    printer: { ...app.printer, [step]: () => Promise.reject(new Error('no space')) },
  });
  await expect(makeReceipt(failing('print'), { paymentId: first.id })).rejects.toThrow('no space');
  const made = await Promise.all([make(second), make(first)]);
  expect(made.map(({ name }) => name)).toEqual(['Receipt-1-Ana-Ruiz.pdf', 'Receipt-2-Ana-Ruiz.pdf']);
  await expect(shareReceipt(failing('share'), made[0])).rejects.toThrow('no space');
  expect((await make(second)).receipt.sharedAt).toBeNull();
});

test.each([{ day: '2027-01-05' }, { amount: 100 }, { method: 'Card' }])(
  'R3: %j asks first, and voids a shared receipt',
  async (change) => {
    const payment = await pay(12100);
    await share(payment);
    await editPayment(app, payment.id, { note: 'Only a note' });
    await expect(editPayment(app, payment.id, change)).rejects.toMatchObject({ code: 'receiptShared' });
    expect(await states()).toEqual(['1']);
    await editPayment(app, payment.id, change, { mayVoid: true });
    expect(textOf(await make(payment))).toContain('Receipt no. 2 Issued Jan 6, 2027 Replaces no. 1');
    expect(await states()).toEqual(['1 void', '2']);
    expect(textOf(await makeReceipt(app, { receiptId: (await listReceipts(app, 2))[1].id }))).toMatch(
      /no. 1 .* Void .* Cash .*\$121.00/,
    );
  },
);

test('R3: Reissue takes a corrected name and keeps the message, and placing credit voids nothing', async () => {
  const payment = await pay(200000);
  await saveReceiptMessage(app, (await make(payment)).receipt.id, 'Thank you <3');
  await share(payment);
  const shared = await make(payment);
  await world.openOn('2027-02-01');
  await world.edit(client, { name: 'Ana Ruíz' });
  expect([(await make(payment)).html, (await world.on('2027-03-31')).receiptNumber]).toEqual([
    shared.html,
    1,
  ]);
  await reissueReceipt(app, shared.receipt.id);
  expect(textOf(await make(payment))).toMatch(/no. 2 .* Replaces no. 1 Client Ana Ruíz .* Thank you &#60;3/);
});

test('R3: a receipt locks nothing, so a previewed payment can be undone and part-paid', async () => {
  const { id } = await world.on('2026-12-30');
  const [payment] = (await collect(app, [id])).payments;
  await make(payment);
  await takeBackPayments(app, [payment.id]);
  await expect(make(payment)).rejects.toMatchObject({ code: 'gone' });
  expect((await world.on('2026-12-30')).receiptNumber).toBeNull();
  expect(textOf(await make(await pay(5000, { chargeId: id })))).toMatch(
    /no. 2 .* Replaces no. 1 .*\$50.00 of \$121.00 paid/,
  );
});

test('R3: a payment that is brought back has its receipt again, and a deleted client’s stay listed', async () => {
  const payment = await pay(12100);
  await share(payment);
  await bringBackPayment(app, (await deletePayment(app, payment.id, { mayVoid: true })).id);
  expect([await states(), (await world.on('2026-12-30')).receiptNumber]).toEqual([['1'], 1]);
  await deleteClient(app, client.id);
  client = await world.add();
  await make(await pay(100));
  await world.restoreText(await world.exportText());
  expect(await states()).toEqual(['1 void', '2']);
});

test('R4: it shows the details that are given, asks for them once, and is no invoice', async () => {
  expect(await needsBusinessDetails(app)).toBe(true);
  await saveBusinessDetails(app, {
    name: 'Hoja Verde',
    taxNumber: 'B123',
    address: '4 Mill Lane',
    phone: '',
    footer: 'Pay within 7 days',
  });
  await world.edit(client, { taxNumber: 'X987', address: '12 Elm Row' });
  const text = textOf(await make(await pay(100)));
  expect(text).toMatch(
    /Hoja Verde 4 Mill Lane Tax no. B123 .* Ana Ruiz 12 Elm Row Tax no. X987 .* Pay within 7 days/,
  );
  expect([await needsBusinessDetails(app), /invoice/i.test(text)]).toEqual([false, false]);
});

test('R5: no note reaches a receipt, nor a history unless it is asked for', async () => {
  const note = 'always late, gate code 4411';
  await world.edit(client, { notes: note });
  await saveNote(app, (await world.on('2026-12-30')).id, `${note} A`);
  const receipt = await make(await pay(12100, { note: `${note} B` }));
  const histories = async (options) => [
    (await makeHistoryPdf(app, client.id, options)).html,
    world.textOf(await makeHistoryCsv(app, client.id, options)),
  ];
  expect([receipt.html, ...(await histories())].join()).not.toContain('4411');
  for (const text of await histories({ withNotes: true })) expect(text).toMatch(/4411 A.*4411 B/s);
});
