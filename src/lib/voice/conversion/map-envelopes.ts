import { computeDotProduct, computeRamp, computeSum } from "@/src/lib/analysis/math";
import type { Equalizer } from "./frame-gains";
import { fitTransport } from "./gaussian-transport";
import { mapTimeSliced } from "./map-time-sliced";
import { createFrameMatcher } from "./nearest-frames";
import { concatenateFrames } from "./profile-frames";
import { isVoiced, type SourceFrame } from "./source-frames";
import {
  BAND_CENTRES_HZ,
  convertCepstrumToLevels,
  convertLevelsToCepstrum,
} from "./spectral-envelope";
import { addScaled, interpolateVectors, applyBinomialFilter, subtractVectors } from "./vectors";
import type { VoiceProfile } from "./voice-profile";

/** The covariance of a few sentences depends on their words as well as on the voice. */
const VOICED_COVARIANCE_SHARE = 0.5;
/** The shares of the distance to the learner's envelope that an unvoiced frame moves. */
const UNVOICED_TRANSPORT_SHARE = 0.5;
const UNVOICED_OUTLINE_SHARE = 0.5;
const UNVOICED_DETAIL_SHARE = 0.9;
/** Formants at a greater RMS distance belong to another sound, and not only to another voice. */
const SAME_SOUND_DISTANCE_DB = 4.5;
/** The share of the change to a pair word's formants that is undone at the end. */
const PAIR_WORD_REVERSAL_SHARE = 0.9;
/** The outline of an envelope, which tells fricatives apart, is its mean over about five bands. */
const OUTLINE_PASS_COUNT = 10;
/** The share of a frame's change that comes from its two neighbours in time. It limits warble. */
const SMOOTHING_SHARE = 0.2;

/** 1 where the first three formants lie. They carry the pronunciation, and so the learner's errors. */
const FORMANT_WEIGHTS = BAND_CENTRES_HZ.map(
  (bandHz) => computeRamp(bandHz, 150, 300) * computeRamp(bandHz, 4100, 2700),
);
const FORMANT_WEIGHT_SUM = computeSum(FORMANT_WEIGHTS);

type MappingContext = {
  frames: SourceFrame[];
  profile: VoiceProfile;
  equalizer: Equalizer;
  signal?: AbortSignal;
};

/** Returns, for each frame, the change of its band levels in dB that gives the learner's voice. */
export async function mapEnvelopes(context: MappingContext): Promise<number[][]> {
  const transported = await transportFrames(context);
  const changesDb = await moveToNearestFrames(context, transported);
  return protectPairWords(context, await smoothChanges(context, changesDb));
}

/** Approaches the mean and covariance of the learner's voiced frames, and of the unvoiced ones. */
async function transportFrames({
  frames,
  profile,
  equalizer,
  signal,
}: MappingContext): Promise<number[][]> {
  const unvoicedFrames = frames.filter((frame) => !isVoiced(frame) && frame.audibleWeight > 0.5);
  const getCepstrum = (frame: SourceFrame): number[] => frame.cepstrum;
  const transportVoiced = await fitTransport(
    frames.filter(isVoiced).map(getCepstrum),
    profile.voicedGaussian,
    VOICED_COVARIANCE_SHARE,
  );
  const transportUnvoiced = await fitTransport(
    unvoicedFrames.map(getCepstrum),
    profile.unvoicedGaussian,
  );
  const equalizerCepstrum = convertLevelsToCepstrum(equalizer.gainsDb);

  function transportFrame(frame: SourceFrame): number[] {
    const { cepstrum, voicedWeight } = frame;
    if (voicedWeight === 1) return transportVoiced(cepstrum);
    const share = UNVOICED_TRANSPORT_SHARE * getUnvoicedScale(frame);
    const unvoiced = interpolateVectors(
      addScaled(cepstrum, equalizerCepstrum, 1),
      transportUnvoiced(cepstrum),
      share,
    );
    return interpolateVectors(unvoiced, transportVoiced(cepstrum), voicedWeight);
  }

  return mapTimeSliced(frames, transportFrame, signal);
}

