import { confirm, useOpenSheets } from '@/lib/feedback/sheets';
import { useSession } from '@/stores/session';

/** For the ways out that can happen by accident: Android's Back, and a screen reader's escape. */
export async function leaveTopSheet(): Promise<void> {
  const { t } = useSession.getState().locale;
  const top = useOpenSheets.getState().sheets.at(-1);
  const question = { title: t('form.discardTitle'), label: t('form.discard'), destructive: true };
  if (!top?.wasTypedIn || (await confirm(question))) top?.dismiss();
}
