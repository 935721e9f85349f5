import type { Clock } from "@/src/lib/device/clock";

/** Spans the pauses between chunks, and still follows a change of network. */
const WINDOW_MS = 10_000;

/** A shorter measurement mostly reflects the connection's slow start. */
const MIN_ELAPSED_MS = 1_000;

/** Returns a function that takes each new count of remaining bytes and gives the seconds left. */
export function createTimeLeftEstimator(
  clock: Pick<Clock, "getNow">,
): (remainingBytes: number) => number | null {
  let samples: { timeMs: number; remainingBytes: number }[] = [];
  return (remainingBytes) => {
    const timeMs = clock.getNow().getTime();
    samples = samples.filter((sample) => timeMs - sample.timeMs <= WINDOW_MS);
    samples.push({ timeMs, remainingBytes });
    const elapsedMs = timeMs - samples[0].timeMs;
    const receivedBytes = samples[0].remainingBytes - remainingBytes;
    if (elapsedMs < MIN_ELAPSED_MS || receivedBytes <= 0) return null;
    return Math.ceil((remainingBytes * elapsedMs) / receivedBytes / 1000);
  };
}
