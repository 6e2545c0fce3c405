import type { ReactNode } from 'react';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Block, Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Columns, layout, Row, Spread } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRoom } from '@/hooks/useRoom';
import { joined } from '@/lib/i18n/phrases';
import type { ListKind } from '@/lib/rules/chargeLists';
import type { Dashboard } from '@/lib/services/reads/dashboard';
import type { MonthFigures } from '@/lib/services/reads/figures';

function CardTitle({ text, icon = 'chevron-right' }: { text: string; icon?: IconName }) {
  return (
    <Row>
      <Text variant="caption" style={layout.fill}>
        {text}
      </Text>
      <Icon name={icon} size={15} tone="muted" />
    </Row>
  );
}

export function FigureCard({ kind, children }: { kind: ListKind; children: ReactNode }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const Surface = kind === 'overdue' ? Block : Card;
  return (
    <Surface
      testID={`card-${kind}`}
      style={layout.grow}
      onPress={() => navigator.navigate('Charges', { kind })}
    >
      <CardTitle text={t(`cards.${kind}`)} />
      {children}
    </Surface>
  );
}

export function LockedCard({ title, testID }: { title: string; testID?: string }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  return (
    <Card testID={testID} onPress={() => navigator.navigate('Paywall')}>
      <CardTitle text={title} icon="lock" />
      <Text>{t('paywall.unlock')}</Text>
    </Card>
  );
}

export function MonthProgress({ month, projection }: { month: MonthFigures; projection: number }) {
  const { t, money } = useLocale();
  const collected = t('dashboard.collectedSoFar', { amount: money(month.collected) });
  return (
    <>
      <Amount value={month.total} size={30} />
      <Text variant="small">{collected}</Text>
      {projection > 0 && (
        <Text variant="small">{t('dashboard.projection', { amount: money(projection) })}</Text>
      )}
      <Meter label={collected} fraction={month.collected / month.total} />
    </>
  );
}

export function FigureCards({
  figures: { overdue, pending, week, month },
  lateNames,
  lateCount,
  projection,
}: Dashboard) {
  const { t } = useLocale();
  const share = useRoom().cramped ? 1 : 0.44;
  const unnamed = lateCount - lateNames.length;
  return (
    <>
      <FigureCard kind="overdue">
        <Spread>
          <Amount value={overdue.total} size={48} />
          {overdue.count > 0 && (
            <Badge tone="overdue" label={t('counts.charges', { count: overdue.count })} />
          )}
        </Spread>
        <Text variant="small" tone={overdue.count > 0 ? 'muted' : 'collected'}>
          {overdue.count > 0
            ? joined(...lateNames, unnamed > 0 && t('dashboard.andOthers', { count: unnamed }))
            : t('dashboard.nobodyLate')}
        </Text>
      </FigureCard>
      <Columns>
        <FigureCard kind="pending">
          <Amount value={pending.total} size={30} share={share} />
          <Text variant="small">{t('dashboard.comingUp', { count: pending.count })}</Text>
        </FigureCard>
        <FigureCard kind="week">
          <Amount value={week.total} size={30} share={share} />
          <Text variant="small">{t('dashboard.collected', { count: week.count })}</Text>
        </FigureCard>
      </Columns>
      {month ? (
        <FigureCard kind="month">
          <MonthProgress month={month} projection={projection} />
        </FigureCard>
      ) : (
        <LockedCard testID="card-month" title={t('cards.month')} />
      )}
    </>
  );
}
