export type DownloadFailure =
  | "offline"
  /** The connection was refused, dropped or stalled. */
  | "interrupted"
  | "server_error"
  /** A 2xx response of the wrong size, such as a login page or the end of a truncated file. */
  | "unexpected_response"
  | "corrupt"
  | "low_space"
  | "write_failed";

export class DownloadError extends Error {
  override readonly name = "DownloadError";
  readonly failure: DownloadFailure;

  constructor(failure: DownloadFailure, message: string) {
    super(`${failure}: ${message}`);
    this.failure = failure;
  }
}
