import { notices } from '@/lib/feedback/notices';
import { confirm } from '@/lib/feedback/sheets';
import { rowTitle } from '@/lib/i18n/importText';
import type { Day } from '@/lib/rules/days';
import type { ImportPlan } from '@/lib/rules/importing/plan';
import type { App } from '@/lib/services/app';
import { importClients, undoImport } from '@/lib/services/importing';
import { canAddClient } from '@/lib/services/premium';
import { attempt } from '@/stores/attempt';
import { offerReminders } from '@/stores/reminderSync';
import { useSession } from '@/stores/session';

const ROWS_NAMED = 10;

/** Rows that still need help are named before they are left out. */
export async function saveImport(app: App, { clients, needHelp }: ImportPlan, balanceDay: Day) {
  const { locale } = useSession.getState();
  const { t } = locale;
  if (!(await canAddClient(app, clients.length))) return 'needsPremium';
  const named = needHelp.slice(0, ROWS_NAMED).map((row) => rowTitle(locale, row));
  const more = needHelp.length - named.length;
  const question = {
    title: t('importing.leaveOutTitle', { count: needHelp.length }),
    message: [...named, ...(more > 0 ? [t('data.andMore', { count: more })] : [])].join('\n'),
    label: t('importing.saveTheRest'),
  };
  if (needHelp.length > 0 && !(await confirm(question))) return 'cancelled';
  const done = await importClients(app, clients, balanceDay);
  await offerReminders(app);
  notices.done(t('importing.saved', { count: done.clientIds.length }), () =>
    attempt((current) => undoImport(current, done)),
  );
  return 'saved';
}
