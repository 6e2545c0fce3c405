import { usePreventRemove } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { askToDelete } from '@/components/clients/form/askToDelete';
import { ClientFields } from '@/components/clients/form/ClientFields';
import { AtRiskNotice } from '@/components/clients/form/SavePreview';
import { type FormStart, useClientForm } from '@/components/clients/form/useClientForm';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { notices } from '@/lib/feedback/notices';
import { confirm } from '@/lib/feedback/sheets';
import { blankForm, formOf, usableDraft } from '@/lib/rules/clientForm';
import { saveClient } from '@/lib/services/clients';
import { type ClientDraft, saveDraft } from '@/lib/services/drafts';
import { canAddClient } from '@/lib/services/premium';
import { type ClientFormData, readClientForm } from '@/lib/services/reads/clients';
import { attempt } from '@/stores/attempt';
import { offerReminders } from '@/stores/reminderSync';
import { useSession } from '@/stores/session';

interface EditorProps extends Pick<ScreenProps<'ClientForm'>, 'navigation'> {
  data: ClientFormData;
  /** Set when the form starts again, with what it keeps from the last client. */
  kept: ClientDraft | null;
  onRestart: (kept: ClientDraft) => void;
}

function Editor({ data, kept, onRestart, navigation }: EditorProps) {
  const { t, typedAmount } = useLocale();
  const today = useToday();
  const defaultTaxId = useSession((session) => session.profile?.defaultTaxId ?? null);
  const [start] = useState<FormStart>(() => ({
    saved: data.client,
    initial: data.client
      ? formOf(data.client, typedAmount(data.client.amount))
      : { ...blankForm(today, defaultTaxId), ...kept },
    draft: kept ? {} : usableDraft(data.draft, data),
    settled: ['frequency', 'collectionDay'].filter((field) => kept && field in kept),
  }));
  const state = useClientForm(start);
  const id = start.saved?.id ?? null;
  const [leave, setLeave] = useState<(() => void) | null>(null);
  useEffect(() => leave?.(), [leave]);

  async function dropDraft() {
    await state.saver.cancel();
    return attempt((app) => saveDraft(app, id, {}));
  }

  // A new client's draft waits to be picked up. Abandoned edits must not come back and be saved unnoticed.
  usePreventRemove(
    id !== null && !leave && Object.keys(state.changes).length > 0,
    async ({ data: { action } }) => {
      if (!(await confirm({ title: t('form.discardTitle'), label: t('form.discard'), destructive: true })))
        return;
      await dropDraft();
      navigation.dispatch(action);
    },
  );

  const submit = (next: 'close' | 'another') =>
    state.form.handleSubmit(async () => {
      await state.saver.flush();
      await attempt(async (app) => {
        const client = await saveClient(app, id, state.reading.client, state.reading.choices);
        await state.saver.cancel();
        notices.done(t('form.saved', { name: client.name }));
        if (id === null && data.clientCount === 0) void offerReminders(app);
        if (next === 'close') return setLeave(() => navigation.goBack);
        if (!(await canAddClient(app))) return navigation.replace('Paywall');
        const { serviceTypeId, frequency, collectionDay, workDays } = client;
        const usual = data.serviceTypes.find((type) => type.id === serviceTypeId)?.usualAmount;
        onRestart({
          serviceTypeId,
          frequency,
          collectionDay,
          workDays,
          amount: usual ? typedAmount(usual) : '',
        });
      });
    })();

  const remove = (clientId: string) =>
    attempt(async (app) => {
      const outcome = await askToDelete(app, clientId);
      if (outcome) setLeave(() => (outcome === 'deleted' ? navigation.popToTop : navigation.goBack));
    });

  const footer = (
    <>
      <AtRiskNotice state={state} />
      <Button testID="client-save" label={t('form.save')} onPress={() => submit('close')} />
    </>
  );
  return (
    <Screen title={t(id ? 'clients.edit' : 'form.newClient')} footer={footer}>
      {Object.keys(start.draft).length > 0 && (
        <Card testID="draft-notice">
          <Text variant="small" tone="ink">
            {t('form.draftRestored')}
          </Text>
          <Button
            compact
            kind="second"
            label={t('form.startOver')}
            onPress={async () => (await dropDraft()) && onRestart({})}
          />
        </Card>
      )}
      <ClientFields state={state} data={data} />
      {id ? (
        <Button kind="second" icon="trash-2" label={t('clients.delete')} onPress={() => remove(id)} />
      ) : (
        <Button
          kind="second"
          icon="user-plus"
          label={t('form.saveAndAdd')}
          onPress={() => submit('another')}
        />
      )}
    </Screen>
  );
}

export function ClientFormScreen({ route, navigation }: ScreenProps<'ClientForm'>) {
  const { id } = route.params;
  const { t } = useLocale();
  const data = useRead(useCallback((app) => readClientForm(app, id), [id]));
  const [{ round, kept }, setRound] = useState<{ round: number; kept: ClientDraft | null }>({
    round: 0,
    kept: null,
  });
  if (!data) return <Screen title={t(id ? 'clients.edit' : 'form.newClient')} />;
  return (
    <Editor
      key={round}
      data={data}
      kept={kept}
      navigation={navigation}
      onRestart={(next) => setRound({ round: round + 1, kept: next })}
    />
  );
}
