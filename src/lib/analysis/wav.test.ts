import fc from "fast-check";
import { WaveFile } from "wavefile";
import { createSignal } from "@/scripts/evaluation/degradations";
import { transcodeAudio } from "@/scripts/evaluation/transcode";
import { decodeWav, encodeWav, WavFormatError } from "./wav";

const tone = createSignal(0.01, 16_000, (time) => 0.5 * Math.sin(2 * Math.PI * 440 * time));

function createChunk(id: string, body: Uint8Array) {
  const header = Buffer.from(`${id}\0\0\0\0`);
  header.writeUInt32LE(body.length, 4);
  return Buffer.concat([header, body, Buffer.alloc(body.length % 2)]);
}

function createWav(...chunks: Uint8Array[]) {
  return createChunk("RIFF", Buffer.concat([Buffer.from("WAVE"), ...chunks]));
}

function computeLargestError(actual: Float32Array, expected: Float32Array) {
  return Math.max(...expected.map((sample, index) => Math.abs(sample - actual[index])));
}

describe("encodeWav", () => {
  test("writes a mono 16-bit file that another library reads", () => {
    const file = new WaveFile(
      encodeWav({ samples: Float32Array.of(0, 0.5, -1), sampleRate: 24_000 }),
    );

    expect(file.fmt).toMatchObject({ numChannels: 1, sampleRate: 24_000, bitsPerSample: 16 });
    expect(Array.from(file.getSamples())).toEqual([0, 16_384, -32_768]);
  });

  test("saturates samples beyond full scale", () => {
    const bytes = encodeWav({ samples: Float32Array.of(3, -3), sampleRate: 16_000 });

    expect(Array.from(new WaveFile(bytes).getSamples())).toEqual([32_767, -32_768]);
  });
});

describe("decodeWav", () => {
  const bytes = encodeWav(tone);
  const formatChunk = bytes.subarray(12, 36);
  const dataChunk = bytes.subarray(36);

  test.each(["8", "16", "24", "32", "32f", "64"])("reads stereo at bit depth %s", (bitDepth) => {
    const audio = decodeWav(
      transcodeAudio(tone, { sampleRate: 16_000, bitDepth, channelCount: 2 }),
    );

    expect(audio.sampleRate).toBe(16_000);
    expect(computeLargestError(audio.samples, tone.samples)).toBeLessThan(
      bitDepth === "8" ? 1e-2 : 1e-4,
    );
  });

  test("averages the channels", () => {
    const file = new WaveFile();
    file.fromScratch(2, 8_000, "16", [[16_384], [0]]);

    expect(Array.from(decodeWav(file.toBuffer()).samples)).toEqual([0.25]);
  });

  test("takes the encoding of an extensible file from its subformat", () => {
    const format = Buffer.from(
      "feff0100401f0000007d00000400200016002000010000000300000000001000800000aa00389b71",
      "hex",
    );
    const data = new Uint8Array(Float32Array.of(0.75).buffer);

    const audio = decodeWav(createWav(createChunk("fmt ", format), createChunk("data", data)));

    expect(Array.from(audio.samples)).toEqual([0.75]);
  });

  test("skips metadata chunks, also of odd length", () => {
    const metadata = createChunk("LIST", Buffer.from("odd"));

    expect(decodeWav(createWav(metadata, formatChunk, dataChunk, metadata))).toEqual(
      decodeWav(bytes),
    );
  });

  test.each([0, 0xffffffff])("reads a streamed file whose sizes were left at %i", (size) => {
    const streamed = Buffer.from(bytes);
    streamed.writeUInt32LE(size, 4);
    streamed.writeUInt32LE(size, 40);

    expect(decodeWav(streamed)).toEqual(decodeWav(bytes));
  });

  test("reads bytes at an odd offset in their buffer", () => {
    expect(decodeWav(Uint8Array.of(0, ...bytes).subarray(1))).toEqual(decodeWav(bytes));
  });

  test("refuses a compressed encoding by name", () => {
    const file = new WaveFile(bytes);
    file.toMuLaw();

    expect(() => decodeWav(file.toBuffer())).toThrow("Unsupported WAV encoding mu-law");
  });

  test.each([
    ["caff\0\x01\0\0desc", "container CAF"],
    ["\0\0\0\x20ftypM4A ", "container MPEG-4"],
    ["", "Not a WAV file"],
    ["RIFF\0\0\0\0WAVE", '"fmt " chunk is missing'],
  ])("names what is wrong with %j", (header, message) => {
    expect(() => decodeWav(Buffer.from(header, "latin1"))).toThrow(message);
  });

  test("throws only WavFormatError for a damaged file", () => {
    const edits = fc.array(fc.tuple(fc.nat(43), fc.nat(255)), { maxLength: 3 });
    const property = fc.property(edits, fc.nat(bytes.length), (changes, length) => {
      const damaged = bytes.slice(0, length);
      for (const [offset, value] of changes) damaged[offset] = value;
      try {
        return decodeWav(damaged).samples.length <= length;
      } catch (error) {
        return error instanceof WavFormatError;
      }
    });

    fc.assert(property, { seed: 1, numRuns: 2_000 });
  });
});
