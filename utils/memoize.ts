/** Caches the result of `computeValue` for as long as its argument is referenced. The argument must be immutable. */
export function memoizeByReference<Key extends object, Value>(computeValue: (key: Key) => Value): (key: Key) => Value {
  const valuesByKey = new WeakMap<Key, Value>();
  return (key) => {
    let value = valuesByKey.get(key);
    if (value === undefined) {
      value = computeValue(key);
      valuesByKey.set(key, value);
    }
    return value;
  };
}
