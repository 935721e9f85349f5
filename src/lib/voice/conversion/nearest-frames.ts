import { clamp, computeColumnMeans, createArray } from "@/src/lib/analysis/math";
import { decodeCepstrum, FRAME_BYTES, QUANTIZATION_STEPS } from "./profile-frames";
import { BAND_COUNT } from "./spectral-envelope";

const NEIGHBOUR_COUNT = 3;
/** The lower coefficients identify the sound. The higher ones are the detail to be copied. */
const MATCH_ORDER = 14;
/** Matching the adjacent frames as well keeps a transition's direction. */
const CONTEXT_FRAMES = 1;
/** Bounds the time for one frame, whatever the size of the profile. */
const MAX_CANDIDATE_COUNT = 800;

/** Low orders come first: they vary most, so most candidates are rejected after a few terms. */
const TERMS = createArray(MATCH_ORDER, (order) =>
  [0, -CONTEXT_FRAMES, CONTEXT_FRAMES].map((frameOffset) => ({ order, frameOffset })),
).flat();
const TERM_BYTE_OFFSETS = TERMS.map(({ order, frameOffset }) => frameOffset * FRAME_BYTES + order);

type Neighbour = { frame: number; distance: number };

/**
 * Returns a function from an index of `cepstra` to the mean cepstrum of its nearest profile frames.
 * Call it in frame order: in a large profile each call scans only a subset, and also tries the
 * successors of the previous call's neighbours, so a good match, once found, is followed.
 */
export function createFrameMatcher(
  profileFrames: Int8Array,
  cepstra: number[][],
): (frame: number) => number[] {
  const lastCandidate = profileFrames.length / FRAME_BYTES - 1 - CONTEXT_FRAMES;
  const stride = Math.ceil(lastCandidate / MAX_CANDIDATE_COUNT);
  const subset: number[] = [];
  for (let frame = CONTEXT_FRAMES; frame <= lastCandidate; frame += stride) subset.push(frame);
  let nearestFrames: number[] = [];

  return (frame) => {
    const query = TERMS.map(
      ({ order, frameOffset }) =>
        cepstra[clamp(frame + frameOffset, 0, cepstra.length - 1)][order] /
        QUANTIZATION_STEPS[order],
    );
    const successors = nearestFrames.map((nearestFrame) =>
      Math.min(nearestFrame + 1, lastCandidate),
    );
    nearestFrames = findNearestFrames(profileFrames, successors.concat(subset), query);
    const nearestCepstra = nearestFrames.map((nearestFrame) =>
      decodeCepstrum(profileFrames, nearestFrame),
    );
    return computeColumnMeans(nearestCepstra, BAND_COUNT);
  };
}

function findNearestFrames(
  profileFrames: Int8Array,
  candidates: number[],
  query: number[],
): number[] {
  // Hermes reads local variables much faster than those of the module.
  const byteOffsets = TERM_BYTE_OFFSETS;
  const frameBytes = FRAME_BYTES;
  const termCount = query.length;
  const candidateCount = candidates.length;
  const neighbours: Neighbour[] = [];
  let maxDistance = Infinity;
  for (let index = 0; index < candidateCount; index++) {
    const frame = candidates[index];
    const frameOffset = frame * frameBytes;
    let distance = 0;
    for (let term = 0; term < termCount && distance < maxDistance; term++) {
      const difference = query[term] - profileFrames[frameOffset + byteOffsets[term]];
      distance += difference * difference;
    }
    if (distance < maxDistance) maxDistance = insertNeighbour(neighbours, { frame, distance });
  }
  return neighbours.map((neighbour) => neighbour.frame);
}

/** Keeps `neighbours` sorted and distinct. Returns the distance that a later candidate must beat. */
function insertNeighbour(neighbours: Neighbour[], candidate: Neighbour): number {
  if (!neighbours.some(({ frame }) => frame === candidate.frame)) {
    let index = Math.min(neighbours.length, NEIGHBOUR_COUNT - 1);
    for (; index > 0 && neighbours[index - 1].distance > candidate.distance; index--) {
      neighbours[index] = neighbours[index - 1];
    }
    neighbours[index] = candidate;
  }
  return neighbours[NEIGHBOUR_COUNT - 1]?.distance ?? Infinity;
}
