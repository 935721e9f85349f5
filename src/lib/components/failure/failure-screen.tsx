import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/src/lib/components/button";
import { MascotMessage } from "@/src/lib/components/mascot-message";
import { Screen } from "@/src/lib/components/screen";
import { AppearanceProvider } from "@/src/lib/contexts/theme-context";
import { shareLog } from "./share-log";

type Props = { cause: "startup" | "newerDatabase" | "crash"; onRetry: () => void };

/** Brings its own theme, because it also replaces the root layout. */
export function FailureScreen({ cause, onRetry }: Props): ReactNode {
  const { t } = useTranslation();
  const footer = (
    <>
      <Button label={t("common.retry")} onPress={onRetry} />
      <Button
        variant="text"
        icon="share-variant"
        label={t("failure.shareLog")}
        onPress={shareLog}
      />
    </>
  );
  return (
    <AppearanceProvider>
      <Screen footer={footer}>
        <MascotMessage mood="puzzled" title={t("failure.title")} message={t(`failure.${cause}`)} />
      </Screen>
    </AppearanceProvider>
  );
}
