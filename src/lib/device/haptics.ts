export type HapticFeedback = "tap" | "success" | "failure";

export interface Haptics {
  playFeedback(feedback: HapticFeedback): void;
}
