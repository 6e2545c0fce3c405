import {
  type DefaultValues,
  type FieldErrors,
  type FieldValues,
  type Path,
  useForm,
  useFormState,
  useWatch,
} from 'react-hook-form';
import type { Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';
import { useLocale } from './useLocale';

interface Reading {
  input: unknown;
  problems: Partial<Record<string, Refusal>>;
}

/** Every form: what is typed, and what `review` makes of it. Problems show at their fields once Save has been tried. */
export function useReviewedForm<Typed extends FieldValues, Read extends Reading>(
  initial: Typed,
  review: (typed: Typed) => Read,
) {
  const { refusal } = useLocale();
  const { control, setValue, handleSubmit, subscribe } = useForm<Typed>({
    defaultValues: initial as DefaultValues<Typed>,
    resolver(values) {
      const errors = Object.keys(review(values).problems).map((field) => [field, { type: 'refused' }]);
      return errors.length === 0
        ? { values, errors: {} }
        : { values: {}, errors: Object.fromEntries(errors) as FieldErrors<Typed> };
    },
  });
  const typed = useWatch({ control }) as Typed;
  const { isSubmitted } = useFormState({ control });
  const reading = review(typed);

  function set(fields: Partial<Typed>) {
    for (const [field, value] of Object.entries(fields)) setValue(field as Path<Typed>, value);
  }

  function errorOf(field: keyof Typed & string) {
    const problem = reading.problems[field];
    return isSubmitted && problem ? refusal(problem) : undefined;
  }

  return {
    control,
    subscribe,
    typed,
    reading,
    /** Null while any field has a problem. */
    input: (Object.keys(reading.problems).length === 0 ? reading.input : null) as Read['input'] | null,
    set,
    errorOf,
    /** The props of a picker, a date or a switch. Text goes in a `FormField`. */
    bind: <Field extends keyof Typed & string>(field: Field) => ({
      value: typed[field],
      onChange: (value: Typed[Field]) => setValue(field as string as Path<Typed>, value),
      error: errorOf(field),
    }),
    submit: (save: (app: App, input: Read['input'], reading: Read) => Promise<unknown>) => () =>
      handleSubmit(async (values) => {
        const latest = review(values);
        await attempt((app) => save(app, latest.input, latest));
      })(),
  };
}

/** What a part of a form needs. */
export type Form<Typed extends FieldValues> = Pick<
  ReturnType<typeof useReviewedForm<Typed, Reading>>,
  'control' | 'set' | 'errorOf' | 'bind'
>;
