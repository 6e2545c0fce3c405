import { notices } from '@/lib/feedback/notices';
import { Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { useSession } from '@/stores/session';

export async function restorePurchases(app: App): Promise<void> {
  if (!(await app.billing.restore())) throw new Refusal('nothingToRestore');
  notices.done(useSession.getState().locale.t('paywall.active'));
}
