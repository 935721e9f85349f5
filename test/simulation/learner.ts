import { sliceAudio, type PcmAudio } from "@/src/lib/analysis/pcm";
import { PAIR_SIDES } from "@/src/lib/content/catalog";
import type { DayPlan } from "@/src/lib/data/records";
import { logRejection } from "@/src/lib/logger";
import type { AttemptTarget } from "@/src/lib/practice/recording/attempts";
import { DAILY_TRIAL_COUNT } from "@/src/lib/practice/listening/listening-trials";
import { loadPracticeDay, type PracticeDay } from "@/src/lib/practice/practice-day";
import { prepareDayAudio } from "@/src/lib/practice/prepare-day-audio";
import { finishListeningReview } from "@/src/lib/practice/listening/review-schedule";
import { loadTodayOverview } from "@/src/lib/practice/today-overview";
import type { TestDevice } from "../test-device";
import type { AppProcess } from "./app-process";
import type { ExpectedState } from "./expected-state";
import type { Random } from "./random";

export type Visit = { app: AppProcess; phone: TestDevice; expected: ExpectedState; random: Random };

/** The time between two taps. The short ones are rapid taps. */
const TAP_INTERVALS_MS = [0, 0, 30, 500, 1500];

/** Calls the services as the screens do, from opening the app to leaving it. */
export async function runVisit(visit: Visit): Promise<void> {
  const { app, expected, random } = visit;
  const plan = await app.services.storage.dayPlans.getOrCreateTodayPlan();
  expected.checkPlan(plan);
  const { review } = await loadTodayOverview(app.services);
  logRejection("Preparing the day's audio failed", prepareDayAudio(app.services, plan));

  if (random.pickBoolean(0.9)) await practicePlan(visit, plan);
  if (random.pickBoolean(0.1))
    await practicePlan(visit, random.pickItem([...expected.plans.values()]));
  if (random.pickBoolean(0.2)) {
    for (const pairId of review.pairIds) await answerTrial(visit, { ...plan, pairId }, "review");
    await finishListeningReview(app.services.storage, plan.dateKey, review.pairIds);
  }
  await manageAudio(visit);
}

async function practicePlan(visit: Visit, plan: DayPlan): Promise<void> {
  const { app, phone, random } = visit;
  const { attempts } = app.services;
  const day = (await loadPracticeDay(app.services, plan.dateKey, phone.clock.getDateKey()))!;
  for (let index = 0; index < DAILY_TRIAL_COUNT; index += 1)
    await answerTrial(visit, plan, "daily");

  // Now and then midnight passes during the practice.
  if (random.pickBoolean(0.03)) phone.clock.advanceDays(1);
  attempts.prepareSentence(day.sentence);
  phone.recogniser.transcript = day.sentence.text;
  do {
    await recordAttempt(visit, day, "sentence");
    await compareAudio(visit, day);
  } while (random.pickBoolean(0.4));
  while (random.pickBoolean(0.5)) await recordAttempt(visit, day, random.pickItem(PAIR_SIDES));
}

async function answerTrial(
  visit: Visit,
  { pairId, dateKey }: DayPlan,
  source: "daily" | "review",
): Promise<void> {
  const { catalog, storage } = visit.app.services;
  const { wordA, wordB } = catalog.getPair(pairId);
  const chosen = visit.random.pickBoolean(0.85) ? wordA : wordB;
  await storage.listening.saveTrial({ source, pairId, dateKey, played: wordA, chosen });
  await waitForNextTap(visit);
}

