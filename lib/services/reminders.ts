import { getAppState, getProfile } from '@/lib/db/singletons';
import { notificationRecords } from '@/lib/db/tables';
import type { NotificationRecord, Profile } from '@/lib/rules/entities';
import { doubtedSince } from './transaction';
import { type App, localeOf, todayOf } from './app';
import { wantedNotifications } from './wantedNotifications';

const identity = ({ chargeId, kind, fireAt, text }: Omit<NotificationRecord, 'scheduledId'>) =>
  [chargeId, kind, fireAt, text].join('\n');

async function nameChannels(app: App, profile: Profile) {
  const { t } = localeOf(app, profile);
  await app.notifier.nameChannels({
    reminder: t('notifications.reminderChannel'),
    overdue: t('notifications.overdueChannel'),
  });
}

/**
 * Brings the phone's scheduled notifications in line with the book. `rebuild` starts from none,
 * because the system may have dropped some, or kept some that a killed app never recorded.
 */
export async function alignReminders(app: App, { rebuild = false } = {}): Promise<void> {
  const permission = await app.notifier.permission();
  if (permission === 'unavailable' || doubtedSince(await app.db.read(getAppState), todayOf(app))) return;
  const { profile, records, wanted } = await app.db.read(async (sql) => {
    const stored = await getProfile(sql);
    const allowed = stored && permission === 'granted';
    return {
      profile: stored,
      records: await notificationRecords.list(sql),
      wanted: (allowed ? await wantedNotifications(app, sql, stored) : []).map((notification) => ({
        ...notification,
        text: `${notification.content.title}\n${notification.content.body}`,
      })),
    };
  });
  const wantedIds = new Set(wanted.map(identity));
  const stale = records.filter((record) => rebuild || !wantedIds.has(identity(record)));
  const scheduledIds = new Set(rebuild ? [] : records.map(identity));
  const missing = wanted.filter((notification) => !scheduledIds.has(identity(notification)));

  // Stale ones go first: iOS holds 64.
  if (rebuild) await app.notifier.cancelAll();
  else for (const { scheduledId } of stale) await app.notifier.cancel(scheduledId);
  if (!profile || stale.length + missing.length === 0) return;

  const added: NotificationRecord[] = [];
  try {
    await nameChannels(app, profile);
    for (const { content, ...record } of missing) {
      const scheduledId = await app.notifier.schedule(
        record.chargeId,
        record.kind,
        new Date(record.fireAt),
        content,
      );
      if (scheduledId) added.push({ ...record, scheduledId });
    }
  } finally {
    await app.db.write(
      async (sql) => {
        await notificationRecords.remove(
          sql,
          stale.map((record) => record.scheduledId),
        );
        await notificationRecords.save(sql, added);
      },
      { quiet: true },
    );
  }
}

export async function askToRemind(app: App): Promise<void> {
  const profile = await app.db.read(getProfile);
  // Android shows its prompt only once a channel exists.
  if (profile) await nameChannels(app, profile);
  await app.notifier.askPermission();
}
