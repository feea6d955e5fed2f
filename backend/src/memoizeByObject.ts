/** Runs `createValue` once per key. A value is released together with its key. */
export function memoizeByObject<Key extends object, Value>(createValue: (key: Key) => Value) {
  const values = new WeakMap<Key, Value>();
  return (key: Key) => {
    const value = values.get(key) ?? createValue(key);
    values.set(key, value);
    return value;
  };
}
