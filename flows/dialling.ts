import { ask } from '@/lib/feedback/sheets';
import { Refusal } from '@/lib/rules/refusal';
import { useSession } from '@/stores/session';

/** Hands over the number in a phone field, asking which where there are several. False when the user chose none. */
export async function withNumber(
  field: string,
  handOver: (digits: string) => Promise<unknown>,
): Promise<boolean> {
  const { t, region } = useSession.getState().locale;
  // Loaded when needed: the library and its tables would slow every launch.
  const { phoneNumbersIn } = await import('@/lib/rules/phoneNumbers');
  const answers = phoneNumbersIn(field, region).map(({ text, digits }) => ({ value: digits, label: text }));
  if (answers.length === 0) throw new Refusal('noPhoneNumber');
  const digits =
    answers.length === 1 ? answers[0]?.value : await ask({ title: t('clients.whichNumber'), answers });
  if (digits) await handOver(digits);
  return digits !== undefined;
}
