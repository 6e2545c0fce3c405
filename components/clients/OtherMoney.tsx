import { Caption, LinkRow, RowGroup } from '@/components/ui/Rows';
import { openDeletedPayment, openRefund } from '@/flows/deletingPayments';
import { useLocale } from '@/hooks/useLocale';
import { joined } from '@/lib/i18n/phrases';
import { dayPaid } from '@/lib/rules/charges';
import type { Payment } from '@/lib/rules/entities';
import type { ClientDetail } from '@/lib/services/reads/clients';

/** A client's refunds, and the payments that the user deleted. Usually there are none. */
export function OtherMoney({ refunds, deleted }: NonNullable<ClientDetail['money']>) {
  const { t, money, date } = useLocale();
  const described = ({ amount, paidAt, method }: Payment) => ({
    title: money(amount),
    detail: joined(date(dayPaid({ paidAt })), method),
  });
  const lists = [
    {
      caption: t('refunds.many'),
      rows: refunds.map((refund) => (
        <LinkRow
          key={refund.id}
          testID="refund-row"
          icon="corner-up-right"
          {...described(refund)}
          onPress={() => openRefund(refund)}
        />
      )),
    },
    {
      caption: t('payments.deletedMany'),
      rows: deleted.map((record) => (
        <LinkRow
          key={record.id}
          testID="deleted-payment"
          icon="trash-2"
          {...described(record.payment)}
          onPress={() => openDeletedPayment(record)}
        />
      )),
    },
  ];
  return lists.flatMap(({ caption, rows }) =>
    rows.length > 0
      ? [<Caption key={caption} text={caption} />, <RowGroup key={`${caption} rows`}>{rows}</RowGroup>]
      : [],
  );
}
