import { concatenateSamples, type TimeSpan } from "./pcm";

export const ANALYSIS_SAMPLE_RATE = 16_000;
/** Frame `i` of every analysis is centred at `i / FRAMES_PER_SECOND` seconds. */
export const FRAMES_PER_SECOND = 100;

/** Frame indexes. `end` is exclusive. */
export type FrameRange = { start: number; end: number };

/** Consumes a stream of samples. The result does not depend on how the stream is split. */
export interface SampleSink {
  appendSamples(samples: Float32Array): void;
  /** Ends the stream. */
  flushSamples(): void;
}

/** Calls `processWindow` with the `windowLength` samples around each frame's centre. */
export function createFramer(
  sampleRate: number,
  windowLength: number,
  processWindow: (samples: Float32Array) => void,
): SampleSink {
  const hopLength = sampleRate / FRAMES_PER_SECOND;
  let pending: Float32Array = new Float32Array(windowLength / 2);

  function appendSamples(samples: Float32Array): void {
    const input = concatenateSamples([pending, samples]);
    let offset = 0;
    for (; offset + windowLength <= input.length; offset += hopLength) {
      processWindow(input.subarray(offset, offset + windowLength));
    }
    pending = input.slice(offset);
  }

  return {
    appendSamples,
    flushSamples: () => appendSamples(new Float32Array(windowLength / 2 - 1)),
  };
}

/** Returns the maximal ranges of frames below `frameCount` for which `isIncluded` holds. */
export function findRuns(frameCount: number, isIncluded: (frame: number) => boolean): FrameRange[] {
  const runs: FrameRange[] = [];
  for (let frame = 0; frame < frameCount; frame++) {
    const start = frame;
    while (frame < frameCount && isIncluded(frame)) frame++;
    if (frame > start) runs.push({ start, end: frame });
  }
  return runs;
}

/** Joins ordered ranges that are at most `maxGapFrames` apart. */
export function mergeRanges(ranges: FrameRange[], maxGapFrames: number): FrameRange[] {
  const merged: FrameRange[] = [];
  for (const range of ranges) {
    const previous = merged[merged.length - 1];
    if (merged.length > 0 && range.start - previous.end <= maxGapFrames) previous.end = range.end;
    else merged.push({ ...range });
  }
  return merged;
}

export function countFrames(ranges: FrameRange[]): number {
  return ranges.reduce((count, range) => count + range.end - range.start, 0);
}

export function selectFrames<Value>(values: Value[], ranges: FrameRange[]): Value[] {
  return ranges.flatMap((range) => values.slice(range.start, range.end));
}

/** An edge lies halfway between the centres of two frames. */
export function convertRangeToSpan({ start, end }: FrameRange): TimeSpan {
  const getEdgeSeconds = (frame: number): number => Math.max(0, frame - 0.5) / FRAMES_PER_SECOND;
  return { startSeconds: getEdgeSeconds(start), endSeconds: getEdgeSeconds(end) };
}

export function convertSpanToRange({ startSeconds, endSeconds }: TimeSpan): FrameRange {
  return {
    start: Math.round(startSeconds * FRAMES_PER_SECOND),
    end: Math.round(endSeconds * FRAMES_PER_SECOND),
  };
}

/** Returns the smallest range that covers all of `ranges`, which must not be empty. */
export function getOuterRange(ranges: FrameRange[]): FrameRange {
  return {
    start: Math.min(...ranges.map((range) => range.start)),
    end: Math.max(...ranges.map((range) => range.end)),
  };
}

export function shiftRanges(ranges: FrameRange[], offset: number): FrameRange[] {
  return ranges.map(({ start, end }) => ({ start: start + offset, end: end + offset }));
}

export function haveOverlap(a: FrameRange, b: FrameRange): boolean {
  return a.start < b.end && b.start < a.end;
}
