import { notices } from '@/lib/feedback/notices';
import { totalOf } from '@/lib/rules/money';
import type { Undoable } from '@/lib/rules/undo';
import type { App } from '@/lib/services/app';
import { undo } from '@/lib/services/chargeAction';
import { skip } from '@/lib/services/collecting';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

/** Says what was done and offers Undo. An action that changed nothing leaves the earlier toast alone. */
export function offerUndo(done: Undoable, text: string): void {
  if (done.after.length > 0) notices.done(text, () => attempt((app) => undo(app, done)));
}

export function announceCollected(done: Undoable, clientName?: string): void {
  const { t, money } = useSession.getState().locale;
  const paid = done.after.filter((charge) => charge.status === 'collected');
  const values = { amount: money(totalOf(paid)), name: clientName, count: paid.length };
  offerUndo(done, t(clientName === undefined ? 'charges.collectedMany' : 'charges.collectedFrom', values));
}

export function runCollect(action: (app: App) => Promise<Undoable>, clientName?: string): Promise<boolean> {
  return attempt(async (app) => {
    const done = await action(app);
    // The screen's own read is next in the queue. Drawing the toast first would hold the new figures back.
    await app.db.read(async () => undefined);
    await new Promise((drawn) => setTimeout(drawn, 0));
    announceCollected(done, clientName);
  });
}

export function runSkip(ids: readonly string[]): Promise<boolean> {
  return attempt(async (app) => {
    const done = await skip(app, ids);
    offerUndo(done, useSession.getState().locale.t('charges.skipped', { count: done.after.length }));
  });
}
