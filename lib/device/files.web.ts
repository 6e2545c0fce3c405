import type { Source } from '@/lib/backup/format';
import { typeOf } from './fileTypes';
import type { Files, Folder, PickedFile, StoredFile } from './ports';

// Each read is a slow trip to the browser's own process, but a chunk is decoded and parsed without a break.
const READ_BYTES = 4 * 1024 * 1024;
const CHUNK_BYTES = 256 * 1024;

// Every browser that can run SQLite from these files has `move`, but TypeScript's library does not list it.
type Movable = FileSystemFileHandle & { move(to: FileSystemDirectoryHandle, name: string): Promise<void> };

const directoryOf = async (folder: Folder) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });

const handleOf = async ({ folder, name }: StoredFile, options?: { create: boolean }) =>
  (await directoryOf(folder)).getFileHandle(name, options);

export function sourceOf(blob: Blob): Source {
  async function* chunks() {
    for (let start = 0; start < blob.size; start += READ_BYTES) {
      const bytes = new Uint8Array(await blob.slice(start, start + READ_BYTES).arrayBuffer());
      for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
    }
  }
  return { size: blob.size, chunks };
}

export const files: Files = {
  async write(file, content) {
    const stream = await (await handleOf(file, { create: true })).createWritable();
    try {
      for await (const piece of content)
        await stream.write(typeof piece === 'string' ? piece : piece.slice());
    } catch (error) {
      await stream.abort();
      throw error;
    }
    await stream.close();
  },

  open: async (file) => sourceOf(await (await handleOf(file)).getFile()),

  copy: async (from, to) => files.write(to, (await files.open(from)).chunks()),

  move: async (from, to) => ((await handleOf(from)) as Movable).move(await directoryOf(to.folder), to.name),

  async list(folder) {
    const listed = [];
    for await (const handle of (await directoryOf(folder)).values()) {
      // A file can be moved away while the folder is being listed.
      const file = handle instanceof FileSystemFileHandle && (await handle.getFile().catch(() => null));
      if (file) listed.push({ folder, name: handle.name, size: file.size });
    }
    return listed;
  },

  remove: async ({ folder, name }) => (await directoryOf(folder)).removeEntry(name),

  async share(file) {
    const stored = await (await handleOf(file)).getFile();
    const type = typeOf(file.name).mimeType;
    const href = URL.createObjectURL(new Blob([stored], { type }));
    Object.assign(document.createElement('a'), { href, download: file.name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    function settle() {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { ...sourceOf(file), name: file.name } : null);
    }
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    document.body.append(input);
    input.click();
  });
}
