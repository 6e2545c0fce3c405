import { notices } from '@/lib/feedback/notices';
import { confirm } from '@/lib/feedback/sheets';
import { Refusal } from '@/lib/rules/refusal';
import { changedAnything, undo, type Undoable } from '@/lib/services/undo';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

/** Says what was done and offers Undo. An action that changed nothing leaves the earlier toast alone. */
export function offerUndo(done: Undoable, text: string): void {
  if (changedAnything(done)) notices.done(text, () => attempt((app) => undo(app, done)));
}

/** Runs a change to a payment. Where that would void a shared receipt it asks first, and gives null for a no. */
export async function mindingReceipt<Result>(
  change: (mayVoid: boolean) => Promise<Result>,
): Promise<{ result: Result } | null> {
  try {
    return { result: await change(false) };
  } catch (error) {
    if (!(error instanceof Refusal && error.code === 'receiptShared')) throw error;
    const { t, refusal } = useSession.getState().locale;
    const question = {
      title: t('receipts.voidTitle'),
      message: refusal(error),
      label: t('receipts.voidIt'),
      destructive: true,
    };
    return (await confirm(question)) ? { result: await change(true) } : null;
  }
}
