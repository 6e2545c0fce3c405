import { batchesOf } from '@/lib/pace';
import { dayOf } from '@/lib/rules/days';
import type { Client, Schedule } from '@/lib/rules/entities';
import { groupedBy } from '@/lib/rules/lists';
import { scheduleSchema } from '@/lib/rules/schemas';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION, LONG_LISTS } from './format';
import { specTermsOf } from './specTerms';

export const ROWS_PER_PIECE = 500;

/** JSON arrays, each of some of a list's records. */
export type Pieces = Iterable<string> | AsyncIterable<string>;

interface Contents {
  version: number;
  exportedAt: string;
  profile: object;
  logo: string | null;
  nextReceiptNumber: number | undefined;
  entitlement: object | null;
  /** Schedules come before clients, and the long lists last. */
  lists: Record<string, Pieces>;
  /** Asked once the lists are written. */
  missedRows?: () => boolean;
}

function withSpecTerms(lists: Contents['lists'], exportedAt: string): Contents['lists'] {
  const seen: Schedule[] = [];
  async function* schedules() {
    for await (const piece of lists.schedules ?? []) {
      seen.push(
        ...(JSON.parse(piece) as unknown[]).flatMap((record) => scheduleSchema.safeParse(record).data ?? []),
      );
      yield piece;
    }
  }
  async function* clients() {
    const [byClient, today] = [groupedBy(seen, ({ clientId }) => clientId), dayOf(new Date(exportedAt))];
    for await (const piece of lists.clients ?? [])
      yield JSON.stringify(
        (JSON.parse(piece) as Client[]).map((client) => ({
          ...client,
          ...specTermsOf(byClient.get(client.id) ?? [], today),
        })),
      );
  }
  return lists.schedules ? { ...lists, schedules: schedules(), clients: clients() } : lists;
}

/**
 * A backup's text, a piece at a time, so that no book is too large to write. Each piece of a long list is on a
 * line of its own, which lets `lines.ts` read them back the same way.
 */
export async function* backupText({ profile, lists, missedRows, ...head }: Contents): AsyncGenerator<string> {
  const businessProfile = { ...profile, logoUri: head.logo && 'logo.png' };
  yield JSON.stringify({ format: BACKUP_FORMAT, ...head, businessProfile }).slice(0, -1);
  for (const [name, pieces] of Object.entries(withSpecTerms(lists, head.exportedAt))) {
    const lineBreak = LONG_LISTS.some((long) => long === name) ? '\n' : '';
    let comma = '';
    yield `,"${name}":[`;
    for await (const piece of pieces) {
      yield lineBreak + comma + piece.slice(1, -1);
      comma = ',';
    }
    yield `${lineBreak}]`;
  }
  yield missedRows?.() ? ',"unreadable":true}' : '}';
}

/** A backup's lists, in the order in which they are written. */
export const LISTS = [
  'serviceTypes',
  'taxRates',
  'pastLogos',
  'schedules',
  'clients',
  'refunds',
  'deletedPayments',
  ...LONG_LISTS,
] as const;

function* piecesOf(records: readonly object[]) {
  for (const batch of batchesOf(records, ROWS_PER_PIECE)) yield JSON.stringify(batch);
}

/** For a book in memory, such as one salvaged from a damaged file. */
export function bookText({ exportedAt, book }: Backup): AsyncGenerator<string> {
  const { profile, logo, nextReceiptNumber } = book;
  return backupText({
    version: BACKUP_VERSION,
    exportedAt,
    profile,
    logo,
    nextReceiptNumber,
    entitlement: null,
    lists: {
      notificationRecords: [],
      ...Object.fromEntries(LISTS.map((name) => [name, piecesOf(book[name])])),
    },
  });
}
