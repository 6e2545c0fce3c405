import type { Sql } from '@/lib/db/database';
import { ratesAndLateness } from '@/lib/db/queries/income';
import {
  paymentsMatching,
  refundsMatching,
  rowsPaidLate,
  sumMatching,
  writtenOffRows,
} from '@/lib/db/queries/incomeRows';
import type { ListRow } from '@/lib/db/queries/slices';
import { expectedGroups, type ExpectedGroup } from '@/lib/rules/chargeLists';
import type { DayRange } from '@/lib/rules/days';
import { totalOf } from '@/lib/rules/money';
import type { IncomeFilter, Lateness, Subject } from '@/lib/rules/reports';
import type { App } from '../app';
import { requirePremium } from '../premium';
import { readGroups } from './chargeGroups';

export interface RowsGroup {
  title: ExpectedGroup['title'] | 'refunds' | 'writtenOff' | 'paidLate';
  total: number;
  rows: ListRow[];
}

interface RowsBehind {
  groups: RowsGroup[];
  taxAmount?: number;
  lateness?: Lateness;
}

async function incomeRows(
  sql: Sql,
  range: DayRange,
  filter: IncomeFilter,
  limit: number,
): Promise<RowsBehind> {
  const hasPayments = filter.only !== 'refunds';
  const [refunds, rows, paid] = await Promise.all([
    filter.only === 'payments' ? [] : refundsMatching(sql, range, filter),
    hasPayments ? paymentsMatching(sql, range, filter, limit) : [],
    hasPayments ? sumMatching(sql, range, filter) : { total: 0, taxAmount: 0 },
  ]);
  return {
    // Refunds are few, and would be out of reach under a year of payments.
    groups: [
      { title: 'refunds', total: totalOf(refunds), rows: refunds },
      { title: 'collected', total: paid.total, rows },
    ],
    ...(filter.taxName && {
      taxAmount: [paid, ...refunds].reduce((sum, { taxAmount }) => sum + taxAmount, 0),
    }),
  };
}

async function rowsBehind(sql: Sql, range: DayRange, subject: Subject, limit: number): Promise<RowsBehind> {
  if (subject.of === 'income') return incomeRows(sql, range, subject.filter, limit);
  if (subject.of === 'writtenOff') {
    const rows = await writtenOffRows(sql, range);
    return { groups: [{ title: subject.of, total: totalOf(rows), rows }] };
  }
  if (subject.of === 'paidLate') {
    const [rows, { lateness }] = await Promise.all([
      rowsPaidLate(sql, range, limit),
      ratesAndLateness(sql, range),
    ]);
    return { groups: [{ title: subject.of, total: 0, rows }], lateness };
  }
  const groups = expectedGroups(range).filter(
    ({ status }) => subject.of === 'expected' || status === subject.of,
  );
  return { groups: await readGroups(sql, groups, groups, {}, limit) };
}

/** What one figure of a report is the sum of. */
export function readReportRows(app: App, range: DayRange, subject: Subject, limit: number) {
  return app.db.read(async (sql) => {
    const [behind] = await Promise.all([rowsBehind(sql, range, subject, limit), requirePremium(app, sql)]);
    return { ...behind, total: totalOf(behind.groups) };
  });
}
