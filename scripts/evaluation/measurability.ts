import type { Figure } from "@/scripts/lib/figures";
import { getPairReference } from "@/scripts/lib/references";
import { analyzeRecording } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference } from "@/src/lib/analysis/reference";
import { readClips, readCorpusSet, readLearnerClips, type Corpus } from "./corpus";
import { measureAudio, measureClips } from "./readings";
import { createShareFigure } from "./statistics";

export async function evaluateMeasurability(corpus: Corpus): Promise<Figure[]> {
  const learnerClips = readLearnerClips(corpus);
  const measuredPaths = new Set((await measureClips(learnerClips)).map((reading) => reading.path));
  const wordClips = readClips(corpus, "words-rhyme-test");
  const nonSpeechClips = [
    ...readCorpusSet(corpus.directory, "noise"),
    ...readCorpusSet(corpus.directory, "whisper"),
  ];
  const { sentence, audio } = await getPairReference(1);
  const reference = await prepareReference(sentence, audio);
  return [
    createShareFigure(
      "Learner sentences measured",
      learnerClips.map((clip) => measuredPaths.has(clip.path)),
      { atLeast: 99 },
    ),
    createShareFigure(
      "Single words accepted",
      wordClips.map((clip) => analyzeRecording(clip.audio, null).status === "measured"),
      { atLeast: 95 },
    ),
    createShareFigure(
      "Noise and whisper given a score",
      nonSpeechClips.map((clip) => measureAudio(clip.audio, reference) !== null),
      { atMost: 0 },
    ),
  ];
}
