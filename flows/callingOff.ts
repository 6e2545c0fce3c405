import { confirm } from '@/lib/feedback/sheets';
import { reopen, skip, writeOff } from '@/lib/services/callingOff';
import type { ChargeDetail } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { offerUndo } from './undoing';

const locale = () => useSession.getState().locale;

export const runSkip = (ids: readonly string[]) =>
  attempt(async (app) => {
    const { t, money } = locale();
    const done = await skip(app, ids);
    const values = { count: done.count, amount: money(done.passedOn) };
    offerUndo(done, t(done.passedOn > 0 ? 'charges.skippedPaid' : 'charges.skipped', values));
  });

export const runWriteOff = (ids: readonly string[]) =>
  attempt(async (app) => {
    const done = await writeOff(app, ids);
    offerUndo(done, locale().t('charges.writtenOff', { count: done.count }));
  });

export const runReopen = ({ bill, hasTwin }: ChargeDetail) =>
  attempt(async (app) => {
    const { t } = locale();
    const question = {
      title: t('charges.twinTitle'),
      message: t('charges.twinHint'),
      label: t('charges.reopen'),
    };
    if (!hasTwin || (await confirm(question))) offerUndo(await reopen(app, bill.id), t('charges.reopened'));
  });
