import { useMutation } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { AppText } from "@/src/lib/components/app-text";
import { Button } from "@/src/lib/components/button";
import { Notice } from "@/src/lib/components/notice";
import { Sheet } from "@/src/lib/components/sheet";
import { useServices } from "@/src/lib/contexts/services-context";
import { getProviderName } from "./provider-name";

/** Opens the first time an attempt needs server recognition. Dismissing it declines. */
export function ServerConsentSheet({ sessionId }: { sessionId: string }): ReactNode {
  const { t } = useTranslation();
  const { recognition } = useServices();
  const isFocused = useIsFocused();
  const isAwaited = useStore(
    recognition.store,
    (state) => state.checkAwaitingConsent?.sessionId === sessionId,
  );
  const { mutate: setConsent, isError } = useMutation({ mutationFn: recognition.setServerConsent });
  const declineConsent = (): void => setConsent(false);
  return (
    <Sheet
      isOpen={isAwaited && isFocused}
      title={t("recognition.server.sheetTitle")}
      onClose={declineConsent}
    >
      <AppText>{t("recognition.server.sheetMessage", { provider: getProviderName(t) })}</AppText>
      <AppText color="textMuted">{t("recognition.server.sheetNote")}</AppText>
      {isError && <Notice tone="danger" message={t("common.saveFailed")} />}
      <Button label={t("recognition.server.agree")} onPress={() => setConsent(true)} />
      <Button
        variant="secondary"
        label={t("recognition.server.decline")}
        onPress={declineConsent}
      />
    </Sheet>
  );
}
