import { computeRamp } from "@/src/lib/analysis/math";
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

/** The shares of the distance to the learner's envelope that a frame moves. */
const UNVOICED_TRANSPORT_SHARE = 0.5;
const FORMANT_SHARE = 0.8;
const UNVOICED_OUTLINE_SHARE = 0.5;
const UNVOICED_DETAIL_SHARE = 0.9;
/** The share of the change to a pair word's formants that is undone at the end. */
const PAIR_WORD_REVERSAL_SHARE = 0.75;
/** The outline of an envelope, which tells fricatives apart, is its mean over about five bands. */
const OUTLINE_PASS_COUNT = 10;
/** The share of a frame's change that comes from its two neighbours in time. It prevents warble. */
const SMOOTHING_SHARE = 0.4;

/** 1 where the first three formants lie. They carry the pronunciation, and so the learner's errors. */
const FORMANT_WEIGHTS = BAND_CENTRES_HZ.map(
  (bandHz) => computeRamp(bandHz, 250, 400) * computeRamp(bandHz, 4100, 2700),
);

type MappingContext = {
  frames: SourceFrame[];
  profile: VoiceProfile;
  /** The smooth difference between the two average spectra, which every frame receives. */
  equalizerDb: number[];
  signal?: AbortSignal;
};

/** Returns, for each frame, the cepstrum that it should have in the learner's voice. */
export async function mapEnvelopes(context: MappingContext): Promise<number[][]> {
  const transported = await transportFrames(context);
  const matched = await moveToNearestFrames(context, transported);
  const restored = await restoreCovariance(context, await smoothChanges(context, matched));
  return protectPairWords(context, restored);
}

/** Matches the mean and covariance of the learner's voiced frames, and of the unvoiced ones. */
async function transportFrames({
  frames,
  profile,
  equalizerDb,
  signal,
}: MappingContext): Promise<number[][]> {
  const unvoicedFrames = frames.filter((frame) => !isVoiced(frame) && frame.audibleWeight > 0.5);
  const getCepstrum = (frame: SourceFrame): number[] => frame.cepstrum;
  const transportVoiced = await fitTransport(
    frames.filter(isVoiced).map(getCepstrum),
    profile.voicedGaussian,
  );
  const transportUnvoiced = await fitTransport(
    unvoicedFrames.map(getCepstrum),
    profile.unvoicedGaussian,
  );
  const equalizer = convertLevelsToCepstrum(equalizerDb);

  function transportFrame(frame: SourceFrame): number[] {
    const { cepstrum, voicedWeight } = frame;
    if (voicedWeight === 1) return transportVoiced(cepstrum);
    const share = UNVOICED_TRANSPORT_SHARE * getUnvoicedScale(frame);
    const unvoiced = interpolateVectors(
      addScaled(cepstrum, equalizer, 1),
      transportUnvoiced(cepstrum),
      share,
    );
    return interpolateVectors(unvoiced, transportVoiced(cepstrum), voicedWeight);
  }

  return mapTimeSliced(frames, transportFrame, signal);
}

function moveToNearestFrames(
  { frames, profile, signal }: MappingContext,
  cepstra: number[][],
): Promise<number[][]> {
  const findNearestMean = createFrameMatcher(concatenateFrames(profile.recordings), cepstra);

  function moveFrame(cepstrum: number[], index: number): number[] {
    if (frames[index].audibleWeight === 0) return cepstrum;
    const differencesDb = convertCepstrumToLevels(
      subtractVectors(findNearestMean(index), cepstrum),
    );
    return addScaled(
      cepstrum,
      convertLevelsToCepstrum(limitMovement(frames[index], differencesDb)),
      1,
    );
  }

  return mapTimeSliced(cepstra, moveFrame, signal);
}

/** Returns the part of `differencesDb` that changes the voice more than the pronunciation. */
function limitMovement(frame: SourceFrame, differencesDb: number[]): number[] {
  const { voicedWeight, pairWordWeight } = frame;
  const formantShare = FORMANT_SHARE * (1 - pairWordWeight);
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

/** 0 in silence, which must not take on the room's noise, and in the pair's two words. */
function getUnvoicedScale({ audibleWeight, pairWordWeight }: SourceFrame): number {
  return audibleWeight * (1 - pairWordWeight);
}

/** Smooths the change over time and not the envelope itself, so that onsets stay sharp. */
async function smoothChanges(
  { frames, signal }: MappingContext,
  cepstra: number[][],
): Promise<number[][]> {
  const changes = await mapTimeSliced(frames, (frame, index) =>
    subtractVectors(cepstra[index], frame.cepstrum),
  );

  function smoothFrame(change: number[], index: number): number[] {
    const adjacentMean = interpolateVectors(
      changes[index - 1] ?? change,
      changes[index + 1] ?? change,
      0.5,
    );
    return addScaled(cepstra[index], subtractVectors(adjacentMean, change), SMOOTHING_SHARE);
  }

  return mapTimeSliced(changes, smoothFrame, signal);
}

/** Averaging and smoothing make the voiced frames too alike, which sounds muffled. */
async function restoreCovariance(
  { frames, profile, signal }: MappingContext,
  cepstra: number[][],
): Promise<number[][]> {
  const voicedCepstra = cepstra.filter((_, index) => isVoiced(frames[index]));
  const transportVoiced = await fitTransport(voicedCepstra, profile.voicedGaussian);
  return mapTimeSliced(
    cepstra,
    (cepstrum, index) =>
      interpolateVectors(cepstrum, transportVoiced(cepstrum), frames[index].voicedWeight),
    signal,
  );
}

/** The covariance of a learner who merges two sounds would merge them in the pair's words too. */
function protectPairWords(
  { frames, equalizerDb, signal }: MappingContext,
  cepstra: number[][],
): Promise<number[][]> {
  function protectFrame({ cepstrum, pairWordWeight }: SourceFrame, index: number): number[] {
    if (pairWordWeight === 0) return cepstra[index];
    const formantChangesDb = convertCepstrumToLevels(subtractVectors(cepstra[index], cepstrum)).map(
      (changeDb, band) => FORMANT_WEIGHTS[band] * (changeDb - equalizerDb[band]),
    );
    const share = PAIR_WORD_REVERSAL_SHARE * pairWordWeight;
    return addScaled(cepstra[index], convertLevelsToCepstrum(formantChangesDb), -share);
  }

  return mapTimeSliced(frames, protectFrame, signal);
}
