export function sumBy<Value>(values: readonly Value[], getAmount: (value: Value) => number) {
  return values.reduce((sum, value) => sum + getAmount(value), 0);
}

/** Groups keep the order of their first value. Hermes has no Map.groupBy. */
export function groupBy<Value, Key>(values: readonly Value[], getKey: (value: Value) => Key) {
  const groups = new Map<Key, Value[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}

export function indexById<Value extends { id: string }>(values: readonly Value[]) {
  return new Map(values.map((value) => [value.id, value]));
}

/** Replaces the values whose id is in `changedValues`, in place, and appends the others. */
export function upsertById<Value extends { id: string }>(
  values: readonly Value[],
  changedValues: readonly Value[],
): Value[] {
  return [...indexById([...values, ...changedValues]).values()];
}

export function clamp(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

/** Reads a key that validated data guarantees to be present. */
export function getRequired<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`map has no entry for key=${String(key)}`);
  return value;
}

/** Returns the first value with the highest score, or undefined when `values` is empty. */
export function findMaxBy<Value>(values: readonly Value[], getScore: (value: Value) => number) {
  return values.reduce<Value | undefined>(
    (best, value) => (best === undefined || getScore(value) > getScore(best) ? value : best),
    undefined,
  );
}
