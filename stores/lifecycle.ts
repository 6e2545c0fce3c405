import { AppState } from 'react-native';
import { saysBusy, saysDamaged } from '@/lib/db/damage';
import { UnreadableDatabase } from '@/lib/db/open';
import { claimDatabase } from '@/lib/device/databaseFiles';
import { readLanguageFlag, readOnboardingFlag, saveFlags } from '@/lib/device/flags';
import { openStorage } from '@/lib/device/storage';
import { followPhoneTimeZone } from '@/lib/device/timeZone';
import { askToKeepRecords } from '@/lib/device/whereabouts';
import { localeFor } from '@/lib/i18n/locale';
import { oneAtATime } from '@/lib/pace';
import { refresh } from '@/lib/services/transaction';
import type { App } from '@/lib/services/app';
import { rememberBelongings } from '@/lib/services/belongings';
import { copyDatabaseFile, listCopies } from '@/lib/services/copies';
import { clearDrafts } from '@/lib/services/storedFiles';
import { copyBeforeUpdate } from '@/lib/services/updating';
import { doubtIn, reportFailure } from './attempt';
import { keepCopiesSoon, startKeepingCopies } from './copyKeeper';
import { phoneApp, thisPhone } from './phoneApp';
import { syncReminders } from './reminderSync';
import { followDatabase, type Trouble, useSession } from './session';

const MINUTE_MS = 60_000;

export async function checkClock(app: App): Promise<void> {
  followPhoneTimeZone();
  const error = await refresh(app).catch((thrown: unknown) => thrown);
  const doubtedSince = doubtIn(error);
  // Asked once. After that the banner, or any attempt to save, asks again.
  useSession.setState((session) => ({
    doubtedSince,
    asksAboutDate: doubtedSince !== null && (session.asksAboutDate || session.doubtedSince === null),
  }));
  // A full disk must not keep anyone from reading or exporting their records.
  if (error && !doubtedSince) await reportFailure(error, 'save');
  await followDatabase(app);
  keepCopiesSoon();
}

function watch(app: App): () => void {
  const onReadError = (error: unknown) => reportFailure(error, 'read');
  let timer: ReturnType<typeof setTimeout>;
  // Nothing signals midnight or a lapsed subscription, so look at the turn of each minute.
  function waitForNextMinute() {
    timer = setTimeout(
      () => {
        waitForNextMinute();
        if (AppState.currentState !== 'background') checkClock(app).catch(onReadError);
      },
      MINUTE_MS - (Date.now() % MINUTE_MS),
    );
  }
  waitForNextMinute();

  const foreground = AppState.addEventListener('change', (state) => {
    if (state === 'active') checkClock(app).then(() => syncReminders(app), onReadError);
  });
  const stopFollowing = app.db.onCommit(() => {
    followDatabase(app).then(() => syncReminders(app), onReadError);
    keepCopiesSoon();
  });
  const stopKeeping = startKeepingCopies(app);
  const stopSession = useSession.subscribe(({ profile, entitlement, trouble }, before) => {
    // Nothing may write to a file that turned out to be damaged.
    if (trouble) return shutDown();
    if (profile && profile.language !== before.profile?.language)
      saveFlags(profile.language).catch(console.warn);
    if (profile && !before.profile) askToKeepRecords().catch(console.warn);
    if (before.ready && entitlement !== before.entitlement) rememberBelongings(app).catch(console.warn);
  });
  return () => {
    clearTimeout(timer);
    foreground.remove();
    stopFollowing();
    stopKeeping();
    stopSession();
  };
}

let stopWatching: (() => void) | undefined;

export function shutDown(): void {
  stopWatching?.();
  stopWatching = undefined;
}

function troubleOf(error: unknown): Trouble {
  if (error instanceof UnreadableDatabase) return error.reason;
  if (saysDamaged(error)) return 'damaged';
  return saysBusy(error) ? 'busy' : 'cannotOpen';
}

async function showTrouble(error: unknown) {
  console.warn(error);
  const language = await readLanguageFlag().catch(() => undefined);
  useSession.setState(({ locale }) => ({
    trouble: troubleOf(error),
    locale: language ? localeFor({ ...locale, language }) : locale,
  }));
}

async function start(): Promise<void> {
  shutDown();
  await claimDatabase(() => useSession.setState({ trouble: 'otherTab' }));
  const phone = thisPhone();
  await clearDrafts(phone).catch(console.warn);
  const db = await openStorage({
    setAside: (file) => copyDatabaseFile(phone, file),
    beforeMigrating: (sql, version) => copyBeforeUpdate(phone, sql, version),
    hadBook: async () => (await listCopies(phone)).length > 0 || readOnboardingFlag(),
  });
  const app = phoneApp(db);
  useSession.setState({ app, ready: false, trouble: null, profile: null });
  stopWatching = watch(app);
  await checkClock(app);
  useSession.setState({ ready: true });
  syncReminders(app, { rebuild: true });
}

// Android mounts the root again when the font size changes, which can be in the middle of a launch.
const inTurn = oneAtATime();

export const launch = () => inTurn(() => start().catch(showTrouble));
