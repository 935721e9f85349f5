import type { Figure } from "@/scripts/lib/figures";
import type { Judges } from "@/scripts/lib/judges";
import { computeMean, computeMedian } from "@/src/lib/analysis/math";
import { readCorpusSet, type Clip, type Corpus } from "./corpus";
import type { PitchCorrelations } from "./own-voice-pitch";
import { runTrials, type Trial } from "./own-voice-trials";

/** The 8 female and 8 male speechocean762 speakers on whom the conversion was tuned. */
const TUNING_SPEAKERS =
  "0575 1372 2208 2402 2981 9606 9616 9643 0739 1029 1336 2242 7001 9609 9624 9634".split(" ");

/** Evaluates the Korean speakers, and the speechocean762 speakers that were kept out of tuning. */
export async function evaluateOwnVoice({ directory }: Corpus, judges: Judges): Promise<Figure[]> {
  const koreanSpeakers = groupBySpeaker(
    readCorpusSet(directory, "korean-accent-archive").filter(
      (clip) => clip.firstLanguage === "Korean",
    ),
  );
  const noisySpeakers = groupBySpeaker(
    readCorpusSet(directory, "rated-speechocean762").filter(
      (clip) => !TUNING_SPEAKERS.includes(clip.speaker ?? ""),
    ),
  );
  const koreanTrials = await runTrials(judges, koreanSpeakers);
  const noisyTrials = await runTrials(judges, noisySpeakers);
  const koreanGroup = `${koreanSpeakers.length} Korean speakers`;
  const noisyGroup = `${noisySpeakers.length} speechocean762 speakers`;
  const trials = [...koreanTrials, ...noisyTrials];
  return [
    { ...summarizeIdentification(koreanGroup, koreanTrials), target: { atLeast: 90 } },
    summarizeCosine(koreanGroup, koreanTrials),
    { ...summarizeIdentification(noisyGroup, noisyTrials), target: { atLeast: 80 } },
    { ...summarizeCosine(noisyGroup, noisyTrials), target: { atLeast: 0.55 } },
    { ...summarizeWordErrors(trials), target: { atMost: 2 } },
    { ...summarizePitch("default", trials), target: { atLeast: 0.95 } },
    { ...summarizePitch("adapted", trials), target: { atLeast: 0.95 } },
    { ...summarizePairs(trials), target: { atLeast: 97 } },
  ];
}

function groupBySpeaker(clips: Clip[]): Clip[][] {
  const speakers = [...new Set(clips.map((clip) => clip.speaker))];
  return speakers.map((speaker) => clips.filter((clip) => clip.speaker === speaker));
}

function computePercentage(trials: Trial[], getValue: (trial: Trial) => number | boolean): number {
  return 100 * computeMean(trials.map(getValue).map(Number));
}

function summarizeIdentification(group: string, trials: Trial[]): Figure {
  return {
    name: `CAM++ picks the right one of ${group}`,
    value: computePercentage(trials, (trial) => trial.isSpeakerIdentified),
    unit: "%",
    detail: `${trials.length} renditions`,
  };
}

function summarizeCosine(group: string, trials: Trial[]): Figure {
  const value = computeMean(trials.map((trial) => trial.speakerCosine));
  return { name: `Mean CAM++ cosine, ${group}`, value, unit: "" };
}

function summarizeWordErrors(trials: Trial[]): Figure {
  const nativeRate = computePercentage(trials, (trial) => trial.native.wordErrorRate);
  const renditionRate = computePercentage(trials, (trial) => trial.rendition.wordErrorRate);
  return {
    name: "wav2vec2 word error rate above the native audio's",
    value: renditionRate - nativeRate,
    unit: "points",
    detail: `${renditionRate.toFixed(1)}% against ${nativeRate.toFixed(1)}%`,
  };
}

function summarizePitch(range: keyof PitchCorrelations, trials: Trial[]): Figure {
  const correlations = trials.map((trial) => trial.pitchCorrelations[range]);
  return {
    name: `Mean F0 correlation with the native audio, ${range} pitch range`,
    value: computeMean(correlations),
    unit: "",
    detail: `median ${computeMedian(correlations).toFixed(3)}`,
  };
}

/** A pair that the judge confuses in the native audio says nothing about the conversion. */
function summarizePairs(trials: Trial[]): Figure {
  const validTrials = trials.filter((trial) => trial.native.isPairDistinct);
  const overall = computePercentage(trials, (trial) => trial.rendition.isPairDistinct);
  return {
    name: "Both pair words still told apart",
    value: computePercentage(validTrials, (trial) => trial.rendition.isPairDistinct),
    unit: "%",
    detail: `${validTrials.length} with distinct native audio; ${overall.toFixed(1)}% of all ${trials.length}`,
  };
}
