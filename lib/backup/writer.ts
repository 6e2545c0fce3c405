import { batchesOf } from '@/lib/pace';
import { type Backup, BACKUP_FORMAT, BACKUP_VERSION } from './format';

export const ROWS_PER_PIECE = 500;

type Pieces = Iterable<string> | AsyncIterable<string>;

interface Contents {
  exportedAt: string;
  profile: object;
  logo: string | null;
  nextReceiptNumber: number | undefined;
  entitlement: object | null;
  /** Each list as JSON arrays of some of its records. */
  lists: Record<'notificationRecords' | 'serviceTypes' | 'taxRates' | 'clients' | 'charges', Pieces>;
  /** Asked once the lists are written. */
  missedRows?: () => boolean;
}

/**
 * A backup's text, a piece at a time, so that no book is too large to write. The charges come last, with each
 * piece on a line of its own, which lets `auditBackup` read them back the same way.
 */
export async function* backupText({
  profile,
  lists: { charges, ...lists },
  missedRows,
  ...head
}: Contents): AsyncGenerator<string> {
  const businessProfile = { ...profile, logoUri: head.logo && 'logo.png' };
  yield JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, ...head, businessProfile }).slice(
    0,
    -1,
  );
  for (const [name, pieces] of Object.entries({ ...lists, charges })) {
    const lineBreak = name === 'charges' ? '\n' : '';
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

function* piecesOf(records: readonly object[]) {
  for (const batch of batchesOf(records, ROWS_PER_PIECE)) yield JSON.stringify(batch);
}

/** For a book in memory, such as one salvaged from a damaged file. */
export function bookText({ exportedAt, book }: Backup): AsyncGenerator<string> {
  const { serviceTypes, taxRates, clients, charges, ...head } = book;
  return backupText({
    exportedAt,
    ...head,
    entitlement: null,
    lists: {
      notificationRecords: [],
      serviceTypes: piecesOf(serviceTypes),
      taxRates: piecesOf(taxRates),
      clients: piecesOf(clients),
      charges: piecesOf(charges),
    },
  });
}
