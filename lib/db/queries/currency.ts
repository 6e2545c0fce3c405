import type { Sql } from '../database';
import { schedules } from '../tables';

// Powers of ten are written into the statements: iOS binds numbers as doubles, which would not divide as integers.

export async function hasTakenMoney(sql: Sql): Promise<boolean> {
  const query = ['payments', 'deleted_payments', 'receipts']
    .map((table) => `SELECT 1 FROM ${table}`)
    .join(' UNION ALL ');
  return (await sql.first(`${query} LIMIT 1`)) !== null;
}

const EVERY_AMOUNT = `
  SELECT opening ->> 'amount' AS amount FROM schedules
  UNION ALL SELECT value ->> 'amount' FROM schedules, json_each(changes)
  UNION ALL SELECT usualAmount FROM service_types
  UNION ALL SELECT subtotal FROM charges UNION ALL SELECT taxAmount FROM charges`;

/** Whether every stored amount survives being moved by `shift` decimal places. */
export function checkRescale(
  sql: Sql,
  shift: number,
  max: number,
): Promise<{ losesFraction: number; overflows: number }> {
  return sql.one(
    `SELECT coalesce(max(amount % ${10 ** Math.max(0, -shift)} <> 0), 0) AS losesFraction,
       coalesce(max(amount * ${10 ** Math.max(0, shift)} > ?), 0) AS overflows
     FROM (${EVERY_AMOUNT})`,
    [max],
  );
}

export async function rescaleAmounts(sql: Sql, shift: number): Promise<void> {
  const scale = (column: string) => `${column} = ${column} ${shift > 0 ? '*' : '/'} ${10 ** Math.abs(shift)}`;
  const scaled = <Terms extends { amount?: number }>(terms: Terms) =>
    terms.amount === undefined ? terms : { ...terms, amount: Math.round(terms.amount * 10 ** shift) };
  await schedules.save(
    sql,
    (await schedules.list(sql)).map((schedule) => ({
      ...schedule,
      opening: scaled(schedule.opening),
      changes: schedule.changes.map(scaled),
    })),
  );
  await sql.run(`UPDATE service_types SET ${scale('usualAmount')}`);
  await sql.run(`UPDATE charges SET ${['subtotal', 'taxAmount', 'total'].map(scale).join(', ')}`);
}
