import { startTransition, useCallback, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { runCollect } from '@/components/payments/announcing';
import { type ChargeRow, membersOf } from '@/lib/db/queries/chargeRows';
import { shieldTap } from '@/lib/feedback/tapShield';
import { collect, type PaidAs } from '@/lib/services/collecting';
import { SLIDE_MS } from './SwipeToCollect';

/** While a collected row slides out, the list keeps the rows that it had. The figures above move at once. */
export function useCollectRow<Item>(items: Item[], paidAs: PaidAs | undefined) {
  const reducedMotion = useReducedMotion();
  // Not state: a redraw at the tap would make the write wait for it.
  const [underWay] = useState(() => new Set<string>());
  const [leavingIds, setLeavingIds] = useState<string[]>([]);
  const [shown, setShown] = useState(items);
  if (underWay.size === 0 && shown !== items) setShown(items);

  const onCollect = useCallback(
    async (row: ChargeRow, tap?: GestureResponderEvent) => {
      const { id } = row;
      const chargeIds = membersOf(row).map((member) => member.id);
      if (underWay.has(id)) return;
      underWay.add(id);
      const renewShield = shieldTap(tap);
      if (await runCollect((app) => collect(app, chargeIds, paidAs))) {
        startTransition(() => setLeavingIds((ids) => [...ids, id]));
        if (!reducedMotion) await new Promise((slid) => setTimeout(slid, SLIDE_MS));
        renewShield();
      }
      underWay.delete(id);
      setLeavingIds((ids) => ids.filter((other) => other !== id));
    },
    [reducedMotion, underWay, paidAs],
  );
  return { shown, leavingIds, onCollect };
}
