export function sumBy<T>(values: readonly T[], getNumber: (value: T) => number): number {
  return values.reduce((total, value) => total + getNumber(value), 0);
}

/** Groups `values` by key, keeping the order in which the keys first appear. */
export function groupBy<T, Key>(values: readonly T[], getKey: (value: T) => Key): Map<Key, T[]> {
  const groups = new Map<Key, T[]>();
  for (const value of values) {
    const key = getKey(value);
    const group = groups.get(key);
    if (group) group.push(value);
    else groups.set(key, [value]);
  }
  return groups;
}
