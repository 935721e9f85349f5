import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { trackPitch } from "@/src/lib/analysis/track-pitch";
import { CONTOUR_STEP_SECONDS, type Sentence } from "@/src/lib/content/types";
import { encodeSentence, synthesizeSentence } from "@/src/lib/voice/kokoro/sentence-audio";
import { CONTOUR_VALUE_SECONDS, type SentencePlan } from "@/src/lib/voice/kokoro/sentence-tokens";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { findUnmarkedPauses, measureTiming } from "./measure-timing";
import { planFrameCounts, shortenPauses } from "./plan-frames";

/** This voice keeps the vowels furthest apart, and follows an edited pitch without creak. */
export const DEFAULT_VOICE: VoiceName = "af_sarah";

/** Their melodies are accepted too, since a sentence has more than one right reading. */
const CONTOUR_VOICES: VoiceName[] = ["af_heart", "af_bella", "am_michael", "am_fenrir", "am_puck"];

/** The encoder's F0 passes through lower values at the edges of voicing. */
const MIN_PITCH_HZ = 65;
/** The interval between the values of `trackPitch`. */
const PITCH_STEP_SECONDS = 0.01;

/** The fields of a sentence that need no model. */
export type SentenceDraft = Omit<Sentence, "frameCounts" | "referenceProsody">;

/** A sentence with its native audio. */
export type NativeReference = { sentence: Sentence; audio: PcmAudio };

/** Synthesizes `draft`, and measures its reference prosody on that same audio. */
export async function buildSentence(draft: SentenceDraft): Promise<NativeReference> {
  const plan = { ...draft, frameCounts: await planFrameCounts(draft, draft.voice) };
  let audio = await synthesizeSentence(cachedRuntime, plan);
  const unmarkedPauses = findUnmarkedPauses(plan, audio);
  if (unmarkedPauses.length > 0) {
    plan.frameCounts = shortenPauses(plan.frameCounts, unmarkedPauses);
    audio = await synthesizeSentence(cachedRuntime, plan);
  }
  const referenceProsody = {
    ...measureTiming(plan, audio),
    pitchContoursHz: await getPitchContours(plan, audio),
  };
  return { sentence: { ...plan, referenceProsody }, audio };
}

async function getPitchContours(plan: SentencePlan, audio: PcmAudio): Promise<number[][]> {
  const { words, finalTone } = plan;
  const nativeContour = sampleContour(trackPitch(audio), PITCH_STEP_SECONDS);
  // Each voice keeps its own silent ends, since it starts and stops speaking by their length.
  const frameCounts = [0, ...plan.frameCounts.slice(1, -3), 0, 0, 0];
  const otherContours = CONTOUR_VOICES.map(async (name) => {
    const voice = name === plan.voice ? DEFAULT_VOICE : name;
    const { f0Hz } = await encodeSentence(cachedRuntime, { words, finalTone, voice, frameCounts });
    const contour = sampleContour(f0Hz, CONTOUR_VALUE_SECONDS);
    // The encoder continues F0 through voiceless sounds, so the audio decides what is voiced.
    return nativeContour.map((nativeHz, index) =>
      nativeHz > 0 && contour[index] >= MIN_PITCH_HZ ? contour[index] : 0,
    );
  });
  return [nativeContour, ...(await Promise.all(otherContours))];
}

function sampleContour(valuesHz: Float32Array, valueSeconds: number): number[] {
  const stride = Math.round(CONTOUR_STEP_SECONDS / valueSeconds);
  return Array.from(valuesHz, Math.round).filter((_, index) => index % stride === 0);
}
