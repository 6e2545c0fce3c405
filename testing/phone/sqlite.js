import { connect } from '../sqlite';
import { device, RELEASED } from './device';

// Stands in for expo-sqlite, over real SQLite.

export const defaultDatabaseDirectory = RELEASED.slice('file://'.length);

const uriOf = (name, directory = RELEASED) => `${directory}/${name}`;

/** The app keeps its connections for the life of the process, which here holds many tests. So look each time. */
async function connectionAt(uri) {
  if (!device.databases.has(uri))
    device.databases.set(uri, await connect(new Uint8Array(device.files.get(uri) ?? [])));
  return device.databases.get(uri);
}

const wrappers = new Set();

function wrap(uri, find) {
  const wrapper = {
    uri,
    async connection(source) {
      if (wrapper.closed) throw new Error('Access to closed resource');
      device.onStatement?.(uri, source);
      if (source === 'COMMIT' || source === 'backup') device.files.delete(uri);
      return find();
    },
    execAsync: async (source) => (await wrapper.connection(source)).execAsync(source),
    prepareAsync: async (source) => ({
      finalizeAsync: async () => undefined,
      async executeAsync(params) {
        const rows = await (await wrapper.connection(source)).getAllAsync(source, params);
        return { getAllAsync: async () => rows };
      },
    }),
    async serializeAsync() {
      const connection = await wrapper.connection('serialize');
      connection.all('PRAGMA page_count');
      return connection.bytes();
    },
    async closeAsync() {
      wrapper.closed = true;
      wrappers.delete(wrapper);
    },
  };
  wrappers.add(wrapper);
  return wrapper;
}

export const connectionsTo = (uri) => [...wrappers].filter((wrapper) => wrapper.uri === uri).length;

export async function openDatabaseAsync(name, options, directory) {
  const uri = uriOf(name, directory);
  await connectionAt(uri);
  const shared = !options?.useNewConnection && connectionsTo(uri) > 0;
  // On Android both opens get one native connection, which closes when the first wrapper is collected.
  return Object.assign(
    wrap(uri, () => connectionAt(uri)),
    { closed: shared },
  );
}

export async function deserializeDatabaseAsync(bytes) {
  const connection = await connect(bytes);
  return wrap(':memory:', () => connection);
}

export async function backupDatabaseAsync({ sourceDatabase, destDatabase }) {
  await destDatabase.connection('backup');
  device.databases.set(destDatabase.uri, await connect(await sourceDatabase.serializeAsync()));
}

export async function deleteDatabaseAsync(name, directory) {
  const uri = uriOf(name, directory);
  if (connectionsTo(uri) > 0) throw new Error('The database is open');
  device.onStatement?.(uri, 'delete');
  device.databases.delete(uri);
  device.files.delete(uri);
}
