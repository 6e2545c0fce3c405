import { createContext, type ReactNode, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { Amount } from '@/components/ui/Amount';
import { Badge } from '@/components/ui/Badge';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Columns, layout, Spread } from '@/components/ui/Layout';
import { Meter } from '@/components/ui/Meter';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { useRoom } from '@/hooks/useRoom';
import { joined } from '@/lib/i18n/phrases';
import type { ListKind } from '@/lib/rules/chargeLists';
import { percentIn } from '@/lib/rules/reports';
import type { Dashboard } from '@/lib/services/reads/dashboard';
import { readFigures, type Figures } from '@/lib/services/reads/figures';
import { FigureCard } from './FigureCard';

/** A third of the width, so that today's visits are in view below. With no total it is locked. */
function SmallCard({ kind, total, children }: { kind: ListKind; total?: number; children: ReactNode }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const share = useRoom().cramped ? 1 : 0.28;
  const open = () =>
    total === undefined ? navigator.navigate('Paywall') : navigator.navigate('Charges', { kind });
  return (
    <Card testID={`card-${kind}`} style={[layout.grow, styles.small]} onPress={open}>
      <Text variant="tag">{t(kind === 'month' ? 'cards.monthShort' : `cards.${kind}`)}</Text>
      {total === undefined ? (
        <Icon name="lock" size={22} />
      ) : (
        <Amount value={total} size={22} share={share} />
      )}
      {children}
    </Card>
  );
}

const FiguresContext = createContext<Figures | undefined>(undefined);

/** Reads the cards' figures apart from the list that they head, so that after a tap they wait for none of it. */
export function WithFigures({ children }: { children: ReactNode }) {
  return <FiguresContext value={useRead(readFigures)}>{children}</FiguresContext>;
}

export function FigureCards({ lateNames, lateCount, projection }: Dashboard) {
  const { t, money } = useLocale();
  const figures = useContext(FiguresContext);
  if (!figures) return null;
  const { overdue, pending, week, month } = figures;
  const unnamed = lateCount - lateNames.length;
  const percent = month ? percentIn(month.collected, month.total) : 0;
  const progress =
    projection > 0
      ? t('dashboard.toCome', { amount: money(projection) })
      : t('dashboard.percentIn', { percent });
  return (
    <>
      <FigureCard kind="overdue" style={styles.overdue}>
        <Spread>
          <Amount value={overdue.total} size={40} />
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
        <SmallCard kind="pending" total={pending.total}>
          <Text variant="small">{t('dashboard.comingUp', { count: pending.count })}</Text>
        </SmallCard>
        <SmallCard kind="week" total={week.total}>
          <Text variant="small">{t('dashboard.collected', { count: week.count })}</Text>
        </SmallCard>
        <SmallCard kind="month" total={month?.total}>
          <Text variant="small">{month ? progress : t('dashboard.unlock')}</Text>
          {month && (
            <Meter
              thin
              label={t('dashboard.collectedSoFar', { amount: money(month.collected) })}
              fraction={month.collected / month.total}
            />
          )}
        </SmallCard>
      </Columns>
    </>
  );
}

const styles = StyleSheet.create({
  overdue: { paddingVertical: 14, gap: 0 },
  small: { paddingHorizontal: 11, paddingVertical: 10, gap: 1 },
});
