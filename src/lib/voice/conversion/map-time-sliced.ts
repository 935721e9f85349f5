import { runTimeSlicedLoop } from "@/src/lib/analysis/time-slicing";

/** `Array.prototype.map`, yielding to the UI between slices and after the last one. */
export async function mapTimeSliced<Item, Result>(
  items: Item[],
  mapItem: (item: Item, index: number) => Result,
  signal?: AbortSignal,
): Promise<Result[]> {
  const results: Result[] = [];
  await runTimeSlicedLoop(
    items.length,
    (index) => results.push(mapItem(items[index], index)),
    signal,
  );
  return results;
}
