import { computeMean, convertDbToAmplitude, convertPowerToDb } from "./math";
import type { PcmAudio } from "./pcm";

/** The RMS level of speech in all audio that the app plays. Its peaks lie about 18 dB higher. */
const TARGET_LEVEL_DBFS = -20;
/** Reaches the target from the quietest measurable speech, and keeps room noise below it. */
const MAX_GAIN_DB = 30;
const PEAK_LIMIT = 0.95;
const BLOCK_SECONDS = 0.01;
/** The loudest blocks, this many, may be a tap on the phone and do not set the level. */
const TRANSIENT_BLOCK_COUNT = 6;
/** Blocks below this share of the mean power are silence, as in ITU-R BS.1770. */
const RELATIVE_GATE = 0.1;

type Blocks = { blockLength: number; powers: number[]; peaks: number[] };

/** Returns a copy at the app's speech level. A limiter lowers only the peaks that would clip. */
export function normalizeLoudness(audio: PcmAudio): PcmAudio {
  const { blockLength, powers, peaks } = measureBlocks(audio);
  const gainDb = Math.min(TARGET_LEVEL_DBFS - computeGatedLevelDbfs(powers), MAX_GAIN_DB);
  const gain = convertDbToAmplitude(gainDb);
  const blockGains = peaks.map((peak) => Math.min(gain, PEAK_LIMIT / peak));
  const input = audio.samples;
  const samples = new Float32Array(input.length);
  blockGains.forEach((blockGain, blockIndex) => {
    // The gain ramps between block edges and never exceeds the block's own limit.
    let sampleGain = Math.min(blockGain, blockGains[blockIndex - 1] ?? gain);
    const endGain = Math.min(blockGain, blockGains[blockIndex + 1] ?? gain);
    const gainStep = (endGain - sampleGain) / blockLength;
    const endIndex = Math.min(input.length, (blockIndex + 1) * blockLength);
    for (let index = blockIndex * blockLength; index < endIndex; index++) {
      samples[index] = input[index] * sampleGain;
      sampleGain += gainStep;
    }
  });
  return { samples, sampleRate: audio.sampleRate };
}

/** The RMS level of `audio` without its silences. */
export function measureSpeechLevelDbfs(audio: PcmAudio): number {
  return computeGatedLevelDbfs(measureBlocks(audio).powers);
}

function measureBlocks({ samples, sampleRate }: PcmAudio): Blocks {
  const blockLength = Math.ceil(BLOCK_SECONDS * sampleRate);
  const blocks: Blocks = { blockLength, powers: [], peaks: [] };
  for (let startIndex = 0; startIndex < samples.length; startIndex += blockLength) {
    const endIndex = Math.min(samples.length, startIndex + blockLength);
    let energy = 0;
    let peakSquare = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const sample = samples[index];
      const square = sample * sample;
      energy += square;
      if (square > peakSquare) peakSquare = square;
    }
    blocks.powers.push(energy / blockLength);
    blocks.peaks.push(Math.sqrt(peakSquare));
  }
  return blocks;
}

function computeGatedLevelDbfs(powers: number[]): number {
  const sorted = new Float64Array(powers.filter((power) => power > 0)).sort();
  const powerLimit = sorted[Math.max(0, sorted.length - 1 - TRANSIENT_BLOCK_COUNT)];
  const limited = sorted.map((power) => Math.min(power, powerLimit));
  const gate = RELATIVE_GATE * computeMean(limited);
  return convertPowerToDb(computeMean(limited.filter((power) => power >= gate)));
}
