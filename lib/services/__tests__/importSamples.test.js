import { parse, unparse } from 'papaparse';
import { addMonths } from '@/lib/rules/days';
import { visitsOf } from '@/lib/rules/scheduling/visits';
import { importFile, sample } from '@/testing/importing';
import { makeWorld } from '@/testing/world';

/** Each client with the first two visits of each service, read from the book. */
async function bookOf(world) {
  const book = JSON.parse(await world.exportText());
  return book.clients.map(({ id, name, address, phone, notes, method }) => ({
    ...{ name, address, phone, notes, method },
    services: book.schedules
      .filter(({ clientId }) => clientId === id)
      .map((schedule) => [
        book.serviceTypes.find((type) => type.id === schedule.serviceTypeId)?.name,
        schedule.opening.amount,
        ...visitsOf(schedule, { from: '2020-01-01', to: addMonths(world.today(), 12) })
          .slice(0, 2)
          .map(({ day }) => day.slice(5)),
      ]),
    owes: book.charges
      .filter((charge) => charge.clientId === id && charge.status === 'overdue')
      .map(({ total }) => total),
  }));
}

const SAMPLES = [
  {
    file: 'round-uk.csv',
    phone: { region: 'GB', currency: 'GBP' },
    asks: [[9, 'Mr Shah', 'now and then']],
    clients: [
      {
        name: 'Mrs Patel',
        address: '4 Mill Lane, Otley',
        phone: '07700 900101',
        notes: 'Side gate 4411',
        services: [
          ['Windows', 1600, '01-13', '02-10'],
          ['Gutters', 4500, '02-03', '08-03'],
        ],
        owes: [],
      },
      { name: "Tom O'Neill", services: [['Windows', 2200, '01-14', '03-11']], owes: [2200] },
      { name: '11 Oak Road', notes: 'Dog', services: [['Windows', 1250, '01-07', '01-21']], owes: [] },
    ],
  },
  {
    file: 'alumnos-es.csv',
    encoding: 'windows-1252',
    phone: { region: 'ES', currency: 'EUR', language: 'es' },
    asks: [[5, 'José Muñoz', 'quincenal']],
    clients: [
      { name: 'Carmen Núñez', method: 'Bizum', services: [['Inglés', 2000, '01-12', '01-14']], owes: [] },
      {
        name: 'Íñigo Peña',
        phone: '600000002',
        services: [['Matemáticas', 120000, '02-05', '05-05']],
        owes: [],
      },
      { name: 'Lucía Ibáñez', method: 'Efectivo', services: [['Inglés', 8000, '01-29', '02-26']], owes: [] },
    ],
  },
  {
    file: 'cleaning-us.tsv',
    phone: { region: 'US' },
    asks: [],
    clients: [
      {
        name: 'Grace Miller',
        address: '12 Pine St, Austin',
        services: [[undefined, 14000, '01-15', '02-01']],
        owes: [],
      },
      {
        name: 'Omar Silva',
        phone: '512–555–0101',
        services: [[undefined, 105000, '01-12', '02-09']],
        owes: [],
      },
      { name: 'Wei Chen', method: 'Venmo', services: [[undefined, 9500, '01-13', '01-27']], owes: [] },
    ],
  },
];

describe.each(SAMPLES)('$file', ({ file, encoding = 'utf-8', phone, asks, clients }) => {
  // Node reads Windows-1252 as Latin-1, which lacks the euro sign.
  const text =
    encoding === 'utf-8'
      ? sample(file).toString().replace('\ufeff', '')
      : sample(file).toString('latin1').replace(/\x80/g, '€');
  const rows = parse(text.trimEnd(), { delimiter: /[\t;,]/.exec(text)[0] }).data;
  const saved = (delimiter, newline, change = (cell) => cell) =>
    unparse(
      rows.map((row) => row.map(change)),
      { delimiter, newline },
    );
  const dayFirst = (spell) => (cell) =>
    cell.replace(/^(\d\d)\/(\d\d)\/(\d{4})$/, (_, ...parts) => spell(...parts));
  const month = (number) => ['Jan', 'Feb'][number - 1];

  test.each([
    ['as it is', sample(file)],
    ['saved by LibreOffice as .xlsx', sample(file.replace(/\w+$/, 'xlsx'))],
    ['pasted', saved('\t', '\n')],
    ['with commas', saved(',', '\r\n')],
    ['with semicolons and old Mac line ends', saved(';', '\r')],
    ['with mixed line ends', saved('\t', '\n').replace('\n', '\r\n')],
    ['as Excel’s Unicode text', Buffer.from(`\ufeff${saved('\t', '\r\n')}`, 'utf16le')],
    [
      'with ISO dates',
      saved(
        ';',
        '\n',
        dayFirst((d, m, y) => `${y}-${m}-${d} 00:00:00`),
      ),
    ],
    [
      'with dotted dates',
      saved(
        ',',
        '\n',
        dayFirst((d, m, y) => `${Number(d)}.${Number(m)}.${y.slice(2)}`),
      ),
    ],
    [
      'with named months',
      saved(
        ',',
        '\n',
        dayFirst((d, m, y) => `${d}-${month(Number(m))}-${y}`),
      ),
    ],
    ['with its columns reversed', unparse(rows.map((row) => [...row].reverse()))],
  ])('%s', async (_, content) => {
    const world = await makeWorld(phone);
    const { preview } = await importFile(world, content);
    expect(
      preview.needHelp.map(({ text: row, problems }) => [
        row.number,
        row.name,
        problems.frequency.details.name,
      ]),
    ).toEqual(asks);
    expect(await bookOf(world)).toMatchObject(clients);

    const before = world.connection.dump().charges;
    expect((await importFile(world, content)).preview.clients).toEqual([]);
    expect(world.connection.dump().charges).toEqual(before);
  });

  test.each([',', ';', '\t'])(
    'under a title with no separators, and among empty lines, with %j',
    async (delimiter) => {
      const world = await makeWorld(phone);
      await importFile(world, `My clients, 2027\n\n${saved(delimiter, '\n').replace(/\n/g, '\n\n')}\n\n`);
      expect(await bookOf(world)).toMatchObject(clients);
    },
  );
});
