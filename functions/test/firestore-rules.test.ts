import { randomUUID } from "node:crypto";
import { initializeTestEnvironment, type RulesTestEnvironment } from "@firebase/rules-unit-testing";
import { setLogLevel } from "firebase/firestore";
import { EMULATED_PROJECT_ID } from "@/scripts/lib/emulators";
import { firestore } from "./emulator";

const INSTALL_ID = randomUUID();
const EVENT_PATH = `installs/${INSTALL_ID}/events/first`;
let environment: RulesTestEnvironment;

beforeAll(async () => {
  // The client SDK logs each denial as a warning.
  setLogLevel("silent");
  // No rules are passed here, so these tests see the rules that firebase.json deploys.
  environment = await initializeTestEnvironment({ projectId: EMULATED_PROJECT_ID, firestore: {} });
  await firestore.doc(EVENT_PATH).set({ screen: "today" });
});

afterAll(() => environment.cleanup());

describe.each([
  ["an anonymous client", () => environment.unauthenticatedContext().firestore()],
  ["a client signed in as the id", () => environment.authenticatedContext(INSTALL_ID).firestore()],
])("%s", (_, openDatabase) => {
  test.each<[string, () => Promise<unknown>]>([
    ["read an event", () => openDatabase().doc(EVENT_PATH).get()],
    ["list install ids", () => openDatabase().collection("installs").get()],
    ["query all events", () => openDatabase().collectionGroup("events").get()],
    ["create an event", () => openDatabase().doc(`${EVENT_PATH}-copy`).set({ screen: "today" })],
    ["update an event", () => openDatabase().doc(EVENT_PATH).update({ screen: "listen" })],
    ["delete an event", () => openDatabase().doc(EVENT_PATH).delete()],
    ["write a role", () => openDatabase().doc(`roles/${INSTALL_ID}`).set({ role: "admin" })],
    [
      "write a paid feature",
      () => openDatabase().doc(`installs/${INSTALL_ID}`).set({ paid: true }),
    ],
  ])("cannot %s", async (_, runOperation) => {
    await expect(runOperation()).rejects.toMatchObject({ code: "permission-denied" });
  });
});
