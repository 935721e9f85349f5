import { createHash } from "node:crypto";
import type { ModelManifest } from "@/src/lib/voice/model-manifest";

const CHUNK_SIZE_BYTES = 1_000;

/** Four and a half chunks. The modulus is prime, so no two chunks are equal. */
export const FAKE_MODEL_BYTES = Uint8Array.from({ length: 4_500 }, (_, index) => index % 251);

export const FAKE_MODEL_MANIFEST: ModelManifest = {
  version: "fake-1",
  fileName: "fake-1.model",
  sizeBytes: FAKE_MODEL_BYTES.length,
  sha256: computeSha256(FAKE_MODEL_BYTES),
  chunkSizeBytes: CHUNK_SIZE_BYTES,
  chunkSha256: [0, 1, 2, 3, 4].map((index) =>
    computeSha256(FAKE_MODEL_BYTES.slice(index * CHUNK_SIZE_BYTES, (index + 1) * CHUNK_SIZE_BYTES)),
  ),
};

function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}
