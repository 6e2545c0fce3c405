import { randomUUID } from 'expo-crypto';
import type { Database } from '@/lib/db/database';
import { billingFailure } from '@/lib/device/billingSwitch';
import { withDatabaseFile } from '@/lib/device/connections';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { files } from '@/lib/device/files';
import { localBilling } from '@/lib/device/localBilling';
import { notifier } from '@/lib/device/notifier';
import { outsideFolder } from '@/lib/device/outsideFolder';
import { printer } from '@/lib/device/printer';
import { showProgress } from '@/lib/feedback/progress';
import { localeFor } from '@/lib/i18n/locale';
import type { App, Phone } from '@/lib/services/app';
import { useSession } from './session';

const now = () => new Date();

/** Wires the services to this device. */
export const thisPhone = (): Phone => ({
  now,
  newId: randomUUID,
  region: deviceRegion(),
  notifier,
  files,
  printer,
  outside: outsideFolder,
  withDatabaseFile,
  showProgress,
});

export function phoneApp(db: Database): App {
  const billing = localBilling({
    db,
    now,
    failure: billingFailure,
    describe({ id, cents }) {
      const { t, money } = localeFor({ ...useSession.getState().locale, currency: 'USD' });
      return { title: t(`paywall.${id}`), price: money(cents) };
    },
  });
  return { ...thisPhone(), db, billing };
}
