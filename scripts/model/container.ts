// The layout of the model file. modules/synth/cpp/ModelFile.cpp reads the same layout.
import { open, type FileHandle } from "node:fs/promises";
import { crc32 } from "node:zlib";
import { InferenceError, type GraphName } from "@/src/lib/device/inference-runtime";

/** The last character is the version of the layout. */
const MAGIC = Buffer.from("SORIJJK1");
/** The byte length and the CRC-32 of one graph, each a little-endian uint32. */
const ENTRY_BYTES = 8;
const HEADER_BYTES = MAGIC.length + 2 * ENTRY_BYTES;

type Section = { offset: number; length: number; checksum: number };

export function packGraphs({ encoder, decoder }: Record<GraphName, Uint8Array>): Buffer {
  return Buffer.concat([MAGIC, encodeEntry(encoder), encodeEntry(decoder), encoder, decoder]);
}

/** Returns the verified ONNX bytes of `graph` in a resizable buffer. Rejects with an InferenceError. */
export async function readGraphBytes(
  modelPath: string,
  graph: GraphName,
): Promise<Uint8Array<ArrayBuffer>> {
  const file = await open(modelPath).catch((error: Error) => {
    throw new InferenceError("model_missing", error.message);
  });
  try {
    const { offset, length, checksum } = (await readSections(file))[graph];
    const bytes = new Uint8Array(new ArrayBuffer(length, { maxByteLength: length }));
    await file.read(bytes, 0, length, offset);
    if (crc32(bytes) !== checksum) {
      throw new InferenceError("model_corrupt", `The ${graph} graph fails its CRC-32 check`);
    }
    return bytes;
  } finally {
    await file.close();
  }
}

async function readSections(file: FileHandle): Promise<Record<GraphName, Section>> {
  const { buffer: header } = await file.read({ buffer: Buffer.alloc(HEADER_BYTES), position: 0 });
  if (!header.subarray(0, MAGIC.length).equals(MAGIC)) {
    throw new InferenceError("model_corrupt", "The model file has no valid header");
  }
  const encoder = decodeEntry(header, 0, HEADER_BYTES);
  const decoder = decodeEntry(header, 1, encoder.offset + encoder.length);
  const expectedSize = decoder.offset + decoder.length;
  const { size } = await file.stat();
  if (size !== expectedSize) {
    const message = `The model file has ${size} bytes; expected ${expectedSize}`;
    throw new InferenceError("model_corrupt", message);
  }
  return { encoder, decoder };
}

function encodeEntry(graphBytes: Uint8Array): Buffer {
  const entry = Buffer.alloc(ENTRY_BYTES);
  entry.writeUInt32LE(graphBytes.length, 0);
  entry.writeUInt32LE(crc32(graphBytes), 4);
  return entry;
}

function decodeEntry(header: Buffer, entryIndex: number, offset: number): Section {
  const entry = header.subarray(MAGIC.length + entryIndex * ENTRY_BYTES);
  return { offset, length: entry.readUInt32LE(0), checksum: entry.readUInt32LE(4) };
}
