import { pacer } from '@/lib/pace';
import { type BookCounts, countsOf } from '@/lib/rules/entities';
import { checkerFor, type Loose } from './checking';
import { BACKUP_VERSION } from './format';
import { salvageParsed } from './reader';
import { joinParts, partsOf } from './lines';
import { checkRecords } from './records';

/**
 * Checks every record of a backup that this app wrote, and that each payment equals its rows. It keeps none of
 * the long lists: with all of a large book in memory, collecting the garbage holds up a tap.
 */
export async function auditBackup(text: AsyncIterable<string>, pause = pacer()) {
  const parts = partsOf(text);
  const head: Loose = (await parts.next()).value.fields;
  // The copy from before an update is the one file of an older version that the app writes.
  if (head.version !== BACKUP_VERSION) {
    const { book, flaws } = await salvageParsed(await joinParts(parts, pause, head));
    return { isWhole: flaws.length === 0, counts: countsOf(book) };
  }

  let isWhole = true;
  const { short, readers } = await checkRecords(head, checkerFor({ pause, onFlaw: () => (isWhole = false) }));
  const counts: BookCounts = { clients: short.clients.length, charges: 0, payments: 0 };
  const unplaced = new Map<string, number>();
  function place(id: string | null, amount: number) {
    const left = id === null ? 0 : (unplaced.get(id) ?? 0) - amount;
    if (id !== null) void (left === 0 ? unplaced.delete(id) : unplaced.set(id, left));
  }

  for await (const part of parts) {
    if ('fields' in part) isWhole &&= !part.fields.unreadable;
    else if (part.list === 'receipts') await readers.receipts(part.records);
    else if (part.list === 'payments')
      for (const { id, amount } of await readers.payments(part.records)) {
        counts.payments += 1;
        place(id, -amount);
      }
    else
      for (const { paymentId, total } of await readers.charges(part.records)) {
        counts.charges += 1;
        place(paymentId, total);
      }
  }
  return { isWhole: isWhole && unplaced.size === 0, counts };
}
