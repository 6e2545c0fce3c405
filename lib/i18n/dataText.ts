import type { CopyLabel } from '@/lib/rules/copies';
import { type Day, dayOf } from '@/lib/rules/days';
import type { BookCounts } from '@/lib/rules/entities';
import type { Flaw } from '@/lib/rules/flaws';
import { flawText } from './flawText';
import type { Locale } from './locale';

const FLAWS_NAMED = 3;

/** "today, 8:02 AM" or "Jan 4, 8:02 AM" */
export function whenText({ t, nearDate, time }: Locale, instant: string, today: Day): string {
  const at = new Date(instant);
  return `${dayOf(at) === today ? t('data.today') : nearDate(dayOf(at), today)}, ${time(at)}`;
}

export const countsText = ({ t }: Locale, counts: BookCounts) =>
  (['clients', 'charges', 'payments'] as const)
    .map((kind) => t(`counts.${kind}`, { count: counts[kind] }))
    .join(', ');

/** Why a copy was taken, and what it holds. */
export function copyText(locale: Locale, { reason, state, counts }: CopyLabel): string {
  const why = locale.t(`copies.reasons.${reason === 'restoreAgain' ? 'restore' : reason}`);
  return state === 'raw' ? why : `${why}\n${countsText(locale, counts)}`;
}

export function flawsText({ t, date }: Locale, flaws: readonly Flaw[]): string {
  const lines = flaws.slice(0, FLAWS_NAMED).map((flaw) => flawText(t, date, flaw));
  if (flaws.length > FLAWS_NAMED) lines.push(t('data.andMore', { count: flaws.length - FLAWS_NAMED }));
  return [t('data.hasFlaws'), ...lines].join('\n');
}
