import { taxMode } from '@/components/taxes/taxOptions';
import { editTaxRate } from '@/components/taxes/TaxRateSheet';
import { IconButton } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { Screen } from '@/components/ui/Screen';
import { useLocale } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { listTaxRates } from '@/lib/services/taxRates';

export function TaxRatesScreen() {
  const locale = useLocale();
  const { t } = locale;
  const rates = useRead(listTaxRates);
  return (
    <Screen
      title={t('taxes.title')}
      action={<IconButton icon="plus" label={t('taxes.new')} onPress={() => editTaxRate()} />}
    >
      {rates?.length === 0 && (
        <EmptyState icon="percent" title={t('taxes.empty')} hint={t('taxes.emptyHint')} />
      )}
      {!!rates?.length && (
        <RowGroup>
          {rates.map((rate) => (
            <LinkRow
              key={rate.id}
              icon="percent"
              title={locale.taxLabel(rate)}
              detail={taxMode(locale, rate)}
              onPress={() => editTaxRate(rate)}
            />
          ))}
        </RowGroup>
      )}
    </Screen>
  );
}
