/** Runs `task` after every earlier task has settled, and settles as `task` does. */
export type SerialQueue = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createSerialQueue(): SerialQueue {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}

/** Returns a function that gives each name a queue of its own. */
export function createNamedQueues(): (name: string) => SerialQueue {
  const queues = new Map<string, SerialQueue>();
  return (name) => {
    const queue = queues.get(name) ?? createSerialQueue();
    queues.set(name, queue);
    return queue;
  };
}
