import { byDueDate } from '../charges';
import type { Day } from '../days';
import { type Bill, hasMoney, isLive, isUnpaid } from '../ledger/bills';
import { byId } from '../lists';
import { samePrice } from '../money';
import { type Following, isFuture } from './following';

export const CHANGE_KINDS = ['stays', 'removed', 'moved', 'repriced', 'added'] as const;

type Shown = Pick<Bill, 'visitDate' | 'dueDate' | 'total'>;

/** One charge on the list of changes. */
export interface ChangeLine extends Shown {
  kind: (typeof CHANGE_KINDS)[number];
  clientId: string;
  /** What sets it apart from a plain future charge. */
  mark: 'owed' | 'paid' | 'adjusted' | null;
  /** As it was, when it is moved or repriced. */
  was?: Shown;
}

type Now = Pick<Following, 'today' | 'held'>;

function lineOf(kind: ChangeLine['kind'], bill: Bill, now: Now, was?: Bill): ChangeLine {
  const shown = ({ visitDate, dueDate, total }: Bill) => ({ visitDate, dueDate, total });
  const isPast = kind === 'added' ? bill.dueDate < now.today : !isFuture(was ?? bill, now);
  const mark = hasMoney(was ?? bill) ? 'paid' : isPast ? 'owed' : (was ?? bill).fixed ? 'adjusted' : null;
  return { kind, clientId: bill.clientId, mark, ...shown(bill), ...(was && { was: shown(was) }) };
}

/** Read off the charges themselves, so that the list cannot say one thing while another is stored. */
export function changesBetween(before: readonly Bill[], after: readonly Bill[], now: Now): ChangeLine[] {
  const [had, has] = [byId(before.filter(isLive)), byId(after.filter(isLive))];
  const lines = [...had.values()]
    .filter(({ id }) => !has.has(id))
    .map((bill) => lineOf('removed', bill, now));
  for (const bill of has.values()) {
    const was = had.get(bill.id);
    if (!was) lines.push(lineOf('added', bill, now));
    else if (was.visitDate !== bill.visitDate || was.dueDate !== bill.dueDate)
      lines.push(lineOf('moved', bill, now, was));
    else if (!samePrice(was, bill)) lines.push(lineOf('repriced', bill, now, was));
    else if (isUnpaid(bill) || bill.visitDate > now.today) lines.push(lineOf('stays', bill, now));
  }
  return lines.sort(byDueDate);
}

export const touchesCharges = (lines: readonly ChangeLine[]) => lines.some(({ kind }) => kind !== 'stays');

/** Equal for two plans that do the same. */
export const fingerprintOf = (lines: readonly ChangeLine[], today: Day) =>
  JSON.stringify([today, lines.filter(({ kind }) => kind !== 'stays')]);
