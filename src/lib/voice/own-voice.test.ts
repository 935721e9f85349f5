import { encodeWav } from "@/src/lib/analysis/wav";
import { BUNDLED_PACK } from "@/src/lib/content/bundled-pack";
import { createTestStorage, saveTestSession } from "@/test/test-storage";
import { createLearnerReading } from "@/test/voice-samples";
import { getRecordingIds } from "./conversion/voice-profile";
import { createGenerationQueue } from "./generation-queue";
import { createOwnVoice } from "./own-voice";
import type { Synth } from "./synth";

jest.mock("@/src/lib/logger", () => ({
  ...jest.requireActual("@/src/lib/logger"),
  logError: jest.fn(),
}));

const [SENTENCE] = BUNDLED_PACK.sentences;
const READING = createLearnerReading(1);

async function createFixture() {
  const testStorage = await createTestStorage();
  const { storage, files } = testStorage;
  const convertSentence = jest.fn<
    ReturnType<Synth["convertSentence"]>,
    Parameters<Synth["convertSentence"]>
  >(async () => READING);
  const dependencies = {
    ...testStorage,
    audioVersion: "1",
    generationQueue: createGenerationQueue(),
    statistics: { trackFailure: jest.fn() },
    synth: { convertSentence },
  };
  const ownVoice = createOwnVoice(dependencies);

  async function waitUntilIdle(service = ownVoice) {
    for (let round = 0; round < 3; round++) {
      await new Promise(setImmediate);
      await service.getProfileSeconds();
      await dependencies.generationQueue.waitUntilIdle();
    }
  }

  return {
    ...dependencies,
    ownVoice,
    convertSentence,
    waitUntilIdle,
    getRendition: () => ownVoice.store.getState()[SENTENCE.id],
    getSourceIds: async () => (await storage.voiceProfile.getProfile())?.sourceSessionIds,
    getProfilePath: async () => (await storage.voiceProfile.getProfile())!.embeddingPath,
    listVoiceFiles: async () => [
      ...(await files.listFiles("voice")),
      ...(await files.listFiles("cache")),
    ],
    async recordReading() {
      const { id } = await saveTestSession(storage, { wavBytes: encodeWav(READING) });
      ownVoice.addRecording(id, READING);
      return id;
    },
    async prepareRendition() {
      ownVoice.prepareRendition(SENTENCE, "today");
      await waitUntilIdle();
    },
    /** Resolves, once the conversion is half done, to the function that completes it. */
    startConversion: () =>
      new Promise<() => void>((resolveStart) => {
        convertSentence.mockImplementationOnce((_sentence, _profile, options) => {
          options?.onProgress?.(0.5);
          return new Promise((resolve) => resolveStart(() => resolve(READING)));
        });
        ownVoice.prepareRendition(SENTENCE, "visible");
      }),
  };
}

async function createReadyFixture() {
  const fixture = await createFixture();
  const sessionId = await fixture.recordReading();
  await fixture.prepareRendition();
  return { ...fixture, sessionId };
}

describe("renditions", () => {
  test("a request without a profile is fulfilled after the first recording", async () => {
    const fixture = await createFixture();
    await fixture.prepareRendition();
    expect(fixture.getRendition()).toEqual({ status: "no_profile" });

    await fixture.recordReading();
    expect(fixture.getRendition()).toBeUndefined();
    await fixture.waitUntilIdle();

    const [{ path }] = await fixture.files.listFiles("cache");
    expect(fixture.getRendition()).toEqual({ status: "ready", path });
  });

  test("a running conversion reports its progress", async () => {
    const fixture = await createFixture();
    await fixture.recordReading();
    await fixture.startConversion();
    expect(fixture.getRendition()).toEqual({ status: "preparing", progress: 0.5 });
  });

  test("a ready rendition stays ready while the profile improves", async () => {
    const fixture = await createReadyFixture();
    const states = new Set([JSON.stringify(fixture.getRendition())]);
    fixture.ownVoice.store.subscribe(() => states.add(JSON.stringify(fixture.getRendition())));

    await fixture.recordReading();
    await fixture.prepareRendition();

    expect(await fixture.getSourceIds()).toHaveLength(2);
    expect(states.size).toBe(1);
  });

  test("the next launch reuses the cached rendition", async () => {
    const fixture = await createReadyFixture();
    const relaunched = createOwnVoice(fixture);
    relaunched.prepareRendition(SENTENCE, "today");
    await fixture.waitUntilIdle(relaunched);
    expect(relaunched.store.getState()[SENTENCE.id]).toEqual(fixture.getRendition());
    expect(fixture.convertSentence).toHaveBeenCalledTimes(1);
  });

  test("a recording on a later day does not regenerate an earlier day's rendition", async () => {
    const fixture = await createReadyFixture();
    fixture.clock.advanceDays(1);
    await fixture.storage.audioCache.deleteEntriesBefore(fixture.clock.getDateKey());
    await fixture.recordReading();
    await fixture.waitUntilIdle();
    expect(fixture.convertSentence).toHaveBeenCalledTimes(1);
  });

  test("the first request of a day clears the expired paths of other sentences", async () => {
    const fixture = await createReadyFixture();
    fixture.clock.advanceDays(1);
    fixture.ownVoice.prepareRendition(BUNDLED_PACK.sentences[1], "today");
    await fixture.waitUntilIdle();
    expect(fixture.getRendition()).toBeUndefined();
  });

  test("a failed conversion is reported once, and the next request retries it", async () => {
    const fixture = await createFixture();
    await fixture.recordReading();
    fixture.convertSentence.mockRejectedValueOnce(new Error("out of memory"));
    await fixture.prepareRendition();
    expect(fixture.getRendition()).toEqual({ status: "failed" });
    expect(fixture.statistics.trackFailure.mock.calls).toEqual([["conversion_failed"]]);

    await fixture.prepareRendition();
    expect(fixture.getRendition()?.status).toBe("ready");
  });
});

