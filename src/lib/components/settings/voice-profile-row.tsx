import { useMutation } from "@tanstack/react-query";
import { useState, type ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ConfirmDialog } from "@/src/lib/components/confirm-dialog";
import { ListRow } from "@/src/lib/components/list-row";
import { useServices } from "@/src/lib/contexts/services-context";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { FULL_PROFILE_SECONDS } from "@/src/lib/voice/conversion/build-voice-profile";

/** The state of the voice profile. With a profile, the row opens a confirmation that resets it. */
export function VoiceProfileRow(): ReactNode {
  const { t } = useTranslation();
  const { ownVoice } = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const query = useStoredData(["voiceProfileSeconds"], ownVoice.getProfileSeconds);
  const mutation = useMutation({
    mutationFn: ownVoice.resetProfile,
    onSuccess: () => setIsConfirming(false),
  });
  const seconds = query.data;
  const canReset = query.isError || typeof seconds === "number";

  function getStatusText(): string {
    if (query.isError) return t("voiceProfile.unreadable");
    if (seconds === undefined) return t("common.loading");
    if (seconds === null) return t("voiceProfile.empty");
    if (seconds >= FULL_PROFILE_SECONDS) return t("voiceProfile.full");
    return t("voiceProfile.partial", { seconds: Math.ceil(seconds) });
  }

  function openConfirmation(): void {
    mutation.reset();
    setIsConfirming(true);
  }

  return (
    <>
      <ListRow
        icon="account-voice"
        title={t(canReset ? "voiceProfile.resetRow" : "voiceProfile.title")}
        detail={getStatusText()}
        onPress={canReset ? openConfirmation : undefined}
      />
      <ConfirmDialog
        isOpen={isConfirming}
        title={t("voiceProfile.resetTitle")}
        message={t(mutation.isError ? "voiceProfile.resetFailed" : "voiceProfile.resetMessage")}
        confirmLabel={t("voiceProfile.reset")}
        isDestructive
        isBusy={mutation.isPending}
        onConfirm={() => mutation.mutate()}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
