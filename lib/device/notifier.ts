import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { NOTIFICATION_KINDS } from '@/lib/rules/reminders';
import type { Notifier } from './ports';

// Without a handler, nothing shows while the app is open.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export const notifier: Notifier = {
  async permission() {
    const { granted, status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android says "denied" whenever notifications are off: before it has ever asked, and after they were allowed.
    if (granted) return status === Notifications.PermissionStatus.DENIED ? 'denied' : 'granted';
    return canAskAgain ? 'undetermined' : 'denied';
  },

  async askPermission() {
    if ((await notifier.permission()) === 'undetermined') await Notifications.requestPermissionsAsync();
  },

  async nameChannels(names) {
    if (Platform.OS !== 'android') return;
    for (const kind of NOTIFICATION_KINDS) {
      await Notifications.setNotificationChannelAsync(kind, {
        name: names[kind],
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
  },

  async schedule(chargeId, kind, fireAt, text) {
    if ((await notifier.permission()) !== 'granted') return null;
    return Notifications.scheduleNotificationAsync({
      content: { ...text, data: { chargeId, kind }, sound: true },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: fireAt, channelId: kind },
    });
  },

  cancel: (scheduledId) => Notifications.cancelScheduledNotificationAsync(scheduledId),
  cancelAll: () => Notifications.cancelAllScheduledNotificationsAsync(),

  onOpen(listener) {
    function open(response: Notifications.NotificationResponse | null) {
      const { chargeId, kind } = response?.notification.request.content.data ?? {};
      if (typeof chargeId !== 'string') return;
      Notifications.clearLastNotificationResponse();
      listener(chargeId, kind === 'overdue' ? kind : 'reminder');
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(open);
    open(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
