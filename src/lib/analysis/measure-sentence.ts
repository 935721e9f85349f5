import { alignRecording } from "./align";
import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { convertRangeToSpan } from "./frames";
import { scoreIntonation } from "./intonation";
import { clamp } from "./math";
import { findPauses } from "./pauses";
import { scorePhrasing } from "./phrasing";
import { scoreRate } from "./rate";
import type { Reference } from "./reference";
import { judgeSentenceMatch } from "./sentence-match";
import type { SentenceMeasurement } from "./types";

/** Measures a recording that `findNotMeasuredCause` accepted. */
export function measureSentence(
  features: FrameFeatures,
  speech: DetectedSpeech,
  reference: Reference,
): SentenceMeasurement {
  const alignment = alignRecording(features, speech, reference);
  const levelsDb = features.levelsDbfs.map((level) => level - speech.speechDbfs);
  const pauses = findPauses(levelsDb, speech.noiseDbfs - speech.speechDbfs, alignment, reference);
  const intonation = scoreIntonation(features, speech, alignment, reference);
  const rate = scoreRate(levelsDb, alignment, reference);
  const phrasing = scorePhrasing(pauses, reference.sentence.words);
  return {
    scores: {
      intonation: roundScore(intonation.score),
      rate: roundScore(rate.score),
      phrasing: roundScore(phrasing.score),
    },
    sentenceMatch: judgeSentenceMatch(alignment.blockAlignment, rate.ratio),
    rateRatio: rate.ratio,
    words: alignment.wordRanges.map(convertRangeToSpan),
    pauses: phrasing.pauses,
    missedPauseWordIndexes: phrasing.missedPauseWordIndexes,
    contours: intonation.contours,
  };
}

function roundScore(score: number): number {
  return Math.round(clamp(score, 0, 100));
}
