import { pacer } from '@/lib/pace';
import type { BookCounts } from '@/lib/rules/entities';
import { Refusal } from '@/lib/rules/refusal';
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

/**
 * Checks every record of a backup that this app wrote, as Restore would, and keeps none of the charges: with all
 * of a large book in memory, collecting the garbage holds up a tap.
 */
export async function auditBackup(text: AsyncIterable<string>, pause = pacer()) {
  let isWhole = true;
  const counts: BookCounts = { clients: 0, charges: 0, payments: 0 };
  let records: Awaited<ReturnType<typeof checkRecords>> | undefined;
  let end: { unreadable?: true } | undefined;
  for await (const line of linesOf(text)) {
    if (!records) {
      records = await checkRecords(parsed(`${line}]}`), { pause, onFlaw: () => (isWhole = false) });
    } else if (line.startsWith(']')) {
      end = parsed(`{"charges":[${line}`);
    } else {
      const charges = await records.readCharges(parsed(`[${line.replace(/^,/, '')}]`));
      counts.charges += charges.length;
      counts.payments += charges.filter(({ status }) => status === 'collected').length;
    }
  }
  if (!records || !end) throw new Refusal('backupCutOff');
  return {
    isWhole: isWhole && !end.unreadable,
    counts: { ...counts, clients: records.rest().clients.length },
  };
}
