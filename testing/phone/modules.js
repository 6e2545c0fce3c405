import { Platform } from 'react-native';
import { PNG } from '../files';
import { device } from './device';
import { File } from './fileSystem';

// The smaller Expo modules. Each throws wherever a phone would misbehave.

export const print = {
  async printToFileAsync(options) {
    if (device.printFails) throw new Error('Printing failed');
    if (/src="(?!data:)/.test(options.html)) throw new Error('iOS loads only inlined images');
    if (!options.margins || !options.html.includes('@page'))
      throw new Error('Each system needs its own margins');
    // Android's WebView scales text by the system's font size unless it is told not to.
    const zoom = Platform.OS === 'android' ? (options.textZoom ?? 100 * device.fontScale) : 100;
    device.printed.push({ ...options, zoom });
    const uri = `file:///cache/Print/${device.printed.length}-random.pdf`;
    device.files.set(uri, Buffer.from(`%PDF ${options.html}`));
    return { uri, base64: options.base64 ? device.files.get(uri).toString('base64') : undefined };
  },
};

const TYPES = {
  pdf: 'application/pdf com.adobe.pdf',
  json: 'application/json public.json',
  csv: 'text/csv public.comma-separated-values-text',
  db: 'application/octet-stream public.data',
};

export const sharing = {
  async shareAsync(uri, { mimeType, UTI }) {
    const file = new File(uri);
    if (TYPES[uri.split('.').at(-1)] !== `${mimeType} ${UTI}`)
      throw new Error('The types must match the extension');
    device.shared.push({ name: file.name, text: Buffer.from(await file.bytes()).toString() });
  },
};

export const imagePicker = {
  launchImageLibraryAsync: async () =>
    device.picture
      ? { canceled: false, assets: [{ uri: 'file:///picked.heic' }] }
      : { canceled: true, assets: null },
};

function imageOf({ width, height }) {
  return {
    // Like the real one, it enlarges, and stretches when given both sides.
    resize: (to) =>
      imageOf({
        width: to.width ?? (width * to.height) / height,
        height: to.height ?? (height * to.width) / width,
      }),
    renderAsync: async () => ({
      width,
      height,
      async saveAsync({ format }) {
        device.savedPicture = `${format} ${width}x${height}`;
        return { base64: PNG.split(',')[1] };
      },
    }),
  };
}

export const imageManipulator = {
  SaveFormat: { PNG: 'png' },
  ImageManipulator: { manipulate: () => imageOf(device.picture) },
};

export const linking = {
  openURL: async (url) => void device.opened.push(url),
  openSettings: async () => void device.opened.push('settings'),
};

export const localization = {
  getLocales: () => [device.locale],
  getCalendars: () => [{ timeZone: device.timeZone }],
};

/** Android's Back goes to the newest listener that takes it. */
export const backHandler = {
  addEventListener(_, listener) {
    device.backListeners.unshift(listener);
    return {
      remove: () => (device.backListeners = device.backListeners.filter((other) => other !== listener)),
    };
  },
};
