import { askForRhythm } from '@/components/terms/RhythmSheet';
import { ask } from '@/lib/feedback/sheets';
import type { Locale } from '@/lib/i18n/locale';
import { rhythmText, taxText } from '@/lib/i18n/termsText';
import type { Choices, ImportPreview } from '@/lib/rules/importing/preview';
import type { ReadRow, Reading } from '@/lib/rules/importing/reading';
import { isBareNumber, parseRhythmWords } from '@/lib/rules/importing/rhythmWords';
import { meaningKey } from '@/lib/rules/importing/timing';
import { RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import { useSession } from '@/stores/session';
import { editRow } from './RowSheet';

/** The likeliest meanings of some words, in words that Import reads. */
function rhythmsFor({ t }: Locale, words: string): string[] {
  const [weeks, months] = [
    (count: number) => t('rhythm.weeks', { count }),
    (count: number) => t('rhythm.months', { count }),
  ];
  if (isBareNumber(words)) return [weeks(Number(words)), months(Number(words))].filter(parseRhythmWords);
  if (/quinc|15/i.test(words)) return [weeks(2), t('importing.twiceMonthly')];
  if (/bi.?m/i.test(words)) return [months(2), t('importing.twiceMonthly')];
  return [t('frequency.weekly'), weeks(2), weeks(4), t('frequency.monthly')];
}

function taxesFor(locale: Locale, words: string, { rates }: Reading): string[] {
  const asPercent = /^\d\d?(?:[.,]\d+)?$/.test(words) ? [`${words}%`] : [];
  return [...asPercent, ...[...rates, null].map((rate) => taxText(locale, rate))];
}

/** Words that were not understood are asked about once, for every row that has them. Anything else is fixed in its row. */
export async function helpRow(
  row: ReadRow,
  { needHelp, reading }: ImportPreview,
  choices: Choices,
): Promise<Choices> {
  const { locale } = useSession.getState();
  const { t } = locale;
  const field = row.problems.frequency ? 'frequency' : 'tax';
  const problem = needHelp.includes(row) ? row.problems[field] : undefined;
  const words = problem?.details.name;
  const fixed = (fixes: Choices['fixes']) => ({ fixes: { ...choices.fixes, ...fixes } });

  if (problem && words) {
    const keyOf = (other: ReadRow) => meaningKey(field, other.problems[field]?.details.name ?? '');
    const alike = needHelp.filter((other) => keyOf(other) === keyOf(row));
    const meanings = field === 'tax' ? taxesFor(locale, words, reading) : rhythmsFor(locale, words);
    const answer = await ask({
      title: locale.refusal(problem),
      message: alike.length > 1 ? t('importing.forAllRows', { count: alike.length }) : undefined,
      equal: true,
      answers: [
        ...meanings.map((label) => ({ value: label, label })),
        ...(field === 'frequency' ? [{ value: 'more', label: t('importing.otherRhythm') }] : []),
        { value: 'edit', label: t('importing.editRow') },
        { value: 'leave', label: t('importing.leaveOutRows', { count: alike.length }) },
      ],
    });
    if (answer === 'leave')
      return fixed(Object.fromEntries(alike.map(({ text }) => [text.number, { text, isLeftOut: true }])));
    const timing = answer === 'more' && (await askForRhythm({ initial: { rhythm: RHYTHMS.weekly, due: 0 } }));
    const meaning = answer === 'more' ? timing && rhythmText(locale, timing.rhythm) : answer;
    if (answer !== 'edit') return meaning ? { meanings: { ...choices.meanings, [keyOf(row)]: meaning } } : {};
  }
  const fix = await editRow(row, reading);
  return fix ? fixed({ [row.text.number]: fix }) : {};
}
