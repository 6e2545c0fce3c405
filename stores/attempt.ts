import { isDamaged } from '@/lib/db/damage';
import { notices } from '@/lib/feedback/notices';
import { Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { currentApp, useSession } from './session';

export type Failure = 'save' | 'read' | 'file' | 'document' | 'logo' | 'link';

export async function reportFailure(error: unknown, failure: Failure): Promise<void> {
  const { app, locale } = useSession.getState();
  if (error instanceof Refusal) return notices.problem(locale.refusal(error));
  console.warn(error);
  notices.problem(locale.t(`failures.${failure}`));
  if (app && (await isDamaged(app.db))) useSession.setState({ trouble: 'damaged' });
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
