import { readdirSync, statSync } from "node:fs";
import { readFile } from "node:fs/promises";
import path from "node:path";
import { FAKE_AUDIO_DIRECTORY, listBundledUtterances } from "@/scripts/content/write-fake-audio";
import { getDurationSeconds } from "@/src/lib/analysis/pcm";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { BUNDLED_PAIR_COUNT, createFakeSynth, getWavFileName } from "./fake-synth";

const synth = createFakeSynth((fileName) => readFile(path.join(FAKE_AUDIO_DIRECTORY, fileName)));
const fileNames = readdirSync(FAKE_AUDIO_DIRECTORY).filter((name) => name.endsWith(".wav"));

test("holds one WAV for each utterance of the first pairs and for each example word", () => {
  const expected = listBundledUtterances(BUNDLED_PACK).map(getWavFileName);
  expect(fileNames.toSorted()).toEqual(expected.toSorted());
});

test("keeps its WAVs under 5 MB in all", () => {
  const sizes = fileNames.map((name) => statSync(path.join(FAKE_AUDIO_DIRECTORY, name)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(5_000_000);
});

test.each(BUNDLED_PACK.sentences.slice(0, BUNDLED_PAIR_COUNT))(
  "returns sentence $id with the duration that the pack gives",
  async (sentence) => {
    const audio = await synth.synthesizeUtterance({ kind: "sentence", sentence });
    expect(getDurationSeconds(audio)).toBe(sentence.referenceProsody.durationSeconds);
  },
);

test("names an utterance that it lacks", async () => {
  const sentence = BUNDLED_PACK.sentences[BUNDLED_PAIR_COUNT];
  await expect(synth.synthesizeUtterance({ kind: "sentence", sentence })).rejects.toThrow(
    `has no sentence-${sentence.pairId}.wav`,
  );
});
