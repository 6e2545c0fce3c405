import { strToU8, zipSync } from 'fflate';
import { MOST_ROWS } from '@/lib/rules/importing/table';
import { addType } from '@/testing/books';
import { importFile, previewOf, roundOf, sample, withSheet } from '@/testing/importing';
import { makeWorld } from '@/testing/world';
import { collect } from '../collecting';
import { listCopies } from '../copies';
import { exportAll } from '../exporting';
import { importClients, undoImport } from '../importing';
import { readClients } from '../reads/clientList';

const UK = { region: 'GB', currency: 'GBP' };
const contactsOf = ({ clients }) => clients.map(({ contact }) => contact);
const problemsOf = ({ needHelp }) =>
  needHelp.map(({ text, problems }) => [text.number, ...Object.values(problems).map(({ code }) => code)]);
const tables = (world) => {
  const { clients, schedules, charges, payments, service_types, tax_rates } = world.connection.dump();
  return { clients, schedules, charges, payments, service_types, tax_rates };
};

test('words that are not understood are answered once, for every row that has them', async () => {
  const world = await makeWorld({ region: 'ES' });
  const file = 'Nombre;Precio;Frecuencia;Inicio\nAna;10;quincenal;15/01/2027\nLuis;10;QUINCENAL;08/01/2027';
  expect(problemsOf(await previewOf(world, file))).toEqual([
    [2, 'unknownRhythm'],
    [3, 'unknownRhythm'],
  ]);
  const daysFor = async (meaning) =>
    (await previewOf(world, file, { meanings: { 'frequency quincenal': meaning } })).clients.map(
      ({ services: [{ rhythm }] }) => [rhythm.unit, rhythm.days],
    );
  expect(await daysFor('Cada 2 semanas')).toEqual([
    ['week', [5]],
    ['week', [5]],
  ]);
  expect(await daysFor('Dos veces al mes')).toEqual([
    ['month', [1, 15]],
    ['month', [8, 23]],
  ]);
});

test('a missing price and frequency come from the service type, or else are set once for all rows', async () => {
  const world = await makeWorld();
  await addType(world, 'Piano', 3000, 'monthly');
  const file = 'Name,Service,Price\nAna,piano,\nBo,Lawn,\nCy,Lawn,25';
  expect(problemsOf(await previewOf(world, file))).toEqual([[3, 'noPrice']]);
  const { clients, uses } = await previewOf(world, file, { amount: '18' });
  expect(uses).toMatchObject({ amount: 1, rhythm: 2 });
  expect(
    clients.map(({ services: [{ typeName, amount, rhythm }] }) => [typeName, amount, rhythm.unit]),
  ).toEqual([
    ['Piano', 3000, 'month'],
    ['Lawn', 1800, 'week'],
    ['Lawn', 2500, 'week'],
  ]);
});

test('a row is fixed in place or left out, and each fault names its field', async () => {
  const world = await makeWorld(UK);
  const file = 'Name,Price,Email,Next due\nAna,ten,,\nBo,10,bo@,\nCy,10,n/a,31/02/2027\n,10,a@b.co,\nDi,0,,';
  const preview = await previewOf(world, file);
  expect(problemsOf(preview)).toEqual([
    [2, 'amountNotANumber'],
    [3, 'badEmail'],
    [4, 'unknownDate'],
    [5, 'nameMissing'],
    [6, 'amountNotPositive'],
  ]);
  const fixed = await previewOf(world, file, {
    fixes: { 2: { text: { ...preview.needHelp[0].text, price: '10' } }, 3: { isLeftOut: true } },
  });
  expect([fixed.clients.length, fixed.leftOut.length, fixed.needHelp.length]).toEqual([1, 1, 3]);
});

test('namesakes at two addresses are two clients, one phone at two addresses is one, and a repeated row asks', async () => {
  const world = await makeWorld(UK);
  const file = [
    'Name,Address,Phone,Price',
    'J Smith,1 Elm Row,,10',
    'j smith,2 Oak Road,,10',
    'Kay,3 Ash Way,07700 900111,10',
    'Kay,4 Ash Way,07700900111,10',
    'J Smith,1 Elm Row,,10',
  ].join('\n');
  const preview = await previewOf(world, file);
  expect(contactsOf(preview)).toMatchObject([
    { address: '1 Elm Row' },
    { address: '2 Oak Road' },
    { address: '3 Ash Way', notes: '4 Ash Way' },
  ]);
  expect(problemsOf(preview)).toEqual([[6, 'repeatedRow']]);
  const kept = await previewOf(world, file, { fixes: { 6: { text: preview.needHelp[0].text } } });
  expect(kept.clients.map(({ services }) => services.length)).toEqual([2, 1, 2]);
});

