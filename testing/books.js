import { randomUUID } from 'node:crypto';
import { addDays } from '@/lib/rules/days';
import { RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { saveNote } from '@/lib/services/adjusting';
import { writeOff } from '@/lib/services/callingOff';
import { collect } from '@/lib/services/collecting';
import { refundCredit } from '@/lib/services/credit';
import { endEdit } from '@/lib/services/edits';
import { recordPayment } from '@/lib/services/payments';
import { makeReceipt, reissueReceipt } from '@/lib/services/receipts';
import { saveEdit } from '@/lib/services/revising';
import { saveServiceType } from '@/lib/services/serviceTypes';
import { saveTaxRate } from '@/lib/services/taxRates';
import { makeWorld } from './world';

// Every person and business here is made up.

export const addType = (world, name, usualAmount = null, frequency) =>
  saveServiceType(world.app, null, { name, usualAmount, usualRhythm: RHYTHMS[frequency] ?? null });

/** A small gardening round on Wednesday 6 January 2027: four charges overdue, $315.00 in all. */
export async function gardenRound(language = 'en') {
  const spanish = language === 'es';
  const world = await makeWorld({
    language,
    name: spanish ? 'Jardines Hoja Verde' : 'Green Leaf Gardens',
    currency: spanish ? 'EUR' : 'USD',
  });
  const lawn = (await addType(world, spanish ? 'Césped' : 'Lawn care', 4500, 'weekly')).id;
  const hedges = (await addType(world, spanish ? 'Setos' : 'Hedges', 12000)).id;
  const watering = (await addType(world, spanish ? 'Riego' : 'Watering')).id;
  const taxRateId = (
    await saveTaxRate(world.app, null, { name: spanish ? 'IVA' : 'Sales tax', percent: 8, inclusive: true })
  ).id;
  const rounds = [
    ['Marta Núñez', lawn, 4500, 'weekly', 3, '2026-08-05', ['2026-12-23']],
    [
      'Luis Ortega',
      lawn,
      6000,
      'biweekly',
      1,
      '2026-09-14',
      ['2026-12-21', '2027-01-04'],
      { taxRateId, phone: '555 0100', email: 'luis@example.com', address: '12 Elm Row' },
    ],
    ['Oak Street HOA', hedges, 15000, 'monthly', 30, '2026-08-01', ['2026-11-30']],
    ['Tom Becker', hedges, 12000, 'monthly', 6, '2026-10-01', []],
    ['Café Aurora', watering, 3000, 'weekly', 4, '2026-11-01', []],
    ['Priya Shah', lawn, 4500, 'weekly', 2, '2026-09-01', [], { taxRateId }],
  ];
  for (const [name, serviceTypeId, amount, frequency, collectionDay, startDate, unpaid, more] of rounds) {
    const client = await world.add({
      name,
      serviceTypeId,
      amount,
      frequency,
      collectionDay,
      startDate,
      ...more,
    });
    for (const charge of await world.charges(client)) {
      if (charge.status !== 'overdue' || unpaid.includes(charge.dueDate)) continue;
      await collect(world.app, [charge.id], { day: charge.dueDate });
    }
  }
  await saveNote(
    world.app,
    (await world.on('2026-12-21')).id,
    spanish ? 'Pagará las dos visitas el viernes.' : 'Will pay both visits on Friday.',
  );
  return world;
}

export function randomFrom(seed) {
  let state = (seed % 2147483646) + 1;
  const next = () => (state = (state * 48271) % 2147483647) / 2147483647;
  next();
  return {
    next,
    between: (low, high) => low + Math.floor(next() * (high - low + 1)),
    of: (list) => list[Math.floor(next() * list.length)],
  };
}

const FIRST_NAMES = [
  'Ana',
  'Luis',
  'Marta',
  'Tom',
  'Priya',
  'Álvaro',
  'Sofía',
  'Wei',
  'Noor',
  'Iker',
  'Grace',
  'Omar',
];
const LAST_NAMES = [
  'Ruiz',
  'Núñez',
  'Becker',
  'Shah',
  'Ortega',
  'Okafor',
  'Chen',
  'Silva',
  'Walsh',
  'Ibáñez',
];
const MIX = [
  'daily',
  'weekly',
  'weekly',
  'weekly',
  'weekly',
  'biweekly',
  'biweekly',
  'monthly',
  'monthly',
  'monthly',
];
const DAYS_BETWEEN = { daily: 1, weekly: 7, biweekly: 14, monthly: 30.4 };

/** About `chargeCount` charges. A tenth of the clients are daily, a fifth are behind, and a tenth have paid ahead. */
export async function seededBook({ seed, clientCount, chargeCount, today = '2027-01-06' }) {
  const random = randomFrom(seed);
  const world = await makeWorld({ today, name: 'Seeded book', newId: randomUUID });
  const types = [null];
  for (const name of ['Lawn care', 'Hedges', 'Watering', 'Cleaning', 'Tutoring'])
    types.push((await addType(world, name, 4000)).id);
  const rates = [
    null,
    (await saveTaxRate(world.app, null, { name: 'VAT', percent: 21, inclusive: false })).id,
  ];
  const perDay = MIX.reduce((sum, frequency) => sum + 1 / DAYS_BETWEEN[frequency], 0) / MIX.length;
  const history = Math.max(0, Math.round(chargeCount / clientCount / perDay) - 32);
  for (let index = 0; index < clientCount; index += 1) {
    const frequency = MIX[index % MIX.length];
    const isBehind = random.next() < 0.2;
    const client = await world.add(
      {
        name: `${random.of(FIRST_NAMES)} ${random.of(LAST_NAMES)} ${index + 1}`,
        method: random.of(['', 'Cash', 'Transfer']),
        serviceTypeId: random.of(types),
        taxRateId: random.of(rates),
        amount: random.between(15, 200) * 100,
        frequency,
        collectionDay: random.between(1, frequency === 'monthly' ? 31 : 7),
        startDate: addDays(today, -history - random.between(-10, 10)),
      },
      { paidUpTo: addDays(today, isBehind ? -random.between(5, 60) : -1) },
    );
    // Some of these reach past the charges that exist, and leave credit.
    if (!isBehind && random.next() < 0.125)
      await recordPayment(world.app, client.id, {
        amount: client.amount * random.between(2, 16),
        day: today,
        method: client.method,
        note: '',
      });
  }
  return world;
}

/**
 * A tutor on Monday 5 April 2027. The first quarter took 3 × 121.00 at IVA 21%, 110.00 at IVA 10%, 30.00 with no
 * tax and a tip of 5.00, and refunded 11.00 of the 10%. One lesson of 30.00 is written off, and receipt 1 is void.
 */
export async function tutorsQuarter(language = 'en') {
  const world = await makeWorld({
    today: '2027-01-04',
    language,
    region: language === 'es' ? 'ES' : 'US',
    currency: 'EUR',
    name: 'Clases Soler',
  });
  const { app } = world;
  const rate = async (percent) =>
    (await saveTaxRate(app, null, { name: 'IVA', percent, inclusive: false })).id;
  const add = async (name, amount, taxRateId, method, type) =>
    world.add({
      name,
      amount,
      taxRateId,
      method,
      frequency: 'monthly',
      collectionDay: 10,
      serviceTypeId: type && (await addType(world, type)).id,
    });
  const carmen = await add('Carmen Núñez', 10000, await rate(21), 'Bizum', 'Piano');
  const inigo = await add('Íñigo Peña', 5000, await rate(10), 'Cash', 'Guitarra');
  const lucia = await add('=Lucía', 3000, null, '', null);
  async function pay(day, { id, method }, amount, more) {
    await world.openOn(day);
    return (await recordPayment(app, id, { amount, day, method, note: 'gate code 4411', ...more }))
      .payments[0];
  }
  const { id: paymentId } = await pay('2027-01-10', carmen, 12100);
  await reissueReceipt(app, (await makeReceipt(app, { paymentId })).receipt.id);
  await makeReceipt(app, { paymentId });
  await pay('2027-01-10', lucia, 3500, { asTip: true });
  await saveEdit(app, endEdit({ clientIds: [inigo.id] }, '2027-01-31'));
  await pay('2027-01-15', inigo, 11000);
  await pay('2027-02-20', carmen, 12100);
  await writeOff(app, [(await world.on('2027-02-10', lucia)).id]);
  await refundCredit(app, inigo.id, { amount: 1100, day: '2027-02-20', method: 'Cash', note: '' });
  await pay('2027-03-10', carmen, 12100);
  await pay('2027-04-01', carmen, 12100);
  await world.openOn('2027-04-05');
  return Object.assign(world, { carmen, inigo, lucia });
}
