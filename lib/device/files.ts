import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { PickedFile } from '@/lib/documents/backupReader';
import { typeOf } from './fileTypes';
import type { Files, Folder, StoredFile } from './ports';

function directoryOf(folder: Folder): Directory {
  const directory = new Directory(folder === 'exports' ? Paths.document : Paths.cache, folder);
  directory.create({ idempotent: true });
  return directory;
}

const fileAt = ({ folder, name }: StoredFile) => new File(directoryOf(folder), name);

let sheetIsOpen = false;

export const files: Files = {
  async write(file, content) {
    // Writing is not atomic, so the file gets its name only once it is whole.
    const draft = new File(Paths.cache, `unfinished-${file.name}`);
    draft.create({ overwrite: true });
    draft.write(content);
    await draft.move(fileAt(file), { overwrite: true });
  },

  list: async (folder) =>
    directoryOf(folder)
      .list()
      .map(({ name }) => ({ folder, name })),

  remove: async (file) => fileAt(file).delete(),

  async share(file) {
    // Android rejects a second sheet while one is open.
    if (sheetIsOpen) return;
    sheetIsOpen = true;
    try {
      await shareAsync(fileAt(file).uri, typeOf(file.name));
    } finally {
      sheetIsOpen = false;
    }
  },
};

/** Any type: chat apps and cloud drives often hand over JSON labelled as something else. */
export async function pickFile(): Promise<PickedFile | null> {
  return (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
}
