import { create } from 'zustand';
import type { UnreadableDatabase } from '@/lib/db/open';
import { deviceLocale } from '@/lib/device/deviceLocale';
import type { NotificationPermission } from '@/lib/device/ports';
import { type Locale, localeFor } from '@/lib/i18n/locale';
import { type Day, dayOf, timeOn } from '@/lib/rules/days';
import type { Entitlement, Profile, ServiceType } from '@/lib/rules/entities';
import { sharedWith } from '@/lib/rules/lists';
import { hasPremium } from '@/lib/rules/premium';
import { found } from '@/lib/rules/refusal';
import { type App, localeOf, todayOf } from '@/lib/services/app';
import { readSession } from '@/lib/services/profile';

export type Trouble = UnreadableDatabase['reason'] | 'otherTab' | 'busy' | 'cannotOpen';

interface Session {
  app: App | null;
  ready: boolean;
  trouble: Trouble | null;
  /** Null until onboarding is done. */
  profile: Profile | null;
  entitlement: Entitlement | null;
  serviceTypes: ServiceType[];
  premium: boolean;
  today: Day;
  locale: Locale;
  reminderPermission: NotificationPermission | null;
  /** The last day of use, while the user has yet to say that the phone's date is right. */
  doubtedSince: Day | null;
  asksAboutDate: boolean;
  /** Not in the database, since a full disk is one of its causes. */
  copyTrouble: 'failed' | 'flawed' | null;
}

export const useSession = create<Session>(() => ({
  app: null,
  ready: false,
  trouble: null,
  profile: null,
  entitlement: null,
  serviceTypes: [],
  premium: false,
  today: dayOf(new Date()),
  locale: localeFor(deviceLocale()),
  reminderPermission: null,
  doubtedSince: null,
  asksAboutDate: false,
  copyTrouble: null,
}));

export const currentApp = (): App => found(useSession.getState().app);

/** While the date is in doubt, the book is shown as it stood on the last day of use. */
export function forReading(app: App): App {
  const { doubtedSince } = useSession.getState();
  return doubtedSince ? { ...app, now: () => timeOn(doubtedSince) } : app;
}

export async function followDatabase(app: App): Promise<void> {
  const { profile, entitlement, serviceTypes } = await readSession(app);
  useSession.setState((session) => ({
    profile: sharedWith(session.profile, profile),
    entitlement: sharedWith(session.entitlement, entitlement),
    serviceTypes: sharedWith(session.serviceTypes, serviceTypes),
    premium: hasPremium(entitlement, forReading(app).now()),
    today: todayOf(forReading(app)),
    locale: profile ? localeOf(app, profile) : session.locale,
  }));
}
