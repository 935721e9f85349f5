import { createButterworthFilter } from "@/src/lib/analysis/butterworth-filter";
import { computeMedianPitchHz } from "@/src/lib/analysis/contour";
import { FRAMES_PER_SECOND } from "@/src/lib/analysis/frames";
import { measureSpeechLevelDbfs } from "@/src/lib/analysis/loudness";
import { clamp, computeMean, convertDbToAmplitude, createArray } from "@/src/lib/analysis/math";
import {
  concatenateSamples,
  getDurationSeconds,
  sliceAudio,
  type PcmAudio,
  type TimeSpan,
} from "@/src/lib/analysis/pcm";
import { resampleAudio } from "@/src/lib/analysis/resample";
import { trackPitch } from "@/src/lib/analysis/track-pitch";

const MAINS_HZ = 60;
const HUM_HARMONIC_COUNT = 5;
/** A living room: the reflections fall by 60 dB in 0.4 s, and sum to 6 dB less than the voice. */
const REVERBERATION_SECONDS = 0.4;
const REVERBERATION_GAIN_DB = -6;
const REFLECTION_COUNT = 400;
/** The hands-free profile's narrowband codec. */
const BLUETOOTH_SAMPLE_RATE = 8_000;
const BLUETOOTH_HIGHPASS_HZ = 300;

/** White noise from -1 to 1 that is the same on every call. */
export function createNoise(seconds: number, sampleRate: number): PcmAudio {
  let state = 1;
  return createSignal(seconds, sampleRate, () => {
    state = (state * 48_271) % 2_147_483_647; // The Park-Miller generator
    return state / 2 ** 30 - 1;
  });
}

export function createSignal(
  seconds: number,
  sampleRate: number,
  getSample: (timeSeconds: number) => number,
): PcmAudio {
  const samples = new Float32Array(Math.round(seconds * sampleRate));
  return { samples: samples.map((_, index) => getSample(index / sampleRate)), sampleRate };
}

export function applyGain(audio: PcmAudio, gainDb: number): PcmAudio {
  const gain = convertDbToAmplitude(gainDb);
  return mapSamples(audio, (sample) => sample * gain);
}

export function insertSilence(audio: PcmAudio, atSeconds: number, seconds: number): PcmAudio {
  return insertSamples(audio, atSeconds, new Float32Array(Math.round(seconds * audio.sampleRate)));
}

/** Loops `noise` under `audio`. `snrDb` compares the powers of both over their whole length. */
export function mixNoise(audio: PcmAudio, noise: PcmAudio, snrDb: number): PcmAudio {
  const { samples } = resampleAudio(noise, audio.sampleRate);
  const gain = (convertDbToAmplitude(-snrDb) * computeRms(audio.samples)) / computeRms(samples);
  return mapSamples(audio, (sample, index) => sample + gain * samples[index % samples.length]);
}

/** Drives the peak 12 dB beyond full scale. */
export function addClipping(audio: PcmAudio): PcmAudio {
  const peak = audio.samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return mapSamples(audio, (sample) => clamp((4 * sample) / peak, -1, 1));
}

/** Mains hum with its harmonics, 15 dB below the audio. */
export function addHum(audio: PcmAudio): PcmAudio {
  const harmonics = createArray(HUM_HARMONIC_COUNT, (index) => index + 1);
  const hum = createSignal(1, audio.sampleRate, (time) =>
    computeMean(harmonics.map((order) => Math.sin(2 * Math.PI * order * MAINS_HZ * time) / order)),
  );
  return mixNoise(audio, hum, 15);
}

export function addDcOffset(audio: PcmAudio): PcmAudio {
  return mapSamples(audio, (sample) => sample + 0.2);
}

export function addReverberation(audio: PcmAudio): PcmAudio {
  const dry = insertSilence(audio, getDurationSeconds(audio), REVERBERATION_SECONDS).samples;
  const random = createNoise(REFLECTION_COUNT, 1).samples;
  const gains = random.map(
    (value, index) => Math.sign(value) * convertDbToAmplitude((-60 * index) / REFLECTION_COUNT),
  );
  const scale = convertDbToAmplitude(REVERBERATION_GAIN_DB) / Math.hypot(...gains);
  const spacing = (REVERBERATION_SECONDS * audio.sampleRate) / REFLECTION_COUNT;
  const samples = dry.slice();
  gains.forEach((gain, reflection) => {
    const delay = Math.round((reflection + 1 + Math.abs(random[reflection])) * spacing);
    for (let index = delay; index < dry.length; index++) {
      samples[index] += scale * gain * dry[index - delay];
    }
  });
  return { ...audio, samples };
}

