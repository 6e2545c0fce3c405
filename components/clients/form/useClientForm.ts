import { useCallback, useEffect, useMemo, useState } from 'react';
import { type FieldErrors, useForm, useWatch } from 'react-hook-form';
import { useAutosave } from '@/hooks/useAutosave';
import { useLocale, useToday } from '@/hooks/useLocale';
import { useRead } from '@/hooks/useRead';
import { changedFields, type ClientFormValues, collectionDayOf, readForm } from '@/lib/rules/clientForm';
import type { Day } from '@/lib/rules/days';
import type { Client, Frequency, ServiceType } from '@/lib/rules/entities';
import { previewSave } from '@/lib/services/clients';
import { type ClientDraft, saveDraft } from '@/lib/services/drafts';

export interface FormStart {
  saved: Client | null;
  initial: ClientFormValues;
  draft: ClientDraft;
  /** Fields of `initial` that the user chose for the last client. */
  settled: string[];
}

type Field = keyof ClientFormValues;

const usesWeekdays = (frequency: Frequency) => frequency !== 'monthly';

const NO_CONTACT = { name: '', phone: '', email: '', address: '' };

function usePreview(saved: Client | null, { client, problems, choices }: ReturnType<typeof readForm>) {
  const plannable = !problems.startDate && !problems.workDays && !problems.collectionDay;
  const amount = problems.amount ? (saved?.amount ?? 0) : client.amount;
  // As text, and without the contact fields, so that typing those plans nothing again.
  const request = plannable && JSON.stringify([{ ...client, amount, ...NO_CONTACT }, choices]);
  const id = saved?.id ?? null;
  return useRead(
    useCallback(
      async (app) => {
        if (!request) return null;
        const [terms, answers] = JSON.parse(request) as [typeof client, typeof choices];
        return previewSave(app, id, terms, answers);
      },
      [id, request],
    ),
  );
}

export function useClientForm({ saved, initial, draft, settled }: FormStart) {
  const locale = useLocale();
  const today = useToday();
  const read = (typed: ClientFormValues) => readForm(typed, locale.decimals, today, saved);
  const form = useForm<ClientFormValues>({
    defaultValues: { ...initial, ...draft },
    resolver(typed) {
      const problems = Object.entries(read(typed).problems);
      if (problems.length === 0) return { values: typed, errors: {} };
      const errors = problems.map(([field, problem]) => [
        field,
        { type: problem.code, message: locale.refusal(problem) },
      ]);
      return { values: {}, errors: Object.fromEntries(errors) as FieldErrors<ClientFormValues> };
    },
  });
  const values = useWatch({ control: form.control }) as ClientFormValues;
  const reading = read(values);

  const { saver } = useAutosave();
  const changes = useMemo(() => changedFields(values, initial), [values, initial]);
  const id = saved?.id ?? null;
  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: (state) => saver.save((app) => saveDraft(app, id, changedFields(state.values, initial))),
      }),
    [subscribe, saver, id, initial],
  );

  // Defaults follow other fields only until the user has set them.
  const [chosen] = useState(() => new Set([...settled, ...Object.keys(saved ? initial : draft)]));
  function suggest(fields: Partial<ClientFormValues>) {
    for (const [field, value] of Object.entries(fields))
      form.setValue(field as Field, value, { shouldValidate: form.formState.isSubmitted });
  }
  function choose(fields: Partial<ClientFormValues>) {
    Object.keys(fields).forEach((field) => chosen.add(field));
    suggest(fields);
  }
  function dayFor(frequency: Frequency): number {
    if (usesWeekdays(frequency) === usesWeekdays(values.frequency) && values.frequency !== 'daily')
      return values.collectionDay;
    if (saved && saved.frequency !== 'daily' && usesWeekdays(frequency) === usesWeekdays(saved.frequency))
      return saved.collectionDay;
    return collectionDayOf(reading.problems.startDate ? today : values.startDate, frequency);
  }

  return {
    form,
    saved,
    values,
    reading,
    changes,
    saver,
    preview: usePreview(saved, reading),
    choose,
    chooseFrequency(frequency: Frequency) {
      suggest({ collectionDay: dayFor(frequency) });
      choose({ frequency });
    },
    chooseStart(startDate: Day) {
      choose({ startDate });
      const usable = !read({ ...values, startDate }).problems.startDate;
      if (usable && !chosen.has('collectionDay'))
        suggest({ collectionDay: collectionDayOf(startDate, values.frequency) });
    },
    chooseService(type: ServiceType | null) {
      choose({ serviceTypeId: type?.id ?? null });
      if (saved) return;
      if (!chosen.has('amount') || values.amount === '') {
        chosen.delete('amount');
        suggest({ amount: type?.usualAmount ? locale.typedAmount(type.usualAmount) : '' });
      }
      // A day that the user picked would lose its meaning under another frequency.
      if (
        type?.usualFrequency &&
        !chosen.has('frequency') &&
        !(chosen.has('collectionDay') && dayFor(type.usualFrequency) !== values.collectionDay)
      ) {
        suggest({ collectionDay: dayFor(type.usualFrequency), frequency: type.usualFrequency });
      }
    },
  };
}

export type ClientForm = ReturnType<typeof useClientForm>;
