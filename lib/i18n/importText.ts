import type { Day } from '@/lib/rules/days';
import { owedBy, type ImportedClient } from '@/lib/rules/importing/plan';
import type { ReadRow } from '@/lib/rules/importing/reading';
import { ROW_FIELDS } from '@/lib/rules/importing/rowTexts';
import { priceOf } from '@/lib/rules/money';
import type { Locale } from './locale';
import { joined } from './phrases';
import { howOften, priceText, rhythmText } from './termsText';

/** "Row 17 · Mr Patel" */
export const rowTitle = ({ t }: Locale, { text }: ReadRow) =>
  joined(t('importing.row', { number: text.number }), text.name.slice(0, 100));

const NAMES_ITS_FIELD = [
  'unknownRhythm',
  'unknownTax',
  'noPrice',
  'repeatedRow',
  'extraCells',
  'nameMissing',
];

export function problemsText({ t, refusal }: Locale, { problems }: ReadRow): string {
  return ROW_FIELDS.flatMap((field) => {
    const problem = problems[field];
    if (!problem) return [];
    return NAMES_ITS_FIELD.includes(problem.code)
      ? refusal(problem)
      : `${t(`fields.${field}`)}: ${refusal(problem)}`;
  }).join('\n');
}

/** A line for each service, and one for the balance. */
export function importedText(locale: Locale, client: ImportedClient, today: Day): string {
  const { t, money, nearDate } = locale;
  const owed = owedBy(client);
  const isOnly = client.services.length === 1;
  const services = client.services.map(({ typeName, label, amount, tax, rhythm, stopped, next }) =>
    joined(
      typeName,
      label,
      priceText(locale, priceOf(amount, tax)),
      isOnly ? rhythmText(locale, rhythm) : howOften(locale, rhythm),
      !isOnly && (stopped ? stoppedText(locale, stopped) : nearDate(next, today)),
    ),
  );
  const balance =
    owed !== 0 && t(owed > 0 ? 'clients.owesAmount' : 'clients.credit', { amount: money(Math.abs(owed)) });
  return [...services, balance].filter(Boolean).join('\n');
}

export const stoppedText = ({ t }: Locale, stopped: 'paused' | 'ended') =>
  t(stopped === 'ended' ? 'standing.inactive' : 'standing.paused');
