import { mapWithProgress } from "@/scripts/lib/command";
import type { Figure } from "@/scripts/lib/figures";
import type { Judges, SpeechEdit } from "@/scripts/lib/judges";
import { FRAMES_PER_SECOND } from "@/src/lib/analysis/frames";
import { computeMedian, computeRamp, convertHzToSemitones } from "@/src/lib/analysis/math";
import { getDurationSeconds } from "@/src/lib/analysis/pcm";
import { readLearnerClips, readNativeClips, type Corpus } from "./corpus";
import { measureAudio, measureClips, sampleEvenly, SCORE_NAMES, type Reading } from "./readings";
import { createMedianFigure } from "./statistics";

const LEARNER_SAMPLE_COUNT = 60;
/** A glide as wide as a native speaker's range, with no accent. */
const GLIDE_SEMITONES = [4, -4];

/** Checks that native speech scores high, and that the score follows a known change of melody. */
export async function evaluateIntonation(corpus: Corpus, judges: Judges): Promise<Figure[]> {
  const natives = await measureClips(readNativeClips(corpus));
  const learners = await measureClips(sampleEvenly(readLearnerClips(corpus), LEARNER_SAMPLE_COUNT));
  const scores = natives.map((reading) => reading.measurement.scores);

  async function evaluateEdit(
    name: string,
    readings: Reading[],
    createEdit: (reading: Reading) => SpeechEdit | Promise<SpeechEdit>,
    target?: Figure["target"],
  ): Promise<Figure> {
    const values = await mapWithProgress(name, readings, async (reading) => {
      const audio = await judges.resynthesizeSpeech(reading.audio, await createEdit(reading));
      return measureAudio(audio, reading.reference)?.scores.intonation ?? [];
    });
    const figure = createMedianFigure(name, values.flat(), "points", target);
    return { ...figure, detail: `${figure.detail} measured of ${readings.length}` };
  }

  return [
    evaluateSelfScores([...natives, ...learners]),
    createMedianFigure(
      "Native speakers: intonation",
      scores.map((score) => score.intonation),
      "points",
      { atLeast: 75 },
    ),
    createMedianFigure(
      "Native speakers: rate",
      scores.map((score) => score.rate),
      "points",
    ),
    createMedianFigure(
      "Native speakers: phrasing",
      scores.map((score) => score.phrasing),
      "points",
      { atLeast: 90 },
    ),
    await evaluateEdit("Made monotone", natives, () => scaleContour(0), { atMost: 25 }),
    await evaluateEdit("Contour inverted", natives, () => scaleContour(-1), { atMost: 25 }),
    await evaluateEdit("Contour replaced by a glide", natives, createGlide),
    await evaluateEdit(
      "Learners with the reference contour",
      learners,
      (reading) => transferNativeContour(reading, judges),
      { atLeast: 90 },
    ),
  ];
}

function evaluateSelfScores(readings: Reading[]): Figure {
  const distinct = [...new Map(readings.map((reading) => [reading.text, reading])).values()];
  const values = distinct.flatMap(({ nativeAudio, reference }) => {
    const measurement = measureAudio(nativeAudio, reference);
    return SCORE_NAMES.flatMap((name) => measurement?.scores[name] ?? []);
  });
  return {
    name: "Native audio against itself, lowest",
    value: Math.min(...values),
    unit: "points",
    target: { atLeast: 95 },
    detail: `${values.length / SCORE_NAMES.length} of ${distinct.length} sentences measured`,
  };
}

function scaleContour(factor: number): SpeechEdit {
  return { type: "scale-contour", factor };
}

function createGlide({ audio }: Reading): SpeechEdit {
  const timesSeconds = [0, getDurationSeconds(audio)];
  return { type: "impose-contour", timesSeconds, semitones: GLIDE_SEMITONES };
}

/** Stretches Praat's pitch of each native word linearly over the learner's word. */
async function transferNativeContour(reading: Reading, judges: Judges): Promise<SpeechEdit> {
  const { startSeconds, pitchHz } = await judges.trackPitch(reading.nativeAudio);
  const medianHz = computeMedian(pitchHz.filter((value) => value > 0));
  const points = reading.reference.sentence.referenceProsody.words.flatMap((source, wordIndex) => {
    const target = reading.measurement.words[wordIndex];
    return pitchHz.flatMap((value, frame) => {
      const seconds = startSeconds + frame / FRAMES_PER_SECOND;
      const share = computeRamp(seconds, source.startSeconds, source.endSeconds);
      if (value === 0 || share === 0 || share === 1) return [];
      return {
        seconds: target.startSeconds + share * (target.endSeconds - target.startSeconds),
        semitones: convertHzToSemitones(value / medianHz),
      };
    });
  });
  return {
    type: "impose-contour",
    timesSeconds: points.map((point) => point.seconds),
    semitones: points.map((point) => point.semitones),
  };
}
