/** Caches every result of `compute` for as long as the returned function lives. */
export function memoize<Key, Value>(compute: (key: Key) => Value) {
  const valuesByKey = new Map<Key, Value>();
  return (key: Key) => {
    if (!valuesByKey.has(key)) valuesByKey.set(key, compute(key));
    return valuesByKey.get(key) as Value;
  };
}
