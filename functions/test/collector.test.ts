import { randomUUID } from "node:crypto";
import { EMULATED_COLLECTOR_URL } from "@/scripts/lib/emulators";
import { createCollectorClient } from "@/src/lib/statistics/collector-client";
import indexes from "../firestore.indexes.json";
import { createEvents, firestore, readStoredEvents } from "./emulator";

const DAY_MS = 24 * 60 * 60 * 1000;
const [EVENT] = createEvents(1);
const client = createCollectorClient(EMULATED_COLLECTOR_URL);
let installId: string;

beforeEach(() => {
  installId = randomUUID();
});

function postText(path: string, body: string, contentType = "application/json") {
  const headers = { "Content-Type": contentType };
  return fetch(EMULATED_COLLECTOR_URL + path, { method: "POST", headers, body });
}

function postJson(path: string, body: unknown) {
  return postText(path, JSON.stringify(body));
}

describe("POST /events", () => {
  test("stores an event's fields and an expiry 90 days later", async () => {
    await client.sendEvents({ installId, events: [EVENT] });

    const [{ expiresAt, ...storedEvent }] = await readStoredEvents(installId);
    expect(storedEvent).toEqual(EVENT);
    expect(expiresAt.toMillis()).toBe(Date.parse(EVENT.at) + 90 * DAY_MS);
  });

  test("has a TTL policy on the expiry", () => {
    expect(indexes.fieldOverrides).toMatchObject([
      { collectionGroup: "events", fieldPath: "expiresAt", ttl: true },
    ]);
  });

  test("does not keep an event longer because its clock runs ahead", async () => {
    await client.sendEvents({ installId, events: [{ ...EVENT, at: "9999-01-01T00:00:00.000Z" }] });

    const [{ expiresAt }] = await readStoredEvents(installId);
    expect(expiresAt.toMillis()).toBeLessThanOrEqual(Date.now() + 90 * DAY_MS);
  });

  test("stores a retried event once, whatever batch it arrives in", async () => {
    await client.sendEvents({ installId, events: [EVENT, EVENT] });
    await client.sendEvents({ installId, events: createEvents(100) });

    expect(await readStoredEvents(installId)).toHaveLength(100);
  });

  test("keeps simultaneous events that differ in content", async () => {
    await client.sendEvents({
      installId,
      events: [EVENT, { ...EVENT, screen: "listen" }, { ...EVENT, failureCode: "no_sound" }],
    });

    expect(await readStoredEvents(installId)).toHaveLength(3);
  });

  test("accepts an empty batch", async () => {
    expect((await postJson("/events", { installId, events: [] })).status).toBe(200);
  });

  test.each([
    ["an unknown screen", { events: [EVENT, { ...EVENT, screen: "I think so" }] }, "screen"],
    ["an unknown failure code", { events: [{ ...EVENT, failureCode: "other" }] }, "failureCode"],
    ["an unknown event field", { events: [{ ...EVENT, transcript: "hello" }] }, "transcript"],
    ["a malformed time", { events: [{ ...EVENT, at: "2025-02-30T00:00:00Z" }] }, "[0].at"],
    ["101 events", { events: createEvents(101) }, "100"],
    ["a missing event list", {}, "events"],
    ["a role", { events: [EVENT], role: "admin" }, "role"],
    ["a paid feature", { events: [{ ...EVENT, isPremium: true }] }, "isPremium"],
  ])("refuses %s, names the cause and stores nothing", async (_, fields, expectedCause) => {
    const response = await postJson("/events", { installId, ...fields });

    expect(response.status).toBe(400);
    expect(await response.text()).toContain(expectedCause);
    expect(await readStoredEvents(installId)).toEqual([]);
  });
});

describe("POST /delete", () => {
  test("removes the records of one id and no other", async () => {
    const otherInstallId = randomUUID();
    await client.sendEvents({ installId, events: createEvents(3) });
    await client.sendEvents({ installId: otherInstallId, events: createEvents(3) });

    await client.deleteRecords({ installId: installId.toUpperCase() });

    const installs = await firestore.collection("installs").listDocuments();
    expect(installs.map(({ id }) => id)).not.toContain(installId);
    expect(await readStoredEvents(otherInstallId)).toHaveLength(3);
  });

  test("succeeds when it is repeated", async () => {
    await client.sendEvents({ installId, events: [EVENT] });
    await client.deleteRecords({ installId });

    await expect(client.deleteRecords({ installId })).resolves.toBeUndefined();
  });

  test("clears 10,000 events", async () => {
    for (let firstIndex = 0; firstIndex < 10_000; firstIndex += 100) {
      await client.sendEvents({ installId, events: createEvents(100, firstIndex) });
    }
    const countQuery = firestore.collection(`installs/${installId}/events`).count();
    expect((await countQuery.get()).data().count).toBe(10_000);

    expect((await postJson("/delete", { installId })).status).toBe(200);

    expect(await readStoredEvents(installId)).toEqual([]);
  });
});

test.each([
  "",
  "abc",
  "a/events/b",
  "00000000-0000-0000-0000-000000000000",
  "c232ab00-9414-11ec-b3c8-9f6bdeced846",
  42,
  null,
])("refuses the malformed id %j on both paths", async (malformedId) => {
  expect((await postJson("/events", { installId: malformedId, events: [EVENT] })).status).toBe(400);
  expect((await postJson("/delete", { installId: malformedId })).status).toBe(400);
});

test.each([
  ["malformed JSON", 400, () => postText("/events", "{")],
  ["an empty body", 400, () => postText("/events", "")],
  ["an unknown path", 404, () => postJson("/installs", {})],
  ["GET", 405, () => fetch(`${EMULATED_COLLECTOR_URL}/events`)],
  ["plain text", 415, () => postText("/events", "hello", "text/plain")],
  ["an oversized body", 413, () => postJson("/events", { padding: "x".repeat(40_000) })],
])("answers %s with status %d", async (_, expectedStatus, sendRequest) => {
  expect((await sendRequest()).status).toBe(expectedStatus);
});
