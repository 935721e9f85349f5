import { createArray } from "@/src/lib/analysis/math";
import { combineRecordings } from "./build-voice-profile";
import { fitEqualizer } from "./frame-gains";
import { mapEnvelopes } from "./map-envelopes";
import { encodeFrame } from "./profile-frames";
import { BAND_CENTRES_HZ, BAND_COUNT, convertLevelsToCepstrum } from "./spectral-envelope";

const FORMANT_BAND = BAND_CENTRES_HZ.findIndex((bandHz) => bandHz > 1500);

/** A ripple over the bands. Its sign alternates every two frames, so the mean envelope is flat. */
function createFrame(frame: number, amplitudeDb: number) {
  const bandLevelsDb = createArray(
    BAND_COUNT,
    (band) => (-1) ** Math.floor(frame / 2) * amplitudeDb * Math.cos(0.4 * (band - FORMANT_BAND)),
  );
  return {
    spectrum: [],
    analysisPitchHz: 100,
    bandLevelsDb,
    cepstrum: convertLevelsToCepstrum(bandLevelsDb),
    voicedWeight: 1,
    audibleWeight: 1,
    pairWordWeight: 0,
  };
}

/** Returns the share of the way that a ripple of 1 dB moves to the profile's. */
async function measureMovedShare(profileAmplitudeDb: number) {
  const bytes = createArray(12, (frame) =>
    encodeFrame(createFrame(frame, profileAmplitudeDb).cepstrum, "voiced"),
  );
  const profile = await combineRecordings([
    { id: "1", signalToNoiseDb: 30, medianPitchHz: 100, frames: new Int8Array(bytes.flat()) },
  ]);
  const frames = createArray(4, (frame) => createFrame(frame, 1));
  const [changesDb] = await mapEnvelopes({
    frames,
    profile,
    equalizer: fitEqualizer(frames, profile),
  });
  return changesDb[FORMANT_BAND] / (profileAmplitudeDb - 1);
}

test("a frame takes the formants of a similar sound in the profile", async () => {
  expect(await measureMovedShare(5)).toBeGreaterThan(0.75);
});

test("a frame keeps its formants when the profile has no similar sound", async () => {
  expect(await measureMovedShare(25)).toBeLessThan(0.25);
});
