/** Uses the nearest-rank method. `fraction` is in (0, 1]. */
export function computePercentile(samples: number[], fraction: number) {
  return [...samples].sort((a, b) => a - b)[Math.ceil(samples.length * fraction) - 1]!;
}

export function computeMedian(samples: number[]) {
  return computePercentile(samples, 0.5);
}
