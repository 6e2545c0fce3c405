import { changesIn, clientOn, monthly, rhythmOf } from '@/testing/service';
import { addOneOff, adjustCharge, moveCharges } from '../adjusting';
import { reopen, skip } from '../callingOff';
import { makeHistoryCsv } from '../documents';
import { endEdit, pauseEdit, resumeEdit, withdrawEdit } from '../edits';
import { readClient } from '../reads/clients';
import { previewEdit, saveEdit } from '../revising';

const between = (from, through) => ({ from, through, ends: false });
const FEE = { ...monthly(31), amount: 31000, startDate: '2026-12-01' };

test('T8: a pause leaves out its visits, keeps the cycle, and ends by itself', async () => {
  const weekly = await clientOn('2027-01-06', { collectionDay: 5 });
  await saveEdit(weekly.app, pauseEdit(weekly.service, between('2027-01-10', '2027-01-26')));
  expect((await weekly.days()).slice(0, 2)).toEqual(['01-08', '01-29']);

  const { world, app, client, service, days, edit, amounts } = await clientOn('2027-01-06', {
    ...rhythmOf('week', 4, [3]),
    startDate: '2027-01-13',
  });
  await saveEdit(app, pauseEdit(service, between('2027-02-01', '2027-03-31')));
  await world.openOn('2027-02-05');
  await edit({ amount: 5000 });
  expect([await days(), (await readClient(app, client.id, 0)).standing]).toEqual([['01-13'], 'overdue']);
  await world.openOn('2027-04-01');
  expect(await amounts()).toEqual(['01-13 4000', '04-07 5000', '05-05 5000']);
});

test('T8: visits paid ahead in a pause are named and pass their money on, and get it back if it is removed', async () => {
  const { world, app, client, service, pay } = await clientOn('2027-01-06', { collectionDay: 5 });
  await pay('2027-01-08', '2027-01-15');
  const pause = pauseEdit(service, between('2027-01-10', '2027-01-26'));
  const { lines, passedOn } = await previewEdit(app, pause);
  expect([lines.filter(({ kind }) => kind === 'removed').map(({ mark }) => mark), passedOn]).toEqual([
    ['paid', null],
    4000,
  ]);
  await saveEdit(app, pause);
  expect(await world.dates('collected')).toEqual(['2027-01-08', '2027-01-29']);
  await world.openOn('2027-01-07');
  await saveEdit(app, withdrawEdit(client.scheduleId, 'pauses', '2027-01-10'));
  expect([await world.dates('collected'), await world.dates('cancelled')]).toEqual([
    ['2027-01-08', '2027-01-15'],
    [],
  ]);
});

test('T8: an end date is a pause for good, and a resume can reach back', async () => {
  const { world, app, client, service, days } = await clientOn('2027-01-06', {});
  await saveEdit(app, endEdit(service, '2027-01-18'));
  await world.openOn('2027-03-20');
  expect([await days(), (await world.client(client)).active]).toEqual([['01-11', '01-18'], false]);
  await saveEdit(app, resumeEdit(client.scheduleId, '2027-03-01'));
  expect((await days()).slice(2, 6)).toEqual(['03-01', '03-08', '03-15', '03-22']);
});

test.each([
  [undefined, ['01-31 14000', '02-28 31000']],
  ['full', ['01-31 31000', '02-28 31000']],
  ['nothing', ['02-28 31000']],
])('T8: a month that a pause cuts, billed %s', async (cut, expected) => {
  const { app, service, amounts } = await clientOn('2027-01-06', FEE);
  const pause = pauseEdit(service, between('2027-01-10', '2027-01-26'));
  expect((await previewEdit(app, pause)).cut).toEqual({
    chosen: 'days',
    months: [{ month: '2027-01-01', days: 14, of: 31 }],
  });
  await saveEdit(app, pause, { cut });
  expect(await amounts('2027-01-01')).toEqual(expected);
});

test('T8: a month beyond the horizon is asked about too, and its charge waits for the first day back', async () => {
  const { world, app, service, amounts } = await clientOn('2027-01-06', {
    ...FEE,
    collectionDay: 1,
    amount: 30000,
  });
  await saveEdit(app, pauseEdit(service, between('2027-05-20', '2027-06-10')));
  await world.openOn('2027-06-01');
  expect(await amounts('2027-05-01')).toEqual(['05-01 18387', '06-11 20000', '07-01 30000']);
});

test.each([31, 15, 8])(
  'T8: monthly on day %i, off on 6 January and on again on the 27th, is asked about both times',
  async (collectionDay) => {
    const { world, edit, preview, amounts } = await clientOn('2027-01-06', { ...FEE, collectionDay });
    expect((await preview({ active: false })).cut).toEqual({
      chosen: 'nothing',
      months: [{ month: '2027-01-01', days: 6, of: 31 }],
    });
    await edit({ active: false });
    expect(await amounts('2027-01-01')).toEqual([]);
    await world.openOn('2027-01-27');
    expect((await preview({ active: true })).cut).toEqual({
      chosen: 'days',
      months: [{ month: '2027-01-01', days: 11, of: 31 }],
    });
    await edit({ active: true });
    expect((await amounts('2027-01-01'))[0]).toBe(`01-${Math.max(27, collectionDay)} 11000`);
  },
);

