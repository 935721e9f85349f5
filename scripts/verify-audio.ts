// Usage: npm run verify:audio [-- PAIR_ORDER...]
import { buildSentence } from "./content/build-sentence";
import { formatPairName } from "./content/content-error";
import { draftPair, draftSentence, type PairDraft } from "./content/draft-pack";
import { CONTENT_DIRECTORY, getPairKey, readSources, type Sources } from "./content/sources";
import { createShareFigure } from "./evaluation/statistics";
import { runCommand } from "./lib/command";
import { reportFigures } from "./lib/figures";
import { runWithJudges, type Judges } from "./lib/judges";
import { hasHighSelfScores } from "./verification/check-sentence";
import { chooseExampleVoice, chooseSentenceVoice } from "./verification/choose-single-voices";
import { chooseWordVoices, type VoiceSearch } from "./verification/choose-word-voices";
import { writeVoiceTable } from "./verification/voice-table";
import { COMPLETE_TARGET, measureWordFigures } from "./verification/word-figures";

/** Replaces the voice table's entries for the pairs at `orders` and for the example words. */
async function verifyAudio(judges: Judges, sources: Sources, orders: number[]): Promise<void> {
  const { voices } = sources;
  const pairs: PairDraft[] = [];
  const sentenceOutcomes: boolean[] = [];
  const selfScoreOutcomes: boolean[] = [];
  for (const order of orders) {
    const source = sources.pairs[order - 1];
    const search = startSearch(judges, formatPairName(order, source.words));
    const wordVoices = await chooseWordVoices(search, draftPair(source, order, []));
    const sentenceVoice = await chooseSentenceVoice(search, source, order);
    setEntry(voices.words, getPairKey(source), wordVoices.length > 0 ? wordVoices : null);
    setEntry(voices.sentences, getPairKey(source), sentenceVoice);
    pairs.push(draftPair(source, order, wordVoices));
    sentenceOutcomes.push(sentenceVoice !== null);
    if (sentenceVoice === null) continue;
    const reference = await buildSentence(await draftSentence(source, order, sentenceVoice));
    selfScoreOutcomes.push(await hasHighSelfScores(reference));
  }
  const exampleWords = sources.sounds.map((sound) => sound.exampleWord);
  for (const word of exampleWords) {
    const search = startSearch(judges, `example "${word}"`);
    setEntry(voices.examples, word, await chooseExampleVoice(search, word));
  }
  await writeVoiceTable(CONTENT_DIRECTORY, sources);

  const exampleOutcomes = exampleWords.map((word) => word in voices.examples);
  reportFigures("Native audio", [
    ...(await measureWordFigures(judges, pairs)),
    createShareFigure("Sentences that pass every check", sentenceOutcomes, COMPLETE_TARGET),
    createShareFigure(
      "Sentences that score 95 against themselves",
      selfScoreOutcomes,
      COMPLETE_TARGET,
    ),
    createShareFigure("Example words that pass", exampleOutcomes, COMPLETE_TARGET),
  ]);
}

function startSearch(judges: Judges, entryName: string): VoiceSearch {
  console.log(entryName);
  return { judges, onRejection: (reason) => console.log(`  rejected ${reason}`) };
}

/** An utterance without a passing voice loses its entry, so that the pack cannot be built with it. */
function setEntry<Entry>(entries: Record<string, Entry>, key: string, entry: Entry | null): void {
  if (entry === null) delete entries[key];
  else entries[key] = entry;
}

function parseOrders(commandArguments: string[], { pairs }: Sources): number[] {
  const allOrders = pairs.map((_, index) => index + 1);
  const invalid = commandArguments.find((argument) => !allOrders.includes(Number(argument)));
  if (invalid !== undefined)
    throw new Error(`PAIR_ORDER is "${invalid}"; expected 1 to ${pairs.length}`);
  return commandArguments.length === 0 ? allOrders : commandArguments.map(Number);
}

runCommand(async () => {
  const sources = await readSources(CONTENT_DIRECTORY);
  const orders = parseOrders(process.argv.slice(2), sources);
  await runWithJudges((judges) => verifyAudio(judges, sources, orders));
});
