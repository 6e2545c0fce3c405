import { create } from 'zustand';

export const useProgress = create<{ work: { label: string; fraction: number } | null }>(() => ({
  work: null,
}));

/** Shows long work above every screen until it ends. */
export async function withProgress<Result>(
  label: string,
  run: (onProgress: (fraction: number) => void) => Promise<Result>,
): Promise<Result> {
  const show = (fraction: number) => useProgress.setState({ work: { label, fraction } });
  show(0);
  try {
    return await run(show);
  } finally {
    useProgress.setState({ work: null });
  }
}
