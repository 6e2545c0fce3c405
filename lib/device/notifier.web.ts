import type { Notifier } from './ports';

const nothing = async () => undefined;

/** A browser cannot schedule notifications, and Settings says so. */
export const notifier: Notifier = {
  permission: async () => 'unavailable',
  askPermission: nothing,
  nameChannels: nothing,
  schedule: async () => null,
  cancel: nothing,
  cancelAll: nothing,
  onOpen: () => nothing,
};
