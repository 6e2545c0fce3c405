import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Caption } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale } from '@/hooks/useLocale';
import { showSheet } from '@/lib/feedback/sheets';
import { joined } from '@/lib/i18n/phrases';
import { dayOf } from '@/lib/rules/days';
import { groupedBy } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import type { App } from '@/lib/services/app';
import { dateThemToday, keepTheirDates, type Misdated, readMisdated } from '@/lib/services/misdated';
import { attempt } from '@/stores/attempt';

const LINES_SHOWN = 20;

function Lines({ caption, aside, lines }: { caption: string; aside?: string; lines: string[] }) {
  const { t } = useLocale();
  if (lines.length === 0) return null;
  return (
    <>
      <Caption text={caption} aside={aside} />
      <Card>
        {lines.slice(0, LINES_SHOWN).map((line, index) => (
          <Text key={index} variant="small" tone="ink">
            {line}
          </Text>
        ))}
        {lines.length > LINES_SHOWN && (
          <Text variant="small">{t('data.andMore', { count: lines.length - LINES_SHOWN })}</Text>
        )}
      </Card>
    </>
  );
}

function MisdatedSheet({ payments, terms, close }: Misdated & { close: () => void }) {
  const { t, date, money } = useLocale();
  const dayText = (instant: string) => date(dayOf(new Date(instant)));
  const answer = (save: (app: App) => Promise<void>) => async () => (await attempt(save)) && close();
  const termsLines = terms.map(({ clientName, setOn, lines }) =>
    joined(
      clientName,
      setOn && date(setOn),
      ...[...groupedBy(lines, ({ kind }) => kind)].map(
        ([kind, same]) =>
          kind !== 'stays' && t(`clock.${kind}`, { count: same.length, amount: money(totalOf(same)) }),
      ),
    ),
  );

  return (
    <SheetBody
      title={t('clock.misdatedTitle')}
      message={t('clock.misdatedHint')}
      onCancel={close}
      cancelLabel={t('clock.later')}
    >
      <Lines
        caption={t('data.payments')}
        aside={money(payments.reduce((sum, { amount }) => sum + amount, 0))}
        lines={payments.map(({ clientName, amount, paidAt }) =>
          joined(clientName, dayText(paidAt), money(amount)),
        )}
      />
      <Lines caption={t('clock.terms')} lines={termsLines} />
      <Button testID="confirm" label={t('clock.dateToday')} onPress={answer(dateThemToday)} />
      <Button kind="second" label={t('clock.keepDates')} onPress={answer(keepTheirDates)} />
    </SheetBody>
  );
}

/** Lists what was saved under a wrong date, if anything waits for an answer. */
export const reviewMisdated = () =>
  attempt(async (app) => {
    const misdated = await readMisdated(app);
    if (misdated) await showSheet((close) => <MisdatedSheet {...misdated} close={close} />);
  }, 'read');
