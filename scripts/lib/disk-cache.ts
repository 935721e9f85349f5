import { existsSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { deserialize, serialize } from "node:v8";
import { computeSha256, PROJECT_DIRECTORY, writeFileAtomically } from "@/scripts/model/files";

const CACHE_DIRECTORY = path.join(PROJECT_DIRECTORY, ".cache");

/**
 * Returns the value stored under `.cache/<directory>` for `key`, or computes and stores it. `key`
 * is any JSON value, and may hold typed arrays.
 */
export async function getCachedValue<Value>(
  directory: string,
  key: unknown,
  computeValue: () => Promise<Value>,
): Promise<Value> {
  const fileName = computeSha256(Buffer.from(JSON.stringify(key, hashTypedArray)));
  const filePath = path.resolve(CACHE_DIRECTORY, directory, fileName);
  if (existsSync(filePath)) return deserialize(await readFile(filePath)) as Value;
  const value = await computeValue();
  await writeFileAtomically(filePath, serialize(value));
  return value;
}

function hashTypedArray(_name: string, value: unknown): unknown {
  if (!ArrayBuffer.isView(value)) return value;
  return computeSha256(new Uint8Array(value.buffer, value.byteOffset, value.byteLength));
}
