import { notices } from '@/lib/feedback/notices';
import { ask } from '@/lib/feedback/sheets';
import { sumTallies } from '@/lib/rules/money';
import { found } from '@/lib/rules/refusal';
import { isActive } from '@/lib/rules/scheduling/terms';
import type { App } from '@/lib/services/app';
import { deleteClient } from '@/lib/services/clients';
import { readClient } from '@/lib/services/reads/clients';
import { useSession } from '@/stores/session';
import { exportAndShare } from './exporting';

/** Says what would be erased, and offers the two gentler ways. Deactivating is left to the form, with its other edits. */
export async function askToDelete(app: App, id: string): Promise<'deleted' | 'deactivate' | null> {
  const { locale, today } = useSession.getState();
  const { t, money } = locale;
  const { client, tallies, services, money: received } = found(await readClient(app, id, 0, 'payments'));
  const canDeactivate = services.some(({ schedule }) => isActive(schedule, today));
  const answer = await ask({
    title: t('common.deleteNamed', { name: client.name }),
    message: t('clients.deleteErases', {
      payments: t('counts.payments', { count: received?.count ?? 0 }),
      collected: money(received?.total ?? 0),
      charges: t('counts.openCharges', {
        count: sumTallies([tallies.owed, tallies.made, tallies.upcoming]).count,
      }),
      owed: money(tallies.owed.total + tallies.made.total),
    }),
    answers: [
      { value: 'delete', label: t('clients.deleteForGood'), destructive: true },
      { value: 'export', label: t('clients.exportFirst') },
      ...(canDeactivate ? [{ value: 'deactivate', label: t('clients.deactivate') }] : []),
    ],
  });
  if (answer === 'export') {
    await exportAndShare();
    return askToDelete(app, id);
  }
  if (answer !== 'delete') return answer === 'deactivate' ? answer : null;
  await deleteClient(app, id);
  notices.done(t('common.deleted', { name: client.name }));
  return 'deleted';
}
