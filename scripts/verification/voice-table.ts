import path from "node:path";
import { Document, isCollection, isPair, visit } from "yaml";
import type { VoiceTable } from "@/scripts/content/source-schema";
import { getPairKey, type Sources } from "@/scripts/content/sources";
import { writeFileAtomically } from "@/scripts/model/files";

const HEADER =
  ' The voices that passed "npm run verify:audio", which writes this file. See docs/content.md.';

/** Writes `sources.voices` in course order, without the entries of removed pairs and examples. */
export async function writeVoiceTable(
  directory: string,
  { pairs, sounds, voices }: Sources,
): Promise<void> {
  const table: VoiceTable = {
    words: pickEntries(voices.words, pairs.map(getPairKey)),
    sentences: pickEntries(voices.sentences, pairs.map(getPairKey)),
    examples: pickEntries(
      voices.examples,
      sounds.map((sound) => sound.exampleWord),
    ),
  };
  const document = new Document(table, { aliasDuplicateObjects: false });
  document.commentBefore = HEADER;
  // One line for each pair.
  visit(document, (_key, node, ancestors) => {
    if (isCollection(node)) node.flow = ancestors.filter(isPair).length > 1;
  });
  await writeFileAtomically(
    path.join(directory, "voices.yaml"),
    document.toString({ lineWidth: 0 }),
  );
}

function pickEntries<Entry>(entries: Record<string, Entry>, keys: string[]): Record<string, Entry> {
  return Object.fromEntries(keys.filter((key) => key in entries).map((key) => [key, entries[key]]));
}