async function recordAttempt(visit: Visit, day: PracticeDay, target: AttemptTarget): Promise<void> {
  const { random } = visit;
  const { services, recorder, microphone, audioOutput, appLifecycle } = visit.app;
  microphone.isPermissionGranted = random.pickBoolean(0.98);
  microphone.isFailing = random.pickBoolean(0.02);
  await tapRepeatedly(visit, () =>
    target === "sentence"
      ? services.attempts.recordSentence(recorder, day)
      : services.attempts.recordWord(recorder, day, target),
  );
  // On a cold start the reference audio is still being generated.
  while (recorder.statusStore.getState() === "starting" && microphone.getOpenStreamCount() === 0) {
    expect(jest.getTimerCount()).toBeGreaterThan(0);
    await jest.advanceTimersToNextTimerAsync();
  }
  if (microphone.getOpenStreamCount() === 0) return;
  expect([microphone.getOpenStreamCount(), audioOutput.getPlayingUris()]).toEqual([1, []]);

  microphone.feedAudio(await pickSpeech(visit, day, target));
  if (random.pickBoolean(0.03)) {
    appLifecycle.setState("background");
    appLifecycle.setState("active");
  }
  if (random.pickBoolean(0.03)) recorder.resetRecorder();
  // The microphone stalls.
  if (random.pickBoolean(0.03)) await jest.advanceTimersByTimeAsync(10_000);
  await tapRepeatedly(visit, recorder.stopRecording);
  await waitForNextTap(visit);
}

/** The learner imitates the native audio exactly, stops too early, or covers the microphone. */
async function pickSpeech(
  { phone, random }: Visit,
  { pair, sentence }: PracticeDay,
  target: AttemptTarget,
): Promise<PcmAudio> {
  const audio = await phone.synth.synthesizeUtterance(
    target === "sentence"
      ? { kind: "sentence", sentence }
      : { kind: "word", pair, side: target, voiceIndex: 0 },
  );
  if (random.pickBoolean(0.05)) return { ...audio, samples: new Float32Array(audio.sampleRate) };
  if (random.pickBoolean(0.2)) return sliceAudio(audio, { startSeconds: 0, endSeconds: 0.6 });
  return audio;
}

/** Switches between the sources of the Result, then leaves it. */
async function compareAudio(visit: Visit, { sentence }: PracticeDay): Promise<void> {
  const { app, phone, random } = visit;
  const { attempts, audioLibrary, ownVoice, playback } = app.services;
  ownVoice.prepareRendition(sentence, "visible");
  await waitForNextTap(visit);
  const rendition = ownVoice.store.getState()[sentence.id];
  const paths = [
    audioLibrary.peekClip({ kind: "sentence", sentence })?.path,
    attempts.store.getState().sentence?.session?.recordingPath,
    rendition?.status === "ready" ? rendition.path : null,
  ].filter((path) => typeof path === "string");
  expect(paths.filter((path) => !phone.files.contents.has(path))).toEqual([]);
  if (paths.length === 0) return;

  const controller = new AbortController();
  const releasePlayers = playback.preloadFiles(paths);
  await tapRepeatedly(visit, () => {
    const span = random.pickBoolean(0.2) && random.pickItem(sentence.referenceProsody.words);
    return playback.playFile(random.pickItem(paths), { ...span, signal: controller.signal });
  });
  if (random.pickBoolean(0.5)) app.audioOutput.finishPlayback();
  controller.abort();
  releasePlayers();
}

async function manageAudio({ app, expected, random }: Visit): Promise<void> {
  const { recordings } = app.services.storage;
  if (random.pickBoolean(0.05)) await recordings.setQuota(random.pickBoolean(0.7) ? 50 : 100);
  if (random.pickBoolean(0.03)) {
    const dateKey = random.pickItem([...expected.plans.keys()].slice(-3));
    expected.checkRecordings();
    await recordings.deleteDay(dateKey);
    expected.removeRecordings((session) => session.dateKey === dateKey);
  }
  // Only early in the course, so that the quota still fills.
  if (expected.plans.size < 40 && random.pickBoolean(0.1)) {
    expected.checkRecordings();
    await recordings.deleteAll();
    expected.removeRecordings(() => true);
  }
}

async function tapRepeatedly({ random }: Visit, tapControl: () => unknown): Promise<void> {
  do {
    tapControl();
    if (random.pickBoolean(0.5)) await jest.advanceTimersByTimeAsync(random.pickInteger(100));
  } while (random.pickBoolean(0.3));
  await jest.advanceTimersByTimeAsync(0);
}

function waitForNextTap({ random }: Visit): Promise<void> {
  return jest.advanceTimersByTimeAsync(random.pickItem(TAP_INTERVALS_MS));
}
