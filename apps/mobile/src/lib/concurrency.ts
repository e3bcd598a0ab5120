export type ExclusiveRunner = <T>(operation: () => Promise<T>) => Promise<T>;

/** Returns a function that runs its operations one at a time, in the order of the calls. */
export function createExclusiveRunner(): ExclusiveRunner {
  let lastOperation: Promise<unknown> = Promise.resolve();
  return (operation) => {
    const result = lastOperation.then(operation, operation);
    lastOperation = result;
    return result;
  };
}

/** Returns a function whose callers share one result of `load`. After a rejection, the next call loads again. */
export function memoizeUntilRejected<T>(load: () => Promise<T>): () => Promise<T> {
  let result: Promise<T> | null = null;
  return () => {
    result ??= load().catch((error: unknown) => {
      result = null;
      throw error;
    });
    return result;
  };
}
