/**
 * Runs a task one at a time. Callers that arrive during a run share the next one: the run under way
 * may have read the database before the write that they expect to see.
 */
export function sharedRuns(task: () => Promise<void>): () => Promise<void> {
  let latest = Promise.resolve();
  let isWaiting = false;

  const start = () => {
    isWaiting = false;
    return task();
  };
  return () => {
    if (!isWaiting) latest = latest.then(start, start);
    isWaiting = true;
    return latest;
  };
}
