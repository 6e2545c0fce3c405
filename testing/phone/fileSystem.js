import { Platform } from 'react-native';
import { device, RELEASED } from './device';

// Stands in for expo-file-system: `write` is synchronous, `copy` and `move` are not, and none overwrites unasked.

export const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

// expo-sqlite and expo-print use Expo Go's own folders, which it keeps from the apps that it runs.
const OUT_OF_SCOPE = [RELEASED, 'file:///cache/Print'];

class Entry {
  constructor(...parts) {
    this.uri = parts.map((part) => part.uri ?? part).join('/');
    if (!/^(file:\/|content:)\/\//.test(this.uri)) throw new Error(`Not a URI: ${this.uri}`);
  }
  get name() {
    return this.uri.split('/').at(-1);
  }
  get allowed() {
    if (this.uri.includes('/tree/'))
      return [...device.grantedFolders].some((folder) => this.uri.startsWith(folder));
    return !(
      device.expoGo &&
      Platform.OS === 'android' &&
      OUT_OF_SCOPE.some((folder) => this.uri.startsWith(folder))
    );
  }
  checkPermission() {
    if (!this.allowed) throw new Error(`Missing permission for ${this.uri}`);
  }
}

export class File extends Entry {
  static async pickFileAsync() {
    if (device.pickedFile === null) return { canceled: true, result: null };
    device.files.set('content://drive/picked', Buffer.from(device.pickedFile));
    return { canceled: false, result: new File('content://drive/picked') };
  }
  get exists() {
    return this.allowed && device.files.has(this.uri);
  }
  get content() {
    this.checkPermission();
    if (!this.exists) throw new Error(`No such file: ${this.uri}`);
    return device.files.get(this.uri);
  }
  get size() {
    return this.content.length;
  }
  create({ overwrite } = {}) {
    if (this.exists && !overwrite) throw new Error('The file exists');
    this.write('');
  }
  write(content, { encoding } = {}) {
    this.checkPermission();
    device.files.set(this.uri, Buffer.from(content, encoding));
  }
  open(mode) {
    if (!this.uri.startsWith('file:'))
      throw new Error('A provider may hand over a stream, which has no position');
    const bytes = this.content;
    let offset = 0;
    return mode === FileMode.ReadOnly
      ? { readBytes: (length) => bytes.subarray(offset, (offset += length)), close() {} }
      : { writeBytes: (more) => this.write(Buffer.concat([this.content, more])), close() {} };
  }
  async copy(destination, { overwrite } = {}) {
    await new Promise((later) => setTimeout(later, 0));
    if (destination instanceof File && !destination.uri.startsWith('file:'))
      throw new Error('Android deletes a provider’s file before it copies onto it');
    const target = destination instanceof Directory ? new File(destination, this.name) : destination;
    if (target.exists && !overwrite) throw new Error('The destination exists');
    target.write(this.content);
  }
  async move(destination, options) {
    await this.copy(destination, options);
    this.delete();
    this.uri = destination.uri;
  }
  delete() {
    this.checkPermission();
    if (!device.files.delete(this.uri)) throw new Error('No such file');
  }
  bytes = async () => new Uint8Array(this.content);
  base64 = async () => this.content.toString('base64');
}

export class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (device.pickedFolder === null)
      throw Object.assign(new Error('Cancelled'), { code: 'ERR_PICKER_CANCELLED' });
    device.grantedFolders.add(device.pickedFolder);
    return new Directory(device.pickedFolder);
  }
  get exists() {
    return this.allowed;
  }
  create({ idempotent } = {}) {
    if (!idempotent) throw new Error('The directory may exist');
  }
  list() {
    this.checkPermission();
    return [...device.files.keys()]
      .filter((uri) => uri.slice(0, uri.lastIndexOf('/')) === this.uri)
      .map((uri) => new File(uri));
  }
}

export const Paths = { document: new Directory('file:///documents'), cache: new Directory('file:///cache') };
