import { serviceDetail } from '@/components/serviceTypes/serviceDetail';
import { editServiceType } from '@/components/serviceTypes/ServiceTypeSheet';
import { Suggestions } from '@/components/serviceTypes/Suggestions';
import { Badge } from '@/components/ui/Badge';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { readServiceTypeRows } from '@/lib/services/serviceTypes';

export function ServiceTypesScreen({ navigation }: ScreenProps<'ServiceTypes'>) {
  const locale = useLocale();
  const { t, money } = locale;
  const types = useRead(readServiceTypeRows);
  const open = (id: string) => navigation.navigate('ServiceType', { id });

  const add = () => editServiceType({ onOpenExisting: (type) => open(type.id) });

  return (
    <Screen
      title={t('services.title')}
      action={<IconButton testID="service-add" icon="plus" label={t('services.new')} onPress={add} />}
    >
      {types?.length === 0 && (
        <EmptyState icon="tag" title={t('services.empty')} hint={t('services.emptyHint')} />
      )}
      {!!types?.length && (
        <RowGroup>
          {types.map((type) => (
            <LinkRow
              key={type.id}
              testID="service-row"
              icon="tag"
              title={type.name}
              detail={serviceDetail(locale, type)}
              badge={
                type.overdue > 0 && (
                  <Badge tone="overdue" label={t('services.overdue', { amount: money(type.overdue) })} />
                )
              }
              onPress={() => open(type.id)}
            />
          ))}
        </RowGroup>
      )}
      {types && <Suggestions existing={types} />}
    </Screen>
  );
}
