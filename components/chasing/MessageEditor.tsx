import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { channelsFor, handOver, type Channel } from '@/flows/messaging';
import { useLocale } from '@/hooks/useLocale';
import type { MessageDraft } from '@/lib/i18n/messageText';
import type { Client } from '@/lib/rules/entities';
import { parseMessage } from '@/lib/rules/inputs';
import { orRefusal, Refusal } from '@/lib/rules/refusal';
import { wordingOf } from '@/lib/rules/wording';
import { noteReminded } from '@/lib/services/chasing';
import { attempt, reportFailure } from '@/stores/attempt';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { SwitchRow } from '../ui/Rows';
import { Text } from '../ui/Text';
import { Tile, Tiles } from '../ui/Tiles';

const ICONS = { sms: 'message-square', whatsApp: 'message-circle', email: 'mail', share: 'share' } as const;

interface MessageEditorProps {
  client: Client;
  draft: MessageDraft;
  onOpened: () => void;
}

/** The message as the client will get it. What the user changes in it is their wording from then on. */
export function MessageEditor({ client, draft, onOpened }: MessageEditorProps) {
  const { t, refusal } = useLocale();
  const { howToPay } = draft.facts;
  const [typed, keepTyped] = useState<{ text: string; howToPay: string } | null>(null);
  const setTyped = (next: string) => keepTyped({ text: next, howToPay });
  const [keeps, setKeeps] = useState(true);
  // A way to pay that is added after the typing began joins the end of it.
  const text = typed ? typed.text + (typed.howToPay === howToPay ? '' : `\n${howToPay}`) : draft.text;
  const message = orRefusal(() => parseMessage(text));
  const isEdited = !(message instanceof Refusal) && message !== draft.text;
  const wording = isEdited ? (message === draft.standard ? '' : wordingOf(message, draft.facts)) : null;

  async function send(channel: Channel) {
    if (message instanceof Refusal) return;
    const wasOpened = await handOver(channel, client, message).catch((error) => reportFailure(error, 'link'));
    if (!wasOpened) return;
    await attempt((app) =>
      noteReminded(app, client.id, keeps && wording !== null ? { [draft.kind]: wording } : {}),
    );
    onOpened();
  }

  return (
    <>
      <Field
        testID="reminder-message"
        multiline
        label={t('receipts.message')}
        value={text}
        onChangeText={setTyped}
        error={message instanceof Refusal ? refusal(message) : undefined}
        style={styles.message}
      />
      {wording !== null && (
        <SwitchRow testID="reminder-keep" label={t('remind.keep')} value={keeps} onChange={setKeeps} />
      )}
      {isEdited && wording === null && <Text variant="small">{t('remind.onlyOnce')}</Text>}
      {message !== draft.standard && (
        <Button
          kind="quiet"
          icon="rotate-ccw"
          label={t('remind.standard')}
          onPress={() => setTyped(draft.standard)}
        />
      )}
      <Tiles>
        {channelsFor(client).map((channel) => (
          <Tile
            key={channel}
            icon={ICONS[channel]}
            label={t(`remind.${channel}`)}
            onPress={() => send(channel)}
          />
        ))}
      </Tiles>
    </>
  );
}

const styles = StyleSheet.create({
  message: { minHeight: 216 },
});
