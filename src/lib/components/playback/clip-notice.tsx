import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Card } from "@/src/lib/components/card";
import { Notice } from "@/src/lib/components/notice";
import { Spinner } from "@/src/lib/components/spinner";
import type { ClipState } from "@/src/lib/hooks/audio/use-clip";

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