test('a contacts list keeps every phone and email, and a number that lost its zero gets it back', async () => {
  const file = [
    'First Name,Last Name,Organization Name,Phone 1 - Value,Phone 2 - Value,E-mail 1 - Value,Address 1 - Formatted,Address 1 - City',
    'Ana,Ruiz,Ruiz Ltd,7400123456 ::: 0113 496 0000,0113 496 0001,a@example.com ::: b@example.com,"4 Mill Lane\nOtley",Otley',
    ',,Café Aurora,"=""07400123457""",,,,',
  ].join('\n');
  expect(contactsOf(await previewOf(await makeWorld(UK), file, { amount: '10' }))).toMatchObject([
    {
      name: 'Ana Ruiz',
      phone: '07400123456 / 0113 496 0000',
      email: 'a@example.com',
      address: '4 Mill Lane, Otley',
      notes: 'Ruiz Ltd\n0113 496 0001\nb@example.com',
    },
    { name: 'Café Aurora', phone: '07400123457' },
  ]);
});

test('cells pasted with no header lose no row, and any column can be corrected', async () => {
  const world = await makeWorld(UK);
  const cells =
    'Sam Price\t4 Mill Lane\t£16\t4 weekly\t07700 900101\nDoris Day\t9 Oak Road\t22\tmonthly\t07700 900102';
  const { table, clients } = await previewOf(world, cells);
  expect([table.fields, clients.length]).toEqual([['name', 'address', 'price', 'frequency', 'phone'], 2]);
  const corrected = await previewOf(world, cells, { fields: ['notes', 'name', 'price', null, null] });
  expect(contactsOf(corrected)[0]).toMatchObject({ name: '4 Mill Lane', notes: 'Sam Price', phone: '' });
  for (const names of ['Bo\tLeeds\tPiano\nSam Price\tOak Road\tLessons', 'Name\nAna\nBo', 'Sam Price\nBo'])
    expect((await previewOf(world, names, { amount: '1' })).clients).toHaveLength(2);
});

test('a row that a stray comma has pushed along asks, a second price is shown as not used, and a column with no header is notes', async () => {
  const world = await makeWorld();
  expect(problemsOf(await previewOf(world, 'Name,Price\nAna,12,50\nBo,12'))).toEqual([[2, 'extraCells']]);
  const preview = await previewOf(world, 'Name,Amount paid,Window price,Gutter price,\nAna,5,12,40,dog');
  expect(preview.table.fields).toEqual(['name', null, 'price', null, 'notes']);
});

test('a totals row goes with or without its label, and a client called Total stays', async () => {
  const world = await makeWorld();
  const namesIn = async (rows) => {
    const { clients, needHelp } = await previewOf(world, `Name,Address,Price\nAna,,10\n${rows}`);
    return [...contactsOf({ clients }).map(({ name }) => name), ...needHelp];
  };
  expect(await namesIn(',,$10.00')).toEqual(['Ana']);
  expect(await namesIn(',Grand total:,USD 10')).toEqual(['Ana']);
  expect(await namesIn('Monthly total,1 client,10')).toEqual(['Ana']);
  expect(await namesIn('Suma,,10\nBo,,10')).toEqual(['Ana', 'Suma', 'Bo']);
  expect(await namesIn('Total,1 High St,10\nTotal Gardens,,10')).toEqual(['Ana', 'Total', 'Total Gardens']);
});

test('a start date long past makes no debts and keeps its cycle, a next due date that has passed is owed, and either can be switched', async () => {
  const datesOf = async (column, billsPast) => {
    const world = await makeWorld(UK);
    await importFile(
      world,
      `Name,Price,Frequency,${column}\nAna,10,4 weekly,${column === 'Since' ? '01/12/2026' : '29/12/2026'}`,
      { billsPast },
    );
    return (await world.charges()).slice(0, 2).map(({ dueDate }) => dueDate);
  };
  expect(await datesOf('Since')).toEqual(['2027-01-26', '2027-02-23']);
  expect(await datesOf('Since', true)).toEqual(['2026-12-01', '2026-12-29']);
  expect(await datesOf('Next due')).toEqual(['2026-12-29', '2027-01-26']);
  expect(await datesOf('Next due', false)).toEqual(['2027-01-26', '2027-02-23']);
});

