import { addType } from '@/testing/books';
import { changesIn, clientOn, monthly, rhythmOf } from '@/testing/service';
import { makeWorld } from '@/testing/world';
import { addOneOff, adjustCharge, saveNote } from '../adjusting';
import { reopen, skip } from '../callingOff';
import { readDebt } from '../chasing';
import { collectFromClient } from '../collecting';
import { makeHistoryCsv } from '../documents';
import { moveLaterVisitsEdit, removeServiceEdit, withdrawEdit } from '../edits';
import { recordPayment } from '../payments';
import { readChargeList } from '../reads/chargeList';
import { readClients } from '../reads/clientList';
import { readClient } from '../reads/clients';
import { readDashboard } from '../reads/dashboard';
import { readFigures } from '../reads/figures';
import { makeReceipt } from '../receipts';
import { alignReminders } from '../reminders';
import { previewEdit, saveEdit } from '../revising';
import { deleteServiceType, saveServiceType } from '../serviceTypes';

const MONTH_END = { ...rhythmOf('week', 1, [2, 4]), amount: 2000, due: 'month' };

test('T2: eight January visits are due together at month end, as one row, and none is overdue before 1 February', async () => {
  const { world, app, client } = await clientOn('2027-01-01', MONTH_END, '2027-01-07');
  const pending = await readChargeList(app, { kind: 'pending', day: world.today(), filter: {} }, 1);
  expect(pending.groups[0]).toMatchObject({
    count: 8,
    total: 16000,
    rows: [{ count: 8, total: 16000, dueDate: '2027-01-31' }],
  });
  expect((await readDashboard(app, 9)).dueLater).toMatchObject([{ visitDate: '2027-01-07', total: 2000 }]);
  expect((await readDebt(app, client.id)).owed).toEqual([]);
  await alignReminders(app);
  expect([...world.scheduled.values()][0]).toMatchObject({ body: '$160.00 is due on Sun, Jan 31.' });

  expect((await collectFromClient(app, client.id, 'owed')).payments).toMatchObject([{ amount: 4000 }]);
  await world.openOn('2027-01-31');
  expect(await world.dates('overdue')).toEqual([]);
  await world.openOn('2027-02-01');
  expect((await readFigures(app)).overdue).toEqual({ count: 6, total: 12000 });
});

test('T2: a new price and "Paid up to" go by the visit, and a new due term moves future charges', async () => {
  const world = await makeWorld({ today: '2027-01-12' });
  const client = await world.add({ ...MONTH_END, startDate: '2027-01-01' }, { paidUpTo: '2027-01-05' });
  await world.edit(client, { amount: 2500, due: 7 });
  expect(
    (await world.charges()).sort((a, b) => a.visitDate.localeCompare(b.visitDate)).slice(0, 4),
  ).toMatchObject([
    { visitDate: '2027-01-05', status: 'collected' },
    { visitDate: '2027-01-07', dueDate: '2027-01-31', total: 2000 },
    { visitDate: '2027-01-12', dueDate: '2027-01-31', total: 2000 },
    { visitDate: '2027-01-14', dueDate: '2027-01-21', total: 2500 },
  ]);
});

test('T3: a price from 1 April holds from then, is shown until then, and can be removed', async () => {
  const { world, app, client, edit, preview, amounts } = await clientOn('2027-01-06', {});
  expect(changesIn(await preview({ amount: 5000 }, { from: '2027-04-01' }))).toEqual([]);
  await edit({ amount: 5000 }, { from: '2027-04-01' });
  await world.openOn('2027-03-01');
  expect((await amounts('2027-03-29')).slice(0, 2)).toEqual(['03-29 4000', '04-05 5000']);
  expect((await world.client(client)).amount).toBe(4000);
  await saveEdit(app, withdrawEdit(client.scheduleId, 'changes', '2027-04-01'));
  expect(await amounts('2027-04-26')).toEqual(['04-26 4000']);
  await expect(edit({ amount: 1 }, { from: '2027-03-01' })).rejects.toMatchObject({ code: 'dateTooEarly' });
});

