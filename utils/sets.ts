/** Returns a copy of `source` with `values` added, or removed when `isIncluded` is false. */
export function updateSet<Value>(
  source: ReadonlySet<Value>,
  values: readonly Value[],
  isIncluded: boolean,
): Set<Value> {
  const result = new Set(source);
  for (const value of values) {
    if (isIncluded) result.add(value);
    else result.delete(value);
  }
  return result;
}

export function toggleSetValue<Value>(source: ReadonlySet<Value>, value: Value): Set<Value> {
  return updateSet(source, [value], !source.has(value));
}
