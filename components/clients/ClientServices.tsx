import { showService } from '@/components/terms/ServiceSheet';
import { Button } from '@/components/ui/Button';
import { Spread } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { comingText, dueSaid, pauseText, priceText, rhythmText, serviceTitle } from '@/lib/i18n/termsText';
import { currentPause } from '@/lib/rules/standing';
import type { ClientDetail } from '@/lib/services/reads/clients';

export function ClientServices({
  detail,
  onShowDropped,
}: {
  detail: ClientDetail;
  onShowDropped: () => void;
}) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const navigator = useNavigator();
  const openForm = (scheduleId: string | null) =>
    navigator.navigate('ClientForm', { clientId: detail.client.id, scheduleId });

  return (
    <>
      <Spread>
        <Text variant="caption" role="heading">
          {t('terms.services')}
        </Text>
        <Button
          testID="client-add-service"
          kind="quiet"
          icon="plus"
          label={t('terms.addShort')}
          spokenLabel={t('terms.add')}
          onPress={() => openForm(null)}
        />
      </Spread>
      <RowGroup>
        {detail.services.map((service) => {
          const { schedule, terms, price, withOldTax } = service;
          const pause = currentPause(schedule, today);
          const now = pause
            ? pauseText(locale, pause, today)
            : joined(rhythmText(locale, terms.rhythm), terms.due !== 0 && dueSaid(locale, terms.due));
          const lines = [
            joined(priceText(locale, price), now),
            withOldTax > 0 && t('taxes.newRateWaits'),
            ...comingText(locale, schedule, detail.rates, today, terms).map(({ text }) => text),
          ];
          return (
            <LinkRow
              key={schedule.id}
              testID="client-service-row"
              icon={pause ? 'pause' : 'repeat'}
              title={serviceTitle(locale, service)}
              detail={lines.filter(Boolean).join('\n')}
              onPress={() =>
                showService({ service, detail, onShowDropped, onEdit: () => openForm(schedule.id) })
              }
            />
          );
        })}
      </RowGroup>
    </>
  );
}
