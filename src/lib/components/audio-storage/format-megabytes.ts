import { BYTES_PER_MEGABYTE } from "@/src/lib/data/audio/eviction";

/** Rounds up to 0.1 MB, so that only no audio at all reads "0 MB". The space does not break. */
export function formatMegabytes(bytes: number): string {
  return `${Math.ceil((10 * bytes) / BYTES_PER_MEGABYTE) / 10}\u00a0MB`;
}
