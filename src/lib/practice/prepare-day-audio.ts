import type { Catalog } from "@/src/lib/content/catalog";
import type { Pair } from "@/src/lib/content/types";
import type { DayPlan } from "@/src/lib/data/records";
import type { Storage } from "@/src/lib/data/storage";
import type { AudioLibrary } from "@/src/lib/voice/audio-library";
import type { JobPriority } from "@/src/lib/voice/generation-queue";
import type { OwnVoice } from "@/src/lib/voice/own-voice";
import type { Utterance } from "@/src/lib/voice/synth";
import { listReviewItems, listWordUtterances } from "./listening/listening-trials";

type Dependencies = {
  catalog: Catalog;
  storage: Storage;
  audioLibrary: AudioLibrary;
  ownVoice: OwnVoice;
};

/** Clears the audio of earlier days, then generates what the learner will need, in that order. */
export async function prepareDayAudio(dependencies: Dependencies, plan: DayPlan): Promise<void> {
  const { catalog, audioLibrary, ownVoice } = dependencies;
  const reviewItems = await listReviewItems(dependencies, plan.dateKey);
  const todayUtterances = listPairUtterances(catalog, catalog.getPair(plan.pairId));
  const laterUtterances = [
    ...listPairUtterances(catalog, catalog.getPairForDay(plan.dayNumber + 1)),
    ...reviewItems.flatMap(({ pair, firstVoiceIndex }) =>
      listWordUtterances(pair, firstVoiceIndex),
    ),
  ];

  async function generateClips(utterances: Utterance[], priority: JobPriority): Promise<void> {
    await Promise.all(utterances.map((utterance) => audioLibrary.getClip(utterance, priority)));
  }

  await audioLibrary.deleteExpiredClips([...todayUtterances, ...laterUtterances]);
  await generateClips(todayUtterances, "today");
  ownVoice.prepareRendition(catalog.getSentence(plan.pairId), "today");
  await generateClips(laterUtterances, "ahead");
}

/** Two words and the sentence come first, because they are enough to begin a day. */
function listPairUtterances(catalog: Catalog, pair: Pair): Utterance[] {
  const [firstWords, ...otherWords] = pair.voices.map((_, index) =>
    listWordUtterances(pair, index),
  );
  return [
    ...firstWords,
    { kind: "sentence", sentence: catalog.getSentence(pair.id) },
    ...otherWords.flat(),
  ];
}
