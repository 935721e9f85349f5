import { readFile } from "node:fs/promises";
import path from "node:path";
import { createFakeSynth } from "@/dev/fake-synth/fake-synth";
import { findSounds, measureTiming } from "@/scripts/content/measure-timing";
import { FAKE_AUDIO_DIRECTORY } from "@/scripts/content/write-fake-audio";
import { ensureModelFile } from "@/scripts/lib/model-file";
import { createNodeRuntime } from "@/scripts/lib/node-runtime";
import { measureSpeechLevelDbfs } from "@/src/lib/analysis/loudness";
import { computeMedian } from "@/src/lib/analysis/math";
import { getDurationSeconds, type PcmAudio } from "@/src/lib/analysis/pcm";
import { trackPitch } from "@/src/lib/analysis/track-pitch";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import type { Synth, Utterance } from "../synth";
import { createKokoroSynth } from "./kokoro-synth";

const question = BUNDLED_PACK.sentences.find(
  ({ finalTone, referenceProsody }) => finalTone === "rise" && referenceProsody.pauses.length > 0,
)!;
const word: Utterance = { kind: "word", pair: BUNDLED_PACK.pairs[0], side: "B", voiceIndex: 1 };

let synth: Synth;
let questionAudio: PcmAudio;
let wordAudio: PcmAudio;

beforeAll(async () => {
  synth = createKokoroSynth(createNodeRuntime(await ensureModelFile(), 2));
  questionAudio = await synth.synthesizeUtterance({ kind: "sentence", sentence: question });
  wordAudio = await synth.synthesizeUtterance(word);
});

afterAll(() => synth.releaseModel());

test("a sentence has the duration and the pause that the pack gives", () => {
  const { durationSeconds, pauses } = measureTiming(question, questionAudio);
  const expected = question.referenceProsody;
  expect(durationSeconds).toBe(expected.durationSeconds);
  expect(pauses[0].startSeconds).toBeCloseTo(expected.pauses[0].startSeconds, 1);
  expect(pauses[0].endSeconds).toBeCloseTo(expected.pauses[0].endSeconds, 1);
});

test("a yes/no question ends well above its median pitch", () => {
  const voicedHz = trackPitch(questionAudio).filter((value) => value > 0);
  expect(computeMedian(voicedHz.slice(-8)) / computeMedian(voicedHz)).toBeGreaterThan(1.2);
});

test("a word comes without its carrier phrase, and with silence at both ends", () => {
  const sounds = findSounds(wordAudio);
  expect(getDurationSeconds(wordAudio)).toBeLessThan(1.1);
  expect(sounds[0].startSeconds).toBeGreaterThan(0.03);
  expect(sounds.at(-1)!.endSeconds).toBeLessThan(getDurationSeconds(wordAudio) - 0.03);
});

test("a word and a sentence in different voices are equally loud", () => {
  expect(measureSpeechLevelDbfs(wordAudio)).toBeCloseTo(measureSpeechLevelDbfs(questionAudio), 0);
});

test("the fake Synth holds a clip of the same length", async () => {
  const fakeSynth = createFakeSynth((name) => readFile(path.join(FAKE_AUDIO_DIRECTORY, name)));
  expect((await fakeSynth.synthesizeUtterance(word)).samples).toHaveLength(
    wordAudio.samples.length,
  );
});

test("rejects a voice index that the pair lacks", async () => {
  await expect(synth.synthesizeUtterance({ ...word, voiceIndex: 9 })).rejects.toThrow("index 9");
});

test("rejects once its signal is aborted", async () => {
  await expect(synth.synthesizeUtterance(word, AbortSignal.abort())).rejects.toMatchObject({
    code: "cancelled",
  });
});
