import { NavigationContext } from '@react-navigation/native';
import { useCallback, useContext, useEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';
import { sharedWith } from '@/lib/rules/lists';
import { Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { reportFailure } from '@/stores/attempt';
import { currentApp, forReading, useSession } from '@/stores/session';

interface Result<Data> {
  data?: Data;
  error?: unknown;
}

/**
 * Reads now and after each commit while the screen is in view, and again when it comes back into view.
 * `read` must be stable, and a new `version` reads again.
 * The last result stays until the next arrives, and is undefined before the first.
 */
export function useRead<Data>(read: (app: App) => Promise<Data>, version?: number): Data | undefined {
  const navigation = useContext(NavigationContext);
  const premium = useSession((session) => session.premium);
  const doubtedSince = useSession((session) => session.doubtedSince);
  // A store, because React draws its changes at once. State would wait for what is being drawn in the background.
  const [store] = useState(() => createStore<Result<Data>>(() => ({})));
  const result = useStore(store);

  useEffect(() => {
    const app = forReading(currentApp());
    let latest = 0;
    let loaded = false;
    function load() {
      if (loaded && navigation?.isFocused() === false) return;
      loaded = true;
      const turn = (latest += 1);
      read(app).then(
        (data) => turn === latest && store.setState((last) => sharedWith(last, { data }), true),
        (error) => {
          // A refusal here means the screen is on its way out: its record went, or premium lapsed.
          if (turn !== latest || error instanceof Refusal) return;
          void reportFailure(error, 'read');
          store.setState({ error });
        },
      );
    }
    load();
    const stopFollowing = app.db.onCommit(load);
    let away = navigation?.isFocused() === false;
    const stopBlur = navigation?.addListener('blur', () => (away = true));
    const stopFocus = navigation?.addListener('focus', () => away && load());
    return () => {
      latest += 1;
      stopFollowing();
      stopBlur?.();
      stopFocus?.();
    };
  }, [read, store, navigation, premium, doubtedSince, version]);

  // Stale figures must not pass for current ones, so the error boundary takes over.
  if ('error' in result) throw result.error;
  return result.data;
}

const FIRST_PAGE = 30;

/** Like `useRead`, for lists. Each page reads from the top again, so rows and totals always agree. */
export function usePagedRead<Data>(read: (app: App, limit: number) => Promise<Data>) {
  const [page, setPage] = useState({ read, limit: FIRST_PAGE });
  const limit = page.read === read ? page.limit : FIRST_PAGE;
  const data = useRead(useCallback((app) => read(app, limit), [read, limit]));
  function loadMore(rowsShown: number) {
    if (rowsShown >= limit) setPage({ read, limit: limit + Math.max(2 * FIRST_PAGE, Math.floor(limit / 2)) });
  }
  return { data, loadMore };
}
