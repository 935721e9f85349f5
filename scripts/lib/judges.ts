import { spawn } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";
import { PROJECT_DIRECTORY } from "@/scripts/model/files";
import type { PcmAudio } from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { getCachedValue } from "./disk-cache";

const JUDGES_PYTHON = process.env.JUDGES_PYTHON ?? "python3";
const JUDGES_DIRECTORY = path.join(PROJECT_DIRECTORY, "scripts/judges");

const JUDGE_SAMPLE_RATE_HZ = 16_000;

export type RecognizerName = "wav2vec2" | "whisper-base" | "whisper-small";

/** Praat's tracks, with one value each 10 ms from 0. An undefined pitch or formant is 0. */
export type Acoustics = Record<
  "vowelBandDb" | "pitchHz" | "firstFormantHz" | "secondFormantHz",
  number[]
>;

/** A change that Praat makes to recorded speech. Contours are in semitones from its median pitch. */
export type SpeechEdit =
  | { type: "lengthen" | "scale-contour"; factor: number }
  | { type: "impose-contour"; timesSeconds: number[]; semitones: number[] }
  | { type: "child" };

export interface Judges {
  transcribeAudio(recognizer: RecognizerName, audio: PcmAudio): Promise<string>;
  /**
   * Returns the natural log-likelihood of each candidate, which holds only letters, apostrophes and
   * spaces. Whisper takes at most 5 s of audio.
   */
  scoreCandidates(
    recognizer: RecognizerName,
    audio: PcmAudio,
    candidates: string[],
  ): Promise<number[]>;
  measureAcoustics(audio: PcmAudio, maxFormantHz: number): Promise<Acoustics>;
  /** Praat's own frames, 10 ms apart from `startSeconds`. 0 is unvoiced. */
  trackPitch(
    audio: PcmAudio,
    rangeHz?: [floor: number, ceiling: number],
  ): Promise<{ startSeconds: number; pitchHz: number[] }>;
  resynthesizeSpeech(audio: PcmAudio, edit: SpeechEdit): Promise<PcmAudio>;
  /** Returns the CAM++ speaker embedding, which has unit length. */
  embedSpeaker(audio: PcmAudio): Promise<number[]>;
}

type JudgeProcess = { sendRequest(request: object): Promise<unknown>; closeInput(): void };

/** Runs `task` with the Python judges. Verdicts are cached on disk, and Python starts at a miss. */
export async function runWithJudges<Result>(
  task: (judges: Judges) => Promise<Result>,
): Promise<Result> {
  let judgeProcess: JudgeProcess | undefined;

  function requestVerdict<Verdict>(audio: PcmAudio, request: object): Promise<Verdict> {
    return getCachedValue("judges", { audio, request }, () => {
      const { buffer, byteOffset, byteLength } = resampleAudio(audio, JUDGE_SAMPLE_RATE_HZ).samples;
      const samples = Buffer.from(buffer, byteOffset, byteLength).toString("base64");
      judgeProcess ??= startJudgeProcess();
      return judgeProcess.sendRequest({ ...request, samples }) as Promise<Verdict>;
    });
  }

  try {
    return await task({
      transcribeAudio: (recognizer, audio) =>
        requestVerdict(audio, { task: "transcribe", recognizer }),
      scoreCandidates: (recognizer, audio, candidates) =>
        requestVerdict(audio, { task: "score", recognizer, candidates }),
      measureAcoustics: (audio, maxFormantHz) =>
        requestVerdict(audio, { task: "measure", maxFormantHz }),
      trackPitch: (audio, rangeHz) => requestVerdict(audio, { task: "pitch", rangeHz }),
      resynthesizeSpeech: async (audio, edit) => {
        const base64 = await requestVerdict<string>(audio, { task: "resynthesize", edit });
        const { buffer } = new Uint8Array(Buffer.from(base64, "base64"));
        return { samples: new Float32Array(buffer), sampleRate: JUDGE_SAMPLE_RATE_HZ };
      },
      embedSpeaker: (audio) => requestVerdict(audio, { task: "embed" }),
    });
  } finally {
    judgeProcess?.closeInput();
  }
}

function startJudgeProcess(): JudgeProcess {
  const child = spawn(JUDGES_PYTHON, [path.join(JUDGES_DIRECTORY, "serve.py")], {
    stdio: ["pipe", "pipe", "inherit"],
  });
  // Either failure also ends the output, which rejects the pending requests.
  const printError = (error: Error): void => console.error(error.message);
  child.on("error", printError);
  child.stdin.on("error", printError);
  const lines = createInterface({ input: child.stdout })[Symbol.asyncIterator]();

  return {
    sendRequest: async (request) => {
      child.stdin.write(`${JSON.stringify(request)}\n`);
      const line = await lines.next();
      if (line.done) {
        throw new Error(
          `The judges exited (JUDGES_PYTHON=${JUDGES_PYTHON}). docs/content.md gives their set-up.`,
        );
      }
      return JSON.parse(line.value) as unknown;
    },
    closeInput: () => child.stdin.end(),
  };
}
