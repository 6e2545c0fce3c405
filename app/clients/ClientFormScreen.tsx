import { useCallback, useEffect, useState } from 'react';
import { ContactFields } from '@/components/clients/form/ContactFields';
import { ServiceFields } from '@/components/clients/form/ServiceFields';
import { type FormStart, useClientForm } from '@/components/clients/form/useClientForm';
import { saveAfterReview } from '@/components/terms/ChangesSheet';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FormField } from '@/components/ui/FormField';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { askToDelete } from '@/flows/deletingClient';
import type { ScreenProps } from '@/hooks/navigation';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { notices } from '@/lib/feedback/notices';
import { confirm } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { blankForm, type ClientDraft, formOf, usableDraft } from '@/lib/rules/clientForm';
import type { App } from '@/lib/services/app';
import { clientEdit, findTwin } from '@/lib/services/clients';
import { type FormTarget, saveDraft } from '@/lib/services/drafts';
import { canAddClient } from '@/lib/services/premium';
import { type ClientFormData, readClientForm } from '@/lib/services/reads/clients';
import { saveEdit } from '@/lib/services/revising';
import { attempt } from '@/stores/attempt';
import { offerReminders } from '@/stores/reminderSync';
import { useSession } from '@/stores/session';

function titleOf({ clientId, scheduleId }: FormTarget) {
  if (scheduleId !== undefined) return scheduleId === null ? 'terms.add' : 'terms.edit';
  return clientId === null ? 'form.newClient' : 'clients.edit';
}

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
    target: data.target,
    schedule: data.schedule,
    parts: {
      contact: data.target.scheduleId === undefined,
      service: data.target.scheduleId !== undefined || data.schedules.length <= 1,
    },
    initial: { ...formOf(data, blankForm(today, defaultTaxId), typedAmount), ...kept },
    keepsDay: kept?.rhythm !== undefined,
    draft: kept ? {} : usableDraft(data.draft, data, today),
  }));
  const state = useClientForm(start);
  const { form } = state;
  const { target, parts, schedule, initial } = start;
  const id = target.clientId;
  const [leave, setLeave] = useState<(() => void) | null>(null);
  useEffect(() => leave?.(), [leave]);

  async function dropDraft() {
    await state.saver.cancel();
    return attempt((app) => saveDraft(app, target, {}));
  }

  // A new client's draft waits to be picked up. Abandoned edits must not come back and be saved unnoticed.
  useLeaveQuestion(
    id !== null && !leave && Object.keys(state.changes).length > 0 && { title: t('form.discardTitle') },
    dropDraft,
  );

  async function isMeant(app: App, name: string) {
    const twin = name !== initial.name && (await findTwin(app, name, id));
    if (!twin) return true;
    const message = t('form.twinHint', { client: joined(twin.name, twin.address, twin.phone) });
    return confirm({ title: t('form.twinTitle'), message, label: t('form.saveAnyway') });
  }

  async function save(app: App, { input, answers }: typeof form.reading, next: 'close' | 'another') {
    await state.saver.flush();
    const name = input.contact?.name ?? initial.name;
    if (!(await isMeant(app, name))) return;
    const edit = clientEdit(target, input);
    // A new service has only the charges that the form has shown.
    const isNew = parts.service && !schedule;
    if (!(await (isNew ? saveEdit(app, edit, answers) : saveAfterReview(app, edit, { answers })))) return;
    await state.saver.cancel();
    notices.done(t('form.saved', { name }));
    if (id === null && data.clientCount === 0) void offerReminders(app);
    if (next === 'close') return setLeave(() => navigation.goBack);
    if (!(await canAddClient(app))) return navigation.replace('Paywall');
    const { serviceTypeId, rhythm, due } = form.typed;
    const usual = data.serviceTypes.find((type) => type.id === serviceTypeId)?.usualAmount;
    onRestart({ serviceTypeId, rhythm, due, amount: usual ? typedAmount(usual) : '' });
  }

  const submit = (next: 'close' | 'another') => form.submit((app, _, reading) => save(app, reading, next))();

  const remove = (clientId: string) =>
    attempt(async (app) => {
      const outcome = await askToDelete(app, clientId);
      if (outcome === 'deleted') setLeave(() => navigation.popToTop);
      if (outcome !== 'deactivate') return;
      state.choose({ active: false });
      await submit('close');
    });

  const footer = (
    <Button
      testID="client-save"
      label={t(parts.contact ? 'form.save' : 'common.save')}
      onPress={() => submit('close')}
    />
  );
  return (
    <Screen title={t(titleOf(target))} footer={footer}>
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
      {parts.contact ? (
        <FormField
          form={form}
          name="name"
          testID="client-name"
          label={t('form.name')}
          autoCapitalize="words"
          autoCorrect={false}
        />
      ) : (
        <Text variant="strong">{initial.name}</Text>
      )}
      {parts.service ? (
        <ServiceFields state={state} data={data} />
      ) : (
        <Text variant="small">{t('form.severalServices', { count: data.schedules.length })}</Text>
      )}
      {parts.contact && <ContactFields state={state} />}
      {id === null ? (
        <Button
          kind="second"
          icon="user-plus"
          label={t('form.saveAndAdd')}
          onPress={() => submit('another')}
        />
      ) : (
        parts.contact && (
          <Button kind="second" icon="trash-2" label={t('clients.delete')} onPress={() => remove(id)} />
        )
      )}
    </Screen>
  );
}

/** A client with their only service, a client with several, or one service. */
export function ClientFormScreen({ route: { params: target }, navigation }: ScreenProps<'ClientForm'>) {
  const { t } = useLocale();
  const data = useRead(useCallback((app) => readClientForm(app, target), [target]));
  const [{ round, kept }, setRound] = useState<{ round: number; kept: ClientDraft | null }>({
    round: 0,
    kept: null,
  });
  if (!data) return <Screen title={t(titleOf(target))} />;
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
