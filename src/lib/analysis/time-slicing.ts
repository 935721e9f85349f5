/** Half of a 60 Hz frame, which leaves time for the last call and for touch handlers. */
const SLICE_MILLISECONDS = 8;

/**
 * Calls `processIndex` for each index below `count`, and yields to the UI whenever a slice has run
 * for `SLICE_MILLISECONDS`. One call of `processIndex` should take a few milliseconds at most.
 * Rejects with an `AbortError` at the start of the first slice after `signal` aborts.
 */
export async function runTimeSlicedLoop(
  count: number,
  processIndex: (index: number) => void,
  signal?: AbortSignal,
): Promise<void> {
  let index = 0;
  while (index < count) {
    if (signal?.aborted) {
      throw Object.assign(new Error("The time-sliced loop was aborted."), { name: "AbortError" });
    }
    const startTime = Date.now();
    do processIndex(index++);
    while (index < count && Date.now() - startTime < SLICE_MILLISECONDS);
    // The last slice yields too, so that consecutive loops do not add up to a dropped frame.
    if (Date.now() !== startTime) await yieldToUi();
  }
}

/** Uses a timer because React Native's `setImmediate` is a microtask, which lets no event in. */
export function yieldToUi(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}
