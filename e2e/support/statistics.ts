/** The number of times that a benchmark repeats each measurement. */
export const RUN_COUNT = Number(process.env.BENCH_RUN_COUNT ?? 3);

/** Uses the nearest-rank method. `fraction` is in (0, 1]. */
export function computePercentile(samples: number[], fraction: number) {
  return [...samples].sort((a, b) => a - b)[Math.ceil(samples.length * fraction) - 1]!;
}

export function computeMedian(samples: number[]) {
  return computePercentile(samples, 0.5);
}
