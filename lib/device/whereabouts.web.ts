import type { Whereabouts } from './whereabouts';

export const whereabouts = async (): Promise<Whereabouts> =>
  (await navigator.storage.persisted()) ? 'browserKept' : 'browser';

/** Otherwise a browser that is short of space may clear them. */
export async function askToKeepRecords(): Promise<void> {
  await navigator.storage.persist();
}
