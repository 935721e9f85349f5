import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { ManageAudioButton } from "@/src/lib/components/audio-storage/manage-audio-button";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { Notice } from "@/src/lib/components/notice";
import { Spinner } from "@/src/lib/components/spinner";
import type { ClipState } from "@/src/lib/hooks/audio/use-clip";
import type { Attempt } from "@/src/lib/practice/recording/attempts";
import { isRecordingProblem, type RecorderStatus } from "@/src/lib/practice/recording/recorder";

/** The no-sound card, and the cards of the other recordings that left nothing to show. */
export function RecordingProblemCard(props: {
  status: RecorderStatus;
  onRetry: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const { status } = props;
  if (!isRecordingProblem(status)) return null;
  return (
    <Notice
      tone="warning"
      icon="microphone-off"
      title={t(`recording.problems.${status}.title`)}
      message={t(`recording.problems.${status}.message`)}
    >
      <Button icon="microphone" label={t("recording.tryAgain")} onPress={props.onRetry} />
    </Notice>
  );
}

/** Why an attempt was not measured or not saved. */
export function AttemptNotices({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { notMeasuredCause, retrySave } = attempt;
  return (
    <>
      {notMeasuredCause && (
        <Notice
          tone="warning"
          title={t(`recording.causes.${notMeasuredCause}.title`)}
          message={t(`recording.causes.${notMeasuredCause}.message`)}
        />
      )}
      {retrySave && (
        <Notice tone="danger" message={t("common.saveFailed")}>
          <Button label={t("recording.saveAgain")} onPress={retrySave} />
          <ManageAudioButton />
        </Notice>
      )}
    </>
  );
}

/** Shown only while the native audio is missing. */
export function ClipNotice({ clip }: { clip: ClipState }): ReactNode {
  const { t } = useTranslation();
  if (clip.status === "ready") return null;
  if (clip.status === "failed") {
    return (
      <Notice
        tone="danger"
        title={t("listening.failed.title")}
        message={t("listening.failed.message")}
      >
        <Button label={t("common.retry")} onPress={clip.retry} />
      </Notice>
    );
  }
  return (
    <Card style={styles.progress}>
      <Spinner />
      <AppText color="textMuted" style={styles.progressText}>
        {t("listening.generating.title")}
      </AppText>
    </Card>
  );
}

const styles = StyleSheet.create({
  progress: { flexDirection: "row", alignItems: "center", justifyContent: "center" },
  progressText: { flexShrink: 1 },
});
