import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { SaveFailureNotice } from "@/src/lib/components/audio-storage/save-failure-notice";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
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
      {retrySave && <SaveFailureNotice onRetry={retrySave} />}
    </>
  );
}
