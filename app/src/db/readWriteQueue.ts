type Job<Result> = () => PromiseLike<Result>;

async function waitUntilSettled(...promises: Promise<unknown>[]) {
  await Promise.allSettled(promises);
}

/** Consecutive reads run concurrently and a write runs alone. Results arrive in call order. */
export function createReadWriteQueue() {
  let jobsSettled = Promise.resolve();
  let writesSettled = Promise.resolve();

  function returnInOrder<Result>(result: Promise<Result>) {
    jobsSettled = waitUntilSettled(jobsSettled, result);
    return jobsSettled.then(() => result);
  }

  return {
    enqueueRead: <Result>(job: Job<Result>) => returnInOrder(writesSettled.then(job)),
    enqueueWrite<Result>(job: Job<Result>) {
      const result = returnInOrder(jobsSettled.then(job));
      writesSettled = jobsSettled;
      return result;
    },
  };
}
