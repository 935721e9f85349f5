export type RangeRequest = {
  url: string;
  firstByte: number;
  /** Inclusive, as in the Range header. */
  lastByte: number;
  /** Relative to the file store. Parent directories are created. */
  destinationPath: string;
  signal: AbortSignal;
  /** Receives the size of the response body so far. */
  onProgress: (writtenBytes: number) => void;
};

export interface Downloader {
  /**
   * Streams the body of one Range request to a file. Any 2xx response succeeds, so the file can
   * also hold a login page or the whole resource. Rejects with HttpStatusError for any other
   * status, and as soon as `signal` aborts. A failure can leave a partial file.
   */
  downloadRange(request: RangeRequest): Promise<void>;
}

export class HttpStatusError extends Error {
  override readonly name = "HttpStatusError";

  constructor(statusCode: number) {
    super(`The server responded with HTTP status ${statusCode}`);
  }
}
