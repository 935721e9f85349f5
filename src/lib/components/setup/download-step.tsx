import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { StackHeader } from "@/src/lib/components/headers";
import type { MascotMood } from "@/src/lib/components/mascot";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { CellularSheet } from "@/src/lib/components/model/cellular-sheet";
import { DownloadProgress } from "@/src/lib/components/model/download-progress";
import { ModelAdvice } from "@/src/lib/components/model/model-advice";
import { navigateBack } from "@/src/lib/components/navigation";
import { Notice } from "@/src/lib/components/notice";
import { Screen } from "@/src/lib/components/screen";
import { useServices } from "@/src/lib/contexts/services-context";
import { useModelStatus } from "@/src/lib/hooks/audio/use-model-status";
import { useAnnouncement } from "@/src/lib/hooks/use-announcement";
import { SPACING } from "@/src/lib/theme";
import type { ModelDownloadState } from "@/src/lib/voice/download/download-state";

const MASCOT_MOODS: Record<ModelDownloadState["status"], MascotMood> = {
  absent: "sleeping",
  downloading: "singing",
  paused: "sleeping",
  failed: "puzzled",
  ready: "cheering",
};

export function DownloadStep(): ReactNode {
  const { t } = useTranslation();
  const { status, progress, title, message } = useModelStatus();
  const hasFailed = status === "failed";
  // The notice announces a failure.
  useAnnouncement(hasFailed ? null : title);
  return (
    <Screen header={<StackHeader title={t("model.title")} />} footer={<DownloadActions />}>
      <View style={styles.status}>
        <View>
          <MascotMessage
            mood={MASCOT_MOODS[status]}
            title={title}
            message={hasFailed ? undefined : message}
          />
        </View>
        {hasFailed && <Notice tone="danger" message={message} />}
        {progress !== null && (
          <Card>
            <DownloadProgress />
          </Card>
        )}
      </View>
      {status === "absent" && <ModelAdvice />}
      <CellularSheet />
    </Screen>
  );
}

function DownloadActions(): ReactNode {
  const { t } = useTranslation();
  const { startDownload, pauseDownload, cancelDownload } = useServices().modelDownload;
  const { status, isModelReady } = useModelStatus();

  if (status === "ready") return <Button label={t("setup.continue")} onPress={navigateBack} />;
  if (status === "downloading") {
    return (
      <>
        <Button variant="secondary" icon="pause" label={t("model.pause")} onPress={pauseDownload} />
        <Button variant="text" label={t("setup.lookAround")} onPress={navigateBack} />
      </>
    );
  }
  const labels = {
    absent: t("model.download"),
    paused: t("model.resume"),
    failed: t("common.retry"),
  };
  return (
    <>
      <Button icon="download" label={labels[status]} onPress={startDownload} />
      {isModelReady ? (
        <Button variant="text" label={t("model.keepCurrent")} onPress={cancelDownload} />
      ) : (
        <Button variant="text" label={t("setup.later")} onPress={navigateBack} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: "center", gap: SPACING.md },
});
