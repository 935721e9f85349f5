import type { PcmAudio } from "./pcm";

const RIFF_HEADER_BYTES = 12;
const CHUNK_HEADER_BYTES = 8;
const PCM_FORMAT_BYTES = 16;
const WAV_HEADER_BYTES = 44;
/** Where an extensible format chunk keeps its real format tag. */
const SUBFORMAT_OFFSET = 24;
const INT16_FULL_SCALE = 2 ** 15;

const MIN_SAMPLE_RATE = 4_000;
const MAX_SAMPLE_RATE = 384_000;

const INTEGER_TAG = 0x0001;
const FLOAT_TAG = 0x0003;
const EXTENSIBLE_TAG = 0xfffe;

const ENCODING_NAMES: Partial<Record<number, string>> = {
  [INTEGER_TAG]: "integer PCM",
  [FLOAT_TAG]: "float PCM",
  0x0002: "Microsoft ADPCM",
  0x0006: "A-law",
  0x0007: "mu-law",
  0x0011: "IMA ADPCM",
  0x0055: "MP3",
};

/** The first bytes of other audio containers, so that an error can name them. */
const CONTAINER_SIGNATURES: [name: string, signature: RegExp][] = [
  ["CAF", /^caff/],
  ["AIFF", /^FORM/],
  ["FLAC", /^fLaC/],
  ["Ogg", /^OggS/],
  ["MP3", /^(ID3|\xff[\xf2\xf3\xfa\xfb])/],
  ["MPEG-4", /ftyp/],
  ["RF64", /^RF64/],
  ["RIFX", /^RIFX/],
];

type SampleReader = (view: DataView, offset: number) => number;

/** Indexed by format tag, then by the bytes that one sample occupies. */
const SAMPLE_READERS: Partial<Record<number, Partial<Record<number, SampleReader>>>> = {
  [INTEGER_TAG]: {
    1: (view, offset) => view.getUint8(offset) / 2 ** 7 - 1,
    2: (view, offset) => view.getInt16(offset, true) / INT16_FULL_SCALE,
    3: (view, offset) => (view.getInt16(offset + 1, true) * 256 + view.getUint8(offset)) / 2 ** 23,
    4: (view, offset) => view.getInt32(offset, true) / 2 ** 31,
  },
  [FLOAT_TAG]: {
    4: (view, offset) => view.getFloat32(offset, true),
    8: (view, offset) => view.getFloat64(offset, true),
  },
};

type WavFormat = {
  sampleRate: number;
  channelCount: number;
  bytesPerSample: number;
  readSample: SampleReader;
};

export class WavFormatError extends Error {
  override name = "WavFormatError";
}

/** Writes a mono 16-bit WAV file. Samples beyond full scale saturate. */
export function encodeWav({ samples, sampleRate }: PcmAudio): Uint8Array<ArrayBuffer> {
  const sampleCount = samples.length;
  const bytes = new Uint8Array(WAV_HEADER_BYTES + 2 * sampleCount);
  writeHeader(bytes, sampleRate);
  const output = new Int16Array(bytes.buffer, WAV_HEADER_BYTES);
  for (let index = 0; index < sampleCount; index++) {
    // Clamps and rounds inline: on Hermes, calls to Math would dominate this loop.
    const value = samples[index] * INT16_FULL_SCALE;
    if (value >= 0) output[index] = value < 32767 ? value + 0.5 : 32767;
    else output[index] = value < -32768 ? -32768 : value - 0.5;
  }
  return bytes;
}

/**
 * Reads a WAV file of integer or float PCM and averages its channels.
 * @throws WavFormatError, which names the container or encoding, for any other file.
 */
export function decodeWav(bytes: Uint8Array): PcmAudio {
  assertWavContainer(bytes);
  const format = parseFormat(findChunk(bytes, "fmt "));
  const data = findChunk(bytes, "data");
  const isAlignedMonoInt16 =
    format.channelCount === 1 && format.bytesPerSample === 2 && data.byteOffset % 2 === 0;
  const samples = isAlignedMonoInt16
    ? convertInt16Samples(new Int16Array(data.buffer, data.byteOffset, data.byteLength >> 1))
    : downmixSamples(data, format);
  return { samples, sampleRate: format.sampleRate };
}

function convertInt16Samples(input: Int16Array): Float32Array {
  const sampleCount = input.length;
  const samples = new Float32Array(sampleCount);
  for (let index = 0; index < sampleCount; index++) {
    samples[index] = input[index] / INT16_FULL_SCALE;
  }
  return samples;
}

