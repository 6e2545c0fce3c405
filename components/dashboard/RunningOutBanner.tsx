import { pick } from '@/components/sheets/Picker';
import { Banner } from '@/components/ui/Banner';
import { useNavigator } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import type { RunningOut } from '@/lib/db/queries/clientRows';
import { aheadText } from '@/lib/i18n/chargeText';

/** Clients who paid ahead, and will soon need asking again. */
export function RunningOutBanner({ clients }: { clients: readonly RunningOut[] }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const navigator = useNavigator();
  const [first] = clients;
  if (!first) return null;
  const open = (id: string) => navigator.navigate('Client', { id });
  const options = clients.map((client) => ({
    value: client.id,
    label: client.name,
    detail: aheadText(locale, client, today),
  }));
  const isOne = clients.length === 1;
  return (
    <Banner
      testID="running-out"
      icon="battery"
      text={
        isOne
          ? t('dashboard.runningOut', { name: first.name, ahead: options[0]?.detail })
          : t('dashboard.runningOutMany', { count: clients.length })
      }
      onPress={() =>
        isOne ? open(first.id) : pick({ title: t('dashboard.runningOutTitle'), options, value: '' }, open)
      }
    />
  );
}
