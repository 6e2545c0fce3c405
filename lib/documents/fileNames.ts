import { wallClockAt } from '@/lib/rules/localTime';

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
  const [day, time = ''] = wallClockAt(new Date(instant)).toISOString().split('T');
  return `payments-${day}-${time.slice(0, 8).replace(/:/g, '')}.${extension}`;
}
