import { initializeApp } from "firebase-admin/app";
import { getFirestore, type DocumentData } from "firebase-admin/firestore";
import { EMULATED_PROJECT_ID } from "@/scripts/lib/emulators";
import type { StatisticsEvent } from "@/src/lib/statistics/schema";

// Without this variable the Admin SDK would connect to the real Firestore.
if (process.env.FIRESTORE_EMULATOR_HOST === undefined) {
  throw new Error("FIRESTORE_EMULATOR_HOST is not set. Run these tests with `npm test`.");
}

export const firestore = getFirestore(initializeApp({ projectId: EMULATED_PROJECT_ID }));

afterAll(() => firestore.terminate());

export async function readStoredEvents(installId: string): Promise<DocumentData[]> {
  const snapshot = await firestore.collection(`installs/${installId}/events`).orderBy("at").get();
  return snapshot.docs.map((document) => document.data());
}

/** Screen views that are one millisecond apart. */
export function createEvents(eventCount: number, firstIndex = 0): StatisticsEvent[] {
  return Array.from({ length: eventCount }, (_, index) => ({
    screen: "today",
    failureCode: null,
    at: new Date(Date.UTC(2025, 0, 1) + firstIndex + index).toISOString(),
  }));
}
