import { existsSync } from "node:fs";
import path from "node:path";
import manifest from "@/content/model-manifest.json";
import { convertModel, splitFloat32Model } from "@/scripts/model/convert-model";
import { computeSha256, PROJECT_DIRECTORY, writeFileAtomically } from "@/scripts/model/files";
import { ensureSourceDirectory } from "@/scripts/model/source-model";

export { HubUnreachableError } from "@/scripts/model/source-model";

export const MODEL_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/model");

/**
 * Returns the path of the file that the manifest describes, after building it if it is missing.
 * Rejects with a HubUnreachableError if the source model cannot be downloaded.
 */
export async function ensureModelFile(): Promise<string> {
  const modelPath = path.join(MODEL_DIRECTORY, manifest.fileName);
  if (existsSync(modelPath)) return modelPath;

  const modelBytes = await convertModel(await ensureSourceDirectory());
  const sha256 = computeSha256(modelBytes);
  if (sha256 !== manifest.sha256) {
    throw new Error(
      `The built model has SHA-256 ${sha256}, but content/model-manifest.json has ` +
        `${manifest.sha256}. Run "npm run build:model" to update the manifest.`,
    );
  }
  await writeFileAtomically(modelPath, modelBytes);
  return modelPath;
}

/** Returns the path of the float32 model with which the model file is compared. */
export async function ensureFloat32ModelFile(): Promise<string> {
  const modelPath = path.join(MODEL_DIRECTORY, `float32-${manifest.fileName}`);
  if (!existsSync(modelPath)) {
    await writeFileAtomically(modelPath, await splitFloat32Model(await ensureSourceDirectory()));
  }
  return modelPath;
}
