import initSqlJs from 'sql.js';

let engine;

/** Real SQLite, in memory, behind the calls that the app makes on expo-sqlite. */
export async function connect(bytes) {
  engine ??= initSqlJs();
  const raw = new (await engine).Database(bytes);
  // Kept prepared, as the app keeps them.
  const prepared = new Map();
  const connection = {
    raw,
    /** Called with each statement before it runs. Throwing fails the statement. */
    onStatement: null,
    all(source, params = []) {
      const statement = prepared.get(source) ?? raw.prepare(source);
      prepared.set(source, statement);
      try {
        statement.bind(params);
        const rows = [];
        let columns;
        while (statement.step()) {
          columns ??= statement.getColumnNames();
          const values = statement.get();
          const row = {};
          columns.forEach((column, index) => (row[column] = values[index]));
          rows.push(row);
        }
        return rows;
      } finally {
        statement.reset();
      }
    },
    async execAsync(source) {
      connection.onStatement?.(source, []);
      raw.exec(source);
    },
    async getAllAsync(source, params) {
      connection.onStatement?.(source, params);
      return connection.all(source, params);
    },

    /** The database file. sql.js reopens the connection to give it, which resets its settings. */
    bytes() {
      const file = raw.export();
      prepared.clear();
      raw.exec('PRAGMA foreign_keys = ON');
      return file;
    },
    /** Every row of every table. */
    dump() {
      const tables = connection.all(`SELECT name FROM sqlite_schema WHERE type = 'table' ORDER BY name`);
      return Object.fromEntries(
        tables.map(({ name }) => [name, connection.all(`SELECT * FROM ${name} ORDER BY rowid`)]),
      );
    },
  };
  return connection;
}
