import { useCallback } from 'react';
import { Line } from '@/components/charges/PriceLines';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { totalOf } from '@/lib/rules/money';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { Entry } from '@/lib/services/adjusting';
import { previewPayment } from '@/lib/services/payments';

const CHARGES_NAMED = 5;

/** Which charges a payment would pay. */
export function PaymentPreview({ clientId, amount, day, note }: Entry & { clientId: string }) {
  const { t, money, date, refusal } = useLocale();
  const plan = useRead(
    useCallback(
      (app) => previewPayment(app, clientId, { amount, day, note }).catch(keepRefusal),
      [clientId, amount, day, note],
    ),
  );
  if (!plan) return null;
  if (plan instanceof Refusal) return <Problem text={refusal(plan)} />;

  const others = plan.paid.slice(CHARGES_NAMED);
  const last = plan.paid.at(-1);
  return (
    <Card testID="payment-preview">
      <Text variant="caption">{t('payments.pays', { amount: money(totalOf(plan.paid)) })}</Text>
      {plan.paid.slice(0, CHARGES_NAMED).map((charge) => (
        <Line key={charge.id} label={date(charge.dueDate, 'full')} value={money(charge.total)} />
      ))}
      {last && others.length > 0 && (
        <Line
          label={t('payments.others', { count: others.length, date: date(last.dueDate) })}
          value={money(totalOf(others))}
        />
      )}
      {plan.rest && (
        <Text variant="small" tone="pending">
          {t('payments.rest', { amount: money(plan.rest.total), date: date(plan.rest.dueDate) })}
        </Text>
      )}
    </Card>
  );
}
