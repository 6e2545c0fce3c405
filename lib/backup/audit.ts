import { pacer } from '@/lib/pace';
import { type BookCounts, countsOf } from '@/lib/rules/entities';
import { Refusal } from '@/lib/rules/refusal';
import { checkerFor, type Loose } from './checking';
import { BACKUP_VERSION, LONG_LISTS } from './format';
import { salvageBackup } from './reader';
import { checkRecords } from './records';

async function* linesOf(text: AsyncIterable<string>): AsyncGenerator<string> {
  let begun = '';
  for await (const piece of text) {
    const [first = '', ...others] = piece.split('\n');
    begun += first;
    for (const next of others) {
      yield begun;
      begun = next;
    }
  }
  yield begun;
}

function parsed<Value>(json: string): Value {
  try {
    return JSON.parse(json) as Value;
  } catch {
    throw new Refusal('backupCutOff');
  }
}

/** The copy from before an update is the one file of an older version that the app writes. */
async function auditOlder(first: string, rest: AsyncIterable<string>) {
  async function* again() {
    yield first;
    yield* rest;
  }
  const { book, flaws } = await salvageBackup(again());
  return { isWhole: flaws.length === 0, counts: countsOf(book) };
}

/**
 * Checks every record of a backup that this app wrote, and that each payment equals its rows. It keeps none of
 * the long lists: with all of a large book in memory, collecting the garbage holds up a tap.
 */
export async function auditBackup(text: AsyncIterable<string>, pause = pacer()) {
  const lines = linesOf(text);
  const first: string = (await lines.next()).value;
  const head = parsed<Loose>(`${first}]}`);
  if (head.version !== BACKUP_VERSION) return auditOlder(first, lines);

  let isWhole = true;
  const { short, readers } = await checkRecords(head, checkerFor({ pause, onFlaw: () => (isWhole = false) }));
  const counts: BookCounts = { clients: short.clients.length, charges: 0, payments: 0 };
  const unplaced = new Map<string, number>();
  function place(id: string | null, amount: number) {
    const left = id === null ? 0 : (unplaced.get(id) ?? 0) - amount;
    if (id !== null) void (left === 0 ? unplaced.delete(id) : unplaced.set(id, left));
  }

  let [listIndex, last] = [0, ''];
  for await (const line of lines) {
    const list = LONG_LISTS[listIndex];
    if (line.startsWith(']') || !list) {
      [listIndex, last] = [listIndex + 1, line];
      continue;
    }
    const records = parsed(`[${line.replace(/^,/, '')}]`);
    if (list === 'receipts') await readers.receipts(records);
    else if (list === 'payments')
      for (const { id, amount } of await readers.payments(records)) {
        counts.payments += 1;
        place(id, -amount);
      }
    else
      for (const { paymentId, total } of await readers.charges(records)) {
        counts.charges += 1;
        place(paymentId, total);
      }
  }
  if (listIndex !== LONG_LISTS.length) throw new Refusal('backupCutOff');
  const { unreadable } = parsed<Loose>(`{"charges":[${last}`);
  return { isWhole: isWhole && !unreadable && unplaced.size === 0, counts };
}