describe("deletion", () => {
  type Fixture = Awaited<ReturnType<typeof createFixture>>;
  const deletions: [string, (fixture: Fixture) => Promise<void>][] = [
    ["Delete all", ({ storage }) => storage.recordings.deleteAll()],
    [
      "deleting the only day",
      ({ storage, clock }) => storage.recordings.deleteDay(clock.getDateKey()),
    ],
    ["a reset", ({ ownVoice }) => ownVoice.resetProfile()],
  ];

  test.each(deletions)("%s removes the profile and the rendition", async (_, deleteAudio) => {
    const fixture = await createReadyFixture();
    await deleteAudio(fixture);
    await fixture.waitUntilIdle();
    expect(fixture.getRendition()).toEqual({ status: "no_profile" });
    expect(await fixture.listVoiceFiles()).toEqual([]);
  });

  test.each(deletions)("%s discards a running conversion", async (_, deleteAudio) => {
    const fixture = await createFixture();
    await fixture.recordReading();
    const finishConversion = await fixture.startConversion();
    await deleteAudio(fixture);
    finishConversion();
    await fixture.waitUntilIdle();
    expect(fixture.getRendition()).toEqual({ status: "no_profile" });
    expect(await fixture.listVoiceFiles()).toEqual([]);
  });

  test.each(deletions)(
    "%s discards a profile that is about to be saved",
    async (_, deleteAudio) => {
      const fixture = await createFixture();
      const { saveProfile } = fixture.storage.voiceProfile;
      jest
        .spyOn(fixture.storage.voiceProfile, "saveProfile")
        .mockImplementationOnce(async (...args) => {
          await deleteAudio(fixture);
          return saveProfile(...args);
        });
      await fixture.recordReading();
      await fixture.waitUntilIdle();
      expect(await fixture.listVoiceFiles()).toEqual([]);
    },
  );

  test("deleting one of two days rebuilds the profile and the rendition without it", async () => {
    const fixture = await createReadyFixture();
    const firstDateKey = fixture.clock.getDateKey();
    fixture.clock.advanceDays(1);
    const keptId = await fixture.recordReading();
    await fixture.prepareRendition();

    await fixture.storage.recordings.deleteDay(firstDateKey);
    await fixture.waitUntilIdle();

    expect(await fixture.getSourceIds()).toEqual([keptId]);
    expect(getRecordingIds(fixture.convertSentence.mock.lastCall![1])).toEqual([keptId]);
    expect(fixture.getRendition()?.status).toBe("ready");
  });

  test("after a reset, only later recordings feed the profile", async () => {
    const fixture = await createReadyFixture();
    await fixture.ownVoice.resetProfile();
    const laterId = await fixture.recordReading();
    await fixture.waitUntilIdle();
    expect(await fixture.getSourceIds()).toEqual([laterId]);
  });
});

describe("recovery", () => {
  test.each(["corrupt", "missing"])(
    "a %s profile file is rebuilt from the recordings",
    async (fault) => {
      const { ownVoice, files, getProfilePath, getSourceIds, sessionId } =
        await createReadyFixture();
      const path = await getProfilePath();
      await (fault === "missing"
        ? files.deleteFile(path)
        : files.writeBytes(path, new Uint8Array(64)));

      expect(await ownVoice.getProfileSeconds()).toBeGreaterThan(1);
      expect(await getSourceIds()).toEqual([sessionId]);
    },
  );

  test("a corrupt profile is dropped when its recordings are unreadable too", async () => {
    const { ownVoice, files, getProfilePath } = await createReadyFixture();
    const [recording] = await files.listFiles("recordings");
    await files.writeBytes(recording.path, new Uint8Array(64));
    await files.writeBytes(await getProfilePath(), new Uint8Array(64));

    expect(await ownVoice.getProfileSeconds()).toBeNull();
    expect(await files.listFiles("voice")).toEqual([]);
  });

  test("a failed read keeps the profile", async () => {
    const { ownVoice, files, getProfilePath } = await createReadyFixture();
    const path = await getProfilePath();
    jest.spyOn(files, "readBytes").mockRejectedValueOnce(new Error("I/O error"));

    await expect(ownVoice.getProfileSeconds()).rejects.toThrow("I/O error");
    expect(await getProfilePath()).toBe(path);
  });
});
