import AsyncStorage from '@react-native-async-storage/async-storage';
import { resetDevice } from './device';
import { watchTimers } from './timers';

jest.mock('expo-notifications', () => require('./notifications'));
jest.mock('expo-file-system', () => require('./fileSystem'));
jest.mock('expo-sqlite', () => require('./sqlite'));
jest.mock('expo/src/environment/ExpoGo', () => ({
  isRunningInExpoGo: () => require('./device').device.expoGo,
}));
jest.mock('expo-print', () => require('./modules').print);
jest.mock('expo-sharing', () => require('./modules').sharing);
jest.mock('expo-image-picker', () => require('./modules').imagePicker);
jest.mock('expo-image-manipulator', () => require('./modules').imageManipulator);
jest.mock('expo-linking', () => require('./modules').linking);
jest.mock('expo-localization', () => require('./modules').localization);
jest.mock('react-native/Libraries/Utilities/BackHandler', () => ({
  __esModule: true,
  default: require('./modules').backHandler,
}));
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
// It takes Node's Buffer as proof of a full TextDecoder. A phone has neither, and the library then uses its own.
jest.mock('@exodus/bytes/encoding-lite.js', () => {
  const { Buffer } = global;
  global.Buffer = undefined;
  const library = jest.requireActual('@exodus/bytes/encoding-lite.js');
  global.Buffer = Buffer;
  return library;
});
// It runs in a web view. e2e/phonePreview.spec.js runs its real bundle.
jest.mock('@/components/documents/PhonePreview', () => ({ __esModule: true, default: 'PhonePreview' }));

jest.mock('@gorhom/bottom-sheet', () => ({ __esModule: true, ...require('@gorhom/bottom-sheet/mock') }));

// Jest has no layout, so lists are told that the screen is tall enough for every row.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const size = (height) => () => ({ x: 0, y: 0, width: 400, height });
  const actual = jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout');
  return {
    ...actual,
    measureParentSize: size(1500),
    measureFirstChildLayout: size(1500),
    measureItemLayout: size(80),
  };
});

watchTimers();

beforeEach(async () => {
  resetDevice();
  await AsyncStorage.clear();
  jest.clearAllMocks();
  // Only the date is set. Timers stay real.
  const real = [
    'setTimeout',
    'clearTimeout',
    'setInterval',
    'clearInterval',
    'setImmediate',
    'clearImmediate',
    'nextTick',
    'queueMicrotask',
    'requestAnimationFrame',
    'cancelAnimationFrame',
    'performance',
    'hrtime',
  ];
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 8), advanceTimers: true, doNotFake: real });
});

afterEach(() => jest.useRealTimers());
