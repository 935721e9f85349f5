import { readFile } from "node:fs/promises";

/** Reads UTF-8, with or without a byte order mark. Any other encoding is an error. */
export async function readTextFile(filePath: string): Promise<string> {
  const bytes = await readFile(filePath);
  try {
    return new TextDecoder("utf-8", { fatal: true }).decode(bytes);
  } catch {
    throw new Error(`${filePath} is not UTF-8 text. Save it as UTF-8.`);
  }
}

export async function readJsonFile(filePath: string): Promise<unknown> {
  const text = await readTextFile(filePath);
  try {
    return JSON.parse(text) as unknown;
  } catch (error) {
    throw new Error(`${filePath} is not valid JSON: ${(error as Error).message}`, { cause: error });
  }
}
