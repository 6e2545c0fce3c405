import { startTransition, useState } from 'react';
import { pick } from '@/components/sheets/Picker';
import { SwitchRow } from '@/components/ui/Rows';
import { mindingReceipt } from '@/flows/undoing';
import { type NoticeAction, notices } from '@/lib/feedback/notices';
import { joined } from '@/lib/i18n/phrases';
import { dayPaid } from '@/lib/rules/charges';
import type { App } from '@/lib/services/app';
import type { Collected } from '@/lib/services/collecting';
import { takeBackPayments } from '@/lib/services/deletingPayments';
import { editPayment, setUsualMethod } from '@/lib/services/payments';
import { readMethods } from '@/lib/services/reads/charges';
import { attempt } from '@/stores/attempt';
import { useSession } from '@/stores/session';
import { methodChoice } from './MethodSelect';

type Paid = Collected['payments'][number];

function AlwaysSwitch({ label, onChange }: { label: string; onChange: (always: boolean) => void }) {
  const [always, setAlways] = useState(false);
  return (
    <SwitchRow
      label={label}
      value={always}
      onChange={(next) => [setAlways, onChange].forEach((set) => set(next))}
    />
  );
}

/** Opening the picker hides the toast, so it comes back afterwards, with its Undo. */
async function changeMethod(app: App, done: Collected, payment: Paid): Promise<void> {
  const { locale } = useSession.getState();
  const choice = methodChoice(locale, await readMethods(app), payment.method);
  let [{ method }, always] = [payment, false];
  const extra: typeof choice.extra = (...picking) => (
    <>
      <AlwaysSwitch
        label={locale.t('methods.always', { name: payment.clientName })}
        onChange={(next) => (always = next)}
      />
      {choice.extra(...picking)}
    </>
  );
  await pick({ ...choice, extra, value: method }, async (picked) => {
    if (!(await mindingReceipt((mayVoid) => editPayment(app, payment.id, { method: picked }, { mayVoid }))))
      return;
    method = picked;
    if (always) await setUsualMethod(app, payment.clientId, picked);
  });
  announceCollected({ ...done, payments: [{ ...payment, method }] });
}

/** The toast offers Undo and one more thing: by default, to change the method. */
export function announceCollected(done: Collected, action?: NoticeAction): void {
  const { locale, today } = useSession.getState();
  const { t, money, nearDate } = locale;
  const { payments, chargeCount } = done;
  const [first] = payments;
  if (!first) return;
  const isOne = payments.length === 1;
  const amount = money(payments.reduce((sum, payment) => sum + payment.amount, 0));
  const paidOn = dayPaid(first);
  const byMethod: NoticeAction = {
    label: first.method || t('methods.ask'),
    onPress: () => attempt((app) => changeMethod(app, done, first)),
  };
  const text = joined(
    t(isOne ? 'charges.collectedFrom' : 'charges.collectedMany', {
      amount,
      name: first.clientName,
      count: chargeCount,
    }),
    paidOn !== today && nearDate(paidOn, today),
    (action || !isOne) && payments.every(({ method }) => method === first.method) && first.method,
  );
  const undo = () =>
    attempt((app) =>
      takeBackPayments(
        app,
        payments.map(({ id }) => id),
      ),
    );
  notices.done(text, undo, action ?? (isOne ? byMethod : undefined));
}

export function runCollect(collect: (app: App) => Promise<Collected>): Promise<boolean> {
  return attempt(async (app) => {
    const done = await collect(app);
    // The new figures come first: the toast waits for their read, and is drawn in React's background.
    await app.db.drained();
    startTransition(() => announceCollected(done));
  });
}
