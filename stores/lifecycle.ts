import { AppState } from 'react-native';
import type { Database } from '@/lib/db/database';
import { UnreadableDatabase } from '@/lib/db/open';
import { claimDatabase } from '@/lib/device/databaseFiles';
import { readLanguageFlag, saveFlags } from '@/lib/device/flags';
import { openStorage } from '@/lib/device/storage';
import { localeFor } from '@/lib/i18n/locale';
import { refresh } from '@/lib/services/action';
import type { App } from '@/lib/services/app';
import { reportFailure } from './attempt';
import { phoneApp } from './phoneApp';
import { syncReminders } from './reminderSync';
import { followDatabase, useSession } from './session';

const MINUTE_MS = 60_000;

async function checkClock(app: App): Promise<void> {
  // A full disk must not keep anyone from reading or exporting their records.
  await refresh(app).catch((error) => reportFailure(error, 'save'));
  await followDatabase(app);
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
  });
  const stopFlags = useSession.subscribe(({ profile }, before) => {
    if (profile && profile.language !== before.profile?.language)
      saveFlags(profile.language).catch(console.warn);
  });
  return () => {
    clearTimeout(timer);
    foreground.remove();
    stopFollowing();
    stopFlags();
  };
}

let stopWatching: (() => void) | undefined;

export function shutDown(): void {
  stopWatching?.();
  stopWatching = undefined;
}

async function showTrouble(error: unknown) {
  console.warn(error);
  const language = await readLanguageFlag().catch(() => undefined);
  useSession.setState(({ locale, trouble }) => ({
    trouble:
      error instanceof UnreadableDatabase ? error.reason : trouble === 'damaged' ? trouble : 'cannotOpen',
    locale: language ? localeFor({ ...locale, language }) : locale,
  }));
}

export async function launch(open: () => Promise<Database> = openStorage): Promise<void> {
  shutDown();
  try {
    await claimDatabase(() => useSession.setState({ trouble: 'otherTab' }));
    const app = phoneApp(await open());
    useSession.setState({ app, ready: false, trouble: null });
    stopWatching = watch(app);
    await checkClock(app);
    useSession.setState({ ready: true });
    syncReminders(app, { rebuild: true });
  } catch (error) {
    await showTrouble(error);
  }
}
