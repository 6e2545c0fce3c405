export const HOME = 'file:///documents/.book';
export const BOOK = `${HOME}/payments.db`;
/** Where release 1.0.0 kept its databases. */
export const RELEASED = 'file:///documents/SQLite';

/** What the fakes keep: the phone's side of each Expo module. */
export const device = {};

/** The disk. Once SQLite has written to a database, its bytes come from the connection. */
class Disk extends Map {
  get(uri) {
    return (
      super.get(uri) ??
      (device.databases.has(uri) ? Buffer.from(device.databases.get(uri).bytes()) : undefined)
    );
  }
  has(uri) {
    return device.databases.has(uri) || super.has(uri);
  }
  keys() {
    return new Set([...super.keys(), ...device.databases.keys()]).values();
  }
}

export function resetDevice() {
  Object.assign(device, {
    databases: new Map(),
    /** Called with each database's address and each statement. Throwing fails the statement. */
    onStatement: null,
    files: new Disk(),
    expoGo: false,
    fontScale: 1,
    /** Setting it leaves `Date` in the zone that the process began in, as on Hermes. */
    timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    backListeners: [],
    locale: { languageCode: 'en', regionCode: 'US', currencyCode: 'USD' },
    permission: { status: 'undetermined', granted: false, canAskAgain: true },
    answersPrompt: 'granted',
    prompts: 0,
    channels: new Map(),
    notifications: new Map(),
    lastTap: null,
    tapListeners: new Set(),
    printed: [],
    printFails: false,
    shared: [],
    picture: null,
    pickedFile: null,
    pickedFolder: null,
    grantedFolders: new Set(),
    opened: [],
  });
}

resetDevice();
