import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Notice } from "@/src/lib/components/notice";

export function PlaybackFailureNotice(): ReactNode {
  const { t } = useTranslation();
  return <Notice tone="danger" icon="volume-off" message={t("playback.failed")} />;
}
