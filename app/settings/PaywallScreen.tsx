import { useState } from 'react';
import { View } from 'react-native';
import { restorePurchases } from '@/flows/restoringPurchases';
import { Button } from '@/components/ui/Button';
import { Block } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { notices } from '@/lib/feedback/notices';
import { dayOf } from '@/lib/rules/days';
import { FREE_CLIENT_LIMIT } from '@/lib/rules/premium';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { buyPremium } from '@/lib/services/premium';
import { attempt } from '@/stores/attempt';
import { followDatabase, useSession } from '@/stores/session';

const BENEFITS = ['clients', 'receipts', 'history', 'reports'] as const;

const readProducts = (app: App) => app.billing.getProducts();

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const { t, date, refusal } = useLocale();
  const products = useRead(readProducts) ?? [];
  const expiresAt = useSession((session) =>
    session.premium ? (session.entitlement?.expiresAt ?? '') : null,
  );
  const [chosenId, choose] = useState<string>();
  const [status, setStatus] = useState<Refusal | 'waiting' | null>(null);
  const chosen = products.find(({ id }) => id === chosenId) ?? products[0];

  async function askStore(request: (app: App) => Promise<unknown>) {
    setStatus('waiting');
    let outcome: unknown;
    await attempt(async (app) => {
      outcome = await request(app).catch(keepRefusal);
      if (outcome instanceof Refusal) return;
      await followDatabase(app);
      notices.done(t('paywall.active'));
      if (navigation.isFocused()) navigation.goBack();
    });
    setStatus(outcome instanceof Refusal && outcome.code !== 'cancelled' ? outcome : null);
  }

  const canBuy = expiresAt === null && chosen;
  const footer = (canBuy || status instanceof Refusal) && (
    <>
      {status instanceof Refusal && <Problem text={refusal(status)} />}
      {canBuy && (
        <Button
          testID="paywall-buy"
          label={t(status === 'waiting' ? 'paywall.waiting' : 'paywall.buy')}
          onPress={() => askStore((app) => buyPremium(app, chosen.id))}
        />
      )}
    </>
  );
  return (
    <Screen title={t('paywall.title')} footer={footer}>
      <Block>
        <Text variant="caption">
          {expiresAt
            ? t('paywall.until', { date: date(dayOf(new Date(expiresAt))) })
            : t('paywall.free', { max: FREE_CLIENT_LIMIT })}
        </Text>
        <Text variant="title">{t(expiresAt === null ? 'paywall.headline' : 'paywall.active')}</Text>
        {BENEFITS.map((benefit) => (
          <Row key={benefit}>
            <Icon name="check" size={16} tone="collected" />
            <Text>{t(`benefits.${benefit}`)}</Text>
          </Row>
        ))}
      </Block>
      {expiresAt === null && (
        <View role="radiogroup" aria-label={t('settings.plan')}>
          <RowGroup>
            {products.map(({ id, title, price }) => (
              <LinkRow
                key={id}
                role="radio"
                aria-checked={id === chosen?.id}
                title={title}
                detail={price}
                endIcon={id === chosen?.id ? 'check-circle' : 'circle'}
                onPress={() => choose(id)}
              />
            ))}
          </RowGroup>
        </View>
      )}
      <Text variant="small">{t('paywall.noMoney')}</Text>
      <Button kind="quiet" label={t('paywall.restore')} onPress={() => askStore(restorePurchases)} />
    </Screen>
  );
}
