export interface TaskQueue {
  /** Runs task after every earlier task has settled, and returns its result. */
  enqueue<Result>(task: () => Promise<Result>): Promise<Result>;
}

export function createTaskQueue(): TaskQueue {
  let tail: Promise<unknown> = Promise.resolve();
  return {
    enqueue(task) {
      const result = tail.then(task);
      // A rejection reaches the caller through result and does not block later tasks.
      tail = Promise.allSettled([result]);
      return result;
    },
  };
}
