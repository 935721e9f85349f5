import { mapWithProgress } from "@/scripts/lib/command";
import type { Figure } from "@/scripts/lib/figures";
import type { Judges } from "@/scripts/lib/judges";
import { computeColumnMeans } from "@/src/lib/analysis/math";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { decodeWav, encodeWav } from "@/src/lib/analysis/wav";
import { readCafeNoise, readLearnerClips, readNativeClips, type Corpus } from "./corpus";
import {
  addClipping,
  addCreak,
  addDcOffset,
  addHum,
  addReverberation,
  applyGain,
  insertSilence,
  limitToBluetoothBand,
  mixNoise,
  prependCough,
  prependHesitation,
  prependThump,
  repeatSpan,
} from "./degradations";
import { measureAudio, measureClips, sampleEvenly, SCORE_NAMES, type Reading } from "./readings";

const SAMPLE_COUNT = 90;
/** Not a whole number of frames, so that every frame moves. */
const LEADING_SILENCE_SECONDS = 0.734;

type Condition = {
  name: string;
  degrade: (reading: Reading) => PcmAudio | Promise<PcmAudio>;
  maxChange?: number;
};

/** For each condition, the mean absolute change of the score that changes most. */
export async function evaluateRobustness(corpus: Corpus, judges: Judges): Promise<Figure[]> {
  const clips = [...readLearnerClips(corpus), ...readNativeClips(corpus)];
  const readings = await measureClips(sampleEvenly(clips, SAMPLE_COUNT));
  const figures: Figure[] = [];
  for (const condition of listConditions(readCafeNoise(corpus), judges)) {
    figures.push(await evaluateCondition(readings, condition));
  }
  return figures;
}

function listConditions(cafeNoise: PcmAudio, judges: Judges): Condition[] {
  return [
    {
      name: "Gain 10 dB lower",
      degrade: ({ audio }) => decodeWav(encodeWav(applyGain(audio, -10))),
      maxChange: 1,
    },
    {
      name: "Leading silence",
      degrade: ({ audio }) => insertSilence(audio, 0, LEADING_SILENCE_SECONDS),
      maxChange: 1,
    },
    {
      name: "Café at 20 dB SNR",
      degrade: ({ audio }) => mixNoise(audio, cafeNoise, 20),
      maxChange: 3,
    },
    {
      name: "Café at 10 dB SNR",
      degrade: ({ audio }) => mixNoise(audio, cafeNoise, 10),
      maxChange: 6,
    },
    { name: "Clipping", degrade: ({ audio }) => addClipping(audio) },
    { name: "Mains hum", degrade: ({ audio }) => addHum(audio) },
    { name: "DC offset", degrade: ({ audio }) => addDcOffset(audio) },
    { name: "Reverberation", degrade: ({ audio }) => addReverberation(audio) },
    { name: "Bluetooth bandwidth", degrade: ({ audio }) => limitToBluetoothBand(audio) },
    { name: "Thump of the tap", degrade: ({ audio }) => prependThump(audio) },
    { name: "Cough before the sentence", degrade: ({ audio }) => prependCough(audio) },
    { name: "Hesitation before the sentence", degrade: ({ audio }) => prependHesitation(audio) },
    {
      name: "Second word repeated",
      degrade: ({ audio, measurement }) => repeatSpan(audio, measurement.words[1]),
    },
    {
      name: "Creak on the last word",
      degrade: ({ audio, measurement: { words } }) =>
        addCreak(audio, words[words.length - 1].startSeconds),
    },
    {
      name: "A child's pitch and formants",
      degrade: ({ audio }) => judges.resynthesizeSpeech(audio, { type: "child" }),
    },
  ];
}

async function evaluateCondition(
  readings: Reading[],
  { name, degrade, maxChange }: Condition,
): Promise<Figure> {
  const results = await mapWithProgress(name, readings, async (reading) => {
    const scores = measureAudio(await degrade(reading), reading.reference)?.scores;
    return (
      scores && SCORE_NAMES.map((key) => Math.abs(scores[key] - reading.measurement.scores[key]))
    );
  });
  const changes = results.filter((result) => result !== undefined);
  const means = computeColumnMeans(changes, SCORE_NAMES.length);
  const parts = SCORE_NAMES.map((key, index) => `${key} ${means[index].toFixed(1)}`);
  return {
    name,
    value: changes.length > 0 ? Math.max(...means) : NaN,
    unit: "points",
    target: maxChange === undefined ? undefined : { atMost: maxChange },
    detail: `${parts.join(", ")}; ${changes.length} of ${readings.length} still measured`,
  };
}
