import { useEffect, useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Problem } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { capitalised } from '@/lib/i18n/phrases';
import type { Day } from '@/lib/rules/days';
import { todayOf } from '@/lib/services/app';
import { confirmDate } from '@/lib/services/clock';
import { failureText } from '@/stores/attempt';
import { checkClock } from '@/stores/lifecycle';
import { currentApp, useSession } from '@/stores/session';
import { reviewMisdated } from './MisdatedSheet';

function DateQuestion({ lastUsedOn, close }: { lastUsedOn: Day; close: Close<boolean> }) {
  const { t, date } = useLocale();
  const [today, setToday] = useState(() => todayOf(currentApp()));
  const [problem, setProblem] = useState<string | null>(null);

  // The user may put the date right in the phone's settings and come back.
  useEffect(
    () =>
      useSession.subscribe(({ doubtedSince }) =>
        doubtedSince ? setToday(todayOf(currentApp())) : close(true),
      ),
    [close],
  );
  async function confirm() {
    const app = currentApp();
    await confirmDate(app, today).catch((error) => setProblem(failureText(error, 'save')));
    await checkClock(app);
  }

  return (
    <SheetBody title={t('clock.title')} onCancel={close} cancelLabel={t('clock.wrong')}>
      <Card>
        <Text variant="caption">{t('clock.phoneSays')}</Text>
        <Text variant="heading">{capitalised(date(today, 'full'))}</Text>
        <Text variant="small">{t('clock.lastUsed', { date: date(lastUsedOn, 'full') })}</Text>
      </Card>
      <Text tone="muted">{t('clock.hint')}</Text>
      {problem && <Problem text={problem} />}
      <Button testID="clock-confirm" label={t('clock.right')} onPress={confirm} />
    </SheetBody>
  );
}

/** Asks whether the date is right, whenever the session calls for it. */
export function useDateQuestion(): void {
  const lastUsedOn = useSession((session) => (session.asksAboutDate ? session.doubtedSince : null));
  useEffect(() => {
    if (!lastUsedOn) return;
    void showSheet<boolean>((close) => <DateQuestion lastUsedOn={lastUsedOn} close={close} />).then(
      (settled) => {
        useSession.setState({ asksAboutDate: false });
        if (settled) void reviewMisdated();
      },
    );
  }, [lastUsedOn]);
}