function writeHeader(bytes: Uint8Array, sampleRate: number): void {
  const view = new DataView(bytes.buffer);
  writeAscii(bytes, 0, "RIFF");
  view.setUint32(4, bytes.length - CHUNK_HEADER_BYTES, true);
  writeAscii(bytes, 8, "WAVEfmt ");
  view.setUint32(16, PCM_FORMAT_BYTES, true);
  view.setUint16(20, INTEGER_TAG, true);
  view.setUint16(22, 1, true); // Channels
  view.setUint32(24, sampleRate, true);
  view.setUint32(28, 2 * sampleRate, true); // Bytes per second
  view.setUint16(32, 2, true); // Bytes per frame
  view.setUint16(34, 16, true); // Bits per sample
  writeAscii(bytes, 36, "data");
  view.setUint32(40, bytes.length - WAV_HEADER_BYTES, true);
}

function assertWavContainer(bytes: Uint8Array): void {
  const header = readAscii(bytes, 0, RIFF_HEADER_BYTES);
  if (header.startsWith("RIFF") && header.slice(8) === "WAVE") return;
  const container = CONTAINER_SIGNATURES.find(([, signature]) => signature.test(header));
  throw new WavFormatError(
    container
      ? `Unsupported audio container ${container[0]}: expected WAV.`
      : `Not a WAV file: its ${bytes.length} bytes do not start with a RIFF/WAVE header.`,
  );
}

function findChunk(bytes: Uint8Array, chunkId: string): DataView {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  // A recorder that streams its output leaves the sizes at 0 or at their maximum.
  const hasFinalSizes = view.getUint32(4, true) === bytes.length - CHUNK_HEADER_BYTES;
  let offset = RIFF_HEADER_BYTES;
  while (offset + CHUNK_HEADER_BYTES <= bytes.length) {
    const declaredSize = view.getUint32(offset + 4, true);
    const bodyOffset = offset + CHUNK_HEADER_BYTES;
    if (readAscii(bytes, offset, 4) === chunkId) {
      const sizeLimit = declaredSize === 0 && !hasFinalSizes ? Infinity : declaredSize;
      const size = Math.min(sizeLimit, bytes.length - bodyOffset);
      return new DataView(bytes.buffer, bytes.byteOffset + bodyOffset, size);
    }
    offset = bodyOffset + declaredSize + (declaredSize % 2);
  }
  throw new WavFormatError(`Invalid WAV file: the "${chunkId}" chunk is missing.`);
}

function parseFormat(chunk: DataView): WavFormat {
  if (chunk.byteLength < PCM_FORMAT_BYTES) {
    throw new WavFormatError(`Invalid WAV file: the "fmt " chunk has ${chunk.byteLength} bytes.`);
  }
  const hasSubformat =
    chunk.getUint16(0, true) === EXTENSIBLE_TAG && chunk.byteLength >= SUBFORMAT_OFFSET + 2;
  const formatTag = chunk.getUint16(hasSubformat ? SUBFORMAT_OFFSET : 0, true);
  const channelCount = chunk.getUint16(2, true);
  const sampleRate = chunk.getUint32(4, true);
  if (channelCount === 0) throw new WavFormatError("Invalid WAV file: the channel count is 0.");
  if (sampleRate < MIN_SAMPLE_RATE || sampleRate > MAX_SAMPLE_RATE) {
    throw new WavFormatError(
      `Unsupported WAV sample rate ${sampleRate} Hz: expected ${MIN_SAMPLE_RATE} to ${MAX_SAMPLE_RATE}.`,
    );
  }
  const bytesPerSample = chunk.getUint16(12, true) / channelCount;
  const readSample = SAMPLE_READERS[formatTag]?.[bytesPerSample];
  if (readSample === undefined) {
    const encodingName = ENCODING_NAMES[formatTag] ?? `format tag ${formatTag}`;
    throw new WavFormatError(
      `Unsupported WAV encoding ${encodingName} (${chunk.getUint16(14, true)}-bit): expected 8- to 32-bit integer PCM or float PCM.`,
    );
  }
  return { sampleRate, channelCount, bytesPerSample, readSample };
}

function downmixSamples(data: DataView, format: WavFormat): Float32Array {
  const { channelCount, bytesPerSample, readSample } = format;
  const samples = new Float32Array(Math.floor(data.byteLength / (channelCount * bytesPerSample)));
  for (let index = 0; index < samples.length; index++) {
    let sum = 0;
    for (let channel = 0; channel < channelCount; channel++) {
      sum += readSample(data, (index * channelCount + channel) * bytesPerSample);
    }
    samples[index] = sum / channelCount;
  }
  return samples;
}

function readAscii(bytes: Uint8Array, offset: number, length: number): string {
  return String.fromCharCode(...bytes.subarray(offset, offset + length));
}

function writeAscii(bytes: Uint8Array, offset: number, text: string): void {
  for (let index = 0; index < text.length; index++) bytes[offset + index] = text.charCodeAt(index);
}
