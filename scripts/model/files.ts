import { createHash, randomUUID } from "node:crypto";
import { mkdir, rename, rm, writeFile } from "node:fs/promises";
import path from "node:path";

export const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");

export function computeSha256(bytes: Uint8Array): string {
  return createHash("sha256").update(bytes).digest("hex");
}

/** Writes through a rename, so that another process never reads a partial file. */
export async function writeFileAtomically(
  filePath: string,
  data: Uint8Array | string,
): Promise<void> {
  const temporaryPath = `${filePath}.${randomUUID()}.partial`;
  await mkdir(path.dirname(filePath), { recursive: true });
  try {
    await writeFile(temporaryPath, data);
    await rename(temporaryPath, filePath);
  } finally {
    await rm(temporaryPath, { force: true });
  }
}
