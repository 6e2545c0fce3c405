import type { Sql } from '@/lib/db/database';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { dueDaysFrom, rowsDueOn, type DueDay } from '@/lib/db/queries/dueDays';
import type { NotificationText } from '@/lib/device/ports';
import type { Locale } from '@/lib/i18n/locale';
import { joined } from '@/lib/i18n/phrases';
import { byDay } from '@/lib/rules/days';
import type { NotificationKind, NotificationRecord, Profile } from '@/lib/rules/entities';
import { groupedBy } from '@/lib/rules/lists';
import { found } from '@/lib/rules/refusal';
import {
  fireTime,
  firstDueToNotify,
  MAX_NOTIFICATIONS,
  MOST_TOGETHER,
  NOTIFICATION_KINDS,
} from '@/lib/rules/reminders';
import { localeOf, type App } from './app';

export type Wanted = Omit<NotificationRecord, 'scheduledId' | 'text'> & { content: NotificationText };

type Firing = DueDay & Pick<Wanted, 'kind' | 'fireAt'>;

function forRow({ t, money, date }: Locale, { kind, fireAt }: Firing, row: ChargeRow): Wanted {
  const values = { name: row.clientName, amount: money(row.total), date: date(row.dueDate, 'withWeekday') };
  const content = {
    title: t(`notifications.${kind}Title`, values),
    body: t(`notifications.${kind}Body`, values),
  };
  return { chargeId: row.id, kind, fireAt, content };
}

/** It has no charge, and opens the list of its kind. What is overdue comes first, and decides which. */
function summaryOf({ t, money, date }: Locale, together: readonly Firing[]): Wanted {
  const parts = [...together].reverse();
  const { kind, fireAt } = found(parts[0]);
  const title = joined(...parts.map((part) => t(`notifications.${part.kind}Summary`, { count: part.count })));
  const body = parts.map((part) =>
    t(`notifications.${part.kind}Body`, {
      amount: money(part.total),
      date: date(part.dueDate, 'withWeekday'),
    }),
  );
  return { chargeId: '', kind, fireAt, content: { title, body: body.join(' ') } };
}

/** The nearest that the book calls for. */
export async function wantedNotifications(app: App, sql: Sql, profile: Profile): Promise<Wanted[]> {
  const locale = localeOf(app, profile);
  const firstDue = (kind: NotificationKind) => firstDueToNotify(kind, profile, app.now());
  const days = await dueDaysFrom(
    sql,
    firstDue('overdue'),
    MAX_NOTIFICATIONS + profile.reminderDaysBefore + 1,
  );
  const firings = NOTIFICATION_KINDS.flatMap((kind) => {
    const first = firstDue(kind);
    return days
      .filter(({ dueDate }) => dueDate >= first)
      .map((day): Firing => ({ ...day, kind, fireAt: fireTime(kind, day.dueDate, profile).toISOString() }));
  });
  const moments = [...groupedBy(firings, ({ fireAt }) => fireAt)]
    .sort(([a], [b]) => byDay(a, b))
    .map(([, together]) => together);

  // Rows are read only where there may be few enough to name.
  const isCrowded = (together: Firing[]) =>
    together.reduce((sum, day) => sum + day.clientCount, 0) > MOST_TOGETHER;
  const quietDays = moments.flatMap((together) =>
    isCrowded(together) ? [] : together.map(({ dueDate }) => dueDate),
  );
  const rows = groupedBy(await rowsDueOn(sql, quietDays), ({ dueDate }) => dueDate);

  const wanted: Wanted[] = [];
  for (const together of moments) {
    if (wanted.length >= MAX_NOTIFICATIONS) break;
    const each = together.flatMap(
      (firing) => rows.get(firing.dueDate)?.map((row) => forRow(locale, firing, row)) ?? [],
    );
    wanted.push(
      ...(isCrowded(together) || each.length > MOST_TOGETHER ? [summaryOf(locale, together)] : each),
    );
  }
  return wanted.slice(0, MAX_NOTIFICATIONS);
}
