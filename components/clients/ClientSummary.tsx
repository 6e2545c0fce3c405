import { runCollect } from '@/components/payments/announcing';
import { askToRefund } from '@/components/payments/editing';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Spread } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { aheadText } from '@/lib/i18n/chargeText';
import { joined } from '@/lib/i18n/phrases';
import { sumTallies } from '@/lib/rules/money';
import { collectFromClient } from '@/lib/services/collecting';
import type { ClientDetail } from '@/lib/services/reads/clients';
import { StandingBadge } from './ClientCard';

/** Who the client is, and their one balance: what they owe, or else how far ahead they are. */
export function ClientSummary({ client, standing, tallies: { owed, made }, ahead }: ClientDetail) {
  const locale = useLocale();
  const { t, money } = locale;
  const today = useToday();
  const debt = sumTallies([owed, made]);
  const showsAhead = debt.count === 0 && ahead.total > 0;
  const contact = joined(client.address, client.phone, client.email);
  return (
    <Block testID="client-summary">
      <Text variant="strong" role="heading">
        {client.name}
      </Text>
      <Spread>
        <Text variant="caption">{t(showsAhead ? 'clients.hasPaid' : 'clients.owes')}</Text>
        <StandingBadge standing={standing} />
      </Spread>
      <Amount
        testID={showsAhead ? 'client-ahead' : 'client-owed'}
        value={showsAhead ? ahead.total : owed.total}
        size={48}
      />
      {made.count > 0 && (
        <Text variant="small" tone="ink">
          {t('clients.notYetDue', { count: made.count, amount: money(made.total) })}
        </Text>
      )}
      {ahead.total > 0 && (
        <Text variant="small" tone="ink">
          {joined(
            ahead.paidTo
              ? aheadText(locale, ahead, today)
              : !showsAhead && t('clients.aheadBy', { amount: money(ahead.total) }),
            ahead.credit > 0 && t('clients.credit', { amount: money(ahead.credit) }),
          )}
        </Text>
      )}
      {contact !== '' && (
        <Text variant="small" selectable>
          {contact}
        </Text>
      )}
      {client.notes !== '' && (
        <Text variant="small" selectable>
          {client.notes}
        </Text>
      )}
      {debt.count > 0 && (
        <Button
          compact
          icon="check"
          label={joined(t('clients.collectAll'), made.count > 0 && money(debt.total))}
          onPress={() => runCollect((app) => collectFromClient(app, client.id, 'owed'))}
        />
      )}
      {ahead.credit > 0 && (
        <Button
          testID="client-refund"
          compact
          kind="second"
          label={t('refunds.make')}
          onPress={() => askToRefund(client, ahead.credit)}
        />
      )}
    </Block>
  );
}
