import * as fc from 'fast-check';
import { parse } from 'papaparse';
import { addDays } from '@/lib/rules/days';
import { periodAround, stepped } from '@/lib/rules/periods';
import { BREAKDOWNS } from '@/lib/rules/reports';
import { histories, play } from '@/testing/histories';
import { runs } from '@/testing/runs';
import { reportOf } from '@/testing/service';
import { makeAccountantCsv } from '../accountant';
import { recordPayment } from '../payments';
import { readReportRows } from '../reads/reportRows';

const ALL = 100_000;
const sumOf = (items, field = 'total') => items.reduce((sum, item) => sum + item[field], 0) || 0;
const two = (value) => String(value).padStart(2, '0');

function localDay(instant) {
  const at = new Date(instant);
  return `${at.getFullYear()}-${two(at.getMonth() + 1)}-${two(at.getDate())}`;
}

/** The figures of some days, from the stored rows and none of the app's rules. */
function workedOut(book, { from, to }) {
  const isIn = (day) => day >= from && day <= to;
  const refundDay = ({ refundId }) => localDay(book.refunds.find(({ id }) => id === refundId).paidAt);
  const paid = book.charges.filter(({ collectedAt }) => collectedAt && isIn(localDay(collectedAt)));
  const refunded = book.charges.filter((row) => row.refundId && isIn(refundDay(row)));
  const open = (status) => sumOf(book.charges.filter((row) => row.status === status && isIn(row.dueDate)));
  const delays = paid
    .filter(({ kind }) => kind === 'scheduled' || kind === 'oneOff')
    .map(({ collectedAt, dueDate }) => ({
      total: Math.max(0, (Date.parse(localDay(collectedAt)) - Date.parse(dueDate)) / 864e5),
    }));
  return {
    income: sumOf(paid) - sumOf(refunded),
    tax: sumOf(paid, 'taxAmount') - sumOf(refunded, 'taxAmount'),
    refunded: sumOf(refunded),
    tips: sumOf(paid.filter(({ kind }) => kind === 'tip')),
    writtenOff: sumOf(book.charges.filter(({ writtenOffOn }) => writtenOffOn && isIn(writtenOffOn))),
    expected: sumOf(paid) + open('overdue') + open('pending'),
    paid: delays.length,
    days: sumOf(delays),
  };
}

const flat = ({ income, rates, refunded, tips, writtenOff, expected, lateness }) => ({
  ...{ income, refunded, tips, writtenOff, expected, ...lateness },
  tax: sumOf(rates, 'taxAmount'),
});

async function expectRowsBehind(world, report) {
  const income = (filter) => ({ of: 'income', filter });
  const figures = [
    [report.income, income({})],
    [report.collected, income({ only: 'payments' })],
    [0 - report.refunded, income({ only: 'refunds' })],
    [report.tips, income({ use: 'tip' })],
    ...['expected', 'overdue', 'pending', 'writtenOff'].map((of) => [report[of], { of }]),
    ...report.lines.map(({ total, filter }) => [total, income(filter)]),
    ...report.rates.map(({ total, taxName, taxPercent }) => [total, income({ taxName, taxPercent })]),
    ...report.bars.map((bar) => [bar.total, income({}), bar]),
  ];
  const rowsOf = ({ groups }) => groups.flatMap(({ rows }) => rows);
  for (const [total, subject, range = report.period] of figures) {
    const behind = await readReportRows(world.app, range, subject, ALL);
    expect([subject, behind.total, sumOf(rowsOf(behind))]).toEqual([subject, total, total]);
  }
  for (const { taxName, taxPercent, taxAmount } of report.rates.filter((rate) => rate.taxName)) {
    const behind = await readReportRows(world.app, report.period, income({ taxName, taxPercent }), ALL);
    expect([behind.taxAmount, sumOf(rowsOf(behind), 'taxAmount')]).toEqual([taxAmount, taxAmount]);
  }
  const late = rowsOf(await readReportRows(world.app, report.period, { of: 'paidLate' }, ALL));
  expect(workedOut({ charges: late }, report.period).days).toBe(report.lateness.days);
}

const yearStarts = fc.constantFrom('01-01', '01-01', '04-06', '07-01', '01-31', '02-29', '11-30');

test('months add up to quarters and years, each breakdown to its total, and each figure to its rows', async () => {
  await fc.assert(
    fc.asyncProperty(histories, yearStarts, async (history, yearStart) => {
      const world = await play(history);
      // Money on both sides of midnight, where a quarter ends.
      const { to: lastDay } = periodAround(world.today(), 'quarter', yearStart);
      for (const when of [`${lastDay}T23:59`, `${addDays(lastDay, 1)}T00:01`]) {
        await world.openOn(when);
        await recordPayment(world.app, world.clients[0].id, {
          amount: 30_001,
          day: world.today(),
          method: 'Card',
          note: '',
        });
      }
      const book = world.connection.dump();
      const read = async (period, breakdown = 'method') =>
        (await reportOf(world, period, { yearStart, breakdown })).premium;
      const year = await read(periodAround(lastDay, 'year', yearStart));

      const quarters = [await read(periodAround(year.period.from, 'quarter', yearStart))];
      while (quarters.length < 4) quarters.push(await read(stepped(quarters.at(-1).period, 1, yearStart)));
      expect([quarters[0].period.from, quarters[3].period.to]).toEqual([year.period.from, year.period.to]);
      const months = await Promise.all(
        year.bars.map((bar) =>
          read(yearStart.endsWith('-01') ? periodAround(bar.from, 'month') : { ...bar, unit: 'custom' }),
        ),
      );
      const wholes = [
        [year, quarters],
        ...quarters.map((quarter, at) => [quarter, months.slice(3 * at, 3 * at + 3)]),
      ];
      for (const [whole, parts] of wholes)
        for (const [figure, total] of Object.entries(flat(whole)))
          expect([figure, sumOf(parts.map(flat), figure)]).toEqual([figure, total]);

      for (const report of [year, ...quarters, ...months]) {
        expect(flat(report)).toEqual(workedOut(book, report.period));
        const bars = report.bars.filter(({ from }) => from >= report.period.from);
        expect([sumOf(report.rates), sumOf(bars)]).toEqual([report.income, report.income]);
      }
      for (const [at, breakdown] of BREAKDOWNS.entries()) {
        const report = await read(periodAround(lastDay, at === 0 ? 'quarter' : 'year', yearStart), breakdown);
        expect(sumOf(report.lines)).toBe(report.income);
        await expectRowsBehind(world, report);
      }

      const { data } = parse(world.textOf(await makeAccountantCsv(world.app, year.period)), {
        header: true,
        skipEmptyLines: true,
      });
      for (const { taxName, taxPercent, subtotal, taxAmount, total } of year.rates) {
        const rows = data.filter(
          (row) => row['Tax name'] === taxName && row['Rate %'] === String(taxPercent),
        );
        const cents = (column) => rows.reduce((sum, row) => sum + Math.round(100 * row[column]), 0);
        expect(['Base', 'Tax', 'Total'].map(cents)).toEqual([subtotal, taxAmount, total]);
      }
    }),
    runs(40),
  );
});
