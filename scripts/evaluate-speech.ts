import { parseArgs } from "node:util";
import { SPEAKER_PARTS, type Corpus } from "./evaluation/corpus";
import { evaluateFormats } from "./evaluation/formats";
import { evaluateIntonation } from "./evaluation/intonation";
import { evaluateMeasurability } from "./evaluation/measurability";
import { evaluateOwnVoice } from "./evaluation/own-voice";
import { evaluatePauses } from "./evaluation/pauses";
import { evaluatePitch } from "./evaluation/pitch";
import { evaluateRatings } from "./evaluation/ratings";
import { evaluateRobustness } from "./evaluation/robustness";
import { evaluateSentenceMatch } from "./evaluation/sentence-match";
import { evaluateTips } from "./evaluation/tips";
import { evaluateWordTiming } from "./evaluation/word-timing";
import { runCommand } from "./lib/command";
import { reportFigures, type Figure } from "./lib/figures";
import { runWithJudges, type Judges } from "./lib/judges";

const SECTIONS: Record<string, (corpus: Corpus, judges: Judges) => Promise<Figure[]>> = {
  measurability: evaluateMeasurability,
  ratings: evaluateRatings,
  "word-timing": evaluateWordTiming,
  pauses: evaluatePauses,
  "sentence-match": evaluateSentenceMatch,
  formats: evaluateFormats,
  pitch: evaluatePitch,
  intonation: evaluateIntonation,
  robustness: evaluateRobustness,
  tips: evaluateTips,
  "own-voice": evaluateOwnVoice,
};

const USAGE = `Usage: npm run evaluate:speech -- DIRECTORY [SECTION...] [--speakers ${SPEAKER_PARTS.join("|")}]
Sections: ${Object.keys(SECTIONS).join(", ")}`;

function parseArguments(): { corpus: Corpus; sectionNames: string[] } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { speakers: { type: "string", default: "held-out" } },
  });
  const [directory, ...names] = positionals;
  const speakerPart = SPEAKER_PARTS.find((part) => part === values.speakers);
  if (!directory || !speakerPart || !names.every((name) => Object.hasOwn(SECTIONS, name))) {
    throw new Error(USAGE);
  }
  return {
    corpus: { directory, speakerPart },
    sectionNames: names.length > 0 ? names : Object.keys(SECTIONS),
  };
}

runCommand(async () => {
  const { corpus, sectionNames } = parseArguments();
  await runWithJudges(async (judges) => {
    for (const name of sectionNames) {
      try {
        reportFigures(name, await SECTIONS[name](corpus, judges));
      } catch (error) {
        // The other sections need neither this one's recordings nor, perhaps, the Python judges.
        console.log(`\n${name}\nFAIL  ${(error as Error).message}`);
        process.exitCode = 1;
      }
    }
  });
});
