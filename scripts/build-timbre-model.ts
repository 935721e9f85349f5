// Usage: npm run build:timbre-model
// Fits the linear model from a voice profile to a blend of Kokoro's voices, on Kokoro's own speech.
import { Matrix, solve } from "ml-matrix";
import { writeFile } from "node:fs/promises";
import path from "node:path";
import { buildVoiceProfile } from "@/src/lib/voice/conversion/build-voice-profile";
import type { TimbreFeatures } from "@/src/lib/voice/conversion/timbre-features";
import { decodeClip, getTimbre } from "@/src/lib/voice/kokoro/acoustic-frames";
import { runEncoder } from "@/src/lib/voice/model-graphs";
import { VOICE_NAMES, type VoiceName } from "@/src/lib/voice/model-vocabulary";
import { cachedRuntime } from "./lib/cached-runtime";
import { mapWithProgress, runCommand } from "./lib/command";
import { PROJECT_DIRECTORY } from "./model/files";

const OUTPUT_PATH = "src/lib/voice/conversion/timbre-model.generated.json";

/** "She should measure the huge boy's thick brown coat and you may laugh as we fall." */
const SAMPLE_PHONEMES = "ʃi ʃʊd mˈɛʒəɹ ðə hjˈuʤ bˈYz θˈɪk bɹˈWn kˈOt ænd ju mˌA lˈæf æz wi fˈɔl.";
/** The total variance over the voices to which each group of `TimbreFeatures` is scaled. */
const GROUP_VARIANCES = [0.5, 0.75, 0.75];
/** Spreads a blend over several voices, on the scale of `GROUP_VARIANCES`. */
const RIDGE_PENALTY = 0.4;
const SIGNIFICANT_DIGIT_COUNT = 3;

type TimbreModel = { meanFeatures: number[]; coefficients: number[][] };

async function measureVoice(voice: VoiceName): Promise<TimbreFeatures> {
  const encoded = await runEncoder(cachedRuntime, { phonemes: SAMPLE_PHONEMES, voice, speed: 1 });
  const timbre = getTimbre(encoded.timbres, voice);
  const audio = await decodeClip(cachedRuntime, { ...encoded, timbre }, {});
  return (await buildVoiceProfile([{ id: voice, audio }])).timbreFeatures;
}

/** Ridge regression of a speaker's features on those of the voices. */
function fitTimbreModel(voices: TimbreFeatures[]): TimbreModel {
  const featureWeights = GROUP_VARIANCES.flatMap((groupVariance, group) => {
    const variances = new Matrix(voices.map((features) => features[group])).variance("column");
    const totalVariance = variances.reduce((sum, variance) => sum + variance);
    return variances.map(() => groupVariance / totalVariance);
  });
  const features = new Matrix(voices.map((groups) => groups.flat()));
  const meanFeatures = features.mean("column");
  const deviations = features.subRowVector(meanFeatures);
  const weighted = deviations.clone().mulRowVector(featureWeights);
  const gram = weighted
    .mmul(deviations.transpose())
    .add(Matrix.eye(voices.length).mul(RIDGE_PENALTY));
  return { meanFeatures, coefficients: solve(gram, weighted).to2DArray() };
}

function roundNumber(_key: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toPrecision(SIGNIFICANT_DIGIT_COUNT)) : value;
}

runCommand(async () => {
  const model = fitTimbreModel(await mapWithProgress("Voices", [...VOICE_NAMES], measureVoice));
  await writeFile(
    path.join(PROJECT_DIRECTORY, OUTPUT_PATH),
    `${JSON.stringify(model, roundNumber)}\n`,
  );
  console.log(`Built ${OUTPUT_PATH}.`);
});
