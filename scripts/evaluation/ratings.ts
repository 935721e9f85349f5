import type { Figure } from "@/scripts/lib/figures";
import { computeMean } from "@/src/lib/analysis/math";
import type { Scores } from "@/src/lib/analysis/types";
import { readClips, type Corpus } from "./corpus";
import { measureClips, SCORE_NAMES } from "./readings";
import { computeCorrelation } from "./statistics";

/** Correlates the scores with the ratings that the corpus's experts gave each utterance. */
export async function evaluateRatings(corpus: Corpus): Promise<Figure[]> {
  const readings = await measureClips(readClips(corpus, "rated-speechocean762"));

  function correlateScores(
    name: string,
    scoreNames: (keyof Scores)[],
    ratingName: "prosodic" | "fluency",
    target?: Figure["target"],
  ): Figure {
    const value = computeCorrelation(
      readings.map(({ measurement }) =>
        computeMean(scoreNames.map((key) => measurement.scores[key])),
      ),
      readings.map((reading) => reading[ratingName] ?? NaN),
    );
    return { name, value, unit: "r", target, detail: `n = ${readings.length}` };
  }

  return [
    correlateScores("Mean score against prosody", SCORE_NAMES, "prosodic", { atLeast: 0.78 }),
    correlateScores("Mean score against fluency", SCORE_NAMES, "fluency", { atLeast: 0.78 }),
    correlateScores("Intonation against prosody", ["intonation"], "prosodic", { atLeast: 0.45 }),
    correlateScores("Rate against prosody", ["rate"], "prosodic"),
    correlateScores("Phrasing against prosody", ["phrasing"], "prosodic"),
  ];
}