/** Returns the changes from the decoded band levels, which include the transport to `cepstra`. */
function moveToNearestFrames(
  { frames, profile, signal }: MappingContext,
  cepstra: number[][],
): Promise<number[][]> {
  const findNearestMean = createFrameMatcher(concatenateFrames(profile.recordings));

  function moveFrame(cepstrum: number[], index: number): number[] {
    const frame = frames[index];
    const transportDb = convertCepstrumToLevels(subtractVectors(cepstrum, frame.cepstrum));
    if (frame.audibleWeight === 0) return transportDb;
    const differencesDb = convertCepstrumToLevels(
      subtractVectors(findNearestMean(cepstrum), cepstrum),
    );
    return addScaled(transportDb, limitMovement(frame, differencesDb), 1);
  }

  return mapTimeSliced(cepstra, moveFrame, signal);
}

/** Returns the part of `differencesDb` that changes the voice more than the pronunciation. */
function limitMovement(frame: SourceFrame, differencesDb: number[]): number[] {
  const { voicedWeight, pairWordWeight } = frame;
  const formantShare = computeFormantShare(differencesDb) * (1 - pairWordWeight);
  const voicedDb = differencesDb.map(
    (differenceDb, band) =>
      voicedWeight * differenceDb * (1 - FORMANT_WEIGHTS[band] * (1 - formantShare)),
  );
  const unvoicedWeight = (1 - voicedWeight) * getUnvoicedScale(frame);
  if (unvoicedWeight === 0) return voicedDb;
  const unvoicedDb = applyBinomialFilter(differencesDb, OUTLINE_PASS_COUNT).map(
    (outlineDb, band) =>
      UNVOICED_OUTLINE_SHARE * outlineDb +
      UNVOICED_DETAIL_SHARE * (differencesDb[band] - outlineDb),
  );
  return addScaled(voicedDb, unvoicedDb, unvoicedWeight);
}

/** 1 for the same sound. It falls with the squared distance where the profile lacks the sound. */
function computeFormantShare(differencesDb: number[]): number {
  const squares = applyBinomialFilter(differencesDb, 2).map((value) => value * value);
  const meanSquare = computeDotProduct(FORMANT_WEIGHTS, squares, 0) / FORMANT_WEIGHT_SUM;
  return Math.min(1, SAME_SOUND_DISTANCE_DB ** 2 / meanSquare);
}

/** 0 in silence, which must not take on the room's noise, and in the pair's two words. */
function getUnvoicedScale({ audibleWeight, pairWordWeight }: SourceFrame): number {
  return audibleWeight * (1 - pairWordWeight);
}

/** Smooths the change over time and not the envelope itself, so that onsets stay sharp. */
function smoothChanges({ signal }: MappingContext, changesDb: number[][]): Promise<number[][]> {
  function smoothFrame(changeDb: number[], index: number): number[] {
    const adjacentMeanDb = interpolateVectors(
      changesDb[index - 1] ?? changeDb,
      changesDb[index + 1] ?? changeDb,
      0.5,
    );
    return interpolateVectors(changeDb, adjacentMeanDb, SMOOTHING_SHARE);
  }

  return mapTimeSliced(changesDb, smoothFrame, signal);
}

/**
 * The covariance of a learner who merges two sounds would merge them in the pair's words too.
 * The average change is the same in both words, so it is kept.
 */
function protectPairWords(
  { frames, equalizer, signal }: MappingContext,
  changesDb: number[][],
): Promise<number[][]> {
  function protectFrame({ voicedWeight, pairWordWeight }: SourceFrame, index: number): number[] {
    if (pairWordWeight === 0) return changesDb[index];
    const averageDb = interpolateVectors(equalizer.gainsDb, equalizer.differencesDb, voicedWeight);
    const share = PAIR_WORD_REVERSAL_SHARE * pairWordWeight;
    return changesDb[index].map(
      (changeDb, band) => changeDb - share * FORMANT_WEIGHTS[band] * (changeDb - averageDb[band]),
    );
  }

  return mapTimeSliced(frames, protectFrame, signal);
}
