import pLimit from 'p-limit';

/** Serialises runs of `task`. All calls made during a run share the single run that follows it. */
export function coalesceCalls<Result>(task: () => Promise<Result>): () => Promise<Result> {
  const enqueue = pLimit(1);
  let queuedRun: Promise<Result> | undefined;
  return () => {
    queuedRun ??= enqueue(() => {
      queuedRun = undefined;
      return task();
    });
    return queuedRun;
  };
}
