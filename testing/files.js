/** A 1 × 1 picture. */
export const PNG =
  'data:image/png;base64,iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGNgAAAAAgABSK+kcQAAAABJRU5ErkJggg==';

export function fileOf(content, chunkBytes = 256 * 1024) {
  const bytes = content instanceof Uint8Array ? content : Buffer.from(content);
  async function* chunks() {
    for (let start = 0; start < bytes.length; start += chunkBytes)
      yield bytes.subarray(start, start + chunkBytes);
  }
  return { size: bytes.length, chunks };
}

/** The `Files` port over a map from `folder/name` to bytes. */
export function memoryFiles(stored) {
  const pathOf = ({ folder, name }) => `${folder}/${name}`;
  function existing(file) {
    if (!stored.has(pathOf(file))) throw new Error(`No such file: ${pathOf(file)}`);
    return stored.get(pathOf(file));
  }
  return {
    async write(file, content) {
      const pieces = [];
      try {
        for await (const piece of content) pieces.push(Buffer.from(piece));
      } finally {
        stored.set(pathOf(file), Buffer.concat(pieces));
      }
    },
    open: async (file) => fileOf(existing(file)),
    copy: async (from, to) => void stored.set(pathOf(to), existing(from)),
    async move(from, to) {
      stored.set(pathOf(to), existing(from));
      stored.delete(pathOf(from));
    },
    list: async (folder) =>
      [...stored]
        .filter(([path]) => path.startsWith(`${folder}/`))
        .map(([path, bytes]) => ({ folder, name: path.slice(folder.length + 1), size: bytes.length })),
    remove: async (file) => void (existing(file) && stored.delete(pathOf(file))),
  };
}
