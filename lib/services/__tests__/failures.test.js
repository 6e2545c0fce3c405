import { gardenRound } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { refresh } from '../transaction';
import { addOneOff, adjustCharge, moveCharges, saveNote } from '../adjusting';
import { reopen, skip, writeOff } from '../callingOff';
import { deleteClient } from '../clients';
import { collect, collectFromClient } from '../collecting';
import { refundCredit } from '../credit';
import { bringBackPayment, deletePayment, takeBackPayments } from '../deletingPayments';
import { saveDraft } from '../drafts';
import { pauseEdit, priceRiseEdit } from '../edits';
import { dismissExportNudge } from '../exporting';
import { chooseFolder } from '../outsideFolder';
import { editPayment, recordPayment } from '../payments';
import { changeCurrency, completeOnboarding, saveLogo, updateProfile } from '../profile';
import { makeReceipt } from '../receipts';
import { saveEdit } from '../revising';
import { bringBackServiceType, deleteServiceType, listServiceTypes, usualAmountEdit } from '../serviceTypes';
import { deleteTaxRateEdit, listTaxRates, taxRateEdit } from '../taxRates';
import { undo } from '../undo';

const entry = { amount: 2500, day: '2027-01-05', method: 'Cash', note: 'Cash' };

async function stage() {
  const world = await gardenRound();
  const backup = await world.exportText();
  await world.restoreText(backup);
  const [open, paid, skipped] = [
    await world.on('2026-12-21'),
    await world.on('2026-08-05'),
    await world.on('2027-01-07'),
  ];
  const done = await skip(world.app, [skipped.id]);
  const deleted = await deletePayment(world.app, (await world.on('2026-08-12')).paymentId);
  const ahead = (await world.on('2027-01-12')).clientId;
  await recordPayment(world.app, ahead, { ...entry, amount: 90000 });
  const [rate] = await listTaxRates(world.app);
  const [, type] = await listServiceTypes(world.app);
  // A new day, so that each action catches up first, in the same transaction.
  world.setClock('2027-01-09');
  return {
    world,
    app: world.app,
    backup,
    open,
    paid,
    skipped,
    done,
    deleted,
    ahead,
    rate,
    type,
    client: { id: open.clientId },
  };
}

async function emptyStage(options) {
  const world = await makeWorld(options);
  if (options.setUp) await world.add();
  return { world, app: world.app };
}

