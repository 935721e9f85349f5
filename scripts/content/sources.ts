import path from "node:path";
import { isNode, LineCounter, parseDocument } from "yaml";
import { z } from "zod";
import { readTextFile } from "@/scripts/lib/text-file";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";
import type { Contrast } from "@/src/lib/content/types";
import { ContentError } from "./content-error";
import {
  contrastSchema,
  pairSourceSchema,
  soundSourceSchema,
  voiceTableSchema,
  type PairSource,
  type SoundSource,
  type VoiceTable,
} from "./source-schema";

export const CONTENT_DIRECTORY = path.join(PROJECT_DIRECTORY, "content");

export type Sources = {
  pairs: PairSource[];
  sounds: SoundSource[];
  contrasts: Contrast[];
  voices: VoiceTable;
};

/** Rejects with a ContentError that names the file, line and field of each fault. */
export async function readSources(directory: string): Promise<Sources> {
  return {
    pairs: await readYamlFile(directory, "pairs.yaml", z.array(pairSourceSchema)),
    sounds: await readYamlFile(directory, "sounds.yaml", z.array(soundSourceSchema)),
    contrasts: await readYamlFile(directory, "contrasts.yaml", z.array(contrastSchema)),
    voices: await readYamlFile(directory, "voices.yaml", voiceTableSchema),
  };
}

/** The name of a pair in the voice table and in messages. */
export function getPairKey({ words }: Pick<PairSource, "words">): string {
  return words.join("/");
}

async function readYamlFile<Value>(
  directory: string,
  fileName: string,
  schema: z.ZodType<Value>,
): Promise<Value> {
  const lineCounter = new LineCounter();
  const text = await readTextFile(path.join(directory, fileName));
  const document = parseDocument(text, { lineCounter, prettyErrors: false });
  const formatLocation = (offset = 0): string => `${fileName}:${lineCounter.linePos(offset).line}`;
  if (document.errors.length > 0) {
    throw new ContentError(
      document.errors.map(({ pos, message }) => `${formatLocation(pos[0])}: ${message}`),
    );
  }

  const result = schema.safeParse(document.toJS());
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map((issue) => {
      // A missing field has no node, so its entry gives the line.
      const node = [issue.path, issue.path.slice(0, -1)]
        .map((nodePath) => document.getIn(nodePath, true))
        .find(isNode);
      const field = issue.path.filter((key) => typeof key === "string").join(".");
      return [formatLocation(node?.range?.[0]), field, issue.message].filter(Boolean).join(": ");
    }),
  );
}
