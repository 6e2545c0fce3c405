import type { TextInputProps } from 'react-native';
import { useController } from 'react-hook-form';
import { Field } from '@/components/ui/Field';
import type { ClientForm } from './useClientForm';

interface FormFieldProps extends TextInputProps {
  state: ClientForm;
  name: 'name' | 'amount' | 'phone' | 'email' | 'address' | 'label' | 'taxNumber' | 'notes';
  aside?: string;
  label: string;
}

/** Registered with the form, so that a failed Save moves to the first field that is wrong. */
export function FormField({ state, name, ...props }: FormFieldProps) {
  const {
    field: { ref, value },
    fieldState,
  } = useController({ control: state.form.control, name });
  return (
    <Field
      ref={ref}
      testID={`client-${name}`}
      value={value}
      onChangeText={(text) => state.choose({ [name]: text })}
      error={fieldState.error?.message}
      {...props}
    />
  );
}
