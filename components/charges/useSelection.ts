import { useCallback, useState } from 'react';

interface Selectable {
  id: string;
  total: number;
}

/** `chosen` maps ids to amounts, and is null when not selecting. A new `scope` ends the selection. */
export function useSelection(scope: unknown) {
  const [state, setState] = useState<{ scope: unknown; chosen: Map<string, number> } | null>(null);

  /** Chooses them all, or lets them all go if they already were. */
  const toggleAll = useCallback((charges: readonly Selectable[]) => {
    setState((current) => {
      if (!current) return null;
      const chosen = new Map(current.chosen);
      const release = charges.every(({ id }) => chosen.has(id));
      for (const { id, total } of charges) {
        if (release) chosen.delete(id);
        else chosen.set(id, total);
      }
      return { ...current, chosen };
    });
  }, []);

  return {
    chosen: state && state.scope === scope ? state.chosen : null,
    start: () => setState({ scope, chosen: new Map() }),
    stop: () => setState(null),
    toggleAll,
  };
}

export type Selection = ReturnType<typeof useSelection>;
