import { runCollect } from '@/components/charges/chargeActions';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Spread } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { type Client, EVERY_WEEKDAY } from '@/lib/rules/entities';
import { priceOf } from '@/lib/rules/money';
import { collectFromClient } from '@/lib/services/collecting';
import type { ClientDetail } from '@/lib/services/reads/clients';
import { StandingBadge } from './ClientCard';

function billedOn({ t, weekday }: Locale, { frequency, collectionDay, workDays }: Client): string | false {
  if (frequency === 'monthly') return t('clients.dayOfMonth', { day: collectionDay });
  if (frequency !== 'daily') return weekday(collectionDay);
  return (
    workDays.length < EVERY_WEEKDAY.length && workDays.map((day) => weekday(day, 'weekdayShort')).join(', ')
  );
}

/** Who the client is, what they owe, and their terms. */
export function ClientSummary({ client, serviceType, tax, owed, groups }: ClientDetail) {
  const locale = useLocale();
  const { t, money, date, taxLabel } = locale;
  const today = useToday();
  const oldest = groups[0]?.rows[0];
  const standing = oldest?.status === 'overdue' ? 'overdue' : client.active ? 'upToDate' : 'inactive';
  const price = money(priceOf(client.amount, tax).total);
  return (
    <Block testID="client-summary">
      <Text variant="strong" role="heading">
        {client.name}
      </Text>
      <Spread>
        <Text variant="caption">{t('clients.owes')}</Text>
        <StandingBadge standing={standing} />
      </Spread>
      <Amount testID="client-owed" value={owed.total} size={48} />
      <Text variant="small" tone="ink">
        {joined(serviceType?.name, t(`frequency.${client.frequency}`), billedOn(locale, client))}
      </Text>
      <Text variant="small">
        {joined(
          tax ? t('clients.priceWithTax', { amount: price, tax: taxLabel(tax) }) : price,
          t(client.startDate > today ? 'clients.starts' : 'clients.since', { date: date(client.startDate) }),
          !client.active && standing === 'overdue' && t('standing.inactive'),
        )}
      </Text>
      {client.address !== '' && (
        <Text variant="small" selectable>
          {client.address}
        </Text>
      )}
      {owed.count > 0 && (
        <Button
          compact
          icon="check"
          label={t('clients.collectAll')}
          onPress={() => runCollect((app) => collectFromClient(app, client.id, 'owed'), client.name)}
        />
      )}
    </Block>
  );
}
