import { unparse } from 'papaparse';
import type { Locale } from '@/lib/i18n/locale';
import { batchesOf, type OnProgress, pacer } from '@/lib/pace';
import { byDueDate } from '@/lib/rules/charges';
import { dayOf } from '@/lib/rules/days';
import type { Book, Charge } from '@/lib/rules/entities';
import { plainAmount } from '@/lib/rules/money';
import { regionalDecimalMark } from '@/lib/rules/regions';

const COLUMNS = [
  'client',
  'service',
  'dueDate',
  'status',
  'datePaid',
  'subtotal',
  'taxName',
  'tax',
  'total',
  'currency',
  'receiptNumber',
  'note',
] as const;
const USER_TEXT = COLUMNS.map((column) => ['client', 'service', 'taxName', 'note'].includes(column));
// Papa's own pattern lets through a formula that has a line break in it.
const FORMULA = /^(?:\s*[=+\-@]|[\t\r])/;
const ROWS_PER_PIECE = 2000;
const BYTE_ORDER_MARK = '\ufeff';

export async function* chargesCsv(
  { clients, serviceTypes, charges }: Pick<Book, 'clients' | 'serviceTypes' | 'charges'>,
  { t, region, decimals, currency, ...locale }: Locale,
  onProgress?: OnProgress,
): AsyncGenerator<string> {
  const decimalMark = region ? regionalDecimalMark(region) : locale.decimalMark;
  const amount = (minor: number) => plainAmount(minor, decimals, decimalMark);
  const serviceNames = new Map<string | null, string>(serviceTypes.map((type) => [type.id, type.name]));
  const owners = new Map(
    clients.map((client) => [
      client.id,
      { name: client.name, service: serviceNames.get(client.serviceTypeId) },
    ]),
  );
  const statuses = {
    pending: t('status.pending'),
    overdue: t('status.overdue'),
    collected: t('status.collected'),
    cancelled: t('status.cancelled'),
  };

  function rowOf(charge: Charge) {
    const owner = owners.get(charge.clientId);
    return [
      owner?.name,
      owner?.service,
      charge.dueDate,
      statuses[charge.status],
      charge.collectedAt && dayOf(new Date(charge.collectedAt)),
      amount(charge.subtotal),
      charge.taxName,
      amount(charge.taxAmount),
      amount(charge.total),
      currency,
      charge.receiptNumber,
      charge.note,
    ];
  }
  const linesOf = (rows: unknown[][]) =>
    unparse(rows, {
      delimiter: decimalMark === ',' ? ';' : ',',
      newline: '\r\n',
      escapeFormulae: FORMULA,
      // Also for the separator not in use: a spreadsheet set to it would split the text and could run a piece.
      quotes: (value: string, column: number) => USER_TEXT[column] === true && /[,;\t]/.test(value),
    });

  yield `${BYTE_ORDER_MARK}${linesOf([COLUMNS.map((column) => t(`columns.${column}`))])}\r\n`;
  const pause = pacer();
  let done = 0;
  for (const batch of batchesOf([...charges].sort(byDueDate), ROWS_PER_PIECE)) {
    yield `${linesOf(batch.map(rowOf))}\r\n`;
    onProgress?.((done += batch.length) / charges.length);
    await pause();
  }
}
