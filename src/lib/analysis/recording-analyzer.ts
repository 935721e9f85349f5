import { detectSpeech } from "./detect-speech";
import { createFeatureExtractor, type FrameFeatures } from "./frame-features";
import { ANALYSIS_SAMPLE_RATE, convertRangeToSpan } from "./frames";
import { findNotMeasuredCause, hasSound } from "./measurability";
import { measureSentence } from "./measure-sentence";
import { concatenateSamples, getDurationSeconds, type PcmAudio, type TimeSpan } from "./pcm";
import type { Reference } from "./reference";
import { createSpeechProgressMeter } from "./speech-progress";
import type { RecordingAnalysis, RecordingAnalyzer } from "./types";

/** Eight times the app's own limit. The alignment's memory grows with the length. */
const MAX_DURATION_SECONDS = 120;
/** The silence that a stored recording keeps at each end. */
const STORED_MARGIN_SECONDS = 0.25;

/**
 * Extracts features from each buffer as it arrives, which leaves little work for the end.
 * `reference` is null for a single word, which gets no scores.
 * `appendBuffer` throws a RangeError once the audio exceeds `MAX_DURATION_SECONDS`.
 */
export function createRecordingAnalyzer(reference: Reference | null): RecordingAnalyzer {
  const extractor = createFeatureExtractor();
  const { features } = extractor;
  const measureSpeechProgress = createSpeechProgressMeter(features);
  const chunks: Float32Array[] = [];
  let elapsedSeconds = 0;

  return {
    appendBuffer(buffer) {
      elapsedSeconds += getDurationSeconds(buffer);
      // Rounding to microseconds makes 150 buffers of 0.1 s add up to exactly 15 s.
      const durationSeconds = Math.round(elapsedSeconds * 1e6) / 1e6;
      if (durationSeconds > MAX_DURATION_SECONDS) {
        throw new RangeError(
          `The recording is ${durationSeconds} s long; the analysis limit is ${MAX_DURATION_SECONDS} s.`,
        );
      }
      const previousFrameCount = features.levelsDbfs.length;
      chunks.push(extractor.appendBuffer(buffer));
      return {
        durationSeconds,
        levelsDbfs: features.levelsDbfs.slice(previousFrameCount),
        ...measureSpeechProgress(),
      };
    },

    finishAnalysis() {
      const samples = concatenateSamples([...chunks, extractor.flushSamples()]);
      return analyzeFeatures({ samples, sampleRate: ANALYSIS_SAMPLE_RATE }, features, reference);
    },
  };
}

/** Analyses a whole clip exactly as if it had arrived from the microphone. */
export function analyzeRecording(audio: PcmAudio, reference: Reference | null): RecordingAnalysis {
  const analyzer = createRecordingAnalyzer(reference);
  analyzer.appendBuffer(audio);
  return analyzer.finishAnalysis();
}

function analyzeFeatures(
  audio: PcmAudio,
  features: FrameFeatures,
  reference: Reference | null,
): RecordingAnalysis {
  const speech = detectSpeech(features);
  // A recording that is not measured may be a whisper, so it keeps every sound.
  const soundSpan = findStoredSpan(audio, speech.activeRanges.map(convertRangeToSpan));
  const common = { audio, storedSpan: soundSpan, pitchHz: speech.pitchHz };
  if (!hasSound(features.levelsDbfs)) return { ...common, status: "no_sound" };
  const cause = findNotMeasuredCause(features, speech, reference ? "sentence" : "word");
  if (cause !== null) return { ...common, status: "not_measured", cause };

  const measurement = reference && measureSentence(features, speech, reference);
  const spans = [...speech.speechRanges.map(convertRangeToSpan), ...(measurement?.words ?? [])];
  return { ...common, storedSpan: findStoredSpan(audio, spans), status: "measured", measurement };
}

/** Covers all of `spans` with a margin, or the whole recording if there are none. */
function findStoredSpan(audio: PcmAudio, spans: TimeSpan[]): TimeSpan {
  const durationSeconds = getDurationSeconds(audio);
  if (spans.length === 0) return { startSeconds: 0, endSeconds: durationSeconds };
  const startSeconds = Math.min(...spans.map((span) => span.startSeconds));
  const endSeconds = Math.max(...spans.map((span) => span.endSeconds));
  return {
    startSeconds: Math.max(0, startSeconds - STORED_MARGIN_SECONDS),
    endSeconds: Math.min(durationSeconds, endSeconds + STORED_MARGIN_SECONDS),
  };
}
