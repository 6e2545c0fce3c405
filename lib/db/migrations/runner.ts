import type { Database, Sql } from '../database';

export type Migration = string | ((sql: Sql) => Promise<void>);

/** A migration that would have harmed the book, and was rolled back. */
export class UnsafeMigration extends Error {}

// The spec's fields alone, which every version has. By client, so that money cannot change hands either.
const MONEY = `
  SELECT clientId, status = 'collected' AS paid, sum(total) AS total, sum(taxAmount) AS tax
  FROM charges NOT INDEXED WHERE status <> 'cancelled' GROUP BY 1, 2 ORDER BY 1, 2`;

async function audit(sql: Sql) {
  return {
    money: JSON.stringify(await sql.all(MONEY)),
    brokenLinks: (await sql.all('PRAGMA foreign_key_check')).length,
  };
}

/** Runs the migrations after `version` in one transaction, which commits only if links and money hold. */
export async function migrate(
  db: Database,
  version: number,
  migrations: readonly Migration[],
): Promise<void> {
  // Dropping a parent table cascades while foreign keys are on, and a transaction cannot switch them.
  await db.read((sql) => sql.script('PRAGMA foreign_keys = OFF'));
  try {
    await db.write(async (sql) => {
      const before = version > 0 ? await audit(sql) : null;
      for (const step of migrations.slice(version))
        await (typeof step === 'string' ? sql.script(step) : step(sql));
      if (before) {
        const after = await audit(sql);
        if (after.brokenLinks > before.brokenLinks) throw new UnsafeMigration('It breaks a link');
        if (after.money !== before.money) throw new UnsafeMigration('It changes the money collected or owed');
      }
      await sql.script(`PRAGMA user_version = ${migrations.length}`);
    });
  } finally {
    await db.read((sql) => sql.script('PRAGMA foreign_keys = ON'));
  }
}
