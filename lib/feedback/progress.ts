import { create } from 'zustand';
import type { LongTask, ShowProgress } from '@/lib/device/ports';

/** Innermost last: a restore takes a copy and catches up on its way. */
export const useProgress = create<{ tasks: { id: symbol; task: LongTask; fraction: number }[] }>(() => ({
  tasks: [],
}));

export const showProgress: ShowProgress = async (task, run) => {
  const id = Symbol(task);
  let shown = 0;
  function onProgress(exact: number) {
    // In twentieths, because the work reports far more often than is worth a redraw.
    const fraction = Math.floor(20 * exact) / 20;
    if (fraction === shown) return;
    shown = fraction;
    useProgress.setState(({ tasks }) => ({
      tasks: tasks.map((other) => (other.id === id ? { id, task, fraction } : other)),
    }));
  }
  useProgress.setState(({ tasks }) => ({ tasks: [...tasks, { id, task, fraction: 0 }] }));
  try {
    return await run(onProgress);
  } finally {
    useProgress.setState(({ tasks }) => ({ tasks: tasks.filter((other) => other.id !== id) }));
  }
};
