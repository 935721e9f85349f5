import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import path from "node:path";
import sirv from "sirv";
import { ensureModelFile } from "@/scripts/lib/model-file";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";
import { startHttpServer } from "./http-server";

const MANIFEST_PATH = path.join(__dirname, "../../content/model-manifest.json");
const PLACEHOLDER_PATH = path.join(__dirname, "../../.cache/fake-synth/placeholder.model");
const PLACEHOLDER_SIZE_BYTES = 2_000_000;

export type ModelFile = { filePath: string; manifest: ModelManifest };

export async function prepareRealModel(): Promise<ModelFile> {
  const filePath = await ensureModelFile();
  return { filePath, manifest: JSON.parse(await readFile(MANIFEST_PATH, "utf8")) as ModelManifest };
}

/** The fake Synth reads no model, but Setup still needs a file to download and verify. */
export async function preparePlaceholderModel(): Promise<ModelFile> {
  const bytes = new Uint8Array(PLACEHOLDER_SIZE_BYTES);
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  await mkdir(path.dirname(PLACEHOLDER_PATH), { recursive: true });
  await writeFile(PLACEHOLDER_PATH, bytes);
  return {
    filePath: PLACEHOLDER_PATH,
    manifest: {
      version: "placeholder",
      fileName: path.basename(PLACEHOLDER_PATH),
      sizeBytes: bytes.length,
      sha256,
      chunkSizeBytes: bytes.length,
      chunkSha256: [sha256],
    },
  };
}

/** Serves the model with Range support, as a static host does, and returns its URL. */
export async function startModelServer({ filePath }: ModelFile, host?: string): Promise<string> {
  const origin = await startHttpServer(sirv(path.dirname(filePath), { dev: true }), host);
  return `${origin}/${path.basename(filePath)}`;
}
