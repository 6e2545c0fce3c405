import { gardenRound, seededBook } from '@/testing/books';
import { expect, test } from './fixtures';
import { start } from './killable';
import { filesIn, halfWritten, untilCopied } from './storage';

const KILLS = Number(process.env.KILLS ?? 3);
const PAYMENT = 123_456;

const isCollected = (charge) => charge.status === 'collected';
const sum = (charges) => charges.reduce((total, charge) => total + charge.total, 0);

test(`killed ${KILLS} times during writes, every confirmed payment is there and none is half done`, async ({
  url,
}, testInfo) => {
  test.setTimeout(120_000 + KILLS * 30_000);
  const profile = testInfo.outputPath('profile');
  // One payment here collects some 120 charges and splits another, so a half-done one would show.
  const world = await gardenRound();
  const clients = [];
  for (let count = 0; count < Math.ceil(KILLS / 8); count += 1) {
    clients.push(
      await world.add({ name: `Debtor ${count}`, amount: 1000, frequency: 'daily', startDate: '2017-06-01' }),
    );
  }
  const before = await world.charges();
  const first = await start(profile, url);
  await first.phone.startWith(await world.exportText());
  await first.context.close();

  let confirmed = 0;
  let cutShort = 0;
  let midWrite = 0;
  for (let round = 0; round <= KILLS; round += 1) {
    const { phone, context, killAt } = await start(profile, url);
    midWrite += Number((await halfWritten(phone)).journal);
    const { charges } = await phone.exported();
    const payments = (sum(charges.filter(isCollected)) - sum(before.filter(isCollected))) / PAYMENT;
    expect(sum(charges)).toBe(sum(before));
    // The payment under way at the kill is either whole or absent.
    expect([confirmed, confirmed + 1]).toContain(payments);
    if (round > 0 && payments === confirmed) cutShort += 1;
    confirmed = payments;
    if (round === KILLS) {
      await context.close();
      break;
    }

    await phone.back();
    await phone.tap('tab-clients');
    await phone.id('search').fill('Debtor');
    await expect(phone.id('client-row')).toHaveCount(clients.length);
    await phone.openClient(clients[round % clients.length].name);
    async function readyToPay() {
      await phone.tap('payment-record');
      await phone.id('payment-amount').fill(String(PAYMENT / 100));
      await expect(phone.id('payment-preview')).toBeVisible();
      await phone.id('payment-save').click({ trial: true });
    }
    await readyToPay();
    await phone.tap('payment-save');
    await expect(phone.id('toast')).toContainText('$1,234.56');
    confirmed += 1;

    await readyToPay();
    // A third of the kills come as the transaction starts, a third just before its commit, and a third during it.
    const moment = [
      { statement: 'BEGIN IMMEDIATE' },
      { statement: 'COMMIT', hold: true },
      { statement: 'COMMIT' },
    ][round % 3];
    await killAt({ ...moment, afterMs: (round * 7) % 40 }, () => phone.tap('payment-save'));
  }
  console.log(
    `Of ${KILLS} kills, ${cutShort} came before the payment was committed, and ${midWrite} left a journal.`,
  );
  expect(midWrite).toBeGreaterThan(0);
});

const WHILE_RESTORING = [
  { call: 'write', hold: true },
  { call: 'move', hold: true },
  { statement: 'CREATE INDEX', afterMs: 5 },
  { statement: 'COMMIT', afterMs: 3 },
];
const WHILE_COPYING = [{ call: 'write', afterMs: 5 }, { call: 'move' }];

test('killed while it copies or restores, the app has the old book or the new, and every copy is whole', async ({
  url,
}, testInfo) => {
  const moments = Array.from({ length: Math.ceil(KILLS / 6) }, (_, lap) =>
    [...WHILE_RESTORING, ...WHILE_COPYING].map((moment) => ({
      moment,
      afterMs: (moment.afterMs ?? 0) + 9 * lap,
    })),
  ).flat();
  test.setTimeout(120_000 + moments.length * 40_000);
  const profile = testInfo.outputPath('profile');
  const books = [];
  for (const seed of [1, 2])
    books.push(await (await seededBook({ seed, clientCount: 40 + seed, chargeCount: 5000 })).exportText());
  const chargesOf = books.map((text) => JSON.stringify(JSON.parse(text).charges));
  const first = await start(profile, url);
  await first.phone.startWith(books[0]);
  await untilCopied(first.phone);
  await first.context.close();

  const midWrite = { journal: 0, draft: 0 };
  for (const next of [...moments, null]) {
    const { phone, context, killAt } = await start(profile, url);
    for (const [kind, left] of Object.entries(await halfWritten(phone))) midWrite[kind] += Number(left);
    const current = chargesOf.indexOf(JSON.stringify((await phone.exported()).charges));
    expect(current).not.toBe(-1);
    const copies = async () => (await filesIn(phone.page, 'copies')).filter((name) => name.includes('_'));
    expect(await copies()).toContainEqual(expect.stringContaining('_daily_'));
    if (!next) {
      // Listed again if the app renames or drops one meanwhile.
      let texts;
      await expect(async () => {
        texts = await phone.page.evaluate(
          async (names) => {
            const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('copies');
            const read = async (name) => (await (await folder.getFileHandle(name)).getFile()).text();
            return Promise.all(names.map(read));
          },
          await copies(),
        );
      }).toPass();
      for (const text of texts)
        expect(chargesOf.includes(JSON.stringify(JSON.parse(text).charges))).toBe(true);
      await context.close();
      break;
    }

    await phone.pickFile('data-restore', books[1 - current]);
    await phone.id('confirm').click({ trial: true });
    if (WHILE_RESTORING.includes(next.moment)) {
      await killAt({ ...next.moment, afterMs: next.afterMs }, () => phone.tap('confirm'));
    } else {
      await phone.tap('confirm');
      await expect(phone.id('toast')).toContainText('restored');
      await killAt({ ...next.moment, afterMs: next.afterMs }, async () => undefined);
    }
  }
  console.log(
    `Of ${moments.length} kills, ${midWrite.journal} left a journal and ${midWrite.draft} a draft.`,
  );
  expect(Math.min(midWrite.journal, midWrite.draft)).toBeGreaterThan(0);
});
