import { useCallback } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';
import { Card } from '@/components/ui/Card';
import { Chips } from '@/components/ui/Chips';
import { Labelled, Problem } from '@/components/ui/Field';
import { Line } from '@/components/ui/PriceLines';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { aheadText } from '@/lib/i18n/chargeText';
import type { Client } from '@/lib/rules/entities';
import { totalOf } from '@/lib/rules/money';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import { type NewPayment, previewPayment, recordPayment } from '@/lib/services/payments';
import { useSession } from '@/stores/session';
import { announceCollected } from './announcing';
import { askForPayment } from './PaymentSheet';

const CHARGES_NAMED = 4;

interface PreviewProps extends Pick<NewPayment, 'amount' | 'day' | 'chargeId'> {
  clientId: string;
  tipping: StoreApi<boolean>;
}

/** Which charges a payment would pay, and what becomes of the rest of it. */
function PaymentPreview({ clientId, amount, day, chargeId, tipping }: PreviewProps) {
  const locale = useLocale();
  const { t, money, date, refusal } = locale;
  const today = useToday();
  const asTip = useStore(tipping);
  const plan = useRead(
    useCallback(
      (app) =>
        previewPayment(app, clientId, { amount, day, chargeId, asTip, method: '', note: '' }).catch(
          keepRefusal,
        ),
      [clientId, amount, day, chargeId, asTip],
    ),
  );
  if (!plan) return null;
  if (plan instanceof Refusal) return <Problem text={refusal(plan)} />;

  const charges = plan.lines.filter(({ kind }) => kind === 'charge');
  const others = charges.slice(CHARGES_NAMED);
  const [last, partPaid] = [others.at(-1), charges.find(({ open }) => open > 0)];
  const beyond = t('payments.beyondDebt', { amount: money(plan.beyondDebt) });
  return (
    <>
      {plan.beyondDebt > 0 && (
        <Labelled label={beyond}>
          <Chips
            label={beyond}
            testIDPrefix="tip"
            options={[
              { value: false, label: t('payments.towardsNext') },
              { value: true, label: t('payments.asTip') },
            ]}
            value={asTip}
            onChange={(next) => tipping.setState(next, true)}
          />
        </Labelled>
      )}
      <Card testID="payment-preview">
        <Text variant="caption">{t('payments.pays', { amount: money(totalOf(plan.lines)) })}</Text>
        {charges.slice(0, CHARGES_NAMED).map((line) => (
          <Line key={line.chargeId} label={date(line.day, 'full')} value={money(line.total)} />
        ))}
        {last && (
          <Line
            label={t('payments.others', { count: others.length, date: date(last.day) })}
            value={money(totalOf(others))}
          />
        )}
        {plan.lines.map(
          ({ kind, total }) =>
            kind !== 'charge' && <Line key={kind} label={t(`kinds.${kind}`)} value={money(total)} />,
        )}
        {partPaid && (
          <Text variant="small" tone="pending">
            {t('payments.rest', { amount: money(partPaid.open), date: date(partPaid.day) })}
          </Text>
        )}
        {plan.ahead.paidTo && (
          <Text variant="small" tone="collected">
            {aheadText(locale, plan.ahead, today)}
          </Text>
        )}
      </Card>
    </>
  );
}

interface Recording {
  title: string;
  message?: string;
  client: Client;
  chargeId?: string;
  openReceipt: (paymentId: string) => unknown;
}

/** For any sum: part of a charge, all that is owed, or a term ahead. Its toast offers the receipt. */
export function askToRecord({ client, chargeId, openReceipt, ...texts }: Recording) {
  const tipping = createStore(() => false);
  return askForPayment({
    ...texts,
    initial: { method: client.method },
    preview: ({ amount, day }) => (
      <PaymentPreview {...{ amount, day, chargeId, tipping }} clientId={client.id} />
    ),
    async save(app, input) {
      const done = await recordPayment(app, client.id, { ...input, chargeId, asTip: tipping.getState() });
      const label = useSession.getState().locale.t('documents.receipt');
      announceCollected(done, { label, onPress: () => done.payments.forEach(({ id }) => openReceipt(id)) });
    },
  });
}
