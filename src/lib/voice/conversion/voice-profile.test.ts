import fc from "fast-check";
import { createLearnerReading } from "@/test/voice-samples";
import { buildVoiceProfile } from "./build-voice-profile";
import { decodeVoiceProfile, encodeVoiceProfile, type VoiceProfile } from "./voice-profile";

let profile: VoiceProfile;
let bytes: Uint8Array;

beforeAll(async () => {
  profile = await buildVoiceProfile([
    { id: "first", audio: createLearnerReading(1) },
    { id: "녹음.wav", audio: createLearnerReading(2) },
  ]);
  bytes = encodeVoiceProfile(profile);
});

test("a profile survives encoding, even in an unaligned buffer", () => {
  const unaligned = new Uint8Array(bytes.length + 1).subarray(1);
  unaligned.set(bytes);
  expect(decodeVoiceProfile(unaligned)).toEqual(profile);
});

test("a change to any byte is detected", () => {
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), fc.integer({ min: 1, max: 255 }), (index, mask) => {
      const altered = bytes.slice();
      altered[index] ^= mask;
      expect(() => decodeVoiceProfile(altered)).toThrow(/header|version|checksum/);
    }),
  );
});

test("a file truncated at any length is refused", () => {
  fc.assert(
    fc.property(fc.nat(bytes.length - 1), (length) => {
      expect(() => decodeVoiceProfile(bytes.subarray(0, length))).toThrow(/header|checksum/);
    }),
  );
});

test("the error for another format version names both versions", () => {
  const newer = bytes.slice();
  new DataView(newer.buffer).setUint32(4, 9);
  expect(() => decodeVoiceProfile(newer)).toThrow("format version 9; expected 1");
});
