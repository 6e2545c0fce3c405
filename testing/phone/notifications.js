import { Platform } from 'react-native';
import { device } from './device';

// Stands in for expo-notifications, and throws wherever a phone would misbehave.

export const PermissionStatus = { DENIED: 'denied' };
export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };

let handler = null;
let count = 0;

export const setNotificationHandler = (next) => void (handler = next);
export const setNotificationChannelAsync = async (id, channel) => void device.channels.set(id, channel.name);

// Android 13 reports "denied" before it has ever asked.
export const getPermissionsAsync = async () =>
  Platform.OS === 'android' && !device.permission.granted
    ? { ...device.permission, status: 'denied' }
    : device.permission;

export async function requestPermissionsAsync() {
  if (Platform.OS === 'android' && device.channels.size === 0)
    throw new Error('Android prompts only once a channel exists');
  device.prompts += 1;
  device.permission = {
    status: device.answersPrompt,
    granted: device.answersPrompt === 'granted',
    canAskAgain: false,
  };
  return device.permission;
}

export async function scheduleNotificationAsync({ content, trigger }) {
  if (!handler) throw new Error('Nothing shows in the foreground without a handler');
  if (trigger.type !== 'date') throw new Error('Without a type it fires at once');
  if (trigger.date <= new Date()) throw new Error('iOS rejects a past date');
  if (Platform.OS === 'android' && !device.channels.has(trigger.channelId))
    throw new Error('No such channel');
  if (device.notifications.size >= 64) throw new Error('iOS holds 64');
  const id = `notification-${(count += 1)}`;
  device.notifications.set(id, { content, trigger });
  return id;
}

export const cancelScheduledNotificationAsync = async (id) => void device.notifications.delete(id);
export const cancelAllScheduledNotificationsAsync = async () => device.notifications.clear();
export const getLastNotificationResponse = () => device.lastTap;
export const clearLastNotificationResponse = () => void (device.lastTap = null);

export function addNotificationResponseReceivedListener(listener) {
  device.tapListeners.add(listener);
  return { remove: () => device.tapListeners.delete(listener) };
}
