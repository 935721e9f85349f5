export interface KeepAwake {
  /** While `isEnabled`, the screen neither dims nor locks. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
