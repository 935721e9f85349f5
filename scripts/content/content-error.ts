/** Each fault names its entry and its cause. */
export class ContentError extends Error {
  override readonly name = "ContentError";

  constructor(readonly faults: string[]) {
    super(faults.join("\n"));
  }
}

export function throwIfFaults(faults: string[]): void {
  if (faults.length > 0) throw new ContentError(faults);
}

/** Maps every entry in order, and then rejects with the faults of all the entries that failed. */
export async function mapEntries<Entry, Result>(
  entries: Entry[],
  formatName: (entry: Entry, index: number) => string,
  mapEntry: (entry: Entry, index: number) => Promise<Result>,
): Promise<Result[]> {
  const results: Result[] = [];
  const faults: string[] = [];
  for (const [index, entry] of entries.entries()) {
    await mapEntry(entry, index).then(
      (result) => results.push(result),
      (error: Error) => faults.push(`${formatName(entry, index)}: ${error.message}`),
    );
  }
  throwIfFaults(faults);
  return results;
}

export function formatPairName(order: number, words: string[]): string {
  return `pair ${order} (${words.join("/")})`;
}
