import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { IconButton } from "@/src/lib/components/icon-button";
import {
  isRecorderActive,
  type Recorder,
  type RecorderStatus,
} from "@/src/lib/practice/recording/recorder";
import { SPACING } from "@/src/lib/theme";
import { PermissionSheet } from "./permission-sheet";
import { RecordingStatus } from "./recording-status";
import { Waveform } from "./waveform";

const BUTTON_STYLES = {
  primary: { icon: "microphone", color: "onAccent", background: "accent" },
  secondary: { icon: "microphone", color: "accent", background: "surface" },
  stop: { icon: "stop", color: "onAccent", background: "danger" },
} as const;

type Props = {
  recorder: Recorder;
  status: RecorderStatus;
  /** What to do, shown until a recording starts. */
  hint: string;
  onRecord: () => void;
  /** "secondary" once another control is the next action. */
  variant?: "primary" | "secondary";
  disabled?: boolean;
  leadingControl: ReactNode;
  trailingControl: ReactNode;
};

/** The footer of Sentence Practice and Word Practice. */
export function RecordingPanel(props: Props): ReactNode {
  const { recorder, status, variant = "primary" } = props;
  const { t } = useTranslation();
  const isActive = isRecorderActive(status);
  return (
    <View style={styles.panel}>
      <Waveform recorder={recorder} color={status === "recording" ? "recording" : "outline"} />
      <RecordingStatus recorder={recorder} status={status} hint={props.hint} />
      <View style={styles.controls}>
        {props.leadingControl}
        <IconButton
          {...BUTTON_STYLES[isActive ? "stop" : variant]}
          // A screen reader speaks a changed label, so it changes before the microphone opens.
          accessibilityLabel={t(isActive ? "recording.stop" : "recording.record")}
          diameter={76}
          disabled={props.disabled}
          onPress={isActive ? recorder.stopRecording : props.onRecord}
        />
        {props.trailingControl}
      </View>
      <PermissionSheet
        isOpen={status === "permission_denied"}
        title={t("recording.permission.title")}
        message={t("recording.permission.message")}
        onClose={recorder.resetRecorder}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: "center", gap: SPACING.xs, marginTop: -SPACING.sm },
  controls: {
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    marginTop: SPACING.xs,
  },
});
