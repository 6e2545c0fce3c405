import { useCallback } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { withNumber } from '@/flows/dialling';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { shareText, writeSms } from '@/lib/device/contact';
import { showSheet } from '@/lib/feedback/sheets';
import { reminderMessage } from '@/lib/i18n/chargeText';
import type { Client } from '@/lib/rules/entities';
import { readChargesToRemind } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';

interface ReminderSheetProps {
  client: Client;
  chargeId: string | null;
  close: () => void;
}

function ReminderSheet({ client, chargeId, close }: ReminderSheetProps) {
  const locale = useLocale();
  const { t } = locale;
  const business = useSession((session) => session.profile?.name ?? '');
  const charges = useRead(
    useCallback((app) => readChargesToRemind(app, client.id, chargeId), [client.id, chargeId]),
  );
  const message = charges && reminderMessage(locale, { client: client.name, business }, charges);
  const send = (handOver: () => Promise<boolean | void>) => () =>
    attempt(async () => (await handOver()) !== false && close(), 'link');
  return (
    <SheetBody title={t('remind.title')} message={t('remind.hint')} onCancel={close}>
      {message && (
        <>
          <Card testID="reminder-message">
            <Text selectable>{message}</Text>
          </Card>
          {client.phone !== '' && (
            <Button
              icon="message-circle"
              label={t('remind.sms')}
              onPress={send(() => withNumber(client.phone, (digits) => writeSms(digits, message)))}
            />
          )}
          <Button
            kind={client.phone ? 'second' : 'main'}
            icon="share"
            label={t('common.share')}
            onPress={send(() => shareText(message))}
          />
        </>
      )}
    </SheetBody>
  );
}

export const showReminder = (client: Client, chargeId: string | null) =>
  showSheet((close) => <ReminderSheet client={client} chargeId={chargeId} close={close} />);
