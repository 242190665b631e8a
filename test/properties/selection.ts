const MASK_BIT_COUNT = 16;

/** Wraps `index` around. Returns undefined only for an empty list. */
export function selectByIndex<Value>(values: readonly Value[], index: number): Value | undefined {
  return values[index % values.length];
}

export function selectByMask<Value>(values: readonly Value[], mask: number): Value[] {
  return values.filter((_, index) => (mask >> (index % MASK_BIT_COUNT)) & 1);
}
