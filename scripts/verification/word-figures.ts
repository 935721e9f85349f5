import type { PairDraft } from "@/scripts/content/draft-pack";
import { createShareFigure } from "@/scripts/evaluation/statistics";
import { mapWithProgress } from "@/scripts/lib/command";
import type { Figure } from "@/scripts/lib/figures";
import type { Judges, RecognizerName } from "@/scripts/lib/judges";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import { getVoiceSex } from "./acoustic-measures";
import { TARGET_VOICE_COUNT } from "./choose-word-voices";
import { createWordClip, measureMargin } from "./word-clips";

export const COMPLETE_TARGET = { atLeast: 100 };
const FORCED_CHOICE_TARGET = { atLeast: 98 };

/** Describes the voices that were chosen for `pairs`. */
export async function measureWordFigures(judges: Judges, pairs: PairDraft[]): Promise<Figure[]> {
  // whisper-small is slow, so it hears one voice of each pair, in rotation.
  const sample = pairs.map((pair) => ({
    ...pair,
    voices: pair.voices.filter((_, index) => index === pair.order % pair.voices.length),
  }));
  return [
    createShareFigure(
      "Pairs with a voice",
      pairs.map(({ voices }) => voices.length > 0),
      COMPLETE_TARGET,
    ),
    createShareFigure(
      "Pairs with three voices",
      pairs.map(({ voices }) => voices.length === TARGET_VOICE_COUNT),
    ),
    createShareFigure(
      "Pairs with voices of both sexes",
      pairs.map(({ voices }) => new Set(voices.map(({ name }) => getVoiceSex(name))).size === 2),
    ),
    createShareFigure(
      "Forced choice, wav2vec2 (used for selection)",
      await runForcedChoices(judges, "wav2vec2", pairs),
      FORCED_CHOICE_TARGET,
    ),
    createShareFigure(
      "Forced choice, whisper-base (used for selection)",
      await runForcedChoices(judges, "whisper-base", pairs),
    ),
    createShareFigure(
      "Forced choice, whisper-small (not used for selection)",
      await runForcedChoices(judges, "whisper-small", sample),
    ),
  ];
}

function runForcedChoices(
  judges: Judges,
  recognizer: RecognizerName,
  pairs: PairDraft[],
): Promise<boolean[]> {
  const trials = pairs.flatMap((pair) =>
    pair.voices.flatMap((voice) => PAIR_SIDES.map((side) => ({ pair, voice, side }))),
  );
  return mapWithProgress(recognizer, trials, async ({ pair, voice, side }) => {
    const clip = await createWordClip(pair, side, voice.name, voice[side]);
    return (await measureMargin(judges, recognizer, clip)) > 0;
  });
}
