/** Enough lines to show what led to a failure, and few enough to paste into a message. */
const MAX_LINE_COUNT = 200;

/** A file URI or absolute path can hold the device's user name or an install-specific id. */
const ABSOLUTE_DIRECTORY_PATTERN = /(?:\w+:\/\/|(?<![\w.])\/)(?:[^\s/]*\/)+/g;
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/gi;

/** Kept in memory only. The learner can share it, so callers pass no name or transcript. */
const lines: string[] = [];

export function logInfo(message: string): void {
  appendLine(message);
}

export function logError(message: string, error: unknown): void {
  const detail = error instanceof Error ? (error.stack ?? error.message) : String(error);
  console.warn(appendLine(`${message}: ${detail}`));
}

/** Logs the failure of a promise that nobody awaits. */
export function logRejection(message: string, promise: Promise<unknown>): void {
  promise.catch((error: unknown) => logError(message, error));
}

export function getLogText(): string {
  return lines.join("\n");
}

function appendLine(text: string): string {
  const redactedText = text.replace(ABSOLUTE_DIRECTORY_PATTERN, "").replace(UUID_PATTERN, "<id>");
  const line = `${new Date().toISOString()} ${redactedText}`;
  lines.push(line);
  if (lines.length > MAX_LINE_COUNT) lines.shift();
  return line;
}
