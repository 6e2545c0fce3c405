import { type FieldValues, type Path, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useLocale } from '@/hooks/useLocale';
import type { Form } from '@/hooks/useReviewedForm';
import { Field, type LabelledProps } from './Field';

interface FormFieldProps<Typed extends FieldValues> extends TextInputProps {
  form: Form<Typed>;
  name: keyof Typed & string;
}

/** Registered with the form, so that a failed Save moves to the first field that is wrong. */
export function FormField<Typed extends FieldValues>({
  form,
  name,
  error,
  ...props
}: FormFieldProps<Typed> & LabelledProps) {
  const { ref, value } = useController({ control: form.control, name: name as Path<Typed> }).field;
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={(text) => form.set({ [name]: text } as Partial<Typed>)}
      error={form.errorOf(name) ?? error}
      {...props}
    />
  );
}

export function AmountField<Typed extends FieldValues>(field: FormFieldProps<Typed>) {
  const { t, money } = useLocale();
  return <FormField label={t('money.amount')} placeholder={money(0)} inputMode="decimal" {...field} />;
}
