import { pick } from '@/components/sheets/Picker';
import { askForRhythm } from '@/components/terms/RhythmSheet';
import { DateField } from '@/components/ui/DateField';
import { Field as TextField } from '@/components/ui/Field';
import { LinkRow, RowGroup } from '@/components/ui/Rows';
import { useLocale } from '@/hooks/useLocale';
import { rhythmText, taxText } from '@/lib/i18n/termsText';
import type { Day } from '@/lib/rules/days';
import type { Field } from '@/lib/rules/importing/columns';
import { type DateOrder, parseDate } from '@/lib/rules/importing/dates';
import type { Choices, ImportPreview } from '@/lib/rules/importing/preview';
import { filledColumns, type Table } from '@/lib/rules/importing/table';
import { orRefusal, Refusal } from '@/lib/rules/refusal';
import { FREQUENCIES, type Frequency, frequencyOf, RHYTHMS } from '@/lib/rules/scheduling/rhythm';
import type { OpenedFile } from '@/stores/offeredFile';
import { editColumns } from './ColumnsSheet';

interface FileQuestionsProps {
  file: OpenedFile;
  table: Table;
  fields: (Field | null)[];
  choices: Choices;
  preview: ImportPreview;
  balances: { value: Day; onChange: (day: Day) => void; error?: string };
  choose: (choices: Choices) => void;
  onFields: (fields: (Field | null)[]) => void;
  onPage: (page: number) => void;
}

const ORDERS = ['dayFirst', 'monthFirst'] as const;

/** What holds for the whole file. Each shows only where the file leaves it open. */
export function FileQuestions({
  file,
  table,
  fields,
  choices,
  preview,
  balances,
  choose,
  onFields,
  onPage,
}: FileQuestionsProps) {
  const locale = useLocale();
  const { t, date } = locale;
  const { reading, uses, dateExample, amountProblem, clients } = preview;
  const columns = filledColumns(table);
  const unused = columns.filter(({ index }) => !fields[index]);
  const billsPast =
    reading.billsPast ?? clients.some(({ services }) => services.some(({ pastTotal }) => pastTotal > 0));

  function exampleIn(order: DateOrder) {
    const day = orRefusal(() => parseDate(dateExample ?? '', order, reading.today));
    return day instanceof Refusal
      ? locale.refusal(day)
      : t('importing.dateIs', { text: dateExample, date: date(day) });
  }
  const pickPage = () =>
    pick(
      {
        title: t('importing.sheet'),
        options: file.tables.map(({ name, rows }, value) => ({
          value,
          label: name,
          detail: t('counts.rows', { count: rows.length }),
        })),
        value: file.tables.indexOf(table),
      },
      onPage,
    );
  const pickOrder = () =>
    pick(
      {
        title: t('importing.dates'),
        options: ORDERS.map((value) => ({ value, label: t(`importing.${value}`), detail: exampleIn(value) })),
        value: reading.order,
      },
      (order) => choose({ order }),
    );
  const pickRhythm = () =>
    pick<Frequency | 'more'>(
      {
        title: t('form.frequency'),
        options: [
          ...FREQUENCIES.map((value) => ({ value, label: t(`frequency.${value}`) })),
          { value: 'more' as const, label: t('rhythm.more') },
        ],
        value: frequencyOf(reading.rhythm) ?? 'more',
      },
      async (value) => {
        const rhythm =
          value === 'more'
            ? (await askForRhythm({ initial: { rhythm: reading.rhythm, due: 0 } }))?.rhythm
            : RHYTHMS[value];
        if (rhythm) choose({ rhythm });
      },
    );
  const pickTax = () =>
    pick(
      {
        title: t('columns.tax'),
        options: [null, ...reading.rates].map((value, index) => ({
          value,
          id: String(index),
          label: taxText(locale, value),
        })),
        value: reading.tax ?? null,
      },
      (tax) => choose({ tax }),
    );
  const pastText = (bills: boolean) => t(bills ? 'importing.pastBilled' : 'importing.pastNotBilled');
  const pickPast = () =>
    pick(
      {
        title: t('importing.past'),
        options: [false, true].map((value) => ({ value, label: pastText(value) })),
        value: billsPast,
      },
      (value) => choose({ billsPast: value }),
    );

  return (
    <>
      <RowGroup>
        {file.tables.length > 1 && (
          <LinkRow
            icon="layers"
            title={table.name}
            detail={t('importing.oneSheet', { count: file.tables.length })}
            onPress={pickPage}
          />
        )}
        <LinkRow
          testID="import-columns"
          icon="columns"
          title={t('importing.columns')}
          detail={[
            t('importing.recognised', { known: columns.length - unused.length, all: columns.length }),
            ...(unused.some(({ header }) => header)
              ? [
                  t('importing.unused', {
                    names:
                      unused
                        .slice(0, 4)
                        .flatMap(({ header }) => header || [])
                        .join(', ') + (unused.length > 4 ? '…' : ''),
                  }),
                ]
              : []),
          ].join('. ')}
          onPress={() => editColumns({ table, initial: fields, onChange: onFields })}
        />
        {dateExample && (
          <LinkRow
            testID="import-dates"
            icon="calendar"
            title={t(`importing.${reading.order}`)}
            detail={exampleIn(reading.order)}
            onPress={pickOrder}
          />
        )}
        {uses.rhythm > 0 && (
          <LinkRow
            testID="import-frequency"
            icon="repeat"
            title={rhythmText(locale, reading.rhythm)}
            detail={t('importing.noFrequency', { count: uses.rhythm })}
            onPress={pickRhythm}
          />
        )}
        {reading.tax !== undefined && reading.rates.length > 0 && (
          <LinkRow
            testID="import-tax"
            icon="percent"
            title={taxText(locale, reading.tax)}
            detail={t('importing.taxOfAll')}
            onPress={pickTax}
          />
        )}
        {uses.past > 0 && (
          <LinkRow
            testID="import-past"
            icon="clock"
            title={pastText(billsPast)}
            detail={t('importing.pastRows', { count: uses.past })}
            onPress={pickPast}
          />
        )}
      </RowGroup>
      {uses.amount > 0 && (
        <TextField
          placeholder={locale.money(0)}
          inputMode="decimal"
          testID="import-amount"
          label={t('importing.priceFor', { count: uses.amount })}
          value={choices.amount ?? ''}
          onChangeText={(amount) => choose({ amount })}
          error={amountProblem ? locale.refusal(amountProblem) : undefined}
        />
      )}
      {clients.some(({ balance }) => balance !== 0) && (
        <DateField
          testID="import-balance-day"
          label={t('importing.balanceDay')}
          max={reading.today}
          {...balances}
        />
      )}
    </>
  );
}
