import { alignRecording } from "./align";
import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { convertRangeToSpan, type FrameRange } from "./frames";
import { scoreIntonation } from "./intonation";
import { clamp } from "./math";
import { findPauses } from "./pauses";
import { scorePhrasing } from "./phrasing";
import type { Reference } from "./reference";
import type { SentenceMeasurement } from "./types";

export function measureSentence(
  features: FrameFeatures,
  speech: DetectedSpeech,
  reference: Reference,
): SentenceMeasurement {
  const alignment = alignRecording(features, speech, reference);
  const intonation = scoreIntonation(features.levelsDbfs, speech, alignment, reference);
  const phrasing = scorePhrasing(
    findPauses(features.levelsDbfs, speech.speechDbfs, alignment, reference),
    reference.sentence.words,
  );
  const rateRatio =
    countSpannedFrames(reference.wordRanges) / countSpannedFrames(alignment.wordRanges);
  return {
    scores: {
      intonation: roundScore(intonation.score),
      rate: roundScore(100 - 200 * Math.abs(rateRatio - 1)),
      phrasing: roundScore(phrasing.score),
    },
    sentenceMatch: "same",
    rateRatio,
    words: alignment.wordRanges.map(convertRangeToSpan),
    pauses: phrasing.pauses,
    missedPauseWordIndexes: phrasing.missedPauseWordIndexes,
    contours: intonation.contours,
  };
}

function countSpannedFrames(wordRanges: FrameRange[]): number {
  return Math.max(1, wordRanges[wordRanges.length - 1].end - wordRanges[0].start);
}

function roundScore(score: number): number {
  return Math.round(clamp(score, 0, 100));
}
