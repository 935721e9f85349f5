import { useEffect } from "react";
import { useStore } from "zustand";
import type { Sentence } from "@/src/lib/content/types";
import { useServices } from "@/src/lib/contexts/services-context";
import type { Rendition } from "@/src/lib/voice/own-voice";

const PENDING_RENDITION: Rendition = { status: "preparing", progress: 0 };

/** The own-voice rendition of `sentence`, prepared with the visible screen's priority. */
export function useRendition(sentence: Sentence): Rendition {
  const { ownVoice } = useServices();
  const rendition = useStore(ownVoice.store, (renditions) => renditions[sentence.id]);
  const isUnknown = rendition === undefined;

  // A deletion clears the state, which repeats the request through `isUnknown`.
  useEffect(() => ownVoice.prepareRendition(sentence, "visible"), [ownVoice, sentence, isUnknown]);

  return rendition ?? PENDING_RENDITION;
}
