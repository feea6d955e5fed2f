import { useCallback, useLayoutEffect, useRef } from 'react';

/** A getter that never changes and gives the value of the last render, for handlers that outlive one. */
export function useLatest<Value>(value: Value) {
  const latest = useRef(value);
  useLayoutEffect(() => {
    latest.current = value;
  });
  return useCallback(() => latest.current, []);
}
