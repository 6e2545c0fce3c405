import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { layout, Spread } from '@/components/ui/Layout';
import { Line } from '@/components/ui/PriceLines';
import { RowGroup } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useLocale, useToday } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import type { Day } from '@/lib/rules/days';
import { groupedBy } from '@/lib/rules/lists';
import { totalOf } from '@/lib/rules/money';
import { CHANGE_KINDS, type ChangeLine } from '@/lib/rules/scheduling/changeList';

const TONES = {
  stays: 'muted',
  removed: 'overdue',
  moved: 'pending',
  repriced: 'pending',
  added: 'collected',
} as const;
const MOST_UNFOLDED = 60;

interface GroupProps {
  first: ChangeLine;
  lines: ChangeLine[];
  /** Given where the list is of several clients. */
  nameOf?: (clientId: string) => string | undefined;
}

/** Charges to which the same thing happens. A tap names each of them. */
function Group({ first, lines, nameOf }: GroupProps) {
  const { t, money, nearDate } = useLocale();
  const today = useToday();
  const [isUnfolded, setUnfolded] = useState(false);
  const day = (date: Day) => nearDate(date, today);
  const arrow = (from: string, to: string) => (from === to ? to : `${from} → ${to}`);

  function daysOf({ visitDate, dueDate, was = { visitDate, dueDate, total: 0 } }: ChangeLine) {
    const visit = arrow(day(was.visitDate), day(visitDate));
    return dueDate === visitDate && was.dueDate === was.visitDate
      ? visit
      : t('changes.dueOn', { visit, due: day(dueDate) });
  }
  const amountOf = ({ total, was }: ChangeLine) => arrow(money(was?.total ?? total), money(total));

  const isOne = lines.length === 1;
  const isAlike = lines.every((line) => amountOf(line) === amountOf(first));
  const detail = joined(
    first.mark && t(`changes.marks.${first.mark}`),
    isOne
      ? first.was && first.was.total !== first.total && amountOf(first)
      : isAlike && t('changes.each', { amount: amountOf(first) }),
  );
  const summary = (
    <>
      <Spread>
        <Badge tone={TONES[first.kind]} label={t(`changes.${first.kind}`)} />
        <Text variant="figure">{money(totalOf(lines))}</Text>
      </Spread>
      <Text variant="small" tone="ink">
        {joined(
          isOne ? daysOf(first) : t('changes.several', { count: lines.length, date: daysOf(first) }),
          detail,
        )}
      </Text>
    </>
  );
  if (isOne)
    return (
      <View testID={`change-${first.kind}`} style={styles.group}>
        {summary}
      </View>
    );
  return (
    <Touchable
      testID={`change-${first.kind}`}
      aria-expanded={isUnfolded}
      style={styles.group}
      onPress={() => setUnfolded(!isUnfolded)}
    >
      {summary}
      {isUnfolded &&
        lines
          .slice(0, MOST_UNFOLDED)
          .map((line, index) => (
            <Line key={index} label={joined(nameOf?.(line.clientId), daysOf(line))} value={amountOf(line)} />
          ))}
      {isUnfolded && lines.length > MOST_UNFOLDED && (
        <Text variant="small" style={layout.centerText}>
          {t('data.andMore', { count: lines.length - MOST_UNFOLDED })}
        </Text>
      )}
    </Touchable>
  );
}

/** What stays, goes, moves, is repriced and is added. */
export function ChangeList({ lines, nameOf }: Omit<GroupProps, 'first'>) {
  const { t } = useLocale();
  if (lines.length === 0) return <Text tone="muted">{t('changes.none')}</Text>;
  const groups = CHANGE_KINDS.flatMap((kind) => [
    ...groupedBy(
      lines.filter((line) => line.kind === kind),
      ({ mark }) => mark,
    ).values(),
  ]);
  return (
    <RowGroup>
      {groups.map(
        (group) =>
          group[0] && (
            <Group key={group[0].kind + group[0].mark} first={group[0]} lines={group} nameOf={nameOf} />
          ),
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 10, gap: 4 },
});
