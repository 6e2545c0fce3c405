import type { Tone } from '@/constants/theme';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { statusText } from '@/lib/i18n/chargeText';
import { type Locale } from '@/lib/i18n/locale';
import { capitalised, joined } from '@/lib/i18n/phrases';
import type { Group } from '@/lib/rules/chargeLists';
import { calendar, type Day, dayOf, daysBetween } from '@/lib/rules/days';

/** `byDay`: the group's caption gives the date. `ofClient`: the screen gives the client. */
export type RowContext = 'byDay' | 'dated' | 'ofClient';

export const lateText = ({ t }: Locale, dueDate: Day, today: Day) =>
  t('charges.daysLate', { count: daysBetween(dueDate, today) });

function standing(
  row: ChargeRow,
  locale: Locale,
  today: Day,
  context: RowContext,
): { text: string; tone: Tone } {
  const { t, nearDate } = locale;
  const due = context !== 'ofClient' && nearDate(row.dueDate, today);
  if (row.collectedAt) {
    const paid =
      context === 'byDay'
        ? joined(t('status.collected'), t('charges.wasDue', { date: due || '' }))
        : t('charges.paidOn', { date: nearDate(dayOf(new Date(row.collectedAt)), today) });
    return { text: paid, tone: 'collected' };
  }
  if (row.status === 'overdue')
    return {
      text: joined(due && locale.date(row.dueDate, 'short'), lateText(locale, row.dueDate, today)),
      tone: 'overdue',
    };
  if (context === 'ofClient')
    return { text: statusText(locale, row), tone: row.status === 'pending' ? 'pending' : 'muted' };
  return {
    text: joined(context === 'dated' && due, row.clientIsLate === 1 && t('charges.alsoLate')),
    tone: row.clientIsLate ? 'overdue' : 'muted',
  };
}

export function rowText(row: ChargeRow, locale: Locale, today: Day, context: RowContext) {
  const kind = locale.t(
    row.scheduledFrequency
      ? `frequency.${row.scheduledFrequency}`
      : row.kind === 'part'
        ? 'charges.part'
        : 'charges.oneOff',
  );
  const ofClient = context === 'ofClient';
  return {
    title: ofClient ? capitalised(locale.date(row.dueDate, 'full')) : row.clientName,
    detail: ofClient
      ? joined(row.kind !== 'scheduled' && kind, row.note.split('\n')[0])
      : joined(row.serviceName, kind),
    standing: standing(row, locale, today, context),
  };
}

export function groupTitle({ title, from, to }: Group, { t, date }: Locale, today: Day): string {
  if (title === 'week') return `${date(from, 'short')} – ${date(to, 'short')}`;
  if (title !== 'day') return t(`groups.${title}`);
  if (to === today) return t('groups.today');
  return to === calendar(today).next ? t('groups.tomorrow') : date(to, 'heading');
}
