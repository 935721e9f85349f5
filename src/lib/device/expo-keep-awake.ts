import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import type { KeepAwake } from "./keep-awake";

/** Separate from the default tag, which Expo's development tools hold. */
const LOCK_TAG = "sorijjak";

export function createExpoKeepAwake(): KeepAwake {
  return {
    setEnabled: (isEnabled) =>
      isEnabled ? activateKeepAwakeAsync(LOCK_TAG) : deactivateKeepAwake(LOCK_TAG),
  };
}
