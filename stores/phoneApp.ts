import { randomUUID } from 'expo-crypto';
import type { Database } from '@/lib/db/database';
import { billingFailure } from '@/lib/device/billingSwitch';
import { deviceRegion } from '@/lib/device/deviceLocale';
import { files } from '@/lib/device/files';
import { localBilling } from '@/lib/device/localBilling';
import { notifier } from '@/lib/device/notifier';
import { printer } from '@/lib/device/printer';
import { showProgress } from '@/lib/feedback/progress';
import { localeFor } from '@/lib/i18n/locale';
import type { App } from '@/lib/services/app';
import { useSession } from './session';

/** Wires the services to this device. */
export function phoneApp(db: Database): App {
  const now = () => new Date();
  const billing = localBilling({
    db,
    now,
    failure: billingFailure,
    describe({ id, cents }) {
      const { t, money } = localeFor({ ...useSession.getState().locale, currency: 'USD' });
      return { title: t(`paywall.${id}`), price: money(cents) };
    },
  });
  return {
    db,
    now,
    newId: randomUUID,
    region: deviceRegion(),
    billing,
    notifier,
    files,
    printer,
    showProgress,
  };
}