test('T8: coming back early adds the days that a month billed by the days had left out', async () => {
  const { world, app, client, service } = await clientOn('2027-01-06', { ...FEE, collectionDay: 8 });
  await saveEdit(app, pauseEdit(service, between('2027-01-10', '2027-01-26')));
  await world.openOn('2027-01-20');
  expect(changesIn(await previewEdit(app, resumeEdit(client.scheduleId, '2027-01-20')))).toEqual([
    'added 01-20 7000',
  ]);
});

test('T8: a month that is paid ahead and then cut gives the difference back as credit', async () => {
  const { world, app, client, service, pay } = await clientOn('2027-01-06', FEE);
  await pay('2026-12-31', '2027-01-31');
  await saveEdit(app, endEdit(service, '2027-01-10'));
  expect([(await world.on('2027-01-31')).total, (await readClient(app, client.id, 0)).ahead.credit]).toEqual([
    10000, 21000,
  ]);
});

test('T9: what was postponed, or is not yet due, is still owed after off and on', async () => {
  const { world, app, client, edit } = await clientOn('2027-01-06', { startDate: '2027-01-04' });
  await moveCharges(app, [(await world.on('2027-01-04')).id], '2027-01-15');
  await world.addService(client, { collectionDay: 2, due: 'month', startDate: '2027-01-05' });
  await edit({ active: false });
  expect(await world.dates('pending')).toEqual(['2027-01-15', '2027-01-31']);
  await world.openOn('2027-01-27');
  await edit({ active: true });
  expect([await world.dates('overdue'), (await readClient(app, client.id, 0)).standing]).toEqual([
    ['2027-01-15'],
    'overdue',
  ]);
});

test('T9: the gap is never billed, skips stay skipped, and fixed charges and one-offs reopen', async () => {
  const { world, app, client, edit, amounts } = await clientOn('2027-03-01', {});
  await skip(app, [(await world.on('2027-03-29')).id]);
  await adjustCharge(app, (await world.on('2027-04-05')).id, { amount: 999, dueDate: '2027-04-05' });
  await addOneOff(app, client.id, { amount: 500, day: '2027-04-06', note: '' });
  await world.openOn('2027-03-02');
  await edit({ active: false });
  expect(await world.dates('pending')).toEqual([]);
  await world.openOn('2027-03-20');
  await edit({ active: true, amount: 5000 });
  expect((await amounts()).slice(0, 5)).toEqual([
    '03-01 4000',
    '03-22 5000',
    '04-05 999',
    '04-06 500',
    '04-12 5000',
  ]);
});

test('T9: a charge that the app cancelled is out of the history and documents, and can be reopened', async () => {
  const { world, app, client, edit, days } = await clientOn('2027-01-06', { startDate: '2027-01-04' });
  await edit({ active: false });
  const shown = async (view) =>
    (await readClient(app, client.id, 99, view)).groups.flatMap(({ rows }) => rows);
  expect([(await shown('charges')).length, (await shown('dropped')).length]).toEqual([1, 8]);
  expect(world.textOf(await makeHistoryCsv(app, client.id))).not.toContain('Cancelled');
  await reopen(app, (await world.on('2027-01-18')).id);
  await edit({ phone: '555 0100' });
  expect(await days()).toEqual(['01-04', '01-18']);
  await edit({ active: true });
  expect((await days()).slice(0, 4)).toEqual(['01-04', '01-11', '01-18', '01-25']);
});

test.each([
  [false, []],
  [true, ['2026-12-21', '2026-12-28', '2027-01-04']],
])(
  'a client saved as inactive with a past start is asked about the past when activated; added: %s',
  async (addPast, overdue) => {
    const { world, edit, preview, next } = await clientOn(
      '2027-01-06',
      { startDate: '2026-12-20', active: false },
      '2027-01-08',
    );
    expect([await world.charges(), (await preview({ active: true })).offers.addPast]).toEqual([
      [],
      { count: 3, total: 12000 },
    ]);
    await edit({ active: true }, { addPast });
    expect([await world.dates('overdue'), await next()]).toEqual([overdue, ['2027-01-11']]);
  },
);

test('turning a client on again leaves ended a service that had ended before', async () => {
  const { world, app, client, edit, days } = await clientOn('2027-01-06', {});
  const { id } = await world.addService(client, { collectionDay: 5 });
  await saveEdit(app, endEdit({ scheduleIds: [id] }, '2027-01-08'));
  await world.openOn('2027-01-12');
  await edit({ active: false });
  await edit({ active: true });
  expect((await days()).slice(0, 4)).toEqual(['01-08', '01-11', '01-18', '01-25']);
});
