export interface ScreenReader {
  /** Resolves when the message has been spoken, or at once when no screen reader is on. */
  announceMessage(message: string): Promise<void>;
}
