import { useCallback, useState } from 'react';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { showSheet } from '@/lib/feedback/sheets';
import { draftMessage, remindedText } from '@/lib/i18n/messageText';
import { joined } from '@/lib/i18n/phrases';
import type { ClientFilter } from '@/lib/rules/chargeLists';
import { FIRST_DAY } from '@/lib/rules/days';
import { found } from '@/lib/rules/refusal';
import { readDebt, readLateClients } from '@/lib/services/chasing';
import { updateProfile } from '@/lib/services/profile';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { SheetBody } from '../sheets/SheetBody';
import { askForText } from '../sheets/TextSheet';
import { Button } from '../ui/Button';
import { Spread } from '../ui/Layout';
import { Text } from '../ui/Text';
import { MessageEditor } from './MessageEditor';

interface ReminderRequest {
  /** With several, the sheet steps through them. */
  clientIds: readonly string[];
  chargeId?: string;
}

function ReminderSheet({ clientIds, chargeId, close }: ReminderRequest & { close: () => void }) {
  const locale = useLocale();
  const { t } = locale;
  const today = useToday();
  const profile = useSession((session) => session.profile);
  const [position, setPosition] = useState(0);
  const debt = useRead(
    useCallback(
      (app) => readDebt(app, found(clientIds[position]), chargeId),
      [clientIds, position, chargeId],
    ),
  );
  const isRound = clientIds.length > 1;
  const isLast = position === clientIds.length - 1;
  const goOn = () => (isLast ? close() : setPosition(position + 1));
  const askHowToPay = () =>
    askForText({
      title: t('remind.addHowToPay'),
      message: t('remind.howToPayHint'),
      label: t('business.howToPay'),
      placeholder: t('business.howToPayExample'),
      initial: '',
      testID: 'business-howToPay',
      save: (app, howToPay) => updateProfile(app, { howToPay }),
    });
  const draft = debt && profile && draftMessage(locale, profile, debt);

  return (
    <SheetBody
      title={t('remind.title')}
      onCancel={close}
      cancelLabel={t(isRound ? 'common.close' : 'common.cancel')}
    >
      {debt && (
        <Spread testID="reminder-for">
          <Text variant="strong">{debt.client.name}</Text>
          <Text variant="caption">
            {joined(
              remindedText(locale, debt.client.remindedAt, FIRST_DAY, today),
              isRound &&
                t('remind.position', {
                  number: clientIds.indexOf(debt.client.id) + 1,
                  count: clientIds.length,
                }),
            )}
          </Text>
        </Spread>
      )}
      {debt && draft && (
        <MessageEditor key={debt.client.id} client={debt.client} draft={draft} onOpened={goOn} />
      )}
      {debt && !draft && (
        <Text tone="muted">{t(debt.credit > 0 ? 'remind.coveredByCredit' : 'remind.nothingOwed')}</Text>
      )}
      {!isLast && (
        <Button testID="reminder-next" compact kind="second" label={t('remind.next')} onPress={goOn} />
      )}
      {draft?.facts.howToPay === '' && (
        <Button kind="quiet" icon="plus" label={t('remind.addHowToPay')} onPress={askHowToPay} />
      )}
    </SheetBody>
  );
}

export const showReminder = (request: ReminderRequest) =>
  showSheet((close) => <ReminderSheet {...request} close={close} />, { holdsTyping: true });

/** Every late client that a list shows, in turn. */
export function RemindAllButton({ filter, count }: { filter: ClientFilter; count: number }) {
  const start = () =>
    attempt(
      async (app) => showReminder({ clientIds: (await readLateClients(app, filter)).map(({ id }) => id) }),
      'read',
    );
  return (
    <Button
      testID="remind-all"
      compact
      kind="second"
      icon="message-circle"
      label={useLocale().t('remind.all', { count })}
      onPress={start}
    />
  );
}
