import { oneAtATime } from '@/lib/pace';
import type { App } from '@/lib/services/app';
import { alignReminders, askToRemind } from '@/lib/services/reminders';
import { useSession } from './session';

const inTurn = oneAtATime();
let waiting = false;

/** Runs after the commit and apart from it: reminders never block or fail a write. */
export function syncReminders(app: App, { rebuild = false } = {}): void {
  if (waiting && !rebuild) return;
  waiting = true;
  inTurn(async () => {
    waiting = false;
    useSession.setState({ reminderPermission: await app.notifier.permission() });
    await alignReminders(app, { rebuild });
  }).catch(console.warn);
}

export async function offerReminders(app: App): Promise<void> {
  await askToRemind(app).catch(console.warn);
  syncReminders(app);
}
