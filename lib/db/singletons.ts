import type { Day } from '@/lib/rules/days';
import type { Entitlement, Profile } from '@/lib/rules/entities';
import type { Sql } from './database';
import { entitlements, logos, profiles } from './tables';

export interface AppState {
  nextReceiptNumber: number;
  /** The day that statuses and schedules were last brought up to. */
  refreshedOn: Day | null;
  savedAt: string | null;
  firstUsedOn: Day | null;
  exportedAt: string | null;
  nudgeDismissedOn: Day | null;
  /** Which step put the kept copy aside, if there is one. */
  keptBefore: 'restore' | 'undo' | null;
  keptAt: string | null;
}

export const getAppState = (sql: Sql) => sql.one<AppState>('SELECT * FROM app_state');

export function updateAppState(sql: Sql, changes: Partial<AppState>): Promise<AppState> {
  const assignments = Object.keys(changes).map((field) => `${field} = ?`);
  return sql.one<AppState>(
    `UPDATE app_state SET ${assignments.join(', ')} RETURNING *`,
    Object.values(changes),
  );
}

export const getProfile = async (sql: Sql): Promise<Profile | null> => (await profiles.list(sql))[0] ?? null;

export const getLogo = async (sql: Sql) => (await logos.get(sql, 'logo'))?.dataUri ?? null;

export function setLogo(sql: Sql, dataUri: string | null): Promise<void> {
  return dataUri === null ? logos.remove(sql, ['logo']) : logos.save(sql, [{ id: 'logo', dataUri }]);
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
