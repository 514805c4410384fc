export function sumBy<T>(values: readonly T[], getNumber: (value: T) => number): number {
  return values.reduce((sum, value) => sum + getNumber(value), 0);
}

export function countWhere<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return values.filter(predicate).length;
}

export function getEntry<Key, Value>(map: ReadonlyMap<Key, Value>, key: Key): Value {
  const value = map.get(key);
  if (value === undefined) throw new Error(`map has no entry for key=${JSON.stringify(key)}`);
  return value;
}
