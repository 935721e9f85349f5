import { delay } from "es-toolkit/promise";
import { measureSpeechLevelDbfs } from "@/src/lib/analysis/loudness";
import { getDurationSeconds, type PcmAudio } from "@/src/lib/analysis/pcm";
import { createRecordingAnalyzer } from "@/src/lib/analysis/recording-analyzer";
import { prepareReference, type Reference } from "@/src/lib/analysis/reference";
import { encodeWav } from "@/src/lib/analysis/wav";
import type { Sentence } from "@/src/lib/content/types";
import type { DeviceServices } from "@/src/lib/services";
import { buildVoiceProfile } from "@/src/lib/voice/conversion/build-voice-profile";

const RECORDING_DURATION_MS = 6_000;
const AUDIO_PATH = "self-test.wav";

type SelfTestOptions = {
  device: DeviceServices;
  sentence: Sentence;
  /** Resolves when the tester is ready to read the sentence aloud. */
  promptReading: () => Promise<void>;
  checkBackupExclusion: () => string;
};

/** Runs each adapter once and returns one line for each step. A failed step stops no other. */
export async function runSelfTest(options: SelfTestOptions): Promise<string[]> {
  const { device, sentence } = options;
  const lines: string[] = [];
  const audio: { native?: PcmAudio; recording?: PcmAudio; rendition?: PcmAudio } = {};

  async function runStep(name: string, step: () => Promise<string>): Promise<void> {
    const startMs = Date.now();
    let outcome: string;
    try {
      outcome = await step();
    } catch (error) {
      outcome = `FAILED: ${String(error)}`;
    }
    lines.push(`${name} (${Date.now() - startMs} ms): ${outcome}`);
  }

  function getAudio(name: keyof typeof audio): PcmAudio {
    if (audio[name] === undefined) throw new Error(`an earlier step produced no ${name} audio`);
    return audio[name];
  }

  await runStep("Backup exclusion", async () => options.checkBackupExclusion());
  await device.synth.releaseModel();
  for (const name of ["Model, with loading", "Model, loaded"]) {
    await runStep(name, async () => {
      audio.native = await device.synth.synthesizeUtterance({ kind: "sentence", sentence });
      return describeAudio(audio.native);
    });
  }
  await runStep("Playback", () => playAudio(device, getAudio("native")));
  await options.promptReading();
  await runStep("Microphone", async () => {
    const reference = audio.native ? await prepareReference(sentence, audio.native) : null;
    const { recording, report } = await recordReading(device, reference);
    audio.recording = recording;
    return report;
  });
  await runStep("Playback after recording", () => playAudio(device, getAudio("native")));
  await runStep("Recognizer, on the device", async () => {
    await device.recogniser.requestPermission();
    const uri = await writeAudio(device, getAudio("recording"));
    const support = await device.recogniser.getSupport();
    // The Result also plays audio during recognition, which must not take the audio focus.
    const [transcription, playback] = await Promise.all([
      device.recogniser.transcribe(uri),
      playFile(device, uri),
    ]);
    return JSON.stringify({ support, transcription, playback });
  });
  await runStep("Own voice", async () => {
    const profile = await buildVoiceProfile([{ id: "self-test", audio: getAudio("recording") }]);
    audio.rendition = await device.synth.convertSentence(sentence, profile);
    return describeAudio(audio.rendition);
  });
  await runStep("Playback of the own voice", () => playAudio(device, getAudio("rendition")));
  await device.files.deleteFile(AUDIO_PATH);
  return lines;
}

async function recordReading(
  { microphone }: DeviceServices,
  reference: Reference | null,
): Promise<{ recording: PcmAudio; report: string }> {
  if (!(await microphone.requestPermission())) throw new Error("permission denied");
  const analyzer = createRecordingAnalyzer(reference);
  const buffers = { count: 0, sampleRate: 0, maxProcessingMs: 0 };
  const stream = await microphone.openStream((buffer) => {
    const startMs = Date.now();
    analyzer.appendBuffer(buffer);
    buffers.count += 1;
    buffers.sampleRate = buffer.sampleRate;
    buffers.maxProcessingMs = Math.max(buffers.maxProcessingMs, Date.now() - startMs);
  });
  await delay(RECORDING_DURATION_MS);
  stream.close();
  if (buffers.count === 0) throw new Error("no buffer arrived");

  const stopMs = Date.now();
  const analysis = analyzer.finishAnalysis();
  const analysisMs = Date.now() - stopMs;
  const scores = analysis.status === "measured" ? analysis.measurement?.scores : undefined;
  const details = JSON.stringify({ buffers, analysisMs, status: analysis.status, scores });
  return { recording: analysis.audio, report: `${describeAudio(analysis.audio)} ${details}` };
}

async function playAudio(device: DeviceServices, audio: PcmAudio): Promise<string> {
  return playFile(device, await writeAudio(device, audio));
}

async function playFile({ audioOutput }: DeviceServices, uri: string): Promise<string> {
  const player = audioOutput.createPlayer(uri);
  try {
    return await player.play({ startSeconds: 0, rate: 1, signal: new AbortController().signal });
  } finally {
    player.release();
  }
}

async function writeAudio({ files }: DeviceServices, audio: PcmAudio): Promise<string> {
  await files.writeBytes(AUDIO_PATH, encodeWav(audio));
  return files.getUri(AUDIO_PATH);
}

function describeAudio(audio: PcmAudio): string {
  const level = measureSpeechLevelDbfs(audio).toFixed(1);
  return `${getDurationSeconds(audio).toFixed(2)} s of audio, speech at ${level} dBFS`;
}
