import { notificationAsync, NotificationFeedbackType, selectionAsync } from "expo-haptics";
import { logRejection } from "@/src/lib/logger";
import type { HapticFeedback, Haptics } from "./haptics";

const FEEDBACK_CALLS: Record<HapticFeedback, () => Promise<void>> = {
  tap: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  failure: () => notificationAsync(NotificationFeedbackType.Error),
};

export function createExpoHaptics(): Haptics {
  return {
    playFeedback: (feedback) => logRejection("Haptic feedback failed", FEEDBACK_CALLS[feedback]()),
  };
}
