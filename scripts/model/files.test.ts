import { mkdirSync, mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { writeFileAtomically } from "./files";

let directory: string;
let outputPath: string;

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), "sorijjak-files-"));
  outputPath = path.join(directory, "output");
});

afterEach(() => rmSync(directory, { recursive: true }));

test("completes concurrent writes to one path", async () => {
  const texts = ["first", "second", "third"];
  await Promise.all(texts.map((text) => writeFileAtomically(outputPath, text)));
  expect(texts).toContain(readFileSync(outputPath, "utf8"));
});

test("leaves no temporary file after a failure", async () => {
  mkdirSync(outputPath);
  await expect(writeFileAtomically(outputPath, "text")).rejects.toThrow(outputPath);
  expect(readdirSync(directory)).toEqual(["output"]);
});
