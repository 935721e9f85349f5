import { router } from "expo-router";
import { usePracticeDay } from "@/src/lib/contexts/practice-day-context";
import { useServices } from "@/src/lib/contexts/services-context";
import { useAutoplay } from "@/src/lib/hooks/audio/use-autoplay";
import { useClip } from "@/src/lib/hooks/audio/use-clip";
import { useComparison, type Comparison } from "@/src/lib/hooks/audio/use-comparison";
import { useRendition } from "@/src/lib/hooks/audio/use-rendition";
import { isSaving, type Attempt } from "@/src/lib/practice/recording/attempts";
import type { Rendition } from "@/src/lib/voice/own-voice";

export type Result = {
  comparison: Comparison;
  /** Null unless the attempt is a reading. */
  rendition: Rendition | null;
  /** Whether the attempt is a measured reading of the whole sentence. */
  isReading: boolean;
  /** Returns to Sentence Practice, which starts recording. */
  retryAttempt: () => void;
  openWordPractice: () => void;
};

export function useResult(attempt: Attempt): Result {
  const { attempts } = useServices();
  const { plan, sentence } = usePracticeDay();
  const { feedback, session } = attempt;
  const isReading = feedback?.sentenceMatch === "same";
  const nativePath = useClip({ kind: "sentence", sentence }).path;
  const storedRendition = useRendition(sentence);
  const rendition = isReading ? resolveMissingProfile(storedRendition, attempt) : null;
  const ownVoicePath = getOwnVoicePath(rendition, nativePath);
  const { words } = sentence.referenceProsody;

  const comparison = useComparison({
    native: { path: nativePath, words },
    recording: {
      path: session?.recordingPath ?? null,
      words: isReading ? feedback.words : [],
    },
    ...(isReading && { ownVoice: { path: ownVoicePath, words } }),
  });

  useAutoplay(ownVoicePath, () => {
    if (!comparison.hasPlayed) comparison.playSource("ownVoice");
  });

  function retryAttempt(): void {
    attempts.requestRetry();
    router.dismissTo(`/practice/${plan.dateKey}/sentence`);
  }

  const openWordPractice = (): void => router.navigate(`/practice/${plan.dateKey}/words`);

  return { comparison, rendition, isReading, retryAttempt, openWordPractice };
}

/** Saving the first reading creates the profile. Without one after that, conversion has failed. */
function resolveMissingProfile(rendition: Rendition, attempt: Attempt): Rendition {
  if (rendition.status !== "no_profile") return rendition;
  return isSaving(attempt) ? { status: "preparing", progress: 0 } : { status: "failed" };
}

function getOwnVoicePath(rendition: Rendition | null, nativePath: string | null): string | null {
  if (rendition?.status === "ready") return rendition.path;
  return rendition?.status === "failed" ? nativePath : null;
}
