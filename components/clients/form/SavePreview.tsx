import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Spread } from '@/components/ui/Layout';
import { useLabelStyle } from '@/components/ui/PriceLines';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { priceSum } from '@/lib/i18n/chargeText';
import { priceOf, type Tax } from '@/lib/rules/money';
import type { ClientForm } from './useClientForm';

/** For a new service that began earlier. A saved one is asked on the list of changes. */
function PastCharges({ state: { schedule, preview, values, reading, choose } }: { state: ClientForm }) {
  const { t, money, refusal } = useLocale();
  const today = useToday();
  const problem = reading.problems.paidUpTo;
  if (schedule || !preview || (preview.past.count === 0 && !problem)) return null;
  const { count, total } = preview.pastOverdue;
  const isAllPaid = !preview.lines.some(({ visitDate, mark }) => visitDate < today && mark !== 'paid');
  return (
    <Card testID="past-charges">
      <Text tone={count > 0 ? 'overdue' : 'collected'}>
        {count > 0
          ? t('form.pastOverdue', { count, amount: money(reading.problems.amount ? 0 : total) })
          : t(isAllPaid ? 'form.pastAllPaid' : 'form.pastNotDue')}
      </Text>
      <DateField
        label={t('form.paidUpTo')}
        value={values.paidUpTo ?? ''}
        max={today}
        onChange={(day) => choose({ paidUpTo: day || null })}
        error={problem && refusal(problem)}
      />
      {values.paidUpTo && (
        <Button
          compact
          kind="second"
          icon="x"
          label={t('form.clearDate')}
          onPress={() => choose({ paidUpTo: null })}
        />
      )}
    </Card>
  );
}

/** What the form understood. */
export function SavePreview({ state, tax }: { state: ClientForm; tax: Tax | null }) {
  const locale = useLocale();
  const { t, nearDate } = locale;
  const today = useToday();
  const { preview, reading, values } = state;
  const problem = values.amount !== '' && reading.problems.amount;
  const price = priceOf(reading.problems.amount ? 0 : (reading.input.service?.amount ?? 0), tax);
  const dates = preview?.nextDates.map((day) => nearDate(day, today)).join(' · ');
  return (
    <>
      <Block testID="client-preview">
        <Spread>
          <Text variant="small" style={useLabelStyle()}>
            {problem ? locale.refusal(problem) : (priceSum(locale, price) ?? t('money.total'))}
          </Text>
          {!problem && <Amount value={price.total} size={30} />}
        </Spread>
        {preview && <Text variant="caption">{dates ? t('form.next', { dates }) : t('form.noNext')}</Text>}
      </Block>
      <PastCharges state={state} />
    </>
  );
}
