import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { ButtonRow } from "@/src/lib/components/button-row";
import { Notice } from "@/src/lib/components/notice";
import { ManageAudioButton } from "./manage-audio-button";

/** Offers to free space and to repeat a failed save of practice. */
export function SaveFailureNotice({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation();

  return (
    <Notice tone="danger" message={t("common.saveFailed")}>
      <ButtonRow>
        <ManageAudioButton />
        <Button label={t("recording.saveAgain")} onPress={onRetry} />
      </ButtonRow>
    </Notice>
  );
}
