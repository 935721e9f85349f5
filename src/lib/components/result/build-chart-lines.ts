import type { TFunction } from "i18next";
import type { SentenceMeasurement } from "@/src/lib/analysis/types";
import type { Sentence } from "@/src/lib/content/types";
import { joinWords, stripPunctuation, type WordRange } from "@/src/lib/practice/sentence-words";
import { buildContourPath, createPitchScale, summarizeContour } from "./chart-contours";
import { layOutChart, type ChartCell, type ChartSize } from "./chart-layout";

export type ChartLine = {
  /** The phrase that the line is a part of. */
  phrase: WordRange;
  cells: ChartCell[];
  nativePath: string;
  learnerPath: string;
  /** The text equivalent of the two paths. */
  description: string;
};

export function buildChartLines(
  sentence: Sentence,
  measurement: SentenceMeasurement,
  size: ChartSize,
  t: TFunction,
): ChartLine[] {
  const { reference, learner } = measurement.contours;
  const wordSpans = sentence.referenceProsody.words;
  const scalePitch = createPitchScale([reference, learner]);

  function describeContour(source: "native" | "recording", range: WordRange): string {
    const label = t(`common.sources.${source}`);
    const summary = summarizeContour(source === "native" ? reference : learner, wordSpans, range);
    if (summary === null) return t("result.chart.contours.unvoiced", { label });
    const word = stripPunctuation(sentence.words[summary.peakWordIndex]);
    return t(`result.chart.contours.${summary.ending}`, { label, word });
  }

  function describeLine(cells: ChartCell[]): string {
    const range = { firstIndex: cells[0].wordIndex, lastIndex: cells[cells.length - 1].wordIndex };
    const text = joinWords(sentence.words, range);
    return `${text} ${describeContour("native", range)} ${describeContour("recording", range)}`;
  }

  return layOutChart(sentence, measurement, size).flatMap(({ lines, ...phrase }) =>
    lines.map((cells) => ({
      phrase,
      cells,
      nativePath: buildContourPath(reference, wordSpans, cells, scalePitch),
      learnerPath: buildContourPath(learner, wordSpans, cells, scalePitch),
      description: describeLine(cells),
    })),
  );
}
