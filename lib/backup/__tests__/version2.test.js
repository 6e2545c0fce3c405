import { localeFor } from '@/lib/i18n/locale';
import { totalOf } from '@/lib/rules/money';
import { collect } from '@/lib/services/collecting';
import { refundCredit } from '@/lib/services/credit';
import { recordPayment } from '@/lib/services/payments';
import { makeReceipt } from '@/lib/services/receipts';
import { fileOf } from '@/testing/files';
import { rhythmOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { parseBackup, salvageBackup } from '../reader';
import { textOf } from '../source';
import { bookText } from '../writer';

const english = localeFor({ language: 'en', region: 'US', currency: 'USD' });
let text;

// Ana has a whole payment with a receipt, and a part payment. Luis has credit, some of it refunded.
beforeAll(async () => {
  const world = await makeWorld();
  const { app } = world;
  const entry = (amount) => ({ amount, day: world.today(), method: 'Cash', note: '' });
  const ana = await world.add();
  const [{ id: paymentId }] = (await collect(app, [(await world.charges())[0].id])).payments;
  await makeReceipt(app, { paymentId });
  await recordPayment(app, ana.id, entry(1500));
  const luis = await world.add({ name: 'Luis', ...rhythmOf('week', 6, [3]), startDate: '2027-01-13' });
  await world.addService(luis, { amount: 1, ...rhythmOf('month', 12, [1]), startDate: '2027-06-01' });
  await recordPayment(app, luis.id, entry(20000));
  await refundCredit(app, luis.id, entry(500));
  text = await world.exportText();
});

test('a client shows the terms of their first service, with the nearest of the four frequencies', () => {
  expect(JSON.parse(text).clients[1]).toMatchObject({
    amount: 4000,
    frequency: 'monthly',
    collectionDay: 13,
    startDate: '2027-01-13',
    active: true,
  });
});

const part = (file) => file.charges.find(({ kind }) => kind === 'part');

test.each([
  ['Payment 1 (Ana Ruiz, Jan 6, 2027) does not equal', (file) => (file.payments[0].amount += 1)],
  ['Charge 1 (Ana Ruiz, Jan 11, 2027): the payment is not in the file', (file) => file.payments.shift()],
  ['the payment is missing or not valid', (file) => (file.payments[0].paidAt = '2027-01-01T12:00:00.000Z')],
  ['the refund is not in the file', (file) => (file.refunds = [])],
  ['Refund 1 (Luis, Jan 6, 2027) does not equal', (file) => (file.refunds[0].amount = 1)],
  ['the rest of the charge is not in the file', (file) => (part(file).splitFromId = 'nothing')],
  ['part payments do not add up', (file) => (file.charges[1].price = null)],
  ['bills a period that another', (file) => file.charges.push({ ...file.charges[3], id: 'twin' })],
  [
    'Receipt 2 (Ana Ruiz) has the receipt number',
    (file) => file.receipts.push({ ...file.receipts[0], id: 'twin' }),
  ],
  ['Receipt 1 (Ana Ruiz): the payment is not in', (file) => (file.receipts[0].paymentId = 'nothing')],
  ['Service 1 (Ana Ruiz): the price or frequency', (file) => (file.schedules[0].opening.rhythm.every = 0)],
  ['Service 1 (Ana Ruiz): the price or frequency', (file) => (file.schedules[0].opening.rhythm.days = [])],
  [
    'Service 1 (Ana Ruiz): the tax rate is not in',
    (file) => (file.schedules[0].opening.taxRateId = 'nothing'),
  ],
  ['the service is not in the file', (file) => file.schedules.shift()],
  ['Service 1: the client is not in the file', (file) => file.clients.shift()],
])(
  'is refused with “%s”, and salvaged with all its money into a book that restores',
  async (message, spoil) => {
    const file = JSON.parse(text);
    spoil(file);
    const spoiled = () => textOf(fileOf(JSON.stringify(file)));
    expect(await parseBackup(spoiled()).catch(english.refusal)).toContain(message);

    const world = await makeWorld({ setUp: false });
    await world.app.files.write(
      { folder: 'documents', name: 'salvage' },
      bookText(await salvageBackup(spoiled())),
    );
    await world.restoreText(world.files.get('documents/salvage'));
    expect(totalOf((await world.payments()).map(({ amount }) => ({ total: amount })))).toBe(25500);
  },
);

test('a version 2 file with no payments is incomplete', async () => {
  const { payments: _payments, ...file } = JSON.parse(text);
  await expect(parseBackup(textOf(fileOf(JSON.stringify(file))))).rejects.toMatchObject({
    code: 'backupIncomplete',
  });
});
