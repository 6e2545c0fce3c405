import { parse } from 'papaparse';
import { collect, saveNote } from '@/lib/services/collecting';
import { makeReceipt } from '@/lib/services/documents';
import { changeCurrency, updateProfile } from '@/lib/services/profile';
import { listTaxRates } from '@/lib/services/taxRates';
import { makeWorld } from '@/testing/world';
import { fileName } from '../fileNames';

async function paidCharge(options, note) {
  const world = await makeWorld({
    currency: 'EUR',
    name: 'Hoja Verde',
    tax: { name: 'IVA', percent: 21, inclusive: false },
    ...options,
  });
  const [{ id: taxRateId }] = await listTaxRates(world.app);
  const client = await world.add({ name: 'Muñoz, José', amount: 123450, taxRateId });
  const [{ id }] = await world.charges();
  await collect(world.app, [id]);
  await saveNote(world.app, id, note);
  await world.exportText();
  return { world, client, id, csv: world.files.get('exports/charges-2027-01-06.csv').toString() };
}

test.each([
  [
    'en',
    'US',
    'Client,Service,Due date,Status,Date paid,Subtotal,Tax name,Tax,Total,Currency,Receipt number,Note',
    '"Muñoz, José",,2027-01-11,Collected,2027-01-06,1234.50,IVA,259.25,1493.75,EUR,,"\'=1+1"',
  ],
  [
    'es',
    'ES',
    'Cliente;Servicio;Vencimiento;Estado;Fecha de pago;Subtotal;Nombre del impuesto;Impuesto;Total;Moneda;Número de recibo;Nota',
    '"Muñoz, José";;2027-01-11;Cobrado;2027-01-06;1234,50;IVA;259,25;1493,75;EUR;;"\'=1+1"',
  ],
])('the CSV in %s-%s', async (language, region, header, row) => {
  const { csv } = await paidCharge({ language, region }, '=1+1');
  expect(csv.split('\r\n').slice(0, 2)).toEqual([`\ufeff${header}`, row]);
});

test.each([
  ['es', 'GB', ',Cobrado,2027-01-06,1234.50,IVA,259.25,1493.75,'],
  ['es', 'MX', ',Cobrado,2027-01-06,1234.50,IVA,259.25,1493.75,'],
  ['en', 'AR', ';Collected;2027-01-06;1234,50;IVA;259,25;1493,75;'],
  ['en', 'DE', ';Collected;2027-01-06;1234,50;IVA;259,25;1493,75;'],
  ['es', null, ';Cobrado;2027-01-06;1234,50;IVA;259,25;1493,75;'],
])('in %s on a phone set to %s, numbers in the CSV follow the phone', async (language, region, cells) => {
  expect((await paidCharge({ language, region }, '')).csv).toContain(cells);
});

test.each([
  ['=1+1\nsecond line', true],
  [' @SUM(A1)', true],
  ['-5 for rain', true],
  ['He said "later";\nfine', false],
])('the note %j stays one cell of text', async (note, neutralised) => {
  const { csv } = await paidCharge({ language: 'es', region: 'MX' }, note);
  expect(parse(csv, { delimiter: ',' }).data[1].at(-1)).toBe(neutralised ? `'${note}` : note);
});

test('a receipt made again keeps its names, currency and amounts, in today’s language', async () => {
  const { world, client, id } = await paidCharge({}, '');
  await makeReceipt(world.app, id);
  await world.edit(client, { name: 'Someone else', amount: 1 });
  await updateProfile(world.app, { name: 'Renamed', language: 'es' });
  await changeCurrency(world.app, 'USD');
  const { html } = await makeReceipt(world.app, id);
  for (const text of ['Recibo n.º 1', 'Hoja Verde', 'Muñoz, José', 'IVA 21%', '1,493.75'])
    expect(html).toContain(text);
  expect(html).toMatch(/€|EUR/);
  expect(html).not.toMatch(/Renamed|Someone else|\$/);
});

test('a file name keeps letters of any script and nothing that a path could read', () => {
  expect(fileName(['Recibo', 7, '../李 Muñoz <b>&'], 'pdf')).toBe('Recibo-7-李-Muñoz-b.pdf');
});
