import { dayOf } from '@/lib/rules/days';

const LONGEST_PART = 40;

/** "Receipt-12-Ana-Ruiz.pdf". Keeps letters and digits of any script and nothing that a path could read. */
export function fileName(parts: readonly (string | number)[], extension: 'pdf' | 'csv'): string {
  const words = parts.flatMap(
    (part) =>
      [...String(part)]
        .slice(0, LONGEST_PART)
        .join('')
        .match(/[\p{L}\p{M}\p{N}]+/gu) ?? [],
  );
  return `${words.join('-')}.${extension}`;
}

/** "payments-2027-01-06-094100.json", in local time. */
export function datedName(instant: string, extension: 'json' | 'db'): string {
  const at = new Date(instant);
  const time = [at.getHours(), at.getMinutes(), at.getSeconds()].map((part) => String(part).padStart(2, '0'));
  return `payments-${dayOf(at)}-${time.join('')}.${extension}`;
}