test('T3: a price that is raised and put back leaves nothing to come', async () => {
  const { world, client, edit } = await clientOn('2027-01-06', {});
  await edit({ amount: 5000 });
  await edit({ amount: 4000 });
  expect((await world.schedules(client))[0].changes).toEqual([]);
});

test('T4: one visit moves with all the later ones, which keep their notes and money', async () => {
  const { world, app, client, pay, days } = await clientOn(
    '2027-01-06',
    { ...rhythmOf('week', 4, [3]), startDate: '2027-01-13' },
    '2027-01-20',
  );
  await saveNote(app, (await world.on('2027-03-10')).id, 'Ladder');
  await pay('2027-03-10');
  await saveEdit(app, moveLaterVisitsEdit((await world.on('2027-02-10')).id, '2027-02-18'));
  expect(await world.on('2027-03-18')).toMatchObject({ note: 'Ladder', status: 'collected' });
  await world.openOn('2027-02-16');
  await world.edit(client, { phone: '555 0100' });
  expect(await days()).toEqual(['01-13', '02-18', '03-18', '04-15']);
  await expect(
    saveEdit(app, moveLaterVisitsEdit((await world.on('2027-03-18')).id, '2027-02-17')),
  ).rejects.toMatchObject({ code: 'dateTooEarly' });
});

test('T4: a whole cycle later, each visit takes the next one’s day, and a day later that can be removed', async () => {
  const { world, app, client, days } = await clientOn('2027-01-06', { frequency: 'biweekly' });
  await saveEdit(app, moveLaterVisitsEdit((await world.on('2027-01-25')).id, '2027-02-08'));
  expect(await days()).toEqual(['01-11', '02-08', '02-22', '03-08']);
  await world.openOn('2027-01-07');
  await saveEdit(app, withdrawEdit(client.scheduleId, 'changes', '2027-01-25'));
  expect(await days()).toEqual(['01-11', '01-25', '02-08', '02-22', '03-08']);
});

test('T6: a schedule made today, or not yet begun, with nothing paid, is made again', async () => {
  const today = await clientOn('2027-01-06', { startDate: '2027-01-04' });
  await today.edit({ ...monthly(31), amount: 12000 });
  expect(await today.amounts()).toEqual(['01-31 12000', '02-28 12000']);
  const later = await clientOn('2027-01-04', { startDate: '2027-01-18' }, '2027-01-10');
  await later.edit(monthly(20));
  expect(await later.days()).toEqual(['01-20', '02-20']);
});

test('T6: a price that was mistyped today reaches today’s charge only if the user says so', async () => {
  const { edit, preview, amounts } = await clientOn('2027-01-06', { collectionDay: 3, amount: 40000 });
  expect((await preview({ amount: 4000 })).lines[0]).toMatchObject({ kind: 'stays', total: 40000 });
  expect((await preview({ amount: 4000 })).offers.remake.count).toBe(1);
  await edit({ amount: 4000 }, { remake: true });
  expect((await amounts())[0]).toBe('01-06 4000');
});

test.each([
  [false, 53],
  [true, 1],
])('T7: a start typed a year early names its 52 charges; removed: %s', async (removeEarlier, overdue) => {
  const { world, edit, preview } = await clientOn('2027-01-06', { startDate: '2026-01-04' }, '2027-01-07');
  expect((await preview({ startDate: '2027-01-04' })).offers.removeEarlier).toEqual({
    count: 52,
    total: 208000,
  });
  await edit({ startDate: '2027-01-04' }, { removeEarlier });
  expect(await world.dates('overdue')).toHaveLength(overdue);
  expect((await world.copies()).map(({ reason }) => reason)).toEqual(removeEarlier ? ['bulk'] : []);
});

test('T10: a skipped charge comes back on the day and at the price now in force, and an adjusted one as it was', async () => {
  const { world, app, edit, amounts } = await clientOn('2027-01-06', { collectionDay: 4, amount: 2500 });
  const [plain, adjusted] = [await world.on('2027-01-21'), await world.on('2027-01-28')];
  await adjustCharge(app, adjusted.id, { amount: 900, dueDate: adjusted.dueDate });
  await skip(app, [plain.id, adjusted.id]);
  await edit({ amount: 3000, collectionDay: 5 });
  for (const { id } of [plain, adjusted]) await reopen(app, id);
  expect((await amounts('2027-01-18')).slice(0, 3)).toEqual(['01-22 3000', '01-28 900', '02-05 3000']);
});

