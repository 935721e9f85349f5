import { mapWithProgress } from "@/scripts/lib/command";
import type { Figure } from "@/scripts/lib/figures";
import type { Judges, SpeechEdit } from "@/scripts/lib/judges";
import { chooseTip, type TipCode } from "@/src/lib/practice/tips";
import { readNativeClips, type Corpus } from "./corpus";
import { measureInsertedPauses } from "./pauses";
import { measureAudio, measureClips } from "./readings";
import { createShareFigure } from "./statistics";

const TARGET = { atLeast: 90 };

/** Injects one fault into each native recording, and checks that the tip names it. */
export async function evaluateTips(corpus: Corpus, judges: Judges): Promise<Figure[]> {
  const readings = await measureClips(readNativeClips(corpus));

  async function evaluateEdit(name: string, edit: SpeechEdit, code: TipCode): Promise<Figure> {
    const outcomes = await mapWithProgress(name, readings, async ({ audio, reference }) => {
      const measurement = measureAudio(await judges.resynthesizeSpeech(audio, edit), reference);
      return measurement !== null && chooseTip(measurement, reference.sentence).code === code;
    });
    return createShareFigure(`${name}: ${code}`, outcomes, TARGET);
  }

  const pauseOutcomes = measureInsertedPauses(readings).map(
    ({ measurement, reference, afterWordIndex }) => {
      const tip = measurement && chooseTip(measurement, reference.sentence);
      return tip?.code === "extra_pause" && tip.wordIndex === afterWordIndex;
    },
  );
  return [
    await evaluateEdit("Monotone", { type: "scale-contour", factor: 0 }, "pitch_range_too_narrow"),
    await evaluateEdit("1.6 times as long", { type: "lengthen", factor: 1.6 }, "rate_too_slow"),
    createShareFigure("500 ms pause: extra_pause at its word", pauseOutcomes, TARGET),
    createShareFigure(
      "Unchanged: good_attempt",
      readings.map(
        ({ measurement, reference }) =>
          chooseTip(measurement, reference.sentence).code === "good_attempt",
      ),
    ),
  ];
}
