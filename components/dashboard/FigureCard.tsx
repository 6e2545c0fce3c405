import type { ReactNode } from 'react';
import type { ViewStyle } from 'react-native';
import { Block, Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { layout, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useNavigator } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import type { ListKind } from '@/lib/rules/chargeLists';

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

export function FigureCard({
  kind,
  style,
  children,
}: {
  kind: ListKind;
  style?: ViewStyle;
  children: ReactNode;
}) {
  const { t } = useLocale();
  const navigator = useNavigator();
  const Surface = kind === 'overdue' ? Block : Card;
  return (
    <Surface testID={`card-${kind}`} style={style} onPress={() => navigator.navigate('Charges', { kind })}>
      <CardTitle text={t(`cards.${kind}`)} />
      {children}
    </Surface>
  );
}

export function LockedCard({ title }: { title: string }) {
  const { t } = useLocale();
  const navigator = useNavigator();
  return (
    <Card onPress={() => navigator.navigate('Paywall')}>
      <CardTitle text={title} icon="lock" />
      <Text>{t('paywall.unlock')}</Text>
    </Card>
  );
}
