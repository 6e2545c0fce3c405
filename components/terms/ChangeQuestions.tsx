import { Chips } from '@/components/ui/Chips';
import { DateField } from '@/components/ui/DateField';
import { SwitchRow } from '@/components/ui/Rows';
import { Text } from '@/components/ui/Text';
import { useLocale, useToday } from '@/hooks/useLocale';
import { capitalised } from '@/lib/i18n/phrases';
import { groupedBy } from '@/lib/rules/lists';
import { OFFERS } from '@/lib/rules/scheduling/replan';
import type { Answers } from '@/lib/rules/scheduling/revision';
import { CUTS } from '@/lib/rules/scheduling/terms';
import type { EditPreview } from '@/lib/services/revising';

interface QuestionsProps {
  preview: EditPreview;
  answers: Answers;
  answer: (more: Answers) => void;
}

/** Asked once, however many clients and months the pause cuts. */
function CutQuestion({ preview: { cut }, answers, answer }: QuestionsProps) {
  const { t, date } = useLocale();
  if (!cut) return null;
  const chosen = answers.cut ?? cut.chosen;
  const months = [
    ...groupedBy(cut.months, ({ month, days, of }) => [month, days, of].join()).values(),
  ].flatMap((same) => same.slice(0, 1));
  return (
    <>
      <Text testID="cut-months" variant="small" tone={chosen === 'nothing' ? 'pending' : 'ink'}>
        {months
          .map(({ month, days, of }) =>
            t(chosen === 'nothing' ? 'cuts.unbilled' : 'cuts.worked', {
              month: capitalised(date(month, 'month')),
              count: days,
              of,
            }),
          )
          .join('\n')}
      </Text>
      <Chips
        label={t('cuts.question')}
        testIDPrefix="cut"
        options={CUTS.map((value) => ({ value, label: t(`cuts.${value}`) }))}
        value={chosen}
        onChange={(next) => answer({ cut: next })}
      />
    </>
  );
}

/** Only those that this edit raises. The list below them follows each answer. */
export function ChangeQuestions(props: QuestionsProps) {
  const { t, money } = useLocale();
  const today = useToday();
  const { preview, answers, answer } = props;
  return (
    <>
      <CutQuestion {...props} />
      {OFFERS.filter((offer) => preview.offers[offer].count > 0 || answers[offer]).map((offer) => (
        <SwitchRow
          key={offer}
          testID={`offer-${offer}`}
          label={t(`offers.${offer}`, {
            count: preview.offers[offer].count,
            amount: money(preview.offers[offer].total),
          })}
          value={answers[offer] ?? false}
          onChange={(isOn) => answer({ [offer]: isOn, ...(offer === 'addPast' && { paidUpTo: null }) })}
        />
      ))}
      {(preview.past.count > 0 || !!answers.paidUpTo) && (
        <DateField
          label={t('form.paidUpTo')}
          value={answers.paidUpTo ?? ''}
          max={today}
          onChange={(day) => answer({ paidUpTo: day || null })}
        />
      )}
    </>
  );
}
