import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import { i18n } from "@/src/lib/i18n";
import { logRejection } from "@/src/lib/logger";
import {
  createRecorder,
  isRecordingProblem,
  type Recorder,
  type RecorderStatus,
} from "@/src/lib/practice/recording/recorder";
import type { Services } from "@/src/lib/services";

/** The screen's recorder. Leaving the screen discards a running recording. */
export function useRecorder(): { recorder: Recorder; status: RecorderStatus } {
  const services = useServices();
  const [recorder] = useState(() => createScreenRecorder(services));

  useEffect(
    () => recorder.statusStore.subscribe((status) => reportStatus(services, status)),
    [services, recorder],
  );
  useFocusEffect(useCallback(() => recorder.resetRecorder, [recorder]));

  return { recorder, status: useStore(recorder.statusStore) };
}

function createScreenRecorder({ device, playback, recognition }: Services): Recorder {
  return createRecorder({
    microphone: device.microphone,
    appLifecycle: device.appLifecycle,
    playback,
    recognition,
    async announceStart() {
      await device.screenReader.announceMessage(i18n.t("recording.startAnnouncement"));
      device.haptics.playFeedback("tap");
    },
  });
}

/** The microphone is closed in each of these states, so neither speech nor vibration is recorded. */
function reportStatus({ device, statistics }: Services, status: RecorderStatus): void {
  const announceMessage = (message: string): void =>
    logRejection("The announcement failed", device.screenReader.announceMessage(message));

  if (status === "stopped") {
    device.haptics.playFeedback("tap");
    announceMessage(i18n.t("recording.stopped"));
  }
  if (isRecordingProblem(status)) {
    device.haptics.playFeedback("failure");
    announceMessage(i18n.t(`recording.problems.${status}.title`));
  }
  if (status === "not_measured") announceMessage(i18n.t("result.notMeasured"));
  if (status === "permission_denied") statistics.trackFailure("microphone_denied");
  if (status === "failed") statistics.trackFailure("recording_failed");
}
