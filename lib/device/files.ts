import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { Source } from '@/lib/backup/format';
import { checkSize } from '@/lib/backup/source';
import { typeOf } from './fileTypes';
import type { Files, Folder, PickedFile, StoredFile } from './ports';

// Small, because a piece is decoded and parsed without a break.
const CHUNK_BYTES = 32 * 1024;

/** Holds the database and its copies. The dot hides it from the Files app, where one slip could delete it. */
export const home = () => new Directory(Paths.document, '.book');

function directoryOf(folder: Folder): Directory {
  const parent = folder === 'copies' ? home() : folder === 'exports' ? Paths.document : Paths.cache;
  const directory = new Directory(parent, folder);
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
    // A handle, because on iOS `write` with `append` crashes the app when the disk is full.
    const handle = file.open(FileMode.WriteOnly);
    try {
      for await (const piece of content)
        handle.writeBytes(typeof piece === 'string' ? new TextEncoder().encode(piece) : piece);
    } finally {
      handle.close();
    }
  },

  open: async (file) => sourceOf(fileAt(file)),

  copy: (from, to) => fileAt(from).copy(fileAt(to), { overwrite: true }),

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
export async function pickFile(): Promise<PickedFile | null> {
  const picked = (await File.pickFileAsync({ mimeTypes: '*/*' })).result;
  if (!picked) return null;
  checkSize(picked);
  // A cloud drive may hand over a stream, which cannot be read in pieces.
  const local = fileAt({ folder: 'drafts', name: 'picked' });
  await picked.copy(local, { overwrite: true });
  return { ...sourceOf(local), name: picked.name };
}
