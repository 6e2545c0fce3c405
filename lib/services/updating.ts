import { storedBookText, within } from '@/lib/db/asBackup';
import type { Sql } from '@/lib/db/database';
import type { AppState } from '@/lib/db/singletons';
import type { Phone } from './app';
import { addCopy, copyBefore, listCopies, verdictOn } from './copies';

/** Runs before a migration. A migration that fails is tried at each launch, and must not copy each time. */
export async function copyBeforeUpdate(phone: Phone, sql: Sql, version: number): Promise<void> {
  const { savedAt, keptBefore, keptAt } = await sql.one<Pick<AppState, 'savedAt' | 'keptBefore' | 'keptAt'>>(
    'SELECT savedAt, keptBefore, keptAt FROM app_state',
  );
  const copies = await listCopies(phone);
  if (version === 1 && keptBefore && keptAt && !copies.some(({ at }) => at === keptAt)) {
    const text = storedBookText(within(sql), { exportedAt: keptAt, prefix: 'kept_' });
    await addCopy(phone, { at: keptAt, reason: 'restore' }, text, (draft) => verdictOn(phone, draft));
  }
  if (savedAt !== null && !(copies[0]?.reason === 'update' && copies[0].at >= savedAt))
    await copyBefore(phone, sql, 'update');
}
