/** Runs `task` once every task that was passed before it has settled. */
export type RunExclusive = <Result>(task: () => Promise<Result>) => Promise<Result>;

export function createMutex(): RunExclusive {
  let lastTask: Promise<unknown> = Promise.resolve();
  return (task) => {
    const result = lastTask.then(task, task);
    lastTask = result;
    return result;
  };
}
