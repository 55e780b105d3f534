/** Runs a task one at a time. Calls that arrive during a run share one more run after it. */
export function inTurn(task: () => Promise<void>): () => Promise<void> {
  let last = Promise.resolve();
  let queued = false;
  function run() {
    queued = false;
    return task();
  }
  return () => {
    if (!queued) last = last.then(run, run);
    queued = true;
    return last;
  };
}
