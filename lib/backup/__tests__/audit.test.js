import { seededBook } from '@/testing/books';
import { fileOf } from '@/testing/files';
import { auditBackup } from '../audit';
import { textOf } from '../source';

const audit = (text) => auditBackup(textOf(fileOf(text, 5000)));

let text;
beforeAll(
  async () => (text = await (await seededBook({ seed: 1, clientCount: 10, chargeCount: 1200 })).exportText()),
);

test('an audit counts what the file holds', async () => {
  const { charges, payments } = JSON.parse(text);
  expect(await audit(text)).toEqual({
    isWhole: true,
    counts: { clients: 10, charges: charges.length, payments: payments.length },
  });
});

test.each([
  ['a bad total in the last piece', () => text.replace(/"total":(?![^]*"total":)/, '"total":1')],
  [
    'one id in two pieces',
    () => text.replace(JSON.parse(text).charges.at(-1).id, JSON.parse(text).charges[0].id),
  ],
  ['a payment that does not equal its rows', () => text.replace(/("paidAt":"[^"]+","amount":)/, '$11')],
  ['a bad currency', () => text.replace('"USD"', '"ZZZ"')],
  ['rows that could not be read', () => text.replace(/}$/, ',"unreadable":true}')],
])('%s is a flaw', async (_, spoiled) => {
  expect((await audit(spoiled())).isWhole).toBe(false);
});

test.each([
  ['no comma between two pieces', () => text.replace('\n,', '\n')],
  ['a comma before the first piece', () => text.replace('"charges":[\n', '"charges":[\n,')],
  ['text after the end', () => `${text}\n{}`],
])('%s is refused, as Restore would refuse it', async (_, spoiled) => {
  expect(() => JSON.parse(spoiled())).toThrow();
  await expect(audit(spoiled())).rejects.toMatchObject({ code: 'backupCutOff' });
});

test('a file that ends early is refused, also at the end of a piece', async () => {
  const breaks = [...text.matchAll(/\n/g)].map(({ index }) => index);
  expect(breaks.length).toBeGreaterThan(3);
  for (const end of [
    100,
    text.length - 1,
    ...breaks.flatMap((index) => [index - 1, index, index + 1, index + 2]),
  ])
    await expect(audit(text.slice(0, end))).rejects.toMatchObject({ code: 'backupCutOff' });
});
