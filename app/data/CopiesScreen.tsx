import { CopyRow } from '@/components/data/CopyRow';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { openCopy } from '@/flows/restoring';
import type { ScreenProps } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { COPY_SPACE_MEGABYTES } from '@/lib/rules/copies';
import { listCopies } from '@/lib/services/copies';
import { useCopiesVersion } from '@/stores/copyKeeper';

export function CopiesScreen({ navigation }: ScreenProps<'Copies'>) {
  const { t, number } = useLocale();
  const copies = useRead(listCopies, useCopiesVersion());
  const title = t('copies.title');
  if (!copies) return <Screen title={title} />;
  if (copies.length === 0)
    return (
      <Screen title={title}>
        <EmptyState icon="clock" title={t('copies.none')} hint={t('copies.when')} />
      </Screen>
    );

  const megabytes = Math.ceil((10 * copies.reduce((sum, { size }) => sum + size, 0)) / 2 ** 20) / 10;
  return (
    <Screen title={title}>
      <Text variant="small">{t('copies.when')}</Text>
      <RowGroup>
        {copies.map((copy) => (
          <CopyRow
            key={copy.file.name}
            copy={copy}
            onPress={() => openCopy(copy, () => navigation.replace('FellDue'))}
          />
        ))}
      </RowGroup>
      <Text variant="small">{t('copies.space', { used: number(megabytes), max: COPY_SPACE_MEGABYTES })}</Text>
    </Screen>
  );
}
