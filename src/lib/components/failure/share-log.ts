import { Share } from "react-native";
import { getLogText, logRejection } from "@/src/lib/logger";

export function shareLog(): void {
  logRejection("Sharing the log failed", Share.share({ message: getLogText() }));
}
