import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { fileAt } from './files';
import type { OutsideFolder } from './ports';

// iOS ends a picked folder's grant with the process, so copies go in the app's own place in the Files app.
// Its path changes with each update, so there a file is known by its name alone.
const FILES_APP = 'files-app';

const filesApp: OutsideFolder = {
  fixed: FILES_APP,
  pick: async () => null,
  exists: async () => true,
  async add(_, file) {
    await fileAt(file).copy(new File(Paths.document, file.name), { overwrite: true });
    return file.name;
  },
  fetch: (name, to) => new File(Paths.document, name).copy(fileAt(to), { overwrite: true }),
  remove: async (name) => new File(Paths.document, name).delete(),
};

const pickedFolder: OutsideFolder = {
  fixed: null,
  pick: () =>
    Directory.pickDirectoryAsync().then(
      ({ uri }) => uri,
      (error) => (error?.code === 'ERR_PICKER_CANCELLED' ? null : Promise.reject(error)),
    ),
  exists: async (folder) => new Directory(folder).exists,
  async add(folder, file) {
    const directory = new Directory(folder);
    const addresses = () => directory.list().map(({ uri }) => uri);
    const before = new Set(addresses());
    // Into the folder, and never over a file: that one may be all that is left of an earlier install.
    await fileAt(file).copy(directory);
    // Only the listing tells the new file's address, and a drive's addresses do not hold names.
    const [address, ...others] = addresses().filter((uri) => !before.has(uri));
    if (!address || others.length > 0) throw new Error('The new file cannot be told from others');
    return address;
  },
  fetch: (address, to) => new File(address).copy(fileAt(to), { overwrite: true }),
  remove: async (address) => new File(address).delete(),
};

export const outsideFolder: OutsideFolder | null = Platform.OS === 'ios' ? filesApp : pickedFolder;
