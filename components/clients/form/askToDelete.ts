import { exportAndShare } from '@/flows/exporting';
import { notices } from '@/lib/feedback/notices';
import { ask } from '@/lib/feedback/sheets';
import { chargesNamed } from '@/lib/i18n/chargeText';
import type { Client } from '@/lib/rules/entities';
import { found } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { deleteClient, previewSave, saveClient } from '@/lib/services/clients';
import { readClient } from '@/lib/services/reads/clients';
import { useSession } from '@/stores/session';

async function deactivate(app: App, client: Client): Promise<boolean> {
  const { locale } = useSession.getState();
  const { t } = locale;
  const inactive = { ...client, active: false };
  const { atRisk } = await previewSave(app, client.id, inactive, {});
  const answer =
    atRisk.length === 0
      ? 'cancel'
      : await ask({
          title: t('clients.deactivate'),
          message: t('form.atRisk', { count: atRisk.length, charges: chargesNamed(locale, atRisk) }),
          answers: [
            { value: 'cancel', label: t('clients.deactivateOnly') },
            { value: 'keep', label: t('form.makeDueToday') },
          ],
        });
  if (!answer) return false;
  await saveClient(app, client.id, inactive, { keepAtRisk: answer === 'keep' });
  notices.done(t('clients.deactivated', { name: client.name }));
  return true;
}

/** Says what would be erased, and offers the two gentler ways. */
export async function askToDelete(app: App, id: string): Promise<'deleted' | 'deactivated' | null> {
  const { t, money } = useSession.getState().locale;
  const { client, past, owed, upcoming } = found(await readClient(app, id, 0));
  const answer = await ask({
    title: t('common.deleteNamed', { name: client.name }),
    message: t('clients.deleteErases', {
      payments: t('counts.payments', { count: past.payments }),
      collected: money(past.total),
      charges: t('counts.openCharges', { count: owed.count + upcoming.count }),
      owed: money(owed.total),
    }),
    answers: [
      { value: 'delete', label: t('clients.deleteForGood'), destructive: true },
      { value: 'export', label: t('clients.exportFirst') },
      ...(client.active ? [{ value: 'deactivate', label: t('clients.deactivate') }] : []),
    ],
  });
  if (answer === 'export') {
    await exportAndShare();
    return askToDelete(app, id);
  }
  if (answer === 'deactivate') return (await deactivate(app, client)) ? 'deactivated' : null;
  if (answer !== 'delete') return null;
  await deleteClient(app, id);
  notices.done(t('common.deleted', { name: client.name }));
  return 'deleted';
}
