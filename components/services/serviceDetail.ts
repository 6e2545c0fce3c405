import type { ServiceTypeRow } from '@/lib/db/queries/clientRows';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';

export function serviceDetail(
  { t, money }: Locale,
  { clientCount, usualAmount, usualFrequency }: ServiceTypeRow,
): string {
  return joined(
    t('counts.clients', { count: clientCount }),
    usualAmount !== null && t('services.usually', { amount: money(usualAmount) }),
    usualFrequency && t(`frequency.${usualFrequency}`),
  );
}
