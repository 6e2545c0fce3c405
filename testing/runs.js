/** A fixed seed, so that a failure repeats. SEED and RUNS search further. */
export const runs = (count) => ({
  seed: Number(process.env.SEED ?? 20270106),
  numRuns: Number(process.env.RUNS ?? count),
});