export function limitToBluetoothBand(audio: PcmAudio): PcmAudio {
  const { samples, sampleRate } = resampleAudio(audio, BLUETOOTH_SAMPLE_RATE);
  const highpass = createButterworthFilter("highpass", BLUETOOTH_HIGHPASS_HZ, sampleRate);
  return { samples: highpass(samples), sampleRate };
}

/** Prepends 0.4 s that start with a damped 90 Hz knock near full scale. */
export function prependThump(audio: PcmAudio): PcmAudio {
  const thump = createSignal(
    0.4,
    audio.sampleRate,
    (time) => 0.9 * Math.exp(-time / 0.025) * Math.sin(2 * Math.PI * 90 * time),
  );
  return insertSamples(audio, 0, thump.samples);
}

/** Prepends 0.8 s that start with a burst of noise and a voiced tail, 6 dB louder than the speech. */
export function prependCough(audio: PcmAudio): PcmAudio {
  const { sampleRate } = audio;
  const noise = createNoise(0.8, sampleRate);
  const source = mapSamples(noise, (sample, index) => {
    const time = index / sampleRate;
    const sawtooth = ((250 * time - 100 * time ** 2) % 1) - 0.5;
    return (
      sample * Math.exp(-time / 0.08) + 0.3 * sawtooth * Math.exp(-(((time - 0.22) / 0.06) ** 2))
    );
  });
  return prependSound(audio, source, 2_000, 6);
}

/** Prepends 0.9 s that start with a hummed "mm" at the speaker's pitch. */
export function prependHesitation(audio: PcmAudio): PcmAudio {
  const { sampleRate } = audio;
  const pitchHz = computeMedianPitchHz(trackPitch(audio));
  const source = createSignal(0.9, sampleRate, (time) =>
    time < 0.35 ? (((pitchHz * time) % 1) - 0.5) * Math.sin((Math.PI * time) / 0.35) : 0,
  );
  return prependSound(audio, source, 500, -3);
}

/** Plays `span` twice, with 200 ms between, as a speaker who restarts a word. */
export function repeatSpan(audio: PcmAudio, span: TimeSpan): PcmAudio {
  const paused = insertSilence(audio, span.startSeconds, 0.2);
  return insertSamples(paused, span.startSeconds, sliceAudio(audio, span).samples);
}

/** Weakens every other pitch period from `startSeconds` on, which halves the apparent pitch. */
export function addCreak(audio: PcmAudio, startSeconds: number): PcmAudio {
  const pitchHz = trackPitch(audio);
  let phase = 0;
  return mapSamples(audio, (sample, index) => {
    const time = index / audio.sampleRate;
    const frequencyHz = time < startSeconds ? 0 : pitchHz[Math.floor(time * FRAMES_PER_SECOND)];
    phase += (Math.PI * frequencyHz) / audio.sampleRate;
    return frequencyHz > 0 ? sample * (0.6 + 0.4 * Math.cos(phase)) : sample;
  });
}

/** `levelDb` is relative to the speech level of `audio`. */
function prependSound(
  audio: PcmAudio,
  source: PcmAudio,
  lowpassHz: number,
  levelDb: number,
): PcmAudio {
  const lowpass = createButterworthFilter("lowpass", lowpassHz, source.sampleRate);
  const sound = { ...source, samples: lowpass(source.samples) };
  const gainDb = measureSpeechLevelDbfs(audio) + levelDb - measureSpeechLevelDbfs(sound);
  return insertSamples(audio, 0, applyGain(sound, gainDb).samples);
}

function insertSamples(audio: PcmAudio, atSeconds: number, inserted: Float32Array): PcmAudio {
  const index = Math.round(atSeconds * audio.sampleRate);
  const chunks = [audio.samples.subarray(0, index), inserted, audio.samples.subarray(index)];
  return { ...audio, samples: concatenateSamples(chunks) };
}

function mapSamples(audio: PcmAudio, map: (sample: number, index: number) => number): PcmAudio {
  return { ...audio, samples: audio.samples.map(map) };
}

function computeRms(samples: Float32Array): number {
  return Math.sqrt(computeMean(samples.map((sample) => sample * sample)));
}
