import { type Day, dayOf, daysBetween } from './days';

const DAYS_BEFORE_FIRST = 7;
const DAYS_BETWEEN = 30;

interface ExportHistory {
  firstUsedOn: Day | null;
  exportedAt: string | null;
  nudgeDismissedOn: Day | null;
}

export function shouldSuggestExport(
  { firstUsedOn, exportedAt, nudgeDismissedOn }: ExportHistory,
  today: Day,
): boolean {
  if (nudgeDismissedOn && daysBetween(nudgeDismissedOn, today) < DAYS_BETWEEN) return false;
  if (exportedAt) return daysBetween(dayOf(new Date(exportedAt)), today) >= DAYS_BETWEEN;
  return firstUsedOn !== null && daysBetween(firstUsedOn, today) >= DAYS_BEFORE_FIRST;
}
