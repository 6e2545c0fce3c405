import type { RowContext } from '@/components/payments/PaymentCard';
import type { Tone } from '@/constants/theme';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { kindText, partPaidText, statusText } from '@/lib/i18n/chargeText';
import type { Locale } from '@/lib/i18n/locale';
import { remindedText } from '@/lib/i18n/messageText';
import { capitalised, joined } from '@/lib/i18n/phrases';
import { cadenceText } from '@/lib/i18n/termsText';
import type { Group } from '@/lib/rules/chargeLists';
import { isSpare } from '@/lib/rules/charges';
import { calendar, type Day, dayOf, daysBetween } from '@/lib/rules/days';

export const lateText = ({ t }: Locale, dueDate: Day, today: Day) =>
  t('charges.daysLate', { count: daysBetween(dueDate, today) });

function standing(
  row: ChargeRow,
  locale: Locale,
  today: Day,
  context: RowContext,
): { text: string; tone: Tone } {
  const { t, nearDate } = locale;
  const isApart = row.visitDate !== row.dueDate;
  const due = nearDate(row.dueDate, today);
  if (row.collectedAt) {
    const paidOn = dayOf(new Date(row.collectedAt));
    const text = t('charges.paidOn', { date: nearDate(paidOn, today) });
    return context === 'paidLate'
      ? { text: joined(text, lateText(locale, row.dueDate, paidOn)), tone: 'pending' }
      : { text, tone: 'collected' };
  }
  if (row.status === 'cancelled')
    return { text: joined(context === 'dated' && due, statusText(locale, row)), tone: 'muted' };
  if (row.status === 'overdue')
    return {
      text: joined(
        context !== 'ofClient' && locale.date(row.dueDate, 'short'),
        lateText(locale, row.dueDate, today),
      ),
      tone: 'overdue',
    };
  if (context === 'ofClient')
    return { text: isApart ? t('charges.dueOn', { date: due }) : t('status.pending'), tone: 'pending' };
  return {
    text: joined(
      context === 'dated' && due,
      context === 'dueLater' && t('charges.dueOn', { date: due }),
      row.alsoOwed > 0 && t('charges.alsoOwes', { amount: locale.money(row.alsoOwed) }),
    ),
    tone: row.alsoOwed > 0 ? 'overdue' : 'muted',
  };
}

export function rowText(row: ChargeRow, locale: Locale, today: Day, context: RowContext) {
  const { t } = locale;
  const { total, whole, count, cadence, serviceName } = row;
  const partPaid = total < whole && partPaidText(locale, row.collectedAt ? total : whole - total, whole);
  const kind = row.kind === 'oneOff' && kindText(locale, row);
  const [firstLine] = row.note.split('\n');
  const day = capitalised(locale.date(row.visitDate, 'full'));
  const text =
    context !== 'ofClient'
      ? {
          title: row.clientName,
          detail: joined(
            (kind && firstLine) || joined(serviceName, kind),
            count > 1 && t('counts.visits', { count }),
            partPaid,
            row.clientAddress || (count === 1 && cadence && cadenceText(locale, cadence)),
          ),
        }
      : {
          title: isSpare(row) ? kindText(locale, row) : day,
          detail: joined(serviceName, kind, partPaid, firstLine),
        };
  const isChased = row.status === 'overdue' && context !== 'ofClient';
  return {
    ...text,
    standing: standing(row, locale, today, context),
    reminded: isChased ? remindedText(locale, row.remindedAt, row.dueDate, today) : '',
  };
}

export function groupTitle({ title, from, to }: Group, { t, date }: Locale, today: Day): string {
  if (title === 'week') return `${date(from, 'short')} – ${date(to, 'short')}`;
  if (title !== 'day') return t(`groups.${title}`);
  if (to === today) return t('groups.today');
  return to === calendar(today).next ? t('groups.tomorrow') : date(to, 'heading');
}
