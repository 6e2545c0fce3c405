import { useState } from 'react';
import type { TextInputProps } from 'react-native';
import { useAutosave } from '@/hooks/useAutosave';
import { useLeaveQuestion } from '@/hooks/useLeaveQuestion';
import { useLocale } from '@/hooks/useLocale';
import { orRefusal, Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { Field } from './Field';

interface AutosavedFieldProps extends TextInputProps {
  label: string;
  stored: string;
  /** Gives the text as it will be stored, or refuses it. */
  rule: (typed: string) => string;
  save: (app: App, text: string) => Promise<void>;
}

export function AutosavedField({ stored, rule, save, ...field }: AutosavedFieldProps) {
  const { t, refusal } = useLocale();
  const { state, saver } = useAutosave();
  const [focused, setFocused] = useState(false);
  const [typed, setTyped] = useState<string | null>(null);
  const result = typed === null ? stored : orRefusal(() => rule(typed));
  // Once what was typed is stored, follow the database again: a payment or a restore can change it.
  if (typed !== null && !focused && state === 'saved' && result === stored) setTyped(null);

  function change(text: string) {
    setTyped(text);
    if (!(orRefusal(() => rule(text)) instanceof Refusal)) saver.save((app) => save(app, text));
  }
  function blur() {
    setFocused(false);
    void saver.flush();
  }

  const error = result instanceof Refusal ? refusal(result) : undefined;
  useLeaveQuestion(
    error !== undefined && { title: t('form.discardTitle'), message: `${field.label}: ${error}` },
  );
  const aside = error ? t('saving.failed') : state === 'idle' ? undefined : t(`saving.${state}`);
  return (
    <Field
      {...field}
      value={typed ?? stored}
      onChangeText={change}
      onFocus={() => setFocused(true)}
      onBlur={blur}
      aside={aside}
      error={error}
    />
  );
}
