import { device } from './device';

// Stands in for expo-file-system: `write` is synchronous, `move` is not, and neither overwrites unasked.

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!this.uri.startsWith('file:///')) throw new Error(`Not a file URI: ${this.uri}`);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    if (device.pickedFile === null) return { canceled: true, result: null };
    const result = new File('file:///picked');
    result.write(device.pickedFile);
    return { canceled: false, result };
  }
  get exists() {
    return device.files.has(this.uri);
  }
  get size() {
    return device.files.get(this.uri).length;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    this.write('');
  }
  write(content) {
    device.files.set(this.uri, Buffer.from(content));
  }
  async move(destination, { overwrite } = {}) {
    await new Promise((later) => setTimeout(later, 0));
    if (destination.exists && !overwrite) throw new Error('The destination exists');
    destination.write(device.files.get(this.uri));
    this.delete();
  }
  delete() {
    if (!device.files.delete(this.uri)) throw new Error('No such file');
  }
  bytes = async () => new Uint8Array(device.files.get(this.uri));
  base64 = async () => device.files.get(this.uri).toString('base64');
}

export class Directory extends Entry {
  create({ idempotent } = {}) {
    if (!idempotent) throw new Error('The directory may exist');
  }
  list() {
    return [...device.files.keys()]
      .filter((uri) => uri.startsWith(`${this.uri}/`))
      .map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
