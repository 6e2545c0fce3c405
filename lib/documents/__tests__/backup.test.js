import { readFileSync } from 'node:fs';
import { localeFor } from '@/lib/i18n/locale';
import { collect } from '@/lib/services/collecting';
import { makeReceipt } from '@/lib/services/documents';
import { undoRestore } from '@/lib/services/restoring';
import { gardenRound } from '@/testing/books';
import { fileOf, makeWorld } from '@/testing/world';
import { readBackup } from '../backupReader';

const text = readFileSync('testing/fixtures/backup-v1.json', 'utf8');
const english = localeFor({ language: 'en', region: 'US', currency: 'USD' });

function edited(change) {
  const file = JSON.parse(text);
  change(file);
  return JSON.stringify(file);
}

const reversed = (_, value) =>
  value?.constructor === Object
    ? { ...Object.fromEntries(Object.entries(value).reverse()), unknown: 1 }
    : value;

test.each([
  ['a byte-order mark', `\ufeff${text}`],
  ['CRLF and tabs', JSON.stringify(JSON.parse(text), null, '\t').replaceAll('\n', '\r\n')],
  ['other key order and unknown fields', JSON.stringify(JSON.parse(text), reversed)],
  ['times with an offset', text.replaceAll('.000Z', '+00:00')],
])('%s makes no difference', async (_, variant) => {
  expect(await readBackup(fileOf(variant))).toEqual(await readBackup(fileOf(text)));
});

test.each([
  ['is empty', ''],
  ['cut off', text.slice(0, 3000)],
  ['not a backup from this app', '{"name":"other-app"}'],
  ['not a backup from this app', 'null'],
  ['not UTF-8', Buffer.from(text, 'latin1')],
  ['CSV spreadsheet', '\ufeffCliente;Servicio;Vencimiento;Estado;Fecha de pago;Subtotal\r\n'],
  ['newer version', edited((file) => (file.version = 2))],
  ['“clients” is missing', edited((file) => delete file.clients)],
  ['“logo” is missing or not valid', edited((file) => (file.logo = 'https://example.com/logo.png'))],
  [/clients #2 \(.+\) has a duplicate “id”/, edited((file) => (file.clients[1].id = file.clients[0].id))],
  [/the client of charges #3 \(.+\) is missing/, edited((file) => (file.charges[2].clientId = 'nobody'))],
  [/charges #4 \(.+\) do not add up/, edited((file) => (file.charges[3].total += 1))],
  [/“dueDate” of charges #5/, edited((file) => (file.charges[4].dueDate = '2027-02-30'))],
  [/“subtotal” of charges #1/, edited((file) => (file.charges[0].subtotal = 45.5))],
  [/“collectedAt” of charges #1/, edited((file) => (file.charges[0].collectedAt = null))],
  [/“taxRateId” of clients #1 .* not in the file/, edited((file) => (file.clients[0].taxRateId = 'nothing'))],
  [/\(twin\) bills a period/, edited((file) => file.charges.push({ ...file.charges[5], id: 'twin' }))],
])('is refused with “%s”', async (message, content) => {
  expect(await readBackup(fileOf(content)).catch(english.refusal)).toMatch(message);
});

test('a file over 100 MB is refused unread', async () => {
  const bytes = jest.fn();
  await expect(readBackup({ size: 101 * 1024 * 1024, bytes })).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
  expect(bytes).not.toHaveBeenCalled();
});

test('a file with only the basic fields is billed on from its latest charge', async () => {
  const at = '2026-12-20T12:00:00Z';
  const client = {
    name: 'Ana',
    address: '',
    phone: '',
    email: '',
    serviceTypeId: null,
    taxRateId: null,
    amount: 4000,
    active: true,
    createdAt: at,
    updatedAt: at,
  };
  const charge = (id, dueDate, status, total = 4000) => ({
    id,
    clientId: '1',
    dueDate,
    subtotal: total,
    taxAmount: 0,
    total,
    taxName: '',
    status,
    collectedAt: null,
    note: '',
    receiptNumber: null,
  });
  const world = await makeWorld({ setUp: false });
  await world.restoreText(
    edited((file) => {
      file.exportedAt = at;
      file.clients = [
        { ...client, id: '1', frequency: 'biweekly', collectionDay: 1, startDate: '2026-01-01' },
        { ...client, id: '2', frequency: 'monthly', collectionDay: 1, startDate: '2026-11-15' },
      ];
      file.charges = [
        charge('a', '2026-12-14', 'pending'),
        charge('b', '2026-12-15', 'pending'),
        charge('c', '2027-01-11', 'cancelled'),
        charge('d', '2027-01-25', 'pending', 900),
      ];
    }),
  );
  await world.edit({ id: '1' }, { amount: 5000 });
  const summary = async (id) =>
    (await world.charges({ id })).map(({ dueDate, status, total }) => `${dueDate} ${status} ${total}`);
  expect(await summary('1')).toEqual([
    '2026-12-14 overdue 4000',
    '2026-12-15 overdue 4000',
    '2026-12-28 overdue 4000',
    '2027-01-11 cancelled 4000',
    '2027-01-25 pending 900',
    '2027-02-08 pending 5000',
    '2027-02-22 pending 5000',
  ]);
  expect((await summary('2'))[0]).toBe('2026-12-01 overdue 4000');
});

test('a backup grants no premium, and more than two clients work like a lapse', async () => {
  const world = await makeWorld({ premium: false });
  await world.restoreText(text);
  expect(JSON.parse(text).entitlement.isPremium).toBe(true);
  expect(await world.app.billing.current()).toBeNull();
  await expect(world.add()).rejects.toMatchObject({ code: 'clientLimit' });
  expect((await collect(world.app, [(await world.on('2027-01-04')).id])).after).toHaveLength(1);
});

test('undoing a restore swaps the books, and the receipt counter never goes down', async () => {
  const world = await gardenRound();
  const early = await world.exportText();
  const earlyCharges = await world.charges();
  await makeReceipt(world.app, earlyCharges[0].id);
  const late = await world.charges();

  await world.restoreText(early);
  expect(await world.charges()).toEqual(earlyCharges);
  expect((await makeReceipt(world.app, earlyCharges[1].id)).name).toMatch(/^Receipt-2-/);
  const sinceRestore = await world.charges();
  await undoRestore(world.app);
  expect(await world.charges()).toEqual(late);
  expect(JSON.parse(await world.exportText()).nextReceiptNumber).toBe(3);
  await undoRestore(world.app);
  expect(await world.charges()).toEqual(sinceRestore);
});

test('an export replaces older files only once it is whole', async () => {
  const world = await gardenRound();
  await world.exportText();
  world.setClock('2027-01-07');
  const write = jest.spyOn(world.app.files, 'write').mockRejectedValueOnce(new Error('disk full'));
  await expect(world.exportText()).rejects.toThrow('disk full');
  expect([...world.files.keys()]).toEqual([
    'exports/payments-2027-01-06.json',
    'exports/charges-2027-01-06.csv',
  ]);
  write.mockRestore();
  await world.exportText();
  expect([...world.files.keys()]).toEqual([
    'exports/payments-2027-01-07.json',
    'exports/charges-2027-01-07.csv',
  ]);
});
