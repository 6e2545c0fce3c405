import { type Day, dayOf, daysBetween } from './days';

const DAYS_BETWEEN = 7;

export interface ExportHistory {
  firstUsedOn: Day | null;
  exportedAt: string | null;
  nudgeDismissedOn: Day | null;
}

export function shouldSuggestExport(
  { firstUsedOn, exportedAt, nudgeDismissedOn }: ExportHistory,
  today: Day,
): boolean {
  // Either way round, so that a day noted under a wrong clock does not silence it for years.
  const isRecent = (day: Day | null) => day !== null && Math.abs(daysBetween(day, today)) < DAYS_BETWEEN;
  const since = exportedAt ? dayOf(new Date(exportedAt)) : firstUsedOn;
  return since !== null && !isRecent(since) && !isRecent(nudgeDismissedOn);
}
