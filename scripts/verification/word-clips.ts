import type { PairDraft } from "@/scripts/content/draft-pack";
import { planWord } from "@/scripts/content/plan-frames";
import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import type { Judges, RecognizerName } from "@/scripts/lib/judges";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import type { PairSide, WordRepair } from "@/src/lib/content/types";
import { synthesizeWord, type WordPlan } from "@/src/lib/voice/kokoro/word-audio";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";

export type WordClip = {
  /** The clip's word, then the other word of its pair. */
  candidates: string[];
  repair: WordRepair | undefined;
  plan: WordPlan;
  audio: PcmAudio;
};

export async function createWordClip(
  pair: PairDraft,
  side: PairSide,
  voice: VoiceName,
  repair: WordRepair | undefined,
): Promise<WordClip> {
  const { phonemes } = pair.words[side];
  const plan = { ...(await planWord(phonemes, voice, repair)), phonemes, voice };
  return {
    candidates: side === "A" ? [pair.wordA, pair.wordB] : [pair.wordB, pair.wordA],
    repair,
    plan,
    audio: await synthesizeWord(cachedRuntime, plan),
  };
}

/** Returns the log-likelihood of the first candidate less that of the second. */
export async function measureMargin(
  judges: Judges,
  recognizer: RecognizerName,
  { audio, candidates }: Pick<WordClip, "audio" | "candidates">,
): Promise<number> {
  const [expected, other] = await judges.scoreCandidates(recognizer, audio, candidates);
  return expected - other;
}
