import { parse } from 'papaparse';
import { saveNote } from '@/lib/services/adjusting';
import { collect } from '@/lib/services/collecting';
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
  await world.add({ name: 'Muñoz, José', amount: 123450, taxRateId });
  const [{ id }] = await world.charges();
  await collect(world.app, [id]);
  await saveNote(world.app, id, note);
  await world.exportText();
  return { csv: world.files.get('exports/charges-2027-01-06.csv').toString() };
}

test.each([
  [
    'en',
    'US',
    'Client,Service,Due date,Status,Date paid,Subtotal,Tax name,Tax,Total,Currency,Receipt number,Note,Visit date,Type,Method,Payment note',
    '"Muñoz, José",,2027-01-11,Collected,2027-01-06,1234.50,IVA,259.25,1493.75,EUR,,"\'=1+1",2027-01-11,Visit,,',
  ],
  [
    'es',
    'ES',
    'Cliente;Servicio;Vencimiento;Estado;Fecha de pago;Subtotal;Nombre del impuesto;Impuesto;Total;Moneda;Número de recibo;Nota;Fecha de la visita;Tipo;Forma de pago;Nota del pago',
    '"Muñoz, José";;2027-01-11;Cobrado;2027-01-06;1234,50;IVA;259,25;1493,75;EUR;;"\'=1+1";2027-01-11;Visita;;',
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
  expect(parse(csv, { delimiter: ',' }).data[1][11]).toBe(neutralised ? `'${note}` : note);
});

test('a file name keeps letters of any script and nothing that a path could read', () => {
  expect(fileName(['Recibo', 7, '../李 Muñoz <b>&'], 'pdf')).toBe('Recibo-7-李-Muñoz-b.pdf');
});
