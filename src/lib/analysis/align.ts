import { alignBlocks, alignFrames, type BlockAlignment } from "./alignment-passes";
import type { AlignmentState } from "./alignment-states";
import { computeCepstralVectors } from "./cepstra";
import { computeMedianPitchHz } from "./contour";
import type { DetectedSpeech } from "./detect-speech";
import type { FrameFeatures } from "./frame-features";
import { selectFrames, type FrameRange } from "./frames";
import { clamp, computeColumnMeans, createArray } from "./math";
import { BAND_COUNT, warpSpectra } from "./mel-spectrum";
import { measureNoiseMask, type NoiseMask } from "./noise-mask";
import { createObservations } from "./observations";
import type { Reference } from "./reference";

/** Across men, women and children, formants rise with about the fourth root of the pitch. */
const WARP_EXPONENT = 0.25;
const MAX_WARP = 1.16;

export type Alignment = {
  /** The reference frame that each learner frame matches; null between and around the words. */
  referenceFrames: (number | null)[];
  /** The learner's frames for each word. */
  wordRanges: FrameRange[];
  blockAlignment: BlockAlignment;
};

/** Aligns a recording that has speech with the reference, by the sounds alone. */
export function alignRecording(
  features: FrameFeatures,
  speech: DetectedSpeech,
  reference: Reference,
): Alignment {
  const mask = measureNoiseMask(features, speech);
  const { observations, firstFrame } = createObservations(features, speech, mask.learnerFloors);
  const template = {
    vectors: computeReferenceVectors(reference, computeMedianPitchHz(speech.pitchHz), mask),
    wordRanges: reference.wordRanges,
  };

  const blockAlignment = alignBlocks(observations, template);
  const path = alignFrames(observations, template, blockAlignment);

  const referenceFrames = features.levelsDbfs.map((): number | null => null);
  path.forEach((state, index) => {
    if (state.vector) referenceFrames[firstFrame + index] = state.referenceFrame;
  });
  return {
    referenceFrames,
    wordRanges: findWordRanges(path, reference.wordRanges.length, firstFrame),
    blockAlignment,
  };
}

/** Gives the reference the learner's vocal tract length and the learner's noise. */
function computeReferenceVectors(
  reference: Reference,
  pitchHz: number,
  mask: NoiseMask,
): number[][] {
  const warp = clamp((pitchHz / reference.medianPitchHz) ** WARP_EXPONENT, 1 / MAX_WARP, MAX_WARP);
  const spectra = warpSpectra(reference.spectra, warp);
  const floors = computeColumnMeans(selectFrames(spectra, reference.wordRanges), BAND_COUNT).map(
    (power, band) => power * mask.relativeFloors[band],
  );
  return computeCepstralVectors(spectra, floors, reference.wordRanges);
}

function findWordRanges(path: AlignmentState[], wordCount: number, offset: number): FrameRange[] {
  let index = 0;
  return createArray(wordCount, (wordIndex) => {
    while (path[index]?.wordIndex === wordIndex && path[index].vector === null) index++;
    const start = offset + index;
    while (path[index]?.wordIndex === wordIndex) index++;
    return { start, end: offset + index };
  });
}
