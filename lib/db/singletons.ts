import type { Day } from '@/lib/rules/days';
import { CURRENT_LOGO, type Entitlement, type Profile } from '@/lib/rules/entities';
import type { ExportHistory } from '@/lib/rules/exportNudge';
import type { Sql } from './database';
import { entitlements, logos, profiles, type ReceiptMark } from './tables';

/** What the phone knows about its book. Of this, only the receipt number travels in a backup. */
export interface AppState extends ExportHistory {
  nextReceiptNumber: number;
  /** The day that statuses and schedules were last brought up to. */
  refreshedOn: Day | null;
  savedAt: string | null;
  /** Rises with everything that the user saves. The next three hold it as of the last of each. */
  revision: number;
  copiedRevision: number | null;
  exportedRevision: number | null;
  restoredRevision: number | null;
  /** The newest backup known to be off the phone: when it was made, and how many payments it holds. */
  safeThrough: string | null;
  safePayments: number;
  /** The step that "Undo restore" or "Redo restore" takes back, and the date of the copy that it brings. */
  keptBefore: 'restore' | 'undo' | null;
  keptAt: string | null;
  /** The days between a restored copy and its restore, until the user has gone through them. */
  fellDueFrom: Day | null;
  fellDueTo: Day | null;
  /** The address of the folder that the user picked for copies. */
  folder: string | null;
  folderFailedAt: string | null;
  /** The jumps forward of the date that a step back could still undo, as JSON. */
  leaps: string;
  /** The day that a leap was undone, until the user has said what to do with the records dated after it. */
  misdatedOn: Day | null;
  /** When the app asked for the business details that receipts show. It asks once. */
  detailsAskedOn: Day | null;
}

/** What every write needs to know. */
export type DateState = Pick<AppState, 'firstUsedOn' | 'refreshedOn' | 'leaps'>;

export const getAppState = (sql: Sql) => sql.one<AppState>('SELECT * FROM app_state');

export function updateAppState(sql: Sql, changes: Partial<AppState>): Promise<void> {
  const assignments = Object.keys(changes).map((field) => `${field} = ?`);
  return sql.run(`UPDATE app_state SET ${assignments.join(', ')}`, Object.values(changes));
}

/** Notes that the user is changing the book. */
export const markSaved = (sql: Sql, at: Date) =>
  sql.one<DateState & { revision: number }>(
    'UPDATE app_state SET savedAt = ?, revision = revision + 1 RETURNING revision, firstUsedOn, refreshedOn, leaps',
    [at.toISOString()],
  );

export const raiseReceiptMark = (sql: Sql, { id, next }: ReceiptMark) =>
  sql.run(
    'INSERT INTO receipt_marks VALUES (?, ?) ON CONFLICT (id) DO UPDATE SET next = max(next, excluded.next)',
    [id, next],
  );

export const getProfile = async (sql: Sql): Promise<Profile | null> => (await profiles.list(sql))[0] ?? null;

export const getLogo = async (sql: Sql) => (await logos.get(sql, CURRENT_LOGO))?.dataUri ?? null;

export function setLogo(sql: Sql, dataUri: string | null): Promise<void> {
  return dataUri === null
    ? logos.remove(sql, [CURRENT_LOGO])
    : logos.save(sql, [{ id: CURRENT_LOGO, dataUri }]);
}

/** Before the logo changes, the receipts that are frozen with it get a copy of their own. */
export async function keepLogoForReceipts(sql: Sql, id: string): Promise<void> {
  const frozen = 'logoId = ?2 AND coalesce(sharedAt, voidedAt) IS NOT NULL';
  await sql.run(
    `INSERT INTO past_logos SELECT ?1, dataUri FROM logo WHERE EXISTS (SELECT 1 FROM receipts WHERE ${frozen})`,
    [id, CURRENT_LOGO],
  );
  await sql.run(`UPDATE receipts SET logoId = ?1 WHERE ${frozen}`, [id, CURRENT_LOGO]);
}

export async function getEntitlement(sql: Sql): Promise<Entitlement | null> {
  const row = await entitlements.get(sql, 'entitlement');
  return (
    row && {
      isPremium: row.isPremium,
      productId: row.productId,
      expiresAt: row.expiresAt,
      checkedAt: row.checkedAt,
    }
  );
}

export const setEntitlement = (sql: Sql, entitlement: Entitlement) =>
  entitlements.save(sql, [{ ...entitlement, id: 'entitlement' }]);
