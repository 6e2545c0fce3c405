import * as fc from 'fast-check';
import { addDays } from '@/lib/rules/days';
import { visitsOf } from '@/lib/rules/scheduling/visits';
import { addType } from '@/testing/books';
import { rhythms } from '@/testing/calendar';
import { importFile } from '@/testing/importing';
import { runs } from '@/testing/runs';
import { makeWorld } from '@/testing/world';
import { exportAll } from '../exporting';
import { recordPayment } from '../payments';
import { saveTaxRate } from '../taxRates';

const int = (min, max) => fc.integer({ min, max });
const PIECES = [
  'Núñez',
  '李',
  'O’Neil',
  '=1+1',
  '+34',
  '-',
  '@x',
  ',',
  ';',
  '"',
  'Total',
  '007',
  '12/01',
  '<b>',
  '€',
  'a',
  'none',
];
const text = (most, more = []) =>
  fc.array(fc.constantFrom(...PIECES, ...more), { maxLength: most }).map((pieces) => pieces.join(' ').trim());
const TAXES = [
  { name: 'IVA', percent: 21, inclusive: false },
  { name: 'IVA', percent: 21, inclusive: true },
  { name: 'City 2', percent: 8.875, inclusive: false },
];

const services = fc.record({
  type: int(0, 2),
  tax: int(0, 3),
  amount: int(1, 2_000_000),
  rhythm: rhythms,
  due: fc.constantFrom(0, 1, 30, 'week', 'month'),
  start: int(-20, 90),
});
const clients = fc.record({
  name: text(3),
  address: text(4).map((words) => words && `${words} 5`),
  phone: fc.constantFrom('', '07700 900101', '+34 600 000 001', '600000002', '(512) 555-0100 / 555-0101'),
  email: fc.constantFrom('', 'a.b@example.com'),
  notes: text(6, ['\n', '\t']),
  method: fc.constantFrom('', 'Bizum', 'Cheque, by post'),
  taxNumber: fc.constantFrom('', '0123', 'B-1234567'),
  active: int(0, 5).map(Boolean),
  paid: fc.option(int(1, 3_000_000)),
  services: fc.array(services, { minLength: 1, maxLength: 3 }),
});
const phones = fc.constantFrom(
  { language: 'en', region: 'US', currency: 'USD' },
  { language: 'en', region: 'GB', currency: 'GBP' },
  { language: 'en', region: 'DE', currency: 'KWD' },
  { language: 'es', region: 'ES', currency: 'EUR' },
  { language: 'es', region: 'CL', currency: 'CLP' },
);

/** Each client's details, terms, coming visits and balance, worked out from the backup. */
async function described(world) {
  const book = JSON.parse(await world.exportText());
  const today = world.today();
  const sum = (rows, field) => rows.reduce((total, row) => total + row[field], 0);
  return Object.fromEntries(
    book.clients.map(({ id, name, address, phone, email, notes, method, taxNumber, active }) => {
      const own = (rows) => rows.filter(({ clientId }) => clientId === id);
      const billed = own(book.charges).filter(
        ({ kind, status, visitDate }) => kind !== 'credit' && status !== 'cancelled' && visitDate <= today,
      );
      const terms = own(book.schedules).map((schedule) => {
        const { amount, due, taxRateId } = schedule.opening;
        const { id: _id, ...tax } = book.taxRates.find((rate) => rate.id === taxRateId) ?? {};
        const visits = visitsOf(schedule, { from: addDays(today, 1), to: addDays(today, 500) }).filter(
          ({ paused }) => !paused,
        );
        const type = book.serviceTypes.find(({ id: typeId }) => typeId === schedule.serviceTypeId)?.name;
        return {
          type,
          label: schedule.label,
          amount,
          due,
          tax,
          visits: active && visits.map(({ day }) => day),
        };
      });
      return [
        name,
        {
          address,
          phone,
          email,
          notes,
          method,
          taxNumber,
          active,
          terms,
          balance: sum(billed, 'total') - sum(own(book.payments), 'amount'),
        },
      ];
    }),
  );
}

test('random clients are exported and imported unchanged, on a phone in any region', async () => {
  const property = fc.asyncProperty(
    phones,
    fc.constantFrom('US', 'ES'),
    fc.array(clients, { minLength: 1, maxLength: 4 }),
    async (phone, region, wanted) => {
      const world = await makeWorld(phone);
      const types = [null, await addType(world, 'Inglés'), await addType(world, '=Lawn, front')];
      const rates = [null];
      for (const tax of TAXES) rates.push(await saveTaxRate(world.app, null, tax));
      const termsOf = ({ type, tax, start, ...terms }, index) => ({
        ...terms,
        label: index === 0 ? '' : `Child ${index}`,
        serviceTypeId: types[type]?.id ?? null,
        taxRateId: rates[tax]?.id ?? null,
        startDate: addDays(world.today(), start),
      });
      for (const [
        index,
        {
          services: [first, ...others],
          paid,
          active,
          ...contact
        },
      ] of wanted.entries()) {
        const client = await world.add({
          ...contact,
          name: `${contact.name} ${index}x`.trim(),
          ...termsOf(first, 0),
          active: active || others.length > 0,
        });
        for (const [position, service] of others.entries())
          await world.addService(client, termsOf(service, position + 1));
        if (paid)
          await recordPayment(world.app, client.id, {
            amount: paid,
            day: world.today(),
            method: '',
            note: '',
          });
      }
      const file = await world.textOf((await exportAll(world.app)).clients);

      const fresh = await makeWorld({ ...phone, region });
      expect((await importFile(fresh, file)).preview.needHelp).toEqual([]);
      expect(await described(fresh)).toEqual(await described(world));
      expect((await importFile(world, file)).preview.clients).toEqual([]);
    },
  );
  await fc.assert(property, runs(40));
});
