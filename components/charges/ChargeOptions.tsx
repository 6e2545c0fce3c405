import { showReminder } from '@/components/clients/ReminderSheet';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useNavigator, usePremiumGate } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { isOpen } from '@/lib/rules/charges';
import { dayOf } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import { agreedAmountOf, MAX_TOTAL, priceOf, taxOf } from '@/lib/rules/money';
import { Refusal } from '@/lib/rules/refusal';
import { adjustCharge } from '@/lib/services/adjusting';
import { correctDatePaid, payPart } from '@/lib/services/payments';
import type { ChargeDetail } from '@/lib/services/reads/clients';
import { useSession } from '@/stores/session';
import { announceCollected, offerUndo, runSkip } from './chargeActions';
import { askForDay } from './DaySheet';
import { askForEntry } from './EntrySheet';
import { Line, PriceLines } from './PriceLines';

function PartPreview({ charge, paid }: { charge: Charge; paid: number }) {
  const { t, money, refusal } = useLocale();
  if (paid > charge.total)
    return <Problem text={refusal(new Refusal('moreThanCharge', { amount: charge.total }))} />;
  return (
    <Card>
      <Line label={t('status.collected')} value={money(paid)} />
      <Line label={t('payments.staysOpen')} value={money(charge.total - paid)} />
    </Card>
  );
}

function OpenOptions({ charge, client }: ChargeDetail) {
  const { t } = useLocale();
  const partPayment = () =>
    askForEntry({
      title: t('charges.partPayment'),
      kind: 'payment',
      maxAmount: MAX_TOTAL,
      preview: ({ amount }) => <PartPreview charge={charge} paid={amount} />,
      save: async (app, entry) => announceCollected(await payPart(app, charge.id, entry), client.name),
    });
  const adjust = () =>
    askForEntry({
      title: t('charges.adjust'),
      message: t('charges.adjustHint'),
      kind: 'charge',
      initial: { amount: agreedAmountOf(charge), day: charge.dueDate },
      preview: ({ amount }) => (
        <PriceLines price={amount === agreedAmountOf(charge) ? charge : priceOf(amount, taxOf(charge))} />
      ),
      save: async (app, { amount, day }) =>
        offerUndo(await adjustCharge(app, charge.id, { amount, dueDate: day }), t('charges.adjusted')),
    });
  return (
    <RowGroup>
      <LinkRow icon="pie-chart" title={t('charges.partPayment')} onPress={partPayment} />
      <LinkRow
        icon="message-circle"
        title={t('remind.title')}
        onPress={() => showReminder(client, charge.id)}
      />
      <LinkRow icon="edit-2" title={t('charges.adjust')} onPress={adjust} />
      <LinkRow icon="skip-forward" title={t('charges.skip')} onPress={() => runSkip([charge.id])} />
    </RowGroup>
  );
}

/** What stands one step behind the main button. */
export function ChargeOptions(detail: ChargeDetail) {
  const { t, date } = useLocale();
  const navigator = useNavigator();
  const gate = usePremiumGate();
  const premium = useSession((session) => session.premium);
  const { id, collectedAt, receiptNumber } = detail.charge;
  if (isOpen(detail.charge)) return <OpenOptions {...detail} />;
  if (!collectedAt) return null;

  const paidOn = dayOf(new Date(collectedAt));
  const label = t('columns.datePaid');
  return (
    <RowGroup>
      <LinkRow
        testID="charge-receipt"
        icon="file-text"
        title={t('charges.receipt')}
        detail={
          receiptNumber
            ? t('documents.receiptTitle', { number: receiptNumber })
            : premium
              ? undefined
              : t('paywall.title')
        }
        endIcon={premium ? 'chevron-right' : 'lock'}
        onPress={() => gate(() => navigator.navigate('Document', { kind: 'receipt', id }))}
      />
      <LinkRow
        icon="calendar"
        title={label}
        detail={date(paidOn, 'full')}
        onPress={() =>
          askForDay({
            title: label,
            label,
            initial: paidOn,
            paid: true,
            save: (app, day) => correctDatePaid(app, id, day),
          })
        }
      />
    </RowGroup>
  );
}
