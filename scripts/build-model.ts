// Usage: npm run build:model [-- SOURCE_DIRECTORY]
import path from "node:path";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";
import { runCommand } from "./lib/command";
import { MODEL_DIRECTORY } from "./lib/model-file";
import { convertModel } from "./model/convert-model";
import { computeSha256, PROJECT_DIRECTORY, writeFileAtomically } from "./model/files";
import { ensureSourceDirectory } from "./model/source-model";

const MANIFEST_PATH = path.join(PROJECT_DIRECTORY, "content/model-manifest.json");
/** An interrupted download loses at most one chunk. */
const CHUNK_SIZE_BYTES = 4 * 1024 * 1024;
const VERSION_LENGTH = 12;

function createManifest(modelBytes: Buffer): ModelManifest {
  const sha256 = computeSha256(modelBytes);
  const version = sha256.slice(0, VERSION_LENGTH);
  const chunkSha256: string[] = [];
  for (let offset = 0; offset < modelBytes.length; offset += CHUNK_SIZE_BYTES) {
    chunkSha256.push(computeSha256(modelBytes.subarray(offset, offset + CHUNK_SIZE_BYTES)));
  }
  return {
    version,
    fileName: `sorijjak-${version}.model`,
    sizeBytes: modelBytes.length,
    sha256,
    chunkSizeBytes: CHUNK_SIZE_BYTES,
    chunkSha256,
  };
}

async function buildModel(sourceDirectory: string | undefined): Promise<void> {
  const modelBytes = await convertModel(sourceDirectory ?? (await ensureSourceDirectory()));
  const manifest = createManifest(modelBytes);
  const modelPath = path.join(MODEL_DIRECTORY, manifest.fileName);
  await writeFileAtomically(modelPath, modelBytes);
  await writeFileAtomically(MANIFEST_PATH, `${JSON.stringify(manifest, null, 2)}\n`);
  console.log(`Built ${path.relative(".", modelPath)} (${manifest.sizeBytes} bytes)`);
}

runCommand(() => buildModel(process.argv[2]));
