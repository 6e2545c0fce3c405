// A file that cannot be read is never written to. Restoring over one starts the next generation beside it.

export const databaseName = (generation: number) =>
  generation === 1 ? 'payments.db' : `payments-${generation}.db`;

export const SAFETY_COPY = 'before-migration.db';
