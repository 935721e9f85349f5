import { randomUUID } from "node:crypto";
import type { Scores, SentenceMatch } from "@/src/lib/analysis/types";
import { encodeWav } from "@/src/lib/analysis/wav";
import { BYTES_PER_MEGABYTE } from "@/src/lib/data/audio/eviction";
import type { Session } from "@/src/lib/data/records";
import type { PairLookup } from "@/src/lib/data/repository-context";
import type { NewSession } from "@/src/lib/data/sessions";
import { openStorage, type Storage, type StorageDependencies } from "@/src/lib/data/storage";
import { createFakeClock, type FakeClock } from "./fakes/fake-clock";
import { createFakeDatabase, type FakeDatabase } from "./fakes/fake-database";
import { createFakeFileStore, type FakeFileStore } from "./fakes/fake-file-store";

const PAIR_COUNT = 189;

/** 1,000 bytes, the header included. */
const SILENT_WAV_BYTES = encodeWav({ samples: new Float32Array(478), sampleRate: 16_000 });

/** A course whose pair ids equal their order. */
const NUMBERED_PAIRS: PairLookup = {
  getPair: (pairId) => ({ contrastId: pairId % 2 === 0 ? "even" : "odd" }),
  getPairForDay: (dayNumber) => ({ id: ((dayNumber - 1) % PAIR_COUNT) + 1 }),
};

/** Pass it to `openStorage` to simulate the next launch. */
export interface TestStorage extends StorageDependencies {
  storage: Storage;
  database: FakeDatabase;
  files: FakeFileStore;
  clock: FakeClock;
}

/** The real storage on in-memory SQLite and files, on Friday 2027-01-08. */
export async function createTestStorage(catalog = NUMBERED_PAIRS): Promise<TestStorage> {
  const dependencies = {
    database: createFakeDatabase(),
    files: createFakeFileStore(),
    clock: createFakeClock(),
    catalog,
    createSecureUuid: randomUUID,
  };
  return { ...dependencies, storage: await openStorage(dependencies) };
}

/** Saves a measured reading of today's sentence, unless `overrides` say otherwise. */
export async function saveTestSession(
  storage: Storage,
  overrides: Partial<NewSession> = {},
): Promise<Session> {
  const { dateKey } = await storage.dayPlans.getOrCreateTodayPlan();
  return storage.sessions.saveSession({
    dateKey,
    practiceDateKey: dateKey,
    targetWord: null,
    startedAt: new Date(dateKey),
    status: "measured",
    measurement: createMeasurement(),
    tipCode: null,
    wavBytes: SILENT_WAV_BYTES,
    ...overrides,
  });
}

/** Saves a Listen & Choose trial of today's pair. */
export async function saveTestTrial(storage: Storage, isCorrect: boolean): Promise<void> {
  const { dateKey, pairId } = await storage.dayPlans.getOrCreateTodayPlan();
  const chosen = isCorrect ? "thin" : "sin";
  await storage.listening.saveTrial({ source: "daily", pairId, dateKey, played: "thin", chosen });
}

export function createMeasurement(
  scores: Partial<Scores> = {},
  sentenceMatch: SentenceMatch = "same",
): NewSession["measurement"] {
  return { scores: { intonation: 70, rate: 80, phrasing: 90, ...scores }, sentenceMatch };
}

export function allocateMegabytes(megabyteCount: number): Uint8Array {
  return new Uint8Array(megabyteCount * BYTES_PER_MEGABYTE);
}
