import { type ChargeChange, changeOf, isOpen, reopened } from './charges';
import type { Day } from './days';
import type { Charge } from './entities';
import { Refusal } from './refusal';

/** What one action did, kept by its toast so that Undo can take all of it back. */
export interface Undoable {
  /** The charges that it updated, as they were. */
  before: Charge[];
  /** The charges that it updated or added, as it left them. */
  after: Charge[];
}

const standsAsLeft = (now: Charge, left: Charge) =>
  (now.status === left.status || (isOpen(now) && isOpen(left))) &&
  now.total === left.total &&
  now.dueDate === left.dueDate;

/** Refuses rather than lose what happened since: a new note, a receipt, another payment. */
export function revert({ before, after }: Undoable, current: readonly Charge[], today: Day): ChargeChange {
  const originals = new Map(before.map((charge) => [charge.id, charge]));
  const stored = new Map(current.map((charge) => [charge.id, charge]));
  const change = changeOf({});
  for (const left of after) {
    const now = stored.get(left.id);
    const original = originals.get(left.id);
    if (!now || !standsAsLeft(now, left)) throw new Refusal('changedSince');
    const { receipt, receiptNumber } = now;
    if (!original) {
      if (receiptNumber !== null || now.note !== left.note) throw new Refusal('changedSince');
      change.removed.push(now);
      continue;
    }
    if (receiptNumber !== null && original.total !== now.total) throw new Refusal('changedSince');
    const note = now.note === left.note ? original.note : now.note;
    const restored = {
      ...original,
      note,
      receipt,
      receiptNumber,
      fixed: original.fixed || receiptNumber !== null,
    };
    change.updated.push(isOpen(restored) ? reopened(restored, today) : restored);
  }
  return change;
}
