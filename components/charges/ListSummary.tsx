import { Amount } from '@/components/ui/Amount';
import { Block } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { capitalised, joined } from '@/lib/i18n/phrases';
import { addDays, addMonths, calendar, type Day } from '@/lib/rules/days';
import { sumTallies } from '@/lib/rules/money';
import type { ChargeListData } from '@/lib/services/reads/chargeList';
import { Stepper } from '../ui/Stepper';

interface ListSummaryProps {
  data: ChargeListData;
  onStep: (day: Day) => void;
}

function ListStepper({ data: { query }, onStep }: ListSummaryProps) {
  const { t, date, nearDate } = useLocale();
  const today = useToday();
  const { week } = calendar(query.day);
  const weekly = query.kind === 'week';
  return (
    <Stepper
      text={
        weekly
          ? `${nearDate(week.from, today)} – ${nearDate(week.to, today)}`
          : capitalised(date(query.day, 'month'))
      }
      earlier={t(weekly ? 'lists.earlierWeek' : 'lists.earlierMonth')}
      later={t(weekly ? 'lists.laterWeek' : 'lists.laterMonth')}
      isLast={weekly && week.to >= today}
      onStep={(count) => onStep(weekly ? addDays(query.day, 7 * count) : addMonths(query.day, count))}
    />
  );
}

/** Repeats the card's count and amount, and follows any further filter. */
export function ListSummary({ data, onStep }: ListSummaryProps) {
  const { t, money } = useLocale();
  const { month } = calendar(useToday());
  const { kind, day } = data.query;
  const payments = sumTallies(data.groups.filter(({ status }) => status === 'collected')).count;
  // A later month has few charges yet, or none, so they alone are no estimate.
  const isLater = day > month.to;
  const charges = data.count - payments;
  return (
    <Block testID="list-summary">
      <Text variant="caption">
        {joined(
          isLater && data.projection > 0 && t('lists.estimate'),
          kind !== 'week' &&
            (data.count > 0 || data.projection === 0) &&
            t('counts.charges', { count: charges }),
          (payments > 0 || kind === 'week') && t('counts.payments', { count: payments }),
          (data.count > 0 || data.projection === 0) && t('counts.clients', { count: data.clientCount }),
        )}
      </Text>
      <Amount testID="list-total" value={data.total + (isLater ? data.projection : 0)} size={48} />
      {kind === 'pending' && <Text variant="small">{t('lists.looksAhead')}</Text>}
      {data.projection > 0 && (
        <Text variant="small">
          {t(isLater ? 'lists.notYetScheduled' : 'dashboard.projection', {
            amount: money(data.projection),
          })}
        </Text>
      )}
      {(kind === 'week' || kind === 'month') && <ListStepper data={data} onStep={onStep} />}
    </Block>
  );
}
