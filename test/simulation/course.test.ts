// This import comes first, because it installs module mocks.
import { createRepeatingSynth } from "./repeated-course";
import { InjectedFaultError } from "../fakes/fault-injector";
import { expectConsistentStorage } from "../storage-invariants";
import { createTestDevice, startTestServices } from "../test-device";
import { launchApp } from "./app-process";
import { ExpectedState } from "./expected-state";
import { runVisit, type Visit } from "./learner";
import { createRandom } from "./random";

const DAY_COUNT = 400;
const SEED = process.env.SIMULATION_SEED ?? "1";

/** About as many database and file calls as one visit makes. */
const MAX_FAULT_STEP_COUNT = 500;

/** Longer than all the background work that a visit starts. */
const IDLE_DURATION_MS = 60_000;

const SIMULATED_FAILURE_PATTERN = /Injected fault|Simulated failure/;

function moveClockToNextDay({ phone: { clock }, random }: Visit) {
  clock.advanceDays(random.pickBoolean(0.05) ? 3 : 1);
  if (random.pickBoolean(0.05)) clock.setUtcOffsetHours(random.pickItem([-10, -5, 1, 9, 14]));
  if (random.pickBoolean(0.03)) clock.advanceHours(-random.pickInteger(100));
}

async function expectNoLeak({ app }: Visit) {
  await jest.advanceTimersByTimeAsync(IDLE_DURATION_MS);
  expect({
    playerCount: app.audioOutput.getOpenPlayerCount(),
    streamCount: app.microphone.getOpenStreamCount(),
    timerCount: jest.getTimerCount(),
  }).toEqual({ playerCount: 0, streamCount: 0, timerCount: 0 });
}

/** Runs one visit, in which a kill or a full disk may strike. Returns the fault that did. */
async function runDay(visit: Visit) {
  const { app, phone, expected, random } = visit;
  const fault = random.pickBoolean(0.3) ? random.pickItem(["kill", "disk_full"] as const) : null;
  if (fault !== null) app.faults.scheduleFault(fault, random.pickInteger(MAX_FAULT_STEP_COUNT));
  await runVisit(visit).catch((error: unknown) => {
    if (!(error instanceof InjectedFaultError)) throw error;
  });

  if (fault === "kill") {
    app.faults.scheduleFault("kill");
    jest.clearAllTimers();
    await jest.advanceTimersByTimeAsync(0);
    visit.app = await launchApp(phone, expected);
    return fault;
  }
  await expectNoLeak(visit);
  const wasDiskFull = app.faults.hasFaultBegun();
  app.faults.clearFault();
  return wasDiskFull ? fault : null;
}

test(`${DAY_COUNT} days with kills, clock changes, a full disk and rapid taps (seed ${SEED})`, async () => {
  jest.useFakeTimers();
  const warningSpy = jest.spyOn(console, "warn").mockImplementation(() => {});
  const phone = { ...createTestDevice(), synth: await createRepeatingSynth() };
  await startTestServices(phone);
  const expected = new ExpectedState(phone.files);
  const visit = {
    phone,
    expected,
    random: createRandom(SEED),
    app: await launchApp(phone, expected),
  };
  const faultCounts = { kill: 0, disk_full: 0 };

  for (let dayIndex = 0; dayIndex < DAY_COUNT; dayIndex += 1) {
    const fault = await runDay(visit);
    if (fault !== null) faultCounts[fault] += 1;
    expected.checkRecordings();
    expected.checkDeletions();
    await expectConsistentStorage(visit.app.services.storage, phone);
    moveClockToNextDay(visit);
  }

  const { catalog, storage } = visit.app.services;
  for (const { dayNumber, pairId } of expected.plans.values()) {
    expect(catalog.getPair(pairId).order).toBe(((dayNumber - 1) % catalog.pairs.length) + 1);
  }
  expect(await storage.progress.getCourseSummary()).toMatchObject({
    completedDayCount: expected.highestCompletedDayNumber,
    sessionCount: expected.sessions.length,
  });
  await expectNoLeak(visit);
  const warnings = warningSpy.mock.calls.map(String);
  expect(warnings.filter((warning) => !SIMULATED_FAILURE_PATTERN.test(warning))).toEqual([]);

  // The run reached the situations that it is meant to cover.
  expect(expected.highestCompletedDayNumber).toBeGreaterThan(catalog.pairs.length);
  expect(expected.evictedRecordingCount).toBeGreaterThan(50);
  expect(Math.min(faultCounts.kill, faultCounts.disk_full)).toBeGreaterThan(20);
});
