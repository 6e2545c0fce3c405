import { localeFor } from '@/lib/i18n/locale';
import { addType } from '@/testing/books';
import { makeWorld } from '@/testing/world';
import { collect } from '../collecting';
import { makeHistoryCsv, makeHistoryPdf } from '../documents';
import { changeCurrency, readSession } from '../profile';
import { readChargeList } from '../reads/chargeList';
import { readFigures } from '../reads/figures';
import { makeReceipt } from '../receipts';
import { saveEdit } from '../revising';
import {
  deleteServiceType,
  listServiceTypes,
  reviewServiceType,
  saveServiceType,
  usualAmountEdit,
} from '../serviceTypes';
import { deleteTaxRateEdit, listTaxRates, saveTaxRate, taxRateEdit } from '../taxRates';

const VAT = { name: 'VAT', percent: 21, inclusive: false };
const totals = async (world, client) =>
  (await world.charges(client)).slice(0, 2).map((charge) => charge.total);
const refusalOf = (promise) =>
  promise.then(
    () => null,
    (error) => error,
  );

describe('service types', () => {
  test.each([
    ['', 'Enter a name.', 'Escribe un nombre.'],
    [' \u200b ', 'Enter a name.', 'Escribe un nombre.'],
    [
      'a'.repeat(41),
      'Too long: use at most 40 characters.',
      'Demasiado largo: usa 40 caracteres como máximo.',
    ],
    [
      '🌱'.repeat(41),
      'Too long: use at most 40 characters.',
      'Demasiado largo: usa 40 caracteres como máximo.',
    ],
    ['  JARDINERIA ', '“Jardinería” already exists.', '«Jardinería» ya existe.'],
    ['Jardineri\u0301a', '“Jardinería” already exists.', '«Jardinería» ya existe.'],
  ])('%j is refused in both languages', async (name, english, spanish) => {
    const world = await makeWorld();
    await addType(world, 'Jardinería');
    const refusal = await refusalOf(addType(world, name));
    expect(
      ['en', 'es'].map((language) => localeFor({ language, region: null, currency: 'USD' }).refusal(refusal)),
    ).toEqual([english, spanish]);
  });

  test('any script is a name, ñ is not n, and a type may change its own accent', async () => {
    const world = await makeWorld();
    for (const name of ['🌱'.repeat(40), '庭の手入れ', 'Caña', ' Cana ']) await addType(world, name);
    const { id } = await addType(world, 'cesped');
    await saveServiceType(world.app, id, { name: 'Césped', usualAmount: null, usualRhythm: null });
    expect((await listServiceTypes(world.app)).map((type) => type.name).sort()).toEqual([
      'Cana',
      'Caña',
      'Césped',
      '庭の手入れ',
      '🌱'.repeat(40),
    ]);
  });

  test('deleting one moves its clients and their charges, and changes no amount', async () => {
    const world = await makeWorld();
    const [from, to] = [await addType(world, 'Hedges'), await addType(world, 'Lawns')];
    const client = await world.add({ serviceTypeId: from.id });
    const before = await world.charges();
    await deleteServiceType(world.app, from.id, to.id);
    expect((await world.client(client)).serviceTypeId).toBe(to.id);
    expect(await world.charges()).toEqual(before.map((charge) => ({ ...charge, serviceTypeId: to.id })));
  });

  test('a new usual amount reaches the future charges of clients still on the old one', async () => {
    const world = await makeWorld();
    const type = await addType(world, 'Piano', 4000);
    const usual = await world.add({ name: 'Usual', serviceTypeId: type.id, collectionDay: 3 });
    const special = await world.add({ name: 'Special', serviceTypeId: type.id, amount: 3500 });
    const raised = { ...type, usualAmount: 4500 };
    expect(
      (await reviewServiceType(world.app, type.id, raised)).onOldAmount.map((client) => client.name),
    ).toEqual(['Usual']);
    await saveEdit(world.app, usualAmountEdit(type.id, raised));
    expect([await totals(world, usual), await totals(world, special)]).toEqual([
      [4000, 4500],
      [3500, 3500],
    ]);
    expect((await world.client(usual)).amount).toBe(4500);
  });
});

