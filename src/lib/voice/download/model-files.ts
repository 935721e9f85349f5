import type { FileStore } from "@/src/lib/device/file-store";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";

const MODEL_DIRECTORY = "model";

/** The verified model, relative to the file store. Each version has its own `fileName`. */
export function getModelPath(manifest: ModelManifest): string {
  return `${MODEL_DIRECTORY}/${manifest.fileName}`;
}

/** The verified start of an unfinished download. Its size is the offset at which to resume. */
export function getPartialPath(manifest: ModelManifest): string {
  return `${getModelPath(manifest)}.partial`;
}

/** The response in progress, which is not verified yet. */
export function getChunkPath(manifest: ModelManifest): string {
  return `${getModelPath(manifest)}.chunk`;
}

export async function isModelIntact(files: FileStore, manifest: ModelManifest): Promise<boolean> {
  const path = getModelPath(manifest);
  if ((await files.getSizeBytes(path)) !== manifest.sizeBytes) return false;
  return (await files.computeSha256(path)) === manifest.sha256;
}

/** Deletes earlier versions, an interrupted chunk and a model whose size is wrong. */
export async function deleteUnusableModelFiles(
  files: FileStore,
  manifest: ModelManifest,
): Promise<void> {
  for (const { path, sizeBytes } of await files.listFiles(MODEL_DIRECTORY)) {
    const isModel = path === getModelPath(manifest) && sizeBytes === manifest.sizeBytes;
    const isPartial = path === getPartialPath(manifest) && sizeBytes <= manifest.sizeBytes;
    if (!isModel && !isPartial) await files.deleteFile(path);
  }
}
