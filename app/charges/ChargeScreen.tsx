import { useCallback } from 'react';
import { ChargeOptions } from '@/components/charges/ChargeOptions';
import { ChargePayments } from '@/components/charges/ChargePayments';
import { lateText } from '@/components/charges/rowText';
import { runCollect } from '@/components/payments/announcing';
import { Amount } from '@/components/ui/Amount';
import { AutosavedField } from '@/components/ui/AutosavedField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { layout, Spread } from '@/components/ui/Layout';
import { PriceLines } from '@/components/ui/PriceLines';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { runReopen } from '@/flows/callingOff';
import { undoCollection } from '@/flows/deletingPayments';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { partPaidText, statusText } from '@/lib/i18n/chargeText';
import { joined } from '@/lib/i18n/phrases';
import { isOpen } from '@/lib/rules/charges';
import { parseNote } from '@/lib/rules/inputs';
import { hasMoney, isPaid } from '@/lib/rules/ledger/bills';
import { totalOf } from '@/lib/rules/money';
import { saveNote } from '@/lib/services/adjusting';
import { collect } from '@/lib/services/collecting';
import { type ChargeDetail, readCharge } from '@/lib/services/reads/charges';

function MainButton(detail: ChargeDetail) {
  const { t } = useLocale();
  const { charge } = detail;
  if (isOpen(charge))
    return (
      <Button
        testID="charge-collect"
        icon="check"
        label={t('charges.markCollected')}
        onPress={() => runCollect((app) => collect(app, [charge.id]))}
      />
    );
  const isCollected = charge.status === 'collected';
  const label = t(
    isCollected
      ? 'charges.undoCollection'
      : charge.cancelReason === 'skipped'
        ? 'charges.undoSkip'
        : 'charges.reopen',
  );
  return (
    <Button
      kind="second"
      icon="rotate-ccw"
      label={label}
      onPress={() => (isCollected ? undoCollection : runReopen)(detail)}
    />
  );
}

export function ChargeScreen({ route, navigation }: ScreenProps<'Charge'>) {
  const { id } = route.params;
  const locale = useLocale();
  const { t, date } = locale;
  const today = useToday();
  const detail = useRead(useCallback((app) => readCharge(app, id), [id]));
  if (!detail) return <GoneScreen title={t('charges.title')} record={detail} />;
  const { bill, charge, client, serviceName } = detail;

  return (
    <Screen title={t('charges.title')} footer={<MainButton {...detail} />}>
      <Block testID="charge-summary">
        <Spread>
          <Text variant="caption">{t('charges.dueOn', { date: date(charge.dueDate, 'full') })}</Text>
          <Badge
            tone={charge.status === 'cancelled' ? 'muted' : charge.status}
            label={statusText(locale, charge)}
          />
        </Spread>
        <Spread>
          <Amount value={isPaid(bill) ? bill.total : charge.total} size={48} />
          {charge.status === 'overdue' && (
            <Text variant="tag" tone="overdue">
              {lateText(locale, charge.dueDate, today)}
            </Text>
          )}
        </Spread>
        {hasMoney(bill) && !isPaid(bill) && (
          <Text variant="small" tone="pending">
            {partPaidText(locale, totalOf(bill.paid), bill.total)}
          </Text>
        )}
        <LinkRow
          title={joined(client.name, serviceName)}
          detail={joined(
            bill.kind === 'oneOff' && t('kinds.oneOff'),
            bill.visitDate !== bill.dueDate &&
              t('charges.visitOn', { date: date(bill.visitDate, 'withWeekday') }),
          )}
          style={layout.flush}
          onPress={() => navigation.navigate('Client', { id: client.id }, { pop: true })}
        />
      </Block>
      <PriceLines price={bill} />
      <AutosavedField
        testID="charge-note"
        multiline
        label={t('columns.note')}
        placeholder={t('charges.notePlaceholder')}
        stored={bill.note}
        rule={parseNote}
        save={(app, note) => saveNote(app, bill.id, note)}
      />
      <ChargePayments {...detail} />
      <ChargeOptions {...detail} />
    </Screen>
  );
}
