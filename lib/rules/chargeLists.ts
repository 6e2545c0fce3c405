import { addDays, ALWAYS, calendar, FIRST_DAY, LAST_DAY, type Day, type DayRange } from './days';

export const LIST_KINDS = ['pending', 'overdue', 'week', 'month'] as const;
export type ListKind = (typeof LIST_KINDS)[number];

/** Charges of one status within some days: the days paid when collected, else the days due. */
export interface Slice extends DayRange {
  status: 'pending' | 'overdue' | 'collected';
}

export type GroupTitle =
  | 'day'
  | 'week'
  | 'restOfWeek'
  | 'later'
  | 'over30'
  | 'from8To30'
  | 'upTo7'
  | 'collected'
  | 'overdue'
  | 'toCome';

export interface Group extends Slice {
  title: GroupTitle;
}

/** Narrows a list to some clients. A null `serviceTypeId` means those without a type. */
export interface ClientFilter {
  search?: string;
  /** What the search is, read as money. */
  amount?: number;
  serviceTypeId?: string | null;
}

const DAYS_ON_DASHBOARD = 7;
/** Beyond this, Pending is one group: a file can hold a charge that is centuries away. */
const DAYS_IN_WEEKS = 366;

export type ExpectedGroup = Group & { title: 'overdue' | 'toCome' | 'collected' };

/** What is open and due in some days, and what was collected in them. */
export const expectedGroups = ({ from, to }: DayRange): ExpectedGroup[] => [
  { title: 'overdue', status: 'overdue', from, to },
  { title: 'toCome', status: 'pending', from, to },
  { title: 'collected', status: 'collected', from, to },
];

/** The one definition behind a card, its list and the reports. `day` picks the week or month. */
export function slicesOf(kind: ListKind, day: Day): Slice[] {
  const { week, month } = calendar(day);
  if (kind === 'week') return [{ status: 'collected', ...week }];
  if (kind !== 'month') return [{ status: kind, ...ALWAYS }];
  return expectedGroups(month);
}

function eachDay({ status, from, to }: Slice): Group[] {
  const groups: Group[] = [];
  for (let day = from; day <= to; day = calendar(day).next)
    groups.push({ title: 'day', status, from: day, to: day });
  return groups;
}

export const upcomingSlice = (today: Day): Slice => ({
  status: 'pending',
  from: today,
  to: addDays(today, DAYS_ON_DASHBOARD),
});

export const upcomingGroups = (today: Day) => eachDay(upcomingSlice(today));

function pendingGroups(today: Day, lastDue: Day): Group[] {
  const status = 'pending';
  const tomorrow = calendar(today).next;
  const groups: Group[] = [
    // From the first day, so that nothing is left out between midnight and the refresh.
    { title: 'day', status, from: FIRST_DAY, to: today },
    { title: 'day', status, from: tomorrow, to: tomorrow },
  ];
  const weeksEnd = addDays(today, DAYS_IN_WEEKS);
  for (let from = calendar(tomorrow).next; from <= lastDue;) {
    if (from > weeksEnd) return [...groups, { title: 'later', status, from, to: LAST_DAY }];
    const { to } = calendar(from).week;
    groups.push({ title: to === calendar(today).week.to ? 'restOfWeek' : 'week', status, from, to });
    from = calendar(to).next;
  }
  return groups;
}

/** Cuts a list's slices into groups, in the order of its rows: due dates rising, dates paid falling. */
export function groupsOf(kind: ListKind, day: Day, today: Day, lastDue: Day): Group[] {
  switch (kind) {
    case 'pending':
      return pendingGroups(today, lastDue);
    case 'overdue':
      return [
        { title: 'over30', status: kind, from: FIRST_DAY, to: addDays(today, -31) },
        { title: 'from8To30', status: kind, from: addDays(today, -30), to: addDays(today, -8) },
        { title: 'upTo7', status: kind, from: addDays(today, -7), to: LAST_DAY },
      ];
    case 'week':
      return slicesOf(kind, day).flatMap(eachDay).reverse();
    case 'month':
      return expectedGroups(calendar(day).month);
  }
}