test('a debt is an opening charge with its tax inside, and credit is a payment on the day picked that pays the first visits', async () => {
  const world = await makeWorld({ ...UK, tax: { name: 'VAT', percent: 20, inclusive: false } });
  await importFile(
    world,
    'Name,Price,Next due,Balance,Status\nAna,10,11/01/2027,24,\nBo,10,11/01/2027,-30,\nCy,10,,6,Inactive',
    { balanceDay: '2026-12-31' },
  );
  const { rows } = await readClients(world.app, {}, 10);
  expect(rows.map(({ standing, owed }) => [standing, owed])).toEqual([
    ['overdue', 2400],
    ['paidAhead', 0],
    ['overdue', 600],
  ]);
  expect((await world.charges(rows[0]))[0]).toMatchObject({
    dueDate: '2026-12-31',
    total: 2400,
    taxAmount: 400,
    note: 'Opening balance',
  });
  expect(
    (await world.charges(rows[1])).filter(({ collectedAt }) => collectedAt).map(({ total }) => total),
  ).toEqual([1200, 1200, 600]);
  expect(await world.charges(rows[2])).toHaveLength(1);
  expect(JSON.parse(await world.exportText()).payments).toMatchObject([{ amount: 3000 }]);
});

test('Undo takes back the clients, their types and their rates; a day and a payment later, the copy does', async () => {
  const world = await makeWorld(UK);
  await world.add();
  const before = tables(world);
  const file = 'Name,Service,Price,Tax,Balance\nBo,Lawn,10,VAT 5%,-20\nCy,Lawn,10,,20';
  await undoImport(world.app, (await importFile(world, file)).done);
  expect(tables(world)).toEqual(before);

  const { done } = await importFile(world, file);
  await world.openOn('2027-01-07');
  await collect(world.app, [(await world.on('2027-01-05')).id]);
  await expect(undoImport(world.app, done)).rejects.toMatchObject({ code: 'changedSince' });
  await world.restoreCopy((await listCopies(world.app)).find(({ reason }) => reason === 'import'));
  expect(tables(world).clients).toEqual(before.clients);
});

test('a failure part of the way stores nothing, and saving one preview twice adds nobody', async () => {
  const world = await makeWorld(UK);
  const { clients } = await previewOf(world, roundOf(250));
  const before = tables(world);
  let batches = 0;
  world.connection.onStatement = (source) => {
    if (source.includes('INSERT INTO charges') && (batches += 1) === 3) throw new Error('disk full');
  };
  await expect(importClients(world.app, clients, '2027-01-05')).rejects.toThrow('disk full');
  expect(tables(world)).toEqual(before);
  for (const added of [250, 0])
    expect((await importClients(world.app, clients, '2027-01-05')).clientIds).toHaveLength(added);
});

test('a free user sees every row, and can save only up to two clients', async () => {
  const world = await makeWorld({ ...UK, premium: false });
  expect((await previewOf(world, roundOf(3))).clients).toHaveLength(3);
  await expect(importFile(world, roundOf(3))).rejects.toMatchObject({ code: 'clientLimit' });
  expect((await importFile(world, roundOf(2))).done.clientIds).toHaveLength(2);
});

const withRows = (rows) => withSheet((xml) => xml.replace('</sheetData>', `${rows}</sheetData>`));

test.each(
  [
    ['sheetEmpty', 'Name,Price\n\n'],
    ['sheetEmpty', ''],
    ['tooManyRows', roundOf(MOST_ROWS + 1)],
    ['tooManyRows', withRows('<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>')],
    ['sheetTooLarge', Buffer.alloc(11 * 2 ** 20, 'a')],
    ['sheetTooLarge', withRows(' '.repeat(40 * 2 ** 20))],
    ['sheetUnreadable', sample('round-uk.xlsx').subarray(0, 3000)],
    ['sheetUnreadable', zipSync({ 'word/document.xml': strToU8('<a/>') })],
    ['sheetUnreadable', Buffer.from([0xd0, 0xcf, 0x11, 0xe0, 0, 0, 0, 0])],
    ['sheetUnreadable', '{"format":"other"}'],
    ['sheetOpenQuote', 'Name,Price\n"Ana,10\nBo,10'],
  ].map(([code, content]) => ({ code, content })),
)('a file is refused with $code', async ({ code, content }) => {
  await expect(previewOf(await makeWorld(), content)).rejects.toMatchObject({ code });
});

test('empty formatted rows far down are no reason to refuse, and the app’s lists of money are not clients', async () => {
  const world = await makeWorld(UK);
  expect(
    (await importFile(world, withRows('<row r="30000"><c r="A30000" s="0"/></row>'))).done.clientIds,
  ).toHaveLength(3);
  const { spreadsheet, payments } = await exportAll(world.app);
  for (const file of [spreadsheet, payments])
    await expect(previewOf(world, await world.textOf(file))).rejects.toMatchObject({ code: 'sheetOfMoney' });
});
