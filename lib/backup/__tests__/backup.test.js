import { readFileSync } from 'node:fs';
import { localeFor } from '@/lib/i18n/locale';
import { collect } from '@/lib/services/collecting';
import { fileOf } from '@/testing/files';
import { makeWorld } from '@/testing/world';
import { parseBackup, salvageBackup } from '../reader';
import { textOf } from '../source';
import { bookText } from '../writer';

const text = readFileSync('testing/fixtures/backup-v1.json', 'utf8');
const english = localeFor({ language: 'en', region: 'US', currency: 'USD' });

const read = (content, chunkBytes) => parseBackup(textOf(fileOf(content, chunkBytes)));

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
  expect(await read(variant)).toEqual(await read(text));
});

test.each([1, 7, 64, 1000])('read %i bytes at a time, it gives the same book', async (chunkBytes) => {
  expect(await read(text, chunkBytes)).toEqual(await read(text));
});

test('cut off anywhere, it is refused as cut off', async () => {
  const bytes = Buffer.from(text.trim());
  const ends = Array.from({ length: 400 }, (_, index) => [bytes.length - 1 - index, 1 + 127 * index]).flat();
  for (const end of ends.filter((length) => length < bytes.length))
    expect((await read(bytes.subarray(0, end), 4096).catch((error) => error)).code).toBe('backupCutOff');
});

test.each([
  ['is empty', ''],
  ['cut off', text.slice(0, 3000)],
  ['not a backup from this app', '{"name":"other-app"}'],
  ['not a backup from this app', 'null'],
  ['another program has changed it', Buffer.from(text, 'latin1')],
  ['CSV spreadsheet', '\ufeffCliente;Servicio;Vencimiento;Estado;Fecha de pago;Subtotal\r\n'],
  ['newer version', edited((file) => (file.version = 99))],
  ['A part of this backup is missing', edited((file) => delete file.clients)],
])('is refused with “%s”', async (message, content) => {
  expect(await read(content).catch(english.refusal)).toMatch(message);
});

const FLAWS = [
  ['The file: the logo is', (file) => (file.logo = 'https://example.com/logo.png')],
  ['The file: the logo is', (file) => (file.logo = file.logo.slice(0, 402))],
  ['The file: the logo is', (file) => (file.logo = file.logo.slice(0, 401))],
  ['The file: the date it was made is', (file) => (file.exportedAt = '0000-01-01T00:00:00.000Z')],
  ['The file: the next receipt number is', (file) => (file.nextReceiptNumber = 999999999)],
  ['Your business: the currency is', (file) => (file.businessProfile.currency = 'ZZZ')],
  ['Service type 2 (Hedges): the date it was added is', (file) => (file.serviceTypes[1].createdAt = 5)],
  ['Client 1 (Ana Ruiz): the name is', (file) => (file.clients[0].name = 'Ana\0Ruiz')],
  ['Client 2 (Luis Ortega): the address is', (file) => (file.clients[1].address = 'Half \ud83d')],
  [
    'Client 1 (Marta Núñez): the tax rate is not in the file',
    (file) => (file.clients[0].taxRateId = 'nothing'),
  ],
  [
    'Client 1 (Marta Núñez): the service type is not in',
    (file) => (file.clients[0].serviceTypeId = 'nothing'),
  ],
  ['Client 8 (Marta Núñez) is there twice', (file) => file.clients.push(file.clients[0])],
  ['Client 2 (Luis Ortega): the email is', (file) => (file.clients[1].email = '😀\ude00')],
  ['Client 8: one of its details is', (file) => file.clients.push(null)],
  [
    'Charge 1 (Marta Núñez, Aug 5, 2026): the receipt number is',
    (file) => (file.charges[0].receiptNumber = 999999999),
  ],
  [
    'Charge 2 (Marta Núñez, Aug 12, 2026) has the receipt number',
    (file) => (file.charges[1].receiptNumber = 1),
  ],
  ['Aug 5, 2026): the date paid is', (file) => (file.charges[0].collectedAt = '0000-01-01T00:00:00.000Z')],
  ['Aug 5, 2026): the date paid is', (file) => (file.charges[0].collectedAt = '9999-12-31T23:00:00-05:00')],
  ['Aug 5, 2026): the date paid is', (file) => (file.charges[0].collectedAt = null)],
  ['Aug 5, 2026): the subtotal is', (file) => (file.charges[0].subtotal = 45.5)],
  ['Aug 5, 2026): the note is', (file) => (file.charges[0].note = '\0')],
  ['Charge 3 (Aug 19, 2026): the client is not in the file', (file) => (file.charges[2].clientId = 'nobody')],
  ['Aug 26, 2026): the subtotal and tax do not add up', (file) => (file.charges[3].total += 1)],
  ['Charge 5 (Marta Núñez): the due date is', (file) => (file.charges[4].dueDate = '2027-02-30')],
  [
    'Charge 110 (Marta Núñez, Sep 9, 2026) bills a period',
    (file) => file.charges.push({ ...file.charges[5], id: 'twin' }),
  ],
];

test.each(FLAWS)('is refused with “%s”, and salvaged into a book that restores', async (message, spoil) => {
  expect(await read(edited(spoil)).catch(english.refusal)).toContain(message);

  const salvage = await salvageBackup(textOf(fileOf(edited(spoil))));
  expect(salvage.flaws).toHaveLength(1);
  expect(salvage.book.charges.length).toBeGreaterThanOrEqual(108);
  const world = await makeWorld({ setUp: false });
  await world.app.files.write({ folder: 'documents', name: 'salvage' }, bookText(salvage));
  await world.restoreText(world.files.get('documents/salvage'));
  expect(JSON.parse(await world.exportText()).charges).toEqual(salvage.book.charges);
});

test('emoji, line breaks and quotes go through restore, a copy and export unchanged', async () => {
  const note = '👩‍🌾 Paid 😀😀\n"]}\u2028\\';
  const world = await makeWorld({ setUp: false });
  await world.restoreText(edited((file) => (file.charges[0].note = note)));
  await world.restoreText(await world.exportText());
  expect([(await world.charges())[0].note, (await world.copies())[0].state]).toEqual([note, 'whole']);
});

test('a salvaged client whose terms are damaged is billed no further, and keeps every payment', async () => {
  const { book } = await salvageBackup(textOf(fileOf(edited((file) => (file.clients[0].amount = -4500)))));
  expect([book.clients[0].name, book.schedules[0].pauses]).toMatchObject([
    'Marta Núñez',
    [{ through: null }],
  ]);
  const money = ({ id, total, collectedAt }) => [id, total, collectedAt];
  expect(book.charges.map(money)).toEqual(JSON.parse(text).charges.map(money));
});

test('a file over 500 MB is refused unread', async () => {
  const chunks = jest.fn();
  await expect(parseBackup(textOf({ size: 501 * 2 ** 20, chunks }))).rejects.toMatchObject({
    code: 'backupTooLarge',
  });
  expect(chunks).not.toHaveBeenCalled();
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
  expect((await collect(world.app, [(await world.on('2027-01-04')).id])).payments).toHaveLength(1);
});
