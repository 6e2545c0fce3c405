import { rowsInScope } from '@/lib/db/queries/accounts';
import { EVERY_ROW, lateClients } from '@/lib/db/queries/clientRows';
import { getProfile } from '@/lib/db/singletons';
import { clients, profiles } from '@/lib/db/tables';
import type { Debt } from '@/lib/i18n/messageText';
import type { ClientFilter } from '@/lib/rules/chargeLists';
import { byDueDate, isOpen, isOwed } from '@/lib/rules/charges';
import type { Wordings } from '@/lib/rules/entities';
import { totalOf } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { act } from './transaction';
import { todayOf, type App } from './app';

export function readDebt(app: App, clientId: string, chargeId?: string): Promise<Debt> {
  return app.db.read(async (sql) => {
    const today = todayOf(app);
    const [client, rows] = await Promise.all([
      clients.get(sql, clientId),
      rowsInScope(sql, { windows: [[clientId, today]] }),
    ]);
    const open = rows.filter(isOpen).sort(byDueDate);
    const sentFrom = open.find(({ id }) => id === chargeId);
    return {
      client: found(client),
      owed: open.filter((row) => isOwed(row, today)),
      coming: open.filter(({ dueDate }) => dueDate > today && dueDate === sentFrom?.dueDate),
      credit: totalOf(rows.filter(({ kind }) => kind === 'credit')),
    };
  });
}

/** In the order of the overdue list by client. */
export const readLateClients = (app: App, filter: ClientFilter) =>
  app.db.read((sql) => lateClients(sql, filter, EVERY_ROW));

/** The phone cannot tell whether the message was then sent. */
export function noteReminded(app: App, clientId: string, wording: Partial<Wordings> = {}): Promise<void> {
  return act(app, async (sql) => {
    const [client, profile] = [found(await clients.get(sql, clientId)), found(await getProfile(sql))];
    await clients.update(sql, [[client, { ...client, remindedAt: app.now().toISOString() }]]);
    await profiles.update(sql, [[profile, { ...profile, ...wording }]]);
  });
}
