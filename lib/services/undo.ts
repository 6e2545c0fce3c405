import { type Change, RECORD_KINDS, storeChange, tableOf } from '@/lib/db/changes';
import { charges } from '@/lib/db/tables';
import { isOpen, openStatus } from '@/lib/rules/charges';
import type { Day } from '@/lib/rules/days';
import type { Charge } from '@/lib/rules/entities';
import { byId, isSame } from '@/lib/rules/lists';
import { Refusal } from '@/lib/rules/refusal';
import { act } from './transaction';
import type { App } from './app';

/** What one action stored, kept by its toast so that Undo can take all of it back. */
export type Undoable = Change;

export const changedAnything = ({ before, after }: Undoable) =>
  RECORD_KINDS.some((kind) => before[kind]?.length || after[kind]?.length);

const asOf = (charge: Charge, today: Day): Charge =>
  isOpen(charge) ? { ...charge, status: openStatus(charge.dueDate, today) } : charge;

/** Keeps a note typed since. It refuses rather than lose anything else that has happened. */
export function undo(app: App, { before, after }: Undoable): Promise<void> {
  return act(app, async (sql, today) => {
    const stored = await charges.getMany(sql, after.charges?.map(({ id }) => id) ?? []);
    const [now, had] = [byId(stored), byId(before.charges ?? [])];
    const withNote = (charge: Charge) => ({
      ...asOf(charge, today),
      note: now.get(charge.id)?.note ?? charge.note,
    });
    const left = {
      ...after,
      charges: after.charges?.map((charge) => (had.has(charge.id) ? withNote(charge) : asOf(charge, today))),
    };

    for (const kind of RECORD_KINDS) {
      const expected: { id: string }[] = left[kind] ?? [];
      if (expected.length === 0) continue;
      const current =
        kind === 'charges'
          ? now
          : byId(
              await tableOf(kind).getMany(
                sql,
                expected.map(({ id }) => id),
              ),
            );
      const stands = (record: { id: string }) => {
        const fields = Object.entries(current.get(record.id) ?? { id: null });
        return fields.every(([field, value]) => isSame(value, record[field as 'id']));
      };
      if (!expected.every(stands)) throw new Refusal('changedSince');
    }
    await storeChange(sql, { before: left, after: { ...before, charges: before.charges?.map(withNote) } });
  });
}
