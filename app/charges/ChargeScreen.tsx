import { useCallback } from 'react';
import { runCollect } from '@/components/charges/chargeActions';
import { ChargeOptions } from '@/components/charges/ChargeOptions';
import { PriceLines } from '@/components/charges/PriceLines';
import { lateText } from '@/components/charges/rowText';
import { Amount } from '@/components/ui/Amount';
import { AutosavedField } from '@/components/ui/AutosavedField';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { GoneScreen } from '@/components/ui/GoneScreen';
import { Spread } from '@/components/ui/Layout';
import { LinkRow } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { notices } from '@/lib/feedback/notices';
import { statusText } from '@/lib/i18n/chargeText';
import { joined } from '@/lib/i18n/phrases';
import { isOpen } from '@/lib/rules/charges';
import { readNote } from '@/lib/rules/inputs';
import { collect, saveNote, undoCollection, undoSkip } from '@/lib/services/collecting';
import { readCharge } from '@/lib/services/reads/clients';
import { attempt } from '@/stores/attempt';

export function ChargeScreen({ route, navigation }: ScreenProps<'Charge'>) {
  const { id } = route.params;
  const locale = useLocale();
  const { t, date } = locale;
  const today = useToday();
  const detail = useRead(useCallback((app) => readCharge(app, id), [id]));
  if (!detail) return <GoneScreen title={t('charges.title')} record={detail} />;
  const { charge, client, serviceType } = detail;

  const takeBack = () =>
    attempt(async (app) => {
      const openId = await undoCollection(app, id);
      notices.done(t('charges.reopened'));
      if (openId !== id) navigation.replace('Charge', { id: openId });
    });
  const footer = isOpen(charge) ? (
    <Button
      testID="charge-collect"
      icon="check"
      label={t('charges.markCollected')}
      onPress={() => runCollect((app) => collect(app, [id]), client.name)}
    />
  ) : charge.status === 'collected' ? (
    <Button kind="second" icon="rotate-ccw" label={t('charges.undoCollection')} onPress={takeBack} />
  ) : (
    charge.cancelReason === 'skipped' && (
      <Button
        kind="second"
        icon="rotate-ccw"
        label={t('charges.undoSkip')}
        onPress={() => attempt((app) => undoSkip(app, id))}
      />
    )
  );

  return (
    <Screen title={t('charges.title')} footer={footer}>
      <Block testID="charge-summary">
        <Spread>
          <Text variant="caption">{t('charges.dueOn', { date: date(charge.dueDate, 'full') })}</Text>
          <Badge
            tone={charge.status === 'cancelled' ? 'muted' : charge.status}
            label={statusText(locale, charge)}
          />
        </Spread>
        <Spread>
          <Amount value={charge.total} size={48} />
          {charge.status === 'overdue' && (
            <Text variant="tag" tone="overdue">
              {lateText(locale, charge.dueDate, today)}
            </Text>
          )}
        </Spread>
        <LinkRow
          title={joined(client.name, serviceType?.name)}
          detail={charge.kind === 'scheduled' ? undefined : t(`charges.${charge.kind}`)}
          style={{ paddingVertical: 0, marginVertical: -8 }}
          onPress={() => navigation.navigate('Client', { id: client.id }, { pop: true })}
        />
      </Block>
      <PriceLines price={charge} />
      <AutosavedField
        testID="charge-note"
        multiline
        label={t('columns.note')}
        placeholder={t('charges.notePlaceholder')}
        stored={charge.note}
        rule={readNote}
        save={(app, note) => saveNote(app, id, note)}
      />
      <ChargeOptions {...detail} />
    </Screen>
  );
}
