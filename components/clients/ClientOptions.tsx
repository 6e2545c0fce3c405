import { askForOneOff } from '@/components/charges/ChargeSheets';
import { askToRecord } from '@/components/payments/recording';
import { useOpenReceipt } from '@/components/receipts/BusinessDetails';
import { Button } from '@/components/ui/Button';
import { Columns } from '@/components/ui/Layout';
import { Tile, Tiles } from '@/components/ui/Tiles';
import { withNumber } from '@/flows/dialling';
import { useNavigator, usePremiumGate } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { call, writeEmail } from '@/lib/device/contact';
import { makeHistoryCsv } from '@/lib/services/documents';
import type { ClientDetail } from '@/lib/services/reads/clients';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { showReminder } from '../chasing/ReminderSheet';
import { askForHistory } from '../documents/HistorySheet';

export function ClientOptions(detail: ClientDetail) {
  const { t, money } = useLocale();
  const navigator = useNavigator();
  const gate = usePremiumGate();
  const openReceipt = useOpenReceipt();
  const premium = useSession((session) => session.premium);
  const { client, tallies } = detail;
  const { id, phone, email } = client;

  const message = t('payments.recordHint', { amount: money(tallies.owed.total + tallies.made.total) });
  const record = () => askToRecord({ title: t('payments.record'), message, client, openReceipt });

  async function exportHistory() {
    const choice = await askForHistory();
    if (choice?.format === 'pdf') navigator.navigate('History', { clientId: id, options: choice.options });
    if (choice?.format === 'csv')
      await attempt(async (app) => app.files.share(await makeHistoryCsv(app, id, choice.options)), 'file');
  }

  return (
    <>
      <Columns>
        <Button testID="payment-record" compact kind="second" label={t('payments.record')} onPress={record} />
        <Button compact kind="second" label={t('charges.add')} onPress={() => askForOneOff(detail)} />
      </Columns>
      <Tiles>
        {phone !== '' && (
          <Tile
            icon="phone"
            label={t('clients.call')}
            spokenLabel={`${t('clients.call')} ${phone}`}
            onPress={() => attempt(() => withNumber(phone, call), 'link')}
          />
        )}
        {tallies.owed.count > 0 && (
          <Tile
            icon="message-circle"
            label={t('remind.short')}
            spokenLabel={t('remind.title')}
            onPress={() => showReminder({ clientIds: [id] })}
          />
        )}
        {email !== '' && (
          <Tile
            icon="mail"
            label={t('form.email')}
            spokenLabel={`${t('clients.write')} ${email}`}
            onPress={() => attempt(() => writeEmail(email), 'link')}
          />
        )}
        <Tile
          icon={premium ? 'file-text' : 'lock'}
          label={t('documents.history')}
          spokenLabel={t('clients.exportHistory')}
          onPress={() => gate(exportHistory)}
        />
      </Tiles>
    </>
  );
}
