import { draftMessage } from '@/lib/i18n/messageText';
import { wordingOf } from '@/lib/rules/wording';
import { makeWorld } from '@/testing/world';
import { adjustCharge } from '../adjusting';
import { localeOf } from '../app';
import { noteReminded, readDebt, readLateClients } from '../chasing';
import { collect, collectFromClient } from '../collecting';
import { readSession, updateProfile } from '../profile';

let world, ana, patel;

beforeEach(async () => {
  world = await makeWorld({ name: 'Green Leaf' });
  ana = await world.add({ amount: 9600, startDate: '2026-12-28' });
  patel = await world.add({ name: 'Mrs Patel', amount: 1600, startDate: '2027-01-04' });
});

async function draftFor({ id }, chargeId) {
  const { profile } = await readSession(world.app);
  return draftMessage(localeOf(world.app, profile), profile, await readDebt(world.app, id, chargeId));
}

async function send(client, edit) {
  const { text, facts, kind } = await draftFor(client);
  await noteReminded(world.app, client.id, { [kind]: wordingOf(edit(text), facts) });
}

test('sent from a charge due in 26 days, it asks for the 192.00 that is owed, and says how to pay', async () => {
  const { id, dueDate } = await world.on('2027-02-01', ana);
  await adjustCharge(world.app, id, { amount: 12100, dueDate });
  await updateProfile(world.app, { howToPay: 'Zelle: 555 0100' });
  expect((await draftFor(ana, id)).text.split('\n')).toEqual([
    'Hello Ana Ruiz, this is a friendly reminder that there is $192.00 to pay:',
    'Dec 28, 2026: $96.00',
    'Jan 4, 2027: $96.00',
    'Not yet due, and not included. Feb 1, 2027: $121.00',
    'Zelle: 555 0100',
    'If you have already paid, please ignore this. Thank you!',
    'Green Leaf',
  ]);
});

test('with nothing owed it gives notice, and never in the words for a debt', async () => {
  await send(ana, (text) => text.replace('this is a friendly reminder that there is', 'you are late with'));
  await collectFromClient(world.app, ana.id, 'owed');
  expect((await draftFor(ana, (await world.on('2027-01-11', ana)).id)).text).toMatch(
    /nothing is owed.*\$96\.00.*not yet due:\nJan 11/,
  );
  expect(await draftFor(ana)).toBeNull();
});

test('credit comes off what is asked', async () => {
  await collect(world.app, [(await world.on('2026-12-28')).id]);
  const { id, dueDate } = await world.on('2026-12-28');
  await adjustCharge(world.app, id, { amount: 6000, dueDate });
  expect((await draftFor(ana)).text).toContain('$60.00 to pay:\nJan 4, 2027: $96.00\nYour credit: -$36.00');
});

test('the user’s wording reaches the next client with their own facts, twice over, and survives a restore', async () => {
  await send(ana, (text) => text.replace('Hello Ana Ruiz', 'Hi Ana').replace(/If you.*/, 'Cheers!'));
  await send(patel, (text) => text.replace('friendly ', ''));
  await updateProfile(world.app, { howToPay: 'Cash is fine.' });
  await world.edit(patel, { phone: '555 0199' });
  await world.restoreText(await world.exportText());
  expect((await draftFor(patel)).text).toBe(
    'Hi Mrs Patel, this is a reminder that there is $16.00 to pay:\nJan 4, 2027: $16.00\nCheers!\nGreen Leaf\nCash is fine.',
  );
  expect(await readLateClients(world.app, {})).toMatchObject(
    [ana, patel].map(({ id }) => ({ id, remindedAt: world.now.toISOString() })),
  );
});

test.each([
  ['a surname', (text) => text.replace('Ana Ruiz', 'Sra. Ruíz')],
  ['a line of its charges', (text) => text.replace('Dec 28, 2026: $96.00\n', '')],
  ['another amount', (text) => text.replace('$192.00', '$150')],
  ['the amount with no sign', () => 'Can you send the 192 today?'],
  ['one of its days', (text) => `${text} I knocked on Jan 4.`],
])('a message in which the user typed %s is not kept for other clients', async (_, edit) => {
  const { text, facts } = await draftFor(ana);
  expect(wordingOf(edit(text), facts)).toBeNull();
});

test.each(['Al', 'name', 'A (b) $& [c]', 'The Smiths'])(
  'a client called %s changes no other word',
  async (name) => {
    await send(await world.edit(ana, { name }), (text) => `${text}\nAll the best. The end`);
    expect((await draftFor(patel)).text).toMatch(
      /^Hello Mrs Patel, .*\$16\.00 to pay.*\nAll the best\. The end$/s,
    );
  },
);
