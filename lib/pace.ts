/** Long work awaits this often. Most calls return at once; some wait, so that the screen can draw. */
export type Pause = () => Promise<void>;

/** What a pause throws when the work is no longer wanted. */
export class Interrupted extends Error {}

export type OnProgress = (fraction: number) => void;

export const sleep = (ms: number) => new Promise<void>((wake) => setTimeout(wake, ms));

/** Works for `sliceMs` at a time, by the clock, because phones differ many times over in speed. */
export function pacer(sliceMs = 50, wait = () => sleep(0)): Pause {
  let sliceStart = performance.now();
  return async () => {
    if (performance.now() - sliceStart < sliceMs) return;
    await wait();
    sliceStart = performance.now();
  };
}

export function* batchesOf<Item>(items: readonly Item[], size: number): Generator<Item[]> {
  for (let start = 0; start < items.length; start += size) yield items.slice(start, start + size);
}

const ITEMS_BETWEEN_PAUSES = 100;

export async function eachPaced<Item>(
  items: readonly Item[],
  pause: Pause,
  work: (item: Item, index: number) => void,
): Promise<void> {
  let index = 0;
  for (const batch of batchesOf(items, ITEMS_BETWEEN_PAUSES)) {
    for (const item of batch) work(item, index++);
    await pause();
  }
}

/** Gives a function that runs each piece of work after those before it, whether or not they failed. */
export function oneAtATime() {
  let tail: Promise<unknown> = Promise.resolve();
  return <Result>(work: () => Promise<Result>): Promise<Result> => {
    const turn = tail.then(work);
    tail = turn.catch(() => undefined);
    return turn;
  };
}

/** Asks for each item while the one before it is being used. */
export async function* oneAhead<Item>(items: AsyncIterator<Item>): AsyncGenerator<Item> {
  const ask = () => Promise.allSettled([items.next()]);
  let coming = ask();
  try {
    for (;;) {
      const [next] = await coming;
      if (next.status === 'rejected') throw next.reason;
      if (next.value.done) return;
      coming = ask();
      yield next.value.value;
    }
  } finally {
    // Nothing may be left running: it could join a later transaction.
    await coming;
  }
}
