import { clientOn, monthly } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { refresh } from '../transaction';
import { saveNote } from '../adjusting';
import { dateThemToday } from '../misdated';
import { previewEdit } from '../revising';

test('S1: the first charge is the first matching day on or after the start', async () => {
  const { next } = await clientOn('2027-01-06', { frequency: 'biweekly' });
  expect(await next(3)).toEqual(['2027-01-11', '2027-01-25', '2027-02-08']);
});

test('S2: a short month never shifts later months', async () => {
  const { world } = await clientOn('2028-01-01', monthly(31, '2028-01-01'));
  await world.openOn('2028-03-01');
  expect(await world.dates()).toEqual(['2028-01-31', '2028-02-29', '2028-03-31', '2028-04-30']);
});

test('S3: a refresh fills through the horizon, that day included, and catches up in full', async () => {
  expect(await (await clientOn('2027-01-06', { frequency: 'daily' })).world.dates()).toHaveLength(15);
  expect((await (await clientOn('2027-01-06', { collectionDay: 7 })).world.dates()).at(-1)).toBe(
    '2027-03-07',
  );
  const { world } = await clientOn('2027-01-01', { collectionDay: 5 });
  await world.openOn('2027-04-05');
  expect(await world.dates('overdue')).toHaveLength(14);
});

test('S4: a charge turns overdue at local midnight', async () => {
  const { world } = await clientOn('2027-03-01', monthly(31, '2027-03-01'));
  await world.openOn('2027-03-31T23:30');
  expect((await world.on('2027-03-31')).status).toBe('pending');
  await world.openOn('2027-04-01T00:01');
  expect((await world.on('2027-03-31')).status).toBe('overdue');
});

test('S4: a clock set wrong and put right loses nothing and leaves nothing overdue', async () => {
  const { world } = await clientOn('2027-01-06', {});
  const before = await world.charges();
  for (const day of ['2030-06-01', '2020-01-01', '2027-01-06']) await world.openOn(day);
  expect((await world.charges()).slice(0, before.length)).toEqual(before);
  expect(await world.dates('overdue')).toEqual([]);
});

test('a client reactivated under a wrong clock is still billed once it is put right', async () => {
  const { world, edit, next } = await clientOn('2027-01-06', { active: false });
  await world.openOn('2030-01-01');
  await edit({ active: true });
  await world.openOn('2027-01-06');
  await dateThemToday(world.app);
  await edit({ collectionDay: 5 });
  expect(await next()).toEqual(['2027-01-08']);
});

test('saving a client that was read before days went by bills nothing twice', async () => {
  const { world, edit } = await clientOn('2027-01-06', monthly(1, '2027-01-06'));
  world.setClock('2027-03-06');
  await edit({ name: 'Ana R.' });
  expect(await world.dates()).toEqual(['2027-02-01', '2027-03-01', '2027-04-01', '2027-05-01']);
});

test('S5: opening or saving again changes nothing', async () => {
  const { world, pay, edit } = await clientOn('2027-03-08', monthly(15, '2027-03-01'));
  await pay('2027-03-15');
  await saveNote(world.app, (await world.on('2027-04-15')).id, 'Gate code 12');
  const before = await world.charges();
  await edit({ phone: '555 0100' });
  await refresh(world.app);
  expect(await world.charges()).toEqual(before);
  expect(await world.dates()).toEqual(['2027-03-15', '2027-04-15']);
});

test('S6: a past start gives overdue charges, except those paid up to a date', async () => {
  const terms = monthly(1, '2026-11-01');
  const world = await makeWorld();
  expect(await previewEdit(world.app, world.adding(terms))).toMatchObject({
    pastOverdue: { count: 3, total: 12000 },
    nextDates: ['2027-02-01', '2027-03-01', '2027-04-01'],
  });
  await world.add(terms, { paidUpTo: '2026-12-14' });
  expect(await world.dates('overdue')).toEqual(['2027-01-01']);
  expect((await world.on('2026-12-01')).collectedAt).toBe(new Date(2026, 11, 1, 12).toISOString());
});

test('S7: a new amount reaches future pending charges only', async () => {
  const { world, pay, edit, preview } = await clientOn('2027-01-06', {
    collectionDay: 3,
    startDate: '2026-12-30',
  });
  await pay('2027-01-13');
  expect(
    (await preview({ amount: 5000 })).lines.slice(0, 4).map(({ kind, mark }) => `${kind} ${mark}`),
  ).toEqual(['stays owed', 'stays owed', 'stays paid', 'repriced null']);
  await edit({ amount: 5000 });
  expect((await world.charges()).slice(0, 5).map((charge) => charge.total)).toEqual([
    4000, 4000, 4000, 5000, 5000,
  ]);
});

test('S8: a new day does not bill a paid month again', async () => {
  const { world, pay, edit, next } = await clientOn('2027-03-01', monthly(1, '2027-03-01'));
  await pay('2027-03-01');
  world.setClock('2027-03-10');
  await edit({ collectionDay: 27 });
  expect(await next()).toEqual(['2027-04-27']);
});

