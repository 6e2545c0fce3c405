import { useCallback, useState } from 'react';
import type { GestureResponderEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import type { ChargeRow } from '@/lib/db/queries/chargeRows';
import { shieldTap } from '@/lib/feedback/tapShield';
import { collect } from '@/lib/services/collecting';
import { runCollect } from './chargeActions';
import { SLIDE_MS } from './SwipeToCollect';

/** While a collected row slides out, the list keeps the rows that it had. The figures above move at once. */
export function useCollectRow<Item>(items: Item[]) {
  const reducedMotion = useReducedMotion();
  const [leavingIds, setLeavingIds] = useState<Record<string, 'saving' | 'sliding'>>({});
  const [held, setHeld] = useState<Item[] | null>(null);
  const busy = Object.keys(leavingIds).length > 0;
  if (busy !== (held !== null)) setHeld(busy ? items : null);

  const onCollect = useCallback(
    async ({ id, clientName }: ChargeRow, tap?: GestureResponderEvent) => {
      const renewShield = shieldTap(tap);
      setLeavingIds((ids) => ({ [id]: 'saving', ...ids }));
      if (await runCollect((app) => collect(app, [id]), clientName)) {
        renewShield();
        setLeavingIds((ids) => ({ ...ids, [id]: 'sliding' }));
        if (!reducedMotion) await new Promise((slid) => setTimeout(slid, SLIDE_MS));
      }
      setLeavingIds(({ [id]: _gone, ...ids }) => ids);
    },
    [reducedMotion],
  );
  return { shown: held ?? items, leavingIds, onCollect };
}