test('T11: "Paid up to" includes today, and dates each payment on its visit, never after now', async () => {
  const world = await makeWorld();
  await world.add({ collectionDay: 3, startDate: '2026-12-30', method: 'Cash' }, { paidUpTo: '2027-01-06' });
  expect(await world.payments()).toMatchObject([
    { paidAt: new Date(2026, 11, 30, 12).toISOString(), amount: 4000, method: 'Cash' },
    { paidAt: world.now.toISOString() },
  ]);
});

test('T12: a charge keeps its service when the client moves, and follows a rename and a merge', async () => {
  const { world, app, client, pay, edit } = await clientOn('2027-01-04', {}, '2027-01-12');
  const [lawn, piano, music] = [
    await addType(world, 'Lawn'),
    await addType(world, 'Piano'),
    await addType(world, 'Music'),
  ];
  const services = async () =>
    world
      .textOf(await makeHistoryCsv(app, client.id))
      .split('\r\n')
      .slice(1, 4)
      .map((row) => row.split(',')[1]);
  await edit({ serviceTypeId: lawn.id });
  const [payment] = (await pay('2027-01-04')).payments;
  await edit({ serviceTypeId: piano.id });
  expect(await services()).toEqual(['Lawn', 'Lawn', 'Piano']);
  expect((await makeReceipt(app, { paymentId: payment.id })).html).toContain('Lawn');
  expect(
    (
      await readChargeList(
        app,
        { kind: 'overdue', day: world.today(), filter: { serviceTypeId: lawn.id } },
        9,
      )
    ).total,
  ).toBe(4000);
  await saveServiceType(app, lawn.id, { ...lawn, name: 'Grass' });
  await deleteServiceType(app, piano.id, music.id);
  expect(await services()).toEqual(['Grass', 'Grass', 'Music']);
});

test('two services have one balance, one row a day, one reminder and one receipt', async () => {
  const { world, app, client } = await clientOn('2027-01-06', {
    collectionDay: 3,
    amount: 3000,
    label: 'Pablo',
  });
  const guitar = await world.addService(client, { collectionDay: 3, amount: 2500, label: 'Lucía' });
  await addOneOff(app, client.id, { amount: 100, day: '2027-01-13', note: '', scheduleId: guitar.id });
  const { upcoming } = await readDashboard(app, 9);
  expect(upcoming.map(({ rows }) => rows.map(({ total, serviceName }) => `${total} ${serviceName}`))).toEqual(
    [['5500 Lucía, Pablo'], ['5500 Lucía, Pablo', '100 Lucía']],
  );
  await alignReminders(app);
  expect(
    [...world.scheduled.values()].filter(({ body }) => body.includes('was due on Wed, Jan 6')),
  ).toHaveLength(1);
  expect((await readClients(app, {}, 9)).rows).toMatchObject([{ serviceCount: 2 }]);

  const [payment] = (
    await recordPayment(app, client.id, { amount: 16600, day: world.today(), method: '', note: '' })
  ).payments;
  expect((await readClient(app, client.id, 0)).ahead.paidTo).toBe('2027-01-20');
  expect((await makeReceipt(app, { paymentId: payment.id })).receipt.facts.lines).toHaveLength(7);
  await expect(saveEdit(app, removeServiceEdit(guitar.id))).rejects.toMatchObject({ code: 'serviceWasPaid' });
  const before = await world.charges();
  await saveEdit(app, removeServiceEdit((await world.addService(client, {})).id));
  expect(await world.charges()).toEqual(before);
});

test('Save refuses a plan that is no longer the one that was shown', async () => {
  const { world, app, client, pay } = await clientOn('2027-01-06', {});
  const edit = await world.editing(client, { amount: 5000 });
  const { fingerprint } = await previewEdit(app, edit);
  await pay('2027-01-11');
  await expect(saveEdit(app, edit, {}, fingerprint)).rejects.toMatchObject({ code: 'changedMeanwhile' });
});