test('S8: a new day fills a free period, but only from today on', async () => {
  const first = await clientOn('2027-01-06', {});
  await first.edit({ collectionDay: 5 });
  expect(await first.next(2)).toEqual(['2027-01-08', '2027-01-15']);

  const second = await clientOn('2027-01-06', {});
  second.world.setClock('2027-01-09');
  await second.edit({ collectionDay: 5 });
  await second.world.openOn('2027-01-10');
  expect((await second.world.dates())[0]).toBe('2027-01-15');
});

test('S8: a biweekly client keeps its weeks', async () => {
  const { edit, next } = await clientOn('2027-01-06', { frequency: 'biweekly' });
  await edit({ collectionDay: 5 });
  expect(await next(2)).toEqual(['2027-01-15', '2027-01-29']);
});

test('S9: a charge keeps its date when the new day has passed, and goes when it is before the start', async () => {
  const old = await clientOn('2027-03-10', monthly(20, '2026-06-01'));
  await old.edit({ collectionDay: 5 });
  expect(await old.next(3)).toEqual(['2027-03-20', '2027-04-05', '2027-05-05']);

  const recent = await clientOn('2027-03-10', monthly(20, '2027-03-10'));
  await recent.edit({ collectionDay: 5 });
  expect(await recent.next()).toEqual(['2027-04-05']);
});

test('T5: later edits never bill a stretch that the old rhythm has', async () => {
  const { pay, edit, next } = await clientOn('2027-01-06', {});
  for (const day of ['2027-01-11', '2027-01-18', '2027-01-25']) await pay(day);
  await edit({ frequency: 'monthly', collectionDay: 20 });
  await edit({ collectionDay: 28 });
  await edit({ active: false });
  await edit({ active: true });
  expect(await next()).toEqual(['2027-02-28']);
});

test('S11: a later start drops charges, and an earlier one adds past ones only when asked', async () => {
  const later = await clientOn('2027-01-06', {});
  await later.edit({ startDate: '2027-01-20' });
  expect(await later.next()).toEqual(['2027-01-25']);

  for (const [addPast, overdue] of [
    [false, []],
    [true, ['2026-12-28', '2027-01-04']],
  ]) {
    const { world, edit, preview } = await clientOn('2027-01-06', {});
    expect((await preview({ startDate: '2026-12-25' })).offers.addPast).toEqual({ count: 2, total: 8000 });
    await edit({ startDate: '2026-12-25' }, { addPast });
    expect(await world.dates('overdue')).toEqual(overdue);
  }
});

test('S12: a moved charge keeps its id and note, and a dropped one with a note is cancelled', async () => {
  const { world, edit } = await clientOn('2027-01-06', {});
  const { id } = await world.on('2027-01-18');
  await saveNote(world.app, id, 'Bring the ladder');
  await edit({ collectionDay: 2, amount: 5000 });
  expect(await world.on('2027-01-19')).toMatchObject({ id, note: 'Bring the ladder', total: 5000 });
  await edit({ frequency: 'monthly', collectionDay: 31 });
  expect(await world.dates('cancelled')).toEqual(['2027-01-19']);
});

test('S14: a start more than 10 years away is refused, but an old client stays editable', async () => {
  const { world, edit } = await clientOn('2027-01-06', monthly(1, '2017-01-06'));
  for (const startDate of ['2017-01-05', '2037-01-07'])
    await expect(world.add({ startDate })).rejects.toMatchObject({ code: 'dateOutOfReach' });
  world.setClock('2027-06-01');
  expect((await edit({ name: 'Ana R.' })).name).toBe('Ana R.');
});

test('S11: a new start date sets a biweekly client’s weeks anew', async () => {
  const { edit, next } = await clientOn('2027-01-06', { frequency: 'biweekly' }, '2027-01-12');
  await edit({ startDate: '2027-01-04' });
  expect(await next(2)).toEqual(['2027-01-18', '2027-02-01']);
});

test('S12: the charge of today’s cycle is named before it goes, and can be made due today', async () => {
  const { edit, preview, amounts } = await clientOn('2027-01-04', monthly(31), '2027-01-20');
  const [weekly, from] = [{ frequency: 'weekly', collectionDay: 1, amount: 1000 }, '2027-01-21'];
  expect((await preview(weekly, { from })).offers.keepCurrent).toEqual({ count: 1, total: 4000 });
  await edit(weekly, { from, keepCurrent: true });
  expect((await amounts()).slice(0, 2)).toEqual(['01-20 4000', '01-25 1000']);
});

test('S15: a daily client is billed for the days worked', async () => {
  const { world, edit, days } = await clientOn(
    '2027-01-04',
    { frequency: 'daily', workDays: [1, 2, 3, 4, 5] },
    '2027-01-06',
  );
  expect(await world.dates()).toHaveLength(13);
  await edit({ workDays: [2, 3, 4, 5, 6] });
  expect((await days('2027-01-08')).slice(0, 3)).toEqual(['01-08', '01-09', '01-12']);
  await edit({ workDays: [2, 6] });
  expect(await days('2027-01-08')).toEqual(['01-08', '01-09', '01-12', '01-16', '01-19']);
});
