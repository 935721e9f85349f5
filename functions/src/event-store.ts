import { createHash } from "node:crypto";
import { getFirestore, Timestamp, type CollectionReference } from "firebase-admin/firestore";
import { RETENTION_DAYS } from "@/src/lib/statistics/limits";
import type { DeleteRequest, EventsRequest, StatisticsEvent } from "@/src/lib/statistics/schema";

const RETENTION_MS = RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Stores all of the events or none. */
export async function storeEvents({ installId, events }: EventsRequest): Promise<void> {
  const collection = getEventCollection(installId);
  const batch = getFirestore().batch();
  for (const event of events) {
    batch.set(collection.doc(computeEventId(event)), { ...event, expiresAt: computeExpiry(event) });
  }
  await batch.commit();
}

export async function deleteEvents({ installId }: DeleteRequest): Promise<void> {
  // The default throttle of 500 writes a second would keep the learner waiting.
  const writer = getFirestore().bulkWriter({ throttling: false });
  await getFirestore().recursiveDelete(getEventCollection(installId), writer);
  await writer.close();
}

function getEventCollection(installId: string): CollectionReference {
  return getFirestore().collection(`installs/${installId}/events`);
}

/** The id is a hash of the content, so a retried event overwrites its first copy. */
function computeEventId({ screen, failureCode, at }: StatisticsEvent): string {
  const content = JSON.stringify([screen, failureCode, Date.parse(at)]);
  return createHash("sha256").update(content).digest("hex");
}

/** Firestore's TTL policy reads the result. A clock that runs ahead cannot extend the retention. */
function computeExpiry({ at }: StatisticsEvent): Timestamp {
  const startMs = Math.max(0, Math.min(Date.parse(at), Date.now()));
  return Timestamp.fromMillis(startMs + RETENTION_MS);
}
