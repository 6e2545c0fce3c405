import { localeFor } from '@/lib/i18n/locale';
import { lineText } from '@/lib/i18n/reportText';
import { NEW_YEAR, periodAround, stepped } from '@/lib/rules/periods';
import { tutorsQuarter } from '@/testing/books';
import { reportOf, wordsOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { makeAccountantCsv, makeSummaryPdf } from '../accountant';
import { addOneOff } from '../adjusting';
import { readReportRows } from '../reads/reportRows';

const QUARTER = { unit: 'quarter', from: '2027-01-01', to: '2027-03-31' };

test('on 5 April the first quarter has a base and a tax for each rate of one name, and untaxed income apart', async () => {
  const world = await tutorsQuarter();
  const period = stepped(periodAround(world.today(), 'quarter', NEW_YEAR), -1, NEW_YEAR);
  expect((await reportOf(world, period)).premium).toMatchObject({
    period: QUARTER,
    income: 49700,
    collected: 50800,
    expected: 53800,
    tips: 500,
    refunded: 1100,
    writtenOff: 3000,
    lateness: { paid: 5, days: 15 },
    rates: [
      { taxName: 'IVA', taxPercent: 21, subtotal: 30000, taxAmount: 6300 },
      { taxName: 'IVA', taxPercent: 10, subtotal: 9000, taxAmount: 900 },
      { taxName: '', subtotal: 3500, taxAmount: 0 },
    ],
    bars: [0, 0, 0, 26600, 11000, 12100].map((total) => ({ total })),
  });
});

test.each([
  ['method', ['Bizum 36300', 'Cash 9900', 'Not said 3500']],
  ['service', ['Piano 36300', 'Guitarra 5500', 'Credit 4400', 'No service type 3000', 'Tips 500']],
  ['client', ['Carmen Núñez 36300', 'Íñigo Peña 9900', '=Lucía 3500']],
])('income by %s', async (breakdown, expected) => {
  const { lines } = (await reportOf(await tutorsQuarter(), QUARTER, { breakdown })).premium;
  const locale = localeFor({ language: 'en', region: 'US', currency: 'EUR' });
  expect(lines.map((line) => `${lineText(locale, line)} ${line.total}`)).toEqual(expected);
});

test('the accountant gets a row for each payment and rate, the void receipt, and no note', async () => {
  const world = await tutorsQuarter('es');
  const csv = world.textOf(await makeAccountantCsv(world.app, QUARTER));
  expect(csv.split('\r\n')).toEqual([
    '\ufeffFecha de pago;Tipo;Cliente;Base;Nombre del impuesto;Porcentaje;Impuesto;Total;De ello, propina;Moneda;Forma de pago;Número de recibo',
    '2027-01-10;Pago;Carmen Núñez;100,00;IVA;21;21,00;121,00;0,00;EUR;Bizum;2',
    `2027-01-10;Pago;"'=Lucía";35,00;;0;0,00;35,00;5,00;EUR;;`,
    '2027-01-10;Recibo anulado;Carmen Núñez;;;;;;;EUR;Bizum;1',
    '2027-01-15;Pago;Íñigo Peña;100,00;IVA;10;10,00;110,00;0,00;EUR;Cash;',
    '2027-02-20;Devolución;Íñigo Peña;-10,00;IVA;10;-1,00;-11,00;0,00;EUR;Cash;',
    '2027-02-20;Pago;Carmen Núñez;100,00;IVA;21;21,00;121,00;0,00;EUR;Bizum;',
    '2027-03-10;Pago;Carmen Núñez;100,00;IVA;21;21,00;121,00;0,00;EUR;Bizum;',
    '',
  ]);
  const { html, name } = await makeSummaryPdf(world.app, QUARTER);
  expect(name).toBe('Resumen-de-ingresos-2027-01-01-2027-03-31.pdf');
  for (const line of [
    'IVA 21% 300,00 € 63,00 € 363,00 €',
    'Total 425,00 € 72,00 € 497,00 €',
    'Recibo n.º 1 10 ene 2027 Carmen Núñez',
  ])
    expect(wordsOf(html)).toContain(line);
  expect(html).not.toContain('4411');
});

test('a closed quarter keeps its income and tax when its credit pays a later charge', async () => {
  const world = await tutorsQuarter();
  const { income, rates, bars } = (await reportOf(world, QUARTER)).premium;
  await addOneOff(world.app, world.inigo.id, { amount: 2000, day: '2027-04-05', note: '' });
  expect((await reportOf(world, QUARTER)).premium).toMatchObject({ income, rates, bars });
});

test('a free user gets the week alone', async () => {
  const world = await makeWorld({ premium: false });
  expect(await reportOf(world)).toEqual({ week: { count: 0, total: 0 }, premium: null });
  for (const call of [makeAccountantCsv, makeSummaryPdf, readReportRows])
    await expect(call(world.app, QUARTER, { of: 'expected' }, 9)).rejects.toMatchObject({
      code: 'premiumNeeded',
    });
});
