import { spawnSync } from "node:child_process";
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { getDurationSeconds } from "@/src/lib/analysis/pcm";
import { decodeWav } from "@/src/lib/analysis/wav";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { PROJECT_DIRECTORY } from "./model/files";

const [pair] = BUNDLED_PACK.pairs;
const [sentence] = BUNDLED_PACK.sentences;
const directory = mkdtempSync(path.join(tmpdir(), "process-speech-"));

afterAll(() => rmSync(directory, { recursive: true }));

/** Runs the command from `directory`, so every relative path refers to it. */
function runCommand(jobsText: string) {
  writeFileSync(path.join(directory, "jobs.json"), jobsText);
  const commandArguments = [
    "--prefix",
    PROJECT_DIRECTORY,
    "run",
    "-s",
    "process:speech",
    "jobs.json",
  ];
  return spawnSync("npm", commandArguments, { cwd: directory, encoding: "utf8" });
}

function runJobs(...jobs: object[]) {
  const { stdout } = runCommand(`\ufeff${JSON.stringify(jobs)}`);
  return stdout
    .trimEnd()
    .split("\n")
    .map((line) => JSON.parse(line));
}

function readOutput(fileName: string) {
  return readFileSync(path.join(directory, fileName));
}

test.each([
  { utterance: { pairOrder: 1 }, text: sentence.text },
  { utterance: { text: "Is it 7:30, Dr. Blorp?" }, text: "Is it 7:30, Dr. Blorp?" },
])("the audio of $utterance scores at least 95 against itself", ({ utterance, text }) => {
  const [synthesis, analysis] = runJobs(
    { type: "synthesize", ...utterance, outputPath: "new/native.wav" },
    { type: "analyze", ...utterance, audioPath: "new/native.wav" },
  );
  expect(synthesis.durationSeconds).toBe(
    getDurationSeconds(decodeWav(readOutput("new/native.wav"))),
  );
  expect(synthesis.words).toMatchObject(text.split(" ").map((word) => ({ text: word })));
  expect(Math.min(analysis.intonation, analysis.rate, analysis.phrasing)).toBeGreaterThanOrEqual(
    95,
  );
});

test("voiceIndex wraps around the pair's voices, and a failed job stops no other", () => {
  const job = { type: "synthesize", word: pair.wordA };
  const results = runJobs({ ...job, outputPath: "first.wav" }, job, {
    ...job,
    voiceIndex: pair.voices.length,
    outputPath: "wrapped.wav",
  });
  expect(results.map((result) => "error" in result)).toEqual([false, true, false]);
  expect(readOutput("wrapped.wav").equals(readOutput("first.wav"))).toBe(true);
});

test("a conversion has the duration of the native audio", () => {
  const profileRecordings = [{ audioPath: "profile.wav", text: BUNDLED_PACK.sentences[1].text }];
  const [, conversion] = runJobs(
    { type: "synthesize", pairOrder: 2, outputPath: "profile.wav" },
    { type: "convert", pairOrder: 1, profileRecordings, outputPath: "converted.wav" },
  );
  expect(conversion).toEqual({ durationSeconds: sentence.referenceProsody.durationSeconds });
});

test("a file that is not JSON fails the command", () => {
  expect(runCommand("[{")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringContaining("jobs.json is not valid JSON"),
  });
});
