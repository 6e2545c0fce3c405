import { useCallback, useEffect, useMemo, useState } from 'react';
import { useAutosave } from '@/hooks/useAutosave';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { useReviewedForm } from '@/hooks/useReviewedForm';
import {
  changedFields,
  type ClientDraft,
  type ClientFormValues,
  type FormParts,
  NO_CONTACT,
  parseForm,
  withDaysFrom,
} from '@/lib/rules/clientForm';
import type { Day } from '@/lib/rules/days';
import type { ServiceType } from '@/lib/rules/entities';
import { keepRefusal, Refusal } from '@/lib/rules/refusal';
import type { Answers } from '@/lib/rules/scheduling/revision';
import { fallingOn, frequencyOf, type Rhythm, sameRhythm } from '@/lib/rules/scheduling/rhythm';
import type { App } from '@/lib/services/app';
import { clientEdit, type ClientInput } from '@/lib/services/clients';
import { type FormTarget, saveDraft } from '@/lib/services/drafts';
import type { ClientFormData } from '@/lib/services/reads/clients';
import { previewEdit } from '@/lib/services/revising';

export interface FormStart extends Pick<ClientFormData, 'target' | 'schedule'> {
  parts: FormParts;
  initial: ClientFormValues;
  draft: ClientDraft;
  /** The day is the one that the last client had. */
  keepsDay: boolean;
}

type Reading = ReturnType<typeof parseForm>;

/** What the terms would bill, whatever is still missing from the rest of the form. Null while they are not valid. */
function planRequest({ input: { service, active }, problems, answers }: Reading): string | null {
  if (!service || problems.startDate || problems.rhythm || problems.due) return null;
  const terms = { ...service, label: '', amount: problems.amount ? 1 : service.amount };
  // As text, so that typing in the other fields plans nothing again.
  return JSON.stringify([{ service: terms, active, contact: { ...NO_CONTACT, name: '?' } }, answers]);
}

function previewOf(app: App, target: FormTarget, request: string) {
  const [input, answers] = JSON.parse(request) as [ClientInput, Answers];
  return previewEdit(app, clientEdit(target, input), answers);
}

export function useClientForm({
  target,
  schedule,
  parts,
  initial,
  keepsDay,
  draft: { chosen: chosenBefore, ...draft },
}: FormStart) {
  const locale = useLocale();
  const today = useToday();
  const review = (typed: ClientFormValues) => parseForm(typed, parts, locale.decimals, today, schedule);

  const form = useReviewedForm({ ...initial, ...draft }, review);
  const { typed: values, reading, subscribe, set: suggest } = form;
  const request = planRequest(reading);
  const preview = useRead(
    useCallback(
      async (app) => (request ? previewOf(app, target, request).catch(keepRefusal) : null),
      [target, request],
    ),
  );

  // Suggestions follow a service type only until the user has set those fields.
  const [chosen] = useState(
    () => new Set(chosenBefore ?? [...Object.keys(draft), ...(keepsDay || draft.rhythm ? ['day'] : [])]),
  );
  const [dayWas, setDayWas] = useState<Rhythm | null>(null);
  const { saver } = useAutosave();
  const changes = useMemo(() => changedFields(values, initial), [values, initial]);
  const isNew = parts.service && !schedule;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ values: typed }) {
          const changed = changedFields(typed, initial);
          // A new one is kept whole: what it started from, such as today's weekday, will not be the same tomorrow.
          const fields =
            isNew && Object.keys(changed).length > 0 ? { ...typed, chosen: [...chosen] } : changed;
          saver.save((app) => saveDraft(app, target, fields));
        },
      }),
    [subscribe, saver, target, initial, isNew, chosen],
  );

  function choose(fields: Partial<ClientFormValues>) {
    Object.keys(fields).forEach((field) => chosen.add(field));
    suggest(fields);
  }

  const withDays = (rhythm: Rhythm) =>
    withDaysFrom(
      rhythm,
      [values.rhythm, schedule ? initial.rhythm : undefined],
      reading.problems.startDate ? today : values.startDate,
    );

  return {
    form: { ...form, set: choose },
    schedule,
    values,
    reading,
    changes,
    saver,
    preview: preview instanceof Refusal ? null : preview,
    choose,
    /** What the terms would bill with these fields instead. */
    previewWith(app: App, fields: Partial<ClientFormValues>) {
      const other = review({ ...values, ...fields });
      const asked = planRequest(other);
      return asked
        ? previewOf(app, target, asked)
        : Promise.reject(other.problems.startDate ?? other.problems.rhythm);
    },
    /** The rhythm from before the start date changed its day, so that the form can say so. */
    dayWas:
      dayWas && frequencyOf(dayWas) === frequencyOf(values.rhythm) && !sameRhythm(dayWas, values.rhythm)
        ? dayWas
        : null,
    chooseFrequency: (rhythm: Rhythm) => choose({ rhythm: withDays(rhythm), termsFrom: null }),
    chooseDays(fields: Partial<ClientFormValues>) {
      chosen.add('day');
      setDayWas(null);
      choose(fields);
    },
    chooseStart(startDate: Day) {
      choose({ startDate });
      const hasOneDay = ![null, 'daily'].includes(frequencyOf(values.rhythm));
      if (schedule || chosen.has('day') || !hasOneDay || review({ ...values, startDate }).problems.startDate)
        return;
      setDayWas((was) => (was && frequencyOf(was) === frequencyOf(values.rhythm) ? was : values.rhythm));
      suggest({ rhythm: fallingOn(values.rhythm, startDate) });
    },
    chooseService(type: ServiceType | null) {
      choose({ serviceTypeId: type?.id ?? null });
      if (schedule) return;
      const takesAmount = !chosen.has('amount') || values.amount === '';
      if (takesAmount) {
        chosen.delete('amount');
        suggest({ amount: type?.usualAmount ? locale.typedAmount(type.usualAmount) : '' });
      }
      // A usual amount is for its usual frequency, so neither comes without the other.
      if (type?.usualRhythm && (!chosen.has('rhythm') || (takesAmount && type.usualAmount)))
        suggest({ rhythm: withDays(type.usualRhythm) });
    },
  };
}

export type ClientForm = ReturnType<typeof useClientForm>;
