import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Source } from '@/lib/backup/format';
import { checkSize } from '@/lib/backup/reader';
import { typeOf } from './fileTypes';
import type { Files, Folder, StoredFile } from './ports';

// Small, because a piece is decoded and parsed without a break.
const CHUNK_BYTES = 32 * 1024;

function directoryOf(folder: Folder): Directory {
  const directory = new Directory(folder === 'exports' ? Paths.document : Paths.cache, folder);
  directory.create({ idempotent: true, intermediates: true });
  return directory;
}

export const fileAt = ({ folder, name }: StoredFile) => new File(directoryOf(folder), name);

export function sourceOf(file: File): Source {
  async function* chunks() {
    const handle = file.open(FileMode.ReadOnly);
    try {
      for (let chunk; (chunk = handle.readBytes(CHUNK_BYTES)).length > 0;) yield chunk;
    } finally {
      handle.close();
    }
  }
  return { size: file.size, chunks };
}

let sheetIsOpen = false;

export const files: Files = {
  async write(stored, content) {
    const file = fileAt(stored);
    file.create({ overwrite: true });
    for await (const piece of content) file.write(piece, { append: true });
  },

  open: async (file) => sourceOf(fileAt(file)),

  move: (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),

  list: async (folder) =>
    directoryOf(folder)
      .list()
      .map(({ name, size }) => ({ folder, name, size: size ?? 0 })),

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
export async function pickFile(): Promise<Source | null> {
  const picked = (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
  if (!picked) return null;
  checkSize(picked);
  // A cloud drive may hand over a stream, which cannot be read in pieces.
  const local = fileAt({ folder: 'drafts', name: 'picked' });
  await picked.copy(local, { overwrite: true });
  return sourceOf(local);
}
