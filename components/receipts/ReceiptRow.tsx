import { Badge } from '@/components/ui/Badge';
import { LinkRow } from '@/components/ui/Rows';
import type { TouchableProps } from '@/components/ui/Touchable';
import { useNavigator, usePremiumGate } from '@/hooks/navigation';
import { useLocale } from '@/hooks/useLocale';
import { localeFor } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import type { Receipt } from '@/lib/rules/entities';
import { totalOf } from '@/lib/rules/money';

export function ReceiptRow({ receipt, style }: { receipt: Receipt } & Pick<TouchableProps, 'style'>) {
  const { id, number, paymentId, sharedAt, voidedAt, facts } = receipt;
  const { t, date, money } = localeFor({ ...useLocale(), currency: facts.currency });
  const navigator = useNavigator();
  const gate = usePremiumGate();
  const state = voidedAt ? 'void' : sharedAt ? 'shared' : 'notShared';
  return (
    <LinkRow
      testID="receipt-row"
      title={t('documents.receiptTitle', { number })}
      detail={joined(facts.client.name, date(facts.paidOn), money(totalOf(facts.lines)))}
      badge={
        <Badge
          tone={voidedAt ? 'overdue' : sharedAt ? 'collected' : 'muted'}
          label={t(`receipts.${state}`)}
        />
      }
      style={style}
      onPress={() =>
        gate(() => navigator.navigate('Receipt', paymentId && !voidedAt ? { paymentId } : { receiptId: id }))
      }
    />
  );
}
