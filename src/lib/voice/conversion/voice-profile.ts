import type { Gaussian } from "./gaussian-transport";
import { FRAME_BYTES } from "./profile-frames";
import { FRAME_SECONDS } from "./short-time-transform";
import type { TimbreFeatures } from "./timbre-features";

/** What one recording contributes to the profile. */
export type ProfileRecording = {
  id: string;
  signalToNoiseDb: number;
  medianPitchHz: number;
  /** The spectral envelope of each speech frame, `FRAME_BYTES` each. It holds no waveform. */
  frames: Int8Array;
};

export type VoiceProfile = {
  recordings: ProfileRecording[];
  medianPitchHz: number;
  /** The distributions of the cepstra of all recordings. */
  voicedGaussian: Gaussian;
  unvoicedGaussian: Gaussian;
  timbreFeatures: TimbreFeatures;
};

/** "SJVP" in ASCII. */
const FILE_SIGNATURE = 0x534a5650;
/** Increase it when the layout or the meaning of a field changes. Other versions are rebuilt. */
const FORMAT_VERSION = 1;
/** Byte offsets of the header's 32-bit fields. The checksum covers everything after itself. */
const OFFSETS = { signature: 0, version: 4, checksum: 8, jsonLength: 12, json: 16 };

/** The file's JSON part, in which each byte array is replaced by its length. */
type ProfileJson = Omit<VoiceProfile, "recordings"> & {
  recordings: (Omit<ProfileRecording, "frames"> & { frames: number })[];
};

export function getRecordingIds({ recordings }: VoiceProfile): string[] {
  return recordings.map(({ id }) => id);
}

export function getSpeechSeconds(recordings: ProfileRecording[]): number {
  const byteCount = recordings.reduce((count, { frames }) => count + frames.length, 0);
  return (byteCount / FRAME_BYTES) * FRAME_SECONDS;
}

/** The file holds the header, UTF-16 JSON, each recording's frames, and padding to 32 bits. */
export function encodeVoiceProfile(profile: VoiceProfile): Uint8Array {
  const recordings = profile.recordings.map((entry) => ({ ...entry, frames: entry.frames.length }));
  const json = JSON.stringify({ ...profile, recordings } satisfies ProfileJson);
  let offset = OFFSETS.json + 2 * json.length;
  const byteCount = recordings.reduce((count, { frames }) => count + frames, offset);
  const bytes = new Uint8Array(4 * Math.ceil(byteCount / 4));
  const codeUnits = new Uint16Array(bytes.buffer, OFFSETS.json, json.length);
  for (let index = 0; index < json.length; index++) codeUnits[index] = json.charCodeAt(index);
  for (const { frames } of profile.recordings) {
    new Int8Array(bytes.buffer).set(frames, offset);
    offset += frames.length;
  }
  const header = new DataView(bytes.buffer);
  header.setUint32(OFFSETS.signature, FILE_SIGNATURE);
  header.setUint32(OFFSETS.version, FORMAT_VERSION);
  header.setUint32(OFFSETS.jsonLength, json.length);
  header.setUint32(OFFSETS.checksum, computeChecksum(bytes.buffer));
  return bytes;
}

/** Throws for a file that is truncated, altered or of another format version. */
export function decodeVoiceProfile(fileBytes: Uint8Array): VoiceProfile {
  // The copy is aligned for 16-bit and 32-bit views.
  const bytes = new Uint8Array(fileBytes);
  const header = new DataView(bytes.buffer);
  if (bytes.length < OFFSETS.json || header.getUint32(OFFSETS.signature) !== FILE_SIGNATURE) {
    throw new Error(`The file of ${bytes.length} bytes has no voice profile header.`);
  }
  const version = header.getUint32(OFFSETS.version);
  if (version !== FORMAT_VERSION) {
    throw new Error(`The voice profile has format version ${version}; expected ${FORMAT_VERSION}.`);
  }
  if (
    bytes.length % 4 !== 0 ||
    header.getUint32(OFFSETS.checksum) !== computeChecksum(bytes.buffer)
  ) {
    throw new Error(`The voice profile of ${bytes.length} bytes does not match its checksum.`);
  }
  const codeUnits = new Uint16Array(
    bytes.buffer,
    OFFSETS.json,
    header.getUint32(OFFSETS.jsonLength),
  );
  const profile = JSON.parse(
    Reflect.apply(String.fromCharCode, null, codeUnits) as string,
  ) as ProfileJson;
  let offset = OFFSETS.json + codeUnits.byteLength;
  const recordings = profile.recordings.map((entry) => {
    offset += entry.frames;
    return { ...entry, frames: new Int8Array(bytes.buffer, offset - entry.frames, entry.frames) };
  });
  return { ...profile, recordings };
}

/** DJB2 over 32-bit words, because a bytewise CRC of a full profile would outlast a UI frame. */
function computeChecksum(buffer: ArrayBuffer): number {
  const words = new Int32Array(buffer, OFFSETS.jsonLength);
  const wordCount = words.length;
  let hash = 5381;
  for (let index = 0; index < wordCount; index++) hash = (hash * 33) ^ words[index];
  return hash >>> 0;
}
