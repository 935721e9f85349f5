/** Sends nothing until it is enabled. */
export interface CrashReporter {
  /** While `isEnabled`, uncaught errors are reported. Disabling also drops unsent reports. */
  setEnabled(isEnabled: boolean): void;
  /** Reports an error that an error boundary caught. */
  reportError(error: unknown): void;
}
