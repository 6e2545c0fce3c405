import { device } from './device';

// Stands in for expo-file-system: `write` is synchronous, `move` is not, and neither overwrites unasked.

export const FileMode = { ReadOnly: 'r' };

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!/^(file:\/|content:)\/\//.test(this.uri)) throw new Error(`Not a file URI: ${this.uri}`);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    if (device.pickedFile === null) return { canceled: true, result: null };
    const result = new File('content://drive/picked');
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
  write(content, { append } = {}) {
    const start = append && this.exists ? [device.files.get(this.uri)] : [];
    device.files.set(this.uri, Buffer.concat([...start, Buffer.from(content)]));
  }
  open(mode) {
    if (mode !== FileMode.ReadOnly) throw new Error('Only reading is faked');
    if (!this.uri.startsWith('file:'))
      throw new Error('A provider may hand over a stream, which has no position');
    const bytes = device.files.get(this.uri);
    let offset = 0;
    return { readBytes: (length) => bytes.subarray(offset, (offset += length)), close() {} };
  }
  async copy(destination, { overwrite } = {}) {
    await new Promise((later) => setTimeout(later, 0));
    if (destination.exists && !overwrite) throw new Error('The destination exists');
    destination.write(device.files.get(this.uri));
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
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
