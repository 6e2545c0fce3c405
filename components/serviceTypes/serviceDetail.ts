import type { ServiceTypeRow } from '@/lib/db/queries/clientRows';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { rhythmText } from '@/lib/i18n/termsText';

export function serviceDetail(
  locale: Locale,
  { clientCount, usualAmount, usualRhythm }: ServiceTypeRow,
): string {
  const { t, money } = locale;
  return joined(
    t('counts.clients', { count: clientCount }),
    usualAmount !== null && t('services.usually', { amount: money(usualAmount) }),
    usualRhythm && rhythmText(locale, usualRhythm),
  );
}
