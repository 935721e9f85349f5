import { cachedRuntime } from "@/scripts/lib/cached-runtime";
import type { Judges } from "@/scripts/lib/judges";
import { getPairReference } from "@/scripts/lib/references";
import { findPairWordFault } from "@/scripts/verification/check-sentence";
import { normalizeLoudness } from "@/src/lib/analysis/loudness";
import { computeColumnMeans, computeDotProduct, createArray } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createCatalog } from "@/src/lib/content/catalog";
import type { Sentence } from "@/src/lib/content/types";
import { computeWordErrorRate } from "@/src/lib/practice/recognition/word-error-rate";
import { buildVoiceProfile } from "@/src/lib/voice/conversion/build-voice-profile";
import { createKokoroSynth } from "@/src/lib/voice/kokoro/kokoro-synth";
import type { Clip } from "./corpus";
import { correlatePitch, type PitchCorrelations } from "./own-voice-pitch";

const CATALOG = createCatalog(BUNDLED_PACK);
const MAX_PROFILE_RECORDING_COUNT = 3;
const SENTENCES_PER_SPEAKER = 3;
/** The speakers take turns through these pairs' sentences. The tuning used pairs 1 to 14. */
const PAIR_ORDERS = createArray(19, (index) => 20 + 9 * index);

type Intelligibility = {
  wordErrorRate: number;
  /** Whether wav2vec2 prefers the sentence to each variant with one pair word exchanged. */
  isPairDistinct: boolean;
};

/** The verdicts on one sentence in one speaker's voice. */
export type Trial = {
  isSpeakerIdentified: boolean;
  speakerCosine: number;
  pitchCorrelations: PitchCorrelations;
  native: Intelligibility;
  rendition: Intelligibility;
};

/** `speakers` holds each speaker's clips. The judge hears only those that fed no profile. */
export async function runTrials(judges: Judges, speakers: Clip[][]): Promise<Trial[]> {
  const synth = createKokoroSynth(cachedRuntime);
  const splits = speakers.map(splitClips);
  const enrolments: number[][] = [];
  for (const { judgeClips } of splits) enrolments.push(await enrolSpeaker(judges, judgeClips));

  const trials: Trial[] = [];
  for (const [speakerIndex, { profileClips }] of splits.entries()) {
    const profile = await buildVoiceProfile(
      profileClips.map(({ file, audio }) => ({ id: file, audio })),
    );
    for (let index = 0; index < SENTENCES_PER_SPEAKER; index++) {
      const native = await getPairReference(PAIR_ORDERS[trials.length % PAIR_ORDERS.length]);
      const rendition = await synth.convertSentence(native.sentence, profile);
      const embedding = await judges.embedSpeaker(rendition);
      const cosines = enrolments.map((enrolment) => computeDotProduct(enrolment, embedding, 0));
      trials.push({
        isSpeakerIdentified: cosines[speakerIndex] === Math.max(...cosines),
        speakerCosine: cosines[speakerIndex],
        pitchCorrelations: await correlatePitch(judges, native.audio, rendition),
        native: await judgeIntelligibility(judges, native.sentence, native.audio),
        rendition: await judgeIntelligibility(judges, native.sentence, rendition),
      });
    }
  }
  return trials;
}

function splitClips(clips: Clip[]): { profileClips: Clip[]; judgeClips: Clip[] } {
  const profileCount = Math.min(MAX_PROFILE_RECORDING_COUNT, clips.length - 1);
  return { profileClips: clips.slice(0, profileCount), judgeClips: clips.slice(profileCount) };
}

/** Returns the mean embedding of `clips`, scaled to unit length. */
async function enrolSpeaker(judges: Judges, clips: Clip[]): Promise<number[]> {
  const embeddings: number[][] = [];
  for (const { audio } of clips)
    embeddings.push(await judges.embedSpeaker(normalizeLoudness(audio)));
  const mean = computeColumnMeans(embeddings, embeddings[0].length);
  const length = Math.hypot(...mean);
  return mean.map((value) => value / length);
}

async function judgeIntelligibility(
  judges: Judges,
  sentence: Sentence,
  audio: PcmAudio,
): Promise<Intelligibility> {
  const { wordA, wordB } = CATALOG.getPair(sentence.pairId);
  const transcript = await judges.transcribeAudio("wav2vec2", audio);
  const pairFault = await findPairWordFault(judges, { sentence, audio }, [wordA, wordB]);
  return {
    wordErrorRate: computeWordErrorRate(sentence.text, transcript),
    isPairDistinct: pairFault === null,
  };
}
