import { storedBookText, type Turn } from '@/lib/db/asBackup';
import { countBook } from '@/lib/db/book';
import { type AppState, getAppState, updateAppState } from '@/lib/db/singletons';
import { pacer, type Pause } from '@/lib/pace';
import { dayOf } from '@/lib/rules/days';
import { doubtedSince } from './transaction';
import { type App, todayOf } from './app';
import { rememberBelongings } from './belongings';
import { addCopy, type Copy, listCopies, tidyCopies, verdictOn } from './copies';
import { updateFolder } from './outsideFolder';

const MINUTES_BETWEEN = 30;

/** The user saved something while the book was being copied, so the copy may hold half of it. */
class BookChanged extends Error {}

/** The day's copy follows the book, but no more often than a large book can bear. */
function isFresh(newest: Copy | undefined, savedAt: string, now: Date): boolean {
  if (newest?.reason !== 'daily' || dayOf(new Date(newest.at)) !== dayOf(new Date(savedAt))) return false;
  return Math.abs(now.getTime() - Date.parse(newest.at)) < MINUTES_BETWEEN * 60_000;
}

/** Dated by the last change, so that a copy taken the next morning still stands for the day before. */
async function copyTheDay(app: App, { revision, refreshedOn }: AppState, at: string, pause: Pause) {
  // A turn for each piece, so that a tap waits for one small piece at most.
  const turn: Turn = (work) => pause().then(() => app.db.readAside(work));
  const text = storedBookText(turn, { exportedAt: at, rowsPerPiece: 125 });
  await addCopy(app, { at, reason: 'daily' }, text, async (draft) => {
    const after = await turn(getAppState);
    if (after.revision !== revision || after.refreshedOn !== refreshedOn) throw new BookChanged();
    return verdictOn(app, draft, { pause });
  });
  await app.db.write((sql) => updateAppState(sql, { copiedRevision: revision }), { quiet: true });
}

interface UpkeepOptions {
  /** Copies any change, however recent the last copy is. */
  atOnce?: boolean;
  pause?: Pause;
}

/** Takes the day's copy if one is due, thins the copies, and brings the user's folder up to date. */
export async function keepCopies(app: App, { atOnce = false, pause = pacer() }: UpkeepOptions = {}) {
  if (doubtedSince(await app.db.readAside(getAppState), todayOf(app)))
    return { changed: false, isFlawed: false };
  await rememberBelongings(app);
  // First too, so that a full disk gets back what room it can.
  let changed = await tidyCopies(app, pause);
  const state = await app.db.readAside(getAppState);
  const { savedAt, revision, copiedRevision } = state;
  const isDue =
    savedAt !== null &&
    revision !== copiedRevision &&
    (atOnce || !isFresh((await listCopies(app))[0], savedAt, app.now())) &&
    // An empty book would take the place of the day's last copy with clients in it.
    (await app.db.readAside(countBook)).clients > 0;
  if (isDue) {
    await copyTheDay(app, state, savedAt, pause).catch((error) => {
      // The change that got in the way brings the next try.
      if (!(error instanceof BookChanged)) throw error;
    });
    await tidyCopies(app, pause);
    changed = true;
  }
  if (await updateFolder(app, pause)) changed = true;
  return { changed, isFlawed: (await listCopies(app))[0]?.state === 'flawed' };
}
