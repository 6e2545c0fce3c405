import { calendar, type Day } from '../days';
import type { Schedule } from '../entities';
import type { Bill } from '../ledger/bills';
import { isSame } from '../lists';
import type { Cut, DatedTerms } from './terms';
import { isCut, visitsOf, type Worked } from './visits';

/** A month that is billed as a whole, and that an edit leaves partly paused. */
export interface CutMonth extends Worked {
  month: Day;
}

/** The months where a pause that one has, and the other has not, begins or ends. */
function monthsTouched(before: DatedTerms, after: DatedTerms): Set<Day> {
  const onlyIn = (a: DatedTerms, b: DatedTerms) =>
    a.pauses.filter((pause) => !b.pauses.some((other) => isSame(other, pause)));
  const edges = [...onlyIn(before, after), ...onlyIn(after, before)].flatMap(({ from, through }) => [
    from,
    through ?? from,
  ]);
  return new Set(edges.map((day) => calendar(day).month.from));
}

/** Notes what is billed for each month that the edit cuts. One whose charge can no longer change is left out. */
export function withCuts(
  before: Schedule,
  after: Schedule,
  cut: Cut,
  {
    bills,
    canChange,
    firstDay,
  }: { bills: readonly Bill[]; canChange: (bill: Bill) => boolean; firstDay: Day },
): { schedule: Schedule; months: CutMonth[] } {
  const months = [...monthsTouched(before, after)].sort().flatMap((month): CutMonth[] => {
    const range = calendar(month).month;
    const [was, visit] = [before, after].map((dated) => visitsOf(dated, range).find(({ worked }) => worked));
    if (!visit?.worked || !isCut(visit) || range.to < firstDay || isSame(was?.worked, visit.worked))
      return [];
    const bill = bills.find(
      ({ cadence, scheduledFor }) => cadence === visit.cadence && calendar(scheduledFor).month.from === month,
    );
    const isOpenToIt = bill ? canChange(bill) : visit.day >= firstDay || was?.paused;
    return isOpenToIt ? [{ month, ...visit.worked }] : [];
  });
  const cuts = { ...after.cuts, ...Object.fromEntries(months.map(({ month }) => [month, cut])) };
  return { schedule: { ...after, cuts }, months };
}