describe('tax rates', () => {
  test.each([
    [false, [4840, 4840]],
    [true, [4840, 4400]],
  ])('an edit, applied to upcoming charges: %s', async (applyToUpcoming, expected) => {
    const world = await makeWorld({ tax: VAT });
    const [{ id }] = await listTaxRates(world.app);
    const client = await world.add({ taxRateId: id, collectionDay: 3 });
    const reduced = { ...VAT, percent: 10 };
    await (applyToUpcoming
      ? saveEdit(world.app, taxRateEdit(id, reduced))
      : saveTaxRate(world.app, id, reduced));
    await world.edit(client, { name: 'Saved again' });
    expect(await totals(world, client)).toEqual(expected);
  });

  test('a second rate that reads the same is refused', async () => {
    const world = await makeWorld({ tax: VAT });
    await expect(saveTaxRate(world.app, null, { ...VAT, name: ' vat ' })).rejects.toMatchObject({
      code: 'taxRateExists',
    });
    await saveTaxRate(world.app, null, { ...VAT, inclusive: true });
  });

  test('a deleted rate is replaced for its clients and as the default', async () => {
    const world = await makeWorld({ tax: VAT });
    const [{ id }] = await listTaxRates(world.app);
    const client = await world.add({ taxRateId: id, collectionDay: 3 });
    const reduced = await saveTaxRate(world.app, null, { ...VAT, percent: 10 });
    await saveEdit(world.app, deleteTaxRateEdit(id, reduced.id));
    expect(await totals(world, client)).toEqual([4840, 4400]);
    expect((await readSession(world.app)).profile.defaultTaxId).toBe(reduced.id);
  });
});

describe('changing currency', () => {
  test('keeps face values', async () => {
    const world = await makeWorld({ currency: 'EUR' });
    const client = await world.add({ amount: 10000 });
    await world.edit(client, { amount: 20000 }, { from: '2027-06-01' });
    await changeCurrency(world.app, 'CLP');
    expect([(await world.client(client)).amount, ...(await totals(world))]).toEqual([100, 100, 100]);
    await changeCurrency(world.app, 'TND');
    expect([...(await totals(world)), (await world.schedules(client))[0].changes[0].amount]).toEqual([
      100000, 100000, 200000,
    ]);
  });

  test.each([
    ['currencyLosesFraction', 10050, 'CLP', false],
    ['currencyOverflows', 99999900, 'TND', false],
    ['currencyAfterPayments', 10000, 'CLP', true],
    [undefined, 10050, 'EUR', true],
  ])('refusal: %s', async (code, amount, currency, paid) => {
    const world = await makeWorld();
    await world.add({ amount });
    if (paid) await collect(world.app, [(await world.charges())[0].id]);
    expect((await refusalOf(changeCurrency(world.app, currency)))?.code).toBe(code);
    expect(await totals(world)).toEqual([amount, amount]);
  });
});

describe('the free tier', () => {
  test('holds two clients, inactive ones included, and services refuse what is premium', async () => {
    const world = await makeWorld({ premium: false });
    const { app } = world;
    const client = await world.add();
    await world.add({ active: false });
    await expect(world.add()).rejects.toMatchObject({ code: 'clientLimit' });
    const [{ id }] = (await collect(app, [(await world.charges())[0].id])).payments;
    const month = { kind: 'month', day: world.today(), filter: {} };
    for (const call of [
      () => makeReceipt(app, { paymentId: id }),
      () => makeHistoryPdf(app, client.id),
      () => makeHistoryCsv(app, client.id),
      () => readChargeList(app, month, 9),
    ]) {
      await expect(call()).rejects.toMatchObject({ code: 'premiumNeeded' });
    }
    expect((await readFigures(app)).month).toBeNull();
  });

  test('after a lapse every client stays editable and collectable, and none can be added', async () => {
    const world = await makeWorld({ premium: false });
    await world.app.billing.purchase('monthly');
    const [, , third] = [await world.add(), await world.add(), await world.add()];
    await world.openOn('2027-02-06T10:01');
    await expect(world.add()).rejects.toMatchObject({ code: 'clientLimit' });
    await world.edit(third, { amount: 5000 });
    expect((await collect(world.app, [(await world.charges(third))[0].id])).payments).toHaveLength(1);
    expect(await world.app.billing.restore()).toBeNull();
  });

  test.each(['offline', 'refused'])('a purchase that fails as %s leaves the user free', async (code) => {
    const world = await makeWorld({ premium: false });
    world.storeFailure = code;
    await expect(world.app.billing.purchase('yearly')).rejects.toMatchObject({ code });
    expect(await world.app.billing.current()).toBeNull();
  });
});

test.each([
  [{ name: ' ' }, 'nameMissing'],
  [{ name: 'a'.repeat(101) }, 'tooLong'],
  [{ address: 'a'.repeat(201) }, 'tooLong'],
  [{ phone: '1'.repeat(41) }, 'tooLong'],
  [{ email: 'ana@example' }, 'badEmail'],
  [{ amount: 100000000 }, 'amountTooLarge'],
  [{ collectionDay: 8 }, 'badCollectionDay'],
  [{ startDate: '2027-02-30' }, 'badDate'],
  [{ frequency: 'daily', workDays: [] }, 'noWorkDays'],
])('a client with %j is refused', async (fields, code) => {
  await expect((await makeWorld()).add(fields)).rejects.toMatchObject({ code });
});
