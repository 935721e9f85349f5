import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { SingleBar } from "cli-progress";
import type { VoiceName } from "@/src/lib/voice/model-vocabulary";
import { computeSha256, PROJECT_DIRECTORY, writeFileAtomically } from "./files";
import { readFloats } from "./onnx-graph";

export const SOURCE_REPOSITORY = "onnx-community/Kokoro-82M-v1.0-ONNX";
export const SOURCE_REVISION = "1939ad2a8e416c0acfeecc08a694d14ef25f2231";
const SOURCE_FILE = "onnx/model.onnx";
const SOURCE_URL = `https://huggingface.co/${SOURCE_REPOSITORY}/resolve/${SOURCE_REVISION}/${SOURCE_FILE}`;
const SOURCE_SIZE_BYTES = 325_532_232;
const SOURCE_SHA256 = "8fbea51ea711f2af382e88c833d9e288c6dc82ce5e98421ea61c058ce21a34cb";
const DOWNLOAD_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache/kokoro");
const VOICE_DIRECTORY = path.join(PROJECT_DIRECTORY, "node_modules/kokoro-js/voices");

export class HubUnreachableError extends Error {
  override readonly name = "HubUnreachableError";
}

export function getSourceModelPath(sourceDirectory: string): string {
  return path.join(sourceDirectory, SOURCE_FILE);
}

/** Returns a directory that holds Kokoro's float32 model, after downloading it if necessary. */
export async function ensureSourceDirectory(): Promise<string> {
  const sourcePath = getSourceModelPath(DOWNLOAD_DIRECTORY);
  if (!existsSync(sourcePath)) {
    const bytes = await downloadSourceModel().catch((cause: Error) => {
      throw new HubUnreachableError(`Cannot download ${SOURCE_URL}: ${cause.message}`, { cause });
    });
    await writeFileAtomically(sourcePath, bytes);
  }
  return DOWNLOAD_DIRECTORY;
}

export async function readSourceModel(sourceDirectory: string): Promise<Buffer> {
  const sourcePath = getSourceModelPath(sourceDirectory);
  const bytes = await readFile(sourcePath);
  assertSourceHash(bytes, sourcePath);
  return bytes;
}

/** Returns the style vectors of all `voices`, one voice after another. */
export async function readVoices(voices: readonly VoiceName[]): Promise<Float32Array> {
  const files = voices.map((voice) => readFile(path.join(VOICE_DIRECTORY, `${voice}.bin`)));
  return readFloats(Buffer.concat(await Promise.all(files)));
}

async function downloadSourceModel(): Promise<Buffer> {
  const response = await fetch(SOURCE_URL);
  if (!response.ok || response.body === null) throw new Error(`HTTP status ${response.status}`);
  const progressBar = new SingleBar({
    format: "Downloading Kokoro [{bar}] {percentage}%, {eta_formatted} left",
    noTTYOutput: true,
  });
  const chunks: Uint8Array[] = [];
  progressBar.start(SOURCE_SIZE_BYTES, 0);
  try {
    for await (const chunk of response.body) {
      chunks.push(chunk);
      progressBar.increment(chunk.length);
    }
  } finally {
    progressBar.stop();
  }
  const bytes = Buffer.concat(chunks);
  assertSourceHash(bytes, "The response");
  return bytes;
}

function assertSourceHash(bytes: Uint8Array, description: string): void {
  const sha256 = computeSha256(bytes);
  if (sha256 !== SOURCE_SHA256) {
    throw new Error(`${description} has SHA-256 ${sha256}; expected ${SOURCE_SHA256}`);
  }
}
