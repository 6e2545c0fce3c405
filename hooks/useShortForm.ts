import { useState } from 'react';
import { useLocale } from './useLocale';
import { orRefusal, Refusal } from '@/lib/rules/refusal';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';

type Rules<Values> = { [Field in keyof Values]: () => Values[Field] };

/** Reads a few fields by their rules. Errors show at their fields once Save has been tried. */
export function useShortForm<Values extends object>(rules: Rules<Values>) {
  const locale = useLocale();
  const [tried, setTried] = useState(false);
  const results = Object.entries<() => unknown>(rules).map(
    ([field, rule]) => [field, orRefusal(rule)] as const,
  );
  const refused = results.flatMap(([field, result]) =>
    result instanceof Refusal ? [[field, locale.refusal(result)]] : [],
  );
  const values = refused.length === 0 ? (Object.fromEntries(results) as Values) : null;
  return {
    values,
    errors: Object.fromEntries(tried ? refused : []) as Partial<Record<keyof Values, string>>,
    submit: (save: (app: App, values: Values) => Promise<unknown>) => async () => {
      setTried(true);
      if (values) await attempt((app) => save(app, values));
    },
  };
}
