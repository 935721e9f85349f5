import { setImmediate as flushPromises } from "node:timers/promises";
import type { NewSession } from "@/src/lib/data/sessions";
import type { RecogniserSupport, Transcription } from "@/src/lib/device/recogniser";
import { createFakeAppLifecycle } from "@/test/fakes/fake-app-lifecycle";
import { createFakeRecogniser } from "@/test/fakes/fake-recogniser";
import { createTestStorage, saveTestSession } from "@/test/test-storage";
import { createRecognition } from "./recognition";

const SENTENCE = "The sheep is on the ship.";

async function setUpRecognition(support: Partial<RecogniserSupport> = {}) {
  const recogniser = createFakeRecogniser("the sheep is on the ship");
  Object.assign(recogniser.support, support);
  const dependencies = {
    ...(await createTestStorage()),
    recogniser,
    appLifecycle: createFakeAppLifecycle(),
    statistics: { trackFailure: jest.fn() },
  };
  const recognition = createRecognition(dependencies);
  await flushPromises();

  async function checkNewSession(overrides?: Partial<NewSession>) {
    const session = await saveTestSession(dependencies.storage, overrides);
    recognition.checkSession(session, SENTENCE);
    await flushPromises();
    return (await dependencies.storage.sessions.getSession(session.id))!;
  }
  return { ...dependencies, recognition, checkNewSession };
}

type Context = Awaited<ReturnType<typeof setUpRecognition>>;

test.each([
  ["the sheep's on the sheep", "match"],
  ["the weather is nice", "mismatch"],
  [null, "unchecked"],
])("stores the transcript %j as %s", async (transcript, recognized) => {
  const { recogniser, recognition, checkNewSession } = await setUpRecognition();
  recogniser.transcript = transcript;

  expect(await checkNewSession()).toMatchObject({ transcript, recognized, intonation: 70 });
  expect(recognition.store.getState().checkingSessionIds).toEqual([]);
});

test("does not check a session that was not measured", async () => {
  const { checkNewSession } = await setUpRecognition();

  expect(await checkNewSession({ status: "not_measured" })).toMatchObject({ transcript: null });
});

test.each([
  ["denied", { permission: "denied" }, true, false],
  ["switched off", {}, false, false],
  ["unsupported", { isSupported: false }, true, true],
] as const)(
  "checks nothing when %s",
  async (_, support, isRecognitionEnabled, isAutomaticStopOn) => {
    const { storage, recognition, checkNewSession } = await setUpRecognition(support);
    await storage.settings.updateSettings({ isRecognitionEnabled });

    expect(await checkNewSession()).toMatchObject({ recognized: "unchecked" });
    expect(recognition.isAutomaticStopOn()).toBe(isAutomaticStopOn);
  },
);

test.each([
  ["undetermined", "granted"],
  ["denied", "denied"],
] as const)("a request leaves the permission %s as %s", async (permission, expectedPermission) => {
  const { recognition } = await setUpRecognition({ permission });
  await recognition.requestPermission();

  expect(recognition.store.getState().support.permission).toBe(expectedPermission);
});

test("grants the prompt once a day, across launches", async () => {
  const context = await setUpRecognition({ permission: "denied" });

  expect(await context.recognition.claimDailyPrompt()).toBe(true);
  expect(await createRecognition(context).claimDailyPrompt()).toBe(false);
  context.clock.advanceDays(1);
  expect(await context.recognition.claimDailyPrompt()).toBe(true);
});

describe("without an offline model", () => {
  let context: Context;

  beforeEach(async () => {
    context = await setUpRecognition({ offlineModel: "unavailable" });
  });

  test("uploads nothing until the learner agrees, and then checks the waiting attempt", async () => {
    const { id } = await context.checkNewSession();
    expect(context.recogniser.uploadedUris).toEqual([]);

    await context.recognition.setServerConsent(true);
    await flushPromises();
    expect(await context.storage.sessions.getSession(id)).toMatchObject({ recognized: "match" });
  });

  test("neither uploads nor asks again after a refusal", async () => {
    await context.checkNewSession();
    await context.recognition.setServerConsent(false);
    await context.checkNewSession();

    expect(context.recogniser.uploadedUris).toEqual([]);
    expect(context.recognition.store.getState().checkAwaitingConsent).toBeNull();
  });

  test("does not upload an attempt that was deleted while it waited", async () => {
    await context.checkNewSession();
    await context.storage.recordings.deleteAll();
    await context.recognition.setServerConsent(true);
    await flushPromises();

    expect(context.recogniser.uploadedUris).toEqual([]);
  });

  test.each([
    ["the recording is deleted", () => context.storage.recordings.deleteAll()],
    ["consent is withdrawn", () => context.recognition.setServerConsent(false)],
    [
      "recognition is switched off",
      () => context.storage.settings.updateSettings({ isRecognitionEnabled: false }),
    ],
  ])("aborts an upload and discards its transcript when %s", async (_, interruptUpload) => {
    await context.recognition.setServerConsent(true);
    jest.spyOn(context.recogniser, "transcribe").mockImplementation(
      (_uri, options) =>
        new Promise<Transcription>((resolve) => {
          options!.signal!.onabort = () => resolve({ kind: "transcript", text: "late" });
        }),
    );
    const { id } = await context.checkNewSession();
    expect(context.recognition.store.getState().checkingSessionIds).toEqual([id]);

    await interruptUpload();
    await flushPromises();
    expect(context.recognition.store.getState().checkingSessionIds).toEqual([]);
    expect(await context.storage.sessions.getSession(id)).toMatchObject({ transcript: null });
  });
});
