/** Lets `jest.advanceTimersByTime` fire a timeout early. I/O and the clock stay real. */
export function installFakeTimeouts() {
  jest.useFakeTimers({
    advanceTimers: true,
    doNotFake: [
      'Date',
      'hrtime',
      'performance',
      'nextTick',
      'queueMicrotask',
      'setImmediate',
      'clearImmediate',
      'setInterval',
      'clearInterval',
    ],
  });
}
