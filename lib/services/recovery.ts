import type { Backup } from '@/lib/backup/format';
import type { Database } from '@/lib/db/database';
import { markSaved } from '@/lib/db/singletons';
import type { App } from './app';
import { inheritBelongings } from './belongings';
import { listCopies, relabel } from './copies';
import { type Origin, restore } from './restoring';

/** Fills a new database in place of one that will not open: from a backup, or with no book at all. */
export async function recover(app: App, old: Database, from: { backup: Backup; origin: Origin } | null) {
  await app.db.write((sql) => inheritBelongings(app, old, sql));
  // Or else the new book's first daily copy would take its place.
  const newest = (await listCopies(app)).find(({ state }) => state === 'whole' || state === 'unchecked');
  if (newest && newest.reason !== 'restore' && newest.reason !== 'lastGood')
    await relabel(app, newest, { reason: 'lastGood' });
  await (from ? restore(app, from.backup, from.origin) : app.db.write((sql) => markSaved(sql, app.now())));
}
