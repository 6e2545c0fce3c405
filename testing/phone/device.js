/** What the fakes keep: the phone's side of each Expo module. */
export const device = {};

export function resetDevice() {
  Object.assign(device, {
    databases: new Map(),
    files: new Map(),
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
    opened: [],
  });
}

resetDevice();
