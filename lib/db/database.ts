import { oneAtATime } from '@/lib/pace';
import type { Connection, SqlValue } from './connection';
import { withKeptReads } from './keptReads';

/** Access to the connection, valid for one turn in the queue. */
export interface Sql {
  all<Row>(source: string, params?: SqlValue[]): Promise<Row[]>;
  first<Row>(source: string, params?: SqlValue[]): Promise<Row | null>;
  /** For queries that always give a row, such as aggregates. */
  one<Row>(source: string, params?: SqlValue[]): Promise<Row>;
  run(source: string, params?: SqlValue[]): Promise<void>;
  script(source: string): Promise<void>;
}

export interface Database {
  /** Nothing else runs until `work` ends, so all that it reads is consistent. */
  read<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** One transaction. Its commit is announced unless it is `quiet`. */
  write<T>(work: (sql: Sql) => Promise<T>, options?: { quiet: boolean }): Promise<T>;
  onCommit(listener: () => void): () => void;
  /** Resolves once all that is in the queue has run. After a write, that is the reads that its commit set off. */
  drained(): Promise<void>;
  /** A read for work in the background, which `idleMs` leaves out. */
  readAside<T>(work: (sql: Sql) => Promise<T>): Promise<T>;
  /** How long ago the last read or write ended. Zero while one is under way. */
  idleMs(): number;
}

function sqlOver(connection: Connection): Sql {
  const all = <Row>(source: string, params: SqlValue[] = []) => connection.getAllAsync<Row>(source, params);
  const first = async <Row>(source: string, params?: SqlValue[]) =>
    (await all<Row>(source, params))[0] ?? null;
  return {
    all,
    first,
    async one<Row>(source: string, params?: SqlValue[]) {
      const row = await first<Row>(source, params);
      if (!row) throw new Error(`No row for: ${source}`);
      return row;
    },
    async run(source, params = []) {
      await all(source, params);
    },
    script: (source) => connection.execAsync(source),
  };
}

/** Puts every read and write behind one queue: on a shared connection a stray query joins the open transaction. */
export function queued(connection: Connection): Database {
  const sql = sqlOver(withKeptReads(connection));
  const listeners = new Set<() => void>();
  const inTurn = oneAtATime();
  let underWay = 0;
  let idleSince = performance.now();

  const readAside = <T>(work: (sql: Sql) => Promise<T>) => inTurn(() => work(sql));

  function read<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    underWay += 1;
    return readAside(work).finally(() => {
      underWay -= 1;
      idleSince = performance.now();
    });
  }

  async function transact<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
    try {
      await sql.script('BEGIN IMMEDIATE');
      const result = await work(sql);
      await sql.script('COMMIT');
      return result;
    } catch (error) {
      // After a full disk SQLite has already rolled back, and this fails too.
      await sql.script('ROLLBACK').catch(() => undefined);
      throw error;
    }
  }

  return {
    read,
    readAside,
    drained: () => inTurn(async () => undefined),
    idleMs: () => (underWay > 0 ? 0 : performance.now() - idleSince),
    async write(work, options) {
      const result = await read(() => transact(work));
      if (!options?.quiet) listeners.forEach((listener) => listener());
      return result;
    },
    onCommit(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
