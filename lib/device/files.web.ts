import type { PickedFile } from '@/lib/documents/backupReader';
import { typeOf } from './fileTypes';
import type { Files, Folder } from './ports';

const directoryOf = async (folder: Folder) =>
  (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true });

export const files: Files = {
  async write({ folder, name }, content) {
    const handle = await (await directoryOf(folder)).getFileHandle(name, { create: true });
    const stream = await handle.createWritable();
    await stream.write(typeof content === 'string' ? content : content.slice());
    await stream.close();
  },

  async list(folder) {
    const names: string[] = [];
    for await (const name of (await directoryOf(folder)).keys()) names.push(name);
    return names.map((name) => ({ folder, name }));
  },

  remove: async ({ folder, name }) => (await directoryOf(folder)).removeEntry(name),

  async share({ folder, name }) {
    const stored = await (await (await directoryOf(folder)).getFileHandle(name)).getFile();
    const href = URL.createObjectURL(new Blob([await stored.arrayBuffer()], { type: typeOf(name).mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), 60_000);
  },
};

export function pickFile(): Promise<PickedFile | null> {
  return new Promise((resolve) => {
    const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
    function settle() {
      const file = input.files?.[0];
      input.remove();
      resolve(file ? { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()) } : null);
    }
    input.addEventListener('change', settle);
    input.addEventListener('cancel', settle);
    document.body.append(input);
    input.click();
  });
}
