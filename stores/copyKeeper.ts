import { create } from 'zustand';
import { saysDamaged } from '@/lib/db/damage';
import { useProgress } from '@/lib/feedback/progress';
import { Interrupted, oneAtATime, pacer, sleep } from '@/lib/pace';
import type { App } from '@/lib/services/app';
import { keepCopies } from '@/lib/services/upkeep';
import { useSession } from './session';

const QUIET_MS = 1000;
const SLICE_MS = 8;

/** Rises when the copies change. They are files, so no commit says so. */
export const useCopiesVersion = create<number>(() => 0);

export const copiesChanged = () => useCopiesVersion.setState((version) => version + 1, true);

const inTurn = oneAtATime();
let keeper: { app: App; waiting: boolean } | null = null;

async function run(mine: NonNullable<typeof keeper>, atOnce: boolean) {
  const { app } = mine;
  // A tap is many turns in the database's queue, so the work stands aside until all of them are over.
  async function untilQuiet() {
    await sleep(0);
    while (keeper === mine && (app.db.idleMs() < QUIET_MS || useProgress.getState().tasks.length > 0))
      await sleep(QUIET_MS / 10);
    if (keeper !== mine) throw new Interrupted();
  }
  try {
    await untilQuiet();
    mine.waiting = false;
    const { changed, isFlawed } = await keepCopies(app, { atOnce, pause: pacer(SLICE_MS, untilQuiet) });
    useSession.setState({ copyTrouble: isFlawed ? 'flawed' : null });
    if (changed) copiesChanged();
  } catch (error) {
    if (keeper !== mine) return;
    console.warn(error);
    useSession.setState(saysDamaged(error) ? { trouble: 'damaged' } : { copyTrouble: 'failed' });
  }
}

/** Looks after the copies once the user has paused. Like reminders, it never blocks or fails a write. */
export function keepCopiesSoon({ atOnce = false } = {}): void {
  const mine = keeper;
  if (!mine || (mine.waiting && !atOnce)) return;
  mine.waiting = true;
  void inTurn(() => run(mine, atOnce));
}

export function startKeepingCopies(app: App): () => void {
  keeper = { app, waiting: false };
  // What was saved just before the app was last closed may have no copy yet.
  keepCopiesSoon({ atOnce: true });
  return () => (keeper = null);
}