const ACTIONS = {
  refresh: ({ app }) => refresh(app),
  'add a client': ({ world }) =>
    saveEdit(world.app, world.adding({ startDate: '2026-12-01' }), { paidUpTo: '2026-12-20' }),
  'edit a client': async ({ world, client }) =>
    saveEdit(world.app, await world.editing(client, { frequency: 'monthly', amount: 9900 })),
  'delete a client': ({ app, client }) => deleteClient(app, client.id),
  collect: ({ app, open }) => collect(app, [open.id]),
  'collect all': ({ app, client }) => collectFromClient(app, client.id, 'owed'),
  'undo a collection': ({ app, paid }) => deletePayment(app, paid.paymentId),
  'undo from the toast': ({ app, paid }) => takeBackPayments(app, [paid.paymentId]),
  'bring a payment back': ({ app, deleted }) => bringBackPayment(app, deleted.id),
  refund: ({ app, ahead }) => refundCredit(app, ahead, entry),
  'write off': ({ app, open }) => writeOff(app, [open.id]),
  'pause one paid ahead': ({ app, ahead }) =>
    saveEdit(app, pauseEdit({ clientIds: [ahead] }, { from: '2027-01-10', through: null, ends: false })),
  'raise prices': ({ app, ahead, client }) =>
    saveEdit(
      app,
      priceRiseEdit({ clientIds: [ahead, client.id] }, { by: { percent: 5 }, step: 1 }, '2027-02-01'),
    ),
  skip: ({ app, open }) => skip(app, [open.id]),
  'undo a skip': ({ app, skipped }) => reopen(app, skipped.id),
  undo: ({ app, done }) => undo(app, done),
  note: ({ app, open }) => saveNote(app, open.id, 'Cash'),
  adjust: ({ app, open }) => adjustCharge(app, open.id, { amount: 100, dueDate: '2027-01-20' }),
  move: ({ app, open }) => moveCharges(app, [open.id], '2027-01-20'),
  'add a charge': ({ app, client }) => addOneOff(app, client.id, entry),
  'part payment': ({ app, open }) => recordPayment(app, open.clientId, { ...entry, chargeId: open.id }),
  'record a payment': ({ app, client }) => recordPayment(app, client.id, { ...entry, amount: 70000 }),
  'correct the date paid': ({ app, paid }) =>
    editPayment(app, paid.paymentId, { day: '2027-01-02', amount: 100 }),
  receipt: ({ app, paid }) => makeReceipt(app, { paymentId: paid.paymentId }),
  'change a usual amount': ({ app, type }) =>
    saveEdit(app, usualAmountEdit(type.id, { ...type, usualAmount: 5000 })),
  'delete a type': ({ app, type }) => deleteServiceType(app, type.id, null),
  'bring a type back': ({ app, type }) => bringBackServiceType(app, { ...type, id: 'gone', name: 'Gone' }),
  'edit a tax rate': ({ app, rate }) => saveEdit(app, taxRateEdit(rate.id, { ...rate, percent: 5 })),
  'delete a tax rate': ({ app, rate }) => saveEdit(app, deleteTaxRateEdit(rate.id, null)),
  settings: ({ app }) => updateProfile(app, { reminderHour: 7 }),
  logo: ({ app }) => saveLogo(app, 'data:image/png;base64,AAAA'),
  draft: ({ app }) => saveDraft(app, { clientId: null }, { name: 'Ana' }),
  'dismiss the export line': ({ app }) => dismissExportNudge(app),
  purchase: ({ app }) => app.billing.purchase('monthly'),
  restore: ({ world, backup }) => world.restoreText(backup),
  'undo a restore': ({ world }) => world.undoRestore(),
  'choose a folder': ({ app }) => chooseFolder(app, 'content://tree'),
};

test.each([
  ...Object.entries(ACTIONS).map(([name, action]) => [name, stage, action]),
  ['currency', () => emptyStage({ setUp: true }), ({ app }) => changeCurrency(app, 'CLP')],
  [
    'onboarding',
    () => emptyStage({ setUp: false }),
    ({ app }) =>
      completeOnboarding(app, {
        name: '',
        language: 'en',
        currency: 'USD',
        tax: { name: 'VAT', percent: 21, inclusive: false },
      }),
  ],
])('%s: failing each statement in turn leaves the database as it was', async (_, prepare, action) => {
  const scene = await prepare();
  const { connection } = scene.world;
  const before = connection.dump();
  let commits = 0;
  scene.app.db.onCommit(() => (commits += 1));

  for (let failAt = 1; ; failAt += 1) {
    let seen = 0;
    connection.onStatement = () => {
      if ((seen += 1) === failAt) throw new Error('disk full');
    };
    const error = await action(scene).then(
      () => null,
      (thrown) => thrown,
    );
    if (seen < failAt) break;
    expect(error?.message).toBe('disk full');
    expect(commits).toBe(0);
    expect(connection.dump()).toEqual(before);
  }
  expect(connection.dump()).not.toEqual(before);
});

test('a database that is really full keeps its state, and works again once there is room', async () => {
  const world = await gardenRound();
  const { connection } = world;
  const before = connection.dump();
  const tenYears = { frequency: 'daily', startDate: '2018-01-01' };
  connection.all('PRAGMA max_page_count = 1');
  await expect(world.add(tenYears)).rejects.toThrow('full');
  expect(connection.dump()).toEqual(before);
  connection.all('PRAGMA max_page_count = 100000');
  expect((await world.charges(await world.add(tenYears))).length).toBeGreaterThan(3000);
});
