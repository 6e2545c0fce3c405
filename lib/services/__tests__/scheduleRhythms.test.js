import { changesIn, clientOn, monthly, rhythmOf } from '@/testing/service';
import { adjustCharge } from '../adjusting';

test.each([
  [
    'weekly → monthly',
    {},
    [],
    '2027-01-20',
    { ...monthly(31), amount: 12000 },
    '2027-02-01',
    ['01-25 4000', '02-28 12000'],
  ],
  [
    'with three weeks paid',
    {},
    ['2027-01-04', '2027-01-11', '2027-01-18'],
    '2027-01-20',
    { ...monthly(31), amount: 12000 },
    '2027-02-01',
    ['01-25 4000', '02-28 12000'],
  ],
  [
    'monthly → weekly',
    monthly(31),
    [],
    '2027-01-20',
    { frequency: 'weekly', collectionDay: 1, amount: 1000 },
    '2027-02-01',
    ['01-31 4000', '02-01 1000'],
  ],
  [
    'daily → weekly',
    { frequency: 'daily' },
    [],
    '2027-02-03',
    { frequency: 'weekly', collectionDay: 5 },
    '2027-02-08',
    ['02-03', '02-04', '02-05', '02-06', '02-07', '02-12'].map((day) => `${day} 4000`),
  ],
  [
    'biweekly → weekly',
    { frequency: 'biweekly', startDate: '2027-01-11' },
    ['2027-01-25'],
    '2027-01-27',
    { frequency: 'weekly' },
    '2027-02-08',
    ['02-08 4000', '02-15 4000'],
  ],
  [
    'one day a week → two',
    {},
    [],
    '2027-01-19',
    rhythmOf('week', 1, [1, 4]),
    '2027-01-25',
    ['01-25 4000', '01-28 4000'],
  ],
  [
    '1 March paid early',
    {},
    ['2027-03-01'],
    '2027-01-26',
    { frequency: 'biweekly' },
    '2027-03-08',
    ['02-01', '02-08', '02-15', '02-22', '03-01', '03-08', '03-22'].map((day) => `${day} 4000`),
  ],
])('T5: %s', async (_, terms, paid, today, change, begins, expected) => {
  const { pay, edit, preview, amounts } = await clientOn('2027-01-04', terms, today);
  await pay(...paid);
  expect((await preview(change)).revisions[0].begins.day).toBe(begins);
  await edit(change);
  expect((await amounts(today)).slice(0, expected.length)).toEqual(expected);
});

test('T5: the list names what stays, goes and is added, and a later price that is dropped', async () => {
  const { edit, preview } = await clientOn('2027-01-04', { amount: 2500 }, '2027-01-20');
  await edit({ amount: 2700 }, { from: '2027-04-01' });
  const list = await preview({ ...monthly(31), amount: 12000 });
  expect(list.lines.filter(({ kind, mark }) => kind === 'stays' && !mark)).toMatchObject([
    { visitDate: '2027-01-25', total: 2500 },
  ]);
  expect(
    changesIn(list)
      .map((line) => line.split(' ')[0])
      .sort(),
  ).toEqual(['added', ...Array(7).fill('removed')]);
  expect(list.revisions[0].dropped).toMatchObject([{ from: '2027-04-01', amount: 2700 }]);
});

test('T5: a rhythm that is still to come can be edited, replaced, and taken back', async () => {
  const { world, edit, amounts } = await clientOn('2027-01-04', {}, '2027-01-20');
  const weekly = await amounts();
  await edit({ ...monthly(31), amount: 12000 });
  await edit({ collectionDay: 15, amount: 13000 });
  expect(await amounts('2027-01-20')).toEqual(['01-25 4000', '02-15 13000', '03-15 13000']);
  await edit({ frequency: 'biweekly', collectionDay: 5, amount: 7000 });
  expect((await amounts('2027-01-20')).slice(0, 2)).toEqual(['01-29 7000', '02-12 7000']);
  await world.openOn('2027-01-20T18:00');
  await edit({ frequency: 'weekly', collectionDay: 1, amount: 4000 });
  expect(await amounts()).toEqual(weekly);
});

test.each([
  [false, ['01-25 4000', '02-08 4000', '02-15 900', '02-28 12000']],
  [true, ['01-25 4000', '02-15 900', '02-28 12000']],
])(
  'T6: from a day that the user picks, paid and fixed charges stay; their money counted: %s',
  async (useMoney, expected) => {
    const { world, app, pay, edit, preview, amounts } = await clientOn('2027-01-04', {}, '2027-01-20');
    await pay('2027-01-04', '2027-01-11', '2027-01-18', '2027-01-25', '2027-02-08');
    await adjustCharge(app, (await world.on('2027-02-15')).id, { amount: 900, dueDate: '2027-02-15' });
    const [change, answers] = [
      { ...monthly(31), amount: 12000 },
      { from: '2027-02-01', useMoney },
    ];
    expect((await preview(change)).revisions[0].begins.day).toBe('2027-03-01');
    expect((await preview(change, answers)).offers.useMoney).toEqual({ count: 1, total: 4000 });
    await edit(change, answers);
    const billed = await amounts('2027-01-20');
    if (useMoney) expect(billed).toEqual(['01-25 4000', '02-15 900', '02-28 8900', '02-28 3100']);
    else expect(billed).toEqual(expected);
  },
);
