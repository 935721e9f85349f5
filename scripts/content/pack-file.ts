import path from "node:path";
import { readJsonFile } from "@/scripts/lib/text-file";
import { writeFileAtomically } from "@/scripts/model/files";
import type { ContentPack } from "@/src/lib/content/types";
import { ContentError } from "./content-error";
import { packSchema } from "./pack-schema";

const PACK_FILE_NAME = "pack.json";

/** Writes one entry a line, which keeps the file small and its diffs readable. */
export function formatPack(pack: ContentPack): string {
  const fields = Object.entries(pack).map(([name, value]) => {
    const json = Array.isArray(value)
      ? `[\n${value.map((entry) => JSON.stringify(entry)).join(",\n")}\n]`
      : JSON.stringify(value);
    return `"${name}": ${json}`;
  });
  return `{\n${fields.join(",\n")}\n}\n`;
}

export async function writePack(directory: string, pack: ContentPack): Promise<void> {
  await writeFileAtomically(path.join(directory, PACK_FILE_NAME), formatPack(pack));
}

export async function readPack(directory: string): Promise<ContentPack> {
  const result = packSchema.safeParse(await readJsonFile(path.join(directory, PACK_FILE_NAME)));
  if (result.success) return result.data;
  throw new ContentError(
    result.error.issues.map(
      (issue) => `${PACK_FILE_NAME}: ${issue.path.join(".")}: ${issue.message}`,
    ),
  );
}
