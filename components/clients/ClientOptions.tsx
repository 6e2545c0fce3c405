import { announceCollected, offerUndo } from '@/components/charges/chargeActions';
import { askForEntry } from '@/components/charges/EntrySheet';
import { PriceLines } from '@/components/charges/PriceLines';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { withNumber } from '@/flows/dialling';
import { useNavigator, usePremiumGate } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { call, writeEmail } from '@/lib/device/contact';
import { ask } from '@/lib/feedback/sheets';
import { MAX_PAYMENT, priceOf } from '@/lib/rules/money';
import { addOneOff } from '@/lib/services/adjusting';
import { makeHistoryCsv } from '@/lib/services/documents';
import { recordPayment } from '@/lib/services/payments';
import type { ClientDetail } from '@/lib/services/reads/clients';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { PaymentPreview } from './PaymentPreview';
import { showReminder } from './ReminderSheet';

export function ClientOptions({ client, tax, owed }: ClientDetail) {
  const { t, money } = useLocale();
  const navigator = useNavigator();
  const gate = usePremiumGate();
  const premium = useSession((session) => session.premium);
  const { id, name, phone, email } = client;

  const record = () =>
    askForEntry({
      title: t('payments.record'),
      message: t('payments.recordHint', { amount: money(owed.total) }),
      kind: 'payment',
      maxAmount: MAX_PAYMENT,
      withNote: true,
      preview: (entry) => <PaymentPreview clientId={id} {...entry} />,
      save: async (app, entry) => announceCollected(await recordPayment(app, id, entry), name),
    });
  const addCharge = () =>
    askForEntry({
      title: t('charges.add'),
      kind: 'charge',
      withNote: true,
      preview: ({ amount }) => <PriceLines price={priceOf(amount, tax)} />,
      save: async (app, entry) => offerUndo(await addOneOff(app, id, entry), t('charges.added')),
    });
  async function exportHistory() {
    const format = await ask({
      title: t('clients.exportHistory'),
      answers: [
        { value: 'pdf', label: t('documents.asPdf') },
        { value: 'csv', label: t('documents.asCsv') },
      ],
    });
    if (format === 'pdf') navigator.navigate('Document', { kind: 'history', id });
    if (format === 'csv')
      await attempt(async (app) => app.files.share(await makeHistoryCsv(app, id)), 'file');
  }

  return (
    <>
      <Columns>
        <Button testID="payment-record" compact kind="second" label={t('payments.record')} onPress={record} />
        <Button compact kind="second" label={t('charges.add')} onPress={addCharge} />
      </Columns>
      <RowGroup>
        {phone !== '' && (
          <LinkRow
            icon="phone"
            title={phone}
            detail={t('clients.call')}
            onPress={() => attempt(() => withNumber(phone, call), 'link')}
          />
        )}
        {email !== '' && (
          <LinkRow
            icon="mail"
            title={email}
            detail={t('clients.write')}
            onPress={() => attempt(() => writeEmail(email), 'link')}
          />
        )}
        {owed.count > 0 && (
          <LinkRow
            icon="message-circle"
            title={t('remind.title')}
            onPress={() => showReminder(client, null)}
          />
        )}
        <LinkRow
          icon="file-text"
          title={t('clients.exportHistory')}
          detail={premium ? undefined : t('paywall.title')}
          endIcon={premium ? 'chevron-right' : 'lock'}
          onPress={() => gate(exportHistory)}
        />
      </RowGroup>
    </>
  );
}
