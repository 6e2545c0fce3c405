import { calendar, type Day } from '@/lib/rules/days';
import type { Schedule } from '@/lib/rules/entities';
import { nearestFrequency, takesDates } from '@/lib/rules/scheduling/rhythm';
import { isActive, latestTerms } from '@/lib/rules/scheduling/terms';

/** The terms that a file shows on a client, for other programs: those of the first service. Restore ignores them. */
export function specTermsOf([first, ...others]: readonly Schedule[], today: Day) {
  if (!first) return {};
  const { rhythm, amount, taxRateId } = latestTerms(first, today);
  const frequency = nearestFrequency(rhythm);
  const isSameKindOfDay = (frequency === 'monthly') === takesDates(rhythm);
  return {
    serviceTypeId: first.serviceTypeId,
    amount,
    taxRateId,
    frequency,
    collectionDay: isSameKindOfDay ? rhythm.days[0] : calendar(rhythm.anchor).dayOfMonth,
    startDate: first.startDate,
    active: [first, ...others].some((schedule) => isActive(schedule, today)),
  };
}
