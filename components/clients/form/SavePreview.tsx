import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Block, Card } from '@/components/ui/Card';
import { DateField } from '@/components/ui/DateField';
import { Spread } from '@/components/ui/Layout';
import { SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { chargesNamed, priceSum } from '@/lib/i18n/chargeText';
import { priceOf, type Tax } from '@/lib/rules/money';
import type { ClientForm } from './useClientForm';

function PastCharges({ state: { saved, preview, values, reading, choose } }: { state: ClientForm }) {
  const { t, money, refusal } = useLocale();
  const today = useToday();
  const problem = reading.problems.paidUpTo;
  if (!preview || (preview.past.count === 0 && !problem)) return null;
  const { past, pastOverdue } = preview;
  const adding = !saved || values.addPastCharges;
  return (
    <Card testID="past-charges">
      {saved && (
        <SwitchRow
          label={t('form.addPast', { count: past.count, amount: money(past.total) })}
          value={adding}
          onChange={(addPastCharges) => choose({ addPastCharges, paidUpTo: null })}
        />
      )}
      {adding && (
        <>
          <Text tone={pastOverdue.count > 0 ? 'overdue' : 'collected'}>
            {pastOverdue.count > 0
              ? t('form.pastOverdue', { count: pastOverdue.count, amount: money(pastOverdue.total) })
              : t('form.pastAllPaid')}
          </Text>
          <DateField
            label={t('form.paidUpTo')}
            value={values.paidUpTo ?? ''}
            max={today}
            onChange={(day) => choose({ paidUpTo: day || null })}
            error={problem && refusal(problem)}
          />
          {values.paidUpTo && (
            <Button kind="quiet" label={t('form.nonePaid')} onPress={() => choose({ paidUpTo: null })} />
          )}
        </>
      )}
    </Card>
  );
}

/** What the form understood, and what Save will do. */
export function SavePreview({ state, tax }: { state: ClientForm; tax: Tax | null }) {
  const locale = useLocale();
  const { t, nearDate } = locale;
  const today = useToday();
  const { preview, reading, values } = state;
  const problem = values.amount !== '' && reading.problems.amount;
  const price = priceOf(reading.problems.amount ? 0 : reading.client.amount, tax);
  const dates = preview?.nextDates.map((day) => nearDate(day, today)).join(' · ');
  return (
    <>
      <Block testID="client-preview">
        <Spread>
          <Text variant="small">
            {problem ? locale.refusal(problem) : (priceSum(locale, price) ?? t('money.total'))}
          </Text>
          {!problem && <Amount value={price.total} size={30} />}
        </Spread>
        {preview && <Text variant="caption">{dates ? t('form.next', { dates }) : t('form.noNext')}</Text>}
        {!!preview?.keepingOldAmount && (
          <Text variant="small" tone="pending">
            {t('form.keepOldAmount', { count: preview.keepingOldAmount })}
          </Text>
        )}
      </Block>
      <PastCharges state={state} />
    </>
  );
}

/** Stands right above Save, where it cannot be missed. */
export function AtRiskNotice({ state: { preview, values, choose } }: { state: ClientForm }) {
  const locale = useLocale();
  if (!preview?.atRisk.length) return null;
  const named = { count: preview.atRisk.length, charges: chargesNamed(locale, preview.atRisk) };
  return (
    <Card testID="at-risk">
      <Text variant="small" tone="pending">
        {locale.t(values.keepAtRisk ? 'form.atRiskKept' : 'form.atRisk', named)}
      </Text>
      <SwitchRow
        label={locale.t('form.makeDueToday')}
        value={values.keepAtRisk}
        onChange={(keepAtRisk) => choose({ keepAtRisk })}
      />
    </Card>
  );
}
