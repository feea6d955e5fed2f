interface Cache<Key, Value> {
  has(key: Key): boolean;
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

function memoizeInCache<Key, Value>(cache: Cache<Key, Value>, compute: (key: Key) => Value) {
  return (key: Key) => {
    if (!cache.has(key)) cache.set(key, compute(key));
    return cache.get(key) as Value;
  };
}

/** Caches every result of `compute` for as long as the returned function is referenced. */
export const memoize = <Key, Value>(compute: (key: Key) => Value) =>
  memoizeInCache(new Map<Key, Value>(), compute);

/** Like `memoize`, but a result is garbage-collected together with its key. */
export const memoizeByObject = <Key extends object, Value>(compute: (key: Key) => Value) =>
  memoizeInCache(new WeakMap<Key, Value>(), compute);
