import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import type { App } from '@/lib/services/app';
import { attempt } from '@/stores/attempt';

export type SaveState = 'idle' | 'saving' | 'saved' | 'failed';

type Write = (app: App) => Promise<unknown>;

function autosaver(onState: (state: SaveState) => void) {
  let unsaved: Write | null = null;
  let running: Promise<void> | null = null;

  async function drain() {
    while (unsaved) {
      const write = unsaved;
      const saved = await attempt(write);
      if (unsaved !== write) continue;
      onState(saved ? 'saved' : 'failed');
      if (!saved) return;
      unsaved = null;
    }
  }
  const flush = () => (running ??= drain().finally(() => (running = null)));

  return {
    flush,
    save(write: Write) {
      unsaved = write;
      onState('saving');
      void flush();
    },
    /** Drops what is unsaved and waits for the write in flight. */
    async cancel() {
      unsaved = null;
      await running;
    },
  };
}

/** Saves on every change with no delay, skipping to the newest. A failed save is tried again on leaving. */
export function useAutosave() {
  const [state, setState] = useState<SaveState>('idle');
  const [saver] = useState(() => autosaver(setState));
  useEffect(() => {
    const subscription = AppState.addEventListener('change', saver.flush);
    return () => {
      subscription.remove();
      void saver.flush();
    };
  }, [saver]);
  return { state, saver };
}
