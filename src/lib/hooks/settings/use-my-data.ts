import { useMutation } from "@tanstack/react-query";
import { useServices } from "@/src/lib/contexts/services-context";
import { useSettings } from "./use-settings";

type MyData = {
  hasConsent: boolean;
  setConsent: (hasConsent: boolean) => void;
  deleteStatus: "idle" | "deleting" | "pending" | "deleted";
  deleteServerRecords: () => void;
  hasSaveFailed: boolean;
};

export function useMyData(): MyData {
  const { statistics } = useServices();
  const { statsConsent, isServerDeletePending, retiredInstallIds } = useSettings();
  const consentUpdate = useMutation({ mutationFn: statistics.setConsent });
  const deletion = useMutation({ mutationFn: statistics.deleteServerRecords });

  function getDeleteStatus(): MyData["deleteStatus"] {
    if (deletion.isPending) return "deleting";
    if (isServerDeletePending) return "pending";
    // A retired id shows that an automatic retry has just completed a delete.
    return deletion.isSuccess || retiredInstallIds.length > 0 ? "deleted" : "idle";
  }

  return {
    hasConsent: statsConsent,
    setConsent: consentUpdate.mutate,
    deleteStatus: getDeleteStatus(),
    deleteServerRecords: deletion.mutate,
    hasSaveFailed: consentUpdate.isError || deletion.isError,
  };
}
