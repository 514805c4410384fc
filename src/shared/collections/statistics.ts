/** Returns an ascending copy. A typed array sorts without calling back into JavaScript. */
export function sortNumbers(values: readonly number[]): number[] {
  return Array.from(new Float64Array(values).sort());
}

/** `sortedValues` must not be empty, and `ratio` is between 0 and 1. */
export function getQuantile(sortedValues: readonly number[], ratio: number): number {
  return sortedValues[Math.round(ratio * (sortedValues.length - 1))];
}

export function getMedian(values: readonly number[]): number {
  return getQuantile(sortNumbers(values), 0.5);
}

/** Returns the first best of the values that are up to `stepCount` steps away from `center`. */
export function findBestStep(
  { center, step, stepCount }: { center: number; step: number; stepCount: number },
  getScore: (value: number) => number,
): number {
  let best = { value: center, score: getScore(center) };
  for (let distance = 1; distance <= stepCount; distance++) {
    for (const value of [center - distance * step, center + distance * step]) {
      const score = getScore(value);
      if (score > best.score) best = { value, score };
    }
  }
  return best.value;
}
