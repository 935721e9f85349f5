import { SingleBar } from "cli-progress";

/** Runs the body of a command. A failure prints its message and sets exit code 1. */
export function runCommand(body: () => Promise<void>): void {
  body().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}

/** Maps `items` one at a time, with a progress bar on standard error. */
export async function mapWithProgress<Item, Result>(
  label: string,
  items: Item[],
  mapItem: (item: Item) => Promise<Result>,
): Promise<Result[]> {
  const progressBar = new SingleBar({ format: `${label} [{bar}] {value}/{total}` });
  progressBar.start(items.length, 0);
  try {
    const results: Result[] = [];
    for (const item of items) {
      results.push(await mapItem(item));
      progressBar.increment();
    }
    return results;
  } finally {
    progressBar.stop();
  }
}
