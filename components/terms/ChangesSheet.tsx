import { type ReactNode, useEffect, useState } from 'react';
import { SheetBody } from '@/components/sheets/SheetBody';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { Problem } from '@/components/ui/Field';
import { Text } from '@/components/ui/Text';
import { offerUndo } from '@/flows/undoing';
import { useLocale, useToday } from '@/hooks/useLocale';
import { type Close, showSheet } from '@/lib/feedback/sheets';
import { changeText, switchText } from '@/lib/i18n/termsText';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import { touchesCharges } from '@/lib/rules/scheduling/changeList';
import { type Answers, rhythmsSwitched } from '@/lib/rules/scheduling/revision';
import type { App } from '@/lib/services/app';
import { type Edit, type EditPreview, previewEdit, type Saved, saveEdit } from '@/lib/services/revising';
import { attempt } from '@/stores/attempt';
import { ChangeList } from './ChangeList';
import { ChangeQuestions } from './ChangeQuestions';

interface Review {
  answers?: Answers;
  /** Stands above the list. With it, the list is shown even when no charge changes. */
  intro?: (preview: EditPreview) => ReactNode;
}

interface ChangesSheetProps extends Pick<Review, 'intro'> {
  edit: Edit;
  first: { answers: Answers; preview: EditPreview };
  close: Close<Saved>;
}

function ChangesSheet({ edit, first, intro, close }: ChangesSheetProps) {
  const locale = useLocale();
  const { t, money, nearDate, refusal } = locale;
  const today = useToday();
  const [answers, setAnswers] = useState(first.answers);
  const [shown, setShown] = useState<typeof first & { problem?: Refusal }>(first);
  const isStale = shown.answers !== answers;

  useEffect(() => {
    if (!isStale) return;
    let isWanted = true;
    void attempt(async (app) => {
      const result = await previewEdit(app, edit, answers).catch(keepRefusal);
      if (isWanted)
        setShown(({ preview }) =>
          result instanceof Refusal ? { answers, preview, problem: result } : { answers, preview: result },
        );
    }, 'read');
    return () => void (isWanted = false);
  }, [edit, answers, isStale]);

  const { preview, problem } = shown;
  const answer = (more: Answers) => setAnswers({ ...answers, ...more });
  // If the book has changed under the list, as at midnight, Save is refused and the list is made again.
  const save = async () =>
    (await attempt(async (app) => close(await saveEdit(app, edit, answers, preview.fingerprint)))) ||
    answer({});
  const [revision] = preview.revisions;
  const begins = revision?.begins;

  return (
    <SheetBody
      title={t('changes.title')}
      message={revision && switchText(locale, revision, today)}
      onCancel={close}
      cancelLabel={t('common.back')}
    >
      {intro?.(preview)}
      {begins && (
        <DateField
          testID="terms-from"
          label={t('changes.from')}
          value={answers.from ?? begins.day}
          onChange={(from) => answer({ from })}
        />
      )}
      {begins && answers.from && !problem && !isStale && answers.from !== begins.day && (
        <Problem text={t('changes.notBefore', { date: nearDate(begins.day, today) })} />
      )}
      {problem && <Problem text={refusal(problem)} />}
      <ChangeQuestions preview={preview} answers={answers} answer={answer} />
      <ChangeList
        lines={preview.lines}
        nameOf={preview.clients.size > 1 ? (id) => preview.clients.get(id)?.name : undefined}
      />
      {preview.passedOn > 0 && (
        <Text variant="small" tone="pending">
          {t('changes.passedOn', { amount: money(preview.passedOn) })}
        </Text>
      )}
      {revision?.dropped?.map((change) => (
        <Text key={change.from} testID="change-dropped" variant="small" tone="pending">
          {t('changes.dropped', {
            date: nearDate(change.from, today),
            terms: changeText(locale, change, preview.rates),
          })}
        </Text>
      ))}
      <Button
        testID="confirm"
        label={t('common.save')}
        disabled={isStale || problem !== undefined}
        onPress={save}
      />
    </SheetBody>
  );
}

/** A new rhythm always does, also where the charges that it replaces are not made yet: its day may surprise. */
const asksAnything = ({ lines, offers, cut, revisions }: EditPreview) =>
  touchesCharges(lines) ||
  cut ||
  Object.values(offers).some(({ count }) => count > 0) ||
  revisions.some((revision) => revision.dropped?.length || rhythmsSwitched(revision));

/** Shows the list of changes and saves on a yes. An edit that touches no charge asks nothing. Null for a no. */
export async function saveAfterReview(
  app: App,
  edit: Edit,
  { answers = {}, intro }: Review = {},
): Promise<Saved | null> {
  const preview = await previewEdit(app, edit, answers);
  if (!intro && !asksAnything(preview)) return saveEdit(app, edit, answers, preview.fingerprint);
  return (
    (await showSheet<Saved>((close) => (
      <ChangesSheet edit={edit} first={{ answers, preview }} intro={intro} close={close} />
    ))) ?? null
  );
}

export async function saveWithUndo(
  app: App,
  edit: Edit,
  text: string,
  review?: Review,
): Promise<Saved | null> {
  const saved = await saveAfterReview(app, edit, review);
  if (saved) offerUndo(saved, text);
  return saved;
}
