import { useMutation, type UseQueryResult } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "@/src/lib/contexts/services-context";
import type { EvictionPlan } from "@/src/lib/data/audio/eviction";
import type { AudioUsage, RecordingRepository } from "@/src/lib/data/audio/recordings";
import type { DaySummary } from "@/src/lib/data/progress/progress";
import type { QuotaMB } from "@/src/lib/data/settings";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { useSettings } from "./use-settings";

/** A change that deletes audio, and so waits for the learner's confirmation. */
export type Deletion =
  | { kind: "all" }
  | { kind: "day"; day: DaySummary }
  | { kind: "quota"; quotaMB: QuotaMB; eviction: EvictionPlan };

export type AudioStorageControls = {
  query: UseQueryResult<{ usage: AudioUsage; days: DaySummary[] }>;
  /** The stored quota, or a selection that is not yet confirmed or saved. */
  quotaMB: QuotaMB;
  pendingDeletion: Deletion | null;
  isBusy: boolean;
  hasFailed: boolean;
  selectQuota: (quotaMB: QuotaMB) => void;
  requestDeletion: (deletion: Deletion) => void;
  confirmDeletion: (deletion: Deletion) => void;
  cancelDeletion: () => void;
};

export function useAudioStorage(): AudioStorageControls {
  const { recordings, progress } = useServices().storage;
  const settings = useSettings();
  // A native picker jumps back unless its value changes in the same render as the selection.
  const [selectedQuotaMB, setSelectedQuotaMB] = useState<QuotaMB | null>(null);
  const [pendingDeletion, setPendingDeletion] = useState<Deletion | null>(null);
  const change = useMutation({ mutationFn: (applyChange: () => Promise<void>) => applyChange() });
  const query = useStoredData(["audioStorage"], async () => ({
    usage: await recordings.getUsage(),
    days: await progress.listRecordedDays(),
  }));

  const settledQuotaMB = (pendingDeletion?.kind === "quota" ? pendingDeletion : settings).quotaMB;

  function showConfirmation(deletion: Deletion | null): void {
    change.reset();
    setPendingDeletion(deletion);
  }

  async function applyOrConfirmQuota(quotaMB: QuotaMB): Promise<void> {
    const eviction = await recordings.previewQuota(quotaMB);
    if (eviction.sessionIds.length === 0) await recordings.setQuota(quotaMB);
    else setPendingDeletion({ kind: "quota", quotaMB, eviction });
  }

  return {
    query,
    quotaMB: selectedQuotaMB ?? settledQuotaMB,
    pendingDeletion,
    isBusy: change.isPending,
    hasFailed: change.isError,
    selectQuota(quotaMB) {
      setSelectedQuotaMB(quotaMB);
      change.mutate(() => applyOrConfirmQuota(quotaMB).finally(() => setSelectedQuotaMB(null)));
    },
    requestDeletion: showConfirmation,
    confirmDeletion: (deletion) =>
      change.mutate(async () => {
        await applyDeletion(recordings, deletion);
        setPendingDeletion(null);
      }),
    cancelDeletion: () => showConfirmation(null),
  };
}

function applyDeletion(recordings: RecordingRepository, deletion: Deletion): Promise<void> {
  switch (deletion.kind) {
    case "all":
      return recordings.deleteAll();
    case "day":
      return recordings.deleteDay(deletion.day.dateKey);
    case "quota":
      return recordings.setQuota(deletion.quotaMB);
  }
}
