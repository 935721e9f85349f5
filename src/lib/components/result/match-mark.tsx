import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { useStore } from "zustand";
import { useServices } from "@/src/lib/contexts/services-context";
import { useStoredData } from "@/src/lib/hooks/use-stored-data";
import { isSaving, type Attempt } from "@/src/lib/practice/recording/attempts";
import { DetailRow } from "./detail-row";

const MARK_STYLES = {
  checking: { icon: "dots-horizontal-circle-outline", color: "textMuted" },
  match: { icon: "check-circle", color: "success" },
  mismatch: { icon: "ear-hearing", color: "warning" },
  unchecked: { icon: "minus-circle-outline", color: "textMuted" },
} as const;

/** What the system's recognizer heard. It joins the Result after the scores. */
export function MatchMark({ attempt }: { attempt: Attempt }): ReactNode {
  const { t } = useTranslation();
  const { storage, recognition } = useServices();
  const sessionId = attempt.session?.id;
  const isChecking = useStore(recognition.store, (state) =>
    state.checkingSessionIds.some((id) => id === sessionId),
  );
  // The end of the check changes the key, so that its result is pending until it has been read.
  const query = useStoredData(["session", sessionId, isChecking], async () =>
    sessionId === undefined ? null : storage.sessions.getSession(sessionId),
  );
  const isPending =
    attempt.feedback !== null && (isSaving(attempt) || isChecking || query.isPending);
  const mark = isPending ? "checking" : (query.data?.recognized ?? "unchecked");
  return (
    <DetailRow
      {...MARK_STYLES[mark]}
      text={t(`result.recognition.${mark}`, { transcript: query.data?.transcript })}
    />
  );
}
