import type { IconName } from "@/src/lib/components/icon";
import type { ColorName } from "@/src/lib/theme";

/** Each source keeps one colour and one icon everywhere. Its label is `common.sources.<name>`. */
export const AUDIO_SOURCE_STYLES = {
  native: { color: "native", softColor: "nativeSoft", icon: "account-voice" },
  recording: { color: "recording", softColor: "recordingSoft", icon: "microphone" },
  ownVoice: { color: "ownVoice", softColor: "ownVoiceSoft", icon: "creation" },
} as const satisfies Record<string, { color: ColorName; softColor: ColorName; icon: IconName }>;
