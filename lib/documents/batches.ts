const BATCH_SIZE = 5000;

/** Maps long lists a batch at a time, and lets the screen draw between batches. */
export async function mapBatches<Item, Result>(
  items: readonly Item[],
  work: (batch: Item[], start: number) => Result,
  onItems?: (done: number) => void,
): Promise<Result[]> {
  const results: Result[] = [];
  for (let start = 0; start < items.length; start += BATCH_SIZE) {
    if (start > 0) await new Promise((resume) => setTimeout(resume, 0));
    results.push(work(items.slice(start, start + BATCH_SIZE), start));
    onItems?.(Math.min(items.length, start + BATCH_SIZE));
  }
  return results;
}
