/** Makes a function that runs tasks one after another, whether or not earlier ones fail. */
export function createQueue() {
  let last: Promise<unknown> = Promise.resolve();

  return function inTurn<Result>(task: () => Promise<Result>): Promise<Result> {
    const result = last.then(task, task);
    last = result;
    return result;
  };
}
