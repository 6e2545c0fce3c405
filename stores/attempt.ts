import { isDamaged, saysDamaged, saysFull } from '@/lib/db/damage';
import { notices } from '@/lib/feedback/notices';
import { Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { currentApp, useSession } from './session';

export type Failure = 'save' | 'read' | 'file' | 'document' | 'logo' | 'link';

export function failureText(error: unknown, failure: Failure): string {
  const { locale } = useSession.getState();
  if (error instanceof Refusal) return locale.refusal(error);
  return locale.t(`failures.${saysFull(error) ? 'full' : failure}`);
}

export const doubtIn = (error: unknown) =>
  (error instanceof Refusal && error.code === 'dateInDoubt' && error.details.day) || null;

export async function reportFailure(error: unknown, failure: Failure): Promise<void> {
  const doubtedSince = doubtIn(error);
  if (doubtedSince) return useSession.setState({ doubtedSince, asksAboutDate: true });
  notices.problem(failureText(error, failure));
  if (error instanceof Refusal) return;
  console.warn(error);
  const { app, trouble } = useSession.getState();
  if (app && !trouble && (saysDamaged(error) || (await isDamaged(app.db))))
    useSession.setState({ trouble: 'damaged' });
}

/** Runs something that the user asked for. If it fails, a toast says why, and the screen stays as it was. */
export async function attempt(
  work: (app: App) => Promise<unknown>,
  failure: Failure = 'save',
): Promise<boolean> {
  try {
    await work(currentApp());
    return true;
  } catch (error) {
    await reportFailure(error, failure);
    return false;
  }
}
